import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';

import { ScreenLayout } from '@/layouts/Screen.layout';

import { EmptyState } from './EmptyState';
import { PillButton } from './PillButton';

/** Replaces the whole app after a failed read or render. */
export function FailureNotice({
  operation,
  onRetry,
}: {
  operation: 'read' | 'render';
  onRetry: () => void;
}) {
  const { t } = useTranslation();
  return (
    <ScreenLayout title={t('appName')} isRoot>
      <EmptyState
        icon={TriangleAlert}
        title={t(`errors.${operation}Title`)}
        message={t(`errors.${operation}Message`)}
      >
        <PillButton label={t('actions.retry')} onPress={onRetry} />
      </EmptyState>
    </ScreenLayout>
  );
}
