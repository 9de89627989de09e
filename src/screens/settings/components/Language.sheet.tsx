import { useTranslation } from 'react-i18next';

import { ChoiceRow } from '@/components/list/ListRow';
import { RowGroup } from '@/components/list/ListSection';
import { Sheet } from '@/components/Sheet';
import { LANGUAGE_SETTINGS, type Settings } from '@/domain/settings';
import type { Disclosure } from '@/hooks/useDisclosure';
import { useSettings } from '@/hooks/useSettings';

export function LanguageSheet({ disclosure }: { disclosure: Disclosure }) {
  const { t } = useTranslation();
  const { settings, changeSettings } = useSettings();

  const selectLanguage = (language: Settings['language']) => {
    changeSettings({ language });
    disclosure.close();
  };

  return (
    <Sheet title={t('settings.language')} disclosure={disclosure}>
      <RowGroup variant="secondary">
        {LANGUAGE_SETTINGS.map((language) => (
          <ChoiceRow
            key={language}
            title={t(`settings.languages.${language}`)}
            isSelected={language === settings.language}
            onPress={() => selectLanguage(language)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
