import type { DerivedValue } from 'react-native-reanimated';

import type { RhythmKey } from '@/domain/rhythms';
import type { Plot, Viewport } from '@/lib/charts/plot';

export interface GeometryProps {
  plot: Plot;
  viewport: DerivedValue<Viewport>;
}

export interface LayerProps extends GeometryProps {
  /** The active profile's day index today. */
  todayIndex: number;
  rhythmKeys: readonly RhythmKey[];
}
