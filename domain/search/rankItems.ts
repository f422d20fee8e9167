import type { CatalogItem } from '@/domain/catalog/catalogItem';

import type { Clause, ClauseRole } from './clause';

/** Running totals, by item index. */
interface ScoreTable {
  scores: Uint16Array;
  /** The number of required clauses that each item has matched. */
  matchCounts: Uint16Array;
}

// The loops in this file run once for each posting or item on every keystroke. They use indexes
// because an interpreter such as Hermes runs iterators and callbacks several times slower.

/** Adds each item's best score for `clause`, for the items that matched `requiredCount` so far. */
function applyClause(
  { scores, matchCounts }: ScoreTable,
  clause: Clause,
  requiredCount: number,
  isRequired: boolean,
): void {
  const bestScores = new Uint16Array(scores.length);
  for (const { postingLists, score: matchScore } of clause.matches) {
    for (let listIndex = 0; listIndex < postingLists.length; listIndex += 1) {
      const { itemIndexes, fieldScores } = postingLists[listIndex]!;
      for (let offset = 0; offset < itemIndexes.length; offset += 1) {
        const itemIndex = itemIndexes[offset]!;
        if (matchCounts[itemIndex]! < requiredCount) continue;
        const gain = matchScore + fieldScores[offset]! - bestScores[itemIndex]!;
        if (gain <= 0) continue;
        bestScores[itemIndex]! += gain;
        scores[itemIndex]! += gain;
        if (isRequired) matchCounts[itemIndex] = requiredCount + 1;
      }
    }
  }
}

/** Groups by score rather than sorting, which keeps equal scores in catalog order. */
function collectItems(
  items: readonly CatalogItem[],
  { scores, matchCounts }: ScoreTable,
  requiredCount: number,
): CatalogItem[] {
  const itemsByScore: CatalogItem[][] = [];
  for (let itemIndex = 0; itemIndex < items.length; itemIndex += 1) {
    if (matchCounts[itemIndex] !== requiredCount) continue;
    const score = scores[itemIndex]!;
    if (score > 0) (itemsByScore[score] ??= []).push(items[itemIndex]!);
  }
  // Object.values skips the holes of the sparse array.
  return ([] as CatalogItem[]).concat(...Object.values(itemsByScore).reverse());
}

/**
 * Returns the items that match every clause whose role is in `requiredRoles`, and at least one
 * clause in all, in descending score.
 */
export function rankItems(
  items: readonly CatalogItem[],
  clauses: readonly Clause[],
  requiredRoles: readonly ClauseRole[],
): CatalogItem[] {
  const requiredClauses = clauses.filter(({ role }) => requiredRoles.includes(role));
  const otherClauses = clauses.filter(({ role }) => !requiredRoles.includes(role));
  const table = {
    scores: new Uint16Array(items.length),
    matchCounts: new Uint16Array(items.length),
  };
  requiredClauses.forEach((clause, index) => applyClause(table, clause, index, true));
  otherClauses.forEach((clause) => applyClause(table, clause, requiredClauses.length, false));
  return collectItems(items, table, requiredClauses.length);
}
