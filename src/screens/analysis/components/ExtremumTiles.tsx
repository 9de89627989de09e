import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppearingView } from '@/components/AppearingView';
import { CardValue } from '@/components/ContentCard';
import { InlineValues } from '@/components/rhythms/InlineValues';
import { Caption, Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useFormatter } from '@/contexts/useFormatter';
import { useTheme } from '@/contexts/useTheme';
import { calculateBiorhythm } from '@/domain/biorhythm';
import { findNextAverageExtrema } from '@/domain/forecast';
import { formatValue } from '@/lib/numberFormat';

import type { ForecastProps } from './forecastProps';

export function ExtremumTiles({ birthDate, startDate, onSelectDate }: ForecastProps) {
  const { t } = useTranslation();
  const { formatShortWeekdayDate } = useFormatter();
  const { colors, isLargeText } = useTheme();
  const { maximumDate, minimumDate } = findNextAverageExtrema(birthDate, startDate);
  const tiles = [
    { title: t('analysis.nextMaximum'), date: maximumDate, icon: TrendingUp },
    { title: t('analysis.nextMinimum'), date: minimumDate, icon: TrendingDown },
  ];

  return (
    <AppearingView>
      <View className={isLargeText ? 'gap-4' : 'flex-row gap-3'}>
        {tiles.map(({ title, date, icon: Icon }) => {
          const biorhythm = calculateBiorhythm(birthDate, date);
          return (
            <Touchable
              key={title}
              onPress={() => onSelectDate(date)}
              className={`gap-1 rounded-3xl bg-surface p-3.5 shadow-surface ${isLargeText ? '' : 'flex-1'}`}
            >
              <View className="flex-row items-center gap-1.5">
                <Icon size={15} color={colors.muted} />
                <Caption className="shrink text-xs">{title}</Caption>
              </View>
              <CardValue>{formatValue(biorhythm.average)}</CardValue>
              <Text className="font-medium">{formatShortWeekdayDate(date)}</Text>
              <InlineValues biorhythm={biorhythm} isCompact />
            </Touchable>
          );
        })}
      </View>
    </AppearingView>
  );
}
