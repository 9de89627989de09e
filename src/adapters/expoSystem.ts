import { randomUUID } from 'expo-crypto';
import { hide } from 'expo-splash-screen';
import { AccessibilityInfo, AppState, PixelRatio } from 'react-native';

import { logError } from '@/lib/logError';
import type { SystemService } from '@/services/system.service';

import appConfig from '../../app.json';

export const expoSystem: SystemService = {
  appVersion: appConfig.expo.version,
  createUuid: randomUUID,
  getFontScale: () => PixelRatio.getFontScale(),
  hideSplashScreen: hide,
  subscribeToForeground: (listener) => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') listener();
    });
    return () => subscription.remove();
  },
  subscribeToScreenReader: (listener) => {
    AccessibilityInfo.isScreenReaderEnabled().then(listener, logError);
    const subscription = AccessibilityInfo.addEventListener('screenReaderChanged', listener);
    return () => subscription.remove();
  },
};
