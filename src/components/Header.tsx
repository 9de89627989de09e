import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from './IconButton';
import { DenseText } from './Text';

export interface HeaderProps {
  title: string;
  /** A root screen has a large title and no back button. */
  isRoot?: boolean;
  actions?: ReactNode;
}

function BackButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton icon={ChevronLeft} label={t('actions.back')} onPress={() => navigation.goBack()} />
  );
}

export function Header({ title, isRoot = false, actions }: HeaderProps) {
  const insets = useSafeAreaInsets();
  return (
    <View className="rounded-b-3xl bg-surface" style={{ paddingTop: insets.top }}>
      <View className="min-h-18 w-full max-w-160 flex-row items-center gap-2 self-center px-4 py-3">
        {!isRoot && <BackButton />}
        <DenseText
          role="heading"
          size={isRoot ? 30 : 22}
          className="flex-1 pl-1 font-bold tracking-tight"
        >
          {title}
        </DenseText>
        {actions}
      </View>
    </View>
  );
}
