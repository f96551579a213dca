import type { PropertyResponse } from '@roostdesk/contracts';
import type { Query } from '@tanstack/react-query';

import { getQueryPropertyId } from '@/api/topics';
import { compareRoles } from '@/session/roles';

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
  const record = query.state.data as { propertyId?: string } | undefined;
  const propertyId = getQueryPropertyId(query) ?? record?.propertyId;
  return propertyId !== undefined && propertyIds.includes(propertyId);
}
