import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { MoonImage } from '@/components/sky/MoonImage';
import { SunGlow } from '@/components/sky/SunGlow';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { SEASCAPE_COLORS, SKY_COLORS } from '@/theme/skyColors';

// prettier-ignore
const STARS = [
  [34, 58], [78, 132], [104, 30], [152, 88], [206, 40], [228, 128], [326, 150], [22, 170], [286, 182],
] as const;

/** A lower illustration is cropped to the waves and has no room for the moon. */
const MINIMUM_HEIGHT_WITH_MOON = 190;

export function SeascapeIllustration() {
  const { height, onLayout } = useLayoutSize();
  return (
    <View
      aria-hidden
      onLayout={onLayout}
      className="max-h-90 min-h-28 grow-[12] overflow-hidden rounded-3xl"
    >
      <LinearGradient colors={SEASCAPE_COLORS.sky} style={StyleSheet.absoluteFill} />
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 360 360"
        preserveAspectRatio="xMidYMax slice"
        style={StyleSheet.absoluteFill}
      >
        {STARS.map(([x, y], index) => (
          <Circle
            key={x}
            cx={x}
            cy={y}
            r={index % 2 ? 1 : 1.5}
            fill={SKY_COLORS.text}
            opacity={0.7}
          />
        ))}
        <SunGlow x={140} y={268} radius={42} />
        <Path
          d="M0 280C50 246 90 268 130 286S210 280 250 268S330 270 360 284V360H0Z"
          fill={SEASCAPE_COLORS.farWave}
        />
        <Path
          d="M0 296C40 318 90 316 130 300S210 280 255 298S330 312 360 296V360H0Z"
          fill={SEASCAPE_COLORS.nearWave}
        />
        <Path d="M0 330C60 308 110 320 170 336S290 340 360 322V360H0Z" fill={SKY_COLORS.sea} />
      </Svg>
      <View className="absolute top-6 right-7">
        {height >= MINIMUM_HEIGHT_WITH_MOON && <MoonImage phaseName="waxingCrescent" size={48} />}
      </View>
    </View>
  );
}
