import { type Clause, matchKeys } from './clause';
import { buildJapaneseClauses } from './japaneseClauses';
import { buildLatinClause } from './latinClause';
import { buildNumberClause } from './numberClause';
import {
  matchContainedPartNumbers,
  matchExactPartNumber,
  matchPartNumberFragment,
} from './partNumberMatches';
import { BONUS_SCORE, MATCH_SCORE } from './scores';
import type { SearchIndex } from './searchIndex';
import { listDimensionKeys } from './termKeys';
import { foldText, type Token, tokenizeText } from './tokenizeText';

export interface ParsedQuery {
  /** Empty when the query has no letter or digit. */
  clauses: Clause[];
  /** True when the query has a part number, or a code and a number, as in `PF-S 16`. */
  hasDesignation: boolean;
}

/** Longer than an item's name, part number and specification together. */
const MAX_QUERY_LENGTH = 300;

/** The first character of `sq`, `スケ` or `ミリ`, while the user is still typing the unit. */
const UNFINISHED_UNIT_PATTERN = /(?<=\d)[sスミ]$/;

function buildTokenClauses(
  { terms }: SearchIndex,
  token: Token,
  tokens: readonly Token[],
): Clause[] {
  const index = tokens.indexOf(token);
  const context = { tokens, index, isUnfinished: index === tokens.length - 1 };
  switch (token.kind) {
    case 'number':
      return [buildNumberClause(terms, token, context)];
    case 'latin':
      return [buildLatinClause(terms, token.text, context)];
    case 'japanese':
      return buildJapaneseClauses(terms, token.text, context.isUnfinished);
  }
}

function hasCodeAndNumber(tokens: readonly Token[]): boolean {
  return (
    tokens.some(({ kind }) => kind === 'latin') && tokens.some(({ kind }) => kind === 'number')
  );
}

export function parseQuery(searchIndex: SearchIndex, query: string): ParsedQuery {
  const foldedQuery = foldText(query.trim().slice(0, MAX_QUERY_LENGTH));
  const chunks = foldedQuery
    .replace(UNFINISHED_UNIT_PATTERN, '')
    .split(/\s+/)
    .map((text) => ({ text, tokens: tokenizeText(text) }));
  const tokens = chunks.flatMap((chunk) => chunk.tokens);
  if (tokens.length === 0) return { clauses: [], hasDesignation: false };

  // A part number satisfies the tokens that spell it, wherever the query puts its separators.
  const exactMatch = matchExactPartNumber(searchIndex, foldedQuery);
  const tokenClauses = chunks.flatMap((chunk) => {
    const partNumberMatches = [
      { ...exactMatch, score: MATCH_SCORE.fragment },
      matchPartNumberFragment(searchIndex, chunk.text, chunk.tokens),
    ];
    return chunk.tokens
      .flatMap((token) => buildTokenClauses(searchIndex, token, tokens))
      .map(({ role, matches }) => ({ role, matches: [...matches, ...partNumberMatches] }));
  });

  const containedMatches = matchContainedPartNumbers(searchIndex, tokens);
  const dimensionMatches = listDimensionKeys(tokens).map((key) => [
    matchKeys(searchIndex.dimensions, [key], BONUS_SCORE.phrase),
  ]);
  const bonusClauses = [[exactMatch], containedMatches, ...dimensionMatches].map(
    (matches): Clause => ({ role: 'optional', matches }),
  );
  return {
    clauses: [...tokenClauses, ...bonusClauses],
    hasDesignation: containedMatches.length > 0 || hasCodeAndNumber(tokens),
  };
}
