import { useClock, useCurrentInstant } from '@/contexts/useClock';
import { useFormatter } from '@/contexts/useFormatter';
import type { IsoDate } from '@/domain/calendarDate';
import {
  calculateSunAltitude,
  calculateSunTimes,
  getSkyPhase,
  type SkyPhase,
  type SunTimes,
} from '@/domain/sun';
import { formatEventTime } from '@/lib/skyDescriptions';

import { type SavedLocation, useLocation } from './useLocation';

export interface SunDay {
  date: IsoDate;
  location: SavedLocation;
  sunTimes: SunTimes;
  /** The current instant if `date` is today, otherwise solar noon. */
  instant: Date;
  skyPhase: SkyPhase;
  /** Formats an event of `date` in the device time zone. */
  formatEvent: (eventInstant: Date | null) => string;
}

/** The sun on `date` at the saved location, or null if no location is set. */
export function useSunDay(date: IsoDate): SunDay | null {
  const { today, timeZone } = useClock();
  const now = useCurrentInstant();
  const formatter = useFormatter();
  const location = useLocation();
  if (!location) return null;

  const sunTimes = calculateSunTimes(date, location.coordinates, timeZone);
  const instant = date === today ? now : sunTimes.solarNoon;
  return {
    date,
    location,
    sunTimes,
    instant,
    skyPhase: getSkyPhase(calculateSunAltitude(instant, location.coordinates)),
    formatEvent: (eventInstant) => formatEventTime(formatter, eventInstant, date, timeZone),
  };
}
