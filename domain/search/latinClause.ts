import { type Clause, type ClauseRole, matchKeys, type TokenContext } from './clause';
import type { SubstringIndex } from './invertedIndex';
import { MATCH_SCORE } from './scores';
import { UNIT_SYMBOLS } from './vocabulary';
import { matchWord } from './wordMatches';
import { getWordRole, isDistinguishingWord } from './wordRoles';

/** The length of an option code that follows a part number, as in `LSS9-4-48 LN`. */
const MAX_OPTION_CODE_LENGTH = 2;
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

function getRole(
  word: string,
  { tokens, index, isUnfinished, isRemark }: TokenContext,
): ClauseRole {
  const precedesNumber = tokens[index + 1]?.kind === 'number';
  const followsNumber = tokens[index - 1]?.kind === 'number';
  const isDetachedUnit = UNIT_SYMBOLS.includes(word) && followsNumber && !precedesNumber;
  if (isDetachedUnit) return 'optional';
  const isOptionCode =
    isRemark && word.length <= MAX_OPTION_CODE_LENGTH && !isDistinguishingWord(word);
  return isOptionCode ? 'descriptive' : getWordRole(word, isUnfinished);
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
