import rhythmIcons from '@/assets/rhythmIcons.json';
import { CURVE_TRANSFORM } from '@/components/charts/curveProps';
import { PRIMARY_KEYS, type PrimaryKey } from '@/domain/rhythms';
import { createRhythmCurve } from '@/lib/charts/curve';
import { buildCurvePath, PATH_UNITS_PER_PIXEL } from '@/lib/charts/curvePath';
import { convertDayToX } from '@/lib/charts/plot';
import type { ProfileContent } from '@/lib/widgetContent';
import { getSeriesColors } from '@/theme/palettes';
import type { WidgetColors } from '@/theme/widgetThemes';

const CHART_RANGE = { startDay: -2, spanDays: 16 };
const CURVE_WIDTH = 2.5 * PATH_UNITS_PER_PIXEL;

export function buildIconSvg(rhythmKey: PrimaryKey, color: string): string {
  return rhythmIcons[rhythmKey].replace('currentColor', color);
}

export function buildChartSvg(
  { biorhythm, paletteId }: ProfileContent,
  colors: WidgetColors,
  width: number,
  height: number,
): string {
  const seriesColors = getSeriesColors(paletteId, colors.scheme);
  const plot = { width, height, verticalInset: 8 };
  const curves = PRIMARY_KEYS.map((key) => {
    const path = buildCurvePath(
      createRhythmCurve(key, biorhythm.dayIndex, CHART_RANGE),
      CHART_RANGE,
      plot,
    );
    return `<path d="${path}" stroke="${seriesColors[key]}"/>`;
  });

  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 ${width} ${height}" fill="none">
    <g stroke="${colors.mutedText}" stroke-opacity="0.6">
      <path d="M0 ${height / 2}H${width}" stroke-dasharray="3 3"/>
      <path d="M${convertDayToX(0, CHART_RANGE, width)} 4V${height - 4}"/>
    </g>
    <g transform="${CURVE_TRANSFORM}" stroke-width="${CURVE_WIDTH}">${curves.join('')}</g>
  </svg>`;
}
