import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { useTheme } from '@/contexts/useTheme';

import { DenseText } from './Text';
import { Touchable } from './Touchable';

interface ChipButtonProps {
  label: string;
  icon?: LucideIcon;
  onPress: () => void;
}

/** A small accent pill inside a full-size touch target. */
export function ChipButton({ label, icon: Icon, onPress }: ChipButtonProps) {
  const { colors } = useTheme();
  return (
    <Touchable onPress={onPress} className="justify-center">
      <View className="flex-row items-center gap-1 rounded-full bg-accent-soft px-3.5 py-2">
        <DenseText size={13} className="font-medium text-accent-soft-foreground">
          {label}
        </DenseText>
        {Icon && <Icon size={15} color={colors.accent} />}
      </View>
    </Touchable>
  );
}
