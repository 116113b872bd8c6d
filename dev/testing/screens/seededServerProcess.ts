// Serves the seed to the Jest screen tests, whose React Native environment cannot load the server.
import { once } from 'node:events';
import { startTestServer } from '../testServer';
import { createScreenFixtures } from './screenFixtures';

async function serveUntilDisconnect() {
  const disconnection = once(process, 'disconnect');
  const server = await startTestServer({ isSeeded: true });
  try {
    process.send?.({ apiUrl: server.url, fixtures: await createScreenFixtures(server) });
    await disconnection;
  } finally {
    await server.close();
  }
}

void serveUntilDisconnect();
