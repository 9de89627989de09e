import {
  type WidgetConfigurationScreen,
  type WidgetConfigurationScreenProps,
  WidgetPreview,
} from 'react-native-android-widget';

import type { WidgetViewProps } from '@/lib/widgetContent';
import type { Services } from '@/services/services';
import { WidgetConfigurationApp } from '@/WidgetConfigurationApp';

import { loadWidgetRenderer } from './widgetRenderer';
import { WidgetView } from './WidgetView';

function NativeWidgetPreview(props: WidgetViewProps) {
  return (
    <WidgetPreview
      width={props.frame.width}
      height={props.frame.height}
      renderWidget={() => <WidgetView {...props} />}
    />
  );
}

export function createWidgetConfigurationRoot(services: Services): WidgetConfigurationScreen {
  return function WidgetConfigurationRoot({
    widgetInfo,
    renderWidget,
    setResult,
  }: WidgetConfigurationScreenProps) {
    // `setResult` closes the activity without drawing the widget.
    const drawAndFinish = async () => {
      const createRepresentation = await loadWidgetRenderer(services);
      renderWidget(createRepresentation(widgetInfo));
      setResult('ok');
    };

    return (
      <WidgetConfigurationApp
        services={services}
        widgetId={widgetInfo.widgetId}
        widgetName={widgetInfo.widgetName}
        WidgetPreview={NativeWidgetPreview}
        onSaved={drawAndFinish}
        onCancel={() => setResult('cancel')}
      />
    );
  };
}
