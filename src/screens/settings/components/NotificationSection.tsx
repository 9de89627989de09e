import Bell from 'lucide-react-native/icons/bell';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import User from 'lucide-react-native/icons/user';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { InlineError } from '@/components/InlineError';
import { LinkRow } from '@/components/list/ListRow';
import { ListSection } from '@/components/list/ListSection';
import { SwitchRow } from '@/components/list/SwitchRow';
import { PillButton } from '@/components/PillButton';
import { ProfilePickerSheet } from '@/components/profiles/ProfilePicker.sheet';
import { useAppData } from '@/contexts/useAppData';
import { useFormatter } from '@/contexts/useFormatter';
import { useServices } from '@/contexts/useServices';
import { findProfile } from '@/domain/profile';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useSettings } from '@/hooks/useSettings';
import { logError } from '@/lib/logError';

import { useNotificationSwitch } from '../hooks/useNotificationSwitch';

function PermissionNote() {
  const { t } = useTranslation();
  const { notifications } = useServices();
  const openSystemSettings = () => {
    notifications.openSystemSettings().catch(logError);
  };

  return (
    <View className="gap-3 p-4">
      <InlineError message={t('notification.denied')} />
      <PillButton
        variant="tertiary"
        label={t('notification.openSettings')}
        onPress={openSystemSettings}
      />
    </View>
  );
}

function TimeRow() {
  const { t } = useTranslation();
  const { DateTimeDialog } = useServices();
  const { formatTime } = useFormatter();
  const { settings, changeSettings } = useSettings();
  const dialog = useDisclosure();

  return (
    <>
      <LinkRow
        icon={Clock}
        title={t('notification.time')}
        value={formatTime(settings.notifyTime)}
        onPress={dialog.open}
      />
      {dialog.isOpen && (
        <DateTimeDialog
          mode="time"
          title={t('notification.time')}
          value={settings.notifyTime}
          onConfirm={(notifyTime) => changeSettings({ notifyTime })}
          onClose={dialog.close}
        />
      )}
    </>
  );
}

function ProfileRow() {
  const { t } = useTranslation();
  const { profiles } = useAppData();
  const { settings, changeSettings } = useSettings();
  const sheet = useDisclosure();
  const profileName = findProfile(profiles, settings.notifyProfileId)?.name;

  return (
    <>
      <LinkRow
        icon={User}
        title={t('profiles.profile')}
        description={profileName ?? t('profiles.activeProfile')}
        onPress={sheet.open}
      />
      <ProfilePickerSheet
        title={t('profiles.profile')}
        disclosure={sheet}
        hasActiveOption
        selectedProfileId={settings.notifyProfileId}
        onSelect={(notifyProfileId) => changeSettings({ notifyProfileId })}
      />
    </>
  );
}

export function NotificationSection() {
  const { t } = useTranslation();
  const { activeProfile } = useAppData();
  const { settings, changeSettings } = useSettings();
  const { isOn, isBlocked, setIsOn } = useNotificationSwitch();

  return (
    <ListSection caption={t('notification.title')}>
      <SwitchRow
        icon={Bell}
        title={t('notification.daily')}
        description={isOn && !activeProfile ? t('notification.needsProfile') : undefined}
        isSelected={isOn}
        onChange={setIsOn}
      />
      {isBlocked && <PermissionNote />}
      {isOn && <TimeRow />}
      {isOn && <ProfileRow />}
      {isOn && (
        <SwitchRow
          icon={CircleAlert}
          title={t('notification.criticalOnly')}
          isSelected={settings.notifyCriticalOnly}
          onChange={(notifyCriticalOnly) => changeSettings({ notifyCriticalOnly })}
        />
      )}
    </ListSection>
  );
}
