import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement } from 'react';
import { View } from 'react-native';

import { listContentStyle } from '@/constants/theme';

interface ListProps<Row> extends FlashListProps<Row> {
  /** The list returns to its top whenever this value changes. */
  scrollResetKey?: string;
}

const KEEP_POSITION_OFF = { disabled: true };

export function RowGap(): ReactElement {
  return <View className="h-2" />;
}

/** A recycling list of cards. */
export function List<Row>({ scrollResetKey, ...listProps }: ListProps<Row>): ReactElement {
  const listRef = useRef<FlashListRef<Row>>(null);

  useScrollToTop(listRef);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey]);

  return (
    <FlashList
      ref={listRef}
      contentContainerStyle={listContentStyle}
      ItemSeparatorComponent={RowGap}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={KEEP_POSITION_OFF}
      {...listProps}
    />
  );
}
