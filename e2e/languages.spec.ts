import { endpoints } from '@carnation/contract';
import type { Locator, Page } from '@playwright/test';
import { CITY_IDS } from '../dev/seed/cityIds';
import { openDrawerEntry, selectRadio, tapButton } from './support/actions';
import { expect, test } from './support/fixtures';

async function chooseLanguage(page: Page, pickerName: RegExp, languageName: string) {
  await tapButton(page, pickerName);
  await selectRadio(page, languageName);
}

async function getLeftEdge(locator: Locator) {
  return (await locator.boundingBox())!.x;
}

test('switches to Arabic on Welcome, mirrors the layout and keeps the code left to right', async ({
  openApp,
  server,
}) => {
  const email = 'arabic-reader@example.com';
  const page = await openApp();
  await chooseLanguage(page, /^Language: English/, 'العربية');
  await expect(page.locator('html')).toHaveAttribute('dir', 'rtl');

  await page.reload();
  await tapButton(page, 'المتابعة بالبريد الإلكتروني');
  await page.getByRole('textbox', { name: 'البريد الإلكتروني' }).fill(email);
  await tapButton(page, 'إرسال الرمز');
  await page.getByRole('textbox', { name: 'رمز تسجيل الدخول' }).fill('٤٧');

  expect(await getLeftEdge(page.getByRole('button', { name: 'رجوع' }))).toBeGreaterThan(300);
  expect(await getLeftEdge(page.getByText('4', { exact: true }))).toBeLessThan(
    await getLeftEdge(page.getByText('7', { exact: true })),
  );
  expect((await server.inbox.waitForMail(email)).subject).toBe('رمز التأكيد');
});

test('starts in the device language, and the account and server texts follow a change', async ({
  openApp,
  server,
}) => {
  const member = await server.createMember({ cityId: CITY_IDS.bangkok });
  const getAccountLanguage = async () => (await member.api.call(endpoints.getMe, {})).language;
  const page = await openApp(member, { locale: 'ar-EG' });
  const openEntry = async (name: string) => {
    await tapButton(page, 'فتح القائمة');
    await page.getByRole('navigation').getByRole('button', { name, exact: true }).click();
  };

  await openEntry('الحقوق');
  await expect(page.getByText('تايلاند').first()).toBeVisible();
  await expect.poll(getAccountLanguage).toBe('ar');

  await tapButton(page, 'رجوع');
  await openEntry('الإعدادات');
  await chooseLanguage(page, /^اللغة/, 'English');
  await expect(page.locator('html')).toHaveAttribute('dir', 'ltr');
  await expect.poll(getAccountLanguage).toBe('en');

  await tapButton(page, 'Back');
  await openDrawerEntry(page, 'Rights');
  await expect(page.getByText('Thailand').first()).toBeVisible();
});
