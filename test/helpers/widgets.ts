import { NativeModules } from 'react-native';

const { getWidgetInfo, drawWidgetById } = NativeModules.AndroidWidget;

export const COMPACT_WIDGET = { widgetId: 1, widgetName: 'Compact', width: 160, height: 160 };
export const WIDE_WIDGET = { widgetId: 2, widgetName: 'Wide', width: 330, height: 160 };

export function setHomeScreenWidgets(widgets) {
  drawWidgetById.mockClear();
  getWidgetInfo.mockImplementation(async (name) =>
    widgets.filter(({ widgetName }) => widgetName === name),
  );
}

/** The light and dark trees that the native module last received for `widgetId`. */
export function getDrawnTrees(widgetId) {
  return drawWidgetById.mock.calls.findLast(([, , drawnId]) => drawnId === widgetId)[0];
}

export function listTreeTexts({ props, children = [] }) {
  return [props.text ?? [], ...children.map(listTreeTexts)].flat();
}

export function getDrawnTexts(widgetId) {
  return listTreeTexts(getDrawnTrees(widgetId).light);
}
