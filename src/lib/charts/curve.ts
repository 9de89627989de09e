import { calculateSlope, calculateValue } from '@/domain/biorhythm';
import { calculateIllumination, calculateIlluminationSlope } from '@/domain/moon';
import type { MeasureKey } from '@/domain/rhythms';

import { convertPercentToValue, type Viewport } from './plot';

interface Knot {
  value: number;
  /** The value of the Bézier control point a third of a step before the knot. */
  controlValue: number;
}

/** A cubic spline through equally spaced knots, independent of zoom and plot size. */
export interface Curve {
  firstDay: number;
  stepDays: number;
  knots: Knot[];
}

/** With exact slopes, this step keeps the 23-day rhythm within 0.4 points of its sine. */
const ANALYTIC_STEP_DAYS = 4;

function createKnot(value: number, slopePerDay: number, stepDays: number): Knot {
  return { value, controlValue: value - (slopePerDay * stepDays) / 3 };
}

/** Covers `range` from edge to edge, but no day before `minimumDay`. */
function sampleCurve(range: Viewport, minimumDay: number, getKnot: (day: number) => Knot): Curve {
  const firstDay = Math.max(range.startDay - 1, minimumDay);
  const endDay = range.startDay + range.spanDays + ANALYTIC_STEP_DAYS;
  const knots = [];
  for (let day = firstDay; day < endDay; day += ANALYTIC_STEP_DAYS) {
    knots.push(getKnot(day));
  }
  return { firstDay, stepDays: ANALYTIC_STEP_DAYS, knots };
}

/** `originDayIndex` is the person's day index at day 0. The curve does not start before birth. */
export function createRhythmCurve(key: MeasureKey, originDayIndex: number, range: Viewport): Curve {
  return sampleCurve(range, -originDayIndex, (day) => {
    const dayIndex = originDayIndex + day;
    return createKnot(
      calculateValue(key, dayIndex),
      calculateSlope(key, dayIndex),
      ANALYTIC_STEP_DAYS,
    );
  });
}

/** Illumination on the value scale. `originAgeDays` is the moon's age at day 0. */
export function createMoonCurve(originAgeDays: number, range: Viewport): Curve {
  return sampleCurve(range, -Infinity, (day) => {
    const ageDays = originAgeDays + day;
    const value = convertPercentToValue(calculateIllumination(ageDays));
    return createKnot(value, 2 * calculateIlluminationSlope(ageDays), ANALYTIC_STEP_DAYS);
  });
}

/** A curve through `values`, with each slope estimated from the neighbouring values. */
export function createInterpolatedCurve(
  values: readonly number[],
  firstDay: number,
  stepDays: number,
): Curve {
  const knots = values.map((value, index) => {
    const change = (values[index + 1] ?? value) - (values[index - 1] ?? value);
    return createKnot(value, change / (2 * stepDays), stepDays);
  });
  return { firstDay, stepDays, knots };
}
