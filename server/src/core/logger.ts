import { pino } from 'pino';
import type { DestinationStream, Logger } from 'pino';

export type { Logger };

/** Omits `message`: database and SMTP errors quote query parameters and addresses in it. */
function serializeError(error: unknown): object {
  if (!(error instanceof Error)) {
    return { type: typeof error };
  }
  const { code, constraint, query } = error as Error & Record<string, unknown>;
  const stack = error.stack ?? '';
  const frames = stack
    .slice(stack.indexOf(error.message) + error.message.length)
    .match(/(?<=^ {4}at ).+/gm);
  const cause = error.cause === undefined ? undefined : serializeError(error.cause);
  return { type: error.constructor.name, code, constraint, query, frames, cause };
}

/** Log an exception as `logger.error({ error }, 'constant message')`. */
export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { error: serializeError } }, destination);
}
