import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useTranslation } from 'react-i18next';

import { useTheme } from '@/contexts/useTheme';
import type { MeasureKey } from '@/domain/rhythms';
import { useDisclosure } from '@/hooks/useDisclosure';

import { ChoiceRow } from '../list/ListRow';
import { RowGroup } from '../list/ListSection';
import { Sheet } from '../Sheet';
import { DenseText } from '../Text';
import { Touchable } from '../Touchable';
import { SeriesIcon } from './SeriesIcon';

interface MeasureSelectProps<Key> {
  measureKeys: readonly Key[];
  selectedKey: Key;
  onSelect: (key: Key) => void;
}

/** A pill that shows the selected rhythm and opens a sheet to choose another. */
export function MeasureSelect<Key extends MeasureKey>({
  measureKeys,
  selectedKey,
  onSelect,
}: MeasureSelectProps<Key>) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const sheet = useDisclosure();
  const getName = (key: MeasureKey) => t(`series.${key}`);

  const selectKey = (key: Key) => {
    onSelect(key);
    sheet.close();
  };

  return (
    <>
      <Touchable
        aria-label={`${t('finder.rhythm')}: ${getName(selectedKey)}`}
        onPress={sheet.open}
        className="flex-row items-center gap-1.5 rounded-full bg-default px-3"
      >
        <SeriesIcon seriesKey={selectedKey} size={16} />
        <DenseText size={13} className="font-medium">
          {getName(selectedKey)}
        </DenseText>
        <ChevronDown size={16} color={colors.muted} />
      </Touchable>
      <Sheet title={t('finder.rhythm')} disclosure={sheet} heightRatio={0.65}>
        <RowGroup variant="secondary">
          {measureKeys.map((key) => (
            <ChoiceRow
              key={key}
              title={getName(key)}
              prefix={<SeriesIcon seriesKey={key} size={20} />}
              isSelected={key === selectedKey}
              onPress={() => selectKey(key)}
            />
          ))}
        </RowGroup>
      </Sheet>
    </>
  );
}
