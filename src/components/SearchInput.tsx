import { SearchField } from 'heroui-native/search-field';
import { useTranslation } from 'react-i18next';

interface SearchInputProps {
  label: string;
  value: string;
  onChange: (value: string) => void;
}

export function SearchInput({ label, value, onChange }: SearchInputProps) {
  const { t } = useTranslation();
  return (
    <SearchField value={value} onChange={onChange}>
      <SearchField.Group>
        <SearchField.SearchIcon />
        <SearchField.Input
          role="searchbox"
          accessibilityLabel={label}
          placeholder={label}
          autoCorrect={false}
          returnKeyType="search"
          className="min-w-0 border-[1.5px] border-border text-[length:var(--text-base)] focus:border-accent"
        />
        <SearchField.ClearButton accessibilityLabel={t('actions.clearSearch')} hitSlop={12} />
      </SearchField.Group>
    </SearchField>
  );
}
