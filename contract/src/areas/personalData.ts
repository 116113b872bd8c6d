import { z } from 'zod';
import { defineEndpoint } from '../core/endpoint';

/** Does not name the app, because others may see the file. */
export const EXPORT_FILE_NAME = 'my-data.zip';

export const personalDataEndpoints = {
  deleteAccount: defineEndpoint({
    summary: 'Delete the account with its content, files and sessions',
    method: 'DELETE',
    path: '/me',
    access: 'signedIn',
    response: z.void(),
  }),
  exportAccount: defineEndpoint({
    summary: "Download the account's data and photos as a ZIP archive",
    method: 'GET',
    path: '/me/export',
    access: 'signedIn',
    rateLimit: 'exports',
    downloadType: 'application/zip',
    response: z.unknown(),
  }),
  checkExportLimit: defineEndpoint({
    summary:
      'Answer `rate_limited` if an export would. For download APIs that discard error bodies',
    method: 'GET',
    path: '/me/export/limit',
    access: 'signedIn',
    response: z.void(),
  }),
};
