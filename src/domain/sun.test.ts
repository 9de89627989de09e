import referenceCases from '@test/fixtures/sun-events.json';

import {
  calculateDayLength,
  calculateSunTimes,
  findTwilightAbsence,
  getSkyPhase,
  TWILIGHTS,
} from './sun';

const TOLERANCE_SECONDS = 60;
const EVENT_NAMES = ['sunrise', 'sunset', ...TWILIGHTS.flatMap(({ dawn, dusk }) => [dawn, dusk])];
const [CIVIL, , ASTRONOMICAL] = TWILIGHTS;
const BERLIN = { lat: 52.52, lon: 13.4 };
const SVALBARD = { lat: 78.2, lon: 15.6 };

describe('reference cases from astronomy-engine', () => {
  it('has 257 cases', () => {
    expect(referenceCases).toHaveLength(257);
  });

  it.each(referenceCases)('matches $name on $date', (expected) => {
    const actual = calculateSunTimes(expected.date, expected, expected.timeZone);
    expect(actual.polar).toBe(expected.polar);
    for (const name of EVENT_NAMES) {
      if (expected[name] === null) {
        expect(actual[name]).toBeNull();
      } else {
        const errorSeconds = Math.abs(actual[name].getTime() - Date.parse(expected[name])) / 1000;
        expect(errorSeconds).toBeLessThanOrEqual(TOLERANCE_SECONDS);
      }
    }
  });
});

it('reports polar day at the North Pole in June', () => {
  expect(calculateSunTimes('2027-06-21', { lat: 90, lon: 0 }, 'UTC').polar).toBe('day');
});

it.each([
  ['polar day', '2027-06-21', 86_400_000],
  ['polar night', '2027-12-21', 0],
])('calculates the day length of %s', (_description, date, expected) => {
  expect(calculateDayLength(calculateSunTimes(date, SVALBARD, 'Europe/Oslo'))).toBe(expected);
});

describe('findTwilightAbsence', () => {
  it('reports that the sun stays above −18° in a Berlin summer night', () => {
    const sunTimes = calculateSunTimes('2027-06-21', BERLIN, 'Europe/Berlin');
    expect(findTwilightAbsence(ASTRONOMICAL, sunTimes, BERLIN)).toBe('sunStaysAbove');
  });

  it('reports that the sun stays below −6° in a Svalbard winter', () => {
    const sunTimes = calculateSunTimes('2027-12-21', SVALBARD, 'Europe/Oslo');
    expect(findTwilightAbsence(CIVIL, sunTimes, SVALBARD)).toBe('sunStaysBelow');
  });
});

it.each([
  [30, 'day'],
  [3, 'goldenHour'],
  [-5, 'twilight'],
  [-20, 'night'],
])('maps a sun altitude of %d° to %s', (altitude, expected) => {
  expect(getSkyPhase(altitude)).toBe(expected);
});
