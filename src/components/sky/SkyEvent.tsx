import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { joinParts } from '@/lib/descriptions';
import { SKY_COLORS } from '@/theme/skyColors';

import { Caption, Text } from '../Text';

interface SkyEventProps {
  icon: LucideIcon;
  label: string;
  time: string;
  note: string | null;
}

export function SkyEvent({ icon: Icon, label, time, note }: SkyEventProps) {
  return (
    <View
      accessible
      role="group"
      aria-label={joinParts([`${label} ${time}`, note])}
      className="max-w-full flex-row gap-2"
    >
      <View className="pt-0.5">
        <Icon size={22} color={SKY_COLORS.text} />
      </View>
      <View className="shrink">
        <Text className="font-bold text-lg text-white tabular-nums xs:text-xl">{time}</Text>
        <Caption className="text-xs text-white/90">{label}</Caption>
        {note && <Caption className="text-xs text-white/90">{note}</Caption>}
      </View>
    </View>
  );
}

export function SkyEventRow({ children }: PropsWithChildren) {
  return (
    <View className="flex-row flex-wrap items-start justify-between gap-x-1 gap-y-3">
      {children}
    </View>
  );
}
