import { millisecondsInDay } from 'date-fns/constants';
import { getMoonIllumination, getMoonTimes } from 'suncalc';

import { addCalendarDays, type IsoDate } from './calendarDate';
import type { Coordinates } from './coordinates';
import { calculateModulo, FULL_TURN_RADIANS } from './math';
import { getMidnightInstant, getNoonInstant, getUtcOffsetMinutes, getWallClock } from './timeZone';

export const MOON_PHASE_NAMES = [
  'new',
  'waxingCrescent',
  'firstQuarter',
  'waxingGibbous',
  'full',
  'waningGibbous',
  'lastQuarter',
  'waningCrescent',
] as const;

export type MoonPhaseName = (typeof MOON_PHASE_NAMES)[number];

export interface MoonPhase {
  ageDays: number;
  /** From 0 to 100. */
  illumination: number;
  phaseName: MoonPhaseName;
}

const QUARTER_NAMES = ['new', 'firstQuarter', 'full', 'lastQuarter'] as const;

type QuarterName = (typeof QUARTER_NAMES)[number];

interface MoonQuarter {
  phaseName: QuarterName;
  instant: Date;
}

/** A true new or full moon. */
export interface Syzygy {
  phaseName: 'new' | 'full';
  date: IsoDate;
}

const SYNODIC_MONTH_DAYS = 29.530588853;
const NEW_MOON_JULIAN_DAY = 2451550.1;
const UNIX_EPOCH_JULIAN_DAY = 2440587.5;
const PHASE_SEARCH_FINAL_STEP_MILLISECONDS = 60_000;
const PHASE_SEARCH_MAXIMUM_ITERATIONS = 20;

export function calculateIllumination(ageDays: number): number {
  return 50 * (1 - Math.cos((FULL_TURN_RADIANS * ageDays) / SYNODIC_MONTH_DAYS));
}

/** The derivative of `calculateIllumination`, in percent per day. */
export function calculateIlluminationSlope(ageDays: number): number {
  const radiansPerDay = FULL_TURN_RADIANS / SYNODIC_MONTH_DAYS;
  return 50 * radiansPerDay * Math.sin(radiansPerDay * ageDays);
}

/** The mean phase: a moon that moves uniformly from the new moon of 2000-01-06. */
export function calculateMoonPhase(instant: Date): MoonPhase {
  const julianDay = instant.getTime() / millisecondsInDay + UNIX_EPOCH_JULIAN_DAY;
  const ageDays = calculateModulo(julianDay - NEW_MOON_JULIAN_DAY, SYNODIC_MONTH_DAYS);
  const phaseIndex = Math.round((ageDays / SYNODIC_MONTH_DAYS) * MOON_PHASE_NAMES.length);
  return {
    ageDays,
    illumination: calculateIllumination(ageDays),
    // Index 8 is the half of the new moon bin that ends the month.
    phaseName: MOON_PHASE_NAMES[phaseIndex] ?? 'new',
  };
}

export function calculateMoonPhaseOnDate(date: IsoDate, timeZone: string): MoonPhase {
  return calculateMoonPhase(getNoonInstant(date, timeZone));
}

/** Solves for the instant at which suncalc's phase equals that of `phaseName` (secant method). */
function findNextQuarterInstant(phaseName: QuarterName, start: Date, startPhase: number): Date {
  const targetPhase = QUARTER_NAMES.indexOf(phaseName) / QUARTER_NAMES.length;
  let remainingPhase = calculateModulo(targetPhase - startPhase, 1);
  let stepMilliseconds = remainingPhase * SYNODIC_MONTH_DAYS * millisecondsInDay;
  let timestamp = start.getTime() + stepMilliseconds;

  for (let iteration = 0; iteration < PHASE_SEARCH_MAXIMUM_ITERATIONS; iteration += 1) {
    if (Math.abs(stepMilliseconds) < PHASE_SEARCH_FINAL_STEP_MILLISECONDS) break;
    const { phase } = getMoonIllumination(new Date(timestamp));
    const nextRemainingPhase = calculateModulo(targetPhase - phase + 0.5, 1) - 0.5;
    stepMilliseconds *= nextRemainingPhase / (remainingPhase - nextRemainingPhase);
    remainingPhase = nextRemainingPhase;
    timestamp += stepMilliseconds;
  }
  return new Date(timestamp);
}

/** The true instants of the next four quarters, in chronological order. */
export function findNextMoonQuarters(instant: Date): MoonQuarter[] {
  const { phase } = getMoonIllumination(instant);
  return QUARTER_NAMES.map((phaseName) => ({
    phaseName,
    instant: findNextQuarterInstant(phaseName, instant, phase),
  })).sort((first, second) => first.instant.getTime() - second.instant.getTime());
}

/** The true new and full moons on or after `date` in `timeZone`, without end. */
function* generateSyzygies(date: IsoDate, timeZone: string): Generator<Syzygy, never> {
  let instant = getMidnightInstant(date, timeZone);
  let { phase } = getMoonIllumination(instant);
  for (;;) {
    const phaseName = phase < 0.5 ? 'full' : 'new';
    instant = findNextQuarterInstant(phaseName, instant, phase);
    phase = phaseName === 'full' ? 0.5 : 0;
    yield { phaseName, date: getWallClock(instant, timeZone).date };
  }
}

export function findNextSyzygy(date: IsoDate, timeZone: string): Syzygy {
  return generateSyzygies(date, timeZone).next().value;
}

/** `endDate` is inclusive. */
export function findSyzygies(startDate: IsoDate, endDate: IsoDate, timeZone: string): Syzygy[] {
  const syzygies = [];
  for (const syzygy of generateSyzygies(startDate, timeZone)) {
    if (syzygy.date > endDate) break;
    syzygies.push(syzygy);
  }
  return syzygies;
}

/** Moonrise and moonset within the calendar day `date` in `timeZone`. */
export function calculateMoonTimes(
  date: IsoDate,
  { lat, lon }: Coordinates,
  timeZone: string,
): { moonrise: Date | null; moonset: Date | null } {
  const noon = getNoonInstant(date, timeZone);
  // suncalc searches 24 hours at one UTC offset. A day with a DST change has two offsets.
  const utcOffsets = [date, addCalendarDays(date, 1)].map((boundaryDate) =>
    getUtcOffsetMinutes(getMidnightInstant(boundaryDate, timeZone), timeZone),
  );
  const candidates = [...new Set(utcOffsets)].map((utcOffset) =>
    getMoonTimes(noon, lat, lon, utcOffset),
  );
  const findEvent = (name: 'rise' | 'set') =>
    candidates
      .map((times) => times[name])
      .find((instant) => instant && getWallClock(instant, timeZone).date === date) ?? null;
  return { moonrise: findEvent('rise'), moonset: findEvent('set') };
}
