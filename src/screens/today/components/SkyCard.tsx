import { useNavigation } from '@react-navigation/native';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PillButton } from '@/components/PillButton';
import { SkySurface } from '@/components/sky/SkySurface';
import { SunOverview } from '@/components/sky/SunOverview';
import { Caption, Title } from '@/components/Text';
import { useClock } from '@/contexts/useClock';
import { useSunDay } from '@/hooks/useSunDay';

import { MoonSummary } from './MoonSummary';
import { TwilightSummary } from './TwilightSummary';

export function SkyCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sunDay = useSunDay(useClock().today);
  const openSkyScreen = () => navigation.navigate('Sky');

  if (!sunDay) {
    return (
      <SkySurface skyPhase="night">
        <View>
          <Title className="text-white">{t('sky.title')}</Title>
          <Caption className="text-white/90">{t('sky.noLocation')}</Caption>
        </View>
        <MoonSummary onPress={openSkyScreen} />
        <PillButton
          icon={MapPin}
          label={t('sky.setLocation')}
          onPress={() => navigation.navigate('Location')}
        />
      </SkySurface>
    );
  }

  return (
    <SkySurface skyPhase={sunDay.skyPhase}>
      <SunOverview sunDay={sunDay} actionLabel={t('sky.title')} onPress={openSkyScreen} />
      <TwilightSummary sunDay={sunDay} />
      <MoonSummary onPress={openSkyScreen} />
    </SkySurface>
  );
}
