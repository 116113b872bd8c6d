import type { Environment } from '@carnation/server/core/config';
import type { ServerContext } from '@carnation/server/core/context';
import { uploads } from '@carnation/server/db/schema/index';
import { createProductionDependencies } from '@carnation/server/productionDependencies';
import { createServerContext } from '@carnation/server/server';
import { getPhotoKey, PHOTO_VARIANTS } from '@carnation/server/storage/photoUrls';
import { afterAll } from 'vitest';
import { setUpInstallation } from '../../dev/production/installation';
import type { Installation, Instance } from '../../dev/production/installation';
import { findFreePort } from '../../dev/production/processes';
import { createApiClient } from '../../dev/testing/apiClient';
import { createMember } from '../../dev/testing/memberFactory';
import type { MemberOptions, TestMember } from '../../dev/testing/memberFactory';
import { connectSocket } from '../../dev/testing/socketClient';

export interface Cluster extends Installation {
  /** Reaches the database and the storage directly, so it works during an outage. */
  context: ServerContext;
  createMember(instance: Instance, options?: MemberOptions): Promise<TestMember>;
  /** Resolves to the sorted storage keys that the rows of `uploads` refer to. */
  listExpectedKeys(): Promise<string[]>;
  /** Makes the jobs due that delete the files of unfinished uploads. */
  expediteFileCleanup(): Promise<void>;
}

/** An installation whose instances have metrics and `sharedVariables`. */
export async function setUpCluster(sharedVariables: Environment = {}): Promise<Cluster> {
  const installation = await setUpInstallation();
  const variables = {
    DATABASE_POOL_SIZE: '4',
    RATE_LIMIT_MESSAGES: '100000',
    RATE_LIMIT_READS: '1000000',
    ...sharedVariables,
  };
  const context = createServerContext(
    await createProductionDependencies({
      ...installation.environment,
      ...variables,
      REDIS_URL: undefined,
      LOG_LEVEL: 'silent',
    }),
  );
  afterAll(() => context.pool.end());
  return {
    ...installation,
    context,
    async startInstance(overrides, wrapperCommand) {
      const defaults = { LOG_LEVEL: 'debug', METRICS_PORT: String(await findFreePort()) };
      return installation.startInstance(
        { ...defaults, ...variables, ...overrides },
        wrapperCommand,
      );
    },
    createMember: ({ url }, options) => createMember({ url, context }, options),
    async expediteFileCleanup() {
      await context.pool.query(`select from graphile_worker.reschedule_jobs(array(
        select id from graphile_worker.jobs where task_identifier = 'delete_photo_files'), run_at := now())`);
    },
    async listExpectedKeys() {
      const rows = await context.db.select({ id: uploads.id }).from(uploads);
      return rows
        .flatMap(({ id }) => PHOTO_VARIANTS.map(variant => getPhotoKey(id, variant)))
        .sort();
    },
  };
}

/** Returns `member`, with the same session, as a client of `instance`. */
export function routeMember(member: TestMember, { url }: Instance): TestMember {
  return {
    ...member,
    api: createApiClient(url, member.token),
    connect: () => connectSocket(url, member.token),
  };
}

/** Requests an address under PUBLIC_URL from `instance`. */
export function fetchPublicUrl(
  instance: Instance,
  publicUrl: string,
  init?: RequestInit,
): Promise<Response> {
  const { pathname, search } = new URL(publicUrl);
  return instance.api.fetch(pathname + search, init);
}

export async function fetchMetrics({ environment }: Instance): Promise<string> {
  return (await fetch(`http://127.0.0.1:${environment.METRICS_PORT}/metrics`)).text();
}

export async function readMetric(instance: Instance, name: string): Promise<number> {
  return Number(new RegExp(`^${name} (.+)$`, 'm').exec(await fetchMetrics(instance))?.[1]);
}

export function findLogEntries(instance: Instance, message: string): Record<string, unknown>[] {
  const lines = instance.getOutput().split('\n');
  return lines.filter(line => line.endsWith(`"msg":"${message}"}`)).map(line => JSON.parse(line));
}
