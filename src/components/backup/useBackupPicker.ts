import { useState } from 'react';

import { useClock } from '@/contexts/useClock';
import { useServices } from '@/contexts/useServices';
import type { Result } from '@/domain/result';
import { type Disclosure, useDisclosure } from '@/hooks/useDisclosure';
import { type Backup, readBackupFile } from '@/lib/backup';
import type { BackupError } from '@/lib/backupError';
import { logError } from '@/lib/logError';

export interface BackupPicker {
  pickBackup: () => void;
  /** The outcome of the latest pick. */
  result: Result<Backup, BackupError> | null;
  /** Open while `result` is being shown. */
  disclosure: Disclosure;
}

export function useBackupPicker(): BackupPicker {
  const { files } = useServices();
  const { today } = useClock();
  const disclosure = useDisclosure();
  const [result, setResult] = useState<BackupPicker['result']>(null);

  const showResult = (nextResult: BackupPicker['result']) => {
    setResult(nextResult);
    disclosure.open();
  };

  const pickAndReadFile = async () => {
    const file = await files.pickFile();
    if (file) showResult(await readBackupFile(file, today));
  };

  const pickBackup = () => {
    setResult(null);
    pickAndReadFile().catch((error: unknown) => {
      logError(error);
      showResult({ ok: false, error: { code: 'unreadable' } });
    });
  };

  return { pickBackup, result, disclosure };
}
