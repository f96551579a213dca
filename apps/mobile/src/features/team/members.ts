import type { MembershipResponse, Role } from '@roostdesk/contracts';

import { compareRoles } from '@/session/roles';

/** One person, with their memberships in every property whose team the user manages. */
export interface Member {
  /** The id of one of the memberships. It identifies the person in a route. */
  id: string;
  userId: string | null;
  email: string;
  /** The e-mail address, until the person has entered a name. */
  name: string;
  isInvited: boolean;
  invitedAt: string;
  /** The role in the selected property, or the highest one under "All properties". */
  role: Role;
  memberships: MembershipResponse[];
}

function getMemberName({ userName, inviteEmail }: MembershipResponse): string {
  return userName ?? inviteEmail;
}

/** Returns the members of `propertyId`, or of every property, by role and name. */
export function groupMemberships(memberships: MembershipResponse[], propertyId?: string): Member[] {
  const memberByEmail = new Map<string, Member>();
  const selectedMemberships = memberships
    .filter((membership) => !propertyId || membership.propertyId === propertyId)
    .sort(
      (first, second) =>
        compareRoles(first.role, second.role) ||
        getMemberName(first).localeCompare(getMemberName(second)),
    );

  for (const membership of selectedMemberships) {
    if (!memberByEmail.has(membership.inviteEmail)) {
      memberByEmail.set(membership.inviteEmail, createMember(membership));
    }
  }
  for (const membership of memberships) {
    memberByEmail.get(membership.inviteEmail)?.memberships.push(membership);
  }
  return [...memberByEmail.values()];
}

function createMember(membership: MembershipResponse): Member {
  return {
    id: membership.id,
    userId: membership.userId,
    email: membership.inviteEmail,
    name: getMemberName(membership),
    isInvited: membership.status === 'invited',
    invitedAt: membership.createdAt,
    role: membership.role,
    memberships: [],
  };
}
