import { z } from 'zod';
import { defineEndpoint } from '../core/endpoint';
import { languageSchema } from '../core/primitives';
import { createNameSchema, emailSchema, signInCodeSchema } from '../core/validation';
import { pinSchema } from '../rules/pin';

export const SIGN_IN_CODE_LIFETIME_MINUTES = 10;
export const MAX_SIGN_IN_ATTEMPT_COUNT = 5;

export const authEndpoints = {
  requestCode: defineEndpoint({
    summary: 'E-mail a sign-in code. Known and unknown addresses get the same answer',
    method: 'POST',
    path: '/auth/code',
    access: 'public',
    body: z.object({ email: emailSchema, language: languageSchema.default('en') }),
    response: z.object({ expiresInSeconds: z.number() }),
  }),
  verifyCode: defineEndpoint({
    summary: 'Exchange a sign-in code for a session token. An account with a PIN also needs `pin`',
    method: 'POST',
    path: '/auth/verify',
    access: 'public',
    body: z.object({
      email: emailSchema,
      code: signInCodeSchema,
      pin: pinSchema.optional(),
      deviceName: createNameSchema(0, 100).default(''),
    }),
    response: z.object({ token: z.string() }),
  }),
  signOut: defineEndpoint({
    summary: 'End the current session',
    method: 'POST',
    path: '/auth/sign-out',
    access: 'signedIn',
    response: z.void(),
  }),
};
