import type { PropsWithChildren } from 'react';
import Animated, { FadeInDown } from 'react-native-reanimated';

// Reanimated skips layout animations if the user prefers reduced motion.
const ENTERING_ANIMATION = FadeInDown.duration(400);

export function AppearingView({ children }: PropsWithChildren) {
  return <Animated.View entering={ENTERING_ANIMATION}>{children}</Animated.View>;
}
