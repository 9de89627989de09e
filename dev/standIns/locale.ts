import type { LocaleService } from '@/services/locale.service';

/** TypeScript's ES2022 library lacks `getWeekInfo`. `firstDay` is 1 for Monday to 7 for Sunday. */
type BrowserLocale = Intl.Locale & { getWeekInfo?: () => { firstDay: number } };

/** A browser does not expose the system's regional settings, so its language decides them. */
export const browserLocale: LocaleService = {
  getDeviceLocale: () => {
    const { locale: languageTag, hour12 } = new Intl.DateTimeFormat(undefined, {
      hour: 'numeric',
    }).resolvedOptions();
    const locale: BrowserLocale = new Intl.Locale(languageTag);
    return {
      languageCodes: [locale.language],
      regionCode: locale.region ?? null,
      uses24HourClock: !hour12,
      firstWeekdayIndex: (locale.getWeekInfo?.().firstDay ?? 1) % 7,
    };
  },
};
