import { type Clause, matchKeys } from './clause';
import type { InvertedIndex } from './invertedIndex';
import { BONUS_SCORE } from './scores';
import { buildSequenceKey, listDimensionKeys } from './termKeys';
import { type Token, tokenizeText } from './tokenizeText';

const BOX_SIZE_PATTERN = /(?<![\d.])\d{2,}(?:\s?[×*]\s?\d{2,}){2}(?![\d.])/g;

/** Returns whether `boxSize` ends the query with a two-digit depth, which may get a third digit. */
function isDepthUnfinished(foldedQuery: string, boxSize: string): boolean {
  return foldedQuery.endsWith(boxSize) && !/\d{3}$/.test(boxSize);
}

/**
 * Rewards the items that have the query's consecutive numbers in the same order. For a box size
 * the order is required, because 300×300×200 has every number of `200×200×300`.
 */
export function buildDimensionClauses(
  dimensions: InvertedIndex,
  foldedQuery: string,
  tokens: readonly Token[],
): Clause[] {
  const boxSizes: string[] = foldedQuery.match(BOX_SIZE_PATTERN) ?? [];
  const requiredKeys = boxSizes
    .filter((boxSize) => !isDepthUnfinished(foldedQuery, boxSize))
    .map((boxSize) => buildSequenceKey(tokenizeText(boxSize)));
  return listDimensionKeys(tokens).map((key) => ({
    role: requiredKeys.includes(key) ? 'essential' : 'optional',
    matches: [matchKeys(dimensions, [key], BONUS_SCORE.phrase)],
  }));
}
