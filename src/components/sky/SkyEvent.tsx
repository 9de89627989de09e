import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { SKY_COLORS } from '@/theme/skyColors';

import { Caption, Text } from '../Text';

interface SkyEventProps {
  icon: LucideIcon;
  label: string;
  time: string;
  note?: string;
}

export function SkyEvent({ icon: Icon, label, time, note }: SkyEventProps) {
  return (
    <View
      accessible
      role="group"
      aria-label={`${label} ${note ?? time}`}
      className="max-w-full flex-row items-center gap-2"
    >
      <Icon size={22} color={SKY_COLORS.text} />
      <View className="shrink">
        <Text className="font-bold text-xl text-white tabular-nums">{time}</Text>
        <Caption className="text-xs text-white/90">{label}</Caption>
        {note && <Caption className="text-xs text-white/90">{note}</Caption>}
      </View>
    </View>
  );
}

export function SkyEventRow({ children }: PropsWithChildren) {
  return (
    <View className="flex-row flex-wrap items-start justify-between gap-x-2 gap-y-3">
      {children}
    </View>
  );
}
