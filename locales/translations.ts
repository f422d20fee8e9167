import type { Language } from '@/constants/languages';
import { en } from '@/locales/en';
import { ja } from '@/locales/ja';

export type Translation = typeof en;
export type ToastKey = keyof Translation['toasts'];

export const translations: Record<Language, Translation> = { en, ja };
