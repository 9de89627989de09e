import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';

import { IconButton } from './IconButton';
import { DenseText } from './Text';

interface StepperProps {
  title: string;
  caption: string;
  previousLabel: string;
  nextLabel: string;
  isFirst: boolean;
  isLast: boolean;
  onStep: (direction: -1 | 1) => void;
}

export function Stepper({
  title,
  caption,
  previousLabel,
  nextLabel,
  isFirst,
  isLast,
  onStep,
}: StepperProps) {
  return (
    <View className="flex-row items-center gap-2">
      <IconButton
        icon={ChevronLeft}
        label={previousLabel}
        isDisabled={isFirst}
        onPress={() => onStep(-1)}
      />
      <View aria-live="polite" className="flex-1">
        <DenseText role="heading" size={16} className="text-center font-bold">
          {title}
        </DenseText>
        <DenseText size={13} className="text-center text-muted">
          {caption}
        </DenseText>
      </View>
      <IconButton
        icon={ChevronRight}
        label={nextLabel}
        isDisabled={isLast}
        onPress={() => onStep(1)}
      />
    </View>
  );
}
