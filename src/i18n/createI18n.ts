import { createInstance, type i18n } from 'i18next';

import type { Language } from '@/domain/language';

import { de } from './de';
import { en } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  // With bundled resources, `init` completes synchronously.
  void instance.init({
    lng: language,
    resources: { de: { translation: de }, en: { translation: en } },
    // No output is HTML, so escaping would corrupt names such as "Tom & Jerry".
    interpolation: { escapeValue: false },
  });
  return instance;
}
