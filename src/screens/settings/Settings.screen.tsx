import { useNavigation } from '@react-navigation/native';
import Globe from 'lucide-react-native/icons/globe';
import Info from 'lucide-react-native/icons/info';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChartOptions } from '@/components/ChartOptions';
import { Deferred } from '@/components/Deferred';
import { LinkRow, ListRow } from '@/components/list/ListRow';
import { ListSection, SectionCaption } from '@/components/list/ListSection';
import { useClock } from '@/contexts/useClock';
import { useLocation } from '@/hooks/useLocation';
import { ScreenLayout } from '@/layouts/Screen.layout';
import { formatTimeZone } from '@/lib/skyDescriptions';

import { AppearanceSection } from './components/AppearanceSection';
import { BackupSection } from './components/BackupSection';
import { NotificationSection } from './components/NotificationSection';

export function SettingsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { timeZone } = useClock();
  const location = useLocation();

  return (
    <ScreenLayout title={t('settings.title')}>
      <ListSection caption={t('sky.title')}>
        <LinkRow
          icon={MapPin}
          title={t('location.title')}
          description={location?.fullName ?? t('location.notSet')}
          onPress={() => navigation.navigate('Location')}
        />
        <ListRow
          icon={Globe}
          title={t('settings.timeZone')}
          description={t('settings.fromPhone', { timeZone: formatTimeZone(timeZone) })}
        />
      </ListSection>
      <NotificationSection />
      <AppearanceSection />
      <Deferred>
        <View>
          <SectionCaption>{t('chart.title')}</SectionCaption>
          <ChartOptions />
        </View>
        <BackupSection />
        <ListSection>
          <LinkRow
            icon={Info}
            title={t('about.title')}
            onPress={() => navigation.navigate('About')}
          />
        </ListSection>
      </Deferred>
    </ScreenLayout>
  );
}
