import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import type { StackScreenProps } from '@/app/navigation/routes';
import { DateTile } from '@/app/screens/history/DateTile';
import { MultiplierControl } from '@/app/screens/history/MultiplierControl';
import { useReorder } from '@/app/screens/history/useReorder';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { ListCard } from '@/components/Card';
import { DetailRow } from '@/components/DetailRow';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { ScrollContent } from '@/components/ScrollContent';
import { SectionLabel } from '@/components/SectionLabel';
import { ConfirmSheet } from '@/components/sheets/ConfirmSheet';
import { parseLocalDate } from '@/domain/dates/localDate';
import { formatAddressList } from '@/domain/email/addresses';
import { formatSupplierName } from '@/domain/suppliers/supplier';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useText } from '@/hooks/useLanguage';
import { useSheet } from '@/hooks/useSheet';
import { removeOrder } from '@/redux/thunks/orderThunks';

export function OrderDetailScreen({
  navigation,
  route,
}: StackScreenProps<'OrderDetail'>): ReactElement {
  const { history: text, preview, cart, siteTotals, dates, common } = useText();
  const dispatch = useAppDispatch();
  const { showSheet } = useSheet();
  const startReorder = useReorder();
  const [multiplier, setMultiplier] = useState(1);
  const { order } = route.params;
  const supplier = order.supplierSnapshot;
  const createdAt = new Date(order.createdAt);

  function deleteAndClose(): void {
    navigation.goBack();
    dispatch(removeOrder(order));
  }

  function askToDelete(): void {
    showSheet(
      <ConfirmSheet
        icon="trash-outline"
        title={text.deleteTitle}
        message={text.deleteMessage}
        confirmLabel={common.delete}
        onConfirm={deleteAndClose}
      />,
    );
  }

  return (
    <Screen
      title={text.detailTitle}
      footer={
        <Button
          icon="repeat"
          label={multiplier === 1 ? text.reorder : `${text.reorder} × ${multiplier}`}
          onPress={() => startReorder(order, multiplier)}
        />
      }
    >
      <ScrollContent>
        <ListCard>
          <View className="flex-row items-center gap-3 p-3">
            <DateTile date={createdAt} />
            <View className="flex-1">
              <AppText variant="heading">{order.siteName}</AppText>
              <AppText
                variant="detail"
                color="textSecondary"
              >{`${formatSupplierName(supplier)} · ${common.formatLineCount(order.lines.length)}`}</AppText>
            </View>
          </View>
          <DetailRow label={text.orderedOn} value={dates.formatFullDate(createdAt)} />
          <DetailRow
            label={cart.dateLabels[order.fulfillment ?? 'delivery']}
            value={dates.formatFullDate(parseLocalDate(order.deliveryDate))}
          />
          <MultiplierControl multiplier={multiplier} onChange={setMultiplier} />
        </ListCard>
        <SectionLabel label={text.emailSection} />
        <ListCard>
          <DetailRow label={preview.fields.to} value={supplier.email} />
          {supplier.cc.length > 0 && (
            <DetailRow label={preview.fields.cc} value={formatAddressList(supplier.cc)} />
          )}
          <DetailRow label={preview.fields.subject} value={order.subject} />
          <AppText variant="message" className="p-3" selectable>
            {order.body}
          </AppText>
        </ListCard>
        <ListCard>
          <ListRow
            icon="mail-outline"
            title={preview.resendTitle}
            onPress={() => navigation.navigate('EmailPreview', { resentOrder: order })}
          />
          <ListRow
            icon="stats-chart"
            tone="secondary"
            title={siteTotals.title}
            onPress={() => navigation.navigate('SiteTotals', { siteName: order.siteName })}
          />
          <ListRow
            icon="trash-outline"
            tone="error"
            title={text.deleteOrder}
            accessory={null}
            onPress={askToDelete}
          />
        </ListCard>
      </ScrollContent>
    </Screen>
  );
}
