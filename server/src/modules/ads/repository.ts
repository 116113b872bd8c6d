import type { Paged, PagingQuery } from '@carnation/contract';
import { and, eq, getTableColumns, isNull, or, sql } from 'drizzle-orm';
import type { SelectResultFields } from 'drizzle-orm/query-builders/select.types';
import type { ServerContext } from '../../core/context';
import { requireFound } from '../../core/errors';
import { createKeyset } from '../../db/paging';
import { ads } from '../../db/schema';
import { selectPhoto } from '../../storage/photoUrls';

const MAX_SERVED_AD_COUNT = 20;

const adColumns = { ...getTableColumns(ads), photo: selectPhoto(ads.photoId) };
const adKeyset = createKeyset(ads.createdAt, ads.id);

export type AdRow = SelectResultFields<typeof adColumns>;
export type AdValues = Omit<typeof ads.$inferInsert, 'id' | 'createdAt'>;

/** The order changes every hour, so that each ad gets the first position equally often. */
export function findActiveAds({ db, clock }: ServerContext, countryCode: string): Promise<AdRow[]> {
  const currentHour = clock.now().toISOString().slice(0, 13);
  return db
    .select(adColumns)
    .from(ads)
    .where(
      and(eq(ads.isActive, true), or(isNull(ads.countryCode), eq(ads.countryCode, countryCode))),
    )
    .orderBy(sql`md5(${ads.id}::text || ${currentHour}::text)`)
    .limit(MAX_SERVED_AD_COUNT);
}

export function findAds({ db }: ServerContext, paging: PagingQuery): Promise<Paged<AdRow>> {
  return adKeyset.readPage(paging, keysetParams =>
    db
      .select({ ...adColumns, ...adKeyset.columns })
      .from(ads)
      .where(adKeyset.condition)
      .orderBy(...adKeyset.order)
      .limit(adKeyset.limit)
      .execute(keysetParams),
  );
}

/** Returns the ad `id`, locked until the transaction ends. */
export async function lockAd({ db }: ServerContext, id: string): Promise<AdValues> {
  const [ad] = await db.select().from(ads).where(eq(ads.id, id)).for('update');
  return requireFound(ad);
}

export async function insertAd({ db, clock }: ServerContext, values: AdValues): Promise<AdRow> {
  const [ad] = await db
    .insert(ads)
    .values({ ...values, createdAt: clock.now() })
    .returning(adColumns);
  return requireFound(ad);
}

export async function updateAdRow(
  { db }: ServerContext,
  id: string,
  values: AdValues,
): Promise<AdRow> {
  const [ad] = await db.update(ads).set(values).where(eq(ads.id, id)).returning(adColumns);
  return requireFound(ad);
}

export async function deleteAdRow({ db }: ServerContext, id: string): Promise<void> {
  await db.delete(ads).where(eq(ads.id, id));
}
