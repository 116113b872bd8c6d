/** A change of more items is a new result, such as that of a filter, and must show at once. */
const MAX_EDITED_COUNT = 3;

export interface ListDiff {
  /** The new keys that precede a known one. A next page or a replaced list therefore has none. */
  insertedKeys: string[];
  removedKeys: string[];
  /** True if a remaining item changes its index. */
  hasMovedItems: boolean;
}

/** Returns the part of a change from `previousKeys` to `keys` that a list animates. */
export function diffListKeys(previousKeys: readonly string[], keys: readonly string[]): ListDiff {
  const knownKeys = new Set(previousKeys);
  const currentKeys = new Set(keys);
  const lastKnownIndex = keys.map(key => knownKeys.has(key)).lastIndexOf(true);
  const insertedKeys = keys.filter((key, index) => index < lastKnownIndex && !knownKeys.has(key));
  const removedKeys = previousKeys.filter(key => !currentKeys.has(key));
  const isReplaced = lastKnownIndex === -1 && keys.length > 0;
  if (isReplaced || insertedKeys.length + removedKeys.length > MAX_EDITED_COUNT) {
    return { insertedKeys, removedKeys: [], hasMovedItems: false };
  }
  return {
    insertedKeys,
    removedKeys,
    hasMovedItems: keys.some((key, index) => knownKeys.has(key) && key !== previousKeys[index]),
  };
}
