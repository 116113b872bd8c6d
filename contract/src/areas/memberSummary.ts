import { z } from 'zod';
import { photoSchema } from './uploads';

/** How one member appears to another in any list, post, pin or conversation. */
export const memberSummarySchema = z.object({
  id: z.string(),
  displayName: z.string(),
  age: z.number(),
  photo: photoSchema.nullable(),
  /** Null when the member hides it. */
  isOnline: z.boolean().nullable(),
});
export type MemberSummary = z.infer<typeof memberSummarySchema>;
