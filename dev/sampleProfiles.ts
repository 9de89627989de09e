import { addCalendarDays, type IsoDate } from '@/domain/calendarDate';
import { createRange } from '@/domain/math';
import type { Profile } from '@/domain/profile';

import { createProfile } from '../test/fixtures/profiles';

const FAMILY = [
  createProfile('Alex', '1988-05-03', { color: '#3b93f7' }),
  createProfile('Sam', '1991-10-24', { color: '#a855f7', birthTime: '06:45' }),
  createProfile('Kim', '2016-08-27', { color: '#f97316' }),
  createProfile('Grandma', '1943-03-09', { color: '#14b8a6' }),
  createProfile('Jürgen', '1961-12-30'),
];

export function createNumberedProfiles(profileCount: number): Profile[] {
  return createRange(1, profileCount).map((number) =>
    createProfile(`Person ${number}`, addCalendarDays('1930-01-01', (number * 7919) % 34_000)),
  );
}

export function createSampleProfiles(sampleName: string, today: IsoDate): Profile[] {
  switch (sampleName) {
    case 'empty':
      return [];
    case 'single':
      return FAMILY.slice(0, 1);
    case 'family':
      return FAMILY;
    case 'newborn':
      return [createProfile('Mia', addCalendarDays(today, -5))];
    case 'longNames':
      return [
        createProfile('Maximiliane Wilhelmine von Hohenzollern!', '1988-05-03', {
          birthTime: '23:59',
        }),
        createProfile('Tom & <Jerry> 🌙 O’Neil {{name}} $t(x)', '1975-09-28', { color: '#f43f5e' }),
      ];
    case 'thousand':
      return [...FAMILY, ...createNumberedProfiles(1000 - FAMILY.length)];
    default:
      throw new Error(`Unknown value "${sampleName}" for the URL parameter "sample"`);
  }
}
