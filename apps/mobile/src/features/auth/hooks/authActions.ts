import { requestCode, signOut, verifyCode } from '@roostdesk/contracts';
import { useTranslation } from 'react-i18next';

import { confirmAction } from '@/components/overlays/confirmAction';
import { useAllOutboxItems } from '@/offline/useOutbox';
import { useSession, useStores } from '@/session/stores';

export async function sendSignInCode(email: string): Promise<void> {
  await requestCode({ body: { email } });
}

export function useSignIn(): (email: string, code: string) => Promise<void> {
  const { sessionStore, preferencesStore } = useStores();

  return async (email, code) => {
    const { data: session } = await verifyCode({ body: { email, code } });
    // Without a selection, the session starts at the property picker.
    preferencesStore.getState().selectProperty(session.user.id, undefined);
    sessionStore.getState().startSession(session);
  };
}

/** Returns a function that asks for confirmation, then signs out. The outbox stays on the phone. */
export function useSignOut(): () => Promise<void> {
  const { t } = useTranslation();
  const { sessionStore } = useStores();
  const { accessToken } = useSession();
  const unsentCount = useAllOutboxItems().length;

  return async () => {
    const isConfirmed = await confirmAction({
      title: t('auth.signOutTitle'),
      message:
        unsentCount > 0
          ? t('auth.signOutUnsent', { count: unsentCount })
          : t('auth.signOutMessage'),
      confirmLabel: t('auth.signOut'),
    });
    if (isConfirmed) {
      sessionStore.getState().endSession();
      // Signing out must work offline. The token is then deleted without being revoked.
      await Promise.allSettled([signOut({ headers: { Authorization: `Bearer ${accessToken}` } })]);
    }
  };
}
