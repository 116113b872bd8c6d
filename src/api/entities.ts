export interface Entity {
  id: string;
}

export function isEntity(data: unknown): data is Entity {
  return typeof data === 'object' && data !== null && 'id' in data;
}

/** Returns the pages of an infinite query, or the items of a page. */
export function getChildren(data: unknown): { key: string; values: unknown[] } | undefined {
  if (typeof data !== 'object' || data === null || isEntity(data)) {
    return undefined;
  }
  const key = 'pages' in data ? 'pages' : 'items';
  const values: unknown = Reflect.get(data, key);
  return Array.isArray(values) ? { key, values } : undefined;
}

/**
 * Applies `replace` to the entity with `id` in cached `data`, which is an entity, a page of them or
 * the pages of an infinite query. A null result removes a list item.
 * Returns `data` itself when nothing changed.
 */
export function replaceEntity(
  data: unknown,
  id: string,
  replace: (entity: Entity) => Entity | null,
): unknown {
  if (isEntity(data)) {
    return data.id === id ? replace(data) : data;
  }
  const children = getChildren(data);
  if (!children) {
    return data;
  }
  const results = children.values.map(child => replaceEntity(child, id, replace));
  return results.every((result, index) => result === children.values[index])
    ? data
    : { ...(data as object), [children.key]: results.filter(result => result !== null) };
}
