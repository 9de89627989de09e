import { useToast } from 'heroui-native/toast';
import Check from 'lucide-react-native/icons/check';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Settings from 'lucide-react-native/icons/settings';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppData } from '@/contexts/useAppData';
import { useFormatter } from '@/contexts/useFormatter';
import type { Profile } from '@/domain/profile';
import { planProfileMerge } from '@/domain/profileMerge';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import type { Disclosure } from '@/hooks/useDisclosure';
import type { Backup } from '@/lib/backup';
import { joinParts } from '@/lib/descriptions';

import { InlineError } from '../InlineError';
import { ListRow } from '../list/ListRow';
import { RowGroup } from '../list/ListSection';
import { SwitchRow } from '../list/SwitchRow';
import { PillButton } from '../PillButton';
import { Sheet } from '../Sheet';
import { Caption } from '../Text';

const LISTED_NAME_COUNT = 6;

export function RestoreBackupSheet({
  backup,
  disclosure,
}: {
  backup: Backup;
  disclosure: Disclosure;
}) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const { toast } = useToast();
  const { profiles, restoreBackup } = useAppData();
  const { status, runAction } = useAsyncAction();
  const [includesSettings, setIncludesSettings] = useState(true);
  // State keeps the counts constant while the sheet closes after the restore.
  const [{ added, updated }] = useState(() => planProfileMerge(profiles, backup.profiles));
  const unchangedCount = backup.profiles.length - added.length - updated.length;

  const listNames = (listedProfiles: Profile[]) => {
    if (listedProfiles.length === 0) return undefined;
    const names = joinParts(listedProfiles.slice(0, LISTED_NAME_COUNT).map(({ name }) => name));
    const remainingCount = listedProfiles.length - LISTED_NAME_COUNT;
    return remainingCount > 0 ? t('backup.moreNames', { names, remainingCount }) : names;
  };

  const restoreAndClose = async () => {
    await restoreBackup(backup.profiles, includesSettings ? backup.settings : {});
    disclosure.close();
    toast.show({ variant: 'success', label: t('backup.restored') });
  };

  return (
    <Sheet title={t('backup.restore')} disclosure={disclosure} heightRatio={0.7}>
      <RowGroup variant="secondary">
        <ListRow
          icon={UserPlus}
          title={t('backup.added')}
          description={listNames(added)}
          value={formatNumber(added.length)}
        />
        <ListRow
          icon={RefreshCw}
          title={t('backup.updated')}
          description={listNames(updated)}
          value={formatNumber(updated.length)}
        />
        <ListRow icon={Check} title={t('backup.unchanged')} value={formatNumber(unchangedCount)} />
      </RowGroup>
      <Caption className="px-2">{t('backup.mergeNote')}</Caption>
      <RowGroup variant="secondary">
        <SwitchRow
          icon={Settings}
          title={t('backup.includeSettings')}
          isSelected={includesSettings}
          onChange={setIncludesSettings}
        />
      </RowGroup>
      {status === 'failed' && <InlineError message={t('backup.restoreFailed')} />}
      <PillButton label={t('backup.confirm')} onPress={() => runAction(restoreAndClose)} />
    </Sheet>
  );
}
