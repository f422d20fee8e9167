import { useNavigation } from '@react-navigation/native';
import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { CatalogEmptyState } from '@/app/screens/catalog/CatalogEmptyState';
import { FilterChips } from '@/app/screens/catalog/FilterChips';
import { Button } from '@/components/Button';
import { SearchField } from '@/components/form/SearchField';
import { IconButton } from '@/components/IconButton';
import { ItemRow } from '@/components/items/ItemRow';
import { List } from '@/components/List';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { filterItems, NO_FILTER } from '@/domain/catalog/catalogFilter';
import type { CatalogItem } from '@/domain/catalog/catalogItem';
import { searchItems } from '@/domain/search/searchItems';
import { useAppSelector } from '@/hooks/useAppStore';
import { useLanguage, useText } from '@/hooks/useLanguage';
import { useSearchIndex } from '@/hooks/useBackgroundIndex';
import { selectCatalogItems } from '@/redux/selectors/catalogSelectors';

const getItemKey = (item: CatalogItem): string => item.id;
const renderItem = ({ item }: { item: CatalogItem }): ReactElement => <ItemRow item={item} />;

export function CatalogScreen(): ReactElement {
  const { catalog: text, tabs } = useText();
  const language = useLanguage();
  const navigation = useNavigation();
  const items = useAppSelector((state) => selectCatalogItems(state, language));
  const searchIndex = useSearchIndex(items);
  const [typedText, setTypedText] = useState('');
  const [filter, setFilter] = useState(NO_FILTER);

  // The field shows a keystroke first. The list follows, once there is an index to search.
  const query = useDeferredValue(searchIndex ? typedText.trim() : '');
  const matches = useMemo(
    () => (searchIndex && query !== '' ? searchItems(searchIndex, query) : items),
    [items, query, searchIndex],
  );
  const visibleItems = useMemo(() => filterItems(matches, filter), [matches, filter]);
  const hiddenCount = query === '' ? 0 : matches.length - visibleItems.length;
  const searchAll = (): void => setFilter(NO_FILTER);

  return (
    <Screen
      isTab
      title={tabs.Catalog}
      headerAccessory={
        <IconButton
          isTinted
          icon="add"
          label={text.addItem}
          onPress={() => navigation.navigate('ItemEditor', {})}
        />
      }
      headerContent={
        <SearchField
          label={text.searchLabel}
          placeholder={text.searchPlaceholder}
          value={typedText}
          onChangeText={setTypedText}
        />
      }
    >
      <FilterChips filter={filter} onChange={setFilter} />
      {hiddenCount > 0 && visibleItems.length > 0 && (
        <View className="px-3 py-1">
          <Notice
            tone="secondary"
            message={text.formatHiddenMatches(hiddenCount)}
            action={{ label: text.searchAll, onPress: searchAll }}
          />
        </View>
      )}
      {visibleItems.length === 0 ? (
        <CatalogEmptyState
          query={query}
          hiddenCount={hiddenCount}
          isOwnGroup={filter.group === 'own'}
          onSearchAll={searchAll}
        />
      ) : (
        <List
          data={visibleItems}
          isUnderHeader={false}
          keyExtractor={getItemKey}
          renderItem={renderItem}
          ListFooterComponent={
            query === '' ? null : (
              <Button
                variant="text"
                icon="add"
                label={text.addIfUnlisted}
                onPress={() => navigation.navigate('ItemEditor', { unlistedText: query })}
              />
            )
          }
          scrollResetKey={`${filter.group}/${filter.familyId}/${query}`}
        />
      )}
    </Screen>
  );
}
