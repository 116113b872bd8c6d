import { endpoints, snapToGrid } from '@carnation/contract';
import type { Page } from '@playwright/test';
import { addDays, format, subYears } from 'date-fns';
import { randomUUID } from 'node:crypto';
import type { TestServer } from '../dev/testing/testServer';
import {
  confirmDialog,
  getVisibleText,
  openTab,
  selectRadio,
  setPreviewControls,
  tapButton,
} from './support/actions';
import { expect, test } from './support/fixtures';
import { pickPhoto } from './support/pickPhoto';

const BERLIN_POSITION = { lat: 52.498765, lng: 13.418543 };

async function signUp(page: Page, server: TestServer) {
  const email = `${randomUUID()}@example.com`;
  await tapButton(page, 'Continue with e-mail');
  await page.getByLabel('E-mail address').fill(email);
  await tapButton(page, 'Send code');
  const mail = await server.inbox.waitForMail(email);
  await page.getByLabel('Sign-in code').fill(/\d{6}/.exec(mail.text)![0]);
}

async function completeTextStep(page: Page, label: string, value: string) {
  await page.getByLabel(label).fill(value);
  await tapButton(page, 'Continue');
}

async function completeDetailSteps(page: Page) {
  await completeTextStep(page, 'Display name', '  Robin ');
  await completeTextStep(page, 'Birth date', '1996-01-01');
  await selectRadio(page, 'Non-binary');
  await tapButton(page, 'Continue');
  await tapButton(page, /^Home city/);
  await page.getByRole('searchbox').fill('berlin');
  await page
    .getByRole('button', { name: /Berlin.*Germany/ })
    .first()
    .click();
  await tapButton(page, 'Continue');
}

async function completePhotoStep(page: Page) {
  await tapButton(page, 'Choose a photo');
  await pickPhoto(page, 'faces/illustrated-one-face.jpg', 'Take a photo');
  await tapButton(page, 'Continue');
}

async function giveConsent(page: Page) {
  await page.getByRole('checkbox', { name: /I accept the terms/ }).click();
  await page.getByRole('checkbox', { name: /I agree that Carnation stores/ }).click();
}

test('acceptance 1: a photo with two faces is refused with a prompt for a photo of one face', async ({
  openApp,
  server,
}) => {
  const page = await openApp();
  await signUp(page, server);
  await completeDetailSteps(page);

  for (const [fileName, expectedPrompt] of [
    ['two-faces.jpg', /Please upload a photo of one face/],
    ['no-face.jpg', /We can’t see a face/],
    ['two-faces-orientation-6.jpg', /Please upload a photo of one face/],
  ] as const) {
    await tapButton(page, /^Choose a(nother)? photo/);
    await pickPhoto(page, `faces/${fileName}`);
    await expect(page.getByText(expectedPrompt)).toBeVisible();
    await expect(page.getByRole('button', { name: 'Continue' })).toBeHidden();
  }

  await tapButton(page, 'Choose another photo');
  await pickPhoto(page, 'faces/one-face-orientation-6.jpg');
  await expect(page.getByText('One face found. Looks good.')).toBeVisible();
});

test('acceptance 2: a birth date that makes the user 17 blocks the submission', async ({
  openApp,
  server,
}) => {
  const page = await openApp();
  await signUp(page, server);
  await completeTextStep(page, 'Display name', 'Robin');
  await completeTextStep(
    page,
    'Birth date',
    format(addDays(subYears(new Date(), 18), 1), 'yyyy-MM-dd'),
  );
  await expect(page.getByText('You must be 18 or older to join Carnation.')).toBeVisible();
  await expect(page.getByText('Step 2 of 6')).toBeVisible();

  await tapButton(page, 'More options');
  await tapButton(page, 'Sign out');
  await confirmDialog(page, 'Sign out?', 'Sign out');
  await expect(page.getByRole('button', { name: 'Continue with e-mail' })).toBeVisible();
});

test('keeps the answers through going back and a failed submission, then is pending until approved', async ({
  openApp,
  server,
}) => {
  const account = await server.createMember({ status: 'new' });
  const page = await openApp(account, {
    timeZone: 'Pacific/Pago_Pago',
    position: BERLIN_POSITION,
    hasRequestedLocation: false,
  });
  await completeDetailSteps(page);
  await completePhotoStep(page);
  await tapButton(page, 'Back');
  await tapButton(page, 'Continue');

  await tapButton(page, 'Allow location');
  await expect(page.getByText('Location is on')).toBeVisible();
  await tapButton(page, 'Send for review');
  await expect(page.getByText('Tick this box to join.')).toHaveCount(2);
  await giveConsent(page);

  await setPreviewControls(page, { isOffline: true });
  await tapButton(page, 'Send for review');
  await expect(page.getByText(/Try again when you’re connected/)).toBeVisible();
  await setPreviewControls(page, { isOffline: false });
  const locationRequest = page.waitForRequest('**/me/location');
  await tapButton(page, 'Send for review');

  await expect(page.getByText('Your profile is in review')).toBeVisible();
  expect((await locationRequest).postDataJSON()).toEqual(snapToGrid(BERLIN_POSITION));
  expect(await account.api.call(endpoints.getMe)).toMatchObject({
    status: 'pending',
    displayName: 'Robin',
    birthDate: '1996-01-01',
    identity: 'non-binary',
    homeCity: { name: 'Berlin' },
  });
  await tapButton(page, 'Start browsing');
  await openTab(page, 'Profile');
  const banner = page.getByRole('status').filter({ hasText: 'We’re reviewing your profile' });
  await expect(banner).toBeVisible();

  const moderator = await server.createMember({ role: 'moderator' });
  await moderator.api.call(endpoints.approveProfile, { memberId: account.id });
  await expect(page.getByText('Your profile is approved.')).toBeVisible();
  await expect(banner).toBeHidden();
});

test('joins with location blocked, after the response to a submission was lost', async ({
  openApp,
  server,
}) => {
  const page = await openApp(await server.createMember({ status: 'new' }), {
    isLocationDenied: true,
  });
  await completeDetailSteps(page);
  await completePhotoStep(page);
  await expect(page.getByRole('button', { name: 'Open settings' })).toBeVisible();
  await giveConsent(page);

  await page.route('**/me/onboarding', route => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  await tapButton(page, 'Send for review');
  await expect(page.getByText(/can’t reach Carnation/)).toBeVisible();
  await tapButton(page, 'Send for review');
  await expect(page.getByText('Your profile is in review')).toBeVisible();
});

test('a rejected member reads the reason, corrects the profile and resubmits', async ({
  openApp,
  server,
}) => {
  const member = await server.createMember({
    status: 'rejected',
    displayName: 'Call 555 0100',
    statusReason: 'Use a name, not a phone number.',
  });
  const page = await openApp(member);
  await expect(getVisibleText(page, 'Use a name, not a phone number.')).toBeVisible();

  await tapButton(page, 'Correct my profile');
  await page.getByLabel('Display name').fill('Corrected Kai');
  await tapButton(page, 'Save');
  await tapButton(page, 'Choose a photo');
  await pickPhoto(page, 'faces/illustrated-one-face.jpg');
  await tapButton(page, 'Send for review');

  await expect(page.getByText('Your profile is in review')).toBeVisible();
  expect(await member.api.call(endpoints.getMe)).toMatchObject({
    status: 'pending',
    displayName: 'Corrected Kai',
  });
});
