import { endpoints } from '@carnation/contract';
import { insertProfilePhoto } from '@carnation/server/modules/account/photoRepository';
import type { Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import type { TestMember } from '../dev/testing/memberFactory';
import {
  getVisibleText,
  openTab,
  selectRadio,
  setPreviewControls,
  tapButton,
} from './support/actions';
import { expect, test } from './support/fixtures';
import { pickPhoto } from './support/pickPhoto';

const getMe = (member: TestMember) => member.api.call(endpoints.getMe);
const getPhotoIds = async (member: TestMember) => (await getMe(member)).photos.map(({ id }) => id);
const getTile = (page: Page, photoNumber: number) =>
  page.getByRole('button', { name: new RegExp(`^Photo ${photoNumber},`) });

async function openEditProfile(page: Page) {
  await openTab(page, 'Profile');
  await tapButton(page, 'Edit profile');
}

async function dragTile(page: Page, sourceNumber: number, targetNumber: number) {
  const tile = getTile(page, sourceNumber);
  await expect(tile).toBeEnabled();
  await tile.hover();
  const target = (await getTile(page, targetNumber).boundingBox())!;
  await page.mouse.down();
  // The tile grows once the long press has started the drag.
  await expect
    .poll(async () => (await tile.boundingBox())!.width)
    .toBeGreaterThan(target.width + 1);
  await page.mouse.move(target.x + target.width / 2, target.y + target.height / 2, { steps: 8 });
  await page.mouse.up();
}

test('saves the edited profile, including an interest that was typed but not added', async ({
  openApp,
  server,
}) => {
  const member = await server.createMember();
  const page = await openApp(member);
  await openEditProfile(page);
  await page.getByLabel('Display name').fill('J');
  await page.getByLabel('Pronouns').fill('he/they');
  await selectRadio(page, 'Queer');
  await page.getByLabel('About you').fill('Slow runner, fast cook.');
  await page.getByRole('checkbox', { name: 'Film' }).click();
  await page.getByLabel('Add your own interest').fill(' film, Pottery ');
  await tapButton(page, 'Back');
  await tapButton(page, 'Keep editing');
  await tapButton(page, 'Save');
  await expect(page.getByText('Use at least 2 characters.')).toBeInViewport();

  await page.getByLabel('Display name').fill('Jules');
  await tapButton(page, 'Save');
  await expect(page.getByText('Your profile is 100% complete')).toBeVisible();
  expect(await getMe(member)).toMatchObject({
    displayName: 'Jules',
    pronouns: 'he/they',
    identity: 'queer',
    bio: 'Slow runner, fast cook.',
    interests: ['Film', 'Pottery'],
  });
});

test('a free member replaces the photo after the face check, and the other slots are locked', async ({
  openApp,
  server,
}) => {
  const page = await openApp(await server.createMember());
  await openEditProfile(page);
  await expect(page.getByRole('button', { name: /^Add photo \d, Premium/ })).toHaveCount(8);

  for (const [fileName, expectedText] of [
    ['two-faces.jpg', /Please upload a photo of one face/],
    ['illustrated-one-face.jpg', /The previous one stays up/],
  ] as const) {
    await getTile(page, 1).click();
    await tapButton(page, 'Replace photo');
    await pickPhoto(page, `faces/${fileName}`);
    await expect(getVisibleText(page, expectedText)).toBeVisible();
  }
});

test('a premium member reorders, deletes and adds photos, and the main photo keeps one face', async ({
  openApp,
  server,
}) => {
  const member = await server.createMember({ isPremium: true });
  for (const [index, fileName] of ['no-face.jpg', 'illustrated-one-face.jpg'].entries()) {
    const { id } = await member.createUpload(
      await readFile(path.join(__dirname, '../dev/fixtures/faces', fileName)),
    );
    await insertProfilePhoto(server.context, {
      id,
      memberId: member.id,
      sortOrder: index + 1,
      review: 'approved',
      createdAt: server.clock.now(),
    });
  }
  const [firstId, noFaceId, oneFaceId] = await getPhotoIds(member);
  const page = await openApp(member);
  await openEditProfile(page);

  await getTile(page, 2).click();
  await tapButton(page, 'Make main photo');
  await expect(page.getByText(/photo 2 your main photo, and we can’t see a face/)).toBeVisible();

  await dragTile(page, 3, 1);
  await expect.poll(() => getPhotoIds(member)).toEqual([oneFaceId, firstId, noFaceId]);
  await expect(getTile(page, 2)).toBeEnabled();
  await getTile(page, 2).click();
  await tapButton(page, 'Move later');
  await expect.poll(() => getPhotoIds(member)).toEqual([oneFaceId, noFaceId, firstId]);

  await expect(getTile(page, 3)).toBeEnabled();
  await getTile(page, 3).click();
  await tapButton(page, 'Delete photo');
  await tapButton(page, 'Delete');
  await tapButton(page, 'Add photo 3');
  await pickPhoto(page, 'faces/two-faces.jpg');
  await expect(page.getByRole('button', { name: 'Photo 3, In review' })).toBeVisible();
  expect(await getPhotoIds(member)).toEqual([oneFaceId, noFaceId, expect.any(String)]);
});

test('reports a changed grid cell on foreground, and clears it when permission is revoked', async ({
  openApp,
  server,
}) => {
  const member = await server.createMember();
  const getDeviceCityName = async () => (await getMe(member)).deviceCity?.name ?? null;
  const page = await openApp(member, { position: { lat: 41.88, lng: -87.63 } });
  await expect.poll(getDeviceCityName).toBe('Chicago');
  await openTab(page, 'Profile');

  const methods: string[] = [];
  page.on(
    'request',
    request => request.url().endsWith('/me/location') && methods.push(request.method()),
  );
  for (const [controls, expectedCityName] of [
    [{ position: { lat: 41.88001, lng: -87.63001 } }, 'Chicago'],
    [{ position: { lat: 52.52, lng: 13.41 } }, 'Berlin'],
    [{ isLocationDenied: true }, null],
  ] as const) {
    await setPreviewControls(page, controls);
    await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
    await expect.poll(getDeviceCityName).toBe(expectedCityName);
  }
  expect(methods).toEqual(['PUT', 'DELETE']);
});
