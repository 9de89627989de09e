import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CardHeader, CardValue, ContentCard } from '@/components/ContentCard';
import { SeriesIcon } from '@/components/rhythms/SeriesIcon';
import { TableHeader, TableRow } from '@/components/Table';
import { Caption } from '@/components/Text';
import { useClock } from '@/contexts/useClock';
import { calculateValue } from '@/domain/biorhythm';
import { calculateDailyMatch, calculateOverallDailyMatch } from '@/domain/compatibility';
import { describeRelativeDate } from '@/lib/descriptions';
import { formatPercent, formatValue } from '@/lib/numberFormat';

import type { MatchCardProps } from './matchCardProps';

export function DailyMatchCard({
  pair: { date, first, second },
  rhythmKeys,
  explanation,
}: MatchCardProps) {
  const { t } = useTranslation();
  const { today } = useClock();
  const title = t('comparison.dailyMatch');

  return (
    <ContentCard>
      <CardHeader title={title} caption={describeRelativeDate(t, date, today)}>
        <CardValue>
          {formatPercent(calculateOverallDailyMatch(first.dayIndex, second.dayIndex, rhythmKeys))}
        </CardValue>
      </CardHeader>
      <View className="gap-3">
        <TableHeader columnNames={[first.name, second.name, t('comparison.match')]} />
        {rhythmKeys.map((key) => {
          const name = t(`series.${key}`);
          const firstValue = calculateValue(key, first.dayIndex);
          const secondValue = calculateValue(key, second.dayIndex);
          const match = formatPercent(calculateDailyMatch(firstValue, secondValue));
          return (
            <TableRow
              key={key}
              symbol={<SeriesIcon seriesKey={key} size={16} />}
              label={name}
              cells={[formatValue(firstValue), formatValue(secondValue), match]}
              isLastCellBold
              spokenLabel={`${name}: ${first.name} ${formatValue(firstValue)}, ${second.name} ${formatValue(secondValue)}, ${title} ${match}`}
            />
          );
        })}
      </View>
      {explanation && <Caption>{explanation}</Caption>}
    </ContentCard>
  );
}
