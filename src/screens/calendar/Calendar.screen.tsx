import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { GoToDateButton } from '@/components/dates/GoToDateButton';
import { Deferred } from '@/components/Deferred';
import { NoProfiles } from '@/components/profiles/NoProfiles';
import { ProfileSwitcher } from '@/components/profiles/ProfileSwitcher';
import { useAppData } from '@/contexts/useAppData';
import { getMonthStart, type IsoDate, MINIMUM_DATE } from '@/domain/calendarDate';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useSelectedDate } from '@/hooks/useSelectedDate';
import { ScreenLayout } from '@/layouts/Screen.layout';

import { DayFinderCard } from './components/DayFinderCard';
import { MonthCard } from './components/MonthCard';

export function CalendarScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const birthDate = useAppData().activeProfile?.birthDate;
  const selection = useSelectedDate(birthDate ?? MINIMUM_DATE);
  const [markedDate, setMarkedDate] = useState<IsoDate | null>(null);
  const switcher = useDisclosure();
  if (!birthDate) return <NoProfiles screenTitle={t('calendar.title')} />;

  const goToDate = (date: IsoDate) => {
    selection.selectDate(date);
    setMarkedDate(date);
  };
  const openAnalysis = (date: IsoDate) => navigation.navigate('Analysis', { date });

  return (
    <ScreenLayout
      title={t('calendar.title')}
      actions={
        <>
          <GoToDateButton selection={{ ...selection, selectDate: goToDate }} />
          <ProfileSwitcher disclosure={switcher} />
        </>
      }
    >
      <MonthCard
        birthDate={birthDate}
        selection={selection}
        markedDate={markedDate}
        onOpenDate={openAnalysis}
      />
      <Deferred>
        <DayFinderCard
          birthDate={birthDate}
          monthStart={getMonthStart(selection.date)}
          onOpenDate={openAnalysis}
        />
      </Deferred>
    </ScreenLayout>
  );
}
