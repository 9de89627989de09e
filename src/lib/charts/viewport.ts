import { clampValue, createRange } from '@/domain/math';

import type { Viewport } from './plot';

/** The days of the interactive chart, relative to today. */
export const FIRST_DAY = -30;
export const LAST_DAY = 269;
export const FULL_RANGE: Viewport = { startDay: FIRST_DAY, spanDays: LAST_DAY - FIRST_DAY + 1 };

const MINIMUM_SPAN_DAYS = 14;
const DEFAULT_SPAN_DAYS = 30;
export const ZOOM_PRESETS = [MINIMUM_SPAN_DAYS, DEFAULT_SPAN_DAYS, 90, FULL_RANGE.spanDays];

const LABEL_STEPS_DAYS = [1, 2, 3, 5, 7, 10, 14, 21, 30, 45, 60, 90];
const MAXIMUM_LABEL_STEP_DAYS = 120;

/** Labels are rendered for this fraction of the span beyond each edge of the viewport. */
const LABEL_OVERSCAN_RATIO = 0.5;
const STALE_SHIFT_RATIO = 0.4;
const STALE_ZOOM_RATIO = 1.6;

export function getMaximumStartDay(spanDays: number): number {
  'worklet';
  return LAST_DAY + 1 - spanDays;
}

export function clampViewport(viewport: Viewport): Viewport {
  'worklet';
  const spanDays = clampValue(viewport.spanDays, MINIMUM_SPAN_DAYS, FULL_RANGE.spanDays);
  return {
    startDay: clampValue(viewport.startDay, FIRST_DAY, getMaximumStartDay(spanDays)),
    spanDays,
  };
}

/** Moves the content by `distanceRatio` of the plot width; a positive ratio shows earlier days. */
export function panViewport({ startDay, spanDays }: Viewport, distanceRatio: number): Viewport {
  'worklet';
  return clampViewport({ startDay: startDay - distanceRatio * spanDays, spanDays });
}

/** Magnifies by `scale`, keeping the day at `focalRatio` of the plot width where it is. */
export function zoomViewport(viewport: Viewport, scale: number, focalRatio: number): Viewport {
  'worklet';
  const { spanDays } = clampViewport({
    startDay: viewport.startDay,
    spanDays: viewport.spanDays / scale,
  });
  return clampViewport({
    startDay: viewport.startDay + focalRatio * (viewport.spanDays - spanDays),
    spanDays,
  });
}

/** Shows `spanDays` whole days, keeping `focusDay` where it is, or else the centre. */
export function resizeViewport(viewport: Viewport, spanDays: number, focusDay: number): Viewport {
  const focusRatio = (focusDay + 0.5 - viewport.startDay) / viewport.spanDays;
  const focalRatio = focusRatio >= 0 && focusRatio <= 1 ? focusRatio : 0.5;
  const { startDay } = zoomViewport(viewport, viewport.spanDays / spanDays, focalRatio);
  return { startDay: Math.round(startDay), spanDays };
}

/** Today at one sixth of the width, because the days ahead matter most. */
export function getTodayViewport(spanDays: number): Viewport {
  return clampViewport({ startDay: -Math.round(spanDays / 6), spanDays });
}

export const INITIAL_VIEWPORT = getTodayViewport(DEFAULT_SPAN_DAYS);

/** Moves `viewport` as little as possible to show `day` and its neighbours. */
export function revealDay({ startDay, spanDays }: Viewport, day: number): Viewport {
  return clampViewport({ startDay: clampValue(startDay, day + 2 - spanDays, day - 1), spanDays });
}

export function getVisibleDays({ startDay, spanDays }: Viewport) {
  const dayCount = Math.round(spanDays);
  const firstDay = Math.min(Math.round(startDay), getMaximumStartDay(dayCount));
  return { firstDay, lastDay: firstDay + dayCount - 1, dayCount };
}

/** The smallest step in days at which labels of `labelWidth` pixels do not overlap. */
export function getLabelStep(spanDays: number, plotWidth: number, labelWidth: number): number {
  const minimumStepDays = (labelWidth * spanDays) / plotWidth;
  return (
    LABEL_STEPS_DAYS.find((stepDays) => stepDays >= minimumStepDays) ?? MAXIMUM_LABEL_STEP_DAYS
  );
}

/** The multiples of `stepDays` in and around `viewport`. Today is a multiple of every step. */
export function getLabelDays({ startDay, spanDays }: Viewport, stepDays: number): number[] {
  const overscanDays = spanDays * LABEL_OVERSCAN_RATIO;
  const firstDay = Math.max(startDay - overscanDays, FIRST_DAY);
  const lastDay = Math.min(startDay + spanDays + overscanDays, LAST_DAY);
  return createRange(Math.ceil(firstDay / stepDays) * stepDays, lastDay, stepDays);
}

/** True if `viewport` is about to leave the labels that were rendered for `labelViewport`. */
export function areLabelsStale(labelViewport: Viewport, viewport: Viewport): boolean {
  'worklet';
  const shiftRatio = Math.abs(viewport.startDay - labelViewport.startDay) / labelViewport.spanDays;
  const zoomRatio = viewport.spanDays / labelViewport.spanDays;
  return shiftRatio > STALE_SHIFT_RATIO || Math.max(zoomRatio, 1 / zoomRatio) > STALE_ZOOM_RATIO;
}
