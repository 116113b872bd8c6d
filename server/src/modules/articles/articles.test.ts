import { endpoints } from '@carnation/contract';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { setUpTestServer } from '../../../../dev/testing/setUpTestServer';
import { auditEntries } from '../../db/schema';

const server = await setUpTestServer();
const reader = await server.createMember({ status: 'rejected' });
const { api } = await server.createMember({ role: 'moderator' });
const draft = { kind: 'news', countryCode: 'ES', title: 'Title', body: '**Body**' };

test('starts with three worldwide guides and no news', async () => {
  const articles = await reader.api.listAll(endpoints.listArticles, { limit: 2 });
  expect(articles).toMatchObject(
    ['Meeting someone safely', 'Travelling with care', 'How to read this section'].map(title => ({
      title,
      kind: 'guide',
      countryCode: null,
    })),
  );
});

test("lists a country's and worldwide articles, newest first", async () => {
  for (const countryCode of ['ES', 'DE', null]) {
    server.clock.advance(1000);
    await api.call(endpoints.createArticle, { ...draft, countryCode });
  }
  const news = await reader.api.listAll(endpoints.listArticles, {
    countryCode: 'es',
    kind: 'news',
    limit: 1,
  });
  expect(news.map(article => article.countryCode)).toEqual([null, 'ES']);
});

test('audits creation, update and an idempotent deletion', async () => {
  const { id } = await api.call(endpoints.createArticle, draft);
  await api.call(endpoints.updateArticle, { ...draft, id, title: ' Corrected ' });
  expect((await reader.api.call(endpoints.getArticle, { id })).title).toBe('Corrected');
  await api.call(endpoints.deleteArticle, { id });
  await api.call(endpoints.deleteArticle, { id });
  expect((await reader.api.send(endpoints.getArticle, { id })).status).toBe(404);
  expect((await api.send(endpoints.updateArticle, { ...draft, id })).status).toBe(404);
  const entries = await server.context.db
    .select()
    .from(auditEntries)
    .where(eq(auditEntries.targetId, id));
  expect(entries.map(entry => entry.action).sort()).toEqual([
    'article_created',
    'article_deleted',
    'article_updated',
  ]);
});

test('an edited and a deleted built-in guide stay so after a restart', async () => {
  const [first, second, third] = await api.listAll(endpoints.listArticles, { kind: 'guide' });
  await api.call(endpoints.updateArticle, { ...first, body: 'Edited' });
  await api.call(endpoints.deleteArticle, { id: second.id });
  await server.restart();
  expect(await api.listAll(endpoints.listArticles, { kind: 'guide' })).toEqual([
    { ...first, body: 'Edited' },
    third,
  ]);
});

test.each([
  ['countryCode', 'ZZ'],
  ['title', '\u200b'],
  ['body', 'x'.repeat(10_001)],
  ['body', 'a\0'],
])('rejects an invalid %s', async (field, value) => {
  const { status, body } = await api.send(endpoints.createArticle, { ...draft, [field]: value });
  expect(status).toBe(400);
  expect(body.details).toHaveProperty(field);
});
