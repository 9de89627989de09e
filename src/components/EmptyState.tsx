import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { useTheme } from '@/contexts/useTheme';

import { DenseText, Text } from './Text';

interface EmptyStateProps extends PropsWithChildren {
  icon?: LucideIcon;
  title?: string;
  message: string;
}

/** A centred explanation. `children` are its actions. */
export function EmptyState({ icon: Icon, title, message, children }: EmptyStateProps) {
  const { colors } = useTheme();
  return (
    <View className="grow items-center justify-center gap-5 py-4">
      {Icon && (
        <View className="size-20 items-center justify-center rounded-full bg-accent-soft">
          <Icon size={34} color={colors.accent} />
        </View>
      )}
      <View className="gap-2 self-stretch px-2">
        {title && (
          <DenseText role="heading" size={26} className="text-center font-bold">
            {title}
          </DenseText>
        )}
        <Text className="text-center text-muted">{message}</Text>
      </View>
      {children}
    </View>
  );
}
