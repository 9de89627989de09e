export const rhythmTextsEn = {
  interpretations: {
    physical: {
      high: 'The theory puts strength and stamina near their best now. If a long walk, a hard workout or the overdue cellar has been waiting, this is its day.',
      rising:
        'Energy is said to be building again. Pick up the pace a little: take the stairs, the bike or the longer way home.',
      critical:
        'The physical curve crosses zero, which the theory reads as a change of gear. Energy may come in bursts, so leave some slack between appointments.',
      falling:
        'The theory sees the body easing off now. An even pace suits the day: finish what you started before taking on something new.',
      low: 'This is the recharging stretch of the cycle. The theory favours a stroll over a sprint, and an evening on the sofa with a clear conscience.',
    },
    emotional: {
      high: 'Warmth, optimism and imagination belong to this phase. Call someone you miss, invite people over or say the kind thing out loud.',
      rising:
        'The mood is said to be brightening day by day. A good moment to make plans with others or to take the first step after a quarrel.',
      critical:
        'The emotional curve changes sides, and the theory expects feelings to sit closer to the surface. Let a delicate message rest for an hour before you send it.',
      falling:
        'In the theory, attention turns gently inward now. Coffee with one good friend may appeal more than a full room.',
      low: 'The theory calls this a quiet time for feelings to refuel. Familiar music, a favourite meal and undemanding company fit well.',
    },
    intellectual: {
      high: 'Focus, memory and quick thinking are linked with this phase. Give the best hour of the day to your knottiest problem.',
      rising:
        'Curiosity is said to be waking up. Open the new book, sketch the plan or ask the question you have been saving.',
      critical:
        'The intellectual curve passes through zero, which the theory links with wandering thoughts. Jot ideas down as they come, and read important things twice.',
      falling:
        'The theory sees the mind moving from collecting to sorting. A fitting day to review notes, tidy the desk and tie up loose ends.',
      low: 'What you have learned is said to settle in this phase. Routine tasks suit it, and good ideas often turn up while you are doing the dishes.',
    },
  },
  meanings: {
    physical: 'Stands for strength, stamina and coordination.',
    emotional: 'Stands for mood, sensitivity and creativity.',
    intellectual: 'Stands for concentration, memory and logical thinking.',
    intuitive: 'Stands for instinct and the hunch that arrives before the reasons do.',
    aesthetic: 'Stands for a sense of beauty and the wish to shape things.',
    awareness: 'Stands for presence and a clear view of yourself.',
    spiritual: 'Stands for inner calm and a sense of meaning.',
    passion: 'Stands for drive: wanting something and having the energy to go after it.',
    wisdom: 'Stands for judgement in which head and heart agree.',
    mastery: 'Stands for skill: knowing what to do and carrying it out precisely.',
    perception: 'Stands for alert senses and quick, instinctive reactions.',
    psychic: 'Stands for sensing moods and what other people leave unsaid.',
    success: 'Stands for good timing, when analysis and instinct point the same way.',
  },
} as const;
