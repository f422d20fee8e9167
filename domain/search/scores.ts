/** Added to a match score for the field in which the term occurs. */
export const FIELD_SCORE = { name: 2, alias: 1, spec: 0 } as const;

/** The score of one query token. Levels are further apart than any two field scores. */
export const MATCH_SCORE = {
  /** A word, or a number in its most likely unit. */
  whole: 22,
  /** The singular of a word, or a number in its second most likely unit. */
  close: 19,
  /** A number in any other unit. */
  loose: 16,
  /** The start of a term, for the last token only. */
  prefix: 4,
  /** Any substring of a maker's part number. */
  fragment: 1,
} as const;

/** Scores for the query as a whole, or for several of its tokens. */
export const BONUS_SCORE = {
  exactPartNumber: 2_000,
  /** For each token of a part number that the query contains whole. */
  partNumberToken: 16,
  phrase: 8,
  /** For a one-word query that is the head noun of an item's name. */
  headNoun: 8,
} as const;
