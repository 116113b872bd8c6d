import { z } from 'zod';
import { defineEndpoint } from '../core/endpoint';
import { idParamsSchema, timestampSchema } from '../core/primitives';
import { createPagedSchema, pagingQuerySchema } from '../core/query';
import { emailSchema, signInCodeSchema } from '../core/validation';
import { pinSchema } from '../rules/pin';
import { meSchema } from './account';

export const sessionSchema = z.object({
  id: z.string(),
  deviceName: z.string(),
  isCurrent: z.boolean(),
  createdAt: timestampSchema,
  lastUsedAt: timestampSchema,
});
export type DeviceSession = z.infer<typeof sessionSchema>;

export const credentialEndpoints = {
  getPinStatus: defineEndpoint({
    summary: 'Get whether the account has a PIN, and when a requested reset takes effect',
    method: 'GET',
    path: '/me/pin',
    access: 'signedIn',
    rateLimit: 'pinChecks',
    response: z.object({ hasPin: z.boolean(), resetAt: timestampSchema.nullable() }),
  }),
  setPin: defineEndpoint({
    summary: 'Set the PIN, or change it with `currentPin`. Ends every other session',
    method: 'PUT',
    path: '/me/pin',
    access: 'signedIn',
    body: z.object({ pin: pinSchema, currentPin: pinSchema.optional() }),
    response: z.void(),
  }),
  verifyPin: defineEndpoint({
    summary: 'Check the PIN. The right one cancels a requested reset',
    method: 'POST',
    path: '/me/pin/verify',
    access: 'signedIn',
    rateLimit: 'pinChecks',
    body: z.object({ pin: pinSchema }),
    response: z.void(),
  }),
  removePin: defineEndpoint({
    summary: 'Remove the PIN. Ends every other session',
    method: 'POST',
    path: '/me/pin/remove',
    access: 'signedIn',
    rateLimit: 'pinChecks',
    body: z.object({ pin: pinSchema }),
    response: z.void(),
  }),
  requestPinReset: defineEndpoint({
    summary: 'Start the 7-day wait after which a sign-in code alone signs in and removes the PIN',
    method: 'POST',
    path: '/auth/pin-reset',
    access: 'public',
    body: z.object({ email: emailSchema, code: signInCodeSchema }),
    response: z.object({ resetAt: timestampSchema }),
  }),
  listSessions: defineEndpoint({
    summary: 'List the signed-in devices, newest first',
    method: 'GET',
    path: '/me/sessions',
    access: 'signedIn',
    query: pagingQuerySchema,
    response: createPagedSchema(sessionSchema),
  }),
  revokeSession: defineEndpoint({
    summary: 'Sign a device out. It erases its data when it next connects',
    method: 'DELETE',
    path: '/me/sessions/:id',
    access: 'signedIn',
    params: idParamsSchema,
    response: z.void(),
  }),
  requestEmailChange: defineEndpoint({
    summary: 'E-mail a code to the new address. Used and unused addresses get the same answer',
    method: 'POST',
    path: '/me/email/code',
    access: 'notBanned',
    body: z.object({ email: emailSchema, pin: pinSchema.optional() }),
    response: z.void(),
  }),
  confirmEmailChange: defineEndpoint({
    summary: 'Change the e-mail address with the code that this session requested',
    method: 'POST',
    path: '/me/email/verify',
    access: 'notBanned',
    body: z.object({ email: emailSchema, code: signInCodeSchema }),
    response: meSchema,
  }),
};
