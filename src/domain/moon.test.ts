import { addCalendarDays } from './calendarDate';
import { createRange } from './math';
import {
  calculateMoonPhase,
  calculateMoonPhaseOnDate,
  calculateMoonTimes,
  findNextMoonQuarters,
  findSyzygies,
} from './moon';

const listYearDates = (year) =>
  createRange(0, 364).map((dayOffset) => addCalendarDays(`${year}-01-01`, dayOffset));

describe('mean phase', () => {
  it('follows the synodic formula', () => {
    expect(calculateMoonPhase(new Date('2027-01-12T11:00:00Z'))).toEqual({
      ageDays: expect.closeTo(4.6, 1),
      illumination: expect.closeTo(22, 0),
      phaseName: 'waxingCrescent',
    });
  });

  it('names the day before a new moon "new"', () => {
    expect(calculateMoonPhase(new Date('2000-01-05T14:24:00Z')).phaseName).toBe('new');
  });

  it('has no negative age in 1969', () => {
    const ages = listYearDates(1969).map((date) => calculateMoonPhaseOnDate(date, 'UTC').ageDays);
    expect(Math.min(...ages)).toBeGreaterThanOrEqual(0);
  });
});

describe('true quarters', () => {
  it('lists the next four in order', () => {
    const quarters = findNextMoonQuarters(new Date('2027-01-12T00:00:00Z'));
    expect(
      quarters.map(({ phaseName, instant }) => [phaseName, instant.toISOString().slice(0, 10)]),
    ).toEqual([
      ['firstQuarter', '2027-01-15'],
      ['full', '2027-01-22'],
      ['lastQuarter', '2027-01-29'],
      ['new', '2027-02-06'],
    ]);
  });

  it.each([
    ['Europe/Berlin', '2026-06-30'],
    ['America/New_York', '2026-06-29'],
  ])('dates the full moon of 2026-06-29T23:56Z in %s as %s', (timeZone, date) => {
    expect(findSyzygies('2026-06-20', '2026-07-05', timeZone)).toEqual([
      { phaseName: 'full', date },
    ]);
  });

  it('puts each new and full moon of 30 years into the matching mean phase', () => {
    const mismatches = findSyzygies('2020-01-01', '2049-12-31', 'Europe/Berlin').filter(
      ({ date, phaseName }) =>
        calculateMoonPhaseOnDate(date, 'Europe/Berlin').phaseName !== phaseName,
    );
    expect(mismatches).toEqual([]);
  });
});

it('reports each moonrise of a year exactly once, across DST changes', () => {
  const moonrises = listYearDates(2027)
    .map((date) => calculateMoonTimes(date, { lat: 52.52, lon: 13.4 }, 'Europe/Berlin').moonrise)
    .filter(Boolean);
  const intervalHours = moonrises
    .slice(1)
    .map((moonrise, index) => (moonrise - moonrises[index]) / 3_600_000);
  expect(Math.min(...intervalHours)).toBeGreaterThan(24);
  expect(Math.max(...intervalHours)).toBeLessThan(26);
});
