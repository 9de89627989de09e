import fc from 'fast-check';

import { dayIndexArbitrary, periodicKeyArbitrary } from '@test/helpers/arbitraries';

import {
  calculateBiorhythm,
  calculateValue,
  findBiorhythm,
  getBand,
  getTrend,
  isCriticalDay,
  roundValue,
} from './biorhythm';
import { createRange } from './math';
import { PERIOD_DAYS, RHYTHM_KEYS } from './rhythms';

describe('calculateBiorhythm', () => {
  it('matches the Rosetta Code example', () => {
    const { dayIndex, values } = calculateBiorhythm('1943-03-09', '1972-07-11');
    expect(dayIndex).toBe(10_717);
    expect([values.physical, values.emotional, values.intellectual].map(roundValue)).toEqual([
      -27, -100, -100,
    ]);
  });

  it('averages the three primary values', () => {
    expect(calculateBiorhythm('1943-03-09', '1972-07-11').average).toBeCloseTo(-75.62, 2);
  });

  it.each([
    ['intuitive', -48],
    ['aesthetic', -89],
    ['awareness', 38],
    ['spiritual', -85],
    ['passion', -43],
    ['wisdom', -1],
    ['mastery', 56],
    ['perception', -17],
    ['psychic', -74],
    ['success', 26],
  ])('gives %s the value %d on day 14,133', (key, expected) => {
    expect(roundValue(calculateBiorhythm('1988-05-03', '2027-01-12').values[key])).toBe(expected);
  });

  it('does not mark the day before a cycle start as critical', () => {
    expect(calculateBiorhythm('2000-01-01', '2000-04-24').critical).not.toContain('physical');
  });

  it('marks a cycle start as critical', () => {
    expect(calculateBiorhythm('2000-01-01', '2000-04-25').critical).toContain('physical');
  });

  it('marks the birth date as critical in all primary rhythms', () => {
    expect(calculateBiorhythm('2000-01-01', '2000-01-01').critical).toEqual([
      'physical',
      'emotional',
      'intellectual',
    ]);
  });
});

it('finds no biorhythm before the birth date', () => {
  expect(findBiorhythm('2000-01-01', '1999-12-31')).toBeNull();
});

it('rounds a small negative value to positive zero', () => {
  expect(roundValue(-1e-14)).toBe(0);
});

it('reports a rising trend at a trough', () => {
  expect(getTrend('emotional', 21)).toBe('rising');
});

it.each([
  [1, 'rising'],
  [2, 'high'],
  [10, 'falling'],
  [11, 'critical'],
  [14, 'low'],
  [22, 'rising'],
])('assigns physical day %d to the band %s', (dayIndex, expected) => {
  expect(getBand('physical', dayIndex)).toBe(expected);
});

describe('properties', () => {
  it('keeps every value between −100 and 100', () => {
    fc.assert(
      fc.property(fc.constantFrom(...RHYTHM_KEYS), dayIndexArbitrary, (key, dayIndex) => {
        expect(Math.abs(calculateValue(key, dayIndex))).toBeLessThanOrEqual(100);
      }),
    );
  });

  it('repeats exactly after one period', () => {
    fc.assert(
      fc.property(periodicKeyArbitrary, dayIndexArbitrary, (key, dayIndex) => {
        expect(calculateValue(key, dayIndex + PERIOD_DAYS[key])).toBe(
          calculateValue(key, dayIndex),
        );
      }),
    );
  });

  it('has two critical days per cycle', () => {
    fc.assert(
      fc.property(periodicKeyArbitrary, dayIndexArbitrary, (key, startIndex) => {
        const cycle = createRange(startIndex, startIndex + PERIOD_DAYS[key] - 1);
        expect(cycle.filter((dayIndex) => isCriticalDay(key, dayIndex))).toHaveLength(2);
      }),
    );
  });
});
