import { Image } from 'expo-image';
import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { Pressable, Text, type TextStyle, View, type ViewStyle } from 'react-native';
import {
  FlexWidget,
  type FlexWidgetProps,
  type FlexWidgetStyle,
  ImageWidget,
  type ImageWidgetProps,
  SvgWidget,
  type SvgWidgetProps,
  TextWidget,
  type TextWidgetProps,
} from 'react-native-android-widget';

import type { WidgetFrame } from '@/lib/widgetContent';

/** `uri` is null for a widget that only opens the app. */
type OpenHandler = (uri: string | null) => void;

function convertStyle({ width, height, flex, ...style }: FlexWidgetStyle = {}): ViewStyle {
  const convertSize = (size: FlexWidgetStyle['width']) => {
    if (size === 'wrap_content') return undefined;
    return size === 'match_parent' ? '100%' : size;
  };
  return { ...style, width: convertSize(width), height: convertSize(height), flexGrow: flex };
}

function convertFlexWidget(props: FlexWidgetProps, onOpen?: OpenHandler): ReactNode {
  const children = Children.map(props.children as ReactNode, (child) => convertNode(child, onOpen));
  if (!props.clickAction || !onOpen)
    return <View style={convertStyle(props.style)}>{children}</View>;
  const uri = props.clickActionData?.uri;
  return (
    <Pressable
      role="group"
      aria-label={props.accessibilityLabel}
      style={convertStyle(props.style)}
      onPress={() => onOpen(typeof uri === 'string' ? uri : null)}
    >
      {children}
    </Pressable>
  );
}

/** Calls components as plain functions, as the widget library does, down to its primitives. */
function convertNode(node: ReactNode, onOpen?: OpenHandler): ReactNode {
  if (!isValidElement(node)) return null;
  switch (node.type) {
    case FlexWidget:
      return convertFlexWidget(node.props as FlexWidgetProps, onOpen);
    case TextWidget: {
      const { text, maxLines, style } = node.props as TextWidgetProps;
      return (
        <Text numberOfLines={maxLines} style={style as TextStyle}>
          {text}
        </Text>
      );
    }
    case SvgWidget: {
      const { svg, style } = node.props as SvgWidgetProps;
      return (
        <View style={convertStyle(style)}>
          <img alt="" width="100%" src={`data:image/svg+xml,${encodeURIComponent(svg)}`} />
        </View>
      );
    }
    case ImageWidget: {
      const { image, imageWidth, imageHeight, style } = node.props as ImageWidgetProps;
      return (
        <Image
          source={image}
          accessibilityLabel="Moon"
          style={{
            width: imageWidth,
            height: imageHeight,
            transform: [{ rotate: `${style?.rotation ?? 0}deg` }],
          }}
        />
      );
    }
    default:
      return convertNode((node.type as (props: unknown) => ReactNode)(node.props), onOpen);
  }
}

interface WidgetTreeProps {
  element: ReactElement;
  frame: WidgetFrame;
  onOpen?: OpenHandler;
}

/** Draws a widget's element tree with React Native views instead of Android views. */
export function WidgetTree({ element, frame, onOpen }: WidgetTreeProps) {
  return (
    <View
      testID={`widget-${frame.widgetName}`}
      style={{ width: frame.width, height: frame.height }}
    >
      {convertNode(element, onOpen)}
    </View>
  );
}
