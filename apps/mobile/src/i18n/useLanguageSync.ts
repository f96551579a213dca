import { useLocales } from 'expo-localization';
import i18next from 'i18next';
import { useEffect } from 'react';

import { usePreferencesStore } from '@/session/stores';

import { resolveLanguage } from './languages';

/** Applies a change of the stored selection, or of the phone's languages, to i18next. */
export function useLanguageSync(): void {
  const selectedLanguage = usePreferencesStore((state) => state.language);
  const language = resolveLanguage(selectedLanguage, useLocales());

  useEffect(() => {
    if (i18next.language !== language) {
      void i18next.changeLanguage(language);
    }
  }, [language]);
}
