const HIRAGANA_PATTERN = /[ぁ-ゖ]/g;
const HIRAGANA_TO_KATAKANA_OFFSET = 0x60;

function convertToKatakana(hiragana: string): string {
  return String.fromCharCode(hiragana.charCodeAt(0) + HIRAGANA_TO_KATAKANA_OFFSET);
}

/** Folds character width (NFKC), letter case (to lowercase) and kana (hiragana to katakana). */
export function normalizeText(text: string): string {
  return text.normalize('NFKC').toLowerCase().replace(HIRAGANA_PATTERN, convertToKatakana);
}
