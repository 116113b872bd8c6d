import { getDatabaseErrorCode } from '../db/database';

/** SQLSTATE classes 08, 53 and 57 (connection, resources, shutdown), a read-only standby, and network errors. */
const UNAVAILABLE_CODE_PATTERN =
  /^(08|53|57|25006|ECONN|EPIPE|ETIMEDOUT|EHOST|ENET|ENOTFOUND|EAI_AGAIN|ENOSPC|EMFILE)/;
/** The errors of `pg` for a lost connection or a timeout have no code. */
const DRIVER_MESSAGE_PATTERN =
  /^(Connection terminated|Client .+ is not queryable|timeout (expired|exceeded)|Query read timeout)/;

/** The media storage failed. `code` is an HTTP status or a system error code, for the log. */
export class StorageError extends Error {
  constructor(
    readonly code: string,
    options?: ErrorOptions,
  ) {
    super(`the media storage failed with code ${code}`, options);
  }
}

export function throwStorageError(cause: unknown): never {
  throw new StorageError(getDatabaseErrorCode(cause) ?? 'unknown', { cause });
}

/** Tells whether `error` means that a dependency is down, so that a retry can succeed. */
export function isUnavailableError(error: unknown): boolean {
  return (
    error instanceof Error &&
    (error instanceof StorageError ||
      UNAVAILABLE_CODE_PATTERN.test(getDatabaseErrorCode(error) ?? '') ||
      DRIVER_MESSAGE_PATTERN.test(error.message) ||
      isUnavailableError(error.cause))
  );
}
