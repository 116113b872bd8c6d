import { sql } from 'drizzle-orm';
import { afterAll, expect, test, vi } from 'vitest';
import { setUpTestServer } from '../../../dev/testing/setUpTestServer';
import { isUnavailableError } from '../core/availability';
import { createPool } from './database';
import { withTransaction } from './transaction';

const { context } = await setUpTestServer();
const pool = createPool(context.config, context.logger);
afterAll(() => pool.end());

test('withTransaction discards a connection on which BEGIN fails', async () => {
  pool.once('acquire', client =>
    vi
      .spyOn(client, 'query')
      .mockRejectedValueOnce(new Error('Connection terminated unexpectedly')),
  );
  await expect(
    withTransaction({ ...context, pool }, ({ db }) => db.execute(sql`select`)),
  ).rejects.toSatisfy(isUnavailableError);
  expect(pool.totalCount).toBe(0);
});
