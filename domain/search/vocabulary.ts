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
  [/無シ|(?<=ネジ)無/g, 'ナシ'],
  [/可撓/g, '可トウ'],
  [/(?<=[遮隠])[ヘペ]イ/g, '蔽'],
  [/防雨/g, '防水'],
  [/8角/g, '八角'],
  [/第?[一1](?=種)/g, '1'],
  [/第?[二2](?=種)/g, '2'],
  [/三(?=路)/g, '3'],
  [/四(?=路)/g, '4'],
  [/(?<=[34])ロ(?!ッ)/g, '路'],
  [/(?:カテゴリ|カテ|category)(?=\s?\d)/g, 'cat'],
  [/(?<=\d)w(?:形相当|相当|形)/g, '形'],
  // A square box: `300□×150` is 300×300×150.
  [/(\d{3})[□角]\s?×\s?(?=\d{3})/g, '$1×$1×'],
  // The JIS suffix of eco cables, as in `EEF/F`.
  [/(?<=e[a-z]?)\/f(?![a-z])/g, ''],
  [/(?<![a-z])ac ?(?=\d+v)/g, ''],
  // Dimension labels, as in `W200×H200`, `H=44` and `10×1500L`.
  [/(?<![a-z])[dhw](?=\d+×[dhw]\d)|(?<=\d×)[dhw](?=\d)/g, ''],
  [/(?<![a-z])[dhlw]=|(?<=×\d{3,4})l(?![a-z\d])/g, ''],
];

/** Canonical unit, and a pattern for its spellings. The first entry that matches wins. */
export const UNIT_SPELLINGS: readonly (readonly [string, string])[] = [
  // "2.0mm2c" is 2.0 mm with 2 cores, not 2.0 mm².
  ['sq', 'sqmm|sq|mm\\^?2(?![\\d.cp心])|スケア|スケ|スクエア|°|□'],
  ['mm', 'mm|ミリ|m/m'],
  ['kv', 'kv'],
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
export const UNIT_SYMBOLS: readonly string[] = ['ma', 'a', 'c', 'm', 'p', 'r', 'v', 'w'];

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
  ...['呼', '径', 'サイズ', 'シリーズ', '電力', '電力用', '低圧', '主幹', '塗代付'],
  ...['配管', '配線', '露出配管', '露出配線'],
  ...['for', 'with', 'type', 'size'],
];

/** How a cable or conduit is laid. Optional, except as a modifier: `露出コンセント` is a product. */
export const INSTALLATION_WORDS: readonly string[] = [
  '露出',
  '隠蔽',
  '管内',
  '天井内',
  'ころがし',
  '地中',
];

/** A word before one of these is a location, as in `ラック上`, and may be ignored. */
export const LOCATION_SUFFIXES: readonly string[] = ['上', '内', '埋設'];

/**
 * Kana and Latin words that restate a designation, and may be ignored beside one. Any other such
 * word can name another product, as in `E25 ベンダー` or `W3/8 nut`, so it must match.
 */
export const GENERIC_WORDS: readonly string[] = [
  ...['ケーブル', 'コード', 'ワイヤ', 'パイプ', 'チューブ', 'ビニル', 'ポリエチレン', 'シース'],
  // The kana of `可とう`.
  'とう',
  ...['cable', 'cord', 'wire', 'conduit', 'pipe', 'tube', 'insulated', 'sheathed', 'electrical'],
];

/**
 * Kanji words and two-letter codes that change the product, and so must match: `高圧 CVT 38` is not
 * the 600 V cable. Any other such word may be ignored beside a designation.
 */
export const DISTINGUISHING_WORDS: readonly string[] = [
  ...['黒', '白', '赤', '緑', '黄', '青', '灰', '茶', '橙', '紫'],
  ...['高圧', '耐火', '耐熱', '難燃', '耐候', '防水', '防爆', '屋外', '遮蔽', '被覆', '絶縁端子'],
  ...['安全', '漏電', '白熱', '非常', '端子', '継手', '支持', '金具', '工具'],
  ...['三菱', '東芝', '日立', '日東', '河村', '神保'],
  ...['em', 'fp', 'hv', 'wp'],
];
