import { z } from 'zod';
import { defineEndpoint } from '../core/endpoint';
import {
  cityIdSchema,
  idParamsSchema,
  idSchema,
  instantSchema,
  latitudeSchema,
  longitudeSchema,
  timestampSchema,
} from '../core/primitives';
import { createPagedSchema, pagingQuerySchema } from '../core/query';
import { createNameSchema, createTextSchema } from '../core/validation';
import { MAX_EVENT_DATE_COUNT } from '../rules/events';
import { citySchema } from './cities';
import { memberSummarySchema } from './memberSummary';
import { photoSchema } from './uploads';

export const MAX_EVENT_TITLE_LENGTH = 100;
export const MAX_EVENT_VENUE_LENGTH = 120;
export const MAX_EVENT_DESCRIPTION_LENGTH = 2000;
export const MAX_INVITEE_COUNT = 100;
export const HOST_TYPES = ['user', 'group', 'page'] as const;
export type HostType = (typeof HOST_TYPES)[number];
export const ATTENDANCE_STATES = ['invited', 'going', 'declined'] as const;
export type AttendanceState = (typeof ATTENDANCE_STATES)[number];
export const EVENT_RELATIONS = ['going', 'invited', 'hosting'] as const;
export type EventRelation = (typeof EVENT_RELATIONS)[number];

/** One date. A weekly event has one of these per week, with a common `seriesId`. */
export const eventSchema = z.object({
  id: z.string(),
  title: z.string(),
  description: z.string(),
  startAt: timestampSchema,
  endAt: timestampSchema,
  venue: z.string(),
  lat: z.number(),
  lng: z.number(),
  cityId: z.string(),
  city: citySchema,
  hostType: z.enum(HOST_TYPES),
  /** Null, like `hostName`, after the host's account is deleted. */
  hostId: z.string().nullable(),
  hostName: z.string().nullable(),
  /** Null for a page's event, and for a support group's unless the viewer is a member. */
  creator: memberSummarySchema.nullable(),
  attendeeCount: z.number(),
  /** The photos of the latest attendees whom the viewer may see. */
  attendeePhotos: z.array(photoSchema.nullable()),
  areAttendeesVisible: z.boolean(),
  attendanceState: z.enum(ATTENDANCE_STATES).nullable(),
  seriesId: z.string().nullable(),
  hasLaterDates: z.boolean(),
  /** The viewer may edit, cancel and invite until the event is past or cancelled. */
  canManage: z.boolean(),
  isCancelled: z.boolean(),
  isPast: z.boolean(),
  /** Hidden by reports. Only the creator still receives the event. */
  hidden: z.boolean(),
});
export type CommunityEvent = z.infer<typeof eventSchema>;

/** `isInvited` is also true for a member who has answered without an invitation. */
const inviteeSchema = memberSummarySchema.extend({ isInvited: z.boolean() });
export type Invitee = z.infer<typeof inviteeSchema>;

export const eventTextsSchema = z.object({
  title: createNameSchema(1, MAX_EVENT_TITLE_LENGTH),
  description: createTextSchema(0, MAX_EVENT_DESCRIPTION_LENGTH).optional(),
  venue: createNameSchema(1, MAX_EVENT_VENUE_LENGTH),
});
const eventContentSchema = eventTextsSchema.extend({
  startAt: instantSchema,
  endAt: instantSchema,
  lat: latitudeSchema,
  lng: longitudeSchema,
  cityId: cityIdSchema.nullish(),
});
const seriesScopeSchema = z.object({ includesLaterDates: z.boolean().default(false) });

const readRoute = { method: 'GET', access: 'reader', params: idParamsSchema } as const;
const writeRoute = { access: 'approved', params: idParamsSchema, response: eventSchema } as const;

export const eventEndpoints = {
  listEvents: defineEndpoint({
    summary: 'List events by start. `endsAfter` defaults to the present',
    method: 'GET',
    path: '/events',
    access: 'reader',
    query: pagingQuerySchema.extend({
      cityId: cityIdSchema.optional(),
      endsAfter: instantSchema.optional(),
      startsBefore: instantSchema.optional(),
      hostId: idSchema.optional(),
      relation: z.enum(EVENT_RELATIONS).optional(),
    }),
    response: createPagedSchema(eventSchema),
  }),
  createEvent: defineEndpoint({
    summary:
      'Create an event with `dateCount` weekly dates for oneself, a joined group or an owned page. Returns the first date',
    method: 'POST',
    path: '/events',
    access: 'approved',
    rateLimit: 'creations',
    body: eventContentSchema.extend({
      hostType: z.enum(HOST_TYPES).default('user'),
      hostId: idSchema.nullish(),
      dateCount: z.int().min(1).max(MAX_EVENT_DATE_COUNT).default(1),
    }),
    isCreation: true,
    response: eventSchema,
  }),
  getEvent: defineEndpoint({
    ...readRoute,
    summary: 'Get an event',
    path: '/events/:id',
    response: eventSchema,
  }),
  updateEvent: defineEndpoint({
    ...writeRoute,
    summary: 'Change the given fields of one date, or of it and all later ones',
    method: 'PATCH',
    path: '/events/:id',
    body: eventContentSchema.partial().extend(seriesScopeSchema.shape),
  }),
  cancelEvent: defineEndpoint({
    ...writeRoute,
    summary: 'Cancel one date, or it and all later ones',
    method: 'PUT',
    path: '/events/:id/cancellation',
    body: seriesScopeSchema,
  }),
  setAttendance: defineEndpoint({
    ...writeRoute,
    summary: 'Join or decline an event',
    method: 'PUT',
    path: '/events/:id/attendance',
    body: z.object({ state: z.enum(['going', 'declined']) }),
  }),
  listAttendees: defineEndpoint({
    ...readRoute,
    summary: 'List the members who are going. Empty unless `areAttendeesVisible`',
    path: '/events/:id/attendees',
    query: pagingQuerySchema,
    response: createPagedSchema(memberSummarySchema),
  }),
  listInvitees: defineEndpoint({
    ...readRoute,
    summary:
      "List the followers whom the host can invite: the page's for a page, else the viewer's",
    path: '/events/:id/invitees',
    access: 'approved',
    query: pagingQuerySchema,
    response: createPagedSchema(inviteeSchema),
  }),
  inviteToEvent: defineEndpoint({
    ...writeRoute,
    summary: 'Invite followers. Those who are invited or have answered are not invited again',
    method: 'POST',
    path: '/events/:id/invitations',
    body: z.object({ memberIds: z.array(idSchema).min(1).max(MAX_INVITEE_COUNT) }),
    response: z.object({ invitedCount: z.number() }),
  }),
  exportEventCalendar: defineEndpoint({
    ...readRoute,
    summary: 'Download an event as an iCalendar file',
    path: '/events/:id/calendar',
    downloadType: 'text/calendar',
    response: z.string(),
  }),
};
