import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { DerivedValue } from 'react-native-reanimated';

import { DenseText } from '@/components/Text';
import { useClock } from '@/contexts/useClock';
import { useFormatter } from '@/contexts/useFormatter';
import { useTheme } from '@/contexts/useTheme';
import { addCalendarDays } from '@/domain/calendarDate';
import type { Viewport } from '@/lib/charts/plot';
import { getLabelDays, getLabelStep } from '@/lib/charts/viewport';

import { DayColumn } from './DayColumn';
import { useViewportState } from '../hooks/useViewportState';

interface DateAxisProps {
  plotWidth: number;
  viewport: DerivedValue<Viewport>;
  labelViewport: DerivedValue<Viewport>;
}

interface DateTickProps extends Omit<DateAxisProps, 'labelViewport'> {
  day: number;
  width: number;
  stepDays: number;
}

const TICK_WIDTH = 52;

function DateTick(props: DateTickProps) {
  const { t } = useTranslation();
  const { today } = useClock();
  const { formatDayAndMonth } = useFormatter();
  const isToday = props.day === 0;

  return (
    <DayColumn {...props} edgeMargin={0}>
      <DenseText
        size={11}
        className={isToday ? 'font-bold text-accent-soft-foreground' : 'text-muted'}
      >
        {isToday ? t('dates.today') : formatDayAndMonth(addCalendarDays(today, props.day))}
      </DenseText>
    </DayColumn>
  );
}

export function DateAxis({ plotWidth, viewport, labelViewport }: DateAxisProps) {
  const tickWidth = TICK_WIDTH * useTheme().denseFontScale;
  const labelRange = useViewportState(labelViewport);
  const stepDays = getLabelStep(labelRange.spanDays, plotWidth, tickWidth);

  return (
    <View className="h-5">
      {plotWidth > 0 &&
        getLabelDays(labelRange, stepDays).map((day) => (
          <DateTick
            key={day}
            day={day}
            width={tickWidth}
            stepDays={stepDays}
            plotWidth={plotWidth}
            viewport={viewport}
          />
        ))}
    </View>
  );
}
