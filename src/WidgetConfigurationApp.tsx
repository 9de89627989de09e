import {
  WidgetConfigurationScreen,
  type WidgetConfigurationProps,
} from '@/screens/widgetConfiguration/WidgetConfiguration.screen';
import type { Services } from '@/services/services';

import { AppProviders } from './AppProviders';

/** The React root of Android's widget configuration activity. */
export function WidgetConfigurationApp({
  services,
  ...props
}: WidgetConfigurationProps & { services: Services }) {
  return (
    <AppProviders services={services}>
      <WidgetConfigurationScreen {...props} />
    </AppProviders>
  );
}
