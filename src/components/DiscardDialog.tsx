import { useTranslation } from 'react-i18next';

import type { LeaveGuard } from '@/hooks/useLeaveGuard';

import { ConfirmDialog } from './ConfirmDialog';

export function DiscardDialog({ guard }: { guard: LeaveGuard }) {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      isOpen={guard.isConfirming}
      isDestructive
      title={t('editor.discardTitle')}
      message={t('editor.discardMessage')}
      confirmLabel={t('editor.discard')}
      cancelLabel={t('editor.keepEditing')}
      onConfirm={guard.confirmLeave}
      onClose={guard.cancelLeave}
    />
  );
}
