import { DEFAULT_RATE_LIMITS, endpoints } from '@carnation/contract';
import { expect, test } from 'vitest';
import { renderAvatar } from '../../../dev/seed/avatars';
import { CITY_IDS } from '../../../dev/seed/cityIds';
import { setUpTestServer } from '../../../dev/testing/setUpTestServer';

const server = await setUpTestServer();
const author = await server.createMember();
const photo = await renderAvatar('Sam');
const postInput = { scope: 'profile', text: 'Hello' };

const CASES = [
  ['codesPerIp', 300, 3600, api => api.send(endpoints.requestCode, { email: 'sam@example.com' })],
  ['reads', 600, 60, api => api.send(endpoints.getMe)],
  ['uploads', 120, 3600, api => api.sendUpload(photo)],
  ['posts', 30, 3600, api => api.send(endpoints.createPost, postInput)],
  ['comments', 120, 3600, api => api.send(endpoints.createComment, { id: post.id, text: 'Hi' })],
  [
    'follows',
    300,
    3600,
    api => api.send(endpoints.followTarget, { targetType: 'user', targetId: author.id }),
  ],
  [
    'reports',
    30,
    86_400,
    api =>
      api.send(endpoints.createReport, { targetType: 'post', targetId: post.id, reason: 'spam' }),
  ],
  [
    'creations',
    20,
    86_400,
    api => api.send(endpoints.createPage, { name: 'Bar', type: 'bar', cityId: CITY_IDS.chicago }),
  ],
];
CASES.forEach(([name]) => (server.context.config.rateLimits[name].limit = 1));
const post = await author.api.call(endpoints.createPost, postInput);

test.each(CASES)(
  '%s defaults to %i in %i s, and is refused by name past its limit',
  async (name, limit, windowSeconds, sendRequest) => {
    const { api } = await server.createMember();
    expect(DEFAULT_RATE_LIMITS[name]).toEqual({ limit, windowSeconds });
    expect((await sendRequest(api)).status).toBeLessThan(300);
    expect(await sendRequest(api)).toMatchObject({
      status: 429,
      body: { details: { name, limit: 1 } },
    });
  },
);
