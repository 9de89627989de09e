import { useState } from 'react';

import { clampValue } from '@/domain/math';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import type { Plot } from '@/lib/charts/plot';
import {
  FIRST_DAY,
  getTodayViewport,
  LAST_DAY,
  resizeViewport,
  revealDay,
} from '@/lib/charts/viewport';

import { useChartViewport } from './useChartViewport';

const PLOT_VERTICAL_INSET = 10;

export type ChartControls = ReturnType<typeof useChartControls>;

/** The selected day, the viewport, and the actions that change them together. */
export function useChartControls(onTouchChange: (isTouching: boolean) => void) {
  const { width, height, onLayout } = useLayoutSize();
  const [selectedDay, setSelectedDay] = useState(0);
  const plot: Plot = { width, height, verticalInset: PLOT_VERTICAL_INSET };

  const { viewport, labelViewport, gesture, animateViewport } = useChartViewport({
    plotWidth: width,
    onTapDay: (day) => setSelectedDay(clampValue(day, FIRST_DAY, LAST_DAY)),
    onTouchChange,
  });

  const selectDay = (day: number) => {
    setSelectedDay(day);
    animateViewport((current) => revealDay(current, day));
  };

  const zoomToSpan = (spanDays: number) => {
    animateViewport((current) => resizeViewport(current, spanDays, selectedDay));
  };

  const returnToToday = () => {
    setSelectedDay(0);
    animateViewport((current) => getTodayViewport(current.spanDays));
  };

  return {
    plot,
    onPlotLayout: onLayout,
    viewport,
    labelViewport,
    gesture,
    selectedDay,
    selectDay,
    zoomToSpan,
    returnToToday,
  };
}
