import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useTheme } from '@/contexts/useTheme';

import { DenseText, Text } from './Text';

// With large text, the label moves above the cells and the cells share the full width.

interface TableHeaderProps {
  /** Fills the label column. */
  title?: ReactNode;
  columnNames: string[];
  columnWidth: number;
}

export function TableHeader({ title, columnNames, columnWidth }: TableHeaderProps) {
  const { isLargeText } = useTheme();
  return (
    <View className={isLargeText ? 'gap-1' : 'flex-row items-center'}>
      <View className="grow">{title}</View>
      <View aria-hidden className="flex-row">
        {columnNames.map((name, index) => (
          <DenseText
            key={index}
            size={12}
            numberOfLines={1}
            className="pl-1 text-right font-medium text-muted"
            style={isLargeText ? { flex: 1 } : { width: columnWidth }}
          >
            {name}
          </DenseText>
        ))}
      </View>
    </View>
  );
}

interface TableRowProps {
  symbol: ReactNode;
  label: string;
  cells: string[];
  columnWidth: number;
  spokenLabel: string;
  isLastCellBold?: boolean;
}

export function TableRow({
  symbol,
  label,
  cells,
  columnWidth,
  spokenLabel,
  isLastCellBold = false,
}: TableRowProps) {
  const { isLargeText } = useTheme();
  return (
    <View
      accessible
      role="group"
      aria-label={spokenLabel}
      className={isLargeText ? '' : 'flex-row items-center'}
    >
      <View className="grow flex-row items-center gap-2">
        {symbol}
        <Text className="text-sm xs:text-base">{label}</Text>
      </View>
      <View className="flex-row">
        {cells.map((cell, index) => (
          <Text
            key={index}
            className={`text-right text-sm tabular-nums ${isLastCellBold && index === cells.length - 1 ? 'font-bold' : 'font-medium'}`}
            style={isLargeText ? { flex: 1 } : { width: columnWidth }}
          >
            {cell}
          </Text>
        ))}
      </View>
    </View>
  );
}
