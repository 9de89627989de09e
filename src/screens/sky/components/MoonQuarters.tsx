import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MoonImage } from '@/components/sky/MoonImage';
import { Caption, Text } from '@/components/Text';
import { useClock } from '@/contexts/useClock';
import { useFormatter } from '@/contexts/useFormatter';
import type { IsoDate } from '@/domain/calendarDate';
import { findNextMoonQuarters } from '@/domain/moon';
import { getMidnightInstant, getWallClock } from '@/domain/timeZone';

/** The next four true quarters, including one on `date`. */
export function MoonQuarters({ date }: { date: IsoDate }) {
  const { t } = useTranslation();
  const { timeZone } = useClock();
  const { formatShortWeekdayDate } = useFormatter();

  return (
    <View className="gap-3 rounded-2xl bg-white/8 p-3">
      {findNextMoonQuarters(getMidnightInstant(date, timeZone)).map(({ phaseName, instant }) => {
        const phase = t(`moon.phases.${phaseName}`);
        const quarterDate = formatShortWeekdayDate(getWallClock(instant, timeZone).date);
        return (
          <View
            key={phaseName}
            accessible
            role="group"
            aria-label={t('moon.phaseOn', { phase, date: quarterDate })}
            className="flex-row items-center gap-3"
          >
            <MoonImage phaseName={phaseName} size={22} />
            <View className="flex-1 flex-row flex-wrap justify-between gap-x-2">
              <Caption className="text-white/90">{phase}</Caption>
              <Text className="font-medium text-sm text-white">{quarterDate}</Text>
            </View>
          </View>
        );
      })}
    </View>
  );
}
