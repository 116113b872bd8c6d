import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { endpoints } from '@carnation/contract';
import type { Environment } from '@carnation/server/core/config';
import { afterAll } from 'vitest';
import { ensureDatabase } from '../server/databases';
import { startMailInbox } from '../server/mailInbox';
import type { MailInbox } from '../server/mailInbox';
import { createApiClient } from '../testing/apiClient';
import type { ApiClient } from '../testing/apiClient';
import { findFreePort, startProcess } from './processes';
import type { ManagedProcess } from './processes';

/** The built server in a child process. */
export interface Instance extends ManagedProcess {
  url: string;
  /** A client without a session. */
  api: ApiClient;
  /** Pass it to `startInstance` to start again on the same port. */
  environment: Environment;
}

export interface Installation {
  /** The required variables. */
  environment: Record<
    'DATABASE_URL' | 'PUBLIC_URL' | 'SECRET_KEY' | 'SMTP_URL' | 'MAIL_FROM' | 'MEDIA_DIRECTORY',
    string
  >;
  inbox: MailInbox;
  /** `wrapperCommand` precedes the server's command line. */
  startInstance(overrides?: Environment, wrapperCommand?: string[]): Promise<Instance>;
  /** Resolves to a session token. */
  signIn(instance: Instance, email: string): Promise<string>;
}

/** Returns a new directory that is deleted after the test file. */
export async function setUpDirectory(): Promise<string> {
  const directory = await mkdtemp(path.join(tmpdir(), 'carnation-test-'));
  afterAll(() => rm(directory, { recursive: true, force: true }));
  return directory;
}

/** Creates an empty database, a media directory and a mail inbox. They and all instances end with the test file. */
export async function setUpInstallation(): Promise<Installation> {
  const database = await ensureDatabase(`carnation_test_${randomBytes(6).toString('hex')}`);
  const inbox = await startMailInbox();
  const environment = {
    DATABASE_URL: database.url,
    PUBLIC_URL: 'https://api.carnation.test',
    SECRET_KEY: randomBytes(32).toString('hex'),
    SMTP_URL: inbox.smtpUrl,
    MAIL_FROM: 'Carnation <hello@carnation.test>',
    MEDIA_DIRECTORY: await setUpDirectory(),
  };
  const children: ManagedProcess[] = [];
  afterAll(async () => {
    await Promise.all(children.map(child => child.stop()));
    await inbox.close();
    await database.drop();
  });

  return {
    environment,
    inbox,
    async startInstance(overrides, wrapperCommand = []) {
      const variables = {
        ...environment,
        HOST: '127.0.0.1',
        PORT: String(await findFreePort()),
        ...overrides,
      };
      const child = startProcess(
        [...wrapperCommand, process.execPath, 'server/dist/main.js'],
        variables,
      );
      children.push(child);
      await child.waitUntilReady(output => output.includes('server is listening'));
      const url = `http://127.0.0.1:${variables.PORT}`;
      return { ...child, url, api: createApiClient(url), environment: variables };
    },
    async signIn({ api }, email) {
      await api.call(endpoints.requestCode, { email });
      const code = await inbox.waitForCode(email);
      return String((await api.call(endpoints.verifyCode, { email, code })).token);
    },
  };
}
