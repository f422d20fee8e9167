import type { Language } from '@/constants/languages';
import { csv as englishCsv } from '@/locales/en/csv';
import { csv as japaneseCsv } from '@/locales/ja/csv';

export type CsvText = typeof englishCsv;

export const CSV_TEXT: Record<Language, CsvText> = { en: englishCsv, ja: japaneseCsv };
