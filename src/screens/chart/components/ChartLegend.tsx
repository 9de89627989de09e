import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Legend,
  LegendItem,
  RingSymbol,
  StrokeSample,
  SyzygyLegendItems,
} from '@/components/charts/Legend';
import { useAppData } from '@/contexts/useAppData';
import { useTheme } from '@/contexts/useTheme';
import { isPrimaryKey } from '@/domain/rhythms';
import { getVisibleRhythmKeys } from '@/domain/settings';
import { getStrokeStyle, type SeriesKey } from '@/theme/series';

export function ChartLegend() {
  const { t } = useTranslation();
  const { settings } = useAppData();
  const { seriesColors } = useTheme();
  const rhythmKeys = getVisibleRhythmKeys(settings);
  const primaryKeys = rhythmKeys.filter(isPrimaryKey);
  const seriesKeys: SeriesKey[] = settings.showMoonLine ? [...rhythmKeys, 'moon'] : rhythmKeys;

  return (
    <Legend>
      {seriesKeys.map((key) => (
        <LegendItem key={key} label={t(key === 'moon' ? 'chart.moonLegend' : `series.${key}`)}>
          <StrokeSample color={seriesColors[key]} strokeStyle={getStrokeStyle(key)} />
        </LegendItem>
      ))}
      {settings.showMoonLine && <SyzygyLegendItems />}
      {primaryKeys.length > 0 && (
        <LegendItem label={t('criticalDay.single')}>
          <View className="flex-row gap-0.5">
            {primaryKeys.map((key) => (
              <RingSymbol key={key} color={seriesColors[key]} />
            ))}
          </View>
        </LegendItem>
      )}
    </Legend>
  );
}
