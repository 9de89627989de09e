import { View } from 'react-native';

import { useTheme } from '@/contexts/useTheme';
import { calculateValue } from '@/domain/biorhythm';
import { isPrimaryKey } from '@/domain/rhythms';
import { convertValueToY } from '@/lib/charts/plot';

import { DayColumn } from './DayColumn';
import type { LayerProps } from './layerProps';

const PRIMARY_DOT_SIZE = 14;
const OTHER_DOT_SIZE = 11;

export function SelectionMarker({
  plot,
  viewport,
  todayIndex,
  rhythmKeys,
  day,
}: LayerProps & { day: number }) {
  const { seriesColors } = useTheme();
  const dayIndex = todayIndex + day;
  const paintOrder = dayIndex < 0 ? [] : [...rhythmKeys].reverse();

  return (
    <DayColumn
      day={day}
      width={PRIMARY_DOT_SIZE}
      plotWidth={plot.width}
      viewport={viewport}
      edgeMargin={0}
    >
      <View className="h-full w-[1.5px] bg-foreground/70" />
      {paintOrder.map((key) => {
        const size = isPrimaryKey(key) ? PRIMARY_DOT_SIZE : OTHER_DOT_SIZE;
        const top = convertValueToY(calculateValue(key, dayIndex), plot) - size / 2;
        return (
          <View
            key={key}
            className="absolute rounded-full border-2 border-surface"
            style={{ top, width: size, height: size, backgroundColor: seriesColors[key] }}
          />
        );
      })}
    </DayColumn>
  );
}
