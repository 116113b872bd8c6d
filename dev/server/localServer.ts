import { readConfig } from '@carnation/server/core/config';
import type { Environment } from '@carnation/server/core/config';
import type { ServerContext } from '@carnation/server/core/context';
import { createPool } from '@carnation/server/db/database';
import { createSmtpMailer } from '@carnation/server/mail/mailer';
import { socketPushSender } from '@carnation/server/realtime/pushSender';
import { startServer } from '@carnation/server/server';
import type { RunningServer, ServerDependencies } from '@carnation/server/server';
import { createDiskStorage } from '@carnation/server/storage/diskStorage';
import { pino, stdSerializers } from 'pino';
import { createAdjustableClock, createClockedRateCounters } from './adjustableClock';
import type { AdjustableClock } from './adjustableClock';
import { createDevRouter } from './devRouter';
import { createFakeReceiptVerifiers } from './fakeReceiptVerifiers';
import { startMailInbox } from './mailInbox';
import type { MailInbox } from './mailInbox';

/** The real server, with a local mail inbox, an adjustable clock and the dev stand-ins. */
export interface LocalServer {
  url: string;
  readonly context: ServerContext;
  clock: AdjustableClock;
  inbox: MailInbox;
  /** Stops the server and starts it again on the same port and database. */
  restart(): Promise<void>;
  close(): Promise<void>;
}

/** `environment` must hold DATABASE_URL and MEDIA_DIRECTORY. Without PORT, a free port is used. */
export async function startLocalServer(
  environment: Environment,
  overrides: Partial<ServerDependencies> = {},
): Promise<LocalServer> {
  const inbox = await startMailInbox();
  const clock = createAdjustableClock();
  const receiptVerifiers = createFakeReceiptVerifiers(clock);
  const logger =
    overrides.logger ??
    pino({ level: 'warn', serializers: { error: stdSerializers.err }, redact: ['error.client'] });
  const config = readConfig({
    PORT: '0',
    // Data generators run statements that take minutes.
    DATABASE_QUERY_TIMEOUT_SECONDS: '0',
    PUBLIC_URL: 'http://127.0.0.1',
    SECRET_KEY: 'development-key-that-protects-nothing',
    SMTP_URL: inbox.smtpUrl,
    MAIL_FROM: 'Carnation <hello@carnation.test>',
    ...environment,
  });

  const startInstance = (): Promise<RunningServer> =>
    startServer(
      {
        config,
        clock,
        logger,
        pool: createPool(config, logger),
        receiptVerifiers,
        mailer: createSmtpMailer(config),
        pushSender: socketPushSender,
        storage: createDiskStorage(config.mediaDirectory),
        createRateCounter: createClockedRateCounters(clock),
        ...overrides,
      },
      [createDevRouter(inbox, () => server.context)],
    );
  let server = await startInstance();
  config.port = server.port;
  const url = `http://127.0.0.1:${server.port}`;
  if (!environment.PUBLIC_URL) {
    config.publicUrl = url;
  }

  return {
    url,
    get context() {
      return server.context;
    },
    clock,
    inbox,
    async restart() {
      await server.close();
      server = await startInstance();
    },
    async close() {
      await server.close();
      await inbox.close();
    },
  };
}
