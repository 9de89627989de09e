import { cn } from 'heroui-native/utils';
import { Pressable, type PressableProps } from 'react-native';

/** An unstyled button with the minimum touch height and press feedback. */
export function Touchable({ className, ...props }: PressableProps) {
  return (
    <Pressable role="button" className={cn('min-h-11 active:opacity-60', className)} {...props} />
  );
}
