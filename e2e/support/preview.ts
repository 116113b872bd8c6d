import type { Browser } from '@playwright/test';
import express from 'express';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { serveBasemap } from '../../dev/basemapMiddleware';
import type { PreviewControls } from '../../dev/browser/services/previewControls';
import { SESSION_MARKER_KEY, SESSION_TOKEN_KEY } from '../../src/services/storedSession';

/** Also takes any field of `PreviewControls`, such as `position` or `isLocationDenied`. */
export interface PhoneOptions extends Partial<PreviewControls> {
  theme?: 'light' | 'dark';
  size?: { width: number; height: number };
  locale?: string;
  timeZone?: string;
  reducedMotion?: 'reduce';
  /** Installs Playwright's clock before the app starts any timer. */
  hasFakeClock?: boolean;
}

/** Serves the export in `webDirectory`. The returned `url` connects it to the server at `apiUrl`. */
export async function servePreview(webDirectory: string, apiUrl: string) {
  const webServer = express()
    .use(express.static(webDirectory), serveBasemap)
    .listen(0, '127.0.0.1');
  await once(webServer, 'listening');
  const { port } = webServer.address() as AddressInfo;
  return {
    url: `http://127.0.0.1:${port}/?apiPort=${new URL(apiUrl).port}`,
    close: () => webServer.close().closeAllConnections(),
  };
}

/** Creates a simulated phone: signed in as `member`, or signed out without one. */
export async function createPhoneContext(
  browser: Browser,
  member: { token: string } | null | undefined,
  {
    theme,
    size,
    locale = 'en-GB',
    timeZone,
    reducedMotion,
    hasFakeClock,
    ...controls
  }: PhoneOptions,
) {
  const context = await browser.newContext({
    colorScheme: theme,
    viewport: size ?? { width: 390, height: 844 },
    locale,
    timezoneId: timeZone,
    reducedMotion,
  });
  if (hasFakeClock) {
    await context.clock.install();
  }
  const state = {
    hasRequestedLocation: !!(controls.position ?? controls.isLocationDenied),
    ...controls,
  };
  const storedValues: Record<string, string> = {
    previewControls: JSON.stringify({ state, version: 0 }),
    ...(member && {
      [`secureStorage:${SESSION_TOKEN_KEY}`]: member.token,
      [`storage:${SESSION_MARKER_KEY}`]: 'true',
    }),
  };
  await context.addInitScript(values => {
    // Only the first load is initialised: a reload must find what the app left behind.
    if (location.protocol === 'http:' && sessionStorage.length === 0) {
      Object.assign(sessionStorage, values);
    }
  }, storedValues);
  return context;
}
