import { useLayoutEffect, useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { ItemRow } from '@/components/items/ItemRow';
import type { CatalogItem } from '@/domain/catalog/catalogItem';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useText } from '@/hooks/useLanguage';
import { hideFromFrequent } from '@/redux/slices/usageSlice';

const SWIPE_THRESHOLD = 96;

function HideIndicator(): ReactElement {
  const text = useText();
  return (
    <View
      aria-hidden
      className="flex-1 flex-row items-center justify-end gap-2 rounded-card bg-secondary px-5"
    >
      <Icon name="eye-off-outline" color="onPrimary" />
      <AppText variant="strong" color="onPrimary">
        {text.frequent.hideShort}
      </AppText>
    </View>
  );
}

export function FrequentRow({
  item,
  orderCount,
}: {
  item: CatalogItem;
  orderCount: number;
}): ReactElement {
  const { frequent: text } = useText();
  const dispatch = useAppDispatch();
  const swipeableRef = useRef<SwipeableMethods>(null);

  // The list reuses a swiped row for another item.
  useLayoutEffect(() => swipeableRef.current?.reset(), [item.id]);

  function hideItem(): void {
    dispatch(hideFromFrequent(item.id));
  }

  return (
    <Swipeable
      ref={swipeableRef}
      rightThreshold={SWIPE_THRESHOLD}
      renderRightActions={() => <HideIndicator />}

      onSwipeableOpen={hideItem}
    >
      <ItemRow
        item={item}
        caption={text.formatOrderCount(orderCount)}
        swipeAction={{ label: text.hide, onAction: hideItem }}
      />
    </Swipeable>
  );
}
