import { calculateValue, isCriticalDay } from '@/domain/biorhythm';
import { createRange } from '@/domain/math';
import type { MeasureKey, PeriodicKey } from '@/domain/rhythms';

import { PATH_UNITS_PER_PIXEL } from './curvePath';
import { convertDayToX, convertValueToY, type Plot, type Viewport } from './plot';

export interface Mark {
  day: number;
  value: number;
}

/** The critical days of `rhythmKey` within `range`, as points on the curve of `measureKey`. */
export function createCriticalMarks(
  rhythmKey: PeriodicKey,
  measureKey: MeasureKey,
  originDayIndex: number,
  range: Viewport,
): Mark[] {
  return createRange(Math.max(range.startDay, -originDayIndex), range.startDay + range.spanDays - 1)
    .filter((day) => isCriticalDay(rhythmKey, originDayIndex + day))
    .map((day) => ({ day, value: calculateValue(measureKey, originDayIndex + day) }));
}

/** One path of circles for the visible `marks`, in the same units as `buildCurvePath`. */
export function buildMarkPath(
  marks: readonly Mark[],
  radiusPixels: number,
  viewport: Viewport,
  plot: Plot,
): string {
  'worklet';
  const radius = Math.round(radiusPixels * PATH_UNITS_PER_PIXEL);
  const halfCircle = `a${radius} ${radius} 0 1 0 `;
  const circle = `${halfCircle}${2 * radius} 0${halfCircle}${-2 * radius} 0`;
  let path = 'M0 0';
  for (const { day, value } of marks) {
    const x = convertDayToX(day, viewport, plot.width);
    if (x < -2 * radiusPixels || x > plot.width + 2 * radiusPixels) continue;
    const y = convertValueToY(value, plot);
    path += `M${Math.round(x * PATH_UNITS_PER_PIXEL) - radius} ${Math.round(y * PATH_UNITS_PER_PIXEL)}${circle}`;
  }
  return path;
}
