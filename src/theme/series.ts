import { getRhythmKind, type MeasureKey } from '@/domain/rhythms';

/** Anything that has a curve and a colour. */
export type SeriesKey = MeasureKey | 'moon';

export interface StrokeStyle {
  width: number;
  /** Dash and gap lengths. Round line caps extend each dash by `width`. */
  dashPattern?: readonly number[];
}

export const STROKE_STYLES = {
  primary: { width: 3 },
  secondary: { width: 2, dashPattern: [7, 5] },
  composite: { width: 1.5, dashPattern: [8, 4, 0.5, 4] },
  moon: { width: 2, dashPattern: [0.5, 5] },
} as const satisfies Record<string, StrokeStyle>;

export function getStrokeStyle(key: SeriesKey): StrokeStyle {
  if (key === 'moon') return STROKE_STYLES.moon;
  return key === 'average' ? STROKE_STYLES.primary : STROKE_STYLES[getRhythmKind(key)];
}
