import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { DateTile } from '@/app/screens/history/DateTile';
import { useReorder } from '@/app/screens/history/useReorder';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card, Divider } from '@/components/Card';
import { Icon } from '@/components/Icon';
import type { Order } from '@/domain/orders/order';
import { useText } from '@/hooks/useLanguage';

const LISTED_PART_NUMBER_COUNT = 2;

function summarizeLines({ lines }: Order): string {
  const partNumbers = lines.slice(0, LISTED_PART_NUMBER_COUNT).map((line) => line.partNumber);
  const otherCount = lines.length - partNumbers.length;
  return partNumbers.join(', ') + (otherCount > 0 ? ` +${otherCount}` : '');
}

export const OrderCard = memo(function OrderCard({ order }: { order: Order }): ReactElement {
  const { history: text, dates, common } = useText();
  const navigation = useNavigation();
  const startReorder = useReorder();
  const createdAt = new Date(order.createdAt);
  const title = `${order.siteName}, ${dates.formatFullDate(createdAt)}`;
  const detail = `${order.supplierSnapshot.company} · ${common.formatLineCount(order.lines.length)}`;

  return (
    <Card>
      <Pressable
        role="button"
        aria-label={`${title}, ${detail}`}
        onPress={() => navigation.navigate('OrderDetail', { order })}
        className="min-h-12 flex-row items-center gap-3 p-3 active:opacity-60"
      >
        <DateTile date={createdAt} />
        <View className="flex-1">
          <AppText variant="rowTitle">{order.siteName}</AppText>
          <AppText variant="detail" color="textSecondary">
            {detail}
          </AppText>
        </View>
        <Icon name="chevron-forward" color="textSecondary" size={18} />
      </Pressable>
      <Divider />
      <View className="flex-row items-center pl-3">
        <AppText variant="detail" color="textSecondary" className="flex-1 py-2">
          {summarizeLines(order)}
        </AppText>
        <Button
          variant="text"
          icon="repeat"
          label={text.reorder}
          accessibilityLabel={`${text.reorder}, ${title}`}
          onPress={() => startReorder(order, 1)}
        />
      </View>
    </Card>
  );
});
