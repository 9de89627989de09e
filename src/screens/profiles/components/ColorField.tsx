import Ban from 'lucide-react-native/icons/ban';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ColorSwatch } from '@/components/ColorSwatch';
import { FormLabel } from '@/components/FormInput';
import { useTheme } from '@/contexts/useTheme';
import { PROFILE_CHECKMARK_COLOR, PROFILE_COLORS } from '@/theme/profileColors';

interface ColorFieldProps {
  selectedColor: string | null;
  onChange: (color: string | null) => void;
}

export function ColorField({ selectedColor, onChange }: ColorFieldProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <View className="gap-1.5">
      <FormLabel label={t('editor.color')} isOptional />
      <View
        role="radiogroup"
        aria-label={t('editor.color')}
        className="-mx-2.5 max-w-100 flex-row justify-between xs:mx-0"
      >
        <ColorSwatch
          label={t('editor.colors.none')}
          color={colors.surface}
          checkmarkColor={colors.foreground}
          isSelected={selectedColor === null}
          onSelect={() => onChange(null)}
        >
          <Ban size={18} color={colors.muted} />
        </ColorSwatch>
        {PROFILE_COLORS.map(({ name, color }) => (
          <ColorSwatch
            key={name}
            label={t(`editor.colors.${name}`)}
            color={color}
            checkmarkColor={PROFILE_CHECKMARK_COLOR}
            isSelected={selectedColor?.toLowerCase() === color}
            onSelect={() => onChange(color)}
          />
        ))}
      </View>
    </View>
  );
}
