import { useTranslation } from 'react-i18next';

import { describeBackupError } from '@/lib/backupError';

import { ConfirmDialog } from '../ConfirmDialog';
import { RestoreBackupSheet } from './RestoreBackup.sheet';
import type { BackupPicker } from './useBackupPicker';

/** Shows what a picked backup would change, or why it was rejected. */
export function BackupReview({
  picker: { result, disclosure, pickBackup },
}: {
  picker: BackupPicker;
}) {
  const { t } = useTranslation();
  if (!result) return null;
  if (result.ok) return <RestoreBackupSheet backup={result.value} disclosure={disclosure} />;

  return (
    <ConfirmDialog
      isOpen={disclosure.isOpen}
      title={t('backup.rejectedTitle')}
      message={`${describeBackupError(t, result.error)} ${t('backup.nothingChanged')}`}
      confirmLabel={t('backup.chooseAnother')}
      onConfirm={pickBackup}
      onClose={disclosure.close}
    />
  );
}
