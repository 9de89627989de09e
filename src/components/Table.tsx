import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { useTheme } from '@/contexts/useTheme';

import { DenseText, Text } from './Text';

/** A label column beside the cells, or above them with large text. */
function RowLayout({ label, children }: PropsWithChildren<{ label: ReactNode }>) {
  const { isLargeText } = useTheme();
  return (
    <View className={isLargeText ? '' : 'flex-row items-center'}>
      <View className={`flex-row items-center gap-2 ${isLargeText ? '' : 'w-[43%]'}`}>{label}</View>
      <View className={`flex-row ${isLargeText ? '' : 'flex-1'}`}>{children}</View>
    </View>
  );
}

export function TableHeader({ title, columnNames }: { title?: ReactNode; columnNames: string[] }) {
  return (
    <RowLayout label={title}>
      {columnNames.map((name, index) => (
        <DenseText
          key={index}
          aria-hidden
          size={12}
          numberOfLines={1}
          className="flex-1 pl-1 text-right font-medium text-muted"
        >
          {name}
        </DenseText>
      ))}
    </RowLayout>
  );
}

interface TableRowProps {
  symbol: ReactNode;
  label: string;
  cells: string[];
  spokenLabel: string;
  isLastCellBold?: boolean;
}

export function TableRow({
  symbol,
  label,
  cells,
  spokenLabel,
  isLastCellBold = false,
}: TableRowProps) {
  const { isLargeText } = useTheme();
  return (
    <View accessible role="group" aria-label={spokenLabel}>
      <RowLayout
        label={
          <>
            {symbol}
            <Text className="text-sm xs:text-base">{label}</Text>
          </>
        }
      >
        {cells.map((cell, index) => (
          <Text
            key={index}
            className={`flex-1 text-right tabular-nums ${isLargeText ? 'text-xs' : 'text-sm'} ${isLastCellBold && index === cells.length - 1 ? 'font-bold' : 'font-medium'}`}
          >
            {cell}
          </Text>
        ))}
      </RowLayout>
    </View>
  );
}
