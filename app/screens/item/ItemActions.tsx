import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ListCard } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { ConfirmSheet } from '@/components/sheets/ConfirmSheet';
import { isOwnItem, type CatalogItem } from '@/domain/catalog/catalogItem';
import { joinText } from '@/domain/text/joinText';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useText } from '@/hooks/useLanguage';
import { useSheet } from '@/hooks/useSheet';
import { deleteItem } from '@/redux/actions';
import { selectCartLine } from '@/redux/selectors/cartSelectors';
import { restorePreset } from '@/redux/slices/itemsSlice';
import { hideFromFrequent, showInFrequent } from '@/redux/slices/usageSlice';

export function ItemActions({ item }: { item: CatalogItem }): ReactElement {
  const { item: text, frequent, common } = useText();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { showSheet } = useSheet();
  const usageStat = useAppSelector((state) => state.usage).find((stat) => stat.itemId === item.id);
  const isInCart = useAppSelector((state) => selectCartLine(state, item.id) !== undefined);

  function deleteAndClose(): void {
    navigation.goBack();
    dispatch(deleteItem(item));
  }

  function askToDelete(): void {
    const effects = [
      isOwnItem(item) ? text.deleteOwnMessage : text.deletePresetMessage,
      isInCart ? text.deleteCartLineMessage : '',
    ];
    showSheet(
      <ConfirmSheet
        icon="trash-outline"
        title={text.formatDeleteTitle(item.partNumber)}
        message={joinText(effects, '\n')}
        confirmLabel={common.delete}
        onConfirm={deleteAndClose}
      />,
    );
  }

  return (
    <ListCard>
      {usageStat?.hiddenFromFrequent === true && (
        <ListRow
          icon="star-outline"
          title={frequent.show}
          accessory={null}
          onPress={() => dispatch(showInFrequent(item.id))}
        />
      )}
      {usageStat?.hiddenFromFrequent === false && (
        <ListRow
          icon="eye-off-outline"
          title={frequent.hide}
          accessory={null}
          onPress={() => dispatch(hideFromFrequent(item.id))}
        />
      )}
      {item.editedFromPreset && (
        <ListRow
          icon="refresh"
          title={text.restorePreset}
          accessory={null}
          onPress={() => dispatch(restorePreset(item))}
        />
      )}
      <ListRow
        icon="trash-outline"
        tone="error"
        title={text.deleteItem}
        accessory={null}
        onPress={askToDelete}
      />
    </ListCard>
  );
}
