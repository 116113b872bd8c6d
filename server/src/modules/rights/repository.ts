import { eq, sql } from 'drizzle-orm';
import type { ServerContext } from '../../core/context';
import { rightsOverrides } from '../../db/schema';

export type OverrideRow = typeof rightsOverrides.$inferSelect;

export function findAllOverrides({ db }: ServerContext): Promise<OverrideRow[]> {
  return db.select().from(rightsOverrides);
}

export async function findOverride(
  { db }: ServerContext,
  countryCode: string,
): Promise<OverrideRow | undefined> {
  const [row] = await db
    .select()
    .from(rightsOverrides)
    .where(eq(rightsOverrides.countryCode, countryCode));
  return row;
}

/** Serialises writers until the commit, because the high-risk set derives from every row. */
export async function lockOverrides({ db }: ServerContext): Promise<void> {
  await db.execute(sql`lock table ${rightsOverrides} in exclusive mode`);
}

export async function upsertOverride({ db }: ServerContext, row: OverrideRow): Promise<void> {
  await db
    .insert(rightsOverrides)
    .values(row)
    .onConflictDoUpdate({ target: rightsOverrides.countryCode, set: row });
}
