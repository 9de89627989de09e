import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';
import { Platform } from 'react-native';
import {
  registerWidgetConfigurationScreen,
  registerWidgetTaskHandler,
} from 'react-native-android-widget';

import { AndroidDateTimeDialog } from '@/adapters/dateTimeDialog/AndroidDateTimeDialog';
import { IosDateTimeDialog } from '@/adapters/dateTimeDialog/IosDateTimeDialog';
import { deviceClock } from '@/adapters/deviceClock';
import { expoFiles } from '@/adapters/expoFiles';
import { expoLocale } from '@/adapters/expoLocale';
import { createExpoNotifications } from '@/adapters/expoNotifications';
import { expoSystem } from '@/adapters/expoSystem';
import { openExpoDatabase } from '@/adapters/sqlite/expoDatabase';
import { createSqliteRepository } from '@/adapters/sqlite/sqliteRepository';
import { App } from '@/App';
import { logError } from '@/lib/logError';
import type { Services } from '@/services/services';
import { createWidgetConfigurationRoot } from '@/widgets/widgetConfigurationRoot';
import { createWidgetService } from '@/widgets/widgetService';
import { createWidgetTaskHandler } from '@/widgets/widgetTaskHandler';

const isAndroid = Platform.OS === 'android';

// The app, the widget task and widget configuration share one runtime and one connection.
const dataServices = {
  repository: createSqliteRepository(openExpoDatabase),
  clock: deviceClock,
  locale: expoLocale,
};

const services: Services = {
  ...dataServices,
  notifications: createExpoNotifications(),
  widgets: createWidgetService(dataServices),
  files: expoFiles,
  system: expoSystem,
  DateTimeDialog: isAndroid ? AndroidDateTimeDialog : IosDateTimeDialog,
};

preventAutoHideAsync().catch(logError);
registerRootComponent(() => createElement(App, { services }));

if (isAndroid) {
  registerWidgetTaskHandler(createWidgetTaskHandler(services));
  registerWidgetConfigurationScreen(createWidgetConfigurationRoot(services));
}
