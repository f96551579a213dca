import { createStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { KeyValueStorage } from '@/services/types';

export const ALL_PROPERTIES = 'all';

export interface PreferencesState {
  /** A property id or `ALL_PROPERTIES`, by user id. */
  selectedPropertyIds: Record<string, string | undefined>;
  selectProperty(userId: string, selection: string | undefined): void;
}

export type PreferencesStore = ReturnType<typeof createPreferencesStore>;

export function createPreferencesStore(storage: KeyValueStorage) {
  return createStore<PreferencesState>()(
    persist(
      (set) => ({
        selectedPropertyIds: {},
        selectProperty: (userId, selection) =>
          set((state) => ({
            selectedPropertyIds: { ...state.selectedPropertyIds, [userId]: selection },
          })),
      }),
      { name: 'preferences', version: 1, storage: createJSONStorage(() => storage) },
    ),
  );
}
