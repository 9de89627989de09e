import { cn } from 'heroui-native/utils';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { RowSeparator } from './ListSection';

/** Gives the rows of a FlatList the look of one `RowGroup`. */
export function VirtualRow({
  index,
  rowCount,
  children,
}: PropsWithChildren<{ index: number; rowCount: number }>) {
  return (
    <View
      className={cn(
        'bg-surface',
        index === 0 && 'rounded-t-3xl',
        index === rowCount - 1 && 'rounded-b-3xl',
      )}
    >
      {index > 0 && <RowSeparator />}
      {children}
    </View>
  );
}

/** The space between the cards of a FlatList. With a `gap` style, the list can render every item. */
export function CardSeparator() {
  return <View className="h-3" />;
}
