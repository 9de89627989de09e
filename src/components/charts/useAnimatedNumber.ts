import { useEffect } from 'react';
import { type SharedValue, useSharedValue, withTiming } from 'react-native-reanimated';

import { calculateEaseOut } from '@/lib/charts/easing';

const TIMING = { duration: 550, easing: calculateEaseOut };

/** A shared value that starts at 0 and animates to each `targetValue`. */
export function useAnimatedNumber(targetValue: number): SharedValue<number> {
  const animatedValue = useSharedValue(0);
  useEffect(() => animatedValue.set(withTiming(targetValue, TIMING)), [animatedValue, targetValue]);
  return animatedValue;
}
