import { useTranslation } from 'react-i18next';

import { useAppData } from '@/contexts/useAppData';
import type { Settings } from '@/domain/settings';

import { useErrorToast } from './useErrorToast';

/** For controls that save at once. After a failed write they still show the stored value. */
export function useSettings() {
  const { t } = useTranslation();
  const { settings, updateSettings } = useAppData();
  const showErrorToast = useErrorToast();

  const changeSettings = (changes: Partial<Settings>) => {
    updateSettings(changes).catch((error: unknown) => showErrorToast(t('errors.write'), error));
  };

  return { settings, changeSettings };
}
