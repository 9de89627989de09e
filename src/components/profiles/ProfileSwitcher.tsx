import { useNavigation } from '@react-navigation/native';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';

import { useAppData } from '@/contexts/useAppData';
import type { Disclosure } from '@/hooks/useDisclosure';
import { useSettings } from '@/hooks/useSettings';

import { PillButton } from '../PillButton';
import { Touchable } from '../Touchable';
import { ProfileAvatar } from './ProfileAvatar';
import { ProfilePickerSheet } from './ProfilePicker.sheet';

/** The avatar in the header and the sheet that it opens. */
export function ProfileSwitcher({ disclosure }: { disclosure: Disclosure }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { activeProfile } = useAppData();
  const { changeSettings } = useSettings();
  if (!activeProfile) return null;

  const openProfileList = () => {
    disclosure.close();
    navigation.navigate('Profiles');
  };

  return (
    <>
      <Touchable
        aria-label={`${t('profiles.switch')}: ${activeProfile.name}`}
        onPress={disclosure.open}
      >
        <ProfileAvatar profile={activeProfile} size={44} />
      </Touchable>
      <ProfilePickerSheet
        title={t('profiles.switch')}
        disclosure={disclosure}
        selectedProfileId={activeProfile.id}
        onSelect={(activeProfileId) => changeSettings({ activeProfileId })}
        action={
          <PillButton
            variant="tertiary"
            icon={Users}
            label={t('profiles.manage')}
            onPress={openProfileList}
          />
        }
      />
    </>
  );
}
