import type { Category } from '@/constants/categories';
import { isOwnItem, type CatalogItem } from '@/domain/catalog/catalogItem';
import { getFamilyId } from '@/domain/catalog/families';

export interface CatalogFilter {
  group: Category | 'all' | 'own';
  familyId: string | null;
}

export const NO_FILTER: CatalogFilter = { group: 'all', familyId: null };

export function filterItems(
  items: CatalogItem[],
  { group, familyId }: CatalogFilter,
): CatalogItem[] {
  if (group === 'all') return items;
  if (group === 'own') return items.filter(isOwnItem);
  return items.filter(
    (item) =>
      item.category === group && (familyId === null || getFamilyId(item.presetId) === familyId),
  );
}
