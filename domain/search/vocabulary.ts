/**
 * Trade vocabulary that applies to every item. Words for one family or preset are aliases in
 * `assets/catalog/`. Patterns match `normalizeText` output: lowercase, with katakana for hiragana.
 */

/** Spellings of one word, rewritten in order in both the indexed text and the query. */
export const SPELLING_VARIANTS: readonly (readonly [RegExp, string])[] = [
  [/\s{2,}/g, ' '],
  [/(?<=[ァ-ヺ])ー/g, ''],
  [/(?<=(?:\d|mm|sq|\d[acp])\s?)x(?![a-z])/g, '×'],
  [/型/g, '形'],
  [/芯/g, '心'],
  [/無シ/g, 'ナシ'],
  [/可撓/g, '可トウ'],
  [/遮蔽/g, '遮ヘイ'],
  [/8角/g, '八角'],
  [/一(?=種)/g, '1'],
  [/二(?=種)/g, '2'],
  [/三(?=路)/g, '3'],
  [/四(?=路)/g, '4'],
  [/(?<=[34])ロ(?!ッ)/g, '路'],
  [/(?:カテゴリ|カテ|category)(?=\s?\d)/g, 'cat'],
  // The JIS suffix of eco cables (`EEF/F`), and dimension labels (`H=44`).
  [/(?<=e[a-z]?)\/f(?![a-z])|(?<![a-z])[dhlw]=/g, ''],
];

/** Canonical unit, and a pattern for its spellings. The first entry that matches wins. */
export const UNIT_SPELLINGS: readonly (readonly [string, string])[] = [
  // "2.0mm2c" is 2.0 mm with 2 cores, not 2.0 mm².
  ['sq', 'sq|mm\\^?2(?![\\d.cp心])|スケア|スケ|スクエア|°|□'],
  ['mm', 'mm|ミリ|m/m'],
  ['c', 'cores?|心'],
  ['p', 'pairs?|poles?|対|極'],
  ['r', 'twisted|個ヨリ'],
  ['way', 'way|路'],
  ['gang', 'gang|連用?'],
  ['module', 'module|[個コケヶ]用'],
  ['hub', 'hub|方出?'],
  ['socket', '個?口'],
  ['no', '号'],
  ['class', '種'],
  ['type', '形'],
];

/** Units that count only when they touch their number and end the word: `20a`, but not `20 a`. */
export const UNIT_SYMBOLS: readonly string[] = ['kv', 'ma', 'a', 'c', 'm', 'p', 'r', 'v', 'w'];

/** Solid conductor diameters in mm. Any other conductor size written with `mm` means sq. */
export const SOLID_DIAMETERS: readonly string[] = ['0.65', '0.9', '1.2', '1.6', '2', '2.6', '3.2'];

/** A query word also matches the other words of its group. */
export const SYNONYM_GROUPS: readonly (readonly string[])[] = [
  ['black', '黒', '黒色', 'くろ', 'ブラック'],
  ['white', '白', '白色', 'しろ', 'ホワイト'],
  ['red', '赤', '赤色', 'あか', 'レッド'],
  ['green', '緑', '緑色', 'みどり', 'グリーン'],
  ['yellow', '黄', '黄色', 'きいろ', 'イエロー'],
  ['blue', '青', '青色', 'あお', 'ブルー'],
  ['grey', 'gray', '灰', '灰色', 'グレー'],
  ['colour', 'color'],
  ['earthed', 'grounded'],
  ['panasonic', 'パナソニック', 'パナ'],
];

/** Kanji that end a modifier, as in `ステンレス製`. */
export const SUFFIX_KANJI = '用形製付式';

/** Words that estimates add around a product name. They raise a rank but never exclude an item. */
export const OPTIONAL_WORDS: readonly string[] = [
  ...SUFFIX_KANJI,
  ...['呼び', '径', 'サイズ', '電力', '電力用', '低圧', '塗代付'],
  ...['露出', '隠ぺい', '隠蔽', '配管', '配線', '露出配管', '露出配線'],
  ...['管内', '天井内', 'ころがし', '地中'],
  ...['for', 'with', 'type', 'size'],
];

/** Words for accessories. `E25 elbow` must find an elbow or nothing, never the conduit itself. */
export const ACCESSORY_WORDS: readonly string[] = [
  ...['カップリング', 'コネクタ', 'サドル', 'ベンド', 'エルボ', 'ユニバーサル', 'ロックナット'],
  ...['ブッシング', 'キャップ', 'クリップ', 'クランプ', 'ボックス', 'カバー', '端子', '継手'],
  ...['coupling', 'connector', 'saddle', 'bend', 'elbow', 'bushing', 'clamp', 'cover', 'terminal'],
];
