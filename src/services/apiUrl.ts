const HTTPS_BASE_URL_PATTERN = /^https:\/\/[^\s/?#@]+(\/[^\s?#]*)?$/;

/** Validates the server address of a release build and removes its trailing slashes. */
export function parseReleaseApiUrl(value: string | undefined): string {
  const url = value?.trim() ?? '';
  if (!HTTPS_BASE_URL_PATTERN.test(url)) {
    throw new Error(
      `EXPO_PUBLIC_API_URL must be an https:// URL without credentials, query or fragment, received "${url}". See docs/release.md.`,
    );
  }
  return url.replace(/\/+$/, '');
}
