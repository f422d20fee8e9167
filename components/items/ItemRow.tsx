import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Card } from '@/components/Card';
import { ItemSummary } from '@/components/items/ItemSummary';
import { Stepper } from '@/components/items/Stepper';
import type { CartLine } from '@/domain/cart/cart';
import type { CatalogItem } from '@/domain/catalog/catalogItem';
import { describeItem } from '@/domain/catalog/describeItem';
import { useAppSelector } from '@/hooks/useAppStore';
import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';
import { selectCartLine } from '@/redux/selectors/cartSelectors';

interface ItemRowContentProps {
  item: CatalogItem;
  caption?: string;
  /** The screen reader's equivalent of a swipe on the row. */
  swipeAction?: { label: string; onAction(): void };
  line: CartLine | undefined;
  isInCartList?: boolean;
}

type ItemRowProps = Omit<ItemRowContentProps, 'line' | 'isInCartList'>;

/** The item, which opens its detail, beside or above its stepper. */
export function ItemRowContent({
  item,
  line,
  caption,
  swipeAction,
  isInCartList,
}: ItemRowContentProps): ReactElement {
  const navigation = useNavigation();
  const isNarrow = useIsNarrowLayout();
  return (
    <View
      className={`py-2 pl-2.5 pr-2 ${isNarrow ? 'flex-col items-end gap-1' : 'flex-row items-center gap-1'}`}
    >
      <Pressable
        role="button"
        aria-label={describeItem(item)}
        accessibilityActions={swipeAction && [{ name: 'swipe', label: swipeAction.label }]}
        onAccessibilityAction={swipeAction?.onAction}
        onPress={() => navigation.navigate('ItemDetail', { itemId: item.id })}
        className={`min-h-14 justify-center active:opacity-60 ${isNarrow ? 'self-stretch' : 'flex-1'}`}
      >
        <ItemSummary item={item} caption={caption} />
      </Pressable>
      <Stepper item={item} line={line} isInCartList={isInCartList} />
    </View>
  );
}

/** Subscribes to its own cart line, so that a stepper tap renders no other row. */
export const ItemRow = memo(function ItemRow(props: ItemRowProps): ReactElement {
  const line = useAppSelector((state) => selectCartLine(state, props.item.id));
  return (
    <Card isSelected={line !== undefined}>
      <ItemRowContent {...props} line={line} />
    </Card>
  );
});
