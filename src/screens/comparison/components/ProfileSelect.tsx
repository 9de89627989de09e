import ChevronDown from 'lucide-react-native/icons/chevron-down';

import { ProfileAvatar } from '@/components/profiles/ProfileAvatar';
import { ProfilePickerSheet } from '@/components/profiles/ProfilePicker.sheet';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useTheme } from '@/contexts/useTheme';
import type { Profile } from '@/domain/profile';
import { useDisclosure } from '@/hooks/useDisclosure';

interface ProfileSelectProps {
  label: string;
  profile: Profile;
  onSelect: (profileId: string | null) => void;
}

export function ProfileSelect({ label, profile, onSelect }: ProfileSelectProps) {
  const { colors, isLargeText } = useTheme();
  const sheet = useDisclosure();

  return (
    <>
      <Touchable
        onPress={sheet.open}
        className={`flex-row items-center gap-2 rounded-3xl bg-surface p-2.5 shadow-surface ${isLargeText ? '' : 'flex-1'}`}
      >
        <ProfileAvatar profile={profile} size={32} />
        <Text
          aria-label={`${label}: ${profile.name}`}
          numberOfLines={1}
          className="-mr-1 flex-1 font-medium text-sm xs:text-base"
        >
          {profile.name}
        </Text>
        <ChevronDown size={16} color={colors.muted} />
      </Touchable>
      <ProfilePickerSheet
        title={label}
        disclosure={sheet}
        selectedProfileId={profile.id}
        onSelect={onSelect}
      />
    </>
  );
}
