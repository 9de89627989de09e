import fc from 'fast-check';

import { birthDateArbitrary, periodicKeyArbitrary } from '@test/helpers/arbitraries';

import {
  calculateCycleMatch,
  calculateCycleOffset,
  calculateDailyMatch,
  findNextSharedCriticalDate,
  findNextSharedHighDate,
} from './compatibility';
import { PERIOD_DAYS } from './rhythms';

const periodArbitrary = periodicKeyArbitrary.map((key) => PERIOD_DAYS[key]);
const valueArbitrary = fc.double({ min: -100, max: 100, noNaN: true });

describe('calculateCycleMatch', () => {
  // The expected percentages are those published by aimy.bio.
  it.each([
    ['2000-01-02', [91, 93, 94]],
    ['2000-01-12', [4, 21, 33]],
    ['2000-01-15', [22, 0, 15]],
  ])('matches 2000-01-01 and %s at %j percent', (birthDate, expected) => {
    const matches = [23, 28, 33].map((period) =>
      calculateCycleMatch('2000-01-01', birthDate, period),
    );
    expect(matches.map(Math.round)).toEqual(expected);
  });

  it('is symmetric', () => {
    fc.assert(
      fc.property(
        birthDateArbitrary,
        birthDateArbitrary,
        periodArbitrary,
        (first, second, period) => {
          expect(calculateCycleMatch(first, second, period)).toBe(
            calculateCycleMatch(second, first, period),
          );
        },
      ),
    );
  });

  it('lies between 0 and 100', () => {
    fc.assert(
      fc.property(
        birthDateArbitrary,
        birthDateArbitrary,
        periodArbitrary,
        (first, second, period) => {
          const match = calculateCycleMatch(first, second, period);
          expect(match).toBeGreaterThanOrEqual(0);
          expect(match).toBeLessThanOrEqual(100);
        },
      ),
    );
  });
});

describe('calculateDailyMatch', () => {
  it('subtracts half the difference from 100', () => {
    expect(calculateDailyMatch(14, 94)).toBe(60);
  });

  it('is symmetric', () => {
    fc.assert(
      fc.property(valueArbitrary, valueArbitrary, (first, second) => {
        expect(calculateDailyMatch(first, second)).toBe(calculateDailyMatch(second, first));
      }),
    );
  });

  it('lies between 0 and 100', () => {
    fc.assert(
      fc.property(valueArbitrary, valueArbitrary, (first, second) => {
        expect(calculateDailyMatch(first, second)).toBeGreaterThanOrEqual(0);
        expect(calculateDailyMatch(first, second)).toBeLessThanOrEqual(100);
      }),
    );
  });
});

describe('calculateCycleOffset', () => {
  it('puts the person born four days earlier four days ahead', () => {
    expect(calculateCycleOffset('2000-01-01', '2000-01-05', 23)).toBe(4);
  });

  it('reports a lead of more than half a period as a lag', () => {
    expect(calculateCycleOffset('2000-01-01', '2000-01-20', 23)).toBe(-4);
  });
});

describe('shared days', () => {
  it('finds the first day on which both averages are at least 50', () => {
    expect(findNextSharedHighDate('2000-01-01', '2000-01-02', '2000-01-02')).toBe('2000-01-05');
  });

  it('finds no shared high day for opposite cycles', () => {
    expect(findNextSharedHighDate('2000-01-01', '2000-01-15', '2027-01-12')).toBeNull();
  });

  it('finds a day that is critical for both in different rhythms', () => {
    expect(findNextSharedCriticalDate('2000-01-01', '2000-01-04', '2000-01-04')).toBe('2000-01-15');
  });
});
