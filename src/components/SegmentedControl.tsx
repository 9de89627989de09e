import { Tabs } from 'heroui-native/tabs';

import { DenseText } from './Text';

interface SegmentedControlProps<Value> {
  label: string;
  values: readonly Value[];
  /** Null selects no segment. */
  selectedValue: Value | null;
  onSelect: (value: Value) => void;
  getLabel: (value: Value) => string;
  /** For abbreviated labels. */
  getSpokenLabel?: (value: Value) => string;
}

export function SegmentedControl<Value extends string | number>({
  label,
  values,
  selectedValue,
  onSelect,
  getLabel,
  getSpokenLabel,
}: SegmentedControlProps<Value>) {
  const selectTab = (tabValue: string) => {
    const value = values.find((candidate) => String(candidate) === tabValue);
    if (value !== undefined) onSelect(value);
  };

  return (
    <Tabs value={String(selectedValue)} onValueChange={selectTab}>
      <Tabs.List aria-label={label} className="gap-0 self-stretch">
        {selectedValue !== null && <Tabs.Indicator />}
        {values.map((value) => (
          <Tabs.Trigger
            key={value}
            value={String(value)}
            className="min-h-11 min-w-11 grow px-0 active:opacity-60"
          >
            <DenseText
              aria-label={getSpokenLabel?.(value)}
              size={14}
              className={`font-medium ${value === selectedValue ? '' : 'text-muted'}`}
            >
              {getLabel(value)}
            </DenseText>
          </Tabs.Trigger>
        ))}
      </Tabs.List>
    </Tabs>
  );
}
