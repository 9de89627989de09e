import fc from 'fast-check';

import { addCalendarDays } from '@/domain/calendarDate';
import { PERIODIC_KEYS } from '@/domain/rhythms';
import { clampViewport } from '@/lib/charts/viewport';

/** From 1900-01-01 to 2025-12-11. */
export const birthDateArbitrary = fc
  .nat(46_000)
  .map((dayCount) => addCalendarDays('1900-01-01', dayCount));

/** Up to 200 years. */
export const dayIndexArbitrary = fc.nat(73_000);

export const periodicKeyArbitrary = fc.constantFrom(...PERIODIC_KEYS);

export const viewportArbitrary = fc
  .record({
    startDay: fc.integer({ min: -3000, max: 27_000 }),
    spanDays: fc.integer({ min: 1400, max: 30_000 }),
  })
  .map(({ startDay, spanDays }) =>
    clampViewport({ startDay: startDay / 100, spanDays: spanDays / 100 }),
  );
