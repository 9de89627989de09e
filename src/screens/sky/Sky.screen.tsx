import { useNavigation } from '@react-navigation/native';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';

import { ContentCard } from '@/components/ContentCard';
import { BackToTodayButton } from '@/components/dates/BackToTodayButton';
import { DayStepper } from '@/components/dates/DayStepper';
import { GoToDateButton } from '@/components/dates/GoToDateButton';
import { Deferred } from '@/components/Deferred';
import { PillButton } from '@/components/PillButton';
import { SkySurface } from '@/components/sky/SkySurface';
import { SunOverview } from '@/components/sky/SunOverview';
import { Text } from '@/components/Text';
import { useClock } from '@/contexts/useClock';
import { MINIMUM_DATE } from '@/domain/calendarDate';
import { useSelectedDate } from '@/hooks/useSelectedDate';
import { useSunDay } from '@/hooks/useSunDay';
import { ScreenLayout } from '@/layouts/Screen.layout';
import { formatTimeZone } from '@/lib/skyDescriptions';

import { MoonCard } from './components/MoonCard';
import { SunDetailsSection } from './components/SunDetailsSection';
import { TwilightCard } from './components/TwilightCard';

export function SkyScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { timeZone } = useClock();
  const selection = useSelectedDate(MINIMUM_DATE);
  const sunDay = useSunDay(selection.date);
  const openLocationScreen = () => navigation.navigate('Location');

  return (
    <ScreenLayout title={t('sky.title')} actions={<GoToDateButton selection={selection} />}>
      <DayStepper
        selection={selection}
        detail={t('sky.timesIn', { timeZone: formatTimeZone(timeZone) })}
      />
      <BackToTodayButton selection={selection} />
      {sunDay ? (
        <>
          <SkySurface skyPhase={sunDay.skyPhase}>
            <SunOverview
              sunDay={sunDay}
              actionLabel={t('sky.changeLocation')}
              onPress={openLocationScreen}
            />
          </SkySurface>
          <SunDetailsSection sunDay={sunDay} />
          <TwilightCard sunDay={sunDay} />
        </>
      ) : (
        <ContentCard>
          <Text className="text-center text-muted">{t('sky.noLocation')}</Text>
          <PillButton icon={MapPin} label={t('sky.setLocation')} onPress={openLocationScreen} />
        </ContentCard>
      )}
      <Deferred>
        <MoonCard date={selection.date} sunDay={sunDay} />
      </Deferred>
    </ScreenLayout>
  );
}
