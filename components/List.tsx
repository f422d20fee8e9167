import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement } from 'react';
import { View } from 'react-native';

import { listStyles } from '@/constants/theme';

interface ListProps<Row> extends FlashListProps<Row> {
  /** The list returns to its top whenever this value changes. */
  scrollResetKey?: string;
  /** False when other controls stand between the header and the list. */
  isUnderHeader?: boolean;
}

const KEEP_POSITION_OFF = { disabled: true };

function RowGap(): ReactElement {
  return <View className="h-2" />;
}

/** A recycling list of cards. */
export function List<Row>({
  scrollResetKey,
  isUnderHeader = true,
  ...listProps
}: ListProps<Row>): ReactElement {
  const listRef = useRef<FlashListRef<Row>>(null);

  useScrollToTop(listRef);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey]);

  return (
    <FlashList
      ref={listRef}
      style={isUnderHeader ? listStyles.underHeader : undefined}
      contentContainerStyle={isUnderHeader ? listStyles.underHeaderContent : listStyles.content}
      ItemSeparatorComponent={RowGap}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={KEEP_POSITION_OFF}
      {...listProps}
    />
  );
}
