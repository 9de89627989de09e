import type { StaticScreenProps } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { BackToTodayButton } from '@/components/dates/BackToTodayButton';
import { DayStepper } from '@/components/dates/DayStepper';
import { GoToDateButton } from '@/components/dates/GoToDateButton';
import { Deferred } from '@/components/Deferred';
import { NoProfiles } from '@/components/profiles/NoProfiles';
import { ProfileSwitcher } from '@/components/profiles/ProfileSwitcher';
import { Caption } from '@/components/Text';
import { useAppData } from '@/contexts/useAppData';
import { calculateBiorhythm } from '@/domain/biorhythm';
import { type IsoDate, MINIMUM_DATE } from '@/domain/calendarDate';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useSelectedDate } from '@/hooks/useSelectedDate';
import { ScreenLayout } from '@/layouts/Screen.layout';

import { AverageCard } from './components/AverageCard';
import { CriticalDaysSection } from './components/CriticalDaysSection';
import { ExtremumTiles } from './components/ExtremumTiles';
import { InterpretationSection } from './components/InterpretationSection';
import { RhythmSections } from './components/RhythmSections';

export function AnalysisScreen({ route }: StaticScreenProps<{ date: IsoDate } | undefined>) {
  const { t } = useTranslation();
  const birthDate = useAppData().activeProfile?.birthDate;
  const selection = useSelectedDate(birthDate ?? MINIMUM_DATE, route.params?.date);
  const switcher = useDisclosure();
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  if (!birthDate) return <NoProfiles screenTitle={t('analysis.title')} />;

  const biorhythm = calculateBiorhythm(birthDate, selection.date);
  const showDate = (date: IsoDate) => {
    selection.selectDate(date);
    scrollViewRef.current?.scrollTo({ y: 0 });
  };

  return (
    <ScreenLayout
      title={t('analysis.title')}
      scrollViewRef={scrollViewRef}
      actions={
        <>
          <GoToDateButton selection={selection} />
          <ProfileSwitcher disclosure={switcher} />
        </>
      }
    >
      <DayStepper selection={selection} />
      <BackToTodayButton selection={selection} />
      <AverageCard biorhythm={biorhythm} />
      <ExtremumTiles birthDate={birthDate} startDate={selection.date} onSelectDate={showDate} />
      <Deferred>
        <InterpretationSection biorhythm={biorhythm} />
        <CriticalDaysSection
          birthDate={birthDate}
          startDate={selection.date}
          onSelectDate={showDate}
        />
        <RhythmSections biorhythm={biorhythm} />
        <Caption className="px-2 text-center">{t('evidenceNote')}</Caption>
      </Deferred>
    </ScreenLayout>
  );
}
