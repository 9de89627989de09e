// The widget library calls these components as plain functions, so they cannot use hooks,
// fragments or the React Compiler.
'use no memo';

import { FlexWidget, type FlexWidgetStyle, TextWidget } from 'react-native-android-widget';

import type { WidgetViewProps } from '@/lib/widgetContent';

import { ProfileWidget } from './ProfileWidget';
import { getWidgetLayout } from './widgetLayout';

export function WidgetView({ content, colors, frame }: WidgetViewProps) {
  const layout = getWidgetLayout(frame);
  const cardStyle: FlexWidgetStyle = {
    width: 'match_parent',
    height: 'match_parent',
    padding: layout.padding,
    borderRadius: 24,
    backgroundColor: colors.background,
  };

  if (content.kind === 'profile') {
    return (
      <FlexWidget
        accessibilityLabel={content.accessibilityLabel}
        clickAction="OPEN_URI"
        clickActionData={{ uri: content.link }}
        style={cardStyle}
      >
        <ProfileWidget content={content} colors={colors} layout={layout} />
      </FlexWidget>
    );
  }

  return (
    <FlexWidget
      accessibilityLabel={content.accessibilityLabel}
      clickAction="OPEN_APP"
      style={{ ...cardStyle, alignItems: 'center', justifyContent: 'center' }}
    >
      <TextWidget
        text={content.title}
        maxLines={2}
        truncate="END"
        style={{ color: colors.text, fontSize: 16, fontWeight: '700', textAlign: 'center' }}
      />
      <TextWidget
        text={content.hint}
        maxLines={2}
        truncate="END"
        style={{ color: colors.mutedText, fontSize: 12, marginTop: 4, textAlign: 'center' }}
      />
    </FlexWidget>
  );
}
