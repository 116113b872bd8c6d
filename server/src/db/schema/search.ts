import { sql } from 'drizzle-orm';
import type { SQL, SQLWrapper } from 'drizzle-orm';
import {
  customType,
  doublePrecision,
  index,
  integer,
  pgTable,
  primaryKey,
  smallint,
  uuid,
} from 'drizzle-orm/pg-core';

export const MAX_NGRAM_LENGTH = 3;
/** The trigger index_member_name cuts suffixes to this length. */
export const MAX_SUFFIX_LENGTH = 12;

const createByteOrderedTextColumn = customType<{ data: string }>({
  dataType: () => 'text COLLATE "C"',
});
const createCubeColumn = customType<{ data: string }>({ dataType: () => 'cube' });

/** The position on the unit sphere. `<->` between two is the chord, which grows with the distance. */
export function selectUnitVector(lat: SQLWrapper, lng: SQLWrapper): SQL {
  return sql`cube(array[cosd(${lat}) * cosd(${lng}), cosd(${lat}) * sind(${lng}), sind(${lat})])`;
}

/** An area is a cube with this edge on the scale of the unit sphere: 99.5 km. */
export const AREA_EDGE_LENGTH = 1 / 64;

/** Numbers the area that contains the point with these coordinates. */
export function selectArea(...coordinates: [SQL, SQL, SQL]): SQL {
  const terms = coordinates.map(
    (coordinate, axisIndex) =>
      sql`floor((${coordinate}) / ${sql.raw(String(AREA_EDGE_LENGTH))})::int * ${sql.raw(String(256 ** axisIndex))}`,
  );
  return sql.join(terms, sql` + `);
}

export function selectNameNgrams(searchName: SQLWrapper): SQL {
  return sql`(list_ngrams(${searchName}, 1, ${sql.raw(String(MAX_NGRAM_LENGTH))}) collate "C")`;
}

/** In the index of `search_points`, it orders points at equal distances by latitude and longitude. */
export const pointCoordinates = sql`cube(array[lat, lng])`;

/** The distinct search positions of members. The trigger derive_member_location inserts them. */
export const searchPoints = pgTable(
  'search_points',
  {
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    vector: createCubeColumn()
      .notNull()
      .generatedAlwaysAs(selectUnitVector(sql`lat`, sql`lng`)),
  },
  table => [
    primaryKey({ columns: [table.lat, table.lng] }),
    index('search_points_vector_index').using('gist', table.vector, pointCoordinates),
  ],
);

/**
 * The suffixes of each member's search name, with the search position. The members whose name
 * contains a text are one range of the index. The trigger index_member_name maintains the rows.
 */
export const nameSuffixes = pgTable(
  'name_suffixes',
  {
    suffix: createByteOrderedTextColumn().notNull(),
    memberId: uuid().notNull(),
    /** A shorter query also matches an earlier suffix of the same name. */
    minQueryLength: smallint().notNull(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    vector: createCubeColumn().notNull(),
    area: integer()
      .notNull()
      .generatedAlwaysAs(selectArea(sql`vector ~> 1`, sql`vector ~> 3`, sql`vector ~> 5`)),
  },
  table => [
    index('name_suffixes_area_index').on(table.area, table.suffix),
    index('name_suffixes_index').on(
      table.suffix,
      table.memberId,
      table.minQueryLength,
      table.lat,
      table.lng,
      table.vector,
    ),
  ],
);
