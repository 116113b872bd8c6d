import { MAX_RECENT_ERROR_COUNT, type Endpoint } from '@carnation/contract';
import type { ApiError } from '@/utils/apiError';
import { registerSignOutCleanup } from './session';

const IDENTIFIER_PATTERN = /^\w{1,40}$/;
const COMPONENT_FRAME_PATTERN = /^\s*(?:at|in) ([A-Z]\w{0,39})\b/gm;
const MAX_COMPONENT_COUNT = 3;

/** Kept in memory only. Error messages are never recorded, because they can quote private values. */
let recentErrors: string[] = [];

registerSignOutCleanup(() => {
  recentErrors = [];
});

function recordError(code: string, origin: string): void {
  const time = `${new Date().toISOString().slice(0, 19)}Z`;
  const entry = [time, IDENTIFIER_PATTERN.test(code) ? code : 'unknown', origin].join(' ');
  recentErrors = [entry, ...recentErrors].slice(0, MAX_RECENT_ERROR_COUNT);
}

/** Records the path pattern of a request that got no answer or a 5xx status. */
export function recordRequestFailure({ method, path }: Endpoint, { status, code }: ApiError): void {
  if (status === null || status >= 500) {
    recordError(code, `${method} ${path}`);
  }
}

/** Records the class of `error` and the names of the innermost components. */
export function recordRenderError(
  error: unknown,
  { componentStack }: { componentStack?: string | null },
): void {
  const componentNames = Array.from(
    (componentStack ?? '').matchAll(COMPONENT_FRAME_PATTERN),
    match => match[1],
  );
  recordError(
    error instanceof Error ? error.name : '',
    componentNames.slice(0, MAX_COMPONENT_COUNT).join(' < '),
  );
}

/** Newest first. */
export function getRecentErrors(): string[] {
  return recentErrors;
}
