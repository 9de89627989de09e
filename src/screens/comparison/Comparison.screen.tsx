import { useNavigation } from '@react-navigation/native';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { SectionCaption } from '@/components/list/ListSection';
import { AddProfileButton } from '@/components/profiles/AddProfileButton';
import { NoProfiles } from '@/components/profiles/NoProfiles';
import { SegmentedControl } from '@/components/SegmentedControl';
import { useAppData } from '@/contexts/useAppData';
import { useTheme } from '@/contexts/useTheme';
import { PRIMARY_KEYS, SECONDARY_KEYS } from '@/domain/rhythms';
import { ScreenLayout } from '@/layouts/Screen.layout';

import { CurveOverlayCard } from './components/CurveOverlayCard';
import { CycleMatchCard } from './components/CycleMatchCard';
import { DailyMatchCard } from './components/DailyMatchCard';
import { MatchForecastCard } from './components/MatchForecastCard';
import { ProfileSelect } from './components/ProfileSelect';
import { SharedDaysSection } from './components/SharedDaysSection';
import { useComparedProfiles } from './hooks/useComparedProfiles';

const TABS = ['overview', 'extended'] as const;

export function ComparisonScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { profiles } = useAppData();
  const { isLargeText } = useTheme();
  const comparison = useComparedProfiles();
  const [tab, setTab] = useState<(typeof TABS)[number]>('overview');
  const title = t('comparison.title');

  if (profiles.length === 0) return <NoProfiles screenTitle={title} />;
  if (!comparison) {
    return (
      <ScreenLayout title={title} footer={<AddProfileButton label={t('comparison.addSecond')} />}>
        <EmptyState
          icon={Users}
          title={t('comparison.emptyTitle')}
          message={t('comparison.emptyMessage')}
        />
      </ScreenLayout>
    );
  }

  const { pair, selectFirst, selectSecond } = comparison;
  return (
    <ScreenLayout
      title={title}
      actions={
        <IconButton
          icon={Users}
          label={t('profiles.manage')}
          onPress={() => navigation.navigate('Profiles')}
        />
      }
    >
      <View className={isLargeText ? 'gap-2' : 'flex-row gap-2'}>
        <ProfileSelect
          label={t('comparison.firstProfile')}
          profile={pair.first}
          onSelect={selectFirst}
        />
        <ProfileSelect
          label={t('comparison.secondProfile')}
          profile={pair.second}
          onSelect={selectSecond}
        />
      </View>
      <SegmentedControl
        label={t('comparison.view')}
        values={TABS}
        selectedValue={tab}
        onSelect={setTab}
        getLabel={(value) => t(`comparison.tabs.${value}`)}
      />
      {tab === 'overview' ? (
        <>
          <CycleMatchCard
            pair={pair}
            rhythmKeys={PRIMARY_KEYS}
            explanation={t('comparison.cycleMatchExplanation')}
          />
          <DailyMatchCard
            pair={pair}
            rhythmKeys={PRIMARY_KEYS}
            explanation={t('comparison.dailyMatchExplanation')}
          />
        </>
      ) : (
        <>
          <MatchForecastCard pair={pair} />
          <CurveOverlayCard pair={pair} />
          <SharedDaysSection pair={pair} />
          <View>
            <SectionCaption>{t('rhythmKinds.secondary')}</SectionCaption>
            <CycleMatchCard pair={pair} rhythmKeys={SECONDARY_KEYS} />
          </View>
          <DailyMatchCard pair={pair} rhythmKeys={SECONDARY_KEYS} />
        </>
      )}
    </ScreenLayout>
  );
}
