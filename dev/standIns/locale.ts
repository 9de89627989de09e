import { expoLocale } from '@/adapters/expoLocale';
import type { LocaleService } from '@/services/locale.service';

export const browserLocale: LocaleService = {
  getDeviceLocale: () => {
    // A browser does not expose the system's clock setting, so its language decides.
    const { hour12 } = new Intl.DateTimeFormat(undefined, { hour: 'numeric' }).resolvedOptions();
    return { ...expoLocale.getDeviceLocale(), uses24HourClock: !hour12 };
  },
};
