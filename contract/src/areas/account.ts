import { z } from 'zod';
import { ACCOUNT_STATUSES, ROLES } from '../core/access';
import { defineEndpoint } from '../core/endpoint';
import {
  cityIdSchema,
  coordinatesSchema,
  idParamsSchema,
  idSchema,
  languageSchema,
  timestampSchema,
} from '../core/primitives';
import { createNameSchema, createTextSchema } from '../core/validation';
import { citySchema } from './cities';
import { lifetimeHoursSchema } from './messageLifetime';
import { photoSchema, photoUrlSchema } from './uploads';

export const MAX_DISPLAY_NAME_LENGTH = 30;
export const MAX_BIO_LENGTH = 500;
export const MAX_PRONOUNS_LENGTH = 30;
export const MAX_INTEREST_LENGTH = 30;
export const MAX_INTEREST_COUNT = 10;
export const MAX_FREE_PHOTO_COUNT = 1;
export const MAX_PREMIUM_PHOTO_COUNT = 9;

export const IDENTITIES = ['gay', 'bi', 'queer', 'non-binary', 'other'] as const;
export const identitySchema = z.enum(IDENTITIES);
export type Identity = z.infer<typeof identitySchema>;

export const REVIEW_STATES = ['pending', 'approved', 'rejected'] as const;

export const displayNameSchema = createNameSchema(2, MAX_DISPLAY_NAME_LENGTH);
export const interestSchema = createNameSchema(1, MAX_INTEREST_LENGTH);

export const ownPhotoSchema = photoSchema.extend({
  userId: z.string(),
  order: z.number(),
  isPrimary: z.boolean(),
  review: z.enum(REVIEW_STATES),
  rejectionReason: z.string().nullable(),
  /** Hidden by reports until a moderator decides. */
  isHidden: z.boolean(),
  /** The approved photo that stays published until this one is approved. */
  replacesPhotoId: z.string().nullable(),
});
export type OwnPhoto = z.infer<typeof ownPhotoSchema>;

/** Responses hold the effective value: the member's choice, else the default for their location. */
export const privacySettingsSchema = z.object({
  hideDistance: z.boolean(),
  blurPhotos: z.boolean(),
  hideFollowLists: z.boolean(),
  hideOnlineState: z.boolean(),
  isPaused: z.boolean(),
  invisible: z.boolean(),
  shareReadReceipts: z.boolean(),
  showNotificationPreviews: z.boolean(),
  /** Applies to new conversations and, when it is set, to existing ones without a lifetime. */
  defaultMessageLifetimeHours: lifetimeHoursSchema,
});
export type PrivacySettings = z.infer<typeof privacySettingsSchema>;

/** The signed-in account. Profile fields are null or empty while `status` is `new`. */
export const meSchema = privacySettingsSchema.extend({
  id: z.string(),
  email: z.string(),
  status: z.enum(ACCOUNT_STATUSES),
  /** The moderator's reason for a rejection or a ban. */
  statusReason: z.string().nullable(),
  role: z.enum(ROLES),
  language: languageSchema,
  isPremium: z.boolean(),
  premiumUntil: timestampSchema.nullable(),
  createdAt: timestampSchema,
  lastActiveAt: timestampSchema,
  displayName: z.string().nullable(),
  birthDate: z.string().nullable(),
  age: z.number().nullable(),
  identity: identitySchema.nullable(),
  pronouns: z.string(),
  bio: z.string(),
  interests: z.array(z.string()),
  photos: z.array(ownPhotoSchema),
  homeCityId: z.string().nullable(),
  homeCity: citySchema.nullable(),
  deviceCity: citySchema.nullable(),
  cityOverride: citySchema.nullable(),
  currentCity: citySchema.nullable(),
  /** Country of the city nearest to the device, at any distance. Kept while the member is protected. */
  deviceCountryCode: z.string().nullable(),
  /** The safe defaults for high-risk countries apply. */
  isProtected: z.boolean(),
  /** Hidden by reports until a moderator decides. */
  isHidden: z.boolean(),
  followerCount: z.number(),
  followingCount: z.number(),
});
export type Me = z.infer<typeof meSchema>;

const basicProfileSchema = z.object({
  displayName: displayNameSchema,
  birthDate: z.iso.date(),
  identity: identitySchema,
  homeCityId: cityIdSchema,
});

export const accountEndpoints = {
  getMe: defineEndpoint({
    summary: 'Get the signed-in account',
    method: 'GET',
    path: '/me',
    access: 'signedIn',
    response: meSchema,
  }),
  submitOnboarding: defineEndpoint({
    summary: 'Create the profile and queue it for review',
    method: 'POST',
    path: '/me/onboarding',
    access: 'notBanned',
    body: basicProfileSchema.extend({ photoUrl: photoUrlSchema, hasConsented: z.literal(true) }),
    response: meSchema,
  }),
  updateMe: defineEndpoint({
    summary:
      'Change profile fields and settings. `birthDate` is fixed once the profile is approved',
    method: 'PATCH',
    path: '/me',
    access: 'profileOwner',
    body: basicProfileSchema
      .extend({
        ...privacySettingsSchema.shape,
        pronouns: createNameSchema(0, MAX_PRONOUNS_LENGTH),
        bio: createTextSchema(0, MAX_BIO_LENGTH),
        interests: z.array(interestSchema).max(MAX_INTEREST_COUNT),
        language: languageSchema,
      })
      .partial(),
    response: meSchema,
  }),
  addProfilePhoto: defineEndpoint({
    summary: 'Add a profile photo for review. It returns a rejected profile to `pending`',
    method: 'POST',
    path: '/me/photos',
    access: 'profileOwner',
    body: z.object({ photoUrl: photoUrlSchema }),
    isCreation: true,
    response: ownPhotoSchema,
  }),
  replaceProfilePhoto: defineEndpoint({
    summary:
      'Replace a profile photo. An approved one stays published until the new one is approved',
    method: 'PUT',
    path: '/me/photos/:id',
    access: 'profileOwner',
    params: idParamsSchema,
    body: z.object({ photoUrl: photoUrlSchema }),
    response: ownPhotoSchema,
  }),
  deleteProfilePhoto: defineEndpoint({
    summary: 'Delete a profile photo and its files, unless it is the last approved or only one',
    method: 'DELETE',
    path: '/me/photos/:id',
    access: 'profileOwner',
    params: idParamsSchema,
    response: z.void(),
  }),
  reorderProfilePhotos: defineEndpoint({
    summary: 'Order the profile photos. A replacement moves with the photo that it replaces',
    method: 'PUT',
    path: '/me/photo-order',
    access: 'profileOwner',
    body: z.object({ photoIds: z.array(idSchema).min(1).max(MAX_PREMIUM_PHOTO_COUNT) }),
    response: meSchema,
  }),
  setLocation: defineEndpoint({
    summary: 'Report the device position. Only its grid cell of about 1 km is stored',
    method: 'PUT',
    path: '/me/location',
    access: 'profileOwner',
    body: coordinatesSchema,
    response: meSchema,
  }),
  clearLocation: defineEndpoint({
    summary: 'Delete the stored grid cell',
    method: 'DELETE',
    path: '/me/location',
    access: 'profileOwner',
    response: meSchema,
  }),
  setCityOverride: defineEndpoint({
    summary: 'Choose the current city (premium). Null returns to the device or home city',
    method: 'PUT',
    path: '/me/city-override',
    access: 'reader',
    body: z.object({ cityId: cityIdSchema.nullable() }),
    response: meSchema,
  }),
};
