import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { getAdjustableProps } from '@/components/charts/adjustableProps';
import { useAppData } from '@/contexts/useAppData';
import { useClock } from '@/contexts/useClock';
import { useFormatter } from '@/contexts/useFormatter';
import { countDays, type IsoDate } from '@/domain/calendarDate';
import { FULL_RANGE } from '@/lib/charts/viewport';
import { describeBiorhythm, describeMoonPhase, joinParts } from '@/lib/descriptions';

import { ChartCanvas } from './ChartCanvas';
import { DateAxis } from './DateAxis';
import { SelectionMarker } from './SelectionMarker';
import { ValueAxis } from './ValueAxis';
import { ValueLabels } from './ValueLabels';
import type { ChartControls } from '../hooks/useChartControls';
import { useChartDay } from '../hooks/useChartDay';

export function InteractiveChart({
  birthDate,
  controls,
}: {
  birthDate: IsoDate;
  controls: ChartControls;
}) {
  const { plot, onPlotLayout, viewport, labelViewport, gesture, selectedDay, selectDay } = controls;
  const { t } = useTranslation();
  const { formatWeekdayDate } = useFormatter();
  const { showDailyValues } = useAppData().settings;
  const todayIndex = countDays(birthDate, useClock().today);
  const { date, rhythmKeys, biorhythm, moonPhase } = useChartDay(birthDate, selectedDay);

  const spokenValue = joinParts([
    formatWeekdayDate(date),
    biorhythm ? describeBiorhythm(t, biorhythm, rhythmKeys) : t('dates.beforeBirth'),
    moonPhase && describeMoonPhase(t, moonPhase),
  ]);
  const adjustableProps = getAdjustableProps({
    label: t('chart.label'),
    range: FULL_RANGE,
    selectedDay,
    spokenValue,
    onSelectDay: selectDay,
  });
  const isMeasured = plot.width > 0;
  const layerProps = { plot, viewport, todayIndex, rhythmKeys };

  return (
    <View className="flex-1 flex-row" {...adjustableProps}>
      <ValueAxis plot={plot} />
      <GestureDetector gesture={gesture}>
        <View collapsable={false} className="flex-1">
          <View testID="chart-plot" onLayout={onPlotLayout} className="flex-1 overflow-hidden">
            {isMeasured && <ChartCanvas {...layerProps} />}
            {isMeasured && <SelectionMarker {...layerProps} day={selectedDay} />}
            {isMeasured && showDailyValues && (
              <ValueLabels {...layerProps} labelViewport={labelViewport} />
            )}
          </View>
          <DateAxis plotWidth={plot.width} viewport={viewport} labelViewport={labelViewport} />
        </View>
      </GestureDetector>
    </View>
  );
}
