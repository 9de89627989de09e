import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import { useAppData } from '@/contexts/useAppData';
import type { Profile } from '@/domain/profile';
import type { Disclosure } from '@/hooks/useDisclosure';
import { createSearchKey } from '@/lib/searchKey';

import { RowGroup, RowSeparator } from '../list/ListSection';
import { SearchInput } from '../SearchInput';
import { Sheet, SheetFrame } from '../Sheet';
import { Caption } from '../Text';
import { ProfileChoiceRow } from './ProfileChoiceRow';

interface ProfilePickerSheetProps {
  title: string;
  disclosure: Disclosure;
  selectedProfileId: string | null;
  /** Adds the "Active profile" option, which selects null. */
  hasActiveOption?: boolean;
  onSelect: (profileId: string | null) => void;
  action?: ReactNode;
}

/** Longer lists are virtualized and have a search field. */
const SHORT_LIST_LENGTH = 5;

function filterProfiles(profiles: Profile[], query: string): Profile[] {
  const searchKey = createSearchKey(query);
  return profiles.filter(({ name }) => createSearchKey(name).includes(searchKey));
}

export function ProfilePickerSheet({
  title,
  disclosure,
  selectedProfileId,
  hasActiveOption = false,
  onSelect,
  action,
}: ProfilePickerSheetProps) {
  const { t } = useTranslation();
  const { profiles } = useAppData();
  const listRef = useRef<FlatList<Profile | null>>(null);
  const [query, setQuery] = useState('');
  const { close } = disclosure;
  const options = hasActiveOption ? [null, ...profiles] : profiles;

  const selectProfile = (profileId: string | null) => {
    onSelect(profileId);
    setQuery('');
    close();
  };

  const renderOption = (profile: Profile | null) => (
    <ProfileChoiceRow
      key={profile?.id ?? ''}
      profile={profile}
      isSelected={(profile?.id ?? null) === selectedProfileId}
      onSelect={selectProfile}
    />
  );

  if (options.length <= SHORT_LIST_LENGTH) {
    return (
      <Sheet title={title} disclosure={disclosure}>
        <RowGroup variant="secondary">{options.map(renderOption)}</RowGroup>
        {action}
      </Sheet>
    );
  }

  return (
    <SheetFrame title={title} disclosure={disclosure} scrollableRef={listRef}>
      <View className="gap-3 px-4 pb-2">
        {action}
        <SearchInput label={t('profiles.search')} value={query} onChange={setQuery} />
      </View>
      <FlatList
        ref={listRef}
        data={query === '' ? options : filterProfiles(profiles, query)}
        keyExtractor={(profile) => profile?.id ?? ''}
        renderItem={({ item }) => renderOption(item)}
        ItemSeparatorComponent={RowSeparator}
        ListEmptyComponent={<Caption className="p-6 text-center">{t('profiles.noMatch')}</Caption>}
        keyboardShouldPersistTaps="handled"
        windowSize={3}
      />
    </SheetFrame>
  );
}
