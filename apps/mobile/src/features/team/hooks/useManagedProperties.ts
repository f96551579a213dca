import type { PropertyResponse } from '@roostdesk/contracts';

import { useScope } from '@/session/scope';

/** Every property whose team the user manages, whichever property is selected. */
export function useManagedProperties(): PropertyResponse[] {
  const { properties, hasPermission } = useScope();
  return properties.filter(({ id }) => hasPermission('manage_team', id));
}
