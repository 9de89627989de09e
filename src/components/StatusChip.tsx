import { Chip } from 'heroui-native/chip';
import type { ReactNode } from 'react';

interface StatusChipProps {
  label: string;
  /** For an abbreviated label. */
  spokenLabel?: string;
  color?: 'default' | 'accent' | 'warning';
  prefix?: ReactNode;
}

/** A chip that is not a control. */
export function StatusChip({ label, spokenLabel, color = 'default', prefix }: StatusChipProps) {
  return (
    <Chip
      size="sm"
      variant="soft"
      color={color}
      accessible={false}
      tabIndex={-1}
      className="pointer-events-none max-w-full gap-1.5 self-auto px-2.5 py-1"
    >
      {prefix}
      <Chip.Label aria-label={spokenLabel} className="shrink tabular-nums">
        {label}
      </Chip.Label>
    </Chip>
  );
}
