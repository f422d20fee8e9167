import type { Language } from '@/constants/languages';

import type { CatalogItem } from './catalogItem';
import { getFamilyRecord, PRESET_RECORDS, type PresetRecord } from './presetRecords';

/** The `createdAt` and `updatedAt` of every unedited preset. */
const PRESET_TIMESTAMP = '1970-01-01T00:00:00.000Z';

interface PresetCatalog {
  items: CatalogItem[];
  itemsById: Map<string, CatalogItem>;
}

const catalogsByLanguage: Partial<Record<Language, PresetCatalog>> = {};

function createPresetItem(record: PresetRecord, language: Language): CatalogItem {
  const family = getFamilyRecord(record);
  const isJapanese = language === 'ja';
  return {
    id: record.presetId,
    presetId: record.presetId,
    name: isJapanese ? record.nameJa : record.name,
    partNumber: record.partNumber,
    maker: record.maker,
    spec: isJapanese ? record.specJa : record.spec,
    category: record.category,
    unit: record.unit,
    step: record.step,
    isCutLength: record.isCutLength,
    note: (isJapanese ? family.noteJa : family.note) ?? '',
    hidden: false,
    editedFromPreset: false,
    createdAt: PRESET_TIMESTAMP,
    updatedAt: PRESET_TIMESTAMP,
  };
}

function createPresetCatalog(language: Language): PresetCatalog {
  const items = PRESET_RECORDS.map((record) => createPresetItem(record, language));
  return { items, itemsById: new Map(items.map((item) => [item.id, item])) };
}

function getPresetCatalog(language: Language): PresetCatalog {
  return (catalogsByLanguage[language] ??= createPresetCatalog(language));
}

/** Returns the presets in catalog order. Every call for one `language` returns the same array. */
export function listPresetItems(language: Language): CatalogItem[] {
  return getPresetCatalog(language).items;
}

export function findPresetItem(presetId: string, language: Language): CatalogItem | undefined {
  return getPresetCatalog(language).itemsById.get(presetId);
}
