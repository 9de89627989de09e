import UserCheck from 'lucide-react-native/icons/user-check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatter } from '@/contexts/useFormatter';
import { useTheme } from '@/contexts/useTheme';
import type { Profile } from '@/domain/profile';

import { ProfileAvatar } from './ProfileAvatar';
import { ChoiceRow } from '../list/ListRow';

interface ProfileChoiceRowProps {
  /** Null is the option that follows the active profile. */
  profile: Profile | null;
  isSelected: boolean;
  onSelect: (profileId: string | null) => void;
}

export function ProfileChoiceRow({ profile, isSelected, onSelect }: ProfileChoiceRowProps) {
  const { t } = useTranslation();
  const { formatFullDate } = useFormatter();
  const { colors } = useTheme();
  const profileId = profile?.id ?? null;

  return (
    <ChoiceRow
      title={profile ? profile.name : t('profiles.activeProfile')}
      description={profile ? formatFullDate(profile.birthDate) : t('profiles.followsApp')}
      prefix={
        profile ? (
          <ProfileAvatar profile={profile} size={40} />
        ) : (
          <View className="size-10 items-center justify-center rounded-full bg-accent-soft">
            <UserCheck size={18} color={colors.accent} />
          </View>
        )
      }
      isSelected={isSelected}
      onPress={() => onSelect(profileId)}
    />
  );
}
