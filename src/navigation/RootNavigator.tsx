import {
  createStaticNavigation,
  DarkTheme,
  DefaultTheme,
  type ParamListBase,
  StackActions,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { useAppData } from '@/contexts/useAppData';
import { useServices } from '@/contexts/useServices';
import { useTheme } from '@/contexts/useTheme';
import { findProfile } from '@/domain/profile';
import { useSettings } from '@/hooks/useSettings';

import { rootStack } from './rootStack';

const Navigation = createStaticNavigation(rootStack);

export function RootNavigator() {
  const { notifications, widgets } = useServices();
  const { profiles } = useAppData();
  const { changeSettings } = useSettings();
  const { scheme } = useTheme();
  const navigationRef = useNavigationContainerRef<ParamListBase>();

  const openTodayForProfile = useEffectEvent((profileId: string) => {
    if (findProfile(profiles, profileId)) changeSettings({ activeProfileId: profileId });
    if (navigationRef.isReady() && navigationRef.canGoBack()) {
      navigationRef.dispatch(StackActions.popToTop());
    }
  });

  useEffect(
    () => notifications.subscribeToTaps((profileId) => openTodayForProfile(profileId)),
    [notifications],
  );
  useEffect(
    () => widgets.subscribeToTaps((profileId) => openTodayForProfile(profileId)),
    [widgets],
  );

  return <Navigation ref={navigationRef} theme={scheme === 'dark' ? DarkTheme : DefaultTheme} />;
}
