import type { DerivedValue } from 'react-native-reanimated';

import { DenseText } from '@/components/Text';
import { useTheme } from '@/contexts/useTheme';
import { calculateValue } from '@/domain/biorhythm';
import { layOutLabels } from '@/lib/charts/labelLayout';
import { convertValueToY, type Viewport } from '@/lib/charts/plot';
import { getLabelDays, getLabelStep } from '@/lib/charts/viewport';
import { formatValue } from '@/lib/numberFormat';

import { DayColumn } from './DayColumn';
import type { LayerProps } from './layerProps';
import { useViewportState } from '../hooks/useViewportState';

interface ValueColumnProps extends LayerProps {
  day: number;
  width: number;
  stepDays: number;
}

const COLUMN_WIDTH = 40;
const LABEL_HEIGHT = 15;

function ValueColumn({
  plot,
  viewport,
  todayIndex,
  rhythmKeys,
  day,
  width,
  stepDays,
}: ValueColumnProps) {
  const { seriesColors, denseFontScale } = useTheme();
  const labels = rhythmKeys.map((key) => ({ key, value: calculateValue(key, todayIndex + day) }));
  const labelTops = layOutLabels(
    labels.map(({ value }) => convertValueToY(value, plot)),
    LABEL_HEIGHT * denseFontScale,
    plot.height,
  );

  return (
    <DayColumn
      day={day}
      width={width}
      stepDays={stepDays}
      plotWidth={plot.width}
      viewport={viewport}
      edgeMargin={width / 2}
    >
      {labels.map(({ key, value }, index) => {
        const top = labelTops[index] ?? null;
        return (
          top !== null && (
            <DenseText
              key={key}
              size={10}
              className="absolute rounded-md border bg-surface px-0.5 font-medium tabular-nums"
              style={{ top, borderColor: seriesColors[key] }}
            >
              {formatValue(value)}
            </DenseText>
          )
        );
      })}
    </DayColumn>
  );
}

export function ValueLabels({
  labelViewport,
  ...layerProps
}: LayerProps & { labelViewport: DerivedValue<Viewport> }) {
  const width = COLUMN_WIDTH * useTheme().denseFontScale;
  const labelRange = useViewportState(labelViewport);
  const stepDays = getLabelStep(labelRange.spanDays, layerProps.plot.width, width);

  return getLabelDays(labelRange, stepDays)
    .filter((day) => layerProps.todayIndex + day >= 0)
    .map((day) => (
      <ValueColumn key={day} {...layerProps} day={day} width={width} stepDays={stepDays} />
    ));
}
