import { getWorkOptionsOptions as getGeneratedOptions } from '@roostdesk/contracts';
import { queryOptions, useQuery } from '@tanstack/react-query';

/** The rooms, assets and assignees that a task or a ticket of `propertyId` can refer to. */
export function getWorkOptionsOptions(propertyId: string) {
  return queryOptions({
    ...getGeneratedOptions({ query: { propertyId } }),
    meta: { topics: ['tenancy', 'assets', 'team'] },
  });
}

export function useWorkOptionsQuery(propertyId: string) {
  return useQuery(getWorkOptionsOptions(propertyId));
}
