import { cn } from 'heroui-native/utils';
import ArrowDownRight from 'lucide-react-native/icons/arrow-down-right';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useTheme } from '@/contexts/useTheme';
import { type Biorhythm, getTrend } from '@/domain/biorhythm';
import type { PrimaryKey } from '@/domain/rhythms';
import { formatValue } from '@/lib/numberFormat';

import { DenseText, Text } from '../Text';
import { SeriesBadge } from './SeriesIcon';

const TREND_ICONS = { rising: ArrowUpRight, falling: ArrowDownRight };

/** The values of `rhythmKeys` with their trends: in columns, or in rows with large text. */
export function PrimaryStatistics({
  biorhythm,
  rhythmKeys,
}: {
  biorhythm: Biorhythm;
  rhythmKeys: readonly PrimaryKey[];
}) {
  const { t } = useTranslation();
  const { colors, isLargeText } = useTheme();

  return (
    <View className={isLargeText ? 'gap-3' : 'flex-row'}>
      {rhythmKeys.map((key, index) => {
        const name = t(`series.${key}`);
        const value = formatValue(biorhythm.values[key]);
        const trend = getTrend(key, biorhythm.dayIndex);
        const TrendIcon = TREND_ICONS[trend];
        return (
          <View
            key={key}
            accessible
            role="group"
            aria-label={`${name} ${value}, ${t(`bands.${trend}`)}`}
            className={
              isLargeText
                ? 'flex-row items-center gap-3'
                : cn('flex-1 items-center gap-1.5 border-border', index > 0 && 'border-l')
            }
          >
            <SeriesBadge seriesKey={key} />
            <View className={isLargeText ? 'items-start' : 'items-center'}>
              <View className="flex-row items-center gap-0.5">
                <DenseText size={isLargeText ? 30 : 21} className="font-bold tabular-nums">
                  {value}
                </DenseText>
                <TrendIcon size={15} color={colors.muted} />
              </View>
              <Text className="font-medium text-xs text-muted">{name}</Text>
            </View>
          </View>
        );
      })}
    </View>
  );
}
