import { ERROR_STATUSES } from '@carnation/contract';
import type { ErrorBody, ErrorCode } from '@carnation/contract';
import type { z } from 'zod';

/** A refusal that the client receives as `{ code, message, details }`. */
export class ApiError extends Error {
  readonly status: number;

  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly details?: ErrorBody['details'],
  ) {
    super(message);
    this.status = ERROR_STATUSES[code];
  }
}

/** Also the answer for what the viewer may not see, so the message names no cause and no id. */
export class NotFoundError extends ApiError {
  constructor() {
    super('not_found', 'resource not found');
  }
}

export class InvalidFieldError extends ApiError {
  constructor(fieldName: string, problem: string, code: ErrorCode = 'invalid_input') {
    super(code, `${fieldName} ${problem}`, { [fieldName]: problem });
  }
}

export function requireFound<Value>(value: Value | null | undefined): Value {
  if (value === null || value === undefined) {
    throw new NotFoundError();
  }
  return value;
}

const MAX_REPORTED_ISSUE_COUNT = 20;

/** Returns the parsed `input`, or throws `invalid_input` with a message per field. */
export function parseInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input);
  if (result.success) {
    return result.data;
  }
  const entries = result.error.issues
    .slice(0, MAX_REPORTED_ISSUE_COUNT)
    .map(issue => [issue.path.join('.') || 'body', issue.message]);
  throw new ApiError(
    'invalid_input',
    entries.map(entry => entry.join(': ')).join('; '),
    Object.fromEntries(entries),
  );
}
