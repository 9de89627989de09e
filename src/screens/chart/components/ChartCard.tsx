import { Card } from 'heroui-native/card';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChipButton } from '@/components/ChipButton';
import { SegmentedControl } from '@/components/SegmentedControl';
import { DenseText } from '@/components/Text';
import { useClock } from '@/contexts/useClock';
import { useFormatter } from '@/contexts/useFormatter';
import { useTheme } from '@/contexts/useTheme';
import { addCalendarDays, type IsoDate } from '@/domain/calendarDate';
import { getVisibleDays, ZOOM_PRESETS } from '@/lib/charts/viewport';

import { InteractiveChart } from './InteractiveChart';
import type { ChartControls } from '../hooks/useChartControls';
import { useViewportState } from '../hooks/useViewportState';

function RangeTitle({ controls }: { controls: ChartControls }) {
  const { t } = useTranslation();
  const { today } = useClock();
  const { isLargeText } = useTheme();
  const { formatDateRange } = useFormatter();
  const { firstDay, lastDay, dayCount } = getVisibleDays(useViewportState(controls.labelViewport));

  return (
    <View className="flex-1">
      <DenseText
        role="heading"
        size={isLargeText ? 12.5 : 15}
        numberOfLines={1}
        adjustsFontSizeToFit
        className="font-bold"
      >
        {formatDateRange(addCalendarDays(today, firstDay), addCalendarDays(today, lastDay))}
      </DenseText>
      <DenseText size={12} className="text-muted">
        {t('dates.dayCount', { dayCount })}
      </DenseText>
    </View>
  );
}

function ZoomControl({ controls }: { controls: ChartControls }) {
  const { t } = useTranslation();
  const { dayCount } = getVisibleDays(useViewportState(controls.labelViewport));

  return (
    <SegmentedControl
      label={t('chart.zoom')}
      values={ZOOM_PRESETS}
      selectedValue={ZOOM_PRESETS.includes(dayCount) ? dayCount : null}
      onSelect={controls.zoomToSpan}
      getLabel={(spanDays) => t('chart.zoomLevel', { dayCount: spanDays })}
      getSpokenLabel={(spanDays) => t('dates.dayCount', { dayCount: spanDays })}
    />
  );
}

export function ChartCard({
  birthDate,
  controls,
}: {
  birthDate: IsoDate;
  controls: ChartControls;
}) {
  const { t } = useTranslation();
  return (
    <Card className="flex-1 gap-1.5 p-3">
      <View className="flex-row items-center gap-2 pl-1">
        <RangeTitle controls={controls} />
        <ChipButton label={t('dates.today')} onPress={controls.returnToToday} />
      </View>
      <InteractiveChart birthDate={birthDate} controls={controls} />
      <ZoomControl controls={controls} />
    </Card>
  );
}
