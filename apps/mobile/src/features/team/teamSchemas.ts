import type { PropertyResponse, Role } from '@roostdesk/contracts';
import { t } from 'i18next';
import { z } from 'zod';

import { emailSchema } from '@/utils/fieldSchemas';

export const ASSIGNABLE_ROLES = ['head', 'manager', 'staff'] as const;

export const roleSchema = z.object({ role: z.enum(ASSIGNABLE_ROLES) });

export const accessSchema = roleSchema.extend({
  propertyIds: z.array(z.string()).min(1, { error: () => t('team.chooseProperty') }),
});

export const inviteSchema = accessSchema.extend({ email: emailSchema });

/** Ownership is only transferred, so an owner's nearest assignable role is head. */
export function toAssignableRole(role: Role): (typeof ASSIGNABLE_ROLES)[number] {
  return role === 'owner' ? 'head' : role;
}

/** Access is preselected only when there is a single candidate. */
export function getDefaultPropertyIds(candidates: PropertyResponse[]): string[] {
  return candidates.length === 1 ? candidates.map(({ id }) => id) : [];
}
