import { Avatar } from 'heroui-native/avatar';
import User from 'lucide-react-native/icons/user';

import { useTheme } from '@/contexts/useTheme';
import type { ProfileFields } from '@/domain/profile';
import { getInitial } from '@/lib/initial';
import { getAvatarColors } from '@/theme/profileColors';

import { DenseText } from '../Text';

export function ProfileAvatar({
  profile,
  size,
}: {
  profile: Pick<ProfileFields, 'name' | 'color'>;
  size: number;
}) {
  const { background, text } = getAvatarColors(profile.color, useTheme().scheme);
  const initial = getInitial(profile.name);

  return (
    <Avatar
      alt={profile.name}
      aria-hidden
      className="rounded-full"
      style={{ width: size, height: size, backgroundColor: background }}
    >
      {initial ? (
        <DenseText size={size * 0.4} className="font-bold" style={{ color: text }}>
          {initial}
        </DenseText>
      ) : (
        <User size={size * 0.45} color={text} />
      )}
    </Avatar>
  );
}
