import { dates } from '@/locales/en/dates';
import { email } from '@/locales/en/email';
import { toasts } from '@/locales/en/toasts';

export const en = { dates, email, toasts };
