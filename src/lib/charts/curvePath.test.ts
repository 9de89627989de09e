import fc from 'fast-check';

import { calculateValue } from '@/domain/biorhythm';
import { createRange } from '@/domain/math';
import { calculateIllumination } from '@/domain/moon';
import { RHYTHM_KEYS } from '@/domain/rhythms';
import { dayIndexArbitrary, viewportArbitrary } from '@test/helpers/arbitraries';

import { createMoonCurve, createRhythmCurve } from './curve';
import { buildCurvePath, PATH_UNITS_PER_PIXEL } from './curvePath';
import { FULL_RANGE } from './viewport';

/** The chart on the smallest phone, where rounding matters most. */
const PLOT = { width: 230, height: 130, verticalInset: 10 };

/** Evaluates the M, c and s commands of `path` as an SVG renderer does. Returns pixels. */
function samplePath(path) {
  const samples = [];
  let start = [0, 0];
  let previousControl;
  for (const [, command, text] of path.matchAll(/([Mcs])([^Mcs]+)/g)) {
    const numbers = text
      .trim()
      .split(' ')
      .map((number, index) => start[index % 2] + number / PATH_UNITS_PER_PIXEL);
    const [control, end] = [numbers.slice(-4, -2), numbers.slice(-2)];
    if (command !== 'M') {
      const firstControl =
        command === 'c' ? numbers : start.map((value, axis) => 2 * value - previousControl[axis]);
      for (const t of createRange(0, 1, 1 / 8)) {
        const [x, y] = [0, 1].map(
          (axis) =>
            (1 - t) ** 3 * start[axis] +
            3 * (1 - t) ** 2 * t * firstControl[axis] +
            3 * (1 - t) * t ** 2 * control[axis] +
            t ** 3 * end[axis],
        );
        samples.push({ x, y });
      }
    }
    [start, previousControl] = [end, control];
  }
  return samples;
}

function measureMaximumError(curve, viewport, getExactValue) {
  const errors = samplePath(buildCurvePath(curve, viewport, PLOT)).map(({ x, y }) => {
    const day = viewport.startDay - 0.5 + (x / PLOT.width) * viewport.spanDays;
    const drawnValue = (100 * (PLOT.height / 2 - y)) / (PLOT.height / 2 - PLOT.verticalInset);
    return Math.abs(drawnValue - getExactValue(day));
  });
  return Math.max(...errors);
}

it('stays within 1 of the exact value at every zoom', () => {
  fc.assert(
    fc.property(
      fc.constantFrom(...RHYTHM_KEYS, 'average'),
      dayIndexArbitrary,
      viewportArbitrary,
      (key, todayIndex, viewport) => {
        const curve = createRhythmCurve(key, todayIndex, FULL_RANGE);
        expect(
          measureMaximumError(curve, viewport, (day) => calculateValue(key, todayIndex + day)),
        ).toBeLessThan(1);
      },
    ),
    { numRuns: 300, examples: [['physical', 14_133, FULL_RANGE]] },
  );
});

it('keeps the moon line within 1 of the exact value', () => {
  fc.assert(
    fc.property(viewportArbitrary, (viewport) => {
      const getExactValue = (day) => 2 * calculateIllumination(4.6 + day) - 100;
      expect(
        measureMaximumError(createMoonCurve(4.6, FULL_RANGE), viewport, getExactValue),
      ).toBeLessThan(1);
    }),
  );
});

it('covers the plot from edge to edge', () => {
  const curve = createRhythmCurve('physical', 1000, FULL_RANGE);
  fc.assert(
    fc.property(viewportArbitrary, (viewport) => {
      const samples = samplePath(buildCurvePath(curve, viewport, PLOT));
      expect(samples[0].x).toBeLessThanOrEqual(0.1);
      expect(samples.at(-1).x).toBeGreaterThanOrEqual(PLOT.width - 0.1);
    }),
  );
});

describe('a profile born 5 days ago', () => {
  const curve = createRhythmCurve('physical', 5, FULL_RANGE);

  it('has a curve that starts at zero on the birth date', () => {
    const [start] = samplePath(buildCurvePath(curve, { startDay: -10, spanDays: 23 }, PLOT));
    expect(start).toEqual({ x: 55, y: 65 });
  });

  it('has no curve in a viewport before the birth date', () => {
    expect(samplePath(buildCurvePath(curve, { startDay: -30, spanDays: 14 }, PLOT))).toEqual([]);
  });
});
