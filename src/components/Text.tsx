import { cn } from 'heroui-native/utils';
import { Text as NativeText, type TextProps } from 'react-native';

import { useTheme } from '@/contexts/useTheme';

export function Text({ className, ...props }: TextProps) {
  return (
    <NativeText className={cn('font-normal text-base text-foreground', className)} {...props} />
  );
}

export function Title({ className, ...props }: TextProps) {
  return <Text role="heading" className={cn('font-bold text-lg', className)} {...props} />;
}

export function Caption({ className, ...props }: TextProps) {
  return <Text className={cn('text-sm text-muted', className)} {...props} />;
}

/**
 * Text in charts, grids and headers, which cannot reflow. It follows the user's text size up to a
 * limit. `size` is the font size at the default text size.
 */
export function DenseText({ size, style, ...props }: TextProps & { size: number }) {
  const fontSize = size * useTheme().denseFontScale;
  return (
    <Text
      allowFontScaling={false}
      style={[{ fontSize, lineHeight: Math.round(fontSize * 1.3) }, style]}
      {...props}
    />
  );
}
