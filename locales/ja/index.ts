import { dates } from '@/locales/ja/dates';
import { email } from '@/locales/ja/email';
import { toasts } from '@/locales/ja/toasts';

export const ja = { dates, email, toasts };
