import type { en } from '@/locales/en';
import { catalogText } from '@/locales/ja/catalog';
import { dates } from '@/locales/ja/dates';
import { email } from '@/locales/ja/email';
import { filesText } from '@/locales/ja/files';
import { historyText } from '@/locales/ja/history';
import { orderingText } from '@/locales/ja/ordering';
import { settingsText } from '@/locales/ja/settings';
import { shellText } from '@/locales/ja/shell';
import { toasts } from '@/locales/ja/toasts';
import { units } from '@/locales/ja/units';

export const ja: typeof en = {
  ...shellText,
  ...catalogText,
  ...orderingText,
  ...historyText,
  ...settingsText,
  ...filesText,
  dates,
  email,
  toasts,
  units,
};
