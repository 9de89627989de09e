import type { ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const PAGE_PADDING = 16;
const MAXIMUM_CONTENT_WIDTH = 640;

/** The padded, centred column of a screen. Without a footer it also clears the home indicator. */
export function useContentStyle({ hasFooter }: { hasFooter: boolean }): ViewStyle {
  const insets = useSafeAreaInsets();
  return {
    flexGrow: 1,
    width: '100%',
    maxWidth: MAXIMUM_CONTENT_WIDTH,
    alignSelf: 'center',
    padding: PAGE_PADDING,
    paddingBottom: PAGE_PADDING + (hasFooter ? 0 : insets.bottom),
  };
}
