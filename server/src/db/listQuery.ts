import { Column, is, SQL } from 'drizzle-orm';
import type { Query } from 'drizzle-orm';
import { prepareQuery } from './database';
import type { Database } from './database';

type Selection = Record<string, unknown>;

interface SelectBuilder<Rows> {
  _: { selectedFields: Selection; result: Rows };
  toSQL(): Query;
}

export type ListQuery<Rows> = (db: Database) => {
  execute(params: Record<string, unknown>): Promise<Rows>;
};

/** Returns a function that turns the values of one result row into an object shaped like `selection`. */
function compileRowMapper(
  selection: Selection,
  position = { columnIndex: 0 },
): (values: unknown[]) => Selection {
  const fields = Object.entries(selection).map(([name, field]) => {
    const { columnIndex } = position;
    const isNested = !is(field, Column) && !is(field, SQL);
    position.columnIndex += isNested ? 0 : 1;
    return {
      name,
      columnIndex,
      column: is(field, Column) ? field : null,
      mapNested: isNested ? compileRowMapper(field as Selection, position) : null,
    };
  });
  const emptyRow: Selection = Object.fromEntries(fields.map(({ name }) => [name, null]));
  return values => {
    const row = { ...emptyRow };
    for (const { name, columnIndex, column, mapNested } of fields) {
      const value = values[columnIndex];
      if (value !== null) {
        row[name] = mapNested?.(values) ?? column?.mapFromDriverValue(value) ?? value;
      }
    }
    return row;
  };
}

/**
 * `prepareQuery` for a select of many values. Drizzle resolves the kind of a field again for each
 * value; this resolves it once. A nested object is null when its first value is, and `mapWith` on
 * an SQL field has no effect.
 */
export function prepareListQuery<Rows>(
  name: string,
  buildSelect: (db: Database) => SelectBuilder<Rows>,
): ListQuery<Rows> {
  return prepareQuery(name, db => ({
    prepare() {
      const select = buildSelect(db);
      const mapRow = compileRowMapper(select._.selectedFields);
      return db._.session.prepareQuery<{ execute: Rows; all: unknown; values: unknown }>(
        select.toSQL(),
        undefined,
        name,
        true,
        rows => rows.map(mapRow) as Rows,
      );
    },
  }));
}
