import { act, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { advanceTime, emitLayout, openScreen } from './app';

/** The chart opens on the days −5 to 24, so each day is 10 pixels wide. */
const PLOT_WIDTH = 300;

export const ANIMATION_MILLISECONDS = 500;

export async function openChart(options?) {
  const environment = await openScreen('Chart', options);
  await emitLayout(screen.getByTestId('chart-plot'), PLOT_WIDTH, 220);
  return environment;
}

export async function fireGesture(testId, startEvent, endEvent = startEvent) {
  await act(async () =>
    fireGestureHandler(getByGestureTestId(testId), [
      { state: State.BEGAN, ...startEvent },
      { state: State.ACTIVE, ...startEvent },
      endEvent,
      { state: State.END, ...endEvent },
    ]),
  );
  await advanceTime(50);
}

export async function panChart(translationX, velocityX = 0) {
  await fireGesture('chart-pan', { translationX: 0 }, { translationX, velocityX });
}

export async function pinchChart(scale, focalX = PLOT_WIDTH / 2) {
  await fireGesture('chart-pinch', { scale: 1, focalX }, { scale, focalX });
}

/** Requires the initial viewport. */
export async function tapChartDay(day) {
  await fireGesture('chart-tap', { x: (day + 5.5) * 10 });
}
