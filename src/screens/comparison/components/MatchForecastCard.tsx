import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { getAdjustableProps } from '@/components/charts/adjustableProps';
import { RingSymbol } from '@/components/charts/Legend';
import { type ChartPoint, LineChart } from '@/components/charts/LineChart';
import { CardHeader, CardValue, ContentCard } from '@/components/ContentCard';
import { ListRow } from '@/components/list/ListRow';
import { DenseText } from '@/components/Text';
import { useFormatter } from '@/contexts/useFormatter';
import { useTheme } from '@/contexts/useTheme';
import { addCalendarDays } from '@/domain/calendarDate';
import { calculateOverallDailyMatch } from '@/domain/compatibility';
import { clampValue, createRange } from '@/domain/math';
import { PRIMARY_KEYS } from '@/domain/rhythms';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { createInterpolatedCurve } from '@/lib/charts/curve';
import { convertPercentToValue, convertXToDay, TAP_MAXIMUM_DISTANCE } from '@/lib/charts/plot';
import { formatPercent } from '@/lib/numberFormat';
import { EXTREMUM_COLORS } from '@/theme/averageColors';

import type { ProfilePair } from '../hooks/useComparedProfiles';

const RANGE = { startDay: 0, spanDays: 30 };
/** A margin of one day keeps the marks of the first and last day inside the plot. */
const VIEWPORT = { startDay: -1, spanDays: RANGE.spanDays + 2 };
const CHART_HEIGHT = 150;

function PercentAxis() {
  return (
    <View aria-hidden className="items-end justify-between" style={{ height: CHART_HEIGHT }}>
      {[100, 50, 0].map((percent) => (
        <DenseText key={percent} size={10} className="py-0.5 text-muted">
          {formatPercent(percent)}
        </DenseText>
      ))}
    </View>
  );
}

export function MatchForecastCard({ pair: { date, first, second } }: { pair: ProfilePair }) {
  const { t } = useTranslation();
  const { formatDayAndMonth, formatShortWeekdayDate } = useFormatter();
  const { seriesColors } = useTheme();
  const { width, onLayout } = useLayoutSize();
  const [selectedDay, setSelectedDay] = useState(0);

  const calculateMatch = (day: number) =>
    calculateOverallDailyMatch(first.dayIndex + day, second.dayIndex + day, PRIMARY_KEYS);
  const formatDay = (day: number) => formatShortWeekdayDate(addCalendarDays(date, day));
  const createPoint = (day: number, color: string, shape: ChartPoint['shape']) => ({
    day,
    value: convertPercentToValue(calculateMatch(day)),
    color,
    shape,
  });

  const matches = createRange(0, RANGE.spanDays - 1).map(calculateMatch);
  const extremes = [
    {
      title: t('comparison.bestDay'),
      day: matches.indexOf(Math.max(...matches)),
      color: EXTREMUM_COLORS.maximum,
    },
    {
      title: t('comparison.weakestDay'),
      day: matches.indexOf(Math.min(...matches)),
      color: EXTREMUM_COLORS.minimum,
    },
  ];
  const title = t('comparison.nextDays', { dayCount: RANGE.spanDays });
  const selectedMatch = formatPercent(calculateMatch(selectedDay));
  const tap = Gesture.Tap()
    .withTestId('match-tap')
    .runOnJS(true)
    .maxDistance(TAP_MAXIMUM_DISTANCE)
    .onStart(({ x }) =>
      setSelectedDay(clampValue(convertXToDay(x, VIEWPORT, width), 0, RANGE.spanDays - 1)),
    );

  return (
    <ContentCard className="gap-2 pb-1">
      <CardHeader
        title={title}
        caption={t('comparison.dailyMatchOn', { date: formatDay(selectedDay) })}
      >
        <CardValue>{selectedMatch}</CardValue>
      </CardHeader>
      <View className="flex-row gap-1.5">
        <PercentAxis />
        <GestureDetector gesture={tap}>
          <View
            className="flex-1"
            collapsable={false}
            onLayout={onLayout}
            {...getAdjustableProps({
              label: title,
              range: RANGE,
              selectedDay,
              spokenValue: `${formatDay(selectedDay)}, ${selectedMatch}`,
              onSelectDay: setSelectedDay,
            })}
          >
            <LineChart
              height={CHART_HEIGHT}
              viewport={VIEWPORT}
              series={[
                {
                  key: 'match',
                  curve: createInterpolatedCurve(matches.map(convertPercentToValue), 0, 1),
                  color: seriesColors.average,
                },
              ]}
              points={[
                createPoint(selectedDay, seriesColors.average, 'dot'),
                ...extremes.map(({ day, color }) => createPoint(day, color, 'ring')),
              ]}
              markedDay={selectedDay}
              tickCount={3}
              getTickLabel={(day) => formatDayAndMonth(addCalendarDays(date, day))}
              spokenSummary={title}
            />
          </View>
        </GestureDetector>
      </View>
      <View className="-mx-4">
        {extremes.map(({ title: extremeTitle, day, color }) => (
          <ListRow
            key={extremeTitle}
            legendSymbol={<RingSymbol color={color} />}
            title={extremeTitle}
            description={formatDay(day)}
            value={formatPercent(calculateMatch(day))}
            onPress={() => setSelectedDay(day)}
          />
        ))}
      </View>
    </ContentCard>
  );
}
