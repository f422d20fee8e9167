import { type Clause, matchKeys } from './clause';
import type { InvertedIndex } from './invertedIndex';
import { BONUS_SCORE } from './scores';
import { listDimensionKeys } from './termKeys';
import { type Token, tokenizeText } from './tokenizeText';

const CUBE_PATTERN = /(?<![\d.])(\d+)[×*]\1[×*]\1(?![\d.])/g;

/**
 * Rewards the items that have the query's consecutive numbers in the same order. For a cube the
 * order is required, because one `300` in an item satisfies all three tokens of `300×300×300`.
 */
export function buildDimensionClauses(
  dimensions: InvertedIndex,
  foldedQuery: string,
  tokens: readonly Token[],
): Clause[] {
  const cubes: string[] = foldedQuery.match(CUBE_PATTERN) ?? [];
  const requiredKeys = cubes.flatMap((cube) => listDimensionKeys(tokenizeText(cube)));
  return listDimensionKeys(tokens).map((key) => ({
    role: requiredKeys.includes(key) ? 'essential' : 'optional',
    matches: [matchKeys(dimensions, [key], BONUS_SCORE.phrase)],
  }));
}
