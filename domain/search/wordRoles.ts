import type { ClauseRole } from './clause';
import { foldText } from './tokenizeText';
import {
  DISTINGUISHING_WORDS,
  GENERIC_WORDS,
  INSTALLATION_WORDS,
  OPTIONAL_WORDS,
} from './vocabulary';

const installationWords = INSTALLATION_WORDS.map(foldText);
const optionalWords = [...OPTIONAL_WORDS.map(foldText), ...installationWords];
const genericWords = GENERIC_WORDS.map(foldText);
const distinguishingWords = DISTINGUISHING_WORDS.map(foldText);
const ignorableWords = [...optionalWords, ...genericWords];

const GENERIC_COMPOUND_PATTERN = new RegExp(`^(?:${genericWords.join('|')})+s?$`);
const KANJI_PATTERN = /^[一-鿿]/;

/** The folded words that have a listed role. */
export const ROLE_WORDS: readonly string[] = [...ignorableWords, ...distinguishingWords];

export function isInstallationWord(word: string): boolean {
  return installationWords.includes(word);
}

export function isDistinguishingWord(word: string): boolean {
  return distinguishingWords.some((distinguishingWord) => word.includes(distinguishingWord));
}

/** Returns the role of a folded `word`. `vocabulary.ts` explains each list. */
export function getWordRole(word: string, isUnfinished: boolean): ClauseRole {
  if (optionalWords.includes(word)) return 'optional';
  if (KANJI_PATTERN.test(word)) return isDistinguishingWord(word) ? 'essential' : 'descriptive';

  const isIgnorable =
    GENERIC_COMPOUND_PATTERN.test(word) ||
    (isUnfinished && ignorableWords.some((ignorableWord) => ignorableWord.startsWith(word)));
  return isIgnorable ? 'descriptive' : 'essential';
}
