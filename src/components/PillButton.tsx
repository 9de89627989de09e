import { Button } from 'heroui-native/button';
import type { LucideIcon } from 'lucide-react-native';

import { useTheme } from '@/contexts/useTheme';

interface PillButtonProps {
  label: string;
  onPress: () => void;
  variant?: 'primary' | 'tertiary' | 'danger' | 'danger-soft';
  icon?: LucideIcon;
}

/** A full-width button that grows with its label. */
export function PillButton({ label, onPress, variant = 'primary', icon: Icon }: PillButtonProps) {
  const { colors } = useTheme();
  return (
    <Button variant={variant} onPress={onPress} className="h-auto min-h-13 self-stretch py-3">
      {Icon && (
        <Icon size={20} color={variant === 'primary' ? colors.onAccent : colors.foreground} />
      )}
      <Button.Label className="shrink text-center">{label}</Button.Label>
    </Button>
  );
}
