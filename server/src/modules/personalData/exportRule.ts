import { getTableColumns } from 'drizzle-orm';
import type { SQL } from 'drizzle-orm';
import { getTableConfig } from 'drizzle-orm/pg-core';
import type { AnyPgColumn, PgTable } from 'drizzle-orm/pg-core';

interface ExportOptions {
  /** May use the predicates of `access/`. */
  condition?: SQL;
  /** Columns that follow the owner column in an index. Set them for a table with many rows per member. */
  orderColumns?: AnyPgColumn[];
  computedFields?: Record<string, SQL>;
}

/** The rows in which `ownerColumn` is the account's id become the file `<name>.json`. */
export interface ExportRule {
  name: string;
  ownerColumn: AnyPgColumn;
  fields: Record<string, AnyPgColumn | SQL>;
  condition?: SQL;
  /** A unique sort key, for reading the rows in batches. */
  keyColumns: AnyPgColumn[];
  /** An index holds the owner's rows in the order of `keyColumns`. */
  isIndexOrdered: boolean;
}

function getPrimaryKeyColumns(table: PgTable): AnyPgColumn[] {
  const { columns, primaryKeys } = getTableConfig(table);
  const keyNames = primaryKeys.flatMap(key => key.columns.map(column => column.name));
  return columns.filter(column => column.primary || keyNames.includes(column.name));
}

/** `fieldNames` is an allowlist: a column that is added to `table` later is not exported. */
export function defineExportRule<Table extends PgTable>(
  name: string,
  table: Table,
  ownerFieldName: keyof Table['_']['columns'],
  fieldNames: (keyof Table['_']['columns'])[],
  { condition, orderColumns = [], computedFields }: ExportOptions = {},
): ExportRule {
  const columns = getTableColumns(table);
  return {
    name,
    ownerColumn: columns[ownerFieldName] as AnyPgColumn,
    fields: {
      ...Object.fromEntries(fieldNames.map(key => [key, columns[key]])),
      ...computedFields,
    },
    condition,
    keyColumns: [...orderColumns, ...getPrimaryKeyColumns(table)],
    isIndexOrdered: orderColumns.length > 0,
  };
}
