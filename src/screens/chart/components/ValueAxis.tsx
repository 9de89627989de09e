import { View } from 'react-native';

import { DenseText } from '@/components/Text';
import { useTheme } from '@/contexts/useTheme';
import { convertValueToY, type Plot } from '@/lib/charts/plot';
import { formatValue } from '@/lib/numberFormat';

const AXIS_VALUES = [100, 50, 0, -50, -100];
const AXIS_WIDTH = 34;

export function ValueAxis({ plot }: { plot: Plot }) {
  const { denseFontScale } = useTheme();
  return (
    <View style={{ width: AXIS_WIDTH * denseFontScale }}>
      {plot.height > 0 &&
        AXIS_VALUES.map((value) => (
          <View
            key={value}
            className="absolute right-1.5 -mt-2.5 h-5 justify-center"
            style={{ top: convertValueToY(value, plot) }}
          >
            <DenseText size={10} className="text-muted tabular-nums">
              {formatValue(value)}
            </DenseText>
          </View>
        ))}
    </View>
  );
}
