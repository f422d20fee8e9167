import { normalizeText } from './normalizeText';
import { SPELLING_VARIANTS, UNIT_SPELLINGS, UNIT_SYMBOLS } from './vocabulary';

export interface NumberToken {
  kind: 'number';
  /** The digits as written, such as `2.0`. */
  text: string;
  /** `text` without trailing decimal zeros, such as `2`. */
  value: string;
  /** The canonical unit, the suffix of a maker's number (`sk` in `WK4602SK`), or empty. */
  unit: string;
}

export interface WordToken {
  /** `japanese` also covers every other script outside ASCII. */
  kind: 'latin' | 'japanese';
  text: string;
}

export type Token = NumberToken | WordToken;

/** ASCII, symbols, CJK punctuation, diameter signs, and `ー` where folding left it as a dash. */
const NON_JAPANESE_CLASS = '\\u0000-\\u00bf×øφ\\u2000-\\u25ff\\u3000-\\u3004\\u3008-\\u3020・ー';

const UNIT_WORD_SOURCE = UNIT_SPELLINGS.map(([, source]) => source).join('|');
/** A unit symbol, or any letters after four digits. */
const UNIT_LETTERS_SOURCE = `(?:${UNIT_SYMBOLS.join('|')})(?![a-z])|(?<=\\d{4})[a-z]+`;
const UNIT_WORD_PATTERNS = UNIT_SPELLINGS.map(([unit, source]) => ({
  unit,
  pattern: new RegExp(`^(?:${source})$`),
}));

const DETACHED_UNIT_PATTERN = new RegExp(
  `(?<=\\d)[ -](?=(?:${UNIT_WORD_SOURCE})(?![a-z\\d]))`,
  'g',
);
const TOKEN_PATTERN = new RegExp(
  `(\\d+(?:\\.\\d+)?)(?:(${UNIT_WORD_SOURCE})|(${UNIT_LETTERS_SOURCE}))?` +
    `|([a-z]+)|[^${NON_JAPANESE_CLASS}]+`,
  'g',
);
const SEPARATOR_PATTERN = new RegExp(`(?![a-z\\d.])[${NON_JAPANESE_CLASS}]`, 'g');

/** Applies `normalizeText` and the spelling variants, and joins each unit word to its number. */
export function foldText(text: string): string {
  let foldedText = normalizeText(text);
  for (const [pattern, replacement] of SPELLING_VARIANTS) {
    foldedText = foldedText.replace(pattern, replacement);
  }
  return foldedText.replace(DETACHED_UNIT_PATTERN, '');
}

/** Returns whether `token` has the four or more digits of a maker's number, unlike a size. */
export function isMakerNumber({ text }: NumberToken): boolean {
  return /\d{4}/.test(text);
}

export function removeSeparators(foldedText: string): string {
  return foldedText.replace(SEPARATOR_PATTERN, '');
}

function findCanonicalUnit(unitWord: string): string | undefined {
  return UNIT_WORD_PATTERNS.find(({ pattern }) => pattern.test(unitWord))?.unit;
}

function createToken([text, digits, unitWord, unitLetters, latinWord]: RegExpMatchArray): Token {
  if (digits === undefined) return { kind: latinWord ? 'latin' : 'japanese', text };
  return {
    kind: 'number',
    text: digits,
    value: digits.includes('.') ? digits.replace(/\.?0+$/, '') : digits,
    unit: (unitWord ? findCanonicalUnit(unitWord) : unitLetters) ?? '',
  };
}

/** Splits `foldText` output into numbers with their units, Latin words and Japanese runs. */
export function tokenizeText(foldedText: string): Token[] {
  return Array.from(foldedText.matchAll(TOKEN_PATTERN), createToken);
}
