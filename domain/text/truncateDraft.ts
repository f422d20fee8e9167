import { MAX_LENGTH } from '@/constants/limits';

/**
 * Bounds text that is saved on every keystroke. The bound is above every field's limit, so a
 * truncated draft still shows its "too long" error and is never sent.
 */
export function truncateDraft(text: string): string {
  return text.length <= MAX_LENGTH.draft
    ? text
    : [...text.trimStart()].slice(0, MAX_LENGTH.draft).join('');
}
