import type { rhythmTextsEn } from './rhythmTexts.en';
import type { Translation } from './translation';

export const rhythmTextsDe: Translation<typeof rhythmTextsEn> = {
  interpretations: {
    physical: {
      high: 'Kraft und Ausdauer stehen der Lehre nach hoch im Kurs. Die lange Wanderung, das harte Training, der volle Keller: Jetzt passt es.',
      rising:
        'Es heißt, die Energie kommt zurück. Leg ruhig einen Zahn zu und nimm die Treppe, das Rad oder den längeren Heimweg.',
      critical:
        'Die körperliche Kurve kreuzt die Nulllinie, die Lehre spricht von einem Gangwechsel. Der Schwung kommt vielleicht in Schüben, also lass Luft zwischen deinen Terminen.',
      falling:
        'Der Körper schaltet laut Lehre langsam herunter. Bleib bei einem gleichmäßigen Tempo und bring Angefangenes zu Ende, bevor Neues dazukommt.',
      low: 'In diesem Abschnitt lädt der Akku auf. Die Lehre rät eher zum Spaziergang als zum Sprint und gönnt dir den Abend auf dem Sofa.',
    },
    emotional: {
      high: 'Herzlichkeit, Zuversicht und Fantasie gehören zu dieser Phase. Ruf jemanden an, der dir fehlt, lade Leute ein oder sprich ein Kompliment einfach aus.',
      rising:
        'Die Stimmung hellt sich auf, so sagt man, jeden Tag ein wenig. Eine schöne Gelegenheit, Pläne zu schmieden oder nach einem Streit den ersten Schritt zu tun.',
      critical:
        'Die emotionale Kurve wechselt die Seite, und die Haut ist der Lehre nach etwas dünner. Lass eine heikle Nachricht eine Stunde liegen, bevor du sie abschickst.',
      falling:
        'Der Blick richtet sich laut Lehre allmählich nach innen. Ein Kaffee zu zweit lockt jetzt vielleicht mehr als die große Runde.',
      low: 'Die Lehre sieht hier eine stille Zeit zum Auftanken. Vertraute Musik, dein Lieblingsessen und unkomplizierte Menschen passen gut dazu.',
    },
    intellectual: {
      high: 'Dieser Phase werden Konzentration, Gedächtnis und Schlagfertigkeit zugeschrieben. Nimm dir die härteste Nuss in deiner besten Stunde vor.',
      rising:
        'Die Neugier wird wach, heißt es. Schlag das neue Buch auf, skizziere den Plan oder stell die Frage, die dich schon länger beschäftigt.',
      critical:
        'Die geistige Kurve geht durch null, und die Gedanken schweifen der Lehre nach gern ab. Notiere Einfälle gleich und lies Wichtiges zweimal.',
      falling:
        'Der Kopf geht laut Lehre vom Sammeln zum Sortieren über. Ein passender Tag, um Notizen durchzusehen, den Schreibtisch zu ordnen und Offenes abzuhaken.',
      low: 'Jetzt soll sich Gelerntes setzen. Routine geht leicht von der Hand, und die besten Ideen kommen ohnehin oft beim Abwasch.',
    },
  },
  meanings: {
    physical: 'Steht für Kraft, Ausdauer und Koordination.',
    emotional: 'Steht für Stimmung, Feingefühl und Kreativität.',
    intellectual: 'Steht für Konzentration, Gedächtnis und logisches Denken.',
    intuitive: 'Steht für das Bauchgefühl, das schneller ist als jede Begründung.',
    aesthetic: 'Steht für den Sinn fürs Schöne und die Lust am Gestalten.',
    awareness: 'Steht für Achtsamkeit und einen klaren Blick auf dich selbst.',
    spiritual: 'Steht für innere Ruhe und die Frage nach dem Sinn.',
    passion: 'Steht für Antrieb: etwas wollen und die Kraft haben, es anzupacken.',
    wisdom: 'Steht für Urteile, bei denen Kopf und Herz sich einig sind.',
    mastery: 'Steht für Geschick: wissen, was zu tun ist, und es genau ausführen.',
    perception: 'Steht für wache Sinne und schnelle, instinktive Reaktionen.',
    psychic: 'Steht für ein Gespür für Stimmungen und Unausgesprochenes.',
    success: 'Steht für den richtigen Moment, wenn Verstand und Instinkt dasselbe sagen.',
  },
};
