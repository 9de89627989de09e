import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { ChartOptions } from '@/components/ChartOptions';
import { IconButton } from '@/components/IconButton';
import { NoProfiles } from '@/components/profiles/NoProfiles';
import { ProfileSwitcher } from '@/components/profiles/ProfileSwitcher';
import { Sheet } from '@/components/Sheet';
import { useAppData } from '@/contexts/useAppData';
import { useDisclosure } from '@/hooks/useDisclosure';
import { ScreenLayout } from '@/layouts/Screen.layout';
import { useContentStyle } from '@/layouts/useContentStyle';

import { ChartCard } from './components/ChartCard';
import { ChartLegend } from './components/ChartLegend';
import { DayPanel } from './components/DayPanel';
import { useChartControls } from './hooks/useChartControls';
import { useIdleTimeout } from './hooks/useIdleTimeout';
import { createTouchTracker } from './touchTracker';

export function ChartScreen() {
  const { t } = useTranslation();
  const { activeProfile } = useAppData();
  const contentStyle = useContentStyle({ hasFooter: false });
  const optionsSheet = useDisclosure();
  const switcher = useDisclosure();
  const [touchTracker] = useState(createTouchTracker);
  const controls = useChartControls(touchTracker.reportPlotTouch);
  useIdleTimeout({
    touchTracker,
    isPaused: optionsSheet.isOpen || switcher.isOpen,
    activityKey: controls.selectedDay,
    onTimeout: controls.returnToToday,
  });
  if (!activeProfile) return <NoProfiles screenTitle={t('chart.title')} />;

  return (
    <View className="flex-1" {...touchTracker.screenProps}>
      <ScreenLayout
        title={t('chart.title')}
        isScrollable={false}
        actions={
          <>
            <IconButton
              icon={SlidersHorizontal}
              label={t('chart.options')}
              onPress={optionsSheet.open}
            />
            <ProfileSwitcher disclosure={switcher} />
          </>
        }
      >
        {/* On Android, an enclosing ScrollView would cancel the chart's gestures. */}
        <View className="h-[58%] min-h-76 w-full max-w-160 self-center px-4 pt-4">
          <ChartCard birthDate={activeProfile.birthDate} controls={controls} />
        </View>
        <ScrollView contentContainerStyle={[contentStyle, { gap: 12 }]}>
          <DayPanel
            birthDate={activeProfile.birthDate}
            day={controls.selectedDay}
            onSelectDay={controls.selectDay}
          />
          <ChartLegend />
        </ScrollView>
      </ScreenLayout>
      <Sheet title={t('chart.options')} disclosure={optionsSheet} heightRatio={0.6}>
        <ChartOptions variant="secondary" />
      </Sheet>
    </View>
  );
}
