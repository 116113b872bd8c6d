/** Returns a function that calls `load` once and shares the result. A rejection is not cached. */
export function memoizeAsync<Value>(load: () => Promise<Value>): () => Promise<Value> {
  let result: Promise<Value> | null = null;
  return () => {
    result ??= load().catch((error: unknown) => {
      result = null;
      throw error;
    });
    return result;
  };
}
