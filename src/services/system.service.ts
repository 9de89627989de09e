import type { Subscribe } from './subscription';

export interface SystemService {
  appVersion: string;
  createUuid: () => string;
  /** The user's text size setting; 1 is the default size. */
  getFontScale: () => number;
  hideSplashScreen: () => void;
  subscribeToForeground: Subscribe;
  /** Emits whether a screen reader is on: once after subscribing, then on each change. */
  subscribeToScreenReader: Subscribe<boolean>;
}
