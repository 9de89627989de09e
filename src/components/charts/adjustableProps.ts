import type { ViewProps } from 'react-native';

import { clampValue } from '@/domain/math';
import type { Viewport } from '@/lib/charts/plot';

interface AdjustableChart {
  label: string;
  range: Viewport;
  selectedDay: number;
  spokenValue: string;
  onSelectDay: (day: number) => void;
}

/** Makes a chart a control that a screen reader steps through day by day. */
export function getAdjustableProps({
  label,
  range,
  selectedDay,
  spokenValue,
  onSelectDay,
}: AdjustableChart): ViewProps {
  const { startDay, spanDays } = range;
  return {
    accessible: true,
    accessibilityRole: 'adjustable',
    'aria-label': label,
    'aria-valuemin': 1,
    'aria-valuemax': spanDays,
    'aria-valuenow': selectedDay - startDay + 1,
    'aria-valuetext': spokenValue,
    accessibilityActions: [{ name: 'increment' }, { name: 'decrement' }],
    onAccessibilityAction: ({ nativeEvent }) => {
      const day = selectedDay + (nativeEvent.actionName === 'increment' ? 1 : -1);
      onSelectDay(clampValue(day, startDay, startDay + spanDays - 1));
    },
  };
}
