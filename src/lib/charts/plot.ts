// In the chart modules a `day` is an offset in days from the chart's origin date.

/** The visible days. Each day is a column of equal width, with its value at the centre. */
export interface Viewport {
  startDay: number;
  spanDays: number;
}

/** The range of the charts in cards. With four ticks, the first tick is on day 0. */
export const OUTLOOK_RANGE: Viewport = { startDay: -5, spanDays: 44 };

/** The pixels that a finger can move and still select a day. */
export const TAP_MAXIMUM_DISTANCE = 10;

/** The drawing area, in pixels. */
export interface Plot {
  width: number;
  height: number;
  /** The distance from the top edge to +100, and from −100 to the bottom edge. */
  verticalInset: number;
}

export function convertDayToX(
  day: number,
  { startDay, spanDays }: Viewport,
  width: number,
): number {
  'worklet';
  return ((day - startDay + 0.5) * width) / spanDays;
}

/** The day whose column contains `x`. */
export function convertXToDay(x: number, { startDay, spanDays }: Viewport, width: number): number {
  'worklet';
  return Math.floor(startDay + (x * spanDays) / width);
}

export function convertValueToY(value: number, { height, verticalInset }: Plot): number {
  'worklet';
  return height / 2 - (value / 100) * (height / 2 - verticalInset);
}

/** Maps 0–100 % onto the value scale, −100 to 100. */
export function convertPercentToValue(percent: number): number {
  return 2 * percent - 100;
}
