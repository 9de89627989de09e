import { addAlpha, type HexColor } from './color';

const POSITIVE_COLOR = '#1d84f2';
const NEGATIVE_COLOR = '#ea660c';

export const EXTREMUM_COLORS = { maximum: '#16a34a', minimum: NEGATIVE_COLOR } as const;

export function getAverageColor(average: number): HexColor {
  return average < 0 ? NEGATIVE_COLOR : POSITIVE_COLOR;
}

/** A translucent `getAverageColor` whose opacity grows with the magnitude of `average`. */
export function getAverageTint(average: number): HexColor {
  return addAlpha(getAverageColor(average), 0.04 + (0.5 * Math.abs(average)) / 100);
}
