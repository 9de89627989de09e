import type { PeriodicKey } from '@/domain/rhythms';

import type { ProfilePair } from '../hooks/useComparedProfiles';

export interface MatchCardProps {
  pair: ProfilePair;
  rhythmKeys: readonly PeriodicKey[];
  explanation?: string;
}
