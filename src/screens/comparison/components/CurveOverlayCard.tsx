import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Legend, LegendItem, StrokeSample } from '@/components/charts/Legend';
import { LineChart } from '@/components/charts/LineChart';
import { CardHeader, ContentCard } from '@/components/ContentCard';
import { MeasureSelect } from '@/components/rhythms/MeasureSelect';
import { Text } from '@/components/Text';
import { useFormatter } from '@/contexts/useFormatter';
import { useTheme } from '@/contexts/useTheme';
import { addCalendarDays } from '@/domain/calendarDate';
import { calculateCycleOffset } from '@/domain/compatibility';
import { PERIOD_DAYS, PERIODIC_KEYS, type PeriodicKey } from '@/domain/rhythms';
import { createRhythmCurve } from '@/lib/charts/curve';
import { OUTLOOK_RANGE } from '@/lib/charts/plot';
import { STROKE_STYLES } from '@/theme/series';

import type { ProfilePair } from '../hooks/useComparedProfiles';

export function CurveOverlayCard({ pair: { date, first, second } }: { pair: ProfilePair }) {
  const { t } = useTranslation();
  const { formatDayAndMonth } = useFormatter();
  const { colors, seriesColors } = useTheme();
  const [rhythmKey, setRhythmKey] = useState<PeriodicKey>('physical');

  const offsetDays = calculateCycleOffset(
    first.birthDate,
    second.birthDate,
    PERIOD_DAYS[rhythmKey],
  );
  const leader = offsetDays > 0 ? first : second;
  const summary =
    offsetDays === 0
      ? t('comparison.inStep')
      : t('comparison.ahead', { name: leader.name, count: Math.abs(offsetDays) });
  const series = [
    { profile: first, color: seriesColors[rhythmKey], strokeStyle: STROKE_STYLES.primary },
    { profile: second, color: colors.foreground, strokeStyle: STROKE_STYLES.secondary },
  ].map((entry) => ({
    ...entry,
    key: entry.profile.id,
    curve: createRhythmCurve(rhythmKey, entry.profile.dayIndex, OUTLOOK_RANGE),
  }));

  return (
    <ContentCard className="gap-3">
      <CardHeader title={t('comparison.bothCurves')}>
        <MeasureSelect
          measureKeys={PERIODIC_KEYS}
          selectedKey={rhythmKey}
          onSelect={setRhythmKey}
        />
      </CardHeader>
      <Text>{summary}</Text>
      <LineChart
        height={130}
        viewport={OUTLOOK_RANGE}
        series={series}
        markedDay={0}
        tickCount={4}
        getTickLabel={(day) => formatDayAndMonth(addCalendarDays(date, day))}
        spokenSummary={`${t(`series.${rhythmKey}`)}: ${summary}`}
      />
      <Legend>
        {series.map(({ key, profile, color, strokeStyle }) => (
          <LegendItem key={key} label={profile.name}>
            <StrokeSample color={color} strokeStyle={strokeStyle} />
          </LegendItem>
        ))}
      </Legend>
    </ContentCard>
  );
}
