import type { Input, Paged } from '@carnation/contract';
import { and, eq, getTableColumns, isNull, not, or } from 'drizzle-orm';
import type { ServerContext } from '../../core/context';
import { createKeyset } from '../../db/paging';
import { articles } from '../../db/schema';

export type ArticleRow = typeof articles.$inferSelect;
type NewArticle = typeof articles.$inferInsert;

const keyset = createKeyset(articles.publishedAt, articles.id);
const isPublished = not(articles.isDeleted);

export function findArticlePage(
  { db }: ServerContext,
  { countryCode, kind, ...paging }: Input<'listArticles'>,
): Promise<Paged<ArticleRow>> {
  const isInCountry = countryCode
    ? or(eq(articles.countryCode, countryCode), isNull(articles.countryCode))
    : undefined;
  return keyset.readPage(paging, params =>
    db
      .select({ ...getTableColumns(articles), ...keyset.columns })
      .from(articles)
      .where(and(isPublished, isInCountry, kind && eq(articles.kind, kind), keyset.condition))
      .orderBy(...keyset.order)
      .limit(keyset.limit)
      .execute(params),
  );
}

export async function findArticle(
  { db }: ServerContext,
  id: string,
): Promise<ArticleRow | undefined> {
  const [row] = await db
    .select()
    .from(articles)
    .where(and(eq(articles.id, id), isPublished));
  return row;
}

/** Skips the rows whose id exists. */
export function insertArticles({ db }: ServerContext, rows: NewArticle[]): Promise<ArticleRow[]> {
  return db.insert(articles).values(rows).onConflictDoNothing().returning();
}

export async function updateArticleRow(
  { db }: ServerContext,
  id: string,
  changes: Partial<NewArticle>,
): Promise<ArticleRow | undefined> {
  const [row] = await db
    .update(articles)
    .set(changes)
    .where(and(eq(articles.id, id), isPublished))
    .returning();
  return row;
}
