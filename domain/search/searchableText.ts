import type { CatalogItem } from '@/domain/catalog/catalogItem';
import {
  findPresetRecord,
  getFamilyRecord,
  type PresetRecord,
} from '@/domain/catalog/presetRecords';

/** The text by which an item is found, besides its part number and maker. */
export interface SearchableText {
  names: string[];
  specs: string[];
  aliases: string[];
  /** False when the user typed any of the text. */
  isPresetText: boolean;
}

/** Matches a size or count together with the letters attached to it, such as `2C` or `φ100`. */
const SIZE_PATTERN = /\S*\d\S*/g;

function listFamilyAliases(record: PresetRecord): string[] {
  const family = getFamilyRecord(record);
  return [...family.aliases, family.label, family.labelJa];
}

/**
 * A preset has both languages and its aliases. Once the user edits its text, it keeps only what
 * cannot contradict the edit: the size-free words of an unchanged name, and the family aliases.
 */
export function getSearchableText(item: CatalogItem): SearchableText {
  const typedText: SearchableText = {
    names: [item.name],
    specs: [item.spec],
    aliases: [],
    isPresetText: false,
  };
  const record = findPresetRecord(item.presetId);
  if (!record) return typedText;

  const names = [record.name, record.nameJa];
  const specs = [record.spec, record.specJa];
  const hasPresetName = names.includes(item.name);
  const hasPresetPartNumber = item.partNumber === record.partNumber;
  const familyAliases = hasPresetName || hasPresetPartNumber ? listFamilyAliases(record) : [];

  if (hasPresetName && hasPresetPartNumber && specs.includes(item.spec)) {
    const aliases = [...familyAliases, ...(record.aliases ?? [])];
    return { names, specs, aliases, isPresetText: true };
  }
  const sizeFreeNames = hasPresetName ? names.map((name) => name.replace(SIZE_PATTERN, '')) : [];
  return { ...typedText, names: [item.name, ...sizeFreeNames], aliases: familyAliases };
}
