import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { InlineError } from './InlineError';
import { PillButton } from './PillButton';

export function SaveFooter({ hasFailed, onSave }: { hasFailed: boolean; onSave: () => void }) {
  const { t } = useTranslation();
  const saveForm = () => {
    // The keyboard could cover the field errors.
    Keyboard.dismiss();
    onSave();
  };

  return (
    <>
      {hasFailed && <InlineError message={t('errors.write')} />}
      <PillButton label={t('actions.save')} onPress={saveForm} />
    </>
  );
}
