import { getDashboardOptions } from '@roostdesk/contracts';
import { useQuery } from '@tanstack/react-query';

import { useScope } from '@/session/scope';

export function useDashboardQuery() {
  const { propertyId } = useScope();
  return useQuery(getDashboardOptions({ query: { propertyId } }));
}
