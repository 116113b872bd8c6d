import { hash } from 'node:crypto';
import { AwsClient } from 'aws4fetch';
import { StorageError, throwStorageError } from '../core/availability';
import type { S3Config } from '../core/config';
import type { FileStorage } from './fileStorage';

const REQUEST_TIMEOUT_MS = 15_000;

export function createS3Storage({ url, ...credentials }: S3Config): FileStorage {
  const client = new AwsClient({ ...credentials, service: 's3', retries: 2 });

  /** Resolves to the response body, or to null if `key` does not exist. */
  async function sendRequest(method: string, key: string, data?: Buffer): Promise<Buffer | null> {
    const response = await client
      .fetch(`${url}/${encodeURIComponent(key)}`, {
        method,
        body: data && new Uint8Array(data),
        // With a signed payload hash, the store refuses a body that was altered on the way.
        headers: { 'X-Amz-Content-Sha256': hash('sha256', data ?? '') },
        signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
      })
      .catch(throwStorageError);
    const body = Buffer.from(await response.arrayBuffer().catch(throwStorageError));
    if (response.ok) {
      return body;
    }
    if (response.status === 404 && method !== 'PUT' && !body.includes('NoSuchBucket')) {
      return null;
    }
    throw new StorageError(`HTTP_${response.status}`);
  }

  return {
    async write(key, data) {
      await sendRequest('PUT', key, data);
    },
    read: key => sendRequest('GET', key),
    async remove(key) {
      await sendRequest('DELETE', key);
    },
  };
}
