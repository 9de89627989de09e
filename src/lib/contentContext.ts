import type { TFunction } from 'i18next';

import type { IsoDate } from '@/domain/calendarDate';
import { resolveLanguage } from '@/domain/language';
import type { Settings } from '@/domain/settings';
import { getWallClock } from '@/domain/timeZone';
import { createI18n } from '@/i18n/createI18n';
import type { Services } from '@/services/services';

import { createFormatter, type Formatter } from './formatter';

/** The time and language for content that is built outside React: notifications and widgets. */
export interface ContentContext {
  now: Date;
  today: IsoDate;
  timeZone: string;
  t: TFunction;
  formatter: Formatter;
}

export function createContentContext(
  { clock, locale }: Pick<Services, 'clock' | 'locale'>,
  languageSetting: Settings['language'],
): ContentContext {
  const now = clock.getCurrentInstant();
  const timeZone = clock.getTimeZone();
  const today = getWallClock(now, timeZone).date;
  const deviceLocale = locale.getDeviceLocale();
  const language = resolveLanguage(languageSetting, deviceLocale.languageCodes);
  return {
    now,
    today,
    timeZone,
    t: createI18n(language).t,
    formatter: createFormatter(language, deviceLocale, today),
  };
}
