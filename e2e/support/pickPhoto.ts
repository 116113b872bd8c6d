import type { Page } from '@playwright/test';
import path from 'node:path';
import { tapButton } from './actions';

/** Chooses `fixturePath`, relative to dev/fixtures, in the open photo menu. */
export async function pickPhoto(page: Page, fixturePath: string, source = 'Choose from gallery') {
  const fileChooser = page.waitForEvent('filechooser');
  await tapButton(page, source);
  await (await fileChooser).setFiles(path.join(__dirname, '../../dev/fixtures', fixturePath));
}
