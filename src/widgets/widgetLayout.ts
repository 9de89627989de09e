import { clampValue } from '@/domain/math';
import type { WidgetFrame } from '@/lib/widgetContent';

export type WidgetLayout = ReturnType<typeof getWidgetLayout>;

/** The size at which a widget's text and icons have their base size. */
const BASE_SIZE = { width: 150, wideWidth: 290, height: 150 };

/** Explicit sizes for the parts of a widget, because the native layout has no percentages. */
export function getWidgetLayout({ widgetName, width, height }: WidgetFrame) {
  const isWide = widgetName === 'Wide';
  const widthRatio = width / (isWide ? BASE_SIZE.wideWidth : BASE_SIZE.width);
  const scale = clampValue(Math.min(widthRatio, height / BASE_SIZE.height), 0.8, 1.4);
  const scaleSize = (size: number) => Math.round(size * scale);

  const padding = scaleSize(13);
  const headerHeight = scaleSize(22);
  const footerHeight = scaleSize(18);
  const innerWidth = Math.max(width - 2 * padding, 0);
  const valuesWidth = isWide ? Math.round(innerWidth * 0.46) : innerWidth;
  const chartGap = scaleSize(12);
  return {
    isWide,
    scaleSize,
    padding,
    headerHeight,
    footerHeight,
    valuesWidth,
    chartGap,
    bodyHeight: Math.max(height - 2 * padding - headerHeight - footerHeight, 0),
    chartWidth: Math.max(innerWidth - valuesWidth - chartGap, 1),
  };
}
