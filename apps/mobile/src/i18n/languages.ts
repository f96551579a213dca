import type { Locale } from 'expo-localization';

export const LANGUAGES = ['en', 'hi'] as const;

export type Language = (typeof LANGUAGES)[number];

function isLanguage(languageCode: string | null): languageCode is Language {
  return LANGUAGES.some((language) => language === languageCode);
}

/** Returns `selectedLanguage`, or else the first supported language of `phoneLocales`. */
export function resolveLanguage(
  selectedLanguage: Language | null,
  phoneLocales: Pick<Locale, 'languageCode'>[],
): Language {
  return (
    selectedLanguage ?? phoneLocales.map((locale) => locale.languageCode).find(isLanguage) ?? 'en'
  );
}
