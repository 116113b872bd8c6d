import { afterAll } from 'vitest';
import { startTestServer } from './testServer';
import type { TestServer, TestServerOptions } from './testServer';

/** Starts a server for one Vitest file: `const server = await setUpTestServer()` at its top level. */
export async function setUpTestServer(options?: TestServerOptions): Promise<TestServer> {
  const server = await startTestServer(options);
  afterAll(() => server.close());
  return server;
}
