// Angles are radians, clockwise from 12 o'clock. The centre of each arc is the origin.

function formatPoint(radius: number, angle: number): string {
  'worklet';
  return `${(radius * Math.sin(angle)).toFixed(2)} ${(-radius * Math.cos(angle)).toFixed(2)}`;
}

function formatArc(radius: number, startAngle: number, endAngle: number): string {
  'worklet';
  const largeArcFlag = Math.abs(endAngle - startAngle) > Math.PI ? 1 : 0;
  const sweepFlag = endAngle > startAngle ? 1 : 0;
  return `${formatPoint(radius, startAngle)}A${radius} ${radius} 0 ${largeArcFlag} ${sweepFlag} ${formatPoint(radius, endAngle)}`;
}

export function buildArcPath(radius: number, startAngle: number, endAngle: number): string {
  'worklet';
  return `M${formatArc(radius, startAngle, endAngle)}`;
}

export interface Sector {
  startAngle: number;
  endAngle: number;
  innerRadius: number;
  /** The distance by which each straight edge moves inward, which keeps the gaps parallel. */
  edgeInset: number;
}

export function buildSectorPath(
  { startAngle, endAngle, innerRadius, edgeInset }: Sector,
  outerRadius: number,
): string {
  'worklet';
  const outerInsetAngle = Math.asin(edgeInset / outerRadius);
  const innerInsetAngle = Math.asin(edgeInset / innerRadius);
  const outerArc = formatArc(outerRadius, startAngle + outerInsetAngle, endAngle - outerInsetAngle);
  const innerArc = formatArc(innerRadius, endAngle - innerInsetAngle, startAngle + innerInsetAngle);
  return `M${outerArc}L${innerArc}Z`;
}
