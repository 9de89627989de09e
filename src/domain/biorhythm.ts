import { countDays, type IsoDate } from './calendarDate';
import { FULL_TURN_RADIANS } from './math';
import { createRecord } from './record';
import {
  getComponentKeys,
  type MeasureKey,
  PERIOD_DAYS,
  type PeriodicKey,
  PRIMARY_KEYS,
  type PrimaryKey,
  RHYTHM_KEYS,
  type RhythmKey,
} from './rhythms';

// In this module `dayIndex` is the number of days since birth; the birth date has index 0.

export interface Biorhythm {
  date: IsoDate;
  dayIndex: number;
  /** Unrounded, from −100 to 100. */
  values: Record<RhythmKey, number>;
  average: number;
  critical: PrimaryKey[];
}

export type Trend = 'rising' | 'falling';
type Band = 'critical' | 'high' | 'low' | Trend;

export const HIGH_THRESHOLD = 50;

/** Reducing `dayIndex` first keeps the floating-point error the same in every cycle. */
function calculatePhaseRadians(key: PeriodicKey, dayIndex: number): number {
  return (FULL_TURN_RADIANS * (dayIndex % PERIOD_DAYS[key])) / PERIOD_DAYS[key];
}

/** The mean of 100 × sin(2π × dayIndex / period) over the components of `key`. */
export function calculateValue(key: MeasureKey, dayIndex: number): number {
  const componentKeys = getComponentKeys(key);
  let sum = 0;
  for (const componentKey of componentKeys) {
    sum += 100 * Math.sin(calculatePhaseRadians(componentKey, dayIndex));
  }
  return sum / componentKeys.length;
}

/** The derivative of `calculateValue`, in points per day. */
export function calculateSlope(key: MeasureKey, dayIndex: number): number {
  const componentKeys = getComponentKeys(key);
  let sum = 0;
  for (const componentKey of componentKeys) {
    const radiansPerDay = FULL_TURN_RADIANS / PERIOD_DAYS[componentKey];
    sum += 100 * radiansPerDay * Math.cos(calculatePhaseRadians(componentKey, dayIndex));
  }
  return sum / componentKeys.length;
}

/** Rounds half away from zero, so that opposite values round alike. Never returns −0. */
export function roundValue(value: number): number {
  const magnitude = Math.round(Math.abs(value));
  return value < 0 && magnitude > 0 ? -magnitude : magnitude;
}

/** True if the curve is zero on `dayIndex` or changes sign before the next day. */
export function isCriticalDay(key: PeriodicKey, dayIndex: number): boolean {
  const cycleDay = dayIndex % PERIOD_DAYS[key];
  return cycleDay === 0 || cycleDay === Math.floor(PERIOD_DAYS[key] / 2);
}

export function getCriticalKeys(dayIndex: number): PrimaryKey[] {
  return PRIMARY_KEYS.filter((key) => isCriticalDay(key, dayIndex));
}

export function hasCriticalRhythm(dayIndex: number): boolean {
  return getCriticalKeys(dayIndex).length > 0;
}

/** The direction from `dayIndex` to the next day. */
export function getTrend(key: RhythmKey, dayIndex: number): Trend {
  return calculateValue(key, dayIndex + 1) > calculateValue(key, dayIndex) ? 'rising' : 'falling';
}

export function getBand(key: PrimaryKey, dayIndex: number): Band {
  if (isCriticalDay(key, dayIndex)) return 'critical';
  const value = roundValue(calculateValue(key, dayIndex));
  if (value >= HIGH_THRESHOLD) return 'high';
  if (value <= -HIGH_THRESHOLD) return 'low';
  return getTrend(key, dayIndex);
}

/** Requires `date` to be on or after `birthDate`; `findBiorhythm` accepts any date. */
export function calculateBiorhythm(birthDate: IsoDate, date: IsoDate): Biorhythm {
  const dayIndex = countDays(birthDate, date);
  return {
    date,
    dayIndex,
    values: createRecord(RHYTHM_KEYS, (key) => calculateValue(key, dayIndex)),
    average: calculateValue('average', dayIndex),
    critical: getCriticalKeys(dayIndex),
  };
}

/** Returns null if `date` is before `birthDate`. */
export function findBiorhythm(birthDate: IsoDate, date: IsoDate): Biorhythm | null {
  return date < birthDate ? null : calculateBiorhythm(birthDate, date);
}
