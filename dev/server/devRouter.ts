import { emailSchema } from '@carnation/contract';
import type { ServerContext } from '@carnation/server/core/context';
import { parseInput, requireFound } from '@carnation/server/core/errors';
import { upsertAccount } from '@carnation/server/modules/auth/repository';
import { createSession } from '@carnation/server/modules/auth/service';
import cors from 'cors';
import express, { Router } from 'express';
import type { MailInbox } from './mailInbox';
import { TEST_LOGINS } from './testLogins';

const LISTED_MAIL_COUNT = 20;
const LOOPBACK_ORIGIN = /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/;

/** Lets the browser preview call the API from its own origin, and serves its control panel. */
export function createDevRouter(inbox: MailInbox, getContext: () => ServerContext): Router {
  return Router()
    .use(
      cors({
        origin: LOOPBACK_ORIGIN,
        exposedHeaders: ['Retry-After', 'Content-Disposition'],
        maxAge: 600,
      }),
    )
    .get('/dev/mail', (_request, response) => {
      response.json({ items: inbox.messages.slice(-LISTED_MAIL_COUNT).reverse() });
    })
    .get('/dev/logins', (_request, response) => {
      response.json({ items: TEST_LOGINS });
    })
    .post('/dev/logins', express.json(), async (request, response) => {
      const email = parseInput(emailSchema, request.body?.email);
      const login = requireFound(TEST_LOGINS.find(testLogin => testLogin.email === email));
      const accountId = await upsertAccount(getContext(), login.email, 'en');
      response.json({ token: await createSession(getContext(), accountId, 'Browser preview') });
    });
}
