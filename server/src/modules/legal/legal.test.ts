import { endpoints, getLegalTexts, LEGAL_DOCUMENT_IDS } from '@carnation/contract';
import { expect, test } from 'vitest';
import { setUpTestServer } from '../../../../dev/testing/setUpTestServer';
import { renderLegalPage } from './page';

const OPERATOR = { name: 'Green & <Co>', contactEmail: 'team@carnation.test' };
const server = await setUpTestServer({
  environment: { OPERATOR_NAME: OPERATOR.name, CONTACT_EMAIL: OPERATOR.contactEmail },
});

test.each(LEGAL_DOCUMENT_IDS)(
  'serves /%s without a session, with the escaped operator',
  async documentId => {
    const response = await server.api.fetch(`/${documentId}`, {
      headers: { 'Accept-Language': 'ja' },
    });
    const html = await response.text();
    expect(response.headers.get('content-type')).toBe('text/html; charset=utf-8');
    expect(html).toContain(`<h1>${getLegalTexts('en').documents[documentId].title}</h1>`);
    expect(html).toContain('Green &amp; &lt;Co&gt;');
    expect(html).toContain('href="mailto:team@carnation.test"');
    expect(html).not.toMatch(/\*\*|## |<script/);
  },
);

test('returns the operator without a session', async () => {
  expect(await server.api.call(endpoints.getOperator)).toEqual(OPERATOR);
});

test('omits the operator section when no operator is configured', () => {
  const config = { publicUrl: server.url, operator: { name: null, contactEmail: null } };
  expect(renderLegalPage(config, 'contact', 'en')).not.toMatch(/<address|null/);
});
