import type { ViewProps } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';

// Reanimated skips layout animations if the user prefers reduced motion.
const ENTERING_ANIMATION = FadeInDown.duration(400);

export function AppearingView(props: Pick<ViewProps, 'style' | 'children'>) {
  return <Animated.View entering={ENTERING_ANIMATION} {...props} />;
}
