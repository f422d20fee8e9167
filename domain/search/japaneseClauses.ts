import type { Clause, TokenContext } from './clause';
import type { SubstringIndex } from './invertedIndex';
import { BONUS_SCORE } from './scores';
import { SUFFIX_KANJI } from './vocabulary';
import { getWordRole, isVocabularyPrefix, matchWord } from './wordMatches';

/** A run of kana, the suffix after one, or a run of other characters. */
const SCRIPT_RUN_PATTERN = new RegExp(`[ァ-ヺ]+|(?<=[ァ-ヺ])[${SUFFIX_KANJI}]|[^ァ-ヺ]+`, 'g');
const SINGLE_KANA_PATTERN = /^[ァ-ヺ]$/;

/** Returns the longest start of `text` that occurs in a term or the vocabulary, or one character. */
function findLongestKnownPrefix(terms: SubstringIndex, text: string): string {
  let length = 1;
  while (length < text.length) {
    const candidate = text.slice(0, length + 1);
    if (!isVocabularyPrefix(candidate) && !terms.hasSubstring(candidate)) break;
    length += 1;
  }
  return text.slice(0, length);
}

/** Splits unspaced text between kana and kanji, then greedily into the longest known words. */
function segmentText(terms: SubstringIndex, text: string): string[] {
  const words: string[] = [];
  for (const scriptRun of text.match(SCRIPT_RUN_PATTERN) ?? []) {
    let remainder = scriptRun;
    while (remainder) {
      const word = findLongestKnownPrefix(terms, remainder);
      words.push(word);
      remainder = remainder.slice(word.length);
    }
  }
  return words;
}

function buildWordClause(terms: SubstringIndex, word: string, context: TokenContext): Clause {
  const role = getWordRole(word);
  // In `VE16 露出`, the remark says how the conduit is laid. It must not promote a surface box.
  if (role === 'optional' && context.isRemark) return { role, matches: [] };
  return { role, matches: matchWord(terms, word, context.isUnfinished) };
}

/** Returns a clause for each word of `text`, and one that rewards `text` as an unbroken phrase. */
export function buildJapaneseClauses(
  terms: SubstringIndex,
  text: string,
  context: TokenContext,
): Clause[] {
  const words = segmentText(terms, text);
  if (words.length === 1) return [buildWordClause(terms, text, context)];

  const phraseMatch = { postingLists: terms.listBySubstring(text), score: BONUS_SCORE.phrase };
  const wordClauses = words.flatMap((word, index): Clause[] => {
    if (!SINGLE_KANA_PATTERN.test(word)) {
      const isUnfinished = context.isUnfinished && index === words.length - 1;
      return [buildWordClause(terms, word, { ...context, isUnfinished })];
    }
    // A lone kana after a word is an inflection or a particle. At the start, the word is unknown.
    return index > 0 ? [] : [{ role: 'descriptive', matches: [phraseMatch] }];
  });
  return [...wordClauses, { role: 'optional', matches: [phraseMatch] }];
}
