import { format } from 'date-fns/format';
import { de } from 'date-fns/locale/de';
import { enUS } from 'date-fns/locale/en-US';

import { convertToUtcDate, type IsoDate } from '@/domain/calendarDate';
import type { Language } from '@/domain/language';
import type { DateFieldKey } from '@/domain/profile';
import type { TimeOfDay } from '@/domain/timeZone';
import type { DeviceLocale } from '@/services/locale.service';

/** The string properties are date-fns patterns. */
interface DateConvention {
  long: string;
  short: string;
  shortWeekdayPrefix: string;
  yearSuffix: string;
  fieldOrder: readonly DateFieldKey[];
}

const GERMAN: DateConvention = {
  long: 'd. MMMM',
  short: 'd.\u00a0MMM',
  shortWeekdayPrefix: 'EEE, ',
  yearSuffix: ' y',
  fieldOrder: ['day', 'month', 'year'],
};

const ENGLISH_DAY_FIRST: DateConvention = {
  long: 'd MMMM',
  short: 'd MMM',
  shortWeekdayPrefix: 'EEE ',
  yearSuffix: ' y',
  fieldOrder: ['day', 'month', 'year'],
};

const ENGLISH_MONTH_FIRST: DateConvention = {
  long: 'MMMM d',
  short: 'MMM d',
  shortWeekdayPrefix: 'EEE, ',
  yearSuffix: ', y',
  fieldOrder: ['month', 'day', 'year'],
};

const MONTH_FIRST_REGION_CODES = ['US', 'CA', 'PH', 'PR', 'GU', 'VI', 'AS', 'MP'];

function getDateConvention(language: Language, regionCode: string | null): DateConvention {
  if (language === 'de') return GERMAN;
  return MONTH_FIRST_REGION_CODES.includes(regionCode ?? '')
    ? ENGLISH_MONTH_FIRST
    : ENGLISH_DAY_FIRST;
}

function isSameYear(firstDate: IsoDate, secondDate: IsoDate): boolean {
  return firstDate.slice(0, 4) === secondDate.slice(0, 4);
}

function formatTwelveHourTime(time: TimeOfDay): string {
  const hour = Number(time.slice(0, 2));
  return `${hour % 12 || 12}:${time.slice(3)}\u00a0${hour < 12 ? 'AM' : 'PM'}`;
}

export type Formatter = ReturnType<typeof createFormatter>;

export function createFormatter(language: Language, deviceLocale: DeviceLocale, today: IsoDate) {
  const { regionCode, uses24HourClock, firstWeekdayIndex } = deviceLocale;
  const { long, short, shortWeekdayPrefix, yearSuffix, fieldOrder } = getDateConvention(
    language,
    regionCode,
  );
  const locale = language === 'de' ? de : enUS;
  const numberFormat = new Intl.NumberFormat(language, { maximumFractionDigits: 4 });

  const formatDate = (date: IsoDate, pattern: string) =>
    format(convertToUtcDate(date), pattern, { locale });
  /** Appends the year unless it is the current year. */
  const formatWithOptionalYear = (date: IsoDate, pattern: string) =>
    formatDate(date, isSameYear(date, today) ? pattern : pattern + yearSuffix);

  return {
    language,
    uses24HourClock,
    firstWeekdayIndex,
    dateFieldOrder: fieldOrder,
    /** 9 March 1943 */
    formatFullDate: (date: IsoDate) => formatDate(date, long + yearSuffix),
    /** Tuesday, 12 January */
    formatWeekdayDate: (date: IsoDate) => formatWithOptionalYear(date, `EEEE, ${long}`),
    /** Tue 12 Jan */
    formatShortWeekdayDate: (date: IsoDate) =>
      formatWithOptionalYear(date, shortWeekdayPrefix + short),
    /** 12 Jan */
    formatDayAndMonth: (date: IsoDate) => formatDate(date, short),
    /** 13 Dec – 11 Jan 2027. No range exceeds a year, so the start needs no year. */
    formatDateRange: (startDate: IsoDate, endDate: IsoDate) =>
      `${formatDate(startDate, short)} – ${formatDate(endDate, short + yearSuffix)}`,
    /** January 2027 */
    formatMonth: (date: IsoDate) => formatDate(date, 'LLLL y'),
    /** Tue */
    formatWeekday: (date: IsoDate) => formatDate(date, 'ccc'),
    formatTime: (time: TimeOfDay) => (uses24HourClock ? time : formatTwelveHourTime(time)),
    formatNumber: (value: number) => numberFormat.format(value),
  };
}
