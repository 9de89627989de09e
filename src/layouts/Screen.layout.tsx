import type { PropsWithChildren, ReactNode, Ref } from 'react';
import { View } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Header, type HeaderProps } from '@/components/Header';

import { useContentStyle } from './useContentStyle';

interface ScreenLayoutProps extends HeaderProps, PropsWithChildren {
  /** Pinned to the bottom, above the keyboard. */
  footer?: ReactNode;
  /** If false, `children` scroll themselves and apply `useContentStyle`. */
  isScrollable?: boolean;
  scrollViewRef?: Ref<KeyboardAwareScrollViewRef>;
}

/** Space between the caret and the keyboard, for the field's error and the footer. */
const CARET_CLEARANCE = 140;

export function ScreenLayout({
  footer,
  isScrollable = true,
  scrollViewRef,
  children,
  ...headerProps
}: ScreenLayoutProps) {
  const insets = useSafeAreaInsets();
  const contentStyle = useContentStyle({ hasFooter: Boolean(footer) });

  return (
    <View
      className="flex-1 bg-background"
      style={{ paddingLeft: insets.left, paddingRight: insets.right }}
    >
      <Header {...headerProps} />
      {isScrollable ? (
        <KeyboardAwareScrollView
          ref={scrollViewRef}
          bottomOffset={CARET_CLEARANCE}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={contentStyle}
        >
          <View className="grow gap-4">{children}</View>
        </KeyboardAwareScrollView>
      ) : (
        <View className="flex-1">{children}</View>
      )}
      {footer && (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <View className="bg-background" style={{ paddingBottom: insets.bottom }}>
            <View className="w-full max-w-160 gap-3 self-center p-4 pt-2">{footer}</View>
          </View>
        </KeyboardStickyView>
      )}
    </View>
  );
}
