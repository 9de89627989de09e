import { Gesture } from 'react-native-gesture-handler';
import {
  cancelAnimation,
  useAnimatedReaction,
  useDerivedValue,
  useSharedValue,
  withDecay,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { calculateEaseOut } from '@/lib/charts/easing';
import { convertXToDay, TAP_MAXIMUM_DISTANCE, type Viewport } from '@/lib/charts/plot';
import {
  areLabelsStale,
  clampViewport,
  FIRST_DAY,
  getMaximumStartDay,
  INITIAL_VIEWPORT,
  panViewport,
  zoomViewport,
} from '@/lib/charts/viewport';

interface ChartViewportOptions {
  plotWidth: number;
  onTapDay: (day: number) => void;
  onTouchChange: (isTouching: boolean) => void;
}

const TIMING = { duration: 400, easing: calculateEaseOut };

/** The chart's viewport and the gestures that move it. Both run on the UI thread. */
export function useChartViewport({ plotWidth, onTapDay, onTouchChange }: ChartViewportOptions) {
  const startDay = useSharedValue(INITIAL_VIEWPORT.startDay);
  const spanDays = useSharedValue(INITIAL_VIEWPORT.spanDays);
  const labelViewport = useSharedValue(INITIAL_VIEWPORT);

  const getViewport = () => {
    'worklet';
    return clampViewport({ startDay: startDay.get(), spanDays: spanDays.get() });
  };

  const setViewport = (nextViewport: Viewport) => {
    'worklet';
    startDay.set(nextViewport.startDay);
    spanDays.set(nextViewport.spanDays);
  };

  const updateLabels = () => {
    'worklet';
    labelViewport.set(getViewport());
  };

  const viewport = useDerivedValue(getViewport);

  useAnimatedReaction(
    () => viewport.get(),
    (currentViewport) => {
      if (areLabelsStale(labelViewport.get(), currentViewport)) updateLabels();
    },
  );

  const pan = Gesture.Pan()
    .withTestId('chart-pan')
    .averageTouches(true)
    .onBegin(() => {
      cancelAnimation(startDay);
      cancelAnimation(spanDays);
      scheduleOnRN(onTouchChange, true);
    })
    .onChange(({ changeX }) => setViewport(panViewport(getViewport(), changeX / plotWidth)))
    .onEnd(({ velocityX }) => {
      const velocityFactor = spanDays.get() / plotWidth;
      const clamp: [number, number] = [FIRST_DAY, getMaximumStartDay(spanDays.get())];
      startDay.set(withDecay({ velocity: -velocityX, velocityFactor, clamp }, updateLabels));
    })
    .onFinalize(() => {
      updateLabels();
      scheduleOnRN(onTouchChange, false);
    });

  const pinch = Gesture.Pinch()
    .withTestId('chart-pinch')
    .onChange(({ scaleChange, focalX }) =>
      setViewport(zoomViewport(getViewport(), scaleChange, focalX / plotWidth)),
    )
    .onEnd(() => updateLabels());

  const tap = Gesture.Tap()
    .withTestId('chart-tap')
    .maxDistance(TAP_MAXIMUM_DISTANCE)
    .onEnd(({ x }, isSuccessful) => {
      if (isSuccessful) scheduleOnRN(onTapDay, convertXToDay(x, getViewport(), plotWidth));
    });

  const animateViewport = (getTarget: (currentViewport: Viewport) => Viewport) => {
    const target = getTarget(getViewport());
    startDay.set(withTiming(target.startDay, TIMING, updateLabels));
    spanDays.set(withTiming(target.spanDays, TIMING, updateLabels));
  };

  return {
    /** Changes on every frame. */
    viewport,
    /** Follows `viewport` only at rest and when the labels become stale. React renders from it. */
    labelViewport,
    gesture: Gesture.Race(tap, Gesture.Simultaneous(pinch, pan)),
    animateViewport,
  };
}
