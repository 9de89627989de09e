import { useTranslation } from 'react-i18next';

import { findTwilightAbsence, TWILIGHTS } from '@/domain/sun';
import type { SunDay } from '@/hooks/useSunDay';
import { joinParts } from '@/lib/descriptions';

/** The texts of the three twilights. `absenceNote` explains a missing dawn or dusk. */
export function useTwilightRows({ sunTimes, location, formatEvent }: SunDay) {
  const { t } = useTranslation();
  return TWILIGHTS.map((twilight) => {
    const name = t(`twilight.kinds.${twilight.key}`);
    const dawn = formatEvent(sunTimes[twilight.dawn]);
    const dusk = formatEvent(sunTimes[twilight.dusk]);
    const absence = findTwilightAbsence(twilight, sunTimes, location.coordinates);
    const absenceNote =
      absence && t(`twilight.absence.${absence}`, { degrees: -twilight.altitude });
    const spokenLabel = joinParts([
      name,
      `${t('twilight.dawn')} ${dawn}`,
      `${t('twilight.dusk')} ${dusk}`,
      absenceNote,
    ]);
    return { key: twilight.key, name, dawn, dusk, absenceNote, spokenLabel };
  });
}
