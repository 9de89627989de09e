import Languages from 'lucide-react-native/icons/languages';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LinkRow } from '@/components/list/ListRow';
import { ListSection } from '@/components/list/ListSection';
import { SegmentedControl } from '@/components/SegmentedControl';
import { APPEARANCES } from '@/domain/settings';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useSettings } from '@/hooks/useSettings';

import { LanguageSheet } from './Language.sheet';
import { PalettePicker } from './PalettePicker';

export function AppearanceSection() {
  const { t } = useTranslation();
  const { settings, changeSettings } = useSettings();
  const languageSheet = useDisclosure();

  return (
    <>
      <ListSection caption={t('settings.appearance')}>
        <View className="p-3">
          <SegmentedControl
            label={t('settings.appearance')}
            values={APPEARANCES}
            selectedValue={settings.appearance}
            onSelect={(appearance) => changeSettings({ appearance })}
            getLabel={(value) => t(`settings.appearances.${value}`)}
          />
        </View>
        <PalettePicker />
        <LinkRow
          icon={Languages}
          title={t('settings.language')}
          description={t(`settings.languages.${settings.language}`)}
          onPress={languageSheet.open}
        />
      </ListSection>
      <LanguageSheet disclosure={languageSheet} />
    </>
  );
}
