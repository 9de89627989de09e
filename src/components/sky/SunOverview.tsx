import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Sunset from 'lucide-react-native/icons/sunset';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useClock } from '@/contexts/useClock';
import type { SunDay } from '@/hooks/useSunDay';
import { describeDaylight, describeEventDay } from '@/lib/skyDescriptions';
import { SKY_COLORS } from '@/theme/skyColors';

import { Caption, Title } from '../Text';
import { Touchable } from '../Touchable';
import { SkyEvent, SkyEventRow } from './SkyEvent';
import { SunArc } from './SunArc';

const SUN_EVENTS = [
  { name: 'sunrise', icon: Sunrise },
  { name: 'sunset', icon: Sunset },
] as const;

interface SunOverviewProps {
  sunDay: SunDay;
  /** Names the action of pressing the heading. */
  actionLabel: string;
  onPress: () => void;
}

/** The location, the sun's arc, sunrise and sunset, as content of a `SkySurface`. */
export function SunOverview({ sunDay, actionLabel, onPress }: SunOverviewProps) {
  const { t } = useTranslation();
  const { timeZone } = useClock();
  const { date, location, sunTimes, instant, formatEvent } = sunDay;
  const daylight = describeDaylight(t, sunTimes);

  return (
    <>
      <Touchable
        aria-label={`${actionLabel}: ${location.name}, ${daylight}`}
        onPress={onPress}
        className="flex-row items-center gap-3"
      >
        <View className="flex-1">
          <Title className="text-white">{location.name}</Title>
          <Caption className="text-white/90">{daylight}</Caption>
        </View>
        <ChevronRight size={22} color={SKY_COLORS.text} />
      </Touchable>
      <SunArc
        coordinates={location.coordinates}
        solarNoon={sunTimes.solarNoon}
        instant={instant}
        spokenSummary={t('sky.arcSummary', { time: formatEvent(sunTimes.solarNoon) })}
      />
      <SkyEventRow>
        {SUN_EVENTS.map(({ name, icon }) => (
          <SkyEvent
            key={name}
            icon={icon}
            label={t(`sky.${name}`)}
            time={formatEvent(sunTimes[name])}
            note={describeEventDay(t, sunTimes[name], date, timeZone)}
          />
        ))}
      </SkyEventRow>
    </>
  );
}
