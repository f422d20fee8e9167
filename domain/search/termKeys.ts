import type { Token } from './tokenizeText';

/**
 * Suffix of the term for a number that the user typed without a unit, and which may therefore
 * have any unit. In a preset, a number without a unit has none.
 */
export const UNKNOWN_UNIT = '?';

/** Returns a key that ignores units and separators: `VV-F 2.0mm×3C` and `vvf2-3` share one. */
export function buildSequenceKey(tokens: readonly Token[]): string {
  return tokens
    .map((token) => (token.kind === 'number' ? `(${token.value})` : token.text))
    .join('');
}

/** Returns a key for every two and three consecutive numbers, as in `2.0-2C` or `150×150×100`. */
export function listDimensionKeys(tokens: readonly Token[]): string[] {
  const keys: string[] = [];
  let numberCount = 0;
  tokens.forEach((token, index) => {
    numberCount = token.kind === 'number' ? numberCount + 1 : 0;
    if (numberCount >= 2) keys.push(buildSequenceKey(tokens.slice(index - 1, index + 1)));
    if (numberCount >= 3) keys.push(buildSequenceKey(tokens.slice(index - 2, index + 1)));
  });
  return keys;
}
