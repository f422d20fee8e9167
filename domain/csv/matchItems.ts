import type { CatalogItem, ItemFields } from '@/domain/catalog/catalogItem';
import { groupByKey } from '@/domain/groups';
import { normalizeText } from '@/domain/search/normalizeText';

import { cleanItemFields } from './cellText';
import type { CsvItem, ItemField } from './csvItem';

/** Two rows with one part number that also agree in these fields describe the same item. */
const IDENTITY_FIELDS: readonly ItemField[] = ['maker', 'name', 'spec', 'unit', 'note'];

/** The fields in which an edited row may still agree with its stored item, strictest first. */
const PARTIAL_MATCH_FIELDS: readonly (readonly ItemField[])[] = [
  ['maker', 'name', 'spec', 'unit'],
  ['maker', 'name'],
  ['maker', 'spec'],
  ['maker'],
  [],
];

export interface ItemMatches {
  storedItems: Map<CsvItem, CatalogItem>;
  /** For each duplicate row, the row that it repeats. */
  originalRows: Map<CsvItem, CsvItem>;
}

/** The rows and stored items of one part number that have no match yet. */
interface Candidates {
  rows: readonly CsvItem[];
  items: readonly CatalogItem[];
}

type KeyFunction = (fields: ItemFields) => string;

function normalizeKey(text: string): string {
  return normalizeText(text).replace(/[\s\0-\x1f\x7f\u200b]+/g, '');
}

/** The key ignores width, case and spacing, and any field that one of `rows` does not state. */
function createKeyFunction(keyFields: readonly ItemField[], rows: readonly CsvItem[]): KeyFunction {
  const statedFields = keyFields.filter((field) =>
    rows.every((row) => row.providedFields.includes(field)),
  );
  return (fields) => statedFields.map((field) => normalizeKey(String(fields[field]))).join('\0');
}

/** True for one row and one item whose makers do not contradict each other. */
function isUnambiguous({ rows, items }: Candidates): boolean {
  if (rows.length !== 1 || items.length !== 1) return false;
  const makers = [...rows, ...items].map(({ maker }) => normalizeKey(maker));
  return makers.includes('') || makers[0] === makers[1];
}

/** Pairs, in order, the rows and items that share a key. Returns the candidates that remain. */
function pairByKey(
  candidates: Candidates,
  getKey: KeyFunction,
  matches: ItemMatches,
  canPair: (group: Candidates) => boolean = () => true,
): Candidates {
  if (candidates.rows.length === 0 || candidates.items.length === 0) return candidates;
  const itemGroups = groupByKey(candidates.items, getKey);
  const pairedItems = new Set<CatalogItem>();
  groupByKey(candidates.rows, getKey).forEach((rows, key) => {
    const items = itemGroups.get(key) ?? [];
    if (!canPair({ rows, items })) return;
    rows.forEach((row, index) => {
      const item = items[index];
      if (!item) return;
      matches.storedItems.set(row, item);
      pairedItems.add(item);
    });
  });
  return {
    rows: candidates.rows.filter((row) => !matches.storedItems.has(row)),
    items: candidates.items.filter((item) => !pairedItems.has(item)),
  };
}

/** Among rows with one key, keeps those matched to a stored item, or else the first row. */
function markDuplicates(rows: readonly CsvItem[], getKey: KeyFunction, matches: ItemMatches): void {
  groupByKey(rows, getKey).forEach((group) => {
    const originalRow = group.find((row) => matches.storedItems.has(row)) ?? group[0];
    for (const row of group) {
      if (originalRow && row !== originalRow && !matches.storedItems.has(row)) {
        matches.originalRows.set(row, originalRow);
      }
    }
  });
}

/** Pairs each row with an item that it leaves unchanged. Returns the items that remain. */
function pairUnchanged(group: Candidates, matches: ItemMatches): readonly CatalogItem[] {
  let { items } = group;
  groupByKey(group.rows, (row) => row.providedFields.join()).forEach((rows) => {
    const providedFields = rows[0]?.providedFields ?? [];
    const getExactKey: KeyFunction = (fields) => {
      const cleanFields = cleanItemFields(fields);
      return providedFields.map((field) => cleanFields[field]).join('\0');
    };
    items = pairByKey({ rows, items }, getExactKey, matches).items;
  });
  return items;
}

/** Duplicates are excluded before any update, so that a second import of a file changes nothing. */
function matchPartNumberGroup(group: Candidates, matches: ItemMatches): void {
  const items = pairUnchanged(group, matches);
  const getIdentityKey = createKeyFunction(IDENTITY_FIELDS, group.rows);
  markDuplicates(group.rows, getIdentityKey, matches);
  const rows = group.rows.filter(
    (row) => !matches.storedItems.has(row) && !matches.originalRows.has(row),
  );

  let candidates = pairByKey({ rows, items }, getIdentityKey, matches);
  for (const keyFields of PARTIAL_MATCH_FIELDS) {
    candidates = pairByKey(candidates, createKeyFunction(keyFields, rows), matches, isUnambiguous);
  }
}

/** Finds the stored item that each row describes. No item is matched twice. Takes linear time. */
export function matchItems(rows: readonly CsvItem[], items: readonly CatalogItem[]): ItemMatches {
  const matches: ItemMatches = { storedItems: new Map(), originalRows: new Map() };
  const getPartNumberKey: KeyFunction = ({ partNumber }) => normalizeKey(partNumber);
  const itemGroups = groupByKey(items, getPartNumberKey);
  groupByKey(rows, getPartNumberKey).forEach((groupRows, key) => {
    const group = { rows: groupRows, items: itemGroups.get(key) ?? [] };
    const [row] = group.rows;
    const [item] = group.items;
    if (group.rows.length > 1 || group.items.length > 1) matchPartNumberGroup(group, matches);
    else if (row && item && isUnambiguous(group)) matches.storedItems.set(row, item);
  });
  return matches;
}
