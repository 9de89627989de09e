import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MoonImage } from '@/components/sky/MoonImage';
import { Caption, Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useClock } from '@/contexts/useClock';
import { useFormatter } from '@/contexts/useFormatter';
import { useTheme } from '@/contexts/useTheme';
import { calculateMoonPhaseOnDate, findNextSyzygy } from '@/domain/moon';
import { formatPercent } from '@/lib/numberFormat';
import { SKY_COLORS } from '@/theme/skyColors';

export function MoonSummary({ onPress }: { onPress: () => void }) {
  const { t } = useTranslation();
  const { today, timeZone } = useClock();
  const { formatDayAndMonth } = useFormatter();
  const { isLargeText } = useTheme();
  const { phaseName, illumination } = calculateMoonPhaseOnDate(today, timeZone);
  const syzygy = findNextSyzygy(today, timeZone);

  return (
    <Touchable
      onPress={onPress}
      className={`gap-3 rounded-2xl bg-black/20 p-3 ${isLargeText ? '' : 'flex-row items-center'}`}
    >
      <MoonImage phaseName={phaseName} size={52} />
      <View className={isLargeText ? '' : 'flex-1'}>
        <Text className="font-medium text-white">{t(`moon.phases.${phaseName}`)}</Text>
        <Caption className="text-xs text-white/90">
          {t('moon.lit', { percent: formatPercent(illumination) })}
        </Caption>
        <Caption className="text-xs text-white/90">
          {t('moon.phaseOn', {
            phase: t(`moon.phases.${syzygy.phaseName}`),
            date: formatDayAndMonth(syzygy.date),
          })}
        </Caption>
      </View>
      {!isLargeText && <ChevronRight size={18} color={SKY_COLORS.text} />}
    </Touchable>
  );
}
