import Globe from 'lucide-react-native/icons/globe';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Sun from 'lucide-react-native/icons/sun';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/list/ListRow';
import { ListSection } from '@/components/list/ListSection';
import { useClock } from '@/contexts/useClock';
import { useFormatter } from '@/contexts/useFormatter';
import { addCalendarDays } from '@/domain/calendarDate';
import { calculateSunTimes } from '@/domain/sun';
import { getUtcOffsetMinutes } from '@/domain/timeZone';
import type { SunDay } from '@/hooks/useSunDay';
import { describeDayLength, describeDayLengthChange, formatEventTime } from '@/lib/skyDescriptions';

function CityTimeRow({
  sunDay: { date, location },
  cityTimeZone,
}: {
  sunDay: SunDay;
  cityTimeZone: string;
}) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const sunTimes = calculateSunTimes(date, location.coordinates, cityTimeZone);
  const events = (['sunrise', 'sunset'] as const).map(
    (name) =>
      `${t(`sky.${name}`)}\u00a0${formatEventTime(formatter, sunTimes[name], date, cityTimeZone)}`,
  );
  return (
    <ListRow
      icon={Globe}
      title={t('sky.cityTime', { name: location.name })}
      description={events.join(' · ')}
    />
  );
}

export function SunDetailsSection({ sunDay }: { sunDay: SunDay }) {
  const { t } = useTranslation();
  const { timeZone } = useClock();
  const {
    date,
    location: { coordinates, cityTimeZone },
    sunTimes,
    formatEvent,
  } = sunDay;
  const previousSunTimes = calculateSunTimes(addCalendarDays(date, -1), coordinates, timeZone);
  const hasOtherLocalTime =
    cityTimeZone !== null &&
    getUtcOffsetMinutes(sunTimes.solarNoon, cityTimeZone) !==
      getUtcOffsetMinutes(sunTimes.solarNoon, timeZone);

  return (
    <ListSection>
      {hasOtherLocalTime && <CityTimeRow sunDay={sunDay} cityTimeZone={cityTimeZone} />}
      <ListRow icon={Sun} title={t('sky.solarNoon')} value={formatEvent(sunTimes.solarNoon)} />
      <ListRow
        icon={Hourglass}
        title={`${t('sky.dayLength')} ${describeDayLength(t, sunTimes)}`}
        description={describeDayLengthChange(t, sunTimes, previousSunTimes)}
      />
    </ListSection>
  );
}
