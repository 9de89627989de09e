import { calculateValue, hasCriticalRhythm, HIGH_THRESHOLD, roundValue } from './biorhythm';
import { addCalendarDays, countDays, type IsoDate } from './calendarDate';
import { calculateMean, calculateModulo } from './math';
import { PERIOD_DAYS, type PeriodicKey } from './rhythms';

const SEARCH_DAY_COUNT = 365;

/**
 * Days by which the first person's cycle leads the second person's, the short way round.
 * Negative if the second person leads.
 */
export function calculateCycleOffset(
  firstBirthDate: IsoDate,
  secondBirthDate: IsoDate,
  periodDays: number,
): number {
  const offsetDays = calculateModulo(countDays(firstBirthDate, secondBirthDate), periodDays);
  return offsetDays > periodDays / 2 ? offsetDays - periodDays : offsetDays;
}

/** 100 for cycles in phase, falling linearly to 0 for cycles half a period apart. */
export function calculateCycleMatch(
  firstBirthDate: IsoDate,
  secondBirthDate: IsoDate,
  periodDays: number,
): number {
  const offsetDays = calculateCycleOffset(firstBirthDate, secondBirthDate, periodDays);
  return 100 * (1 - Math.abs(offsetDays) / (periodDays / 2));
}

/** 100 for equal values, falling linearly to 0 for −100 against 100. */
export function calculateDailyMatch(firstValue: number, secondValue: number): number {
  return 100 - Math.abs(firstValue - secondValue) / 2;
}

export function calculateOverallCycleMatch(
  firstBirthDate: IsoDate,
  secondBirthDate: IsoDate,
  keys: readonly PeriodicKey[],
): number {
  return calculateMean(
    keys.map((key) => calculateCycleMatch(firstBirthDate, secondBirthDate, PERIOD_DAYS[key])),
  );
}

export function calculateOverallDailyMatch(
  firstDayIndex: number,
  secondDayIndex: number,
  keys: readonly PeriodicKey[],
): number {
  return calculateMean(
    keys.map((key) =>
      calculateDailyMatch(calculateValue(key, firstDayIndex), calculateValue(key, secondDayIndex)),
    ),
  );
}

/** The first date within a year of `startDate` on which `isMatch` holds for both day indexes. */
function findNextSharedDate(
  firstBirthDate: IsoDate,
  secondBirthDate: IsoDate,
  startDate: IsoDate,
  isMatch: (dayIndex: number) => boolean,
): IsoDate | null {
  const startIndexes = [
    countDays(firstBirthDate, startDate),
    countDays(secondBirthDate, startDate),
  ];
  for (let dayOffset = 0; dayOffset <= SEARCH_DAY_COUNT; dayOffset += 1) {
    if (startIndexes.every((index) => index + dayOffset >= 0 && isMatch(index + dayOffset))) {
      return addCalendarDays(startDate, dayOffset);
    }
  }
  return null;
}

/** The next date on which both rounded averages are at least 50. */
export function findNextSharedHighDate(
  firstBirthDate: IsoDate,
  secondBirthDate: IsoDate,
  startDate: IsoDate,
): IsoDate | null {
  const isHigh = (dayIndex: number) =>
    roundValue(calculateValue('average', dayIndex)) >= HIGH_THRESHOLD;
  return findNextSharedDate(firstBirthDate, secondBirthDate, startDate, isHigh);
}

/** The next date that is critical for both, in the same or in different primary rhythms. */
export function findNextSharedCriticalDate(
  firstBirthDate: IsoDate,
  secondBirthDate: IsoDate,
  startDate: IsoDate,
): IsoDate | null {
  return findNextSharedDate(firstBirthDate, secondBirthDate, startDate, hasCriticalRhythm);
}
