import type { Article, AuditAction, Input, Language, Paged } from '@carnation/contract';
import type { RequestContext, ServerContext } from '../../core/context';
import { requireFound } from '../../core/errors';
import { mapPage } from '../../db/paging';
import { withTransaction } from '../../db/transaction';
import { recordAuditEntry } from '../moderation/auditRepository';
import { REFERENCE_DATE, requireKnownCountry } from '../rights/referenceData';
import { getGuideContent, GUIDE_NAMES } from './guides';
import { findArticle, findArticlePage, insertArticles, updateArticleRow } from './repository';
import type { ArticleRow } from './repository';

function toArticle(
  { id, kind, countryCode, content, publishedAt }: ArticleRow,
  language: Language,
): Article {
  return {
    id,
    kind,
    countryCode,
    ...(content ?? getGuideContent(id, language)),
    publishedAt: publishedAt.toISOString(),
  };
}

function toArticleColumns({
  kind,
  countryCode,
  title,
  body,
}: Input<'createArticle'>): Pick<ArticleRow, 'kind' | 'countryCode' | 'content'> {
  requireKnownCountry(countryCode);
  return { kind, countryCode, content: { title, body } };
}

async function recordArticleChange(
  context: RequestContext,
  action: AuditAction,
  row: ArticleRow,
): Promise<Article> {
  const article = toArticle(row, 'en');
  await recordAuditEntry(context, { action, targetId: article.id, details: article.title });
  return article;
}

export async function insertBuiltInGuides(context: ServerContext): Promise<void> {
  await insertArticles(
    context,
    Object.keys(GUIDE_NAMES).map(id => ({ id, kind: 'guide', publishedAt: REFERENCE_DATE })),
  );
}

export async function listArticles(
  context: ServerContext,
  input: Input<'listArticles'>,
): Promise<Paged<Article>> {
  return mapPage(await findArticlePage(context, input), row => toArticle(row, input.language));
}

export async function getArticle(
  context: ServerContext,
  { id, language }: Input<'getArticle'>,
): Promise<Article> {
  return toArticle(requireFound(await findArticle(context, id)), language);
}

export function createArticle(
  context: RequestContext,
  input: Input<'createArticle'>,
): Promise<Article> {
  return withTransaction(context, async transaction => {
    const [row] = await insertArticles(transaction, [
      { ...toArticleColumns(input), publishedAt: transaction.clock.now() },
    ]);
    return recordArticleChange(transaction, 'article_created', requireFound(row));
  });
}

export function updateArticle(
  context: RequestContext,
  input: Input<'updateArticle'>,
): Promise<Article> {
  return withTransaction(context, async transaction => {
    const row = await updateArticleRow(transaction, input.id, toArticleColumns(input));
    return recordArticleChange(transaction, 'article_updated', requireFound(row));
  });
}

export function deleteArticle(
  context: RequestContext,
  { id }: Input<'deleteArticle'>,
): Promise<void> {
  return withTransaction(context, async transaction => {
    const row = await updateArticleRow(transaction, id, { isDeleted: true });
    if (row) {
      await recordArticleChange(transaction, 'article_deleted', row);
    }
  });
}
