import { MAX_QUANTITY } from '@/constants/limits';

// NFKC is applied to these characters only: on the whole text it would read "1²" as 12.
const FULL_WIDTH_DIGIT_OR_COMMA = /[０-９，]/g;
const WHOLE_NUMBER = /^(\d+|[1-9],\d{3})$/;

/** Returns the whole number from 0 to MAX_QUANTITY that `text` spells, or null. */
export function parseQuantity(text: string): number | null {
  const digits = text
    .trim()
    .replace(FULL_WIDTH_DIGIT_OR_COMMA, (character) => character.normalize('NFKC'));
  if (!WHOLE_NUMBER.test(digits)) return null;
  const quantity = Number(digits.replace(',', ''));
  return quantity <= MAX_QUANTITY ? quantity : null;
}
