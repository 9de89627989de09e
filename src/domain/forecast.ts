import { calculateValue, hasCriticalRhythm, isCriticalDay, roundValue } from './biorhythm';
import { addCalendarDays, countDays, type IsoDate } from './calendarDate';
import { createRange } from './math';
import type { MeasureKey, PeriodicKey } from './rhythms';

export type ExtremumKind = 'maximum' | 'minimum';

interface ExtremumQuery {
  measureKey: MeasureKey;
  kind: ExtremumKind;
  startDate: IsoDate;
  /** Inclusive. */
  endDate: IsoDate;
}

interface Extremum {
  date: IsoDate;
  value: number;
  average: number;
}

const MAXIMUM_EXTREMUM_COUNT = 5;

/** The day index of `startDate`, or 0 if `startDate` is before `birthDate`. */
function getStartIndex(birthDate: IsoDate, startDate: IsoDate): number {
  return Math.max(0, countDays(birthDate, startDate));
}

/** The first date from `startDate` on that satisfies `isMatch`, which must recur periodically. */
function findNextDate(
  birthDate: IsoDate,
  startDate: IsoDate,
  isMatch: (dayIndex: number) => boolean,
): IsoDate {
  let dayIndex = getStartIndex(birthDate, startDate);
  while (!isMatch(dayIndex)) dayIndex += 1;
  return addCalendarDays(birthDate, dayIndex);
}

/** Of two equal neighbouring days, only the first is an extremum. */
function isExtremum(key: MeasureKey, kind: ExtremumKind, dayIndex: number): boolean {
  const sign = kind === 'maximum' ? 1 : -1;
  const value = sign * calculateValue(key, dayIndex);
  return (
    value > sign * calculateValue(key, dayIndex - 1) &&
    value >= sign * calculateValue(key, dayIndex + 1)
  );
}

/** The next `count` critical days of `rhythmKey`, including `startDate`. */
export function findNextCriticalDates(
  birthDate: IsoDate,
  startDate: IsoDate,
  rhythmKey: PeriodicKey,
  count: number,
): IsoDate[] {
  const dates = [];
  for (let dayIndex = getStartIndex(birthDate, startDate); dates.length < count; dayIndex += 1) {
    if (isCriticalDay(rhythmKey, dayIndex)) dates.push(addCalendarDays(birthDate, dayIndex));
  }
  return dates;
}

/** The next critical day of any primary rhythm, including `startDate`. */
export function findNextCriticalDate(birthDate: IsoDate, startDate: IsoDate): IsoDate {
  return findNextDate(birthDate, startDate, hasCriticalRhythm);
}

export function findNextAverageExtrema(
  birthDate: IsoDate,
  startDate: IsoDate,
): { maximumDate: IsoDate; minimumDate: IsoDate } {
  const findExtremumDate = (kind: ExtremumKind) =>
    findNextDate(birthDate, startDate, (dayIndex) => isExtremum('average', kind, dayIndex));
  return { maximumDate: findExtremumDate('maximum'), minimumDate: findExtremumDate('minimum') };
}

/** Up to five local extrema, most extreme first. Equal rounded values rank by average. */
export function findExtrema(
  birthDate: IsoDate,
  { measureKey, kind, startDate, endDate }: ExtremumQuery,
): Extremum[] {
  const sign = kind === 'maximum' ? 1 : -1;
  return createRange(getStartIndex(birthDate, startDate), countDays(birthDate, endDate))
    .filter((dayIndex) => isExtremum(measureKey, kind, dayIndex))
    .map((dayIndex) => ({
      date: addCalendarDays(birthDate, dayIndex),
      value: calculateValue(measureKey, dayIndex),
      average: calculateValue('average', dayIndex),
    }))
    .sort((first, second) => {
      const valueDifference = roundValue(second.value) - roundValue(first.value);
      return sign * (valueDifference || second.average - first.average);
    })
    .slice(0, MAXIMUM_EXTREMUM_COUNT);
}
