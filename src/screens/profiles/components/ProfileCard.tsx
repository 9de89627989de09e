import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { ProfileAvatar } from '@/components/profiles/ProfileAvatar';
import { InlineValues } from '@/components/rhythms/InlineValues';
import { StatusChip } from '@/components/StatusChip';
import { Caption, Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useClock } from '@/contexts/useClock';
import { useFormatter } from '@/contexts/useFormatter';
import { useTheme } from '@/contexts/useTheme';
import { findBiorhythm } from '@/domain/biorhythm';
import type { Profile } from '@/domain/profile';
import { describeValue, joinParts } from '@/lib/descriptions';
import { formatValue } from '@/lib/numberFormat';
import { getAverageColor } from '@/theme/averageColors';

interface ProfileCardProps {
  profile: Profile;
  isActive: boolean;
  onActivate: () => void;
  onEdit: () => void;
}

export function ProfileCard({ profile, isActive, onActivate, onEdit }: ProfileCardProps) {
  const { t } = useTranslation();
  const { formatFullDate, formatTime } = useFormatter();
  const { isLargeText } = useTheme();
  const { name, birthDate, birthTime } = profile;
  const biorhythm = findBiorhythm(birthDate, useClock().today);
  const birthLabel = joinParts(
    [formatFullDate(birthDate), birthTime && formatTime(birthTime)],
    ' · ',
  );

  return (
    <View
      className={`rounded-3xl border-2 bg-surface shadow-surface ${isActive ? 'border-accent' : 'border-surface'}`}
    >
      <Touchable onPress={onActivate} className="gap-3 p-3.5">
        <View className={isLargeText ? 'gap-2' : 'flex-row gap-3 pr-12'}>
          <ProfileAvatar profile={profile} size={44} />
          <View className={isLargeText ? '' : 'flex-1'}>
            <View className="flex-row flex-wrap items-center gap-x-1.5 gap-y-1">
              <Text className="max-w-full pr-0.5 font-bold">{name}</Text>
              {isActive && <StatusChip color="accent" label={t('profiles.active')} />}
              {biorhythm && biorhythm.critical.length > 0 && (
                <StatusChip color="warning" label={t('criticalDay.single')} />
              )}
            </View>
            <Caption className="pt-0.5">{birthLabel}</Caption>
          </View>
        </View>
        {biorhythm && (
          <View className="flex-row flex-wrap items-center justify-between gap-y-2">
            <InlineValues biorhythm={biorhythm} />
            <StatusChip
              spokenLabel={describeValue(t, 'average', biorhythm.average)}
              label={`Ø ${formatValue(biorhythm.average)}`}
              prefix={
                <View
                  className="size-2 rounded-full"
                  style={{ backgroundColor: getAverageColor(biorhythm.average) }}
                />
              }
            />
          </View>
        )}
      </Touchable>
      <View className="absolute top-3.5 right-3.5">
        <IconButton icon={Pencil} label={t('profiles.edit', { name })} onPress={onEdit} />
      </View>
    </View>
  );
}
