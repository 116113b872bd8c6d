export interface PagedData<Item> {
  pages: readonly { items: readonly Item[] }[];
}

/** Returns each item once: one whose sort key changes between two requests occurs in two pages. */
export function getPagedItems<Item>(
  data: PagedData<Item> | undefined,
  getKey: (item: Item) => string,
): Item[] {
  const entries = data?.pages.flatMap(page =>
    page.items.map(item => [getKey(item), item] as const),
  );
  return [...new Map(entries).values()];
}
