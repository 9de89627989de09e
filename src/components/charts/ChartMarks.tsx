import { Circle, Line } from 'react-native-svg';

import { useTheme } from '@/contexts/useTheme';
import { convertValueToY, type Plot } from '@/lib/charts/plot';

export function ReferenceLine({ plot }: { plot: Plot }) {
  const { colors } = useTheme();
  const y = convertValueToY(0, plot);
  return (
    <Line
      x1={0}
      x2={plot.width}
      y1={y}
      y2={y}
      stroke={colors.muted}
      strokeOpacity={0.6}
      strokeDasharray={[4, 4]}
    />
  );
}

interface PointMarkProps {
  x: number;
  y: number;
  color: string;
  shape: 'dot' | 'ring';
  radius?: number;
}

export function PointMark({ x, y, color, shape, radius = 4.5 }: PointMarkProps) {
  const { colors } = useTheme();
  const isDot = shape === 'dot';
  return (
    <Circle
      cx={x}
      cy={y}
      r={isDot ? radius + 1 : radius}
      strokeWidth={2}
      fill={isDot ? color : colors.surface}
      stroke={isDot ? colors.surface : color}
    />
  );
}
