import { useStore } from 'zustand';

import { createRequiredContext } from '@/utils/createRequiredContext';

import type { PreferencesState, PreferencesStore } from './preferencesStore';
import type { Session, SessionState, SessionStore } from './sessionStore';

export interface Stores {
  sessionStore: SessionStore;
  preferencesStore: PreferencesStore;
}

export const [StoresContext, useStores] = createRequiredContext<Stores>('StoresContext');

/** The session of the signed-in part of the app, where it is never null. */
export const [SessionContext, useSession] = createRequiredContext<Session>('SessionContext');

export function useSessionStore<TValue>(selector: (state: SessionState) => TValue): TValue {
  return useStore(useStores().sessionStore, selector);
}

export function usePreferencesStore<TValue>(selector: (state: PreferencesState) => TValue): TValue {
  return useStore(useStores().preferencesStore, selector);
}
