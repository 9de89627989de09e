import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

import type { IsoDate } from './calendarDate';

/** A wall-clock time as `HH:mm`. */
export type TimeOfDay = string;

interface WallClock {
  date: IsoDate;
  time: TimeOfDay;
}

export function isTimeOfDay(text: string): boolean {
  return /^([01]\d|2[0-3]):[0-5]\d$/.test(text);
}

// Constructing an Intl.DateTimeFormat costs far more than formatting with it.
const formatsByTimeZone = new Map<string, Intl.DateTimeFormat>();

function getWallClockFormat(timeZone: string): Intl.DateTimeFormat {
  const format =
    formatsByTimeZone.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
      hourCycle: 'h23',
    });
  formatsByTimeZone.set(timeZone, format);
  return format;
}

/** The date and time that a clock in `timeZone` shows at `instant`, truncated to the minute. */
export function getWallClock(instant: Date, timeZone: string): WallClock {
  const parts = getWallClockFormat(timeZone).formatToParts(instant);
  const getPart = (type: Intl.DateTimeFormatPartTypes) =>
    (parts.find((part) => part.type === type)?.value ?? '').padStart(2, '0');
  return {
    date: `${getPart('year')}-${getPart('month')}-${getPart('day')}`,
    time: `${getPart('hour')}:${getPart('minute')}`,
  };
}

export function roundToMinute(instant: Date): Date {
  return new Date(Math.round(instant.getTime() / millisecondsInMinute) * millisecondsInMinute);
}

/** Minutes that `timeZone` is ahead of UTC at `instant`. */
export function getUtcOffsetMinutes(instant: Date, timeZone: string): number {
  const { date, time } = getWallClock(instant, timeZone);
  return Math.ceil((Date.parse(`${date}T${time}:00Z`) - instant.getTime()) / millisecondsInMinute);
}

/**
 * The instant at which a clock in `timeZone` shows `date` and `time`. A time that a DST change
 * repeats resolves to its first occurrence; a time that it skips moves forward by the gap.
 */
export function getInstant(date: IsoDate, time: TimeOfDay, timeZone: string): Date {
  const wallClockTimestamp = Date.parse(`${date}T${time}:00Z`);
  const applyOffsetAt = (timestamp: number) =>
    new Date(
      wallClockTimestamp -
        getUtcOffsetMinutes(new Date(timestamp), timeZone) * millisecondsInMinute,
    );
  const withEarlierOffset = applyOffsetAt(wallClockTimestamp - millisecondsInDay);
  const withLaterOffset = applyOffsetAt(wallClockTimestamp + millisecondsInDay);
  const match = [withEarlierOffset, withLaterOffset].find(
    (instant) => getWallClock(instant, timeZone).time === time,
  );
  return match ?? withEarlierOffset;
}

export function getNoonInstant(date: IsoDate, timeZone: string): Date {
  return getInstant(date, '12:00', timeZone);
}

export function getMidnightInstant(date: IsoDate, timeZone: string): Date {
  return getInstant(date, '00:00', timeZone);
}
