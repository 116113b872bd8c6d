import { expect, test } from 'vitest';
import { endpoints } from '@carnation/contract';
import { setUpTestServer } from '../../../../dev/testing/setUpTestServer';
const server = await setUpTestServer();
test('lists 77 high-risk countries', async () => {
  const member = await server.createMember();
  expect((await member.api.call(endpoints.listHighRiskCountries)).items).toHaveLength(77);
});
