import Blend from 'lucide-react-native/icons/blend';
import Moon from 'lucide-react-native/icons/moon';
import MoonStar from 'lucide-react-native/icons/moon-star';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Tag from 'lucide-react-native/icons/tag';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { RhythmKey } from '@/domain/rhythms';
import { getAvailableRhythmKeys } from '@/domain/settings';
import { useSettings } from '@/hooks/useSettings';

import { RowGroup } from './list/ListSection';
import { SwitchRow } from './list/SwitchRow';
import { SeriesIcon } from './rhythms/SeriesIcon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const DISPLAY_OPTIONS = {
  showDailyValues: { icon: Tag, titleKey: 'chart.dailyValues' },
  showMoonLine: { icon: Moon, titleKey: 'chart.moonLine' },
  showLunarValues: { icon: MoonStar, titleKey: 'chart.lunarValues' },
  showSecondary: { icon: Sparkles, titleKey: 'rhythmKinds.secondary' },
  showComposite: { icon: Blend, titleKey: 'rhythmKinds.composite' },
} as const;

export function DisplayOptionRow({ settingKey }: { settingKey: keyof typeof DISPLAY_OPTIONS }) {
  const { t } = useTranslation();
  const { settings, changeSettings } = useSettings();
  const { icon, titleKey } = DISPLAY_OPTIONS[settingKey];
  return (
    <SwitchRow
      icon={icon}
      title={t(titleKey)}
      isSelected={settings[settingKey]}
      onChange={(isSelected) => changeSettings({ [settingKey]: isSelected })}
    />
  );
}

function RhythmToggle({ rhythmKey }: { rhythmKey: RhythmKey }) {
  const { t } = useTranslation();
  const { settings, changeSettings } = useSettings();
  const isVisible = !settings.hiddenRhythms.includes(rhythmKey);

  const toggleRhythm = () => {
    const otherHiddenKeys = settings.hiddenRhythms.filter((key) => key !== rhythmKey);
    changeSettings({
      hiddenRhythms: isVisible ? [...otherHiddenKeys, rhythmKey] : otherHiddenKeys,
    });
  };

  return (
    <Touchable
      role="checkbox"
      aria-checked={isVisible}
      onPress={toggleRhythm}
      className={`grow flex-row items-center justify-center gap-1 rounded-full border px-2 ${isVisible ? 'border-accent/50 bg-accent-soft' : 'border-dashed border-separator'}`}
    >
      <SeriesIcon seriesKey={rhythmKey} size={16} />
      <Text className={`font-medium text-sm ${isVisible ? '' : 'text-muted line-through'}`}>
        {t(`series.${rhythmKey}`)}
      </Text>
    </Touchable>
  );
}

/** The chart's display settings, shown in its options sheet and in Settings. */
export function ChartOptions({ variant }: { variant?: 'secondary' }) {
  const { t } = useTranslation();
  const { settings } = useSettings();

  return (
    <RowGroup variant={variant}>
      <DisplayOptionRow settingKey="showDailyValues" />
      <DisplayOptionRow settingKey="showMoonLine" />
      <DisplayOptionRow settingKey="showLunarValues" />
      <DisplayOptionRow settingKey="showSecondary" />
      <DisplayOptionRow settingKey="showComposite" />
      <View className="gap-3 p-4">
        <Text className="font-medium">{t('chart.visibleRhythms')}</Text>
        <View className="flex-row flex-wrap gap-2">
          {getAvailableRhythmKeys(settings).map((key) => (
            <RhythmToggle key={key} rhythmKey={key} />
          ))}
        </View>
      </View>
    </RowGroup>
  );
}
