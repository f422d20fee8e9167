import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Chip, ChipGroup } from '@/components/Chip';
import { ErrorText } from '@/components/form/ErrorText';
import { Input, NUMBER_INPUT_PROPS } from '@/components/form/Input';
import { ItemSummary } from '@/components/items/ItemSummary';
import { Sheet } from '@/components/sheets/Sheet';
import { MAX_QUANTITY } from '@/constants/limits';
import { parseQuantity } from '@/domain/cart/parseQuantity';
import { listRoundQuantities } from '@/domain/cart/suggestions';
import type { CatalogItem } from '@/domain/catalog/catalogItem';
import { findLastQuantity } from '@/domain/orders/itemHistory';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useAutoFocus } from '@/hooks/useAutoFocus';
import { useText } from '@/hooks/useLanguage';
import { useSheet } from '@/hooks/useSheet';
import { setQuantity } from '@/redux/thunks/cartThunks';

interface QuantitySheetProps {
  item: CatalogItem;
  quantity: number;
  alwaysOffersUndo: boolean;
}

export function QuantitySheet({
  item,
  quantity,
  alwaysOffersUndo,
}: QuantitySheetProps): ReactElement {
  const { stepper: text, units } = useText();
  const dispatch = useAppDispatch();
  const { hideSheet } = useSheet();
  const orders = useAppSelector((state) => state.orders);
  const inputRef = useAutoFocus();
  const [typedText, setTypedText] = useState(quantity === 0 ? '' : String(quantity));
  const [wasSubmitted, setWasSubmitted] = useState(false);

  const lastQuantity = findLastQuantity(orders, item);
  const typedQuantity = parseQuantity(typedText);
  const hasError = typedQuantity === null && (wasSubmitted || typedText !== '');
  const formatError = item.unit === 'm' ? text.formatInvalidMeters : text.formatInvalidCount;

  function applyQuantity(newQuantity: number | null): void {
    if (newQuantity === null) return setWasSubmitted(true);
    dispatch(setQuantity(item, newQuantity, alwaysOffersUndo));
    hideSheet();
  }

  return (
    <Sheet onDismiss={hideSheet}>
      <ItemSummary item={item} />
      <View
        className={`flex-row items-center rounded-control border-2 px-4 ${hasError ? 'border-error' : 'border-primary'}`}
      >
        <Input
          aria-label={text.quantity}
          ref={inputRef}
          {...NUMBER_INPUT_PROPS}
          submitBehavior="submit"
          placeholder="0"
          value={typedText}
          onChangeText={setTypedText}
          onSubmitEditing={() => applyQuantity(typedQuantity)}
          maxFontSizeMultiplier={1.5}
          className="flex-[3] py-3 text-right text-[36px] font-extrabold"
        />
        <AppText
          variant="heading"
          color="textSecondary"
          className="flex-[2] pl-2 pt-2"
          maxFontSizeMultiplier={1.5}
        >
          {units.formatUnit(item.unit, typedQuantity || 1)}
        </AppText>
      </View>
      <ErrorText error={hasError ? formatError(MAX_QUANTITY) : undefined} />
      <ChipGroup>
        {listRoundQuantities(item).map((roundQuantity) => (
          <Chip
            key={roundQuantity}
            label={units.formatQuantity(roundQuantity, item.unit)}
            onPress={() => applyQuantity(roundQuantity)}
          />
        ))}
        {lastQuantity !== undefined && (
          <Chip
            label={text.formatLast(units.formatQuantity(lastQuantity, item.unit))}
            onPress={() => applyQuantity(lastQuantity)}
          />
        )}
      </ChipGroup>
      <Button
        icon="checkmark"
        label={text.setQuantity}
        disabled={hasError}
        onPress={() => applyQuantity(typedQuantity)}
      />
    </Sheet>
  );
}
