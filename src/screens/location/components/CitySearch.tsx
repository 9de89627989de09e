import Earth from 'lucide-react-native/icons/earth';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import { EmptyState } from '@/components/EmptyState';
import { ListRow } from '@/components/list/ListRow';
import { VirtualRow } from '@/components/list/VirtualRow';
import { PillButton } from '@/components/PillButton';
import { SearchInput } from '@/components/SearchInput';
import { useFormatter } from '@/contexts/useFormatter';
import type { City } from '@/domain/city';
import { useContentStyle } from '@/layouts/useContentStyle';
import { findCity } from '@/lib/cityList';
import { searchCities } from '@/lib/citySearch';
import { describeCityArea } from '@/lib/descriptions';

import { CurrentLocation } from './CurrentLocation';

interface CitySearchProps {
  header: ReactNode;
  onSelect: (city: City) => void;
  onEnterCoordinates: () => void;
}

export function CitySearch({ header, onSelect, onEnterCoordinates }: CitySearchProps) {
  const { t } = useTranslation();
  const { language } = useFormatter();
  const contentStyle = useContentStyle({ hasFooter: false });
  const [text, setText] = useState('');
  const query = text.trim();
  const results = searchCities(query, language);

  const selectCity = (cityId: string) => {
    const city = findCity(cityId);
    if (city) onSelect(city);
  };

  return (
    <FlatList
      data={results}
      keyExtractor={(location) => location.id}
      contentContainerStyle={contentStyle}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      windowSize={5}
      ListHeaderComponent={
        <View className="gap-4 pb-4">
          {header}
          <SearchInput label={t('location.search')} value={text} onChange={setText} />
        </View>
      }
      ListEmptyComponent={
        query === '' ? (
          <View className="gap-4">
            <CurrentLocation />
            <EmptyState icon={Earth} message={t('location.searchHint')} />
          </View>
        ) : (
          <View>
            <EmptyState message={t('location.noMatch', { query })}>
              <PillButton label={t('location.enterCoordinates')} onPress={onEnterCoordinates} />
            </EmptyState>
          </View>
        )
      }
      renderItem={({ item: location, index }) => (
        <VirtualRow index={index} rowCount={results.length}>
          <ListRow
            title={location.name}
            description={describeCityArea(location)}
            onPress={() => selectCity(location.id)}
          />
        </VirtualRow>
      )}
    />
  );
}
