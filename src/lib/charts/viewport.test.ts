import fc from 'fast-check';

import { viewportArbitrary } from '@test/helpers/arbitraries';

import { convertDayToX, convertXToDay } from './plot';
import {
  areLabelsStale,
  getLabelDays,
  getLabelStep,
  getTodayViewport,
  panViewport,
  resizeViewport,
  revealDay,
  zoomViewport,
} from './viewport';

const VIEWPORT = { startDay: 0, spanDays: 30 };

it.each([
  [-0.5, 15],
  [100, -30],
  [-100, 240],
])('pans by %d plot widths to the start day %d', (distanceRatio, startDay) => {
  expect(panViewport(VIEWPORT, distanceRatio)).toEqual({ startDay, spanDays: 30 });
});

it.each([
  [2, { startDay: 3, spanDays: 15 }],
  [100, { startDay: 3.2, spanDays: 14 }],
  [0.01, { startDay: -30, spanDays: 300 }],
])('zooms by %d around a fifth of the width', (scale, expected) => {
  expect(zoomViewport(VIEWPORT, scale, 0.2)).toEqual(expected);
});

it.each([
  ['a visible focus day', 28, 15],
  ['the centre if the focus day is not visible', 200, 8],
])('resizes around %s', (_description, focusDay, startDay) => {
  expect(resizeViewport(VIEWPORT, 14, focusDay)).toEqual({ startDay, spanDays: 14 });
});

it('shows the whole range when returning to today at 300 days', () => {
  expect(getTodayViewport(300)).toEqual({ startDay: -30, spanDays: 300 });
});

it.each([
  [10, 0],
  [30, 2],
  [-1, -2],
])('reveals day %d by moving to the start day %d', (day, expected) => {
  expect(revealDay(VIEWPORT, day).startDay).toBe(expected);
});

it('converts the x of each day back to that day', () => {
  fc.assert(
    fc.property(viewportArbitrary, fc.integer({ min: -30, max: 269 }), (viewport, day) => {
      expect(convertXToDay(convertDayToX(day, viewport, 300), viewport, 300)).toBe(day);
    }),
  );
});

it('spaces labels at least one label width apart at every zoom', () => {
  fc.assert(
    fc.property(
      viewportArbitrary,
      fc.integer({ min: 200, max: 600 }),
      fc.integer({ min: 30, max: 63 }),
      ({ spanDays }, plotWidth, labelWidth) => {
        const distance = (getLabelStep(spanDays, plotWidth, labelWidth) * plotWidth) / spanDays;
        expect(distance).toBeGreaterThanOrEqual(labelWidth);
      },
    ),
  );
});

it('lists label days in and around the viewport', () => {
  expect(getLabelDays(VIEWPORT, 14)).toEqual([-14, 0, 14, 28, 42]);
});

it.each([
  [{ startDay: 5, spanDays: 30 }, false],
  [{ startDay: 14, spanDays: 30 }, true],
  [{ startDay: 0, spanDays: 60 }, true],
])('reports for %j that the labels are stale: %s', (viewport, expected) => {
  expect(areLabelsStale(VIEWPORT, viewport)).toBe(expected);
});
