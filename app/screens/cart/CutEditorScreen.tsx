import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import type { StackScreenProps } from '@/app/navigation/routes';
import { CutRow } from '@/app/screens/cart/CutRow';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { EditorScreen } from '@/components/form/EditorScreen';
import { ErrorText } from '@/components/form/ErrorText';
import { ItemSummary } from '@/components/items/ItemSummary';
import { MAX_COUNT, MAX_QUANTITY } from '@/constants/limits';
import type { Cut } from '@/domain/cart/cart';
import {
  createCutForm,
  listCuts,
  sumCutLengths,
  validateCutForm,
  type CutForm,
} from '@/domain/cart/cuts';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useItem } from '@/hooks/useItem';
import { useText } from '@/hooks/useLanguage';
import { selectCartLine } from '@/redux/selectors/cartSelectors';
import { setLineCuts } from '@/redux/slices/cartSlice';

const NEW_CUT_FORM: CutForm = { length: '', count: '1', tag: '' };

export function CutEditorScreen({ route }: StackScreenProps<'CutEditor'>): ReactElement {
  const { cuts: text, units } = useText();
  const dispatch = useAppDispatch();
  const { itemId } = route.params;
  const item = useItem(itemId);
  const line = useAppSelector((state) => selectCartLine(state, itemId));
  const [initialForms] = useState(line ? listCuts(line).map(createCutForm) : []);
  const [forms, setForms] = useState(initialForms);
  const [showsErrors, setShowsErrors] = useState(false);

  const results = forms.map(validateCutForm);
  const cuts = results.flatMap((result) => (result.isValid ? [result.value] : []));
  const totalLength = forms.length === 0 ? (line?.qty ?? 0) : sumCutLengths(cuts);

  function submitCuts(): Cut[] | null {
    setShowsErrors(true);
    return cuts.length === forms.length && totalLength <= MAX_QUANTITY ? cuts : null;
  }

  const summary = (
    <View className="px-2">
      <View className="flex-row items-center justify-between">
        <AppText variant="strong" maxFontSizeMultiplier={1.5}>
          {text.total}
        </AppText>
        <AppText variant="heading" color="primary" maxFontSizeMultiplier={1.5}>
          {units.formatQuantity(totalLength, 'm')}
        </AppText>
      </View>
      <ErrorText
        error={totalLength > MAX_QUANTITY ? text.formatTotalTooLong(MAX_QUANTITY) : undefined}
      />
    </View>
  );

  return (
    <EditorScreen
      title={text.title}
      form={{ isDirty: forms !== initialForms, submit: submitCuts }}
      onSave={(validCuts) => dispatch(setLineCuts({ itemId, cuts: validCuts }))}
      summary={summary}
    >
      {item && (
        <Card className="p-2.5">
          <ItemSummary item={item} />
        </Card>
      )}
      {forms.map((form, index) => {
        const result = results[index];
        return (
          <CutRow
            key={index}
            rowNumber={index + 1}
            form={form}
            errors={showsErrors && result && !result.isValid ? result.errors : {}}
            onChange={(changedForm) =>
              setForms(
                forms.map((other, otherIndex) => (otherIndex === index ? changedForm : other)),
              )
            }
            onRemove={() => setForms(forms.filter((_, otherIndex) => otherIndex !== index))}
          />
        );
      })}
      {forms.length < MAX_COUNT.cutsPerLine ? (
        <Button
          variant="outlined"
          icon="add"
          label={text.add}
          onPress={() => setForms([...forms, NEW_CUT_FORM])}
        />
      ) : (
        <AppText variant="detail" color="textSecondary" className="text-center">
          {text.formatLimit(MAX_COUNT.cutsPerLine)}
        </AppText>
      )}
      <AppText variant="detail" color="textSecondary" className="px-2 text-center">
        {text.hint}
      </AppText>
    </EditorScreen>
  );
}
