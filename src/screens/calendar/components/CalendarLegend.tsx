import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Legend, LegendItem, SyzygyLegendItems } from '@/components/charts/Legend';
import { SeriesIcon } from '@/components/rhythms/SeriesIcon';
import { Caption } from '@/components/Text';
import { PRIMARY_KEYS } from '@/domain/rhythms';
import { getAverageTint } from '@/theme/averageColors';

const TINT_SAMPLES = [
  { labelKey: 'calendar.aboveZero', average: 80 },
  { labelKey: 'calendar.belowZero', average: -80 },
] as const;

export function CalendarLegend() {
  const { t } = useTranslation();
  return (
    <View className="gap-2 pb-1">
      <Legend>
        {TINT_SAMPLES.map(({ labelKey, average }) => (
          <LegendItem key={labelKey} label={t(labelKey)}>
            <View
              className="size-3 rounded-sm"
              style={{ backgroundColor: getAverageTint(average) }}
            />
          </LegendItem>
        ))}
        <SyzygyLegendItems />
      </Legend>
      <Caption className="pt-1 text-center text-xs">{t('calendar.criticalIcons')}</Caption>
      <Legend>
        {PRIMARY_KEYS.map((key) => (
          <LegendItem key={key} label={t(`series.${key}`)}>
            <SeriesIcon seriesKey={key} size={12} />
          </LegendItem>
        ))}
      </Legend>
    </View>
  );
}
