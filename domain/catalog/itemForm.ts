import { MAX_ITEM_TEXT_LENGTH } from '@/constants/limits';
import { parseQuantity } from '@/domain/cart/parseQuantity';
import {
  DEFAULT_CUT_LENGTH_STEP,
  type CatalogItem,
  type ItemFields,
} from '@/domain/catalog/catalogItem';
import { normalizeText } from '@/domain/search/normalizeText';
import {
  buildValidationResult,
  validateOptionalText,
  validateRequiredText,
  type ValidationResult,
} from '@/domain/text/fieldError';

export type ItemForm = Omit<ItemFields, 'step'> & { step: string };

export const EMPTY_ITEM_FORM: ItemForm = {
  name: '',
  partNumber: '',
  maker: '',
  spec: '',
  category: 'other',
  unit: 'pcs',
  step: '1',
  isCutLength: false,
  note: '',
};

export function createItemForm(item: CatalogItem): ItemForm {
  const { name, partNumber, maker, spec, category, unit, step, isCutLength, note } = item;
  return { name, partNumber, maker, spec, category, unit, step: String(step), isCutLength, note };
}

/** A cut-length item is sold in metres. A step left at its default follows the flag. */
export function applyCutLengthFlag(form: ItemForm, isCutLength: boolean): ItemForm {
  const [oldDefault, newDefault] = isCutLength
    ? [1, DEFAULT_CUT_LENGTH_STEP]
    : [DEFAULT_CUT_LENGTH_STEP, 1];
  return {
    ...form,
    isCutLength,
    unit: isCutLength ? 'm' : form.unit,
    step: parseQuantity(form.step) === oldDefault ? String(newDefault) : form.step,
  };
}

export function applyUnit(form: ItemForm, unit: ItemForm['unit']): ItemForm {
  const endsCutLength = form.isCutLength && unit !== 'm';
  return { ...(endsCutLength ? applyCutLengthFlag(form, false) : form), unit };
}

export function validateItemForm(form: ItemForm): ValidationResult<ItemFields, keyof ItemForm> {
  const step = parseQuantity(form.step) ?? 0;
  return buildValidationResult<ItemFields, keyof ItemForm>(
    {
      ...form,
      name: form.name.trim(),
      partNumber: form.partNumber.trim(),
      maker: form.maker.trim(),
      spec: form.spec.trim(),
      note: form.note.trim(),
      step,
    },
    {
      name: validateRequiredText(form.name, MAX_ITEM_TEXT_LENGTH.name),
      partNumber: validateRequiredText(form.partNumber, MAX_ITEM_TEXT_LENGTH.partNumber),
      maker: validateOptionalText(form.maker, MAX_ITEM_TEXT_LENGTH.maker),
      spec: validateOptionalText(form.spec, MAX_ITEM_TEXT_LENGTH.spec),
      step: step === 0 ? { kind: 'invalidNumber' } : undefined,
      note: validateOptionalText(form.note, MAX_ITEM_TEXT_LENGTH.note),
    },
  );
}

/** Returns a lookup of the own items other than `editedItemId`, ignoring width and case. */
export function createDuplicateFinder(
  ownItems: readonly CatalogItem[],
  editedItemId: string | undefined,
): (partNumber: string) => CatalogItem | undefined {
  const itemsByPartNumber = new Map(
    ownItems
      .filter((item) => item.id !== editedItemId)
      .map((item) => [normalizeText(item.partNumber), item]),
  );
  return (partNumber) => itemsByPartNumber.get(normalizeText(partNumber.trim()));
}
