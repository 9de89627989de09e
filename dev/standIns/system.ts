import type { SystemService } from '@/services/system.service';

import appConfig from '../../app.json';
import { parameters } from '../parameters';

export const browserSystem: SystemService = {
  appVersion: appConfig.expo.version,
  createUuid: () => crypto.randomUUID(),
  getFontScale: () => parameters.fontScale,
  hideSplashScreen: () => undefined,
  subscribeToForeground: (listener) => {
    const handleVisibilityChange = () => {
      if (!document.hidden) listener();
    };
    document.addEventListener('visibilitychange', handleVisibilityChange);
    return () => document.removeEventListener('visibilitychange', handleVisibilityChange);
  },
  // A browser cannot detect a screen reader.
  subscribeToScreenReader: (listener) => {
    listener(false);
    return () => undefined;
  },
};
