import { Card } from 'heroui-native/card';
import { cn } from 'heroui-native/utils';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { useTheme } from '@/contexts/useTheme';

import { AppearingView } from './AppearingView';
import { Caption, DenseText, Title } from './Text';

export function ContentCard({ className, children }: PropsWithChildren<{ className?: string }>) {
  return (
    <AppearingView>
      <Card className={cn('gap-4', className)}>{children}</Card>
    </AppearingView>
  );
}

interface CardHeaderProps extends PropsWithChildren {
  title: string;
  caption?: string;
}

/** `children` go at the end of the row, or below it with large text. */
export function CardHeader({ title, caption, children }: CardHeaderProps) {
  const { isLargeText } = useTheme();
  return (
    <View className={isLargeText ? 'items-start gap-2' : 'flex-row items-center gap-3'}>
      <View className={isLargeText ? 'self-stretch' : 'flex-1'}>
        <Title>{title}</Title>
        {caption && <Caption>{caption}</Caption>}
      </View>
      {children}
    </View>
  );
}

export function CardValue({ children }: { children: string }) {
  return (
    <DenseText size={28} className="font-bold tabular-nums">
      {children}
    </DenseText>
  );
}
