import { Stack } from 'expo-router';

import { OverlayHost } from '@/components/overlays/OverlayHost';
import { NameScreen } from '@/features/auth/screens/NameScreen';
import { SessionContext, useSessionStore } from '@/session/stores';

import { AccountProvider } from './AccountProvider';
import { ScopeProvider } from './ScopeProvider';

export function AccountLayout() {
  const session = useSessionStore((state) => state.session);
  if (!session) {
    return null;
  }
  return (
    <SessionContext value={session}>
      <AccountProvider key={session.user.id} userId={session.user.id}>
        {session.user.name ? (
          <ScopeProvider>
            <OverlayHost>
              <Stack screenOptions={{ headerShown: false }} />
            </OverlayHost>
          </ScopeProvider>
        ) : (
          <NameScreen />
        )}
      </AccountProvider>
    </SessionContext>
  );
}
