import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { AwsClient } from 'aws4fetch';
import { afterAll } from 'vitest';
import { setUpDirectory } from '../../dev/production/installation';
import { findFreePort, startProcess } from '../../dev/production/processes';

/** Starts `redis-server` for the test file and resolves to its URL. */
export async function setUpRedis(): Promise<string> {
  const port = String(await findFreePort());
  const directory = await setUpDirectory();
  const child = startProcess([
    'redis-server',
    '--bind',
    '127.0.0.1',
    '--port',
    port,
    '--save',
    '',
    '--dir',
    directory,
  ]);
  afterAll(() => child.stop());
  await child.waitUntilReady(output => output.includes('Ready to accept connections'));
  return `redis://127.0.0.1:${port}`;
}

export interface Bucket {
  environment: Record<'S3_URL' | 'S3_ACCESS_KEY_ID' | 'S3_SECRET_ACCESS_KEY', string>;
  listKeys(): Promise<string[]>;
}

/** Starts SeaweedFS for the test file, with one private bucket. */
export async function setUpBucket(): Promise<Bucket> {
  const directory = await setUpDirectory();
  const [accessKey, secretKey] = [randomUUID(), randomUUID()];
  const configFile = path.join(directory, 's3.json');
  const identity = { name: 'test', credentials: [{ accessKey, secretKey }], actions: ['Admin'] };
  await writeFile(configFile, JSON.stringify({ identities: [identity] }));

  const options: Record<string, string | number | boolean> = {
    dir: directory,
    ip: '127.0.0.1',
    'ip.bind': '127.0.0.1',
    'master.telemetry': false,
    'master.peers': 'none',
    'master.volumeSizeLimitMB': 16,
    'volume.max': 32,
    'volume.minFreeSpace': '0',
    'filer.localSocket': path.join(directory, 'filer.sock'),
    s3: true,
    's3.config': configFile,
    's3.localSocket': path.join(directory, 's3.sock'),
    's3.port.iceberg': 0,
  };
  for (const component of ['master', 'volume', 'filer', 's3']) {
    options[`${component}.port`] = await findFreePort();
    options[`${component}.port.grpc`] = await findFreePort();
  }
  const flags = Object.entries(options).map(([name, value]) => `-${name}=${value}`);
  const child = startProcess(['weed', `-logdir=${directory}`, 'server', ...flags], {
    HOME: directory,
  });
  afterAll(() => child.stop());

  const url = `http://127.0.0.1:${options['s3.port']}/media`;
  const client = new AwsClient({
    accessKeyId: accessKey,
    secretAccessKey: secretKey,
    service: 's3',
    retries: 0,
  });
  await child.waitUntilReady(() =>
    client.fetch(url, { method: 'PUT' }).then(
      response => response.ok,
      () => false,
    ),
  );
  return {
    environment: { S3_URL: url, S3_ACCESS_KEY_ID: accessKey, S3_SECRET_ACCESS_KEY: secretKey },
    async listKeys() {
      const listing = await (await client.fetch(`${url}?list-type=2`)).text();
      return listing.match(/(?<=<Key>)[^<]+/g) ?? [];
    },
  };
}
