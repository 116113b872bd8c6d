import { DAY_MS, endpoints, snapToGrid } from '@carnation/contract';
import { expect, test } from 'vitest';
import { CITY_IDS } from '../../../../dev/seed/cityIds';
import { PREMIUM_DAY_COUNT } from '../../../../dev/testing/memberFactory';
import { setUpTestServer } from '../../../../dev/testing/setUpTestServer';
import { getAccountRows } from './repository';

const server = await setUpTestServer();
const BERLIN_POSITION = { lat: 52.498765, lng: 13.418543 };

async function sendOnboarding(overrides = {}, account) {
  const { api, createUpload } = account ?? (await server.createMember({ status: 'new' }));
  const profile = {
    displayName: 'Sam',
    birthDate: '1998-03-04',
    identity: 'queer',
    homeCityId: CITY_IDS.chicago,
  };
  return api.send(endpoints.submitOnboarding, {
    ...profile,
    photoUrl: (await createUpload()).url,
    hasConsented: true,
    ...overrides,
  });
}

test('onboarding creates a pending profile once', async () => {
  const account = await server.createMember({ status: 'new' });
  expect((await sendOnboarding({}, account)).body).toMatchObject({
    status: 'pending',
    birthDate: '1998-03-04',
    homeCity: { name: 'Chicago' },
    photos: [{ review: 'pending', isPrimary: true }],
  });
  expect((await sendOnboarding({}, account)).status).toBe(409);
});

test.each([
  ['displayName', '🏳️‍🌈'.repeat(31)],
  ['displayName', '🏳️‍🌈'],
  ['displayName', '\u3164\u200b\u3164'],
  ['displayName', 'Sa\0m'],
  ['birthDate', '1998-02-30'],
  ['birthDate', '0001-01-01'],
  ['homeCityId', '1'],
  ['hasConsented', false],
  ['photoUrl', 'https://example.invalid/photo.jpg'],
])('onboarding refuses %s %j and names the field', async (fieldName, value) => {
  const { status, body } = await sendOnboarding({ [fieldName]: value });
  expect([status, Object.keys(body.details)]).toEqual([400, [fieldName]]);
});

test('onboarding accepts a name of 30 rainbow flags', async () => {
  const displayName = '🏳️‍🌈'.repeat(30);
  expect((await sendOnboarding({ displayName })).body.displayName).toBe(displayName);
});

test("photoUrl accepts an own upload after its signature expired, and never another member's", async () => {
  const account = await server.createMember({ status: 'new' });
  const photoUrl = (await account.createUpload()).url;
  server.clock.advance(2 * DAY_MS);
  expect((await sendOnboarding({ photoUrl })).status).toBe(400);
  expect((await sendOnboarding({ photoUrl }, account)).status).toBe(200);
});

test('a member turns 18 when the birthday has begun in every time zone', async () => {
  server.clock.set('2040-05-10T11:58:00Z');
  expect((await sendOnboarding({ birthDate: '2022-05-10' })).body.code).toBe('underage');
  server.clock.set('2040-05-10T12:00:00Z');
  expect((await sendOnboarding({ birthDate: '2022-05-10' })).body).toMatchObject({
    age: 18,
    birthDate: '2022-05-10',
  });
});

test('PATCH /me ignores role, status and premium, and drops repeated interests', async () => {
  const { api } = await server.createMember();
  const body = JSON.stringify({
    role: 'moderator',
    status: 'banned',
    premiumUntil: '2099-01-01',
    isHidden: true,
    interests: ['Café', 'cafe', 'Film'],
  });
  const response = await api.fetch('/me', {
    method: 'PATCH',
    headers: { 'Content-Type': 'application/json' },
    body,
  });
  expect(await response.json()).toMatchObject({
    role: 'member',
    status: 'approved',
    isPremium: false,
    isHidden: false,
    interests: ['Café', 'Film'],
  });
});

test('stores the grid cell and not the position', async () => {
  const { id, api } = await server.createMember();
  const me = await api.call(endpoints.setLocation, BERLIN_POSITION);
  const { member } = await getAccountRows(server.context, id);

  expect([me.deviceCity.name, me.currentCity.name]).toEqual(['Berlin', 'Berlin']);
  expect({ lat: member.cellLat, lng: member.cellLng }).toEqual(snapToGrid(BERLIN_POSITION));
  expect(JSON.stringify(member)).not.toMatch(/52\.498765|13\.418543/);
  expect(await api.call(endpoints.setLocation, { lat: 30, lng: -45 })).toMatchObject({
    deviceCity: null,
    currentCity: { name: 'Chicago' },
  });
});

test('a traveller stays protected after clearing the location, until a position elsewhere', async () => {
  const { id, api } = await server.createMember({ position: { lat: 0.316, lng: 32.582 } });
  expect(await api.call(endpoints.clearLocation)).toMatchObject({
    isProtected: true,
    blurPhotos: true,
    deviceCity: null,
  });
  expect((await getAccountRows(server.context, id)).member.cellLat).toBeNull();
  expect((await api.call(endpoints.setLocation, BERLIN_POSITION)).isProtected).toBe(false);
});

test('an approved free member can move the home city only to the device city', async () => {
  const { api } = await server.createMember();
  expect((await api.send(endpoints.updateMe, { homeCityId: CITY_IDS.berlin })).body.code).toBe(
    'premium_required',
  );
  await api.call(endpoints.setLocation, BERLIN_POSITION);
  expect((await api.call(endpoints.updateMe, { homeCityId: CITY_IDS.berlin })).homeCity.name).toBe(
    'Berlin',
  );
});

test('the chosen city and invisible visits stop when premium expires', async () => {
  const { id, api } = await server.createMember({ isPremium: true });
  await api.call(endpoints.updateMe, { invisible: true });
  expect(await api.call(endpoints.setCityOverride, { cityId: CITY_IDS.bangkok })).toMatchObject({
    invisible: true,
    currentCity: { name: 'Bangkok' },
  });

  server.clock.advance(PREMIUM_DAY_COUNT * DAY_MS);
  expect(await api.call(endpoints.getMe)).toMatchObject({
    isPremium: false,
    invisible: false,
    currentCity: { name: 'Chicago' },
  });
  expect((await api.send(endpoints.setCityOverride, { cityId: CITY_IDS.bangkok })).body.code).toBe(
    'premium_required',
  );
  await server.runDueJobs();
  expect((await getAccountRows(server.context, id)).member.currentCityId).toBe(CITY_IDS.chicago);
});
