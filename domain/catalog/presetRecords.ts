import familiesFile from '@/assets/catalog/families.json';
import presetsFile from '@/assets/catalog/presets.json';
import type { Category } from '@/constants/categories';

import type { ItemFields } from './catalogItem';
import type { Pictogram } from './pictogram';

/** One line of `presets.json`. `name` and `spec` are English. */
export interface PresetRecord extends Omit<ItemFields, 'note'> {
  presetId: string;
  nameJa: string;
  specJa: string;
  familyId: string;
  /** Search aliases that apply to this preset and not to its whole family. */
  aliases?: string[];
  /** Overrides properties of the family's pictogram. */
  pictogram?: Partial<Pictogram>;
}

/** One entry of `families.json`. `label` and `note` are English. */
export interface FamilyRecord {
  id: string;
  category: Category;
  label: string;
  labelJa: string;
  /** Formal names and trade slang, for search. */
  aliases: string[];
  pictogram: Pictogram;
  /** The initial note of every preset in the family. */
  note?: string;
  noteJa?: string;
}

// Tests validate both bundled files against these types, so start-up does not parse them.
export const PRESET_RECORDS = presetsFile.items as readonly PresetRecord[];
export const FAMILY_RECORDS = familiesFile as readonly FamilyRecord[];

const presetRecordsById = new Map(PRESET_RECORDS.map((record) => [record.presetId, record]));
const familyRecordsById = new Map(FAMILY_RECORDS.map((record) => [record.id, record]));

export function findPresetRecord(presetId: string | null): PresetRecord | undefined {
  return presetId === null ? undefined : presetRecordsById.get(presetId);
}

export function getFamilyRecord({ presetId, familyId }: PresetRecord): FamilyRecord {
  const family = familyRecordsById.get(familyId);
  if (!family) throw new Error(`Preset ${presetId} has an unknown familyId: ${familyId}`);
  return family;
}
