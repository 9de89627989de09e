import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import type { GestureResponderEvent } from 'react-native';

import { useServices } from '@/contexts/useServices';

const IDLE_TIMEOUT_MILLISECONDS = 10_000;

interface IdleTimeoutOptions {
  isPaused: boolean;
  /** A change restarts the timeout, which covers input without touch, such as a keyboard. */
  activityKey: number;
  onTimeout: () => void;
}

/** Calls `onTimeout` after 10 seconds without touch. Returns the props for the screen's root view. */
export function useIdleTimeout({ isPaused, activityKey, onTimeout }: IdleTimeoutOptions) {
  const { system } = useServices();
  const isFocused = useIsFocused();
  const [isScreenReaderOn, setIsScreenReaderOn] = useState(false);
  // Each touch event stores a new object, so that even a tap within one render restarts the timeout.
  const [touchState, setTouchState] = useState({ touchCount: 0 });
  const handleTimeout = useEffectEvent(onTimeout);

  useEffect(() => system.subscribeToScreenReader(setIsScreenReaderOn), [system]);

  useEffect(() => {
    if (isPaused || !isFocused || isScreenReaderOn || touchState.touchCount > 0) return;
    const timeoutId = setTimeout(() => handleTimeout(), IDLE_TIMEOUT_MILLISECONDS);
    return () => clearTimeout(timeoutId);
  }, [isPaused, isFocused, isScreenReaderOn, touchState, activityKey]);

  const countTouches = ({ nativeEvent }: GestureResponderEvent) =>
    setTouchState({ touchCount: nativeEvent.touches.length });
  return {
    onTouchStart: countTouches,
    onTouchEnd: countTouches,
    onTouchCancel: () => setTouchState({ touchCount: 0 }),
  };
}
