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
import { matchHeadNoun } from './wordMatches';
import { getWordRole } from './wordRoles';

export interface ParsedQuery {
  /** Empty when the query has no letter or digit. */
  clauses: Clause[];
  /** True when the query has a part number, or a number and a Latin word such as `VVF`. */
  hasDesignation: boolean;
}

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

function buildHeadNounClauses({ headNouns }: SearchIndex, tokens: readonly Token[]): Clause[] {
  const [token] = tokens;
  if (tokens.length > 1 || !token || token.kind === 'number') return [];
  return [{ role: 'optional', matches: [matchHeadNoun(headNouns, token)] }];
}

function isNumber({ kind }: Token): boolean {
  return kind === 'number';
}

function isCode({ kind, text }: Token): boolean {
  return kind === 'latin' && getWordRole(text, false) === 'essential';
}

export function parseQuery(searchIndex: SearchIndex, query: string): ParsedQuery {
  const foldedQuery = foldText(query);
  const chunks = foldedQuery.split(/\s+/).map((text) => ({ text, tokens: tokenizeText(text) }));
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

  return {
    clauses: [
      ...tokenClauses,
      ...buildDimensionClauses(searchIndex.dimensions, foldedQuery, tokens),
      ...buildHeadNounClauses(searchIndex, tokens),
      { role: 'optional', matches: [exactMatch] },
      { role: 'optional', matches: containedMatches },
    ],
    hasDesignation: containedMatches.length > 0 || (tokens.some(isNumber) && tokens.some(isCode)),
  };
}
