import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import type { StackScreenProps } from '@/app/navigation/routes';
import { Card } from '@/components/Card';
import { Chip, ChipGroup } from '@/components/Chip';
import { EmptyState } from '@/components/EmptyState';
import { EditorScreen } from '@/components/form/EditorScreen';
import { LITERAL_INPUT_PROPS, NUMBER_INPUT_PROPS } from '@/components/form/Input';
import { SwitchField } from '@/components/form/SwitchField';
import { FieldLabel, TextField } from '@/components/form/TextField';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { CATEGORIES } from '@/constants/categories';
import { MAX_COUNT } from '@/constants/limits';
import { UNITS } from '@/constants/units';
import type { ItemFields } from '@/domain/catalog/catalogItem';
import {
  applyCutLengthFlag,
  applyUnit,
  createDuplicateFinder,
  createItemForm,
  EMPTY_ITEM_FORM,
  validateItemForm,
} from '@/domain/catalog/itemForm';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useForm } from '@/hooks/useForm';
import { useItem } from '@/hooks/useItem';
import { useText } from '@/hooks/useLanguage';
import { selectCartLine, selectIsCartFull } from '@/redux/selectors/cartSelectors';
import { selectOwnItems } from '@/redux/selectors/catalogSelectors';
import { addOwnItem, updateItem } from '@/redux/thunks/itemThunks';

export function ItemEditorScreen({ route }: StackScreenProps<'ItemEditor'>): ReactElement {
  const { item: text, catalog, units } = useText();
  const dispatch = useAppDispatch();
  const { itemId, unlistedText = '' } = route.params;
  const item = useItem(itemId);
  // Read once, so that the saved item is not reported as its own duplicate while the screen closes.
  const [ownItems] = useState(useAppSelector(selectOwnItems));
  const cartUnit = useAppSelector((state) => item && selectCartLine(state, item.id)?.unit);
  const isCartFull = useAppSelector(selectIsCartFull);
  const addsToCart = unlistedText !== '' && !isCartFull;

  const form = useForm(
    item
      ? createItemForm(item)
      : { ...EMPTY_ITEM_FORM, name: unlistedText, partNumber: unlistedText },
    validateItemForm,
  );
  const { values, updateValues, getFieldProps } = form;
  const findDuplicate = useMemo(() => createDuplicateFinder(ownItems, itemId), [ownItems, itemId]);
  const duplicate = findDuplicate(values.partNumber);

  function saveFields(fields: ItemFields): void {
    if (!item) dispatch(addOwnItem(fields, addsToCart));
    else if (form.isDirty) dispatch(updateItem(item, fields));
  }

  if (!item && ownItems.length >= MAX_COUNT.ownItems) {
    return (
      <Screen title={text.newTitle}>
        <EmptyState
          icon="pricetags"
          title={text.limitTitle}
          message={text.formatLimitMessage(MAX_COUNT.ownItems)}
        />
      </Screen>
    );
  }

  return (
    <EditorScreen
      title={item ? text.edit : text.newTitle}
      form={form}
      onSave={saveFields}
      saveLabel={addsToCart ? text.saveAndAdd : undefined}
    >
      <Card className="gap-3 p-3">
        <TextField
          label={text.fields.name}
          placeholder={text.placeholders.name}
          isRequired
          {...getFieldProps('name', 'partNumber')}
        />
        <TextField
          label={text.fields.partNumber}
          placeholder={text.placeholders.partNumber}
          isRequired
          {...LITERAL_INPUT_PROPS}
          autoCapitalize="characters"
          {...getFieldProps('partNumber', 'maker')}
        />
        {duplicate && <Notice message={text.formatDuplicateWarning(duplicate.name)} />}
        <TextField
          label={text.fields.maker}
          autoCorrect={false}
          {...getFieldProps('maker', 'spec')}
        />
        <TextField
          label={text.fields.spec}
          placeholder={text.placeholders.spec}
          {...LITERAL_INPUT_PROPS}
          {...getFieldProps('spec', 'step')}
        />
      </Card>
      <Card className="gap-3 p-3">
        <View>
          <FieldLabel label={text.fields.category} />
          <ChipGroup>
            {CATEGORIES.map((category) => (
              <Chip
                key={category}
                label={catalog.groups[category]}
                isSelected={category === values.category}
                onPress={() => updateValues({ category })}
              />
            ))}
          </ChipGroup>
        </View>
        <View>
          <FieldLabel label={text.fields.unit} />
          <ChipGroup>
            {UNITS.map((unit) => (
              <Chip
                key={unit}
                label={units.names[unit]}
                isSelected={unit === values.unit}
                onPress={() => updateValues(applyUnit(values, unit))}
              />
            ))}
          </ChipGroup>
        </View>
        {cartUnit !== undefined && cartUnit !== values.unit && (
          <Notice message={text.unitChangeWarning} />
        )}
        <SwitchField
          label={text.fields.isCutLength}
          hint={text.cutLengthHint}
          value={values.isCutLength}
          onValueChange={(isCutLength) => updateValues(applyCutLengthFlag(values, isCutLength))}
        />
        <TextField
          label={text.fields.step}
          hint={text.stepHint}
          {...NUMBER_INPUT_PROPS}
          {...getFieldProps('step', 'note')}
        />
        <TextField
          label={text.fields.note}
          hint={text.noteHint}
          multiline
          {...getFieldProps('note')}
        />
      </Card>
    </EditorScreen>
  );
}
