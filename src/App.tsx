import { useNotificationSync } from '@/hooks/useNotificationSync';
import { useWidgetSync } from '@/hooks/useWidgetSync';
import { RootNavigator } from '@/navigation/RootNavigator';
import type { Services } from '@/services/services';

import { AppProviders } from './AppProviders';

function BackgroundSync() {
  useNotificationSync();
  useWidgetSync();
  return null;
}

export function App({ services }: { services: Services }) {
  return (
    <AppProviders services={services}>
      <BackgroundSync />
      <RootNavigator />
    </AppProviders>
  );
}
