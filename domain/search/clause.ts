import type { InvertedIndex, PostingList } from './invertedIndex';
import type { Token } from './tokenizeText';

/** Items that satisfy a clause, and the score that they get for it. */
export interface Match {
  postingLists: readonly PostingList[];
  score: number;
}

/**
 * - `essential`: a number, a code or a word that tells products apart. Every result matches it.
 * - `descriptive`: any other word, or a remark. It is required unless that leaves a designation without results.
 * - `optional`: it only adds to the score.
 */
export type ClauseRole = 'essential' | 'descriptive' | 'optional';

/** One part of a query. An item scores the best of the matches that contain it. */
export interface Clause {
  role: ClauseRole;
  matches: Match[];
}

/** Returns the match for those of `keys` that are in `index`. */
export function matchKeys(index: InvertedIndex, keys: readonly string[], score: number): Match {
  return { postingLists: keys.flatMap((key) => index.findPostingList(key) ?? []), score };
}

/** The position of a token in its query. */
export interface TokenContext {
  tokens: readonly Token[];
  index: number;
  /** True for the last token, which the user may still be typing. */
  isUnfinished: boolean;
  /** True after a whole part number, where estimates add remarks: `LSS9-4-48 LN`, `IV 1.6×1`. */
  isRemark: boolean;
}
