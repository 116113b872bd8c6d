import { randomBytes } from 'node:crypto';
import { tmpdir } from 'node:os';
import { ensureDatabase } from '../server/databases';
import { startLocalServer } from '../server/localServer';

/** A global setup. Each test server copies this migrated database, which is faster than migrating. */
export default async function createTemplateDatabase(): Promise<() => Promise<void>> {
  const name = `carnation_template_${randomBytes(6).toString('hex')}`;
  const { url, drop } = await ensureDatabase(name);
  await (await startLocalServer({ DATABASE_URL: url, MEDIA_DIRECTORY: tmpdir() })).close();
  process.env.TEST_TEMPLATE_DATABASE = name;
  return drop;
}
