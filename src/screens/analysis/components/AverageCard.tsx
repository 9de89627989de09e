import { useTranslation } from 'react-i18next';

import { Legend, LegendItem, RingSymbol } from '@/components/charts/Legend';
import type { ChartPoint } from '@/components/charts/LineChart';
import { CardHeader, CardValue, ContentCard } from '@/components/ContentCard';
import { DayChips } from '@/components/rhythms/DayChips';
import { useTheme } from '@/contexts/useTheme';
import { type Biorhythm, getCriticalKeys } from '@/domain/biorhythm';
import { PRIMARY_KEYS } from '@/domain/rhythms';
import { createCriticalMarks } from '@/lib/charts/marks';
import { OUTLOOK_RANGE } from '@/lib/charts/plot';
import { formatValue } from '@/lib/numberFormat';

import { MeasureChart } from './MeasureChart';

const RING_RADIUS = 4;
const RING_SPACING = 3;

export function AverageCard({ biorhythm }: { biorhythm: Biorhythm }) {
  const { t } = useTranslation();
  const { seriesColors } = useTheme();
  const { dayIndex, average } = biorhythm;

  // The rings of a double or triple critical day are concentric, so the largest is drawn first.
  const rings = PRIMARY_KEYS.flatMap((key) =>
    createCriticalMarks(key, 'average', dayIndex, OUTLOOK_RANGE).map((mark): ChartPoint => ({
      ...mark,
      color: seriesColors[key],
      shape: 'ring',
      radius: RING_RADIUS + RING_SPACING * getCriticalKeys(dayIndex + mark.day).indexOf(key),
    })),
  ).reverse();

  return (
    <ContentCard className="gap-3">
      <CardHeader title={t('series.average')} caption={t('analysis.averageCaption')}>
        <CardValue>{formatValue(average)}</CardValue>
      </CardHeader>
      <MeasureChart measureKey="average" biorhythm={biorhythm} points={rings} />
      <Legend>
        {PRIMARY_KEYS.map((key) => (
          <LegendItem key={key} label={t(`series.${key}`)}>
            <RingSymbol color={seriesColors[key]} />
          </LegendItem>
        ))}
      </Legend>
      <DayChips biorhythm={biorhythm} rhythmKeys={[]} moonPhase={null} />
    </ContentCard>
  );
}
