import { NameScreen } from '@/features/auth/screens/NameScreen';
import { SessionContext, useSessionStore } from '@/session/stores';

import { AccountNavigator } from './AccountNavigator';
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
            <AccountNavigator />
          </ScopeProvider>
        ) : (
          <NameScreen />
        )}
      </AccountProvider>
    </SessionContext>
  );
}
