import { Switch } from 'heroui-native/switch';
import { View } from 'react-native';

import { ListRow, type ListRowProps } from './ListRow';

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'description' | 'icon'> {
  isSelected: boolean;
  onChange: (isSelected: boolean) => void;
}

/** The whole row is the control; the switch only displays the state. */
export function SwitchRow({ isSelected, onChange, ...props }: SwitchRowProps) {
  return (
    <ListRow
      {...props}
      role="switch"
      aria-checked={isSelected}
      onPress={() => onChange(!isSelected)}
      value={
        <View aria-hidden className="pointer-events-none">
          <Switch isSelected={isSelected} role="img" tabIndex={-1} />
        </View>
      }
    />
  );
}
