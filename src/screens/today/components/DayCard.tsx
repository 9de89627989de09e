import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ContentCard } from '@/components/ContentCard';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { DayChips } from '@/components/rhythms/DayChips';
import { PrimaryStatistics } from '@/components/rhythms/PrimaryStatistics';
import { Caption, DenseText } from '@/components/Text';
import { useAppData } from '@/contexts/useAppData';
import { useClock } from '@/contexts/useClock';
import { useFormatter } from '@/contexts/useFormatter';
import { findBiorhythm } from '@/domain/biorhythm';
import { calculateMoonPhaseOnDate } from '@/domain/moon';
import type { Profile } from '@/domain/profile';
import { PRIMARY_KEYS, SECONDARY_KEYS } from '@/domain/rhythms';
import { useDisclosure } from '@/hooks/useDisclosure';
import { joinParts } from '@/lib/descriptions';

import { PieChart } from './PieChart';
import { PieOptionsSheet } from './PieOptions.sheet';

export function DayCard({ profile }: { profile: Profile }) {
  const { t } = useTranslation();
  const { today, timeZone } = useClock();
  const { formatWeekdayDate } = useFormatter();
  const { showSecondary, showLunarValues } = useAppData().settings;
  const optionsSheet = useDisclosure();

  const biorhythm = findBiorhythm(profile.birthDate, today);
  const secondaryKeys = showSecondary ? SECONDARY_KEYS : [];
  const moonPhase = showLunarValues ? calculateMoonPhaseOnDate(today, timeZone) : null;
  const dayNumber = biorhythm && t('today.dayNumber', { dayIndex: biorhythm.dayIndex });

  return (
    <ContentCard>
      <View className="flex-row items-start gap-3">
        <View className="flex-1">
          <DenseText role="heading" size={24} className="font-bold tracking-tight">
            {profile.name}
          </DenseText>
          <Caption>{joinParts([formatWeekdayDate(today), dayNumber], ' · ')}</Caption>
        </View>
        <IconButton
          icon={SlidersHorizontal}
          label={t('today.options')}
          onPress={optionsSheet.open}
        />
      </View>
      {biorhythm ? (
        <>
          <PieChart
            biorhythm={biorhythm}
            rhythmKeys={[...PRIMARY_KEYS, ...secondaryKeys]}
            moonPhase={moonPhase}
          />
          <PrimaryStatistics biorhythm={biorhythm} rhythmKeys={PRIMARY_KEYS} />
          <DayChips biorhythm={biorhythm} rhythmKeys={secondaryKeys} moonPhase={moonPhase} />
        </>
      ) : (
        <EmptyState message={t('dates.beforeBirth')} />
      )}
      <PieOptionsSheet disclosure={optionsSheet} />
    </ContentCard>
  );
}
