import { type ClauseRole, type Match, matchKeys } from './clause';
import type { SubstringIndex } from './invertedIndex';
import { MATCH_SCORE } from './scores';
import { foldText } from './tokenizeText';
import { ACCESSORY_WORDS, OPTIONAL_WORDS, SYNONYM_GROUPS } from './vocabulary';

const LATIN_WORD_PATTERN = /^[a-z]/;
const PLURAL_SUFFIX_PATTERN = /(?<=[a-z]{3})s$|(?<=x|ch)es$/;

const foldedSynonymGroups = SYNONYM_GROUPS.map((group) => group.map(foldText));
const foldedOptionalWords = OPTIONAL_WORDS.map(foldText);
const foldedAccessoryWords = ACCESSORY_WORDS.map(foldText);
const vocabularyWords = [
  ...foldedSynonymGroups.flat(),
  ...foldedOptionalWords,
  ...foldedAccessoryWords,
];

export function getWordRole(word: string): ClauseRole {
  if (foldedOptionalWords.includes(word)) return 'optional';
  const isAccessory = foldedAccessoryWords.some((accessoryWord) => word.includes(accessoryWord));
  return isAccessory ? 'essential' : 'descriptive';
}

/** Returns whether `text` is the start of a word in `vocabulary.ts`. */
export function isVocabularyPrefix(text: string): boolean {
  return vocabularyWords.some((word) => word.startsWith(text));
}

/** Japanese compounds have no word boundaries, so any substring of a term counts as a word. */
function matchJapaneseWord(terms: SubstringIndex, word: string): Match[] {
  return [{ postingLists: terms.listBySubstring(word), score: MATCH_SCORE.whole }];
}

function matchLatinWord(terms: SubstringIndex, word: string): Match[] {
  const singular = word.replace(PLURAL_SUFFIX_PATTERN, '');
  return [
    matchKeys(terms, [word], MATCH_SCORE.whole),
    matchKeys(terms, singular === word ? [] : [singular], MATCH_SCORE.close),
  ];
}

function listSynonyms(isQueryWord: (word: string) => boolean): string[] {
  return foldedSynonymGroups.filter((group) => group.some(isQueryWord)).flat();
}

/** Matches `word` and its synonyms; with `isUnfinished`, also the words that start with it. */
export function matchWord(terms: SubstringIndex, word: string, isUnfinished: boolean): Match[] {
  const isLatin = LATIN_WORD_PATTERN.test(word);
  const matches = isLatin ? matchLatinWord(terms, word) : matchJapaneseWord(terms, word);
  const synonyms = listSynonyms((synonym) => synonym === word);
  matches.push(matchKeys(terms, synonyms, MATCH_SCORE.whole));
  if (!isUnfinished) return matches;

  if (isLatin) matches.push({ postingLists: terms.listByPrefix(word), score: MATCH_SCORE.prefix });
  const completions = listSynonyms((synonym) => synonym.startsWith(word));
  matches.push(matchKeys(terms, completions, MATCH_SCORE.prefix));
  return matches;
}
