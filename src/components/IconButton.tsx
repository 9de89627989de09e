import type { LucideIcon } from 'lucide-react-native';

import { useTheme } from '@/contexts/useTheme';

import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  isDisabled?: boolean;
}

export function IconButton({ icon: Icon, label, onPress, isDisabled = false }: IconButtonProps) {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      className={`size-11 items-center justify-center rounded-full bg-default ${isDisabled ? 'opacity-40' : ''}`}
    >
      <Icon size={20} color={colors.foreground} />
    </Touchable>
  );
}
