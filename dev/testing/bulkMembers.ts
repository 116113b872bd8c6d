import { CITY_IDS } from '../seed/cityIds';
import type { TestServer } from './testServer';

/** Inserts members without a session or a photo in one statement, and returns their sorted ids. */
export async function insertBulkMembers(
  { context }: TestServer,
  memberCount: number,
  status: 'approved' | 'pending' = 'approved',
): Promise<string[]> {
  const { rows } = await context.pool.query<{ id: string }>(
    `with account as (
      insert into accounts (email, created_at, last_active_at)
      select gen_random_uuid() || '@carnation.test', now(), now() from generate_series(1, $1::integer) returning id
    )
    insert into members (id, status, display_name, search_name, birth_date, identity, home_city_id,
      status_changed_at, consented_at, created_at)
    select id, $2, 'F', 'f', '1990-01-01', 'gay', $3, now(), now(), now() from account returning id`,
    [memberCount, status, CITY_IDS.chicago],
  );
  return rows.map(row => row.id).sort();
}
