import type { Role } from '@roostdesk/contracts';

const ROLES: Role[] = ['owner', 'head', 'manager', 'staff'];

/** Sorts higher roles first: the result is positive when `first` is the lower role. */
export function compareRoles(first: Role, second: Role): number {
  return ROLES.indexOf(first) - ROLES.indexOf(second);
}
