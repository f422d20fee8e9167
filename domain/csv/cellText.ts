import type { ItemFields } from '@/domain/catalog/catalogItem';

import type { ItemField } from './csvItem';

const INVISIBLE_PATTERN = /[\0-\x08\x0e-\x1f\x7f\u200b\ufeff]/g;
const LINE_BREAK_PATTERN = /\r\n|[\r\v\f]/g;
const SEPARATOR_PATTERN = /[\n\t\u00a0]+/g;
const CLEANUP_PATTERN = /[\0-\x1f\x7f\u00a0\u200b\ufeff]/;

/** Cell contents that mean "same as the row above". */
export const DITTO_MARKS: readonly string[] = ['〃', '同上'];

/**
 * Matches text that an export prefixes with an apostrophe: a formula or a ditto mark, after any
 * number of apostrophes. Counting those apostrophes in makes the escape reversible.
 */
export const ESCAPE_PATTERN = new RegExp(`^'*(?:[=+\\-@＝＋－＠]|(?:${DITTO_MARKS.join('|')})$)`);

/** `="0012"`, which business systems write to stop Excel from dropping leading zeros. */
const TEXT_FORMULA_PATTERN = /^="([^"]*)"$/;

/** Removes outer spaces and invisible characters. Only a note keeps its line breaks. */
export function cleanCellText(text: string, field: ItemField): string {
  if (!CLEANUP_PATTERN.test(text)) return text.trim();
  const visibleText = text.replace(INVISIBLE_PATTERN, '').replace(LINE_BREAK_PATTERN, '\n').trim();
  return field === 'note' ? visibleText : visibleText.replace(SEPARATOR_PATTERN, ' ');
}

/** Returns `fields` as an import reads them back from an export. */
export function cleanItemFields(fields: ItemFields): ItemFields {
  return {
    name: cleanCellText(fields.name, 'name'),
    partNumber: cleanCellText(fields.partNumber, 'partNumber'),
    maker: cleanCellText(fields.maker, 'maker'),
    spec: cleanCellText(fields.spec, 'spec'),
    category: fields.category,
    unit: fields.unit,
    step: fields.step,
    isCutLength: fields.isCutLength,
    note: cleanCellText(fields.note, 'note'),
  };
}

/** Reverses the apostrophe escape and the `="text"` form. */
export function unescapeCellText(text: string): string {
  if (text.startsWith("'") && ESCAPE_PATTERN.test(text)) return text.slice(1);
  return text.startsWith('=') ? text.replace(TEXT_FORMULA_PATTERN, '$1').trim() : text;
}
