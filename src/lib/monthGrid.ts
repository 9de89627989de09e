import { getWeekdayIndex, type IsoDate, listMonthDates } from '@/domain/calendarDate';
import { calculateModulo, createRange } from '@/domain/math';

/** The weeks of a month, with seven entries each. An entry outside the month is null. */
export function createMonthGrid(
  monthStart: IsoDate,
  firstWeekdayIndex: number,
): (IsoDate | null)[][] {
  const dates = listMonthDates(monthStart);
  const leadingDayCount = calculateModulo(getWeekdayIndex(monthStart) - firstWeekdayIndex, 7);
  return createRange(-leadingDayCount, dates.length - 1, 7).map((weekStartIndex) =>
    createRange(weekStartIndex, weekStartIndex + 6).map((index) => dates[index] ?? null),
  );
}
