import type { ServerContext } from '../core/context';
import type { BatchStep } from '../db/batches';
import { withTransaction } from '../db/transaction';
import { enqueueJob } from './job';
import type { Job } from './job';

/**
 * Defines a job that commits one batch together with the job for the next. `runBatch` resolves to
 * the next payload, or to null after the last batch. A request calls `run` in its own transaction,
 * so that work of one batch is complete with the response.
 */
export function defineBatchedJob<Payload>(
  name: string,
  runBatch: (transaction: ServerContext, payload: Payload) => Promise<Payload | null>,
): Job<Payload> {
  const job: Job<Payload> = {
    name,
    run: (context, payload) =>
      withTransaction(context, async transaction => {
        const nextPayload = await runBatch(transaction, payload);
        if (nextPayload) {
          await enqueueJob(transaction, job, nextPayload);
        }
      }),
  };
  return job;
}

interface PurgeDefinition {
  /** Serialises the batches of `id`, because a job can run twice. */
  lockRow(transaction: ServerContext, id: string): Promise<unknown>;
  steps: BatchStep[];
  /** Runs once no step has a full batch left. Foreign keys cascade to the remaining rows. */
  deleteRow(transaction: ServerContext, id: string): Promise<void>;
}

export type PurgeJob = Job<{ id: string; stepIndex?: number }>;

/** Defines a batched job that deletes a row with any number of dependent rows. */
export function definePurgeJob(
  name: string,
  { lockRow, steps, deleteRow }: PurgeDefinition,
): PurgeJob {
  return defineBatchedJob(name, async (transaction, { id, stepIndex: firstStepIndex = 0 }) => {
    await lockRow(transaction, id);
    for (const [stepIndex, runStep] of steps.entries()) {
      if (stepIndex >= firstStepIndex && (await runStep(transaction, id))) {
        return { id, stepIndex };
      }
    }
    await deleteRow(transaction, id);
    return null;
  });
}
