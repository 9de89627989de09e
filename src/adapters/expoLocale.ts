import { getCalendars, getLocales, Weekday } from 'expo-localization';

import type { LocaleService } from '@/services/locale.service';

export const expoLocale: LocaleService = {
  getDeviceLocale: () => {
    const locales = getLocales();
    const [calendar] = getCalendars();
    return {
      languageCodes: locales.flatMap((locale) => locale.languageCode ?? []),
      // Android lists a per-app language first, and without a region.
      regionCode: locales.find((locale) => locale.regionCode)?.regionCode ?? null,
      uses24HourClock: calendar.uses24hourClock ?? true,
      firstWeekdayIndex: (calendar.firstWeekday ?? Weekday.MONDAY) - Weekday.SUNDAY,
    };
  },
};
