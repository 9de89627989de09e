import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';

import { useServices } from '@/contexts/useServices';

import type { TouchTracker } from '../touchTracker';

const IDLE_TIMEOUT_MILLISECONDS = 10_000;

interface IdleTimeoutOptions {
  touchTracker: TouchTracker;
  isPaused: boolean;
  /** A change restarts the timeout, which covers input without touch, such as a keyboard. */
  activityKey: number;
  onTimeout: () => void;
}

/** Calls `onTimeout` after 10 seconds without touch. */
export function useIdleTimeout({
  touchTracker,
  isPaused,
  activityKey,
  onTimeout,
}: IdleTimeoutOptions): void {
  const { system } = useServices();
  const isFocused = useIsFocused();
  const [isScreenReaderOn, setIsScreenReaderOn] = useState(false);
  const handleTimeout = useEffectEvent(onTimeout);

  useEffect(() => system.subscribeToScreenReader(setIsScreenReaderOn), [system]);

  useEffect(() => {
    if (isPaused || !isFocused || isScreenReaderOn) return;
    let timeoutId: ReturnType<typeof setTimeout> | undefined;
    const restartTimeout = () => {
      clearTimeout(timeoutId);
      if (!touchTracker.isTouching())
        timeoutId = setTimeout(() => handleTimeout(), IDLE_TIMEOUT_MILLISECONDS);
    };

    restartTimeout();
    const unsubscribe = touchTracker.subscribe(restartTimeout);
    return () => {
      clearTimeout(timeoutId);
      unsubscribe();
    };
  }, [touchTracker, isPaused, isFocused, isScreenReaderOn, activityKey]);
}
