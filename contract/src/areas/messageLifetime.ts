import { z } from 'zod';

export const MESSAGE_LIFETIME_HOURS = [24, 168] as const;

export const lifetimeHoursSchema = z.literal(MESSAGE_LIFETIME_HOURS).nullable();
export type MessageLifetimeHours = z.infer<typeof lifetimeHoursSchema>;
