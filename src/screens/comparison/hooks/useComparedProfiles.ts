import { useState } from 'react';

import { useAppData } from '@/contexts/useAppData';
import { useClock } from '@/contexts/useClock';
import { clampDate, countDays, type IsoDate } from '@/domain/calendarDate';
import { findProfile, type Profile } from '@/domain/profile';

export interface ProfilePair {
  /** Today, or the later birth date if a time zone change has put that after today. */
  date: IsoDate;
  first: Profile & { dayIndex: number };
  second: Profile & { dayIndex: number };
}

/** Two different profiles, or null if fewer exist. A deleted profile is replaced. */
export function useComparedProfiles() {
  const { today } = useClock();
  const { profiles, activeProfile } = useAppData();
  const [firstId, setFirstId] = useState<string | null>(null);
  const [secondId, setSecondId] = useState<string | null>(null);

  const first = findProfile(profiles, firstId) ?? activeProfile;
  const otherProfiles = profiles.filter((profile) => profile !== first);
  const second = findProfile(otherProfiles, secondId) ?? otherProfiles[0];
  if (!first || !second) return null;

  const date = clampDate(clampDate(today, first.birthDate), second.birthDate);
  const addDayIndex = (profile: Profile) => ({
    ...profile,
    dayIndex: countDays(profile.birthDate, date),
  });
  const pair: ProfilePair = { date, first: addDayIndex(first), second: addDayIndex(second) };

  // Selecting the profile of the other side swaps the sides.
  return {
    pair,
    selectFirst: (profileId: string | null) => {
      setFirstId(profileId);
      setSecondId(profileId === second.id ? first.id : second.id);
    },
    selectSecond: (profileId: string | null) => {
      setFirstId(profileId === first.id ? second.id : first.id);
      setSecondId(profileId);
    },
  };
}
