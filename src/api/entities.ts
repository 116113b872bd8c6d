export interface Entity {
  id: string;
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
  if (typeof data !== 'object' || data === null) {
    return data;
  }
  if ('id' in data) {
    return data.id === id ? replace(data as Entity) : data;
  }
  const key = 'pages' in data ? 'pages' : 'items';
  const children: unknown = Reflect.get(data, key);
  if (!Array.isArray(children)) {
    return data;
  }
  const results = children.map(child => replaceEntity(child, id, replace));
  return results.every((result, index) => result === children[index])
    ? data
    : { ...data, [key]: results.filter(result => result !== null) };
}
