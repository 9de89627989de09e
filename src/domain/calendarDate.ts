import { UTCDateMini } from '@date-fns/utc/date/mini';
import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';

import { createRange } from './math';

/** A calendar date as `YYYY-MM-DD`. String comparison orders these chronologically. */
export type IsoDate = string;

export const MINIMUM_DATE: IsoDate = '1900-01-01';
export const MAXIMUM_DATE: IsoDate = '2100-12-31';

/** Midnight UTC of `date`, as a Date that date-fns reads in UTC. */
export function convertToUtcDate(date: IsoDate): Date {
  return new UTCDateMini(Date.parse(date));
}

export function convertToIsoDate(utcDate: Date): IsoDate {
  return utcDate.toISOString().slice(0, 10);
}

export function isIsoDate(text: string): boolean {
  if (!/^\d{4}-\d{2}-\d{2}$/.test(text)) return false;
  const utcDate = convertToUtcDate(text);
  // Date.parse turns 04-31 into 05-01, so an existing date is one that survives the round trip.
  return !Number.isNaN(utcDate.getTime()) && convertToIsoDate(utcDate) === text;
}

export function addCalendarDays(date: IsoDate, dayCount: number): IsoDate {
  return convertToIsoDate(addDays(convertToUtcDate(date), dayCount));
}

export function addCalendarMonths(date: IsoDate, monthCount: number): IsoDate {
  return convertToIsoDate(addMonths(convertToUtcDate(date), monthCount));
}

/** Whole days from `startDate` to `endDate`; negative if `endDate` is earlier. */
export function countDays(startDate: IsoDate, endDate: IsoDate): number {
  return differenceInCalendarDays(convertToUtcDate(endDate), convertToUtcDate(startDate));
}

export function clampDate(date: IsoDate, minimumDate: IsoDate): IsoDate {
  if (date < minimumDate) return minimumDate;
  return date > MAXIMUM_DATE ? MAXIMUM_DATE : date;
}

export function getMonthStart(date: IsoDate): IsoDate {
  return `${date.slice(0, 7)}-01`;
}

export function listMonthDates(monthStart: IsoDate): IsoDate[] {
  const dayCount = getDaysInMonth(convertToUtcDate(monthStart));
  return createRange(0, dayCount - 1).map((dayOffset) => addCalendarDays(monthStart, dayOffset));
}

/** 0 for Sunday to 6 for Saturday. */
export function getWeekdayIndex(date: IsoDate): number {
  return convertToUtcDate(date).getUTCDay();
}
