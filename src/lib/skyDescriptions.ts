import { millisecondsInMinute } from 'date-fns/constants';
import type { TFunction } from 'i18next';

import { countDays, type IsoDate } from '@/domain/calendarDate';
import { calculateDayLength, type SunTimes } from '@/domain/sun';
import { getWallClock, roundToMinute } from '@/domain/timeZone';

import type { Formatter } from './formatter';
import { formatValue } from './numberFormat';

/** "America/New York" */
export function formatTimeZone(timeZone: string): string {
  return timeZone.replaceAll('_', ' ');
}

/** "16:17"; "00:04 +1" if `instant` is on the day after `date`; "—" if it is null. */
export function formatEventTime(
  { formatTime }: Formatter,
  instant: Date | null,
  date: IsoDate,
  timeZone: string,
): string {
  if (!instant) return '—';
  const wallClock = getWallClock(roundToMinute(instant), timeZone);
  const time = formatTime(wallClock.time);
  return wallClock.date === date ? time : `${time} ${formatValue(countDays(date, wallClock.date))}`;
}

/** Explains the day offset of `formatEventTime`; null if there is none. */
export function describeEventDay(
  t: TFunction,
  instant: Date | null,
  date: IsoDate,
  timeZone: string,
): string | null {
  const eventDate = instant ? getWallClock(roundToMinute(instant), timeZone).date : date;
  if (eventDate === date) return null;
  return t(eventDate > date ? 'dates.nextDay' : 'dates.previousDay');
}

export function describeDayLength(t: TFunction, sunTimes: SunTimes): string {
  const totalMinutes = Math.round(calculateDayLength(sunTimes) / millisecondsInMinute);
  return t('sky.hoursAndMinutes', {
    hours: Math.floor(totalMinutes / 60),
    minutes: totalMinutes % 60,
  });
}

export function describeDaylight(t: TFunction, sunTimes: SunTimes): string {
  if (sunTimes.polar) return t(`sky.polar.${sunTimes.polar}`);
  return t('sky.daylight', { duration: describeDayLength(t, sunTimes) });
}

export function describeDayLengthChange(
  t: TFunction,
  sunTimes: SunTimes,
  previousSunTimes: SunTimes,
): string {
  const changeMilliseconds = calculateDayLength(sunTimes) - calculateDayLength(previousSunTimes);
  const totalSeconds = Math.round(Math.abs(changeMilliseconds) / 1000);
  if (totalSeconds === 0) return t('sky.sameLength');
  const minutes = Math.floor(totalSeconds / 60);
  const seconds = totalSeconds % 60;
  const duration =
    minutes > 0 ? t('sky.minutesAndSeconds', { minutes, seconds }) : t('sky.seconds', { seconds });
  return t(changeMilliseconds > 0 ? 'sky.longer' : 'sky.shorter', { duration });
}
