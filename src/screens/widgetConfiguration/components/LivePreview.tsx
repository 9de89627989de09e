import { LinearGradient } from 'expo-linear-gradient';
import type { ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAppData } from '@/contexts/useAppData';
import { useClock } from '@/contexts/useClock';
import { useFormatter } from '@/contexts/useFormatter';
import { useTheme } from '@/contexts/useTheme';
import type { WidgetConfig } from '@/domain/widgetConfig';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import {
  createWidgetContent,
  getDefaultWidgetFrame,
  type WidgetViewProps,
} from '@/lib/widgetContent';
import { getWidgetColors, WALLPAPER_GRADIENT } from '@/theme/widgetThemes';

interface LivePreviewProps {
  config: WidgetConfig;
  widgetName: string;
  WidgetPreview: ComponentType<WidgetViewProps>;
}

const MINIMUM_MARGIN = 12;

export function LivePreview({ config, widgetName, WidgetPreview }: LivePreviewProps) {
  const { t } = useTranslation();
  const { scheme } = useTheme();
  const { width, onLayout } = useLayoutSize();
  const content = createWidgetContent(useAppData(), config.profileId, {
    ...useClock(),
    t,
    formatter: useFormatter(),
  });
  const frame = getDefaultWidgetFrame(widgetName);

  return (
    <View
      accessible
      role="img"
      aria-label={t('widget.preview', { content: content.accessibilityLabel })}
      onLayout={onLayout}
      className="overflow-hidden rounded-3xl py-6"
    >
      <LinearGradient
        colors={WALLPAPER_GRADIENT}
        start={[0, 0]}
        end={[1, 1]}
        style={StyleSheet.absoluteFill}
      />
      <View className="pointer-events-none items-center" style={{ height: frame.height }}>
        {width > 0 && (
          <WidgetPreview
            content={content}
            colors={getWidgetColors(config.theme, scheme)}
            frame={{
              ...frame,
              width: Math.min(frame.width, Math.floor(width) - 2 * MINIMUM_MARGIN),
            }}
          />
        )}
      </View>
    </View>
  );
}
