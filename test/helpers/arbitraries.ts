import fc from 'fast-check';

import { addCalendarDays } from '@/domain/calendarDate';
import { PERIODIC_KEYS } from '@/domain/rhythms';

/** From 1900-01-01 to 2025-12-11. */
export const birthDateArbitrary = fc
  .nat(46_000)
  .map((dayCount) => addCalendarDays('1900-01-01', dayCount));

/** Up to 200 years. */
export const dayIndexArbitrary = fc.nat(73_000);

export const periodicKeyArbitrary = fc.constantFrom(...PERIODIC_KEYS);
