import { endpoints, MAX_PAYLOAD_BYTES } from '@carnation/contract';
import { expect, test } from 'vitest';
import { setUpTestServer } from '../../../dev/testing/setUpTestServer';

const server = await setUpTestServer();
const { api } = await server.createMember();

test('GET /openapi.json describes every endpoint', async () => {
  const { paths } = await (await server.api.fetch('/openapi.json')).json();
  const operationIds = Object.values(paths)
    .flatMap(Object.values)
    .map(operation => operation.operationId);
  expect(operationIds.sort()).toEqual(Object.keys(endpoints).sort());
});

test.each([
  ['malformed JSON', 'application/json', '{"bio":', 400],
  ['a JSON array', 'application/json', '[]', 400],
  [
    'an oversized body',
    'application/json',
    JSON.stringify({ bio: 'a'.repeat(MAX_PAYLOAD_BYTES) }),
    413,
  ],
  ['a form body', 'application/x-www-form-urlencoded', 'bio=hello', 415],
])('refuses %s with a JSON error', async (_description, contentType, body, expectedStatus) => {
  const response = await api.fetch('/me', {
    method: 'PATCH',
    headers: { 'Content-Type': contentType },
    body,
  });
  expect(response.status).toBe(expectedStatus);
  expect(await response.json()).toMatchObject({
    code: expect.any(String),
    message: expect.any(String),
  });
});

test.each([
  ['/health', 200],
  ['/unknown', 404],
  ['/members/%E0%A4/followers', 404],
  ['/blocks?cursor=broken', 400],
  ['/blocks?limit=0', 400],
  ['/blocks?limit=101', 400],
])('GET %s answers %i', async (path, expectedStatus) => {
  expect((await api.fetch(path)).status).toBe(expectedStatus);
});

test('keeps sessions across a restart', async () => {
  await server.restart();
  expect((await api.send(endpoints.getMe)).status).toBe(200);
});
