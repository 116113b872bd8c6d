import { sql } from 'drizzle-orm';
import type { SQL, SQLWrapper } from 'drizzle-orm';
import { customType, doublePrecision, index, pgTable, primaryKey } from 'drizzle-orm/pg-core';

export const MAX_NGRAM_LENGTH = 3;

const createCubeColumn = customType<{ data: string }>({ dataType: () => 'cube' });

/** The position on the unit sphere. `<->` between two is the chord, which grows with the distance. */
export function selectUnitVector(lat: SQLWrapper, lng: SQLWrapper): SQL {
  return sql`cube(array[cosd(${lat}) * cosd(${lng}), cosd(${lat}) * sind(${lng}), sind(${lat})])`;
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
