import { useNavigation } from '@react-navigation/native';
import { Image } from 'expo-image';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import logo from '@/assets/logo.webp';
import { LinkRow, ListRow } from '@/components/list/ListRow';
import { ListSection } from '@/components/list/ListSection';
import { Caption } from '@/components/Text';
import { useServices } from '@/contexts/useServices';
import { ScreenLayout } from '@/layouts/Screen.layout';

export function AboutScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { appVersion } = useServices().system;

  return (
    <ScreenLayout title={t('about.title')}>
      <View className="items-center gap-2 pt-2">
        <Image
          source={logo}
          accessibilityLabel={t('appName')}
          style={{ width: 88, height: 88, borderRadius: 22 }}
        />
        <Caption>{t('about.version', { version: appVersion })}</Caption>
      </View>
      <ListSection>
        <ListRow
          icon={ShieldCheck}
          title={t('about.privacyTitle')}
          description={t('about.privacy')}
        />
        <ListRow
          icon={FlaskConical}
          title={t('about.evidenceTitle')}
          description={t('evidenceNote')}
        />
      </ListSection>
      <ListSection caption={t('about.credits')}>
        <ListRow title="GeoNames" description={t('about.geonames')} />
        <ListRow title="Inter" description={t('about.inter')} />
        <ListRow title="SunCalc" description={t('about.suncalc')} />
        <ListRow title="Lucide" description={t('about.lucide')} />
        <LinkRow title={t('about.licenses')} onPress={() => navigation.navigate('Licenses')} />
      </ListSection>
    </ScreenLayout>
  );
}
