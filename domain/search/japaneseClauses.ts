import type { Clause } from './clause';
import type { SubstringIndex } from './invertedIndex';
import { BONUS_SCORE } from './scores';
import { getWordRole, isVocabularyPrefix, matchWord } from './wordMatches';

const SCRIPT_RUN_PATTERN = /[ァ-ヺ]+|[^ァ-ヺ]+/g;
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

function buildWordClause(terms: SubstringIndex, word: string, isUnfinished: boolean): Clause {
  return { role: getWordRole(word), matches: matchWord(terms, word, isUnfinished) };
}

/** Returns a clause for each word of `text`, and one that rewards `text` as an unbroken phrase. */
export function buildJapaneseClauses(
  terms: SubstringIndex,
  text: string,
  isUnfinished: boolean,
): Clause[] {
  const words = segmentText(terms, text);
  if (words.length === 1) return [buildWordClause(terms, text, isUnfinished)];

  const phraseMatch = { postingLists: terms.listBySubstring(text), score: BONUS_SCORE.phrase };
  const wordClauses = words.flatMap((word, index): Clause[] => {
    if (!SINGLE_KANA_PATTERN.test(word)) {
      return [buildWordClause(terms, word, isUnfinished && index === words.length - 1)];
    }
    // A lone kana after a word is an inflection or a particle. At the start, the word is unknown.
    return index > 0 ? [] : [{ role: 'descriptive', matches: [phraseMatch] }];
  });
  return [...wordClauses, { role: 'optional', matches: [phraseMatch] }];
}
