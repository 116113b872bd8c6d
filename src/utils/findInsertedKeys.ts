/**
 * Returns the new keys that precede a key of `previousKeys`. A next page, or a list that replaces
 * the previous one, therefore has none.
 */
export function findInsertedKeys(
  previousKeys: readonly string[],
  keys: readonly string[],
): string[] {
  const knownKeys = new Set(previousKeys);
  const lastKnownIndex = keys.map(key => knownKeys.has(key)).lastIndexOf(true);
  return keys.filter((key, index) => index < lastKnownIndex && !knownKeys.has(key));
}
