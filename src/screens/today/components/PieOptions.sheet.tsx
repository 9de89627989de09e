import { useTranslation } from 'react-i18next';

import { DisplayOptionRow } from '@/components/ChartOptions';
import { RowGroup } from '@/components/list/ListSection';
import { Sheet } from '@/components/Sheet';
import { Caption } from '@/components/Text';
import type { Disclosure } from '@/hooks/useDisclosure';

export function PieOptionsSheet({ disclosure }: { disclosure: Disclosure }) {
  const { t } = useTranslation();
  return (
    <Sheet title={t('today.options')} disclosure={disclosure}>
      <RowGroup variant="secondary">
        <DisplayOptionRow settingKey="showSecondary" />
        <DisplayOptionRow settingKey="showLunarValues" />
      </RowGroup>
      <Caption className="px-2 pb-2">{t('today.pieExplanation')}</Caption>
    </Sheet>
  );
}
