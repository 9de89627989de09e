import { PATH_UNITS_PER_PIXEL } from '@/lib/charts/curvePath';
import type { StrokeStyle } from '@/theme/series';

/** The transform of the SVG group around paths from `buildCurvePath`. */
export const CURVE_TRANSFORM = `scale(${1 / PATH_UNITS_PER_PIXEL})`;

export function getStrokeProps(
  color: string,
  { width, dashPattern }: StrokeStyle,
  unitsPerPixel = PATH_UNITS_PER_PIXEL,
) {
  return {
    fill: 'none',
    stroke: color,
    strokeWidth: width * unitsPerPixel,
    strokeDasharray: dashPattern?.map((length) => length * unitsPerPixel),
    strokeLinecap: 'round',
  } as const;
}
