import { z } from 'zod';

export const DEFAULT_PAGE_SIZE = 20;
export const MAX_PAGE_SIZE = 100;

export function createIntegerQuerySchema(min: number, max: number): z.ZodCoercedNumber<number> {
  return z.coerce.number<number>().int().min(min).max(max);
}

export const booleanQuerySchema = z.union([z.boolean(), z.stringbool()]);

/** Accepts `key=a,b` and `key=a&key=b`. */
export function createListQuerySchema<Item extends z.ZodType>(
  itemSchema: Item,
  maxItemCount = 20,
): z.ZodType<z.output<Item>[], z.input<Item>[]> {
  return z.preprocess(
    (value: z.input<Item>[]) => String(value).split(',').filter(Boolean),
    z.array(itemSchema).max(maxItemCount),
  ) as z.ZodType<z.output<Item>[], z.input<Item>[]>;
}

export const pagingQuerySchema = z.object({
  cursor: z.string().max(512).optional(),
  limit: createIntegerQuerySchema(1, MAX_PAGE_SIZE).default(DEFAULT_PAGE_SIZE),
});
export type PagingQuery = z.output<typeof pagingQuerySchema>;

export interface Paged<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function createPagedSchema<Item extends z.ZodType>(
  itemSchema: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}
