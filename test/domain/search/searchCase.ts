import type { CatalogItem } from '@/domain/catalog/catalogItem';
import { findPresetRecord } from '@/domain/catalog/presetRecords';

/** Selects presets by their bundled record, so it holds in either language. */
export type ItemPredicate = (item: CatalogItem) => boolean;

export interface SearchCase {
  query: string;
  /** Selects the items that are right at rank one. Null when the query must find nothing. */
  isExpected: ItemPredicate | null;
}

function testPattern(pattern: string | RegExp, text: string): boolean {
  return typeof pattern === 'string' ? text === pattern : pattern.test(text);
}

/**
 * Selects the presets of `familyId`. A string `partNumber` must be equal; `description` is tested
 * against the English name and specification.
 */
export function selectPresets(
  familyId: string | RegExp,
  partNumber: string | RegExp = /./,
  description = /./,
): ItemPredicate {
  return ({ presetId }) => {
    const record = findPresetRecord(presetId);
    return (
      record !== undefined &&
      testPattern(familyId, record.familyId) &&
      testPattern(partNumber, record.partNumber) &&
      description.test(`${record.name} ${record.spec}`)
    );
  };
}

export function createCases(isExpected: ItemPredicate | null, ...queries: string[]): SearchCase[] {
  return queries.map((query) => ({ query, isExpected }));
}

/** Scores the ranked `results` of any search engine on one case. */
export function isRightAtRankOne(
  { isExpected }: SearchCase,
  results: readonly CatalogItem[],
): boolean {
  const [firstResult] = results;
  if (isExpected === null) return firstResult === undefined;
  return firstResult !== undefined && isExpected(firstResult);
}
