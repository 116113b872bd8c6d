import { and, eq, is, lt, sql } from 'drizzle-orm';
import { getTableConfig, PgTable } from 'drizzle-orm/pg-core';
import type { AnyPgColumn } from 'drizzle-orm/pg-core';
import type { ServerContext } from '../../core/context';
import * as schema from '../../db/schema';
import { isAnyId } from '../../db/sqlFragments';
import type { StoredPhoto } from '../../storage/photoUrls';

const { uploads } = schema;

export function getUploadReferences(table: PgTable): AnyPgColumn[] {
  return getTableConfig(table)
    .foreignKeys.map(foreignKey => foreignKey.reference())
    .flatMap(({ foreignTable, columns }) => (foreignTable === uploads ? columns : []));
}

/** Derived from the schema, so that a new table that refers to uploads is covered. */
const isUnreferenced = and(
  ...Object.values<unknown>(schema)
    .flatMap(table => (is(table, PgTable) ? getUploadReferences(table) : []))
    .map(column => sql`not exists (select from ${column.table} where ${column} = ${uploads.id})`),
);

export async function insertUpload(
  { db, clock }: ServerContext,
  ownerId: string,
  photo: StoredPhoto,
): Promise<void> {
  await db.insert(uploads).values({ ...photo, ownerId, createdAt: clock.now() });
}

export async function findOwnUpload(
  { db }: ServerContext,
  ownerId: string,
  id: string,
): Promise<StoredPhoto | undefined> {
  const [upload] = await db
    .select()
    .from(uploads)
    .where(and(eq(uploads.id, id), eq(uploads.ownerId, ownerId)));
  return upload;
}

export type UploadFilter = { ids: string[] } | { createdBefore: Date };

/** Deletes the uploads that match `filter` and that no row refers to, and returns their ids. */
export async function deleteUnreferencedUploads(
  { db }: ServerContext,
  filter: UploadFilter,
): Promise<string[]> {
  const condition =
    'ids' in filter ? isAnyId(uploads.id, filter.ids) : lt(uploads.createdAt, filter.createdBefore);
  const rows = await db
    .delete(uploads)
    .where(and(condition, isUnreferenced))
    .returning({ id: uploads.id });
  return rows.map(row => row.id);
}
