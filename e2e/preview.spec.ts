import { expect, test } from './support/fixtures';

test('the control panel shows the mailed code and takes the framed app offline', async ({
  openApp,
  previewUrl,
}) => {
  const page = await openApp(null, { size: { width: 1280, height: 900 } });
  await page.goto(previewUrl);
  const phone = page.frameLocator('iframe');
  await phone.getByRole('button', { name: 'Continue with e-mail' }).click();
  await phone.getByLabel('E-mail address').fill('preview@example.com');

  await page.getByLabel('Offline').check();
  await phone.getByRole('button', { name: 'Send code' }).click();
  await expect(phone.getByText('You’re offline. Try again when you’re connected.')).toBeVisible();

  await page.getByLabel('Offline').uncheck();
  await phone.getByRole('button', { name: 'Try again' }).click();
  await expect(page.getByRole('article').filter({ hasText: 'preview@example.com' })).toContainText(
    /\d{6}/,
  );
});
