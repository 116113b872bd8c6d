// `npm run dev`: the API with its database and mail inbox, and Metro for phones and the browser.
import { once } from 'node:events';
import { createServer } from 'node:net';
import { spawnExpoCli } from './expoCli';
import { startDevServer } from './server/startDevServer';
import { TEST_LOGINS } from './server/testLogins';
import { waitUntil } from './server/waitUntil';

const METRO_START_TIMEOUT_MS = 300_000;
const host = process.env.HOST ?? '127.0.0.1';
const apiPort = Number(process.env.PORT ?? 4000);
const metroPort = Number(process.env.METRO_PORT ?? 8081);

async function requireFreePort(port: number, variableName: string): Promise<void> {
  const probe = createServer().listen(port, host);
  await once(probe, 'listening').catch((error: Error) => {
    throw new Error(`${error.message}. Set ${variableName} to a free port.`);
  });
  await once(probe.close(), 'close');
}

function waitForMetro(): Promise<Response> {
  const fetchStatus = (): Promise<Response | null> =>
    fetch(`http://localhost:${metroPort}/status`).catch(() => null);
  return waitUntil(`Metro on port ${metroPort}`, fetchStatus, METRO_START_TIMEOUT_MS);
}

function printAddresses(apiUrl: string): void {
  console.log(
    [
      '',
      `Browser preview  http://localhost:${metroPort} (the first load builds the app)`,
      `Metro            http://localhost:${metroPort} (npm run android, npm run ios)`,
      `API              ${apiUrl}`,
      `Mail inbox       ${apiUrl}/dev/mail (also in the preview)`,
      '',
      'Test logins (one tap in the preview, or sign in with the code from the inbox):',
      ...TEST_LOGINS.map(({ label, email }) => `  ${label.padEnd(14)} ${email}`),
      '',
      'Press Ctrl-C to stop.',
      '',
    ].join('\n'),
  );
}

async function runDevEnvironment(): Promise<void> {
  await requireFreePort(apiPort, 'PORT');
  await requireFreePort(metroPort, 'METRO_PORT');
  const server = await startDevServer({ host, port: apiPort });
  const metro = spawnExpoCli(['start', '--localhost', '--port', String(metroPort)], {
    stdio: ['ignore', 'inherit', 'inherit'],
    env: { EXPO_PUBLIC_API_PORT: new URL(server.url).port },
  });
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => metro.kill());
  }
  process.on('exit', () => metro.kill());
  waitForMetro()
    .then(() => printAddresses(server.url))
    .catch((error: Error) => console.error(error.message));
  const [exitCode] = await once(metro, 'exit');
  await server.close();
  process.exit(exitCode ?? 0);
}

runDevEnvironment().catch((error: Error) => {
  console.error(error.message || error);
  process.exit(1);
});
