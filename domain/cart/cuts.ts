import { MAX_COUNT, MAX_LENGTH, MAX_QUANTITY } from '@/constants/limits';
import type { Cut } from '@/domain/cart/cart';
import { parseQuantity } from '@/domain/cart/parseQuantity';
import {
  buildValidationResult,
  validateOptionalText,
  type ValidationResult,
} from '@/domain/text/fieldError';

export type CutForm = Record<keyof Cut, string>;

export function sumCutLengths(cuts: readonly Cut[]): number {
  return cuts.reduce((total, cut) => total + cut.length * cut.count, 0);
}

export function areCutsWithinLimits(cuts: readonly Cut[]): boolean {
  return cuts.length <= MAX_COUNT.cutsPerLine && sumCutLengths(cuts) <= MAX_QUANTITY;
}

/** A line without a cut list is one cut of its whole quantity. */
export function listCuts(line: { qty: number; cuts?: Cut[] }): Cut[] {
  return line.cuts ?? [{ length: line.qty, count: 1, tag: '' }];
}

/** Adds up the counts of cuts that have the same length and tag. */
export function combineCuts(cuts: readonly Cut[]): Cut[] {
  const cutsByKey = new Map<string, Cut>();
  for (const cut of cuts) {
    const key = `${cut.length}:${cut.tag}`;
    cutsByKey.set(key, { ...cut, count: cut.count + (cutsByKey.get(key)?.count ?? 0) });
  }
  return [...cutsByKey.values()];
}

/** Formats as `48m × 1 (P-1), 35m × 2` in either language. */
export function formatCuts(cuts: readonly Cut[]): string {
  return cuts
    .map(({ length, count, tag }) => `${length}m × ${count}${tag === '' ? '' : ` (${tag})`}`)
    .join(', ');
}

export function createCutForm({ length, count, tag }: Cut): CutForm {
  return { length: String(length), count: String(count), tag };
}

export function validateCutForm(form: CutForm): ValidationResult<Cut, keyof Cut> {
  const length = parseQuantity(form.length) ?? 0;
  const count = parseQuantity(form.count) ?? 0;
  return buildValidationResult<Cut, keyof Cut>(
    { length, count, tag: form.tag.trim() },
    {
      length: length === 0 ? { kind: 'invalidNumber' } : undefined,
      count: count === 0 ? { kind: 'invalidNumber' } : undefined,
      tag: validateOptionalText(form.tag, MAX_LENGTH.cutTag),
    },
  );
}
