import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import ArrowUpFromLine from 'lucide-react-native/icons/arrow-up-from-line';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MoonImage } from '@/components/sky/MoonImage';
import { SkyEvent, SkyEventRow } from '@/components/sky/SkyEvent';
import { SkySurface } from '@/components/sky/SkySurface';
import { Caption, Title } from '@/components/Text';
import { useClock } from '@/contexts/useClock';
import { useTheme } from '@/contexts/useTheme';
import type { IsoDate } from '@/domain/calendarDate';
import { calculateMoonPhaseOnDate, calculateMoonTimes, MOON_PHASE_NAMES } from '@/domain/moon';
import type { SunDay } from '@/hooks/useSunDay';
import { formatPercent } from '@/lib/numberFormat';

import { MoonQuarters } from './MoonQuarters';

const MOON_EVENTS = [
  { name: 'moonrise', icon: ArrowUpFromLine },
  { name: 'moonset', icon: ArrowDownToLine },
] as const;

function MoonEvents({ sunDay: { date, location, formatEvent } }: { sunDay: SunDay }) {
  const { t } = useTranslation();
  const moonTimes = calculateMoonTimes(date, location.coordinates, useClock().timeZone);
  return (
    <SkyEventRow>
      {MOON_EVENTS.map(({ name, icon }) => (
        <SkyEvent
          key={name}
          icon={icon}
          label={t(`moon.${name}`)}
          time={formatEvent(moonTimes[name])}
          note={moonTimes[name] ? null : t('moon.noEvent')}
        />
      ))}
    </SkyEventRow>
  );
}

export function MoonCard({ date, sunDay }: { date: IsoDate; sunDay: SunDay | null }) {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  const { phaseName, illumination, ageDays } = calculateMoonPhaseOnDate(date, useClock().timeZone);
  const phaseLabel = t(`moon.phases.${phaseName}`);

  return (
    <SkySurface skyPhase="night">
      <View className={isLargeText ? 'gap-3' : 'flex-row items-center gap-4'}>
        <MoonImage phaseName={phaseName} size={92} />
        <View className={isLargeText ? '' : 'flex-1'}>
          <Title className="text-white">{phaseLabel}</Title>
          <Caption className="text-white/90">
            {t('moon.lit', { percent: formatPercent(illumination) })}
          </Caption>
          <Caption className="text-white/90">
            {t('moon.age', { count: Number(ageDays.toFixed(1)) })}
          </Caption>
        </View>
      </View>
      <View
        accessible
        role="img"
        aria-label={t('moon.course', { phase: phaseLabel })}
        className="-mx-2 flex-row justify-between xs:mx-0"
      >
        {MOON_PHASE_NAMES.map((name) => (
          <View
            key={name}
            className={`rounded-full border-2 p-0.5 ${name === phaseName ? 'border-white' : 'border-transparent'}`}
          >
            <MoonImage phaseName={name} size={26} />
          </View>
        ))}
      </View>
      {sunDay && <MoonEvents sunDay={sunDay} />}
      <MoonQuarters date={date} />
    </SkySurface>
  );
}
