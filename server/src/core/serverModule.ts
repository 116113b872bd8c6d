import type { Router } from 'express';
import type { Route } from '../http/route';
import type { Job } from '../jobs/job';
import type { ServerContext, Subscriptions } from './context';

export type StopCallback = () => Promise<void>;

/** Everything that one feature adds to the server. */
export interface ServerModule {
  routes?: Route[];
  jobs?: Job<never>[];
  subscriptions?: Subscriptions;
  /** Runs at every start, after the migrations, and must be idempotent. */
  loadReferenceData?(context: ServerContext): Promise<void>;
  /** Routes outside the contract: files and HTML pages. */
  createRouter?(context: ServerContext): Router;
  /** Registers socket handlers or timers. The callback runs at shutdown, after the sockets close. */
  start?(context: ServerContext): StopCallback;
}
