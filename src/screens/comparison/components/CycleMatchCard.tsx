import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ContentCard } from '@/components/ContentCard';
import { Caption, Text } from '@/components/Text';
import { useTheme } from '@/contexts/useTheme';
import { calculateCycleMatch, calculateOverallCycleMatch } from '@/domain/compatibility';
import { PERIOD_DAYS } from '@/domain/rhythms';
import { formatPercent } from '@/lib/numberFormat';
import { addAlpha } from '@/theme/color';

import type { MatchCardProps } from './matchCardProps';
import { MatchGauge } from './MatchGauge';

export function CycleMatchCard({
  pair: { first, second },
  rhythmKeys,
  explanation,
}: MatchCardProps) {
  const { t } = useTranslation();
  const { seriesColors, isLargeText } = useTheme();
  const label = t('comparison.cycleMatch');
  // Three bars share one row; four form two rows.
  const columnClassName = rhythmKeys.length === 3 ? 'grow basis-1/4' : 'grow basis-2/5';

  return (
    <ContentCard>
      <MatchGauge
        label={label}
        percent={calculateOverallCycleMatch(first.birthDate, second.birthDate, rhythmKeys)}
      />
      <View className="flex-row flex-wrap gap-3">
        {rhythmKeys.map((key) => {
          const percent = calculateCycleMatch(first.birthDate, second.birthDate, PERIOD_DAYS[key]);
          const name = t(`series.${key}`);
          return (
            <View
              key={key}
              accessible
              role="group"
              aria-label={`${name}: ${label} ${formatPercent(percent)}`}
              className={`gap-1.5 ${isLargeText ? 'w-full' : columnClassName}`}
            >
              <Caption className="text-center font-medium text-xs">{name}</Caption>
              <View
                className="h-2 overflow-hidden rounded-full"
                style={{ backgroundColor: addAlpha(seriesColors[key], 0.18) }}
              >
                <View
                  className="h-full rounded-full"
                  style={{ width: `${percent}%`, backgroundColor: seriesColors[key] }}
                />
              </View>
              <Text className="text-center font-bold tabular-nums">{formatPercent(percent)}</Text>
            </View>
          );
        })}
      </View>
      {explanation && <Caption>{explanation}</Caption>}
    </ContentCard>
  );
}
