import type { BrowserContext, ConsoleMessage } from '@playwright/test';

const FOREIGN_URL_PATTERN = /^(http|ws)s?:\/\/(?!127\.0\.0\.1[:/])/;
const FAILED_REQUEST_PATTERN =
  /^Failed to load resource: (net::|the server responded with a status of 4)/;
/** A machine without a GPU renders the map in software. */
const SOFTWARE_WEBGL_PATTERN = /GL Driver Message .*GPU stall due to ReadPixels/;

/**
 * Chromium itself, not the app, logs these: they have no `console` arguments. Tests make the API at
 * `apiHost` refuse or drop requests on purpose. A 5xx status or a missing asset is still a problem.
 */
function isExpectedBrowserLog(message: ConsoleMessage, apiHost: string) {
  const text = message.text();
  return (
    message.args().length === 0 &&
    ((FAILED_REQUEST_PATTERN.test(text) && message.location().url.includes(`//${apiHost}/`)) ||
      text.startsWith(`WebSocket connection to 'ws://${apiHost}/`) ||
      SOFTWARE_WEBGL_PATTERN.test(text))
  );
}

/** Appends console errors and warnings, uncaught errors and foreign requests to `problems`. */
export async function collectPageProblems(
  context: BrowserContext,
  apiUrl: string,
  problems: string[],
) {
  const apiHost = new URL(apiUrl).host;
  context.on('console', message => {
    if (
      ['error', 'warning', 'assert'].includes(message.type()) &&
      !isExpectedBrowserLog(message, apiHost)
    ) {
      problems.push(`console ${message.type()}: ${message.text()} (${message.location().url})`);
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
