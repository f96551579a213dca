import { useMemo, type PropsWithChildren } from 'react';

import { usePropertiesQuery } from '@/features/properties/hooks/propertyQueries';
import { useRefreshOnForbidden } from '@/features/properties/hooks/useRefreshOnForbidden';
import { StartupScreen } from '@/features/shell/screens/StartupScreen';
import { createScope, ScopeContext } from '@/session/scope';
import { usePreferencesStore, useSession } from '@/session/stores';

import { useToday } from './useToday';

export function ScopeProvider({ children }: PropsWithChildren) {
  const { user } = useSession();
  const selection = usePreferencesStore((state) => state.selectedPropertyIds[user.id]);
  const propertiesQuery = usePropertiesQuery();
  const properties = propertiesQuery.data;
  const today = useToday();
  const scope = useMemo(
    () => properties && createScope(properties, selection, today),
    [properties, selection, today],
  );
  useRefreshOnForbidden();

  if (!scope) {
    return <StartupScreen query={propertiesQuery} />;
  }
  return <ScopeContext value={scope}>{children}</ScopeContext>;
}
