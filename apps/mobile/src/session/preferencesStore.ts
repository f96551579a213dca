import { createStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { Language } from '@/i18n/languages';
import type { KeyValueStorage } from '@/services/types';

export const ALL_PROPERTIES = 'all';

export interface PreferencesState {
  /** Null follows the phone's language. */
  language: Language | null;
  /** A property id or `ALL_PROPERTIES`, by user id. */
  selectedPropertyIds: Record<string, string | undefined>;
  selectLanguage(language: Language | null): void;
  selectProperty(userId: string, selection: string | undefined): void;
}

export type PreferencesStore = ReturnType<typeof createPreferencesStore>;

export function createPreferencesStore(storage: KeyValueStorage) {
  return createStore<PreferencesState>()(
    persist(
      (set) => ({
        language: null,
        selectedPropertyIds: {},
        selectLanguage: (language) => set({ language }),
        selectProperty: (userId, selection) =>
          set((state) => ({
            selectedPropertyIds: { ...state.selectedPropertyIds, [userId]: selection },
          })),
      }),
      { name: 'preferences', version: 1, storage: createJSONStorage(() => storage) },
    ),
  );
}
