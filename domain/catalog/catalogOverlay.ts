/** The catalog is the bundled presets overlaid with the stored items. */

import type { Language } from '@/constants/languages';
import type { CatalogItem } from '@/domain/catalog/catalogItem';
import { findPresetItem, listPresetItems } from '@/domain/catalog/presets';

type StoredItemsById = ReadonlyMap<string, CatalogItem>;

/** Returns undefined for an item that is deleted or hidden. */
export type FindItem = (itemId: string) => CatalogItem | undefined;

export function createItemFinder(storedItemsById: StoredItemsById, language: Language): FindItem {
  return (itemId) => {
    const item = storedItemsById.get(itemId) ?? findPresetItem(itemId, language);
    return item?.hidden ? undefined : item;
  };
}

/** Returns the visible presets in catalog order, then the own items. */
export function listCatalogItems(
  storedItemsById: StoredItemsById,
  language: Language,
): CatalogItem[] {
  const presets = listPresetItems(language).map((item) => storedItemsById.get(item.id) ?? item);
  const otherItems = [...storedItemsById.values()].filter(
    (item) => item.presetId === null || !findPresetItem(item.id, language),
  );
  return presets.concat(otherItems).filter((item) => !item.hidden);
}
