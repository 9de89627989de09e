import { ListGroup } from 'heroui-native/list-group';
import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import type { PressableProps } from 'react-native';

import { useTheme } from '@/contexts/useTheme';

import { Text } from '../Text';

export interface ListRowProps extends Pick<PressableProps, 'role' | 'aria-checked'> {
  title: string;
  description?: string;
  /** Shown at the end of the row, or below the title with large text. */
  value?: string | ReactElement;
  /** With large text, `icon` and `prefix` give their space to the title. */
  icon?: LucideIcon;
  prefix?: ReactNode;
  /** Identifies the row in a chart, so it stays with large text. */
  legendSymbol?: ReactNode;
  suffix?: ReactNode;
  onPress?: () => void;
}

export function ListRow({
  title,
  description,
  value,
  icon: Icon,
  prefix,
  legendSymbol,
  suffix,
  onPress,
  ...accessibilityProps
}: ListRowProps) {
  const { colors, isLargeText } = useTheme();
  const valueElement =
    typeof value === 'string' ? <Text className="font-medium tabular-nums">{value}</Text> : value;

  return (
    <ListGroup.Item
      role={onPress && 'button'}
      focusable={onPress !== undefined}
      onPress={onPress}
      className={`min-h-14 py-3 ${onPress ? 'active:opacity-60' : ''}`}
      {...accessibilityProps}
    >
      {Icon && !isLargeText && <Icon size={20} color={colors.foreground} />}
      {!isLargeText && prefix}
      {legendSymbol}
      <ListGroup.ItemContent>
        <ListGroup.ItemTitle>{title}</ListGroup.ItemTitle>
        {description && <ListGroup.ItemDescription>{description}</ListGroup.ItemDescription>}
        {isLargeText && valueElement}
      </ListGroup.ItemContent>
      {!isLargeText && valueElement}
      {suffix}
    </ListGroup.Item>
  );
}

/** A row that opens a screen, sheet or dialog. */
export function LinkRow(props: ListRowProps & { onPress: () => void }) {
  const { colors } = useTheme();
  return <ListRow {...props} suffix={<ChevronRight size={18} color={colors.muted} />} />;
}

/** One option of a single-choice list. */
export function ChoiceRow({
  isSelected,
  ...props
}: ListRowProps & { isSelected: boolean; onPress: () => void }) {
  const { colors } = useTheme();
  return (
    <ListRow
      {...props}
      role="radio"
      aria-checked={isSelected}
      suffix={isSelected && <Check size={20} color={colors.accent} />}
    />
  );
}
