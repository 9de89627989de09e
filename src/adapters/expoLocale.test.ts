import { expoLocale } from './expoLocale';

jest.mock('expo-localization', () => ({
  ...jest.requireActual('expo-localization'),
  getLocales: () => [
    { languageCode: 'de', regionCode: null },
    { languageCode: 'en', regionCode: 'US' },
  ],
  getCalendars: () => [{ uses24hourClock: false, firstWeekday: 1 }],
}));

it('takes the region from the first locale that has one', () => {
  expect(expoLocale.getDeviceLocale()).toMatchObject({
    languageCodes: ['de', 'en'],
    regionCode: 'US',
  });
});

it('converts Sunday from weekday 1 to index 0', () => {
  expect(expoLocale.getDeviceLocale().firstWeekdayIndex).toBe(0);
});
