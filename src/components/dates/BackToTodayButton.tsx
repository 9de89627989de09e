import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useClock } from '@/contexts/useClock';
import type { DateSelection } from '@/hooks/useSelectedDate';

import { ChipButton } from '../ChipButton';

/** Renders nothing while today is selected. */
export function BackToTodayButton({ selection }: { selection: DateSelection }) {
  const { t } = useTranslation();
  const { today } = useClock();
  if (selection.date === today) return null;
  return (
    <View className="-my-2 items-center">
      <ChipButton
        label={t('dates.backToToday')}
        icon={Undo2}
        onPress={() => selection.selectDate(today)}
      />
    </View>
  );
}
