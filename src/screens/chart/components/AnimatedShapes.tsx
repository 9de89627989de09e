import { useAnimatedProps } from 'react-native-reanimated';

import { AnimatedPath } from '@/components/charts/AnimatedPath';
import { getStrokeProps } from '@/components/charts/curveProps';
import { useTheme } from '@/contexts/useTheme';
import { clampValue } from '@/domain/math';
import type { Curve } from '@/lib/charts/curve';
import { buildCurvePath, PATH_UNITS_PER_PIXEL } from '@/lib/charts/curvePath';
import { buildMarkPath, type Mark } from '@/lib/charts/marks';
import { convertDayToX, type Viewport } from '@/lib/charts/plot';
import { getStrokeStyle, type SeriesKey } from '@/theme/series';

import type { GeometryProps } from './layerProps';

const MARK_RADIUS = 4;
const MARK_STROKE_WIDTH = 2;

/** Strokes and marks shrink to half size as the chart zooms out, so that they stay distinct. */
function getDetailScale({ spanDays }: Viewport): number {
  'worklet';
  return clampValue(Math.sqrt(45 / spanDays), 0.5, 1);
}

export function AnimatedCurve({
  seriesKey,
  curve,
  plot,
  viewport,
}: GeometryProps & { seriesKey: SeriesKey; curve: Curve }) {
  const { seriesColors } = useTheme();
  const { strokeWidth, ...strokeProps } = getStrokeProps(
    seriesColors[seriesKey],
    getStrokeStyle(seriesKey),
  );
  const animatedProps = useAnimatedProps(() => ({
    d: buildCurvePath(curve, viewport.get(), plot),
    strokeWidth: strokeWidth * getDetailScale(viewport.get()),
  }));
  return (
    <AnimatedPath testID={`curve-${seriesKey}`} animatedProps={animatedProps} {...strokeProps} />
  );
}

export function AnimatedMarks({
  marks,
  fill,
  stroke,
  plot,
  viewport,
}: GeometryProps & { marks: Mark[]; fill: string; stroke: string }) {
  const animatedProps = useAnimatedProps(() => {
    const detailScale = getDetailScale(viewport.get());
    return {
      d: buildMarkPath(marks, MARK_RADIUS * detailScale, viewport.get(), plot),
      strokeWidth: MARK_STROKE_WIDTH * PATH_UNITS_PER_PIXEL * detailScale,
    };
  });
  return <AnimatedPath animatedProps={animatedProps} fill={fill} stroke={stroke} />;
}

/** Highlights today's column. */
export function TodayBand({ plot, viewport }: GeometryProps) {
  const { colors } = useTheme();
  const animatedProps = useAnimatedProps(() => ({
    d: `M${convertDayToX(0, viewport.get(), plot.width).toFixed(1)} 0V${plot.height}`,
    strokeWidth: Math.max(plot.width / viewport.get().spanDays, 4),
  }));
  return <AnimatedPath animatedProps={animatedProps} stroke={colors.accent} strokeOpacity={0.2} />;
}
