import { StyleSheet, View } from 'react-native';
import { useAnimatedProps } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { AnimatedPath } from '@/components/charts/AnimatedPath';
import { useAnimatedNumber } from '@/components/charts/useAnimatedNumber';
import { DenseText } from '@/components/Text';
import { useTheme } from '@/contexts/useTheme';
import { FULL_TURN_RADIANS } from '@/domain/math';
import { buildArcPath } from '@/lib/charts/arcPath';
import { formatPercent } from '@/lib/numberFormat';

const RADIUS = 100;
const SWEEP_ANGLE = 0.75 * FULL_TURN_RADIANS;
const START_ANGLE = -SWEEP_ANGLE / 2;
const ARC_PROPS = { fill: 'none', strokeWidth: 16, strokeLinecap: 'round' } as const;

export function MatchGauge({ label, percent }: { label: string; percent: number }) {
  const { colors, seriesColors } = useTheme();
  const animatedPercent = useAnimatedNumber(percent);
  const animatedProps = useAnimatedProps(() => ({
    d: buildArcPath(RADIUS, START_ANGLE, START_ANGLE + (SWEEP_ANGLE * animatedPercent.get()) / 100),
  }));

  return (
    <View
      accessible
      role="img"
      aria-label={`${label} ${formatPercent(percent)}`}
      className="-mb-7 size-55 items-center justify-center self-center"
    >
      <Svg width="100%" height="100%" viewBox="-110 -110 220 220" style={StyleSheet.absoluteFill}>
        <Path
          d={buildArcPath(RADIUS, START_ANGLE, -START_ANGLE)}
          stroke={colors.border}
          {...ARC_PROPS}
        />
        <AnimatedPath animatedProps={animatedProps} stroke={seriesColors.average} {...ARC_PROPS} />
      </Svg>
      <DenseText size={42} className="font-bold tracking-tight tabular-nums">
        {formatPercent(percent)}
      </DenseText>
      <DenseText size={14} className="text-muted">
        {label}
      </DenseText>
    </View>
  );
}
