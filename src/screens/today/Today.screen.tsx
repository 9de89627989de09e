import { useNavigation } from '@react-navigation/native';
import Settings from 'lucide-react-native/icons/settings';
import { useTranslation } from 'react-i18next';

import { BackupReview } from '@/components/backup/BackupReview';
import { useBackupPicker } from '@/components/backup/useBackupPicker';
import { IconButton } from '@/components/IconButton';
import { ProfileSwitcher } from '@/components/profiles/ProfileSwitcher';
import { useAppData } from '@/contexts/useAppData';
import { useDisclosure } from '@/hooks/useDisclosure';
import { ScreenLayout } from '@/layouts/Screen.layout';

import { ActionTiles } from './components/ActionTiles';
import { DayCard } from './components/DayCard';
import { FirstRun } from './components/FirstRun';
import { SkyCard } from './components/SkyCard';
import { WeekCard } from './components/WeekCard';

export function TodayScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { activeProfile } = useAppData();
  const switcher = useDisclosure();
  const backupPicker = useBackupPicker();

  return (
    <ScreenLayout
      title={t('appName')}
      isRoot
      actions={
        <>
          <IconButton
            icon={Settings}
            label={t('settings.title')}
            onPress={() => navigation.navigate('Settings')}
          />
          <ProfileSwitcher disclosure={switcher} />
        </>
      }
    >
      {activeProfile ? (
        <>
          <DayCard profile={activeProfile} />
          <ActionTiles />
          <SkyCard />
          <WeekCard birthDate={activeProfile.birthDate} />
        </>
      ) : (
        <FirstRun onRestore={backupPicker.pickBackup} />
      )}
      <BackupReview picker={backupPicker} />
    </ScreenLayout>
  );
}
