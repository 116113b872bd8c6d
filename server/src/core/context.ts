import type pg from 'pg';
import type { AccountViewer, MemberViewer, ViewerParams } from '../access/viewer';
import type { ReceiptVerifiers } from '../billing/receiptVerifier';
import type { Database } from '../db/database';
import type { Mailer } from '../mail/mailer';
import type { PushSender } from '../realtime/pushSender';
import type { SocketServer } from '../realtime/types';
import type { FileStorage } from '../storage/fileStorage';
import type { Clock } from './clock';
import type { Config } from './config';
import type { DomainEventName, DomainEvents } from './domainEvents';
import type { Logger } from './logger';
import type { RateLimiter } from './rateLimiter';
import type { RedisClients } from './redis';

export type Subscriptions = {
  [Name in DomainEventName]?: (
    context: ServerContext,
    event: DomainEvents[Name],
  ) => Promise<void> | void;
};

/** The dependencies of every service, repository and job. */
export interface ServerContext {
  config: Config;
  /** The pool, or the open transaction inside `withTransaction`. */
  db: Database;
  /** For infrastructure. Queries go through `db`, so that they join an open transaction. */
  pool: pg.Pool;
  /** Set when several instances run. */
  redis?: RedisClients;
  clock: Clock;
  logger: Logger;
  mailer: Mailer;
  pushSender: PushSender;
  storage: FileStorage;
  receiptVerifiers: ReceiptVerifiers;
  rateLimiter: RateLimiter;
  io: SocketServer;
  subscriptions: Subscriptions[];
  /** Set inside `withTransaction`: the callbacks to run once it has committed. */
  commitCallbacks?: ((context: ServerContext) => Promise<unknown> | void)[];
}

/** A request by a signed-in account, which may have no profile yet. */
export interface AccountContext extends ServerContext {
  viewer: AccountViewer;
  /** Pass to `.execute()` of every query that uses a predicate or selection from `access/`. */
  viewerParams: ViewerParams;
}

/** A request by an account that has a profile. */
export interface RequestContext extends AccountContext {
  viewer: MemberViewer;
}

/** In Node 20, a spread with added properties gives each copy its own hidden class, which slows every read. */
export function extendContext<Context extends ServerContext, Extension extends object>(
  context: Context,
  extension: Extension,
): Context & Extension {
  return Object.assign({}, context, extension);
}

export async function publishEvent<Name extends DomainEventName>(
  context: ServerContext,
  name: Name,
  event: DomainEvents[Name],
): Promise<void> {
  for (const subscriptions of context.subscriptions) {
    await subscriptions[name]?.(context, event);
  }
}
