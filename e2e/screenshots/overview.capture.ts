import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { SCREEN_VIEWS } from '../../dev/testing/screens/screenViews';
import { expect } from '../support/fixtures';
import { test } from '../support/screenTest';
import { NAME_FILTER, OVERVIEW_FILE } from './output';

const VIEW_NAMES = ['Home', 'Map', 'MemberProfile', 'Conversation'];
const MAX_FILE_SIZE = 400_000;
const STYLE_SHEET = `
  body { display: flex; width: max-content; gap: 40px; margin: 0; padding: 48px; background: #fdf2f5; }
  img { width: 390px; border: 6px solid #1e1e1e; border-radius: 28px; }
`;

if (NAME_FILTER.test('overview')) {
  test('composes the overview for the README', async ({ openAccount, showView }) => {
    const page = await openAccount('free');
    await page.setViewportSize({ width: 390, height: 790 });
    let html = `<!doctype html><style>${STYLE_SHEET}</style>`;
    for (const name of VIEW_NAMES) {
      await showView(
        page,
        SCREEN_VIEWS.find(view => view.name === name)!,
      );
      html += `<img src="data:image/png;base64,${(await page.screenshot()).toString('base64')}">`;
    }

    const layoutPage = await page.context().newPage();
    await layoutPage.setContent(html);
    await mkdir(path.dirname(OVERVIEW_FILE), { recursive: true });
    const { size } = await sharp(await layoutPage.locator('body').screenshot())
      .png({ compressionLevel: 9, palette: true })
      .toFile(OVERVIEW_FILE);
    expect(size).toBeLessThan(MAX_FILE_SIZE);
  });
}
