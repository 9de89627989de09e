import Check from 'lucide-react-native/icons/check';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { Touchable } from './Touchable';

interface ColorSwatchProps extends PropsWithChildren {
  label: string;
  color: string;
  checkmarkColor: string;
  isSelected: boolean;
  onSelect: () => void;
}

export function ColorSwatch({
  label,
  color,
  checkmarkColor,
  isSelected,
  onSelect,
  children,
}: ColorSwatchProps) {
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onSelect}
      className={`size-11 rounded-full border-2 p-0.5 ${isSelected ? 'border-accent' : 'border-transparent'}`}
    >
      <View
        className="flex-1 items-center justify-center overflow-hidden rounded-full border border-foreground/20"
        style={{ backgroundColor: color }}
      >
        {children ?? (isSelected && <Check size={18} strokeWidth={3} color={checkmarkColor} />)}
      </View>
    </Touchable>
  );
}
