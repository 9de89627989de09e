import type { TFunction } from 'i18next';

import type { Biorhythm } from '@/domain/biorhythm';
import { countDays, type IsoDate } from '@/domain/calendarDate';
import type { Location } from '@/domain/city';
import type { Coordinates } from '@/domain/coordinates';
import type { MoonPhase } from '@/domain/moon';
import {
  getComponentKeys,
  type MeasureKey,
  PRIMARY_KEYS,
  type PrimaryKey,
  type RhythmKey,
} from '@/domain/rhythms';

import type { Formatter } from './formatter';
import { formatPercent, formatValue } from './numberFormat';

/** Joins the `parts` that are present. */
export function joinParts(
  parts: readonly (string | false | null | undefined)[],
  separator = ', ',
): string {
  return parts.filter(Boolean).join(separator);
}

/** "Physical +14" */
export function describeValue(t: TFunction, key: MeasureKey, value: number): string {
  return `${t(`series.${key}`)} ${formatValue(value)}`;
}

/** ["Physical +14", "Emotional −100", …] */
export function describeValues(
  t: TFunction,
  { values }: Biorhythm,
  keys: readonly RhythmKey[] = PRIMARY_KEYS,
): string[] {
  return keys.map((key) => describeValue(t, key, values[key]));
}

/** "Physical + Emotional" */
export function describeComponents(t: TFunction, key: MeasureKey): string {
  return getComponentKeys(key)
    .map((componentKey) => t(`series.${componentKey}`))
    .join(' + ');
}

/** "Critical day", "Double critical day" or "Triple critical day"; null for no `criticalKeys`. */
export function getCriticalDayName(
  t: TFunction,
  criticalKeys: readonly PrimaryKey[],
): string | null {
  const level = (['single', 'double', 'triple'] as const)[criticalKeys.length - 1];
  return level ? t(`criticalDay.${level}`) : null;
}

/** "Double critical day: physical, emotional"; null for no `criticalKeys`. */
export function describeCriticalDay(
  t: TFunction,
  criticalKeys: readonly PrimaryKey[],
): string | null {
  const dayName = getCriticalDayName(t, criticalKeys);
  const rhythmNames = criticalKeys.map((key) => t(`series.${key}`).toLowerCase());
  return dayName && `${dayName}: ${joinParts(rhythmNames)}`;
}

/** The spoken summary of a day: primary values, average and critical rhythms. */
export function describeBiorhythm(
  t: TFunction,
  biorhythm: Biorhythm,
  keys?: readonly RhythmKey[],
): string {
  return joinParts([
    ...describeValues(t, biorhythm, keys),
    describeValue(t, 'average', biorhythm.average),
    describeCriticalDay(t, biorhythm.critical),
  ]);
}

/** "Waxing crescent 22 %" */
export function describeMoonPhase(t: TFunction, { phaseName, illumination }: MoonPhase): string {
  return `${t(`moon.phases.${phaseName}`)} ${formatPercent(illumination)}`;
}

export function describeRelativeDate(t: TFunction, date: IsoDate, today: IsoDate): string {
  const dayOffset = countDays(today, date);
  if (dayOffset === 0) return t('dates.today');
  if (dayOffset === 1) return t('dates.tomorrow');
  if (dayOffset === -1) return t('dates.yesterday');
  return t(dayOffset > 0 ? 'dates.inDays' : 'dates.daysAgo', { dayCount: Math.abs(dayOffset) });
}

/** "Illinois, United States" */
export function describeCityArea({ region, country }: Location): string {
  return joinParts([region, country]);
}

/** "52.52° N · 13.4° E" */
export function describeCoordinates(
  t: TFunction,
  { formatNumber }: Formatter,
  { lat, lon }: Coordinates,
): string {
  const latitude = `${formatNumber(Math.abs(lat))}°\u00a0${t(lat < 0 ? 'compass.south.letter' : 'compass.north.letter')}`;
  const longitude = `${formatNumber(Math.abs(lon))}°\u00a0${t(lon < 0 ? 'compass.west.letter' : 'compass.east.letter')}`;
  return `${latitude} · ${longitude}`;
}
