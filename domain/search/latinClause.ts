import { type Clause, type ClauseRole, matchKeys, type TokenContext } from './clause';
import type { SubstringIndex } from './invertedIndex';
import { MATCH_SCORE } from './scores';
import type { Token } from './tokenizeText';
import { UNIT_SYMBOLS } from './vocabulary';
import { getWordRole, matchWord } from './wordMatches';

/** A longer word is language, such as `cable`; a shorter one is a code, such as `MLFC`. */
const MAX_CODE_LENGTH = 4;
const MAX_JOINED_WORD_COUNT = 3;

/** Returns the concatenations of consecutive Latin words around `index`: `vvf` for `VV-F`. */
function listJoinedWords(tokens: readonly Token[], index: number): string[] {
  const joinedWords: string[] = [];
  for (let wordCount = 2; wordCount <= MAX_JOINED_WORD_COUNT; wordCount += 1) {
    for (let start = Math.max(0, index - wordCount + 1); start <= index; start += 1) {
      const words = tokens.slice(start, start + wordCount).filter(({ kind }) => kind === 'latin');
      if (words.length === wordCount) joinedWords.push(words.map(({ text }) => text).join(''));
    }
  }
  return joinedWords;
}

function getRole(word: string, previousToken?: Token, nextToken?: Token): ClauseRole {
  const precedesNumber = nextToken?.kind === 'number';
  const followsNumber = previousToken?.kind === 'number';
  const isDetachedUnit = UNIT_SYMBOLS.includes(word) && followsNumber && !precedesNumber;
  const wordRole = getWordRole(word);
  if (isDetachedUnit || wordRole === 'optional') return 'optional';
  return precedesNumber || word.length <= MAX_CODE_LENGTH ? 'essential' : wordRole;
}

export function buildLatinClause(
  terms: SubstringIndex,
  word: string,
  { tokens, index, isUnfinished }: TokenContext,
): Clause {
  return {
    role: getRole(word, tokens[index - 1], tokens[index + 1]),
    matches: [
      ...matchWord(terms, word, isUnfinished),
      matchKeys(terms, listJoinedWords(tokens, index), MATCH_SCORE.whole),
    ],
  };
}
