import { useEffect, useState } from 'react';
import { useColorScheme } from 'react-native';

import { WIDGET_NAMES } from '@/domain/widgetConfig';
import { logError } from '@/lib/logError';
import { parseProfileLink } from '@/lib/profileLink';
import { getDefaultWidgetFrame, type WidgetFrame } from '@/lib/widgetContent';
import type { Services } from '@/services/services';
import { loadWidgetRenderer, type WidgetRenderer } from '@/widgets/widgetRenderer';

import { WidgetTree } from './WidgetTree';
import { launcherState } from '../standIns/launcher';
import './launcher.css';

export interface LauncherWidget {
  widgetId: number;
  widgetName: string;
}

interface LauncherProps {
  services: Services;
  widgets: LauncherWidget[];
  onAdd: (widgetName: string) => void;
  onConfigure: (widget: LauncherWidget) => void;
  onRemove: (widget: LauncherWidget) => void;
  onOpenApp: (profileId: string | null) => void;
}

function getFrame(widgetName: string, isMinimumSize: boolean): WidgetFrame {
  if (isMinimumSize) return { widgetName, width: widgetName === 'Wide' ? 250 : 110, height: 110 };
  const frame = getDefaultWidgetFrame(widgetName);
  return { ...frame, width: Math.min(frame.width, window.innerWidth - 32) };
}

/** Stands in for Android's home screen and notification shade. */
export function Launcher({
  services,
  widgets,
  onAdd,
  onConfigure,
  onRemove,
  onOpenApp,
}: LauncherProps) {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const [renderWidget, setRenderWidget] = useState<WidgetRenderer | null>(null);
  const [isMinimumSize, setIsMinimumSize] = useState(false);

  useEffect(() => {
    loadWidgetRenderer(services).then((renderer) => setRenderWidget(() => renderer), logError);
  }, [services]);

  return (
    <main className="launcher">
      <button onClick={() => onOpenApp(null)}>Open Daywave</button>
      <h2>Widgets</h2>
      <nav>
        {WIDGET_NAMES.map((widgetName) => (
          <button key={widgetName} onClick={() => onAdd(widgetName)}>
            Add {widgetName}
          </button>
        ))}
        <button onClick={() => setIsMinimumSize(!isMinimumSize)}>Resize</button>
      </nav>
      <section>
        {renderWidget &&
          widgets.map((widget) => {
            const frame = getFrame(widget.widgetName, isMinimumSize);
            return (
              <figure key={widget.widgetId}>
                <WidgetTree
                  element={renderWidget({ ...widget, ...frame })[scheme]}
                  frame={frame}
                  onOpen={(uri) => onOpenApp(uri && parseProfileLink(uri))}
                />
                <figcaption>
                  <button onClick={() => onConfigure(widget)}>Configure</button>
                  <button onClick={() => onRemove(widget)}>Remove</button>
                </figcaption>
              </figure>
            );
          })}
      </section>
      <h2>Scheduled notifications: {launcherState.notifications.length}</h2>
      {launcherState.notifications.map(({ id, instant, title, body, profileId }) => (
        <button key={id} className="notification" onClick={() => onOpenApp(profileId)}>
          <time>{instant.toLocaleString()}</time>
          <strong>{title}</strong>
          {body}
        </button>
      ))}
    </main>
  );
}
