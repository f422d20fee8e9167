import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card, Divider } from '@/components/Card';
import { ErrorText } from '@/components/form/ErrorText';
import { Input, WRAPPING_INPUT_PROPS } from '@/components/form/Input';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { ItemRowContent } from '@/components/items/ItemRow';
import { validateLineNote } from '@/domain/cart/composeRules';
import { formatCuts } from '@/domain/cart/cuts';
import { describeItem } from '@/domain/catalog/describeItem';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useItem } from '@/hooks/useItem';
import { useText } from '@/hooks/useLanguage';
import { useThemeColors } from '@/hooks/useThemeColors';
import { selectCartLine } from '@/redux/selectors/cartSelectors';
import { setLineNote } from '@/redux/slices/cartSlice';
import { setQuantity } from '@/redux/thunks/cartThunks';

interface CartLineCardProps {
  itemId: string;
  isHighlighted: boolean;
}

export const CartLineCard = memo(function CartLineCard({
  itemId,
  isHighlighted,
}: CartLineCardProps): ReactElement | null {
  const { cart: text, cuts: cutsText } = useText();
  const colors = useThemeColors();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const item = useItem(itemId);
  const line = useAppSelector((state) => selectCartLine(state, itemId));
  if (!item || !line) return null;

  const description = describeItem(item);
  const noteError = validateLineNote(line);
  const editCuts = (): void => navigation.navigate('CutEditor', { itemId });

  return (
    <Card isSelected={isHighlighted} className="mb-2">
      <ItemRowContent
        item={item}
        line={line}
        caption={isHighlighted ? text.checkThisLine : undefined}
        isInCartList
      />
      {item.note !== '' && (
        <AppText variant="detail" color="warning" className="px-3 pb-2">
          {item.note}
        </AppText>
      )}
      <Divider />
      {line.cuts && (
        <>
          <Pressable
            role="button"
            aria-label={cutsText.formatEditLabel(description)}
            aria-valuetext={formatCuts(line.cuts)}
            onPress={editCuts}
            className="min-h-12 flex-row items-center gap-1.5 py-2 pl-3 pr-4 active:opacity-60"
          >
            <Icon name="cut-outline" color="secondary" size={17} />
            <AppText variant="label" color="secondary" className="flex-1">
              {formatCuts(line.cuts)}
            </AppText>
            <Icon name="chevron-forward" color="textSecondary" size={18} />
          </Pressable>
          <Divider />
        </>
      )}
      <View className="flex-row items-center pl-3 pr-2">
        <Icon name="create-outline" color="secondary" size={17} />
        <Input
          aria-label={text.formatNoteLabel(description)}
          placeholder={text.addNote}
          placeholderTextColor={colors.secondary}
          {...WRAPPING_INPUT_PROPS}
          value={line.lineNote}
          onChangeText={(lineNote) => dispatch(setLineNote({ itemId, lineNote }))}
          className={`flex-1 px-1.5 py-[15px] text-[14px] ${line.lineNote === '' ? 'font-bold' : 'font-normal'}`}
        />
        {item.isCutLength && !line.cuts && (
          <Button
            variant="text"
            tone="secondary"
            icon="cut-outline"
            label={cutsText.shortTitle}
            accessibilityLabel={cutsText.formatEditLabel(description)}
            onPress={editCuts}
          />
        )}
        <IconButton
          icon="trash-outline"
          color="textSecondary"
          label={text.formatRemoveLabel(description)}
          onPress={() => dispatch(setQuantity(item, 0, true))}
        />
      </View>
      {noteError && (
        <View className="px-3 pb-2">
          <ErrorText error={noteError} />
        </View>
      )}
    </Card>
  );
});
