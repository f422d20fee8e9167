import { useLocales } from 'expo-localization';
import { createContext, use } from 'react';

import { LANGUAGES, type Language } from '@/constants/languages';
import { useAppSelector } from '@/hooks/useAppStore';
import { translations, type Translation } from '@/locales/translations';

export const LanguageContext = createContext<Language>('en');

/** Returns the first of the phone's preferred languages that the app supports. */
export function usePhoneLanguage(): Language {
  const supportedLanguages = useLocales().flatMap(({ languageCode }) =>
    LANGUAGES.filter((language) => language === languageCode),
  );
  return supportedLanguages[0] ?? 'en';
}

export function useLanguage(): Language {
  return use(LanguageContext);
}

export function useEmailLanguage(): Language {
  const appLanguage = useLanguage();
  return useAppSelector((state) => state.settings.emailLanguage) ?? appLanguage;
}

export function useText(): Translation {
  return translations[useLanguage()];
}
