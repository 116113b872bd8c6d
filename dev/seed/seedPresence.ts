import { endpoints } from '@carnation/contract';
import type { Activity } from '@carnation/contract';
import { members } from '@carnation/server/db/schema/index';
import { createSession } from '@carnation/server/modules/auth/service';
import { eq } from 'drizzle-orm';
import type { LocalServer } from '../server/localServer';
import { createApiClient } from '../testing/apiClient';
import { PROFILES_BY_CITY } from './profiles';

const ACTIVITIES_BY_NAME: Record<string, Activity> = {
  Jonas: 'coffee',
  Noor: 'chat',
  Diego: 'drinks',
  Kenji: 'sports',
  Marcus: 'sightseeing',
  Arjun: 'sports',
  Niran: 'drinks',
  Beam: 'coffee',
  Oliver: 'sightseeing',
  Felix: 'coffee',
  Joaquín: 'chat',
};

/** Pins expire, so this runs at each start of the dev server. It skips members that have since changed. */
export async function seedPresence({ server }: { server: LocalServer }): Promise<void> {
  for (const [name, age, , , , , lat, lng] of Object.values(PROFILES_BY_CITY).flat()) {
    const activity = ACTIVITIES_BY_NAME[name];
    const [member] = activity
      ? await server.context.db
          .select()
          .from(members)
          .where(eq(members.displayName, name))
          .orderBy(members.createdAt)
      : [];
    if (activity && member) {
      const api = createApiClient(server.url, await createSession(server.context, member.id, ''));
      await api.send(endpoints.setPresence, { activity, lat, lng, durationHours: 6 + (age % 7) });
      await api.call(endpoints.signOut);
    }
  }
}
