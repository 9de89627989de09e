import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CardHeader, ContentCard } from '@/components/ContentCard';
import { LinkRow } from '@/components/list/ListRow';
import { MeasureSelect } from '@/components/rhythms/MeasureSelect';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Caption } from '@/components/Text';
import { useClock } from '@/contexts/useClock';
import { useFormatter } from '@/contexts/useFormatter';
import {
  addCalendarDays,
  addCalendarMonths,
  clampDate,
  getMonthStart,
  type IsoDate,
} from '@/domain/calendarDate';
import { type ExtremumKind, findExtrema } from '@/domain/forecast';
import { type MeasureKey, RHYTHM_KEYS } from '@/domain/rhythms';
import { describeRelativeDate, describeValue } from '@/lib/descriptions';
import { formatValue } from '@/lib/numberFormat';

interface DayFinderCardProps {
  birthDate: IsoDate;
  monthStart: IsoDate;
  onOpenDate: (date: IsoDate) => void;
}

const MEASURE_KEYS: MeasureKey[] = ['average', ...RHYTHM_KEYS];
const EXTREMUM_KINDS: ExtremumKind[] = ['maximum', 'minimum'];
const MONTH_COUNTS = [1, 3, 6, 12];

export function DayFinderCard({ birthDate, monthStart, onOpenDate }: DayFinderCardProps) {
  const { t } = useTranslation();
  const { today } = useClock();
  const { formatDateRange, formatShortWeekdayDate } = useFormatter();
  const [measureKey, setMeasureKey] = useState<MeasureKey>('average');
  const [kind, setKind] = useState<ExtremumKind>('maximum');
  const [monthCount, setMonthCount] = useState(3);

  // In the current month the search starts today, because past days cannot be planned.
  const startDate = monthStart === getMonthStart(today) ? today : monthStart;
  const endDate = clampDate(
    addCalendarDays(addCalendarMonths(startDate, monthCount), -1),
    startDate,
  );
  const extrema = findExtrema(birthDate, { measureKey, kind, startDate, endDate });

  return (
    <ContentCard className="gap-2 pb-1">
      <CardHeader title={t('finder.title')}>
        <MeasureSelect
          measureKeys={MEASURE_KEYS}
          selectedKey={measureKey}
          onSelect={setMeasureKey}
        />
      </CardHeader>
      <SegmentedControl
        label={t('finder.direction')}
        values={EXTREMUM_KINDS}
        selectedValue={kind}
        onSelect={setKind}
        getLabel={(value) => t(`finder.kinds.${value}`)}
      />
      <SegmentedControl
        label={t('finder.period')}
        values={MONTH_COUNTS}
        selectedValue={monthCount}
        onSelect={setMonthCount}
        getLabel={(count) => t('finder.monthsShort', { monthCount: count })}
        getSpokenLabel={(count) => t('finder.months', { count })}
      />
      <Caption className="pt-2">{formatDateRange(startDate, endDate)}</Caption>
      {extrema.length === 0 && <Caption className="py-4 text-center">{t('finder.empty')}</Caption>}
      <View className="-mx-4 -mt-1">
        {extrema.map(({ date, value, average }) => (
          <LinkRow
            key={date}
            title={formatShortWeekdayDate(date)}
            description={
              measureKey === 'average'
                ? describeRelativeDate(t, date, today)
                : describeValue(t, 'average', average)
            }
            value={formatValue(value)}
            onPress={() => onOpenDate(date)}
          />
        ))}
      </View>
    </ContentCard>
  );
}
