import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { Suspense, use } from 'react';
import { BackHandler } from 'react-native';

import { deviceClock } from '@/adapters/deviceClock';
import type { Services } from '@/services/services';

import { parameters } from './parameters';
import { Preview } from './Preview';
import { BrowserDateTimeDialog } from './standIns/BrowserDateTimeDialog';
import { browserFiles } from './standIns/files';
import { launcherNotifications, launcherWidgets } from './standIns/launcher';
import { browserLocale } from './standIns/locale';
import { createPreviewRepository } from './standIns/repository';
import { browserSystem } from './standIns/system';
import './preview.css';

async function createServices(): Promise<Services> {
  return {
    repository: await createPreviewRepository(),
    clock: deviceClock,
    locale: browserLocale,
    notifications: launcherNotifications,
    widgets: launcherWidgets,
    files: browserFiles,
    system: browserSystem,
    DateTimeDialog: BrowserDateTimeDialog,
  };
}

// A browser has no Android back button, and react-native-web logs an error when a dialog asks for it.
BackHandler.addEventListener = () => ({ remove: () => undefined });

const servicesPromise = createServices();

function LoadedPreview() {
  return <Preview services={use(servicesPromise)} />;
}

document.documentElement.dataset.frame = parameters.frame;
document.documentElement.style.setProperty('--font-scale', String(parameters.fontScale));

registerRootComponent(() => (
  <Suspense>
    <LoadedPreview />
  </Suspense>
));
