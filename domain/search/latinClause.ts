import { type Clause, type ClauseRole, matchKeys, type TokenContext } from './clause';
import type { SubstringIndex } from './invertedIndex';
import { MATCH_SCORE } from './scores';
import { UNIT_SYMBOLS } from './vocabulary';
import { getWordRole, matchWord } from './wordMatches';

/** A longer word is language, such as `cable`; a shorter one is a code, such as `MLFC`. */
const MAX_CODE_LENGTH = 4;
const MAX_JOINED_WORD_COUNT = 3;

/** Returns the concatenations of consecutive Latin words around `index`: `vvf` for `VV-F`. */
function listJoinedWords({ tokens, index }: TokenContext): string[] {
  const joinedWords: string[] = [];
  for (let wordCount = 2; wordCount <= MAX_JOINED_WORD_COUNT; wordCount += 1) {
    for (let start = Math.max(0, index - wordCount + 1); start <= index; start += 1) {
      const words = tokens.slice(start, start + wordCount).filter(({ kind }) => kind === 'latin');
      if (words.length === wordCount) joinedWords.push(words.map(({ text }) => text).join(''));
    }
  }
  return joinedWords;
}

function getRole(word: string, { tokens, index, isRemark }: TokenContext): ClauseRole {
  const precedesNumber = tokens[index + 1]?.kind === 'number';
  const followsNumber = tokens[index - 1]?.kind === 'number';
  const isDetachedUnit = UNIT_SYMBOLS.includes(word) && followsNumber && !precedesNumber;
  const wordRole = getWordRole(word);
  if (isDetachedUnit || wordRole === 'optional') return 'optional';
  const isCode = precedesNumber || word.length <= MAX_CODE_LENGTH;
  return isCode && !isRemark ? 'essential' : wordRole;
}

export function buildLatinClause(
  terms: SubstringIndex,
  word: string,
  context: TokenContext,
): Clause {
  return {
    role: getRole(word, context),
    matches: [
      ...matchWord(terms, word, context.isUnfinished),
      matchKeys(terms, listJoinedWords(context), MATCH_SCORE.whole),
    ],
  };
}
