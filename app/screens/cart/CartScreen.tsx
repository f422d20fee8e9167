import { useEffect, useRef, type ReactElement } from 'react';
import type { FlatList } from 'react-native';
import Animated, { LinearTransition } from 'react-native-reanimated';
import { shallowEqual } from 'react-redux';

import type { TabScreenProps } from '@/app/navigation/routes';
import { CartLineCard } from '@/app/screens/cart/CartLineCard';
import { ComposeFooter } from '@/app/screens/cart/ComposeFooter';
import { DeliverySection } from '@/app/screens/cart/DeliverySection';
import { LineNotices } from '@/app/screens/cart/LineNotices';
import { BrowseCatalogButton } from '@/components/BrowseCatalogButton';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Pill } from '@/components/Pill';
import { Screen } from '@/components/Screen';
import { ANIMATION_DURATION_MS, listStyles } from '@/constants/theme';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useText } from '@/hooks/useLanguage';
import { useScrollToFocusedInput } from '@/hooks/useScrollToFocusedInput';
import { discardCart } from '@/redux/thunks/cartThunks';

const ROW_TRANSITION = LinearTransition.duration(ANIMATION_DURATION_MS);
/** The default of 10 rows blocks input for several frames. */
const ROWS_PER_BATCH = 3;
/** In screen heights. The default of 21 mounts about 60 rows of a long cart. */
const WINDOW_SIZE = 7;

export function CartScreen({ navigation, route }: TabScreenProps<'Cart'>): ReactElement {
  const { cart: text, tabs, common } = useText();
  const dispatch = useAppDispatch();
  const itemIds = useAppSelector(
    (state) => state.cart.lines.map((line) => line.itemId),
    shallowEqual,
  );
  const listRef = useRef<FlatList<string>>(null);
  const highlight = route.params?.highlight;
  useScrollToFocusedInput(() => listRef.current?.getNativeScrollRef());

  useEffect(() => {
    if (!highlight) return;
    if (highlight.itemId === undefined) listRef.current?.scrollToEnd();
    else listRef.current?.scrollToItem({ item: highlight.itemId, viewPosition: 0.3 });
    return navigation.addListener('blur', () => navigation.setParams({ highlight: undefined }));
  }, [highlight, navigation]);

  if (itemIds.length === 0) {
    return (
      <Screen isTab title={tabs.Cart}>
        <LineNotices />
        <EmptyState icon="cart" title={text.emptyTitle} message={text.emptyMessage}>
          <BrowseCatalogButton />
        </EmptyState>
      </Screen>
    );
  }

  return (
    <Screen
      isTab
      title={tabs.Cart}
      tapGuardKey={itemIds.join()}
      headerAccessory={
        <>
          <Pill label={common.formatLineCount(itemIds.length)} />
          <Button
            variant="text"
            label={text.clear}
            accessibilityLabel={text.clearLabel}
            onPress={() => dispatch(discardCart())}
          />
        </>
      }
      footer={<ComposeFooter onShowDelivery={() => listRef.current?.scrollToEnd()} />}
    >
      <LineNotices />
      {/* Not a recycling list: each row holds a text input. */}
      <Animated.FlatList
        ref={listRef}
        data={itemIds}
        keyExtractor={(itemId) => itemId}
        renderItem={({ item: itemId }) => (
          <CartLineCard itemId={itemId} isHighlighted={itemId === highlight?.itemId} />
        )}
        ListFooterComponent={DeliverySection}
        itemLayoutAnimation={ROW_TRANSITION}
        initialNumToRender={6}
        maxToRenderPerBatch={ROWS_PER_BATCH}
        windowSize={WINDOW_SIZE}
        removeClippedSubviews={false}
        onScrollToIndexFailed={({ index, averageItemLength }) =>
          listRef.current?.scrollToOffset({ offset: index * averageItemLength })
        }
        style={listStyles.underHeader}
        contentContainerStyle={listStyles.underHeaderContent}
        keyboardShouldPersistTaps="handled"
      />
    </Screen>
  );
}
