import type { Clause, ClauseRole, TokenContext } from './clause';
import type { SubstringIndex } from './invertedIndex';
import { BONUS_SCORE } from './scores';
import { LOCATION_SUFFIXES, SUFFIX_KANJI } from './vocabulary';
import { isVocabularyPrefix, matchWord } from './wordMatches';
import { getWordRole, isInstallationWord } from './wordRoles';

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

/** Splits a run of one script greedily into the longest known words. */
function segmentScriptRun(terms: SubstringIndex, scriptRun: string): string[] {
  const words: string[] = [];
  let remainder = scriptRun;
  while (remainder) {
    const word = findLongestKnownPrefix(terms, remainder);
    words.push(word);
    remainder = remainder.slice(word.length);
  }
  return words;
}

function isSingleKana(word: string): boolean {
  return SINGLE_KANA_PATTERN.test(word);
}

/** Splits unspaced text into words, without the inflections that follow kanji (`け` in `引掛け`). */
function segmentText(terms: SubstringIndex, text: string, isUnfinished: boolean): string[] {
  const scriptRuns: string[] = text.match(SCRIPT_RUN_PATTERN) ?? [];
  return scriptRuns.flatMap((scriptRun, runIndex) => {
    const words = segmentScriptRun(terms, scriptRun);
    if (runIndex > 0 && isSingleKana(words[0]!)) words.shift();
    const isLastRun = runIndex === scriptRuns.length - 1;
    const finishedWords = isUnfinished && isLastRun ? words.slice(0, -1) : words;
    // A leftover kana shows an unknown word: `カッター` is not the `カッ` of `カップリング`.
    return finishedWords.some(isSingleKana) ? [scriptRun] : words;
  });
}

function getRole(word: string, laterWords: readonly string[], isUnfinished: boolean): ClauseRole {
  if (LOCATION_SUFFIXES.some((suffix) => laterWords[0]?.startsWith(suffix))) return 'descriptive';
  const modifiesProduct =
    isInstallationWord(word) &&
    laterWords.some((laterWord) => getWordRole(laterWord, false) === 'essential');
  return modifiesProduct ? 'essential' : getWordRole(word, isUnfinished);
}

function buildWordClause(
  terms: SubstringIndex,
  word: string,
  laterWords: readonly string[],
  context: TokenContext,
): Clause {
  const isUnfinished = context.isUnfinished && laterWords.length === 0;
  const role = getRole(word, laterWords, isUnfinished);
  // In `VE16 露出`, the remark says how the conduit is laid. It must not promote a surface box.
  if (role === 'optional' && context.isRemark) return { role, matches: [] };
  return { role, matches: matchWord(terms, word, isUnfinished) };
}

/** Returns a clause for each word of `text`, and one that rewards `text` as an unbroken phrase. */
export function buildJapaneseClauses(
  terms: SubstringIndex,
  text: string,
  context: TokenContext,
): Clause[] {
  const words = segmentText(terms, text, context.isUnfinished);
  const wordClauses = words.map((word, index) =>
    buildWordClause(terms, word, words.slice(index + 1), context),
  );
  if (words[0] === text) return wordClauses;

  const phraseMatch = { postingLists: terms.listBySubstring(text), score: BONUS_SCORE.phrase };
  return [...wordClauses, { role: 'optional', matches: [phraseMatch] }];
}
