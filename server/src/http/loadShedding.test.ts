import { once } from 'node:events';
import { request } from 'node:http';
import { endpoints } from '@carnation/contract';
import { expect, onTestFinished, test } from 'vitest';
import { renderAvatar } from '../../../dev/seed/avatars';
import { setUpTestServer } from '../../../dev/testing/setUpTestServer';

const server = await setUpTestServer({
  environment: { MAX_CONCURRENT_REQUESTS: '2', UPLOAD_BUFFER_MB: '25' },
});
const { api, token } = await server.createMember();
const file = await renderAvatar('Sam');
const MULTIPART_TYPE = 'multipart/form-data; boundary=boundary';

/** Resolves once the server has begun a request whose chunked body never ends. */
async function startOpenRequest(path, contentType) {
  const openRequest = request(server.url + path, {
    method: 'POST',
    headers: {
      Authorization: `Bearer ${token}`,
      'Content-Type': contentType,
      Expect: '100-continue',
    },
  });
  onTestFinished(() => openRequest.destroy());
  // The response can arrive in the same packet as "100 Continue", so its listener comes first.
  const response = new Promise(resolve => openRequest.on('response', resolve).on('error', resolve));
  await once(openRequest, 'continue');
  return { response, destroy: () => openRequest.destroy() };
}

const getUploadStatus = async () => (await api.sendUpload(file)).status;

test('answers 503 past MAX_CONCURRENT_REQUESTS until a request is aborted', async () => {
  const openRequests = await Promise.all(
    [1, 2].map(() => startOpenRequest('/auth/code', 'application/json')),
  );
  const { status, headers, body } = await api.send(endpoints.getMe);
  expect([status, headers.get('retry-after'), body.code]).toEqual([
    503,
    '1',
    'service_unavailable',
  ]);

  openRequests.forEach(openRequest => openRequest.destroy());
  await expect.poll(async () => (await api.send(endpoints.getMe)).status).toBe(200);
});

test('answers 503 past UPLOAD_BUFFER_MB until the upload is aborted, and serves other requests', async () => {
  const openRequests = await Promise.all(
    [1, 2].map(() => startOpenRequest('/uploads', MULTIPART_TYPE)),
  );
  expect(await Promise.race(openRequests.map(({ response }) => response))).toHaveProperty(
    'statusCode',
    503,
  );
  expect((await api.send(endpoints.getMe)).status).toBe(200);

  openRequests.forEach(openRequest => openRequest.destroy());
  await expect.poll(getUploadStatus).toBe(201);
});

test('releases the buffer of an upload that is aborted during its authentication', async () => {
  const { pool } = server.context;
  const lockHolder = await pool.connect();
  onTestFinished(() => lockHolder.release(true));
  await lockHolder.query('begin; lock table sessions');
  const otherRequest = await startOpenRequest('/auth/code', 'application/json');
  (await startOpenRequest('/uploads', MULTIPART_TYPE)).destroy();
  // A free request slot shows that the server has noticed the abort.
  await expect.poll(async () => (await api.fetch('/health')).status).toBe(200);
  otherRequest.destroy();
  await lockHolder.query('commit');

  await expect.poll(getUploadStatus).toBe(201);
  expect(await getUploadStatus()).toBe(201);
});
