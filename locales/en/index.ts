import { catalogText } from '@/locales/en/catalog';
import { dates } from '@/locales/en/dates';
import { email } from '@/locales/en/email';
import { filesText } from '@/locales/en/files';
import { historyText } from '@/locales/en/history';
import { orderingText } from '@/locales/en/ordering';
import { settingsText } from '@/locales/en/settings';
import { shellText } from '@/locales/en/shell';
import { toasts } from '@/locales/en/toasts';
import { units } from '@/locales/en/units';

export const en = {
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
