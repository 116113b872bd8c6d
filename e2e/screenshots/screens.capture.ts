import type { Language } from '@carnation/contract';
import type { Page } from '@playwright/test';
import path from 'node:path';
import { VIEWS_BY_ACCOUNT, type ScreenView } from '../../dev/testing/screens/screenViews';
import { findBrokenWords, findHorizontalOverflows } from '../support/auditScreen';
import { expect } from '../support/fixtures';
import {
  LARGE_PHONE,
  setTheme,
  SMALL_PHONE,
  test,
  THEMES,
  waitUntilStable,
} from '../support/screenTest';
import { NAME_FILTER, OUTPUT_DIRECTORY } from './output';
import { scaleText } from './scaleText';
import { applyDataState, DATA_STATES, type DataState } from './screenStates';

const LARGE_TEXT_PHONE = { width: 360, height: 800 };
/** As narrow as the small phone, and tall enough to show most of a screen's texts. */
const TRANSLATION_PHONE = { width: SMALL_PHONE.width, height: 800 };
const DEVICE_LOCALES: Record<Exclude<Language, 'en'>, string> = {
  es: 'es-MX',
  pt: 'pt-BR',
  fr: 'fr-FR',
  de: 'de-DE',
  ar: 'ar-EG',
};

function listCaptures(views: ScreenView[], state: DataState) {
  // A step taps content, which the other states do not have.
  const availableViews = views.filter(view => state === 'content' || view.steps.length === 0);
  return [SMALL_PHONE, LARGE_PHONE]
    .flatMap(size =>
      availableViews.map(view => ({
        size,
        view,
        files: THEMES.map(theme => ({
          theme,
          name: `${state}/${theme}-${size.width}/${view.name}`,
        })).filter(({ name }) => NAME_FILTER.test(name)),
      })),
    )
    .filter(({ files }) => files.length > 0);
}

async function saveScreenshot(page: Page, name: string) {
  await waitUntilStable(page);
  await page.screenshot({
    path: path.join(OUTPUT_DIRECTORY, `${name}.png`),
    animations: 'disabled',
  });
}

for (const { account, views } of VIEWS_BY_ACCOUNT) {
  for (const state of DATA_STATES) {
    const captures = listCaptures(views, state);
    if (captures.length > 0) {
      test(`captures account "${account}" in state "${state}"`, async ({
        openAccount,
        showView,
        server,
      }) => {
        const page = await openAccount(account);
        await applyDataState(page, server.url, state);
        for (const { size, view, files } of captures) {
          await page.setViewportSize(size);
          await page.evaluate(() => window.screenDriver.clearCache());
          await showView(page, view);
          for (const { theme, name } of files) {
            await setTheme(page, theme);
            await saveScreenshot(page, name);
          }
        }
        await page.unrouteAll({ behavior: 'ignoreErrors' });
      });
    }
  }

  for (const [language, locale] of Object.entries(DEVICE_LOCALES)) {
    const getName = (view: ScreenView) => `languages/${language}/${view.name}`;
    const translatedViews = views.filter(view => NAME_FILTER.test(getName(view)));
    if (translatedViews.length > 0) {
      test(`captures account "${account}" in locale ${locale}`, async ({
        openAccount,
        showView,
      }) => {
        const page = await openAccount(account, locale);
        await page.setViewportSize(TRANSLATION_PHONE);
        for (const view of translatedViews) {
          await showView(page, view);
          await saveScreenshot(page, getName(view));
          expect
            .soft(
              [...(await findHorizontalOverflows(page)), ...(await findBrokenWords(page))],
              getName(view),
            )
            .toEqual([]);
        }
      });
    }
  }

  const largeTextViews = views.filter(view => NAME_FILTER.test(`large-text/${view.name}`));
  if (largeTextViews.length > 0) {
    test(`captures account "${account}" at 200% text size`, async ({ openAccount, showView }) => {
      const page = await openAccount(account);
      await page.setViewportSize(LARGE_TEXT_PHONE);
      for (const view of largeTextViews) {
        await showView(page, view);
        await scaleText(page, 2);
        await saveScreenshot(page, `large-text/${view.name}`);
      }
    });
  }
}
