import type { Category } from '@/constants/categories';
import type { Language } from '@/constants/languages';

import type { CatalogItem } from './catalogItem';
import type { Pictogram } from './pictogram';
import { FAMILY_RECORDS, findPresetRecord, getFamilyRecord } from './presetRecords';

export interface Family {
  id: string;
  label: string;
}

const CATEGORY_PICTOGRAMS: Record<Category, Pictogram> = {
  cable: { shape: 'roundCable' },
  conduit: { shape: 'rigidConduit' },
  device: { shape: 'outlet' },
  box: { shape: 'outletBox' },
  lighting: { shape: 'bulb' },
  other: { shape: 'tool' },
};

const pictogramsByPresetId = new Map<string, Pictogram>();

/** Returns the families of `category` in catalog order. */
export function listFamilies(category: Category, language: Language): Family[] {
  return FAMILY_RECORDS.filter((family) => family.category === category).map((family) => ({
    id: family.id,
    label: language === 'ja' ? family.labelJa : family.label,
  }));
}

export function getFamilyId(presetId: string | null): string | null {
  return findPresetRecord(presetId)?.familyId ?? null;
}

/**
 * Returns the same object on every call for one preset. An own item, or a preset that the user
 * moved to another category, gets the generic pictogram of its category.
 */
export function getPictogram(item: Pick<CatalogItem, 'presetId' | 'category'>): Pictogram {
  const record = findPresetRecord(item.presetId);
  if (record?.category !== item.category) return CATEGORY_PICTOGRAMS[item.category];

  let pictogram = pictogramsByPresetId.get(record.presetId);
  if (!pictogram) {
    pictogram = { ...getFamilyRecord(record).pictogram, ...record.pictogram };
    pictogramsByPresetId.set(record.presetId, pictogram);
  }
  return pictogram;
}
