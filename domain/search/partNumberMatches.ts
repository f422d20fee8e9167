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

/** The match for a part number that occurs whole in the query. */
export interface ContainedMatch extends Match {
  /** The index of the first query token after the part number. */
  endIndex: number;
}

/** Returns the part numbers that occur whole in the query, longest first. A longer one scores more. */
export function matchContainedPartNumbers(
  searchIndex: SearchIndex,
  tokens: readonly Token[],
): ContainedMatch[] {
  const matches: ContainedMatch[] = [];
  for (let tokenCount = MAX_SEQUENCE_TOKEN_COUNT; tokenCount >= 2; tokenCount -= 1) {
    for (let endIndex = tokens.length; endIndex >= tokenCount; endIndex -= 1) {
      const key = buildSequenceKey(tokens.slice(endIndex - tokenCount, endIndex));
      const postingList = searchIndex.partNumberSequences.findPostingList(key);
      const score = tokenCount * BONUS_SCORE.partNumberToken;
      if (postingList) matches.push({ postingLists: [postingList], score, endIndex });
    }
  }
  return matches;
}

/** Matches the makers' part numbers that contain `chunk`, a piece of the query without spaces. */
export function matchPartNumberFragment(
  searchIndex: SearchIndex,
  chunk: string,
  chunkTokens: readonly Token[],
): Match {
  const fragment = removeSeparators(chunk);
  // Numbers with a unit, a decimal point or separators are sizes, which match whole.
  const isSize =
    chunkTokens.every((token) => token.kind === 'number') && !/^\d+[a-z]?$/.test(chunk);
  const isFragment = !isSize && FRAGMENT_PATTERN.test(fragment);
  return {
    postingLists: isFragment ? searchIndex.partNumberFragments.listBySubstring(fragment) : [],
    score: MATCH_SCORE.fragment,
  };
}
