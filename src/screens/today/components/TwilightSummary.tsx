import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useTwilightRows } from '@/components/sky/useTwilightRows';
import { Caption, Text } from '@/components/Text';
import { useFormatter } from '@/contexts/useFormatter';
import { useTheme } from '@/contexts/useTheme';
import type { SunDay } from '@/hooks/useSunDay';

export function TwilightSummary({ sunDay }: { sunDay: SunDay }) {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  // Two 12-hour times do not fit side by side in a column.
  const timesClassName = useFormatter().uses24HourClock
    ? 'flex-row flex-wrap justify-center gap-x-2'
    : 'items-center';
  const rows = useTwilightRows(sunDay);
  // During polar day and polar night, the heading of the card is the explanation.
  const absenceNote = sunDay.sunTimes.polar
    ? null
    : rows.find((row) => row.absenceNote)?.absenceNote;

  return (
    <View
      role="group"
      aria-label={t('twilight.title')}
      className="gap-2 border-t border-white/15 pt-3"
    >
      <View className={isLargeText ? 'gap-2' : 'flex-row gap-1'}>
        {rows.map(({ key, name, dawn, dusk, spokenLabel }) => (
          <View
            key={key}
            accessible
            role="group"
            aria-label={spokenLabel}
            className={isLargeText ? 'items-start' : 'flex-1 items-center'}
          >
            <Caption className="text-xs text-white/90">{name}</Caption>
            <View className={isLargeText ? 'flex-row flex-wrap gap-x-4' : timesClassName}>
              <Text className="font-bold text-xs text-white">{dawn}</Text>
              <Text className="font-bold text-xs text-white">{dusk}</Text>
            </View>
          </View>
        ))}
      </View>
      {absenceNote && (
        <Caption className="text-center text-xs text-white/90">{absenceNote}</Caption>
      )}
    </View>
  );
}
