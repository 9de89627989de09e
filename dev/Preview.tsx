import { useState, useSyncExternalStore } from 'react';

import { App } from '@/App';
import { WIDGET_NAMES } from '@/domain/widgetConfig';
import { logError } from '@/lib/logError';
import type { WidgetViewProps } from '@/lib/widgetContent';
import type { Services } from '@/services/services';
import { WidgetConfigurationApp } from '@/WidgetConfigurationApp';
import { WidgetView } from '@/widgets/WidgetView';

import { Launcher, type LauncherWidget } from './launcher/Launcher';
import { WidgetTree } from './launcher/WidgetTree';
import { updateLauncherState } from './standIns/launcher';

const INITIAL_WIDGETS = WIDGET_NAMES.map((widgetName, index) => ({
  widgetName,
  widgetId: index + 1,
}));

function subscribeToHashChange(listener: () => void) {
  window.addEventListener('hashchange', listener);
  return () => window.removeEventListener('hashchange', listener);
}

function openApp(tappedProfileId: string | null) {
  updateLauncherState({ tappedProfileId });
  window.location.hash = '';
}

function BrowserWidgetPreview(props: WidgetViewProps) {
  return <WidgetTree element={<WidgetView {...props} />} frame={props.frame} />;
}

/** Shows the app, or with `#launcher` in the URL, the launcher and its widget configuration. */
export function Preview({ services }: { services: Services }) {
  const hash = useSyncExternalStore(subscribeToHashChange, () => window.location.hash);
  const [widgets, setWidgets] = useState<LauncherWidget[]>(INITIAL_WIDGETS);
  const [configuredWidget, setConfiguredWidget] = useState<LauncherWidget | null>(null);
  if (hash !== '#launcher') return <App services={services} />;

  if (configuredWidget) {
    const finishConfiguration = () => {
      if (!widgets.includes(configuredWidget)) setWidgets([...widgets, configuredWidget]);
      setConfiguredWidget(null);
      return Promise.resolve();
    };
    return (
      <WidgetConfigurationApp
        services={services}
        {...configuredWidget}
        WidgetPreview={BrowserWidgetPreview}
        onSaved={finishConfiguration}
        onCancel={() => setConfiguredWidget(null)}
      />
    );
  }

  const addWidget = (widgetName: string) => {
    setConfiguredWidget({
      widgetName,
      widgetId: Math.max(0, ...widgets.map(({ widgetId }) => widgetId)) + 1,
    });
  };
  const removeWidget = (widget: LauncherWidget) => {
    setWidgets(widgets.filter((otherWidget) => otherWidget !== widget));
    services.repository.deleteWidgetConfig(widget.widgetId).catch(logError);
  };

  return (
    <Launcher
      services={services}
      widgets={widgets}
      onAdd={addWidget}
      onConfigure={setConfiguredWidget}
      onRemove={removeWidget}
      onOpenApp={openApp}
    />
  );
}
