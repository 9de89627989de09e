import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LinePlot } from '@/components/charts/LineChart';
import { SeriesIcon } from '@/components/rhythms/SeriesIcon';
import { Caption, Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useTheme } from '@/contexts/useTheme';
import type { Biorhythm } from '@/domain/biorhythm';
import { isCompositeKey, PERIOD_DAYS, type RhythmKey } from '@/domain/rhythms';
import { createRhythmCurve } from '@/lib/charts/curve';
import { describeComponents } from '@/lib/descriptions';
import { formatValue } from '@/lib/numberFormat';

const SPARKLINE_RANGE = { startDay: -7, spanDays: 30 };
const SPARKLINE_PLOT = { width: 56, height: 40, verticalInset: 6 };

interface RhythmRowProps {
  rhythmKey: RhythmKey;
  biorhythm: Biorhythm;
  onPress: () => void;
}

export function RhythmRow({ rhythmKey, biorhythm, onPress }: RhythmRowProps) {
  const { t } = useTranslation();
  const { seriesColors, isLargeText } = useTheme();
  const color = seriesColors[rhythmKey];
  const value = biorhythm.values[rhythmKey];
  const curve = createRhythmCurve(rhythmKey, biorhythm.dayIndex, SPARKLINE_RANGE);
  const description = isCompositeKey(rhythmKey)
    ? describeComponents(t, rhythmKey)
    : t('dates.dayCount', { dayCount: PERIOD_DAYS[rhythmKey] });

  return (
    <Touchable
      onPress={onPress}
      className={`px-4 py-3 ${isLargeText ? '' : 'flex-row items-center gap-1.5'}`}
    >
      <View className={`flex-row items-center gap-2 xs:gap-3 ${isLargeText ? '' : 'flex-1'}`}>
        <SeriesIcon seriesKey={rhythmKey} size={18} />
        <View className="flex-1">
          <Text className="font-medium">{t(`series.${rhythmKey}`)}</Text>
          <Caption className="text-xs">{description}</Caption>
        </View>
      </View>
      <View className="flex-row items-center justify-between">
        <LinePlot
          plot={SPARKLINE_PLOT}
          viewport={SPARKLINE_RANGE}
          series={[{ key: rhythmKey, curve, color, strokeStyle: { width: 2 } }]}
          points={[{ day: 0, value, color, shape: 'dot', radius: 3.5 }]}
        />
        <Text className="min-w-12 text-right font-bold tabular-nums xs:min-w-14">
          {formatValue(value)}
        </Text>
      </View>
    </Touchable>
  );
}
