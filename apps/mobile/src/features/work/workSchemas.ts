import { z } from 'zod';

/** The value of a room, asset or assignee field. Outputs null for no selection. */
export const optionalIdSchema = z.string().transform((id) => id || null);
