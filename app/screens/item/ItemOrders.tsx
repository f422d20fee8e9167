import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ListCard } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { SectionLabel } from '@/components/SectionLabel';
import { listItemOrders } from '@/domain/orders/itemHistory';
import { useAppSelector } from '@/hooks/useAppStore';
import { useText } from '@/hooks/useLanguage';

const RECENT_ORDER_COUNT = 5;

export function ItemOrders({ itemId }: { itemId: string }): ReactElement | null {
  const text = useText();
  const navigation = useNavigation();
  const orders = useAppSelector((state) => state.orders);
  const itemOrders = listItemOrders(orders, itemId, RECENT_ORDER_COUNT);
  if (itemOrders.length === 0) return null;

  return (
    <>
      <SectionLabel label={text.item.recentOrders} />
      <ListCard>
        {itemOrders.map(({ order, line }) => (
          <ListRow
            key={order.id}
            icon="time-outline"
            tone="secondary"
            title={order.siteName}
            detail={text.dates.formatFullDate(new Date(order.createdAt))}
            value={text.units.formatQuantity(line.qty, line.unit)}
            onPress={() => navigation.navigate('OrderDetail', { order })}
          />
        ))}
      </ListCard>
    </>
  );
}
