import { useTranslation } from 'react-i18next';

import { type ChartPoint, LineChart } from '@/components/charts/LineChart';
import { useFormatter } from '@/contexts/useFormatter';
import { useTheme } from '@/contexts/useTheme';
import { type Biorhythm, calculateValue } from '@/domain/biorhythm';
import { addCalendarDays } from '@/domain/calendarDate';
import type { MeasureKey } from '@/domain/rhythms';
import { createRhythmCurve } from '@/lib/charts/curve';
import { OUTLOOK_RANGE } from '@/lib/charts/plot';
import { describeValue } from '@/lib/descriptions';

interface MeasureChartProps {
  measureKey: MeasureKey;
  biorhythm: Biorhythm;
  points: ChartPoint[];
}

/** The curve of one measure around the date of `biorhythm`. */
export function MeasureChart({
  measureKey,
  biorhythm: { date, dayIndex },
  points,
}: MeasureChartProps) {
  const { t } = useTranslation();
  const { formatDayAndMonth, formatDateRange } = useFormatter();
  const { seriesColors } = useTheme();
  const { startDay, spanDays } = OUTLOOK_RANGE;

  return (
    <LineChart
      height={140}
      viewport={OUTLOOK_RANGE}
      series={[
        {
          key: measureKey,
          curve: createRhythmCurve(measureKey, dayIndex, OUTLOOK_RANGE),
          color: seriesColors[measureKey],
        },
      ]}
      points={points}
      markedDay={0}
      tickCount={4}
      getTickLabel={(day) => formatDayAndMonth(addCalendarDays(date, day))}
      spokenSummary={t('analysis.curveSummary', {
        value: describeValue(t, measureKey, calculateValue(measureKey, dayIndex)),
        dateRange: formatDateRange(
          addCalendarDays(date, startDay),
          addCalendarDays(date, startDay + spanDays - 1),
        ),
      })}
    />
  );
}
