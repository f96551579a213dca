import type { UserResponse } from '@roostdesk/contracts';
import { createStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { KeyValueStorage } from '@/services/types';

export interface Session {
  accessToken: string;
  user: UserResponse;
}

export interface SessionState {
  session: Session | null;
  /** True when the last session ended without a sign-out, which Sign-in explains. */
  hasExpired: boolean;
  startSession(session: Session): void;
  updateUser(user: UserResponse): void;
  expireSession(): void;
  endSession(): void;
}

export type SessionStore = ReturnType<typeof createSessionStore>;

export function createSessionStore(secureStorage: KeyValueStorage) {
  return createStore<SessionState>()(
    persist(
      (set) => ({
        session: null,
        hasExpired: false,
        startSession: (session) => set({ session, hasExpired: false }),
        updateUser: (user) =>
          set(({ session }) =>
            session?.user.id === user.id ? { session: { ...session, user } } : {},
          ),
        expireSession: () => set({ session: null, hasExpired: true }),
        endSession: () => set({ session: null, hasExpired: false }),
      }),
      {
        name: 'session',
        version: 1,
        storage: createJSONStorage(() => secureStorage),
        partialize: ({ session }) => ({ session }),
      },
    ),
  );
}
