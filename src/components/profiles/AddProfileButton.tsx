import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import { PillButton } from '../PillButton';

export function AddProfileButton({ label }: { label?: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <PillButton
      icon={Plus}
      label={label ?? t('profiles.add')}
      onPress={() => navigation.navigate('ProfileEditor', { profileId: null })}
    />
  );
}
