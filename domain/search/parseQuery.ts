import type { Clause, TokenContext } from './clause';
import { buildDimensionClauses } from './dimensionClauses';
import { buildJapaneseClauses } from './japaneseClauses';
import { buildLatinClause } from './latinClause';
import { buildNumberClause } from './numberClause';
import {
  matchContainedPartNumbers,
  matchExactPartNumber,
  matchPartNumberFragment,
} from './partNumberMatches';
import { MATCH_SCORE } from './scores';
import type { SearchIndex } from './searchIndex';
import { foldText, type Token, tokenizeText } from './tokenizeText';

export interface ParsedQuery {
  /** Empty when the query has no letter or digit. */
  clauses: Clause[];
  /** True when the query has a part number, or a number and a code or accessory word. */
  hasDesignation: boolean;
}

/** Longer than an item's name, part number and specification together. */
const MAX_QUERY_LENGTH = 300;

/** The first character of `sq`, `スケ` or `ミリ`, while the user is still typing the unit. */
const UNFINISHED_UNIT_PATTERN = /(?<=\d)[sスミ]$/;

function buildTokenClauses({ terms }: SearchIndex, token: Token, context: TokenContext): Clause[] {
  switch (token.kind) {
    case 'number':
      return [buildNumberClause(terms, token, context)];
    case 'latin':
      return [buildLatinClause(terms, token.text, context)];
    case 'japanese':
      return buildJapaneseClauses(terms, token.text, context);
  }
}

export function parseQuery(searchIndex: SearchIndex, query: string): ParsedQuery {
  const foldedQuery = foldText(query.trim().slice(0, MAX_QUERY_LENGTH));
  const chunks = foldedQuery
    .replace(UNFINISHED_UNIT_PATTERN, '')
    .split(/\s+/)
    .map((text) => ({ text, tokens: tokenizeText(text) }));
  const tokens = chunks.flatMap((chunk) => chunk.tokens);
  if (tokens.length === 0) return { clauses: [], hasDesignation: false };

  const containedMatches = matchContainedPartNumbers(searchIndex, tokens);
  const remarkIndex = containedMatches[0]?.endIndex ?? tokens.length;
  const getContext = (token: Token): TokenContext => {
    const index = tokens.indexOf(token);
    return {
      tokens,
      index,
      isUnfinished: index === tokens.length - 1,
      isRemark: index >= remarkIndex,
    };
  };

  // A part number satisfies the tokens that spell it, wherever the query puts its separators.
  const exactMatch = matchExactPartNumber(searchIndex, foldedQuery);
  const tokenClauses = chunks.flatMap((chunk) => {
    const partNumberMatches = [
      { ...exactMatch, score: MATCH_SCORE.fragment },
      matchPartNumberFragment(searchIndex, chunk.text, chunk.tokens),
    ];
    return chunk.tokens
      .flatMap((token) => buildTokenClauses(searchIndex, token, getContext(token)))
      .map(({ role, matches }) => ({ role, matches: [...matches, ...partNumberMatches] }));
  });

  const numberCount = tokens.filter(({ kind }) => kind === 'number').length;
  const essentialCount = tokenClauses.filter(({ role }) => role === 'essential').length;
  return {
    clauses: [
      ...tokenClauses,
      ...buildDimensionClauses(searchIndex.dimensions, foldedQuery, tokens),
      { role: 'optional', matches: [exactMatch] },
      { role: 'optional', matches: containedMatches },
    ],
    hasDesignation:
      containedMatches.length > 0 || (numberCount > 0 && essentialCount > numberCount),
  };
}
