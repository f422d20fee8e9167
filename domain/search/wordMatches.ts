import { type Match, matchKeys } from './clause';
import type { SubstringIndex } from './invertedIndex';
import { WORDS_BY_READING } from './readings';
import { BONUS_SCORE, MATCH_SCORE } from './scores';
import { foldText, type WordToken } from './tokenizeText';
import { SYNONYM_GROUPS } from './vocabulary';
import { ROLE_WORDS } from './wordRoles';

const LATIN_WORD_PATTERN = /^[a-z]/;
const PLURAL_SUFFIX_PATTERN = /(?<=[a-z]{3})s$|(?<=x|ch)es$/;

const synonymGroups = SYNONYM_GROUPS.map((group) => group.map(foldText));
const readings = Object.entries(WORDS_BY_READING).map(([reading, kanjiWord]) => ({
  reading: foldText(reading),
  kanjiWord,
}));

const vocabularyPrefixes = new Set(
  [...synonymGroups.flat(), ...readings.map(({ reading }) => reading), ...ROLE_WORDS].flatMap(
    (word) => word.split('').map((_, index) => word.slice(0, index + 1)),
  ),
);

/** Returns whether `text` is the start of a word in `vocabulary.ts` or `readings.ts`. */
export function isVocabularyPrefix(text: string): boolean {
  return vocabularyPrefixes.has(text);
}

function matchReadings(terms: SubstringIndex, word: string, isUnfinished: boolean): Match[] {
  return readings
    .filter(({ reading }) => (isUnfinished ? reading.startsWith(word) : reading === word))
    .map(({ reading, kanjiWord }) => ({
      postingLists: terms.listBySubstring(kanjiWord),
      score: reading === word ? MATCH_SCORE.whole : MATCH_SCORE.prefix,
    }));
}

/** Japanese compounds have no word boundaries, so any substring of a term counts as a word. */
function matchJapaneseWord(terms: SubstringIndex, word: string, isUnfinished: boolean): Match[] {
  return [
    { postingLists: terms.listBySubstring(word), score: MATCH_SCORE.whole },
    ...(isVocabularyPrefix(word) ? matchReadings(terms, word, isUnfinished) : []),
  ];
}

function getSingular(word: string): string {
  return word.replace(PLURAL_SUFFIX_PATTERN, '');
}

function matchLatinWord(terms: SubstringIndex, word: string, isUnfinished: boolean): Match[] {
  const singular = getSingular(word);
  return [
    matchKeys(terms, [word], MATCH_SCORE.whole),
    matchKeys(terms, singular === word ? [] : [singular], MATCH_SCORE.close),
    { postingLists: isUnfinished ? terms.listByPrefix(word) : [], score: MATCH_SCORE.prefix },
  ];
}

function listSynonyms(isQueryWord: (word: string) => boolean): string[] {
  return synonymGroups.filter((group) => group.some(isQueryWord)).flat();
}

/** Matches `word` and its synonyms; with `isUnfinished`, also the words that start with it. */
export function matchWord(terms: SubstringIndex, word: string, isUnfinished: boolean): Match[] {
  const matchByScript = LATIN_WORD_PATTERN.test(word) ? matchLatinWord : matchJapaneseWord;
  const synonyms = listSynonyms((synonym) => synonym === word);
  const completions = isUnfinished ? listSynonyms((synonym) => synonym.startsWith(word)) : [];
  return [
    ...matchByScript(terms, word, isUnfinished),
    matchKeys(terms, synonyms, MATCH_SCORE.whole),
    matchKeys(terms, completions, MATCH_SCORE.prefix),
  ];
}

/** Matches the items that are what the word names: for `box`, a pull box but not a box cover. */
export function matchHeadNoun(headNouns: SubstringIndex, { kind, text }: WordToken): Match {
  if (kind === 'latin') return matchKeys(headNouns, [getSingular(text)], BONUS_SCORE.headNoun);
  const postingLists = headNouns.listBySubstring(text).filter(({ key }) => key.endsWith(text));
  return { postingLists, score: BONUS_SCORE.headNoun };
}
