/** Ends a command that failed before it served a request, so the message holds no member's data. */
export function exitWithError(error: unknown): never {
  const cause = error instanceof Error && error.cause instanceof Error ? error.cause : error;
  console.error(cause instanceof Error ? cause.message : cause);
  process.exit(1);
}
