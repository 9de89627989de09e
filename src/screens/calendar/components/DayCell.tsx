import { cn } from 'heroui-native/utils';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SyzygySymbol } from '@/components/charts/Legend';
import { SeriesIcon } from '@/components/rhythms/SeriesIcon';
import { DenseText } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useClock } from '@/contexts/useClock';
import { useFormatter } from '@/contexts/useFormatter';
import { findBiorhythm } from '@/domain/biorhythm';
import type { IsoDate } from '@/domain/calendarDate';
import type { Syzygy } from '@/domain/moon';
import { describeCriticalDay, describeValue, joinParts } from '@/lib/descriptions';
import { formatValue } from '@/lib/numberFormat';
import { getAverageTint } from '@/theme/averageColors';

interface DayCellProps {
  birthDate: IsoDate;
  date: IsoDate;
  syzygyName: Syzygy['phaseName'] | undefined;
  isMarked: boolean;
  onOpenDate: (date: IsoDate) => void;
}

export function DayCell({ birthDate, date, syzygyName, isMarked, onOpenDate }: DayCellProps) {
  const { t } = useTranslation();
  const { formatFullDate } = useFormatter();
  const isToday = date === useClock().today;
  const biorhythm = findBiorhythm(birthDate, date);

  const dateLabel = joinParts([
    formatFullDate(date),
    isToday && t('dates.today'),
    !biorhythm && t('dates.beforeBirth'),
  ]);
  const symbolLabel = joinParts([
    biorhythm && describeCriticalDay(t, biorhythm.critical),
    syzygyName && t(`moon.phases.${syzygyName}`),
  ]);

  return (
    <Touchable disabled={!biorhythm} onPress={() => onOpenDate(date)} className="grow p-[1.5px]">
      <View
        className={cn(
          'min-h-15 grow items-center rounded-xl border-2 border-transparent pt-1 pb-0.5',
          isMarked && 'border-accent',
          isToday && 'border-foreground',
        )}
        style={biorhythm && { backgroundColor: getAverageTint(biorhythm.average) }}
      >
        <DenseText
          aria-label={dateLabel}
          size={15}
          className={biorhythm ? 'font-bold' : 'text-muted'}
        >
          {Number(date.slice(8))}
        </DenseText>
        {biorhythm && (
          <DenseText
            aria-label={describeValue(t, 'average', biorhythm.average)}
            size={11}
            className="tabular-nums"
          >
            {formatValue(biorhythm.average)}
          </DenseText>
        )}
        {symbolLabel !== '' && (
          <View
            role="img"
            aria-label={symbolLabel}
            className="flex-row flex-wrap items-center justify-center pt-0.5"
          >
            {biorhythm?.critical.map((key) => (
              <SeriesIcon key={key} seriesKey={key} size={12} />
            ))}
            {syzygyName && <SyzygySymbol phaseName={syzygyName} />}
          </View>
        )}
      </View>
    </Touchable>
  );
}
