import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ColorSwatch } from '@/components/ColorSwatch';
import { SectionCaption } from '@/components/list/ListSection';
import { WIDGET_THEMES, type WidgetTheme } from '@/domain/widgetConfig';
import { getWidgetColors } from '@/theme/widgetThemes';

interface ThemePickerProps {
  selectedTheme: WidgetTheme;
  onSelect: (theme: WidgetTheme) => void;
}

export function ThemePicker({ selectedTheme, onSelect }: ThemePickerProps) {
  const { t } = useTranslation();
  const darkHalf = (
    <View
      className="h-full w-1/2 self-end"
      style={{ backgroundColor: getWidgetColors('system', 'dark').background }}
    />
  );

  return (
    <View>
      <SectionCaption>{`${t('widget.color')} · ${t(`widget.themes.${selectedTheme}`)}`}</SectionCaption>
      <View
        role="radiogroup"
        aria-label={t('widget.color')}
        className="max-w-100 flex-row justify-between"
      >
        {WIDGET_THEMES.map((theme) => {
          const { background, text } = getWidgetColors(theme, 'light');
          return (
            <ColorSwatch
              key={theme}
              label={t(`widget.themes.${theme}`)}
              color={background}
              checkmarkColor={text}
              isSelected={theme === selectedTheme}
              onSelect={() => onSelect(theme)}
            >
              {theme === 'system' ? darkHalf : null}
            </ColorSwatch>
          );
        })}
      </View>
    </View>
  );
}
