import { useId } from 'react';
import { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';

import { SKY_COLORS } from '@/theme/skyColors';

/** The sun's disc and its glow, as SVG elements. */
export function SunGlow({ x, y, radius }: { x: number; y: number; radius: number }) {
  const gradientId = useId();
  return (
    <>
      <Defs>
        <RadialGradient id={gradientId}>
          <Stop offset={0.15} stopColor={SKY_COLORS.sunGlow} stopOpacity={0.75} />
          <Stop offset={0.5} stopColor={SKY_COLORS.sunGlow} stopOpacity={0.22} />
          <Stop offset={1} stopColor={SKY_COLORS.sunGlow} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Circle cx={x} cy={y} r={radius * 3.5} fill={`url(#${gradientId})`} />
      <Circle cx={x} cy={y} r={radius} fill={SKY_COLORS.sun} />
    </>
  );
}
