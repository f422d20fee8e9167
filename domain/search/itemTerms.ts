import type { CatalogItem } from '@/domain/catalog/catalogItem';

import { getSearchableText } from './searchableText';
import { buildSequenceKey, listDimensionKeys, UNKNOWN_UNIT } from './termKeys';
import {
  foldText,
  isMakerNumber,
  removeSeparators,
  type Token,
  tokenizeText,
} from './tokenizeText';

/** The index keys of one item. */
export interface ItemTerms {
  /** From the part number, name and maker. */
  nameTerms: string[];
  aliasTerms: string[];
  specTerms: string[];
  headNouns: string[];
  dimensionKeys: string[];
  partNumberSequenceKey: string;
  compactPartNumber: string;
  /** False for a trade designation such as `IV38SQ`, whose size must match whole. */
  isFoundByFragment: boolean;
}

const HYPHENATED_WORD_PATTERN = /[a-z]+(?:-[a-z]+)+/g;
const ENGLISH_WORD_PATTERN = /[a-z]{3,}/g;

const termsByItem = new WeakMap<CatalogItem, ItemTerms>();

/** Preset text and makers repeat, and there are few of them, so their analyses are kept. */
const analysesByPresetText = new Map<string, TextAnalysis>();
const analysesByMaker = new Map<string, TextAnalysis>();

interface TextAnalysis {
  foldedText: string;
  tokens: Token[];
  terms: string[];
  headNoun: string | undefined;
  dimensionKeys: string[];
}

function listTokenTerms(token: Token, missingUnit: string): string[] {
  if (token.kind !== 'number') return [token.text];
  if (!token.unit) return [token.text + missingUnit];
  return isMakerNumber(token) ? [token.value + token.unit, token.text] : [token.value + token.unit];
}

/** Returns the first Japanese compound, or else the last Latin word before a comma. */
function findHeadNoun(foldedText: string, tokens: readonly Token[]): string | undefined {
  const compound = tokens.find(({ kind }) => kind === 'japanese');
  return compound?.text ?? foldedText.split(',')[0]?.match(ENGLISH_WORD_PATTERN)?.pop();
}

function analyzeText(text: string, missingUnit: string): TextAnalysis {
  const foldedText = foldText(text);
  const tokens = tokenizeText(foldedText);
  const joinedWords = foldedText.match(HYPHENATED_WORD_PATTERN)?.map(removeSeparators) ?? [];
  return {
    foldedText,
    tokens,
    terms: [...tokens.flatMap((token) => listTokenTerms(token, missingUnit)), ...joinedWords],
    headNoun: findHeadNoun(foldedText, tokens),
    dimensionKeys: listDimensionKeys(tokens),
  };
}

function analyzeTypedText(text: string): TextAnalysis {
  return analyzeText(text, UNKNOWN_UNIT);
}

function analyzePresetText(text: string): TextAnalysis {
  const analysis = analysesByPresetText.get(text) ?? analyzeText(text, '');
  analysesByPresetText.set(text, analysis);
  return analysis;
}

function analyzeMaker(maker: string): TextAnalysis {
  const analysis = analysesByMaker.get(maker) ?? analyzeTypedText(maker);
  analysesByMaker.set(maker, analysis);
  return analysis;
}

function extractItemTerms(item: CatalogItem): ItemTerms {
  const { names, specs, aliases, isPresetText } = getSearchableText(item);
  const analyzeItemText = isPresetText ? analyzePresetText : analyzeTypedText;
  const nameAnalyses = names.map(analyzeItemText);
  const partNumberAnalysis = analyzeItemText(item.partNumber);
  const identityAnalyses = [partNumberAnalysis, ...nameAnalyses, analyzeMaker(item.maker)];
  const aliasAnalyses = aliases.map(analyzePresetText);
  const specAnalyses = specs.map(analyzeItemText);
  return {
    nameTerms: identityAnalyses.flatMap(({ terms }) => terms),
    aliasTerms: aliasAnalyses.flatMap(({ terms }) => terms),
    specTerms: specAnalyses.flatMap(({ terms }) => terms),
    headNouns: nameAnalyses.flatMap(({ headNoun }) => headNoun ?? []),
    dimensionKeys: [...identityAnalyses, ...aliasAnalyses, ...specAnalyses].flatMap(
      ({ dimensionKeys }) => dimensionKeys,
    ),
    partNumberSequenceKey: buildSequenceKey(partNumberAnalysis.tokens),
    compactPartNumber: removeSeparators(partNumberAnalysis.foldedText),
    isFoundByFragment: !isPresetText || item.maker !== '',
  };
}

/** Items are immutable, so the terms of one item object are extracted once. */
export function getItemTerms(item: CatalogItem): ItemTerms {
  let terms = termsByItem.get(item);
  if (!terms) {
    terms = extractItemTerms(item);
    termsByItem.set(item, terms);
  }
  return terms;
}
