import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Pressable, View, type AccessibilityActionEvent } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { QuantitySheet } from '@/components/items/QuantitySheet';
import { MAX_QUANTITY } from '@/constants/limits';
import type { CartLine } from '@/domain/cart/cart';
import type { CatalogItem } from '@/domain/catalog/catalogItem';
import { describeItem } from '@/domain/catalog/describeItem';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useText } from '@/hooks/useLanguage';
import { useRepeatPress } from '@/hooks/useRepeatPress';
import { useSheet } from '@/hooks/useSheet';
import { formatNumber } from '@/locales/formatNumber';
import { stepQuantity } from '@/redux/thunks/cartThunks';

const APPEARANCES = {
  disabled: { className: 'bg-inputBackground', color: 'textSecondary' },
  tinted: { className: 'bg-primaryTint', color: 'primary' },
  filled: { className: 'bg-primary', color: 'onPrimary' },
} as const;

interface StepButtonProps {
  itemId: string;
  icon: 'add' | 'remove';
  label: string;
  appearance: keyof typeof APPEARANCES;
  /** Returns whether the quantity changed. */
  onStep(stepCount: number, isHeld: boolean): boolean;
}

function StepButton({ itemId, icon, label, appearance, onStep }: StepButtonProps): ReactElement {
  const repeatProps = useRepeatPress(itemId, (stepCount) => onStep(stepCount, true));
  const { className, color } = APPEARANCES[appearance];
  return (
    <Pressable
      role="button"
      aria-label={label}
      importantForAccessibility="no"
      disabled={appearance === 'disabled'}
      onPress={() => onStep(1, false)}
      {...repeatProps}
      className="h-12 w-12 p-0.5 active:opacity-60"
    >
      <View className={`flex-1 items-center justify-center rounded-control ${className}`}>
        <Icon name={icon} color={color} />
      </View>
    </Pressable>
  );
}

interface StepperProps {
  item: CatalogItem;
  line: CartLine | undefined;
  /** In the Cart, removal offers Undo and a held minus stops before it removes the row. */
  isInCartList?: boolean;
}

/** One adjustable element for screen readers. A line with cuts opens the cut editor instead. */
export function Stepper({ item, line, isInCartList = false }: StepperProps): ReactElement {
  const text = useText();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { showSheet } = useSheet();
  const quantity = line?.qty ?? 0;
  const hasCuts = line?.cuts !== undefined;
  const description = describeItem(item);

  function editQuantity(): void {
    if (hasCuts) navigation.navigate('CutEditor', { itemId: item.id });
    else
      showSheet(<QuantitySheet item={item} quantity={quantity} alwaysOffersUndo={isInCartList} />);
  }

  function applySteps(stepCount: number, isHeld: boolean): boolean {
    if (hasCuts) {
      editQuantity();
      return false;
    }
    const options = { alwaysOffersUndo: isInCartList, keepsLine: isInCartList && isHeld };
    return dispatch(stepQuantity(item, stepCount, options));
  }

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    if (nativeEvent.actionName === 'activate') editQuantity();
    else applySteps(nativeEvent.actionName === 'increment' ? 1 : -1, false);
  }

  const increaseAppearance = quantity === 0 ? 'tinted' : 'filled';
  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={text.stepper.formatLabel(description)}
      aria-valuetext={text.units.formatQuantity(quantity, item.unit)}
      accessibilityActions={[
        { name: 'increment', label: text.stepper.increase },
        { name: 'decrement', label: text.stepper.decrease },
        { name: 'activate', label: text.stepper.setQuantity },
      ]}
      onAccessibilityTap={editQuantity}
      onAccessibilityAction={handleAccessibilityAction}
      className="flex-row items-center"
    >
      <StepButton
        itemId={item.id}
        icon="remove"
        label={text.stepper.formatDecrease(description)}
        appearance={quantity === 0 ? 'disabled' : 'tinted'}
        onStep={(stepCount, isHeld) => applySteps(-stepCount, isHeld)}
      />
      <Pressable
        role="button"
        aria-label={text.stepper.formatEnter(description)}
        importantForAccessibility="no"
        onPress={editQuantity}
        className="min-h-12 min-w-[54px] items-center justify-center px-1 active:opacity-60"
      >
        <AppText
          variant="quantity"
          color={quantity === 0 ? 'textSecondary' : 'textPrimary'}
          style={{ fontVariant: ['tabular-nums'] }}
          maxFontSizeMultiplier={2.5}
        >
          {formatNumber(quantity)}
        </AppText>
        <AppText variant="caption" color="textSecondary" maxFontSizeMultiplier={2.5}>
          {text.units.formatUnit(item.unit, quantity || 1)}
        </AppText>
      </Pressable>
      <StepButton
        itemId={item.id}
        icon="add"
        label={text.stepper.formatIncrease(description)}
        appearance={quantity === MAX_QUANTITY && !hasCuts ? 'disabled' : increaseAppearance}
        onStep={applySteps}
      />
    </View>
  );
}
