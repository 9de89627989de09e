import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ContentCard } from '@/components/ContentCard';
import { BackToTodayButton } from '@/components/dates/BackToTodayButton';
import { Stepper } from '@/components/Stepper';
import { DenseText } from '@/components/Text';
import { useClock } from '@/contexts/useClock';
import { useFormatter } from '@/contexts/useFormatter';
import { addCalendarMonths, clampDate, getMonthStart, type IsoDate } from '@/domain/calendarDate';
import { findSyzygies } from '@/domain/moon';
import type { DateSelection } from '@/hooks/useSelectedDate';
import { createMonthGrid } from '@/lib/monthGrid';

import { CalendarLegend } from './CalendarLegend';
import { DayCell } from './DayCell';

interface MonthCardProps {
  birthDate: IsoDate;
  /** The card shows the month of the selected date. */
  selection: DateSelection;
  markedDate: IsoDate | null;
  onOpenDate: (date: IsoDate) => void;
}

export function MonthCard({ birthDate, selection, markedDate, onOpenDate }: MonthCardProps) {
  const { t } = useTranslation();
  const { today, timeZone } = useClock();
  const { formatMonth, formatWeekday, firstWeekdayIndex } = useFormatter();
  const monthStart = getMonthStart(selection.date);
  const weeks = createMonthGrid(monthStart, firstWeekdayIndex);
  // The second week of a month is always complete.
  const weekdayNames = weeks[1]?.map((date) => date && formatWeekday(date));
  const syzygies = findSyzygies(monthStart, addCalendarMonths(monthStart, 1), timeZone);

  return (
    // Narrow screens need nearly their full width for seven touch targets.
    <ContentCard className="-mx-2.5 gap-3 px-0 py-3 xs:mx-0 xs:px-2">
      <View className="px-3 xs:px-1">
        <Stepper
          title={formatMonth(monthStart)}
          caption={t('calendar.caption')}
          previousLabel={t('calendar.previousMonth')}
          nextLabel={t('calendar.nextMonth')}
          isFirst={monthStart <= selection.minimumDate}
          isLast={monthStart === getMonthStart(selection.maximumDate)}
          onStep={(direction) =>
            selection.selectDate(clampDate(addCalendarMonths(monthStart, direction), birthDate))
          }
        />
      </View>
      {monthStart !== getMonthStart(today) && <BackToTodayButton selection={selection} />}
      <View>
        <View className="flex-row pb-1">
          {weekdayNames?.map((name) => (
            <DenseText key={name} size={11} className="flex-1 text-center font-medium text-muted">
              {name}
            </DenseText>
          ))}
        </View>
        {weeks.map((week, weekIndex) => (
          <View key={weekIndex} className="flex-row">
            {week.map((date, columnIndex) => (
              <View key={columnIndex} className="flex-1">
                {date && (
                  <DayCell
                    birthDate={birthDate}
                    date={date}
                    syzygyName={syzygies.find((syzygy) => syzygy.date === date)?.phaseName}
                    isMarked={date === markedDate}
                    onOpenDate={onOpenDate}
                  />
                )}
              </View>
            ))}
          </View>
        ))}
      </View>
      <CalendarLegend />
    </ContentCard>
  );
}
