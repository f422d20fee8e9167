import { normalizeText } from './normalizeText';

/** Letters that a romaji keyboard has not yet turned into kana, as in `すいっch`. */
const PENDING_ROMAJI_PATTERN = /(?<=[ぁ-ゖ]ー?)[a-zａ-ｚ]{1,2}$/;

/** The start of `sq`, `core`, `way`, `スケ`, `ミリ`, `しん` (心) or `個用` after a number. */
const UNFINISHED_UNIT_PATTERN = /(?<=\d ?)(?:s|cor?|wa|ス|ミ|シン?|[個コケヶ])$/;

const VOICING_MARKS = ['\u3099', '\u309a'];
const SMALL_KANA: Readonly<Record<string, string>> = {
  ア: 'ァ',
  イ: 'ィ',
  エ: 'ェ',
  オ: 'ォ',
  ツ: 'ッ',
  ヤ: 'ャ',
  ユ: 'ュ',
  ヨ: 'ョ',
};

export function removePendingRomaji(query: string): string {
  return query.replace(PENDING_ROMAJI_PATTERN, '');
}

/**
 * Returns what `query` may stand for while its end is being typed: the query without an unfinished
 * unit, and with its last kana voiced or small, which a kana keyboard enters with a second key.
 */
export function listUnfinishedVariants(query: string): string[] {
  const text = normalizeText(query);
  const stem = text.slice(0, -1);
  const baseKana = text.slice(-1).normalize('NFD').charAt(0);
  const modifiedKana = [
    SMALL_KANA[baseKana] ?? '',
    ...VOICING_MARKS.map((mark) => (baseKana + mark).normalize('NFC')),
  ].filter((kana) => kana.length === 1);
  return [
    text.replace(UNFINISHED_UNIT_PATTERN, ''),
    ...modifiedKana.map((kana) => stem + kana),
  ].filter((variant) => variant !== text);
}
