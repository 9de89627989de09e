import type { Curve } from './curve';
import { convertDayToX, convertValueToY, type Plot, type Viewport } from './plot';

/** Paths are in tenths of a pixel, so that y can be an integer, which converts to text fastest. */
export const PATH_UNITS_PER_PIXEL = 10;

/** The SVG path data of the visible part of `curve`. Runs on the UI thread once per frame. */
export function buildCurvePath(curve: Curve, viewport: Viewport, plot: Plot): string {
  'worklet';
  const width = plot.width * PATH_UNITS_PER_PIXEL;
  const firstX = convertDayToX(curve.firstDay, viewport, width);
  const stepX = (curve.stepDays * width) / viewport.spanDays;
  const startIndex = Math.max(0, Math.floor(-firstX / stepX));
  const endIndex = Math.min(curve.knots.length - 1, Math.ceil((width - firstX) / stepX));
  const startKnot = curve.knots[startIndex];
  if (!startKnot || endIndex <= startIndex) return 'M0 0';

  const { round } = Math;
  const zeroY = convertValueToY(0, plot) * PATH_UNITS_PER_PIXEL;
  const yPerPoint = convertValueToY(1, plot) * PATH_UNITS_PER_PIXEL - zeroY;
  // In relative commands all segments have the same x offsets, so these convert to text once.
  const controlOffsetX = `${((2 * stepX) / 3).toFixed(2)} `;
  const endOffsetX = ` ${stepX.toFixed(3)} `;

  let previousY = round(zeroY + startKnot.value * yPerPoint);
  let path = `M${(firstX + startIndex * stepX).toFixed(2)} ${previousY}`;
  // `c` states the first control point. Each later `s` mirrors the preceding control point.
  let command = `c${(stepX / 3).toFixed(2)} ${round((startKnot.value - startKnot.controlValue) * yPerPoint)} `;
  for (const { value, controlValue } of curve.knots.slice(startIndex + 1, endIndex + 1)) {
    const y = round(zeroY + value * yPerPoint);
    const controlY = round(zeroY + controlValue * yPerPoint);
    path += `${command}${controlOffsetX}${controlY - previousY}${endOffsetX}${y - previousY}`;
    command = 's';
    previousY = y;
  }
  return path;
}
