import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { Environment } from '@carnation/server/core/config';
import type { ServerDependencies } from '@carnation/server/server';
import { seedCommunity } from '../seed/seedCommunity';
import { ensureDatabase } from '../server/databases';
import { startLocalServer } from '../server/localServer';
import type { LocalServer } from '../server/localServer';
import { createApiClient } from './apiClient';
import type { ApiClient } from './apiClient';
import { runDueJobs, waitForJobs } from './jobControl';
import { createMember } from './memberFactory';
import type { MemberOptions, TestMember } from './memberFactory';

export interface TestServerOptions {
  isSeeded?: boolean;
  environment?: Environment;
  dependencies?: Partial<ServerDependencies>;
}

export interface TestServer extends LocalServer {
  /** A client without a session. */
  api: ApiClient;
  createMember(options?: MemberOptions): Promise<TestMember>;
  waitForJobs(): Promise<void>;
  runDueJobs(): Promise<void>;
}

/** Starts the server on a database and a media directory of its own, which `close` deletes. */
export async function startTestServer({
  isSeeded,
  environment,
  dependencies,
}: TestServerOptions = {}): Promise<TestServer> {
  const database = await ensureDatabase(
    `carnation_test_${randomBytes(6).toString('hex')}`,
    process.env.TEST_TEMPLATE_DATABASE,
  );
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'carnation-media-'));
  async function deleteData(): Promise<void> {
    await database.drop();
    await rm(mediaDirectory, { recursive: true, force: true });
  }

  const variables = {
    DATABASE_URL: database.url,
    DATABASE_POOL_SIZE: '6',
    MEDIA_DIRECTORY: mediaDirectory,
    ...environment,
  };
  const server = await startLocalServer(variables, dependencies).catch(async error => {
    await deleteData();
    throw error;
  });
  if (isSeeded) {
    await seedCommunity(server);
  }
  return {
    ...server,
    get context() {
      return server.context;
    },
    api: createApiClient(server.url),
    createMember: options => createMember(server, options),
    waitForJobs: () => waitForJobs(server.context),
    runDueJobs: () => runDueJobs(server.context),
    async close() {
      await server.close();
      await deleteData();
    },
  };
}
