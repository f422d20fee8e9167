import type { ReactElement } from 'react';

import { FrequentRow } from '@/app/screens/frequent/FrequentRow';
import { AppText } from '@/components/AppText';
import { BrowseCatalogButton } from '@/components/BrowseCatalogButton';
import { EmptyState } from '@/components/EmptyState';
import { List } from '@/components/List';
import { Screen } from '@/components/Screen';
import { useAppSelector } from '@/hooks/useAppStore';
import { useLanguage, useText } from '@/hooks/useLanguage';
import { selectFrequentEntries } from '@/redux/selectors/catalogSelectors';

export function FrequentScreen(): ReactElement {
  const { frequent: text, tabs } = useText();
  const language = useLanguage();
  const entries = useAppSelector((state) => selectFrequentEntries(state, language));

  return (
    <Screen isTab title={tabs.Frequent}>
      {entries.length === 0 ? (
        <EmptyState icon="star" title={text.emptyTitle} message={text.emptyMessage}>
          <BrowseCatalogButton />
        </EmptyState>
      ) : (
        <List
          data={entries}
          keyExtractor={({ item }) => item.id}
          renderItem={({ item: entry }) => <FrequentRow {...entry} />}
          ListFooterComponent={
            <AppText variant="detail" color="textSecondary" className="pt-4 text-center">
              {text.swipeHint}
            </AppText>
          }
        />
      )}
    </Screen>
  );
}
