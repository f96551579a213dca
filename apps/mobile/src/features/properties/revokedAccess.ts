import type { PropertyResponse } from '@roostdesk/contracts';
import type { Query } from '@tanstack/react-query';

import { compareRoles } from '@/session/roles';

interface PropertyReference {
  propertyId?: string;
}

/** The ids of the `previous` properties where the user still has the same role or a higher one. */
export function getRetainedPropertyIds(
  previous: PropertyResponse[],
  current: PropertyResponse[],
): string[] {
  return previous
    .filter((property) =>
      current.some(({ id, role }) => id === property.id && compareRoles(role, property.role) <= 0),
    )
    .map(({ id }) => id);
}

/**
 * True when `query` is known to hold data of one of `propertyIds` only: its request or its record
 * names the property. An "All properties" list or a booking's history names none.
 */
export function isLimitedToProperties(query: Query, propertyIds: string[]): boolean {
  const request = query.queryKey[0] as { query?: PropertyReference };
  const record = query.state.data as PropertyReference | undefined;
  const propertyId = request.query?.propertyId ?? record?.propertyId;
  return propertyId !== undefined && propertyIds.includes(propertyId);
}
