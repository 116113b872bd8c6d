import { endpoints } from '@carnation/contract';
import type { Page, Route } from '@playwright/test';
import { setPreviewControls } from '../support/actions';

export const DATA_STATES = ['content', 'empty', 'error', 'offline'] as const;
export type DataState = (typeof DATA_STATES)[number];

const NON_EMPTY_LIST_PATHS: string[] = [
  endpoints.listCountries.path,
  endpoints.listNotificationPreferences.path,
];

async function removeListItems(route: Route) {
  if (NON_EMPTY_LIST_PATHS.includes(new URL(route.request().url()).pathname)) {
    return route.fallback();
  }
  const response = await route.fetch();
  const body = await response.json();
  await route.fulfill({
    response,
    json: body?.items ? { ...body, items: [], nextCursor: null } : body,
  });
}

/** Makes every later read from `apiUrl`, except the account's, end in `state`. */
export async function applyDataState(page: Page, apiUrl: string, state: DataState) {
  if (state === 'offline') {
    await setPreviewControls(page, { isOffline: true });
  } else if (state !== 'content') {
    await page.evaluate(() => window.screenDriver.disableRetries());
    await page.route(
      ({ origin, pathname }) => origin === apiUrl && pathname !== endpoints.getMe.path,
      (route, request) => {
        if (request.method() !== 'GET' || request.resourceType() !== 'xhr') {
          return route.fallback();
        }
        return state === 'empty' ? removeListItems(route) : route.abort();
      },
    );
  }
}
