import type { GestureResponderEvent } from 'react-native';

export type TouchTracker = ReturnType<typeof createTouchTracker>;

/** Tracks whether a finger is down. It is not React state, so that a touch causes no render. */
export function createTouchTracker() {
  const listeners = new Set<() => void>();
  const isTouched = { screen: false, plot: false };

  const reportTouch = (source: keyof typeof isTouched, isTouching: boolean) => {
    isTouched[source] = isTouching;
    listeners.forEach((listener) => listener());
  };
  const reportScreenTouches = ({ nativeEvent }: GestureResponderEvent) =>
    reportTouch('screen', nativeEvent.touches.length > 0);

  return {
    /** For the root view of the screen. */
    screenProps: {
      onTouchStart: reportScreenTouches,
      onTouchEnd: reportScreenTouches,
      onTouchCancel: () => reportTouch('screen', false),
    },
    /** A native gesture cancels React Native's touch events, so the plot reports its own touches. */
    reportPlotTouch: (isTouching: boolean) => reportTouch('plot', isTouching),
    isTouching: () => isTouched.screen || isTouched.plot,
    subscribe: (listener: () => void) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
