import { z } from 'zod';
import { defineEndpoint } from '../core/endpoint';
import { cityIdSchema, coordinatesSchema, timestampSchema } from '../core/primitives';
import { createListQuerySchema } from '../core/query';
import { memberSummarySchema } from './memberSummary';

export const ACTIVITIES = ['coffee', 'drinks', 'sightseeing', 'sports', 'chat', 'other'] as const;
export type Activity = (typeof ACTIVITIES)[number];
export const MAX_PRESENCE_HOURS = 12;

export const PIN_TYPES = ['member', 'group', 'post', 'event'] as const;
export type PinType = (typeof PIN_TYPES)[number];

const activitySchema = z.enum(ACTIVITIES);

/** `id` is that of the member, group, post or event. The pin leaves the map at `expiresAt`. */
const pinBaseSchema = coordinatesSchema.extend({
  id: z.string(),
  expiresAt: timestampSchema.nullable(),
});

const memberPinSchema = pinBaseSchema.extend({
  type: z.literal('member'),
  expiresAt: timestampSchema,
  activity: activitySchema,
  member: memberSummarySchema,
});
export type MemberPin = z.infer<typeof memberPinSchema>;

const pinSchema = z.discriminatedUnion('type', [
  memberPinSchema,
  pinBaseSchema.extend({ type: z.literal('group'), name: z.string(), memberCount: z.number() }),
  pinBaseSchema.extend({
    type: z.literal('post'),
    excerpt: z.string(),
    createdAt: timestampSchema,
  }),
  pinBaseSchema.extend({
    type: z.literal('event'),
    title: z.string(),
    venue: z.string(),
    startAt: timestampSchema,
  }),
]);
export type Pin = z.infer<typeof pinSchema>;

const presenceSchema = coordinatesSchema.extend({
  userId: z.string(),
  activity: activitySchema,
  cityId: z.string(),
  expiresAt: timestampSchema,
});
export type Presence = z.infer<typeof presenceSchema>;

export interface PresenceChange {
  userId: string;
  cityId: string;
  /** Null when the member has left the map. */
  pin: MemberPin | null;
}

export interface MapServerEvents {
  /** Sent for the recipient's current city, and for the city of their `map.watch`. */
  'presence.changed': (change: PresenceChange) => void;
}

export const mapWatchSchema = z.object({ cityId: cityIdSchema.nullable() });

export interface MapClientEvents {
  /** Names the city whose map this socket shows, until the next `map.watch` or a disconnect. */
  'map.watch': (payload: z.input<typeof mapWatchSchema>) => void;
}

export const mapEndpoints = {
  listPins: defineEndpoint({
    summary:
      'List up to 5,000 pins within 50 km of a city. `serverTime` lets a client time their expiry',
    method: 'GET',
    path: '/cities/:id/pins',
    access: 'reader',
    params: z.object({ id: cityIdSchema }),
    query: z.object({ pinTypes: createListQuerySchema(z.enum(PIN_TYPES)).optional() }),
    response: z.object({ items: z.array(pinSchema), serverTime: timestampSchema }),
  }),
  getPresence: defineEndpoint({
    summary: "Get the viewer's own pin",
    method: 'GET',
    path: '/me/presence',
    access: 'reader',
    response: z.object({ presence: presenceSchema.nullable(), serverTime: timestampSchema }),
  }),
  setPresence: defineEndpoint({
    summary:
      'Appear on the map of the home, device or chosen city. The position is rounded to 3 decimals',
    method: 'PUT',
    path: '/me/presence',
    access: 'approved',
    rateLimit: 'presence',
    body: coordinatesSchema.extend({
      activity: activitySchema,
      durationHours: z.int().min(1).max(MAX_PRESENCE_HOURS),
    }),
    response: presenceSchema,
  }),
  clearPresence: defineEndpoint({
    summary: 'Leave the map',
    method: 'DELETE',
    path: '/me/presence',
    access: 'approved',
    response: z.void(),
  }),
};
