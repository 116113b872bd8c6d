import type { BrowserContext } from '@playwright/test';

const FOREIGN_URL_PATTERN = /^(http|ws)s?:\/\/(?!127\.0\.0\.1[:/])/;

/** Chromium itself logs each refused or offline request. The app handles these. */
const HANDLED_NETWORK_FAILURE_PATTERN =
  /^Failed to load resource: (net::|the server responded with a status of 4)|^WebSocket connection to/;
const SOFTWARE_WEBGL_PATTERN = /GL Driver Message|GPU stall/;
/** react-native-actions-sheet subscribes to Android's back button on every platform. */
const BACK_HANDLER_MESSAGE = 'BackHandler is not supported on web and should not be used.';

/** Appends console errors and warnings, uncaught errors and foreign requests to `problems`. */
export async function collectPageProblems(context: BrowserContext, problems: string[]) {
  context.on('console', message => {
    const text = message.text();
    if (
      ['error', 'warning'].includes(message.type()) &&
      !HANDLED_NETWORK_FAILURE_PATTERN.test(text) &&
      !SOFTWARE_WEBGL_PATTERN.test(text) &&
      text !== BACK_HANDLER_MESSAGE
    ) {
      problems.push(`console ${message.type()}: ${text}`);
    }
  });
  context.on('weberror', event => {
    problems.push(`uncaught: ${event.error().stack || event.error().message}`);
  });
  await context.route(FOREIGN_URL_PATTERN, route => {
    problems.push(`request to another host: ${route.request().url()}`);
    return route.abort();
  });
}
