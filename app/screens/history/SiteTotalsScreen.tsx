import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import type { StackScreenProps } from '@/app/navigation/routes';
import { OrderCard } from '@/app/screens/history/OrderCard';
import { OrderLoadNotice } from '@/app/screens/history/OrderLoadNotice';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { ItemText } from '@/components/items/ItemSummary';
import { List } from '@/components/List';
import { PictogramTile } from '@/components/pictograms/PictogramTile';
import { Screen } from '@/components/Screen';
import { SectionLabel } from '@/components/SectionLabel';
import { SegmentedControl } from '@/components/SegmentedControl';
import { getPictogram } from '@/domain/catalog/families';
import { buildSiteTotalsCsv } from '@/domain/csv/buildSiteTotalsCsv';
import { parseLocalDate } from '@/domain/dates/localDate';
import {
  computeSiteTotals,
  getDatePrefix,
  TOTALS_PERIODS,
  type SiteTotal,
  type TotalsPeriod,
} from '@/domain/history/siteTotals';
import type { Order } from '@/domain/orders/order';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useExclusiveTask } from '@/hooks/useExclusiveTask';
import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';
import { useItem } from '@/hooks/useItem';
import { useLanguage, useText } from '@/hooks/useLanguage';
import { useToday } from '@/hooks/useToday';
import { shareCsv } from '@/redux/thunks/csvThunks';

/** A string is a section label. */
type Row = string | SiteTotal | Order;

const DELETED_ITEM = { presetId: null, category: 'other' } as const;

function TotalCard({ total }: { total: SiteTotal }): ReactElement {
  const { units, common } = useText();
  const isNarrow = useIsNarrowLayout();
  const item = useItem(total.itemId) ?? DELETED_ITEM;
  return (
    <Card className="flex-row items-center gap-3 px-3 py-2.5">
      {!isNarrow && <PictogramTile pictogram={getPictogram(item)} category={item.category} />}
      <ItemText item={total} />
      <View className="items-end">
        <AppText variant="quantity" maxFontSizeMultiplier={1.5}>
          {units.formatQuantity(total.totalQty, total.unit)}
        </AppText>
        <AppText variant="caption" color="secondary" maxFontSizeMultiplier={1.5}>
          {common.formatOrderCount(total.orderCount)}
        </AppText>
      </View>
    </Card>
  );
}

function getRowType(row: Row): string {
  if (typeof row === 'string') return 'label';
  return 'lines' in row ? 'order' : 'total';
}

function getRowKey(row: Row): string {
  if (typeof row === 'string') return row;
  return 'lines' in row ? row.id : row.key;
}

function renderRow({ item: row }: { item: Row }): ReactElement {
  if (typeof row === 'string') return <SectionLabel label={row} />;
  return 'lines' in row ? <OrderCard order={row} /> : <TotalCard total={row} />;
}

export function SiteTotalsScreen({ route }: StackScreenProps<'SiteTotals'>): ReactElement {
  const { siteTotals: text, common } = useText();
  const language = useLanguage();
  const dispatch = useAppDispatch();
  const today = useToday();
  const { isRunning, runTask } = useExclusiveTask();
  const { siteName } = route.params;
  const allOrders = useAppSelector((state) => state.orders);
  const isLoaded = useAppSelector((state) => state.storageStatus.orderLoadStatus === 'loaded');
  const [period, setPeriod] = useState<TotalsPeriod>('thisMonth');
  const { totals, orders } = useMemo(
    () => computeSiteTotals(allOrders, siteName, period, parseLocalDate(today)),
    [allOrders, siteName, period, today],
  );

  function shareTotals(): Promise<void> {
    const title = `totals-${getDatePrefix(period, parseLocalDate(today)) || 'all'}-${siteName}`;
    return dispatch(shareCsv(title, buildSiteTotalsCsv(siteName, totals, language)));
  }

  return (
    <Screen
      title={siteName}
      headerContent={
        <SegmentedControl
          values={TOTALS_PERIODS}
          labels={text.periods}
          selectedValue={period}
          onSelect={setPeriod}
        />
      }
      footer={
        totals.length > 0 && (
          <Button
            icon="share-outline"
            label={text.share}
            disabled={!isLoaded}
            isLoading={isRunning}
            onPress={() => runTask(shareTotals)}
          />
        )
      }
    >
      <OrderLoadNotice />
      {totals.length === 0 ? (
        <EmptyState icon="stats-chart" title={text.emptyTitle} message={text.emptyMessage}>
          {period !== 'all' && (
            <Button variant="outlined" label={text.showAll} onPress={() => setPeriod('all')} />
          )}
        </EmptyState>
      ) : (
        <List<Row>
          data={[text.totalsSection, ...totals, common.formatOrderCount(orders.length), ...orders]}
          keyExtractor={getRowKey}
          getItemType={getRowType}
          renderItem={renderRow}
          scrollResetKey={period}
        />
      )}
    </Screen>
  );
}
