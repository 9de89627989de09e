import '../global.css';

import { useFonts } from 'expo-font';
import { HeroUINativeProvider } from 'heroui-native/provider';
import { type PropsWithChildren, useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ErrorBoundary } from '@/components/ErrorBoundary';
import { FailureNotice } from '@/components/FailureNotice';
import { AppDataProvider } from '@/contexts/useAppData';
import { ClockProvider } from '@/contexts/useClock';
import { LocalizationProvider } from '@/contexts/useFormatter';
import { ServicesContext } from '@/contexts/useServices';
import { useStoredValue } from '@/contexts/useStoredValue';
import { ThemeProvider } from '@/contexts/useTheme';
import { DEFAULT_SETTINGS } from '@/domain/settings';
import type { Services } from '@/services/services';
import { FONT_SOURCES } from '@/theme/fonts';

const HEROUI_CONFIG = { devInfo: { stylingPrinciples: false } };

/** Loads the fonts and the stored data behind the splash screen, then renders `children`. */
export function AppProviders({ services, children }: PropsWithChildren<{ services: Services }>) {
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const {
    value: appData,
    setValue: setAppData,
    hasReadFailed,
    retryRead,
  } = useStoredValue(services.repository.readAppData);
  const isLoading = (!areFontsLoaded && !fontError) || (!appData && !hasReadFailed);

  useEffect(() => {
    if (!isLoading) services.system.hideSplashScreen();
  }, [isLoading, services]);

  if (isLoading) return null;
  const { language, appearance, paletteId } = appData?.settings ?? DEFAULT_SETTINGS;
  const content = appData ? (
    <AppDataProvider
      appData={appData}
      onCommit={(changes) => setAppData((current) => current && { ...current, ...changes })}
    >
      {children}
    </AppDataProvider>
  ) : (
    <FailureNotice operation="read" onRetry={retryRead} />
  );

  return (
    <ServicesContext value={services}>
      <ClockProvider>
        <LocalizationProvider languageSetting={language}>
          <ThemeProvider appearance={appearance} paletteId={paletteId}>
            <GestureHandlerRootView>
              <SafeAreaProvider>
                <KeyboardProvider>
                  <HeroUINativeProvider config={HEROUI_CONFIG}>
                    <ErrorBoundary>{content}</ErrorBoundary>
                  </HeroUINativeProvider>
                </KeyboardProvider>
              </SafeAreaProvider>
            </GestureHandlerRootView>
          </ThemeProvider>
        </LocalizationProvider>
      </ClockProvider>
    </ServicesContext>
  );
}
