import { millisecondsInDay } from 'date-fns/constants';
import { getPosition, getTimes } from 'suncalc';

import type { IsoDate } from './calendarDate';
import type { Coordinates } from './coordinates';
import { clampValue } from './math';
import { getNoonInstant } from './timeZone';

type SunEventName =
  | 'sunrise'
  | 'sunset'
  | 'civilDawn'
  | 'civilDusk'
  | 'nauticalDawn'
  | 'nauticalDusk'
  | 'astroDawn'
  | 'astroDusk';

export interface SunTimes extends Record<SunEventName, Date | null> {
  solarNoon: Date;
  polar: 'day' | 'night' | null;
}

export type SkyPhase = 'day' | 'goldenHour' | 'twilight' | 'night';

export const TWILIGHTS = [
  { key: 'civil', altitude: -6, dawn: 'civilDawn', dusk: 'civilDusk' },
  { key: 'nautical', altitude: -12, dawn: 'nauticalDawn', dusk: 'nauticalDusk' },
  { key: 'astronomical', altitude: -18, dawn: 'astroDawn', dusk: 'astroDusk' },
] as const;

export type Twilight = (typeof TWILIGHTS)[number];

/** Closer to a pole, suncalc can swap sunrise and sunset. */
const MAXIMUM_LATITUDE = 89.9;

/** The events around the solar transit on `date` in `timeZone`; a sunset can be after midnight. */
export function calculateSunTimes(
  date: IsoDate,
  { lat, lon }: Coordinates,
  timeZone: string,
): SunTimes {
  const latitude = clampValue(lat, -MAXIMUM_LATITUDE, MAXIMUM_LATITUDE);
  const times = getTimes(getNoonInstant(date, timeZone), latitude, lon);
  let polar: SunTimes['polar'] = null;
  if (times.alwaysUp) polar = 'day';
  if (times.alwaysDown) polar = 'night';
  return {
    astroDawn: times.nightEnd,
    nauticalDawn: times.nauticalDawn,
    civilDawn: times.dawn,
    sunrise: times.sunrise,
    solarNoon: times.solarNoon,
    sunset: times.sunset,
    civilDusk: times.dusk,
    nauticalDusk: times.nauticalDusk,
    astroDusk: times.night,
    polar,
  };
}

/** Degrees above the horizon, corrected for refraction. */
export function calculateSunAltitude(instant: Date, { lat, lon }: Coordinates): number {
  return getPosition(instant, lat, lon).altitude;
}

/** Milliseconds of daylight. A missing sunrise or sunset counts as solar midnight. */
export function calculateDayLength({ sunrise, sunset, solarNoon, polar }: SunTimes): number {
  if (polar === 'night') return 0;
  const start = sunrise?.getTime() ?? solarNoon.getTime() - millisecondsInDay / 2;
  const end = sunset?.getTime() ?? solarNoon.getTime() + millisecondsInDay / 2;
  return end - start;
}

export function getSkyPhase(sunAltitude: number): SkyPhase {
  if (sunAltitude >= 6) return 'day';
  if (sunAltitude >= -1) return 'goldenHour';
  return sunAltitude >= -12 ? 'twilight' : 'night';
}

/** Why the dawn or dusk of `twilight` does not occur, or null if both occur. */
export function findTwilightAbsence(
  twilight: Twilight,
  sunTimes: SunTimes,
  coordinates: Coordinates,
): 'sunStaysAbove' | 'sunStaysBelow' | null {
  const dawn = sunTimes[twilight.dawn];
  const dusk = sunTimes[twilight.dusk];
  if (dawn && dusk) return null;
  // The sun is on one side of the twilight altitude all day. The altitude six hours after noon
  // is the middle of its range, where the refraction correction cannot change the side.
  const evening = new Date(sunTimes.solarNoon.getTime() + millisecondsInDay / 4);
  return calculateSunAltitude(evening, coordinates) > twilight.altitude
    ? 'sunStaysAbove'
    : 'sunStaysBelow';
}
