import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { useText } from '@/hooks/useLanguage';

interface CatalogEmptyStateProps {
  query: string;
  /** The number of matches that the selected chip hides. */
  hiddenCount: number;
  isOwnGroup: boolean;
  onSearchAll(): void;
}

export function CatalogEmptyState({
  query,
  hiddenCount,
  isOwnGroup,
  onSearchAll,
}: CatalogEmptyStateProps): ReactElement {
  const { catalog: text, csvImport } = useText();
  const navigation = useNavigation();

  if (hiddenCount > 0) {
    return (
      <EmptyState
        icon="funnel"
        title={text.noMatchHereTitle}
        message={text.formatHiddenMatches(hiddenCount)}
      >
        <Button icon="search" label={text.searchAll} onPress={onSearchAll} />
      </EmptyState>
    );
  }
  if (query !== '') {
    return (
      <EmptyState
        icon="search"
        title={text.noMatchTitle}
        message={text.formatNoMatchMessage(query)}
      >
        <Button
          icon="add"
          label={text.addUnlisted}
          onPress={() => navigation.navigate('ItemEditor', { unlistedText: query })}
        />
      </EmptyState>
    );
  }
  return (
    <EmptyState icon="pricetags" {...(isOwnGroup ? text.noOwnItems : text.noPresets)}>
      <Button
        icon="add"
        label={text.addFirstItem}
        onPress={() => navigation.navigate('ItemEditor', {})}
      />
      {isOwnGroup && (
        <Button
          variant="outlined"
          icon="document-text-outline"
          label={csvImport.title}
          onPress={() => navigation.navigate('CsvImport')}
        />
      )}
    </EmptyState>
  );
}
