import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';

import { BackupReview } from '@/components/backup/BackupReview';
import { useBackupPicker } from '@/components/backup/useBackupPicker';
import { LinkRow } from '@/components/list/ListRow';
import { ListSection } from '@/components/list/ListSection';
import { useAppData } from '@/contexts/useAppData';
import { useClock } from '@/contexts/useClock';
import { useServices } from '@/contexts/useServices';
import { useErrorToast } from '@/hooks/useErrorToast';
import { serializeBackup } from '@/lib/backup';

export function BackupSection() {
  const { t } = useTranslation();
  const { files } = useServices();
  const { today } = useClock();
  const { profiles, settings } = useAppData();
  const showErrorToast = useErrorToast();
  const backupPicker = useBackupPicker();

  const exportBackup = () => {
    files
      .shareJsonFile(`daywave-backup-${today}.json`, serializeBackup({ profiles, settings }))
      .catch((error: unknown) => showErrorToast(t('backup.exportFailed'), error));
  };

  return (
    <>
      <ListSection caption={t('backup.title')}>
        <LinkRow
          icon={Share}
          title={t('backup.export')}
          description={t('backup.exportHint')}
          onPress={exportBackup}
        />
        <LinkRow
          icon={ArchiveRestore}
          title={t('backup.restore')}
          description={t('backup.restoreHint')}
          onPress={backupPicker.pickBackup}
        />
      </ListSection>
      <BackupReview picker={backupPicker} />
    </>
  );
}
