import { getDashboardOptions } from '@roostdesk/contracts';
import { useQuery } from '@tanstack/react-query';

import { useScope } from '@/session/scope';

export function getDashboardQueryOptions(propertyId: string | undefined) {
  return getDashboardOptions({ query: { propertyId } });
}

export function useDashboardQuery() {
  return useQuery(getDashboardQueryOptions(useScope().propertyId));
}
