import { View } from 'react-native';

import { Text } from './Text';

export function InlineError({ message }: { message: string }) {
  return (
    <View
      accessible
      role="alert"
      aria-live="polite"
      className="rounded-2xl bg-danger-soft px-4 py-3"
    >
      <Text className="text-sm text-danger-soft-foreground">{message}</Text>
    </View>
  );
}
