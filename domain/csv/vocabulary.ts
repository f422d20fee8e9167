import { CATEGORIES, type Category } from '@/constants/categories';
import { UNITS, type Unit } from '@/constants/units';
import { normalizeText } from '@/domain/search/normalizeText';

import { ITEM_FIELDS, type ItemField } from './csvItem';
import { CSV_TEXT, type CsvText } from './csvText';

// Each list is comma-separated, and adds to the identifier and the exported text of its key.

const HEADER_SYNONYMS: Record<ItemField, string> = {
  name: 'item name,product name,part name,名称,商品名,製品名,品目名,材料名,資材名,部材名,部品名',
  partNumber: 'part no,part num,P/N,model number,model no,型番,型式,形式,形名,形番,部品番号',
  maker: 'manufacturer,brand,mfr,メーカー名,メーカ,メーカ名,製造元',
  spec: 'specs,specifications,仕様,規格・仕様,仕様・規格,規格・寸法,形状・寸法',
  category: 'カテゴリ,カテゴリー',
  unit: 'units,UOM,unit of measure',
  step: 'quantity step,増減単位,増減幅,刻み,ステップ',
  isCutLength: 'sold by cut length,切売,切売り,切り売り品',
  note: 'notes',
};

/** Vaguer headers, best first. One is read only when the file has no better one for its field. */
const FALLBACK_HEADERS: Partial<Record<ItemField, string>> = {
  name: 'description,product,item,品目,名前',
  partNumber: 'メーカー品番,メーカー型番,MPN,model,product code,item code,SKU,商品コード',
  spec: 'size,サイズ,寸法',
  category: '種別,区分',
  note: 'remarks,remark,comments,comment,memo,メモ,摘要',
};

const UNIT_SYNONYMS: Record<Unit, string> = {
  pcs: 'pc,piece,pieces,ea,each,台,枚,面,ケ,ヶ,コ',
  m: 'metre,metres,meter,meters,メートル',
  roll: 'rolls,巻き,ロール',
  box: 'boxes',
  set: 'sets,セット',
  rigidLength: 'lengths',
  bag: 'bags',
};

const CATEGORY_SYNONYMS: Record<Category, string> = {
  cable: 'cables,wire,wires,電線,ケーブル,ケーブル・電線',
  conduit: 'conduits,配管,配管材,電線管・付属品',
  device: 'devices,wiring device',
  box: 'ボックス類',
  lighting: 'light,lights,照明器具',
  other: 'others',
};

const FLAG_SYNONYMS = {
  yes: 'y,true,1,○,〇,◯,✓,✔,あり,有,可,切り売り,切売',
  no: 'n,false,0,×,✕,なし,無,不可',
};

const IGNORED_PATTERN = /[\s_\-./・:*※\u200b]/g;

function normalizeTerm(text: string): string {
  return normalizeText(text).replace('#', 'no').replace(IGNORED_PATTERN, '');
}

function buildTermMap<Key extends string>(
  keys: readonly Key[],
  synonyms: Record<Key, string>,
  getExportedTerms: (text: CsvText) => Record<Key, string>,
): Map<string, Key> {
  return new Map(
    keys.flatMap((key) => {
      const exportedTerms = Object.values(CSV_TEXT).map((text) => getExportedTerms(text)[key]);
      const terms = [key, ...exportedTerms, ...synonyms[key].split(',')];
      return terms.map((term) => [normalizeTerm(term), key] as const);
    }),
  );
}

const FIELD_BY_TERM = buildTermMap(ITEM_FIELDS, HEADER_SYNONYMS, (text) => text.columns);
const UNIT_BY_TERM = buildTermMap(UNITS, UNIT_SYNONYMS, (text) => text.units);
const CATEGORY_BY_TERM = buildTermMap(CATEGORIES, CATEGORY_SYNONYMS, (text) => text.categories);
const FLAG_BY_TERM = buildTermMap(['yes', 'no'], FLAG_SYNONYMS, (text) => text);

export interface HeaderMatch {
  field: ItemField;
  /** Of several columns for one field, the lowest rank is read. */
  rank: number;
}

const FALLBACK_BY_TERM = new Map<string, HeaderMatch>(
  ITEM_FIELDS.flatMap((field) =>
    (FALLBACK_HEADERS[field]?.split(',') ?? []).map(
      (header, index) => [normalizeTerm(header), { field, rank: index + 2 }] as const,
    ),
  ),
);

/** A bracketed remark such as `(required)`. */
const REMARK_PATTERN = /[([【].*[)\]】]/;

/** Ranks a plain header first, then a header with a bracketed remark, then the fallback headers. */
export function matchHeader(text: string): HeaderMatch | undefined {
  const term = normalizeTerm(text);
  const bareTerm = term.replace(REMARK_PATTERN, '');
  const field = FIELD_BY_TERM.get(bareTerm);
  return field ? { field, rank: bareTerm === term ? 0 : 1 } : FALLBACK_BY_TERM.get(bareTerm);
}

export function parseUnit(text: string): Unit | undefined {
  return UNIT_BY_TERM.get(normalizeTerm(text));
}

export function parseCategory(text: string): Category {
  return CATEGORY_BY_TERM.get(normalizeTerm(text)) ?? 'other';
}

export function parseFlag(text: string): boolean | undefined {
  const flag = FLAG_BY_TERM.get(normalizeTerm(text));
  return flag === undefined ? undefined : flag === 'yes';
}
