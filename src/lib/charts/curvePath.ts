import type { Curve } from './curve';
import { convertDayToX, convertValueToY, type Plot, type Viewport } from './plot';

/** Path coordinates are integer hundredths of a pixel, because integers convert to text fastest. */
export const PATH_UNITS_PER_PIXEL = 100;

/** The SVG path data of the visible part of `curve`. Runs on the UI thread once per frame. */
export function buildCurvePath(curve: Curve, viewport: Viewport, plot: Plot): string {
  'worklet';
  const { firstDay, stepDays, knots } = curve;
  const firstX = convertDayToX(firstDay, viewport, plot.width) * PATH_UNITS_PER_PIXEL;
  const stepX = (stepDays * plot.width * PATH_UNITS_PER_PIXEL) / viewport.spanDays;
  const zeroY = convertValueToY(0, plot) * PATH_UNITS_PER_PIXEL;
  const yPerPoint = convertValueToY(1, plot) * PATH_UNITS_PER_PIXEL - zeroY;
  const startIndex = Math.max(0, Math.floor(-firstX / stepX));
  const endIndex = Math.ceil((plot.width * PATH_UNITS_PER_PIXEL - firstX) / stepX);
  const { round } = Math;

  let path = 'M0 0';
  for (let index = startIndex; index <= endIndex; index += 1) {
    const knot = knots[index];
    if (!knot) break;
    const x = firstX + index * stepX;
    const y = zeroY + knot.value * yPerPoint;
    const controlY = zeroY + knot.controlValue * yPerPoint;
    if (index === startIndex) {
      // `C` states the first control point. Each later `S` mirrors the preceding control point.
      path = `M${round(x)} ${round(y)}`;
      if (index < endIndex && index + 1 < knots.length) {
        path += `C${round(x + stepX / 3)} ${round(2 * y - controlY)}`;
      }
    } else {
      const separator = index === startIndex + 1 ? ' ' : 'S';
      path += `${separator}${round(x - stepX / 3)} ${round(controlY)} ${round(x)} ${round(y)}`;
    }
  }
  return path;
}
