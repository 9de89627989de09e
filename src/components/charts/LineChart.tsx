import { View } from 'react-native';
import Svg, { G, Line, Path } from 'react-native-svg';

import { useTheme } from '@/contexts/useTheme';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import type { Curve } from '@/lib/charts/curve';
import { buildCurvePath } from '@/lib/charts/curvePath';
import { convertDayToX, convertValueToY, type Plot, type Viewport } from '@/lib/charts/plot';
import { STROKE_STYLES, type StrokeStyle } from '@/theme/series';

import { DenseText } from '../Text';
import { PointMark, ReferenceLine } from './ChartMarks';
import { CURVE_TRANSFORM, getStrokeProps } from './curveProps';

interface ChartSeries {
  key: string;
  curve: Curve;
  color: string;
  strokeStyle?: StrokeStyle;
}

export interface ChartPoint {
  day: number;
  value: number;
  color: string;
  shape: 'dot' | 'ring';
  radius?: number;
}

interface LinePlotProps {
  viewport: Viewport;
  series: ChartSeries[];
  points?: ChartPoint[];
  /** Draws a vertical line on this day. */
  markedDay?: number;
}

/** Static curves at a known size, without labels. */
export function LinePlot({
  plot,
  viewport,
  series,
  points = [],
  markedDay,
}: LinePlotProps & { plot: Plot }) {
  const { colors } = useTheme();
  const getX = (day: number) => convertDayToX(day, viewport, plot.width);

  return (
    <Svg width={plot.width} height={plot.height}>
      <ReferenceLine plot={plot} />
      {markedDay !== undefined && (
        <Line
          x1={getX(markedDay)}
          x2={getX(markedDay)}
          y1={0}
          y2={plot.height}
          stroke={colors.muted}
        />
      )}
      <G transform={CURVE_TRANSFORM}>
        {series.map(({ key, curve, color, strokeStyle }) => (
          <Path
            key={key}
            d={buildCurvePath(curve, viewport, plot)}
            {...getStrokeProps(color, strokeStyle ?? STROKE_STYLES.primary)}
          />
        ))}
      </G>
      {points.map(({ day, value, ...appearance }, index) => (
        <PointMark key={index} x={getX(day)} y={convertValueToY(value, plot)} {...appearance} />
      ))}
    </Svg>
  );
}

interface LineChartProps extends LinePlotProps {
  height: number;
  /** The axis is divided into this many equal parts, each labelled with its middle day. */
  tickCount: number;
  getTickLabel: (day: number) => string;
  spokenSummary: string;
}

/** A static chart that fills the available width. */
export function LineChart({
  height,
  tickCount,
  getTickLabel,
  spokenSummary,
  ...plotProps
}: LineChartProps) {
  const { width, onLayout } = useLayoutSize();
  const { startDay, spanDays } = plotProps.viewport;
  const tickDays = Array.from(
    { length: tickCount },
    (_, index) => startDay + Math.floor(((index + 0.5) * spanDays) / tickCount),
  );

  return (
    <View accessible role="img" aria-label={spokenSummary} onLayout={onLayout} className="gap-1.5">
      <View style={{ height }}>
        {width > 0 && <LinePlot plot={{ width, height, verticalInset: 9 }} {...plotProps} />}
      </View>
      <View className="flex-row">
        {tickDays.map((day) => (
          <DenseText key={day} size={11} className="flex-1 text-center text-muted">
            {getTickLabel(day)}
          </DenseText>
        ))}
      </View>
    </View>
  );
}
