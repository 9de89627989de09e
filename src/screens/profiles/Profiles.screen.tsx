import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { CardSeparator } from '@/components/list/VirtualRow';
import { AddProfileButton } from '@/components/profiles/AddProfileButton';
import { NoProfiles } from '@/components/profiles/NoProfiles';
import { useAppData } from '@/contexts/useAppData';
import { useSettings } from '@/hooks/useSettings';
import { ScreenLayout } from '@/layouts/Screen.layout';
import { useContentStyle } from '@/layouts/useContentStyle';

import { ProfileCard } from './components/ProfileCard';

export function ProfilesScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { profiles } = useAppData();
  const { settings, changeSettings } = useSettings();
  const contentStyle = useContentStyle({ hasFooter: true });
  if (profiles.length === 0) return <NoProfiles screenTitle={t('profiles.title')} />;

  return (
    <ScreenLayout title={t('profiles.title')} isScrollable={false} footer={<AddProfileButton />}>
      <FlatList
        data={profiles}
        keyExtractor={(profile) => profile.id}
        contentContainerStyle={contentStyle}
        ItemSeparatorComponent={CardSeparator}
        initialNumToRender={5}
        windowSize={5}
        renderItem={({ item: profile }) => (
          <ProfileCard
            profile={profile}
            isActive={profile.id === settings.activeProfileId}
            onActivate={() => changeSettings({ activeProfileId: profile.id })}
            onEdit={() => navigation.navigate('ProfileEditor', { profileId: profile.id })}
          />
        )}
      />
    </ScreenLayout>
  );
}
