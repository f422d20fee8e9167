import { type Match, matchKeys } from './clause';
import { BONUS_SCORE, MATCH_SCORE } from './scores';
import type { SearchIndex } from './searchIndex';
import { buildSequenceKey } from './termKeys';
import { removeSeparators, type Token } from './tokenizeText';

const MAX_SEQUENCE_TOKEN_COUNT = 8;
/** Three digits, or four characters of any kind. */
const FRAGMENT_PATTERN = /^\d{3}$|^.{4,}$/;

export function matchExactPartNumber(searchIndex: SearchIndex, foldedQuery: string): Match {
  const keys = [removeSeparators(foldedQuery)];
  return matchKeys(searchIndex.compactPartNumbers, keys, BONUS_SCORE.exactPartNumber);
}

/** Matches the part numbers that occur whole in the query. A longer one scores more. */
export function matchContainedPartNumbers(
  searchIndex: SearchIndex,
  tokens: readonly Token[],
): Match[] {
  const matches: Match[] = [];
  const maxTokenCount = Math.min(tokens.length, MAX_SEQUENCE_TOKEN_COUNT);
  for (let tokenCount = 2; tokenCount <= maxTokenCount; tokenCount += 1) {
    const keys = tokens
      .slice(tokenCount - 1)
      .map((_, start) => buildSequenceKey(tokens.slice(start, start + tokenCount)));
    const score = tokenCount * BONUS_SCORE.partNumberToken;
    matches.push(matchKeys(searchIndex.partNumberSequences, keys, score));
  }
  return matches.filter(({ postingLists }) => postingLists.length > 0);
}

/** Matches the makers' part numbers that contain `chunk`, a piece of the query without spaces. */
export function matchPartNumberFragment(
  searchIndex: SearchIndex,
  chunk: string,
  chunkTokens: readonly Token[],
): Match {
  const fragment = removeSeparators(chunk);
  const isSize =
    chunkTokens.every((token) => token.kind === 'number') && !/^\d+[a-z]?$/.test(chunk);
  const isFragment = !isSize && FRAGMENT_PATTERN.test(fragment);
  return {
    postingLists: isFragment ? searchIndex.partNumberFragments.listBySubstring(fragment) : [],
    score: MATCH_SCORE.fragment,
  };
}
