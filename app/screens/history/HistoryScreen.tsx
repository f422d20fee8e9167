import { useNavigation } from '@react-navigation/native';
import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';

import { OrderCard } from '@/app/screens/history/OrderCard';
import { OrderLoadNotice } from '@/app/screens/history/OrderLoadNotice';
import { OrderSkeletons } from '@/app/screens/history/OrderSkeletons';
import { BrowseCatalogButton } from '@/components/BrowseCatalogButton';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { SearchField } from '@/components/form/SearchField';
import { List } from '@/components/List';
import { Screen } from '@/components/Screen';
import { SectionLabel } from '@/components/SectionLabel';
import { insertMonthHeadings, type HistoryRow } from '@/domain/history/historyRows';
import { searchOrders } from '@/domain/history/searchOrders';
import { useAppSelector } from '@/hooks/useAppStore';
import { useText } from '@/hooks/useLanguage';
import { useIndexedOrders } from '@/hooks/useBackgroundIndex';

function MonthHeading({ month }: { month: Date }): ReactElement {
  return <SectionLabel label={useText().dates.formatMonth(month)} />;
}

const getRowKey = (row: HistoryRow): string => (row instanceof Date ? row.toISOString() : row.id);
const getRowType = (row: HistoryRow): string => (row instanceof Date ? 'month' : 'order');
const renderRow = ({ item: row }: { item: HistoryRow }): ReactElement =>
  row instanceof Date ? <MonthHeading month={row} /> : <OrderCard order={row} />;

export function HistoryScreen(): ReactElement {
  const { history: text, siteTotals, tabs } = useText();
  const navigation = useNavigation();
  const orders = useAppSelector((state) => state.orders);
  const loadStatus = useAppSelector((state) => state.storageStatus.orderLoadStatus);
  const isLoaded = loadStatus === 'loaded';
  const [typedText, setTypedText] = useState('');
  const query = useDeferredValue(typedText);
  const indexedOrders = useIndexedOrders(orders);
  const searchedOrders = query === '' ? orders : indexedOrders;
  const isIndexing = searchedOrders !== orders;
  const rows = useMemo(
    () => insertMonthHeadings(searchOrders(searchedOrders, query)),
    [searchedOrders, query],
  );

  if (orders.length === 0 && isLoaded) {
    return (
      <Screen isTab title={tabs.History}>
        <EmptyState icon="time" title={text.emptyTitle} message={text.emptyMessage}>
          <BrowseCatalogButton />
        </EmptyState>
      </Screen>
    );
  }

  return (
    <Screen
      isTab
      title={tabs.History}
      headerAccessory={
        <Button
          variant="text"
          icon="stats-chart"
          label={siteTotals.title}
          onPress={() => navigation.navigate('Sites')}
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
      <OrderLoadNotice />
      {rows.length === 0 && isLoaded && !isIndexing ? (
        <EmptyState icon="search" title={text.noMatchTitle} message={text.noMatchMessage}>
          <Button variant="outlined" label={text.showAll} onPress={() => setTypedText('')} />
        </EmptyState>
      ) : (
        <List
          data={rows}
          keyExtractor={getRowKey}
          getItemType={getRowType}
          renderItem={renderRow}
          ListEmptyComponent={loadStatus === 'loading' || isIndexing ? OrderSkeletons : null}
          scrollResetKey={`${orders[0]?.id}/${query}`}
        />
      )}
    </Screen>
  );
}
