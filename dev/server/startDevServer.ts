import { hash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { accounts } from '@carnation/server/db/schema/index';
import { seedCommunity } from '../seed/seedCommunity';
import { seedPresence } from '../seed/seedPresence';
import { ensureDatabase } from './databases';
import { startLocalServer } from './localServer';
import type { LocalServer } from './localServer';

/** Deleting this directory resets the dev data, the database included. */
const DATA_DIRECTORY = path.resolve('.data');
const SEED_MARKER_PATH = path.join(DATA_DIRECTORY, 'seeded');
/** Each checkout has its own database, because the rows refer to the checkout's media files. */
const DATABASE_NAME = `carnation_dev_${hash('sha256', DATA_DIRECTORY).slice(0, 8)}`;

export async function startDevServer({
  host,
  port,
}: {
  host: string;
  port: number;
}): Promise<LocalServer> {
  if (!existsSync(SEED_MARKER_PATH)) {
    await (await ensureDatabase(DATABASE_NAME)).drop();
  }
  const database = await ensureDatabase(DATABASE_NAME);
  const server = await startLocalServer({
    DATABASE_URL: database.url,
    HOST: host,
    PORT: String(port),
    PUBLIC_URL: process.env.PUBLIC_URL ?? `http://127.0.0.1:${port}`,
    MEDIA_DIRECTORY: path.join(DATA_DIRECTORY, 'media'),
  });
  if ((await server.context.db.$count(accounts)) === 0) {
    await rm(DATA_DIRECTORY, { recursive: true, force: true });
    await mkdir(DATA_DIRECTORY);
    await seedCommunity(server);
    await writeFile(SEED_MARKER_PATH, '');
  } else {
    await seedPresence({ server });
  }
  return server;
}
