import { createContext, type PropsWithChildren, useMemo } from 'react';
import { I18nextProvider } from 'react-i18next';

import { resolveLanguage } from '@/domain/language';
import type { Settings } from '@/domain/settings';
import { createI18n } from '@/i18n/createI18n';
import { createFormatter, type Formatter } from '@/lib/formatter';

import { useClock } from './useClock';
import { useForegroundValue } from './useForegroundValue';
import { useRequiredContext } from './useRequiredContext';
import { useServices } from './useServices';

const FormatterContext = createContext<Formatter | null>(null);

/** Provides `useFormatter` and react-i18next's `useTranslation`. */
export function LocalizationProvider({
  languageSetting,
  children,
}: PropsWithChildren<{ languageSetting: Settings['language'] }>) {
  const deviceLocale = useForegroundValue(useServices().locale.getDeviceLocale);
  const { today } = useClock();
  const language = resolveLanguage(languageSetting, deviceLocale.languageCodes);
  const i18n = useMemo(() => createI18n(language), [language]);
  const formatter = useMemo(
    () => createFormatter(language, deviceLocale, today),
    [language, deviceLocale, today],
  );

  return (
    <I18nextProvider i18n={i18n}>
      <FormatterContext value={formatter}>{children}</FormatterContext>
    </I18nextProvider>
  );
}

export function useFormatter(): Formatter {
  return useRequiredContext(FormatterContext, 'FormatterContext');
}
