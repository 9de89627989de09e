/**
 * The top of each label in one column, given the y of its point. A label goes above its point, or
 * else below it; it is null if both would overlap an earlier label or leave the plot.
 */
export function layOutLabels(
  pointYs: readonly number[],
  labelHeight: number,
  plotHeight: number,
): (number | null)[] {
  const pointGap = 3;
  const labelTops: (number | null)[] = [];
  const isFree = (top: number) =>
    top >= 0 &&
    top + labelHeight <= plotHeight &&
    labelTops.every((otherTop) => otherTop === null || Math.abs(top - otherTop) > labelHeight);

  for (const y of pointYs) {
    labelTops.push([y - pointGap - labelHeight, y + pointGap].find(isFree) ?? null);
  }
  return labelTops;
}
