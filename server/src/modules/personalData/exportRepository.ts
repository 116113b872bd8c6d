import { and, eq, sql } from 'drizzle-orm';
import type { SQL } from 'drizzle-orm';
import type { AccountContext } from '../../core/context';
import { withIndexOrder } from '../../db/indexOrder';
import { getUploadReferences } from '../uploads/repository';
import type { ExportRule } from './exportRule';

export const EXPORT_BATCH_SIZE = 500;

type ExportedRow = Record<string, unknown>;

/** Returns the names of the exported fields that are foreign keys to `uploads`. */
export function getPhotoFieldNames({ ownerColumn, fields }: ExportRule): string[] {
  const photoColumns: unknown[] = getUploadReferences(ownerColumn.table);
  return Object.keys(fields).filter(name => photoColumns.includes(fields[name]));
}

/** Holds one batch in memory, and no database connection while the client reads. */
export async function* readExportedRows(
  context: AccountContext,
  { ownerColumn, fields, condition, keyColumns, isIndexOrdered }: ExportRule,
): AsyncGenerator<ExportedRow> {
  const key = sql<string[]>`array[${sql.join(
    keyColumns.map(column => sql`${column}::text`),
    sql`, `,
  )}]`;
  let cursorCondition: SQL | undefined;
  const findBatch = ({
    db,
    clock,
    viewer,
    viewerParams,
  }: AccountContext): Promise<{ exportKey: string[] }[]> =>
    db
      .select({ ...fields, exportKey: key })
      .from(ownerColumn.table)
      .where(and(eq(ownerColumn, viewer.id), condition, cursorCondition))
      .orderBy(...keyColumns)
      .limit(EXPORT_BATCH_SIZE)
      .execute({ ...viewerParams, now: clock.now() });
  do {
    // The planner underestimates a very active member's rows, and would sort all of them for each batch.
    const rows = await (isIndexOrdered ? withIndexOrder(context, findBatch) : findBatch(context));
    const lastKey = rows[EXPORT_BATCH_SIZE - 1]?.exportKey;
    // Drizzle renders an array as a parenthesised list, which makes this a row comparison.
    cursorCondition = lastKey && sql`${keyColumns} > ${lastKey}`;
    yield* rows.map(row => ({ ...row, exportKey: undefined }));
  } while (cursorCondition);
}
