import { MINUTE_MS } from '@carnation/contract';
import type { LocalServer } from '../server/localServer';
import { seedAds } from './seedAds';
import { seedChallenges } from './seedChallenges';
import { seedChats } from './seedChats';
import type { SeedContext, Seeder } from './seedContext';
import { seedEvents } from './seedEvents';
import { seedFeedback } from './seedFeedback';
import { seedFollows } from './seedFollows';
import { seedGroups, seedPages } from './seedGroups';
import { createSeedMembers } from './seedMembers';
import { seedModeration } from './seedModeration';
import { seedPosts } from './seedPosts';
import { seedPresence } from './seedPresence';
import { seedUsage } from './seedUsage';
import { seedVisits } from './seedVisits';

/** In order: a seeder can use what the earlier ones created. */
const SEEDERS: Seeder[] = [
  seedFollows,
  seedChallenges,
  seedPresence,
  seedVisits,
  seedPosts,
  seedAds,
  seedGroups,
  seedPages,
  seedEvents,
  seedChats,
  seedModeration,
  seedFeedback,
  seedUsage,
];

export async function seedCommunity(server: LocalServer): Promise<void> {
  const members = await createSeedMembers(server);
  const seed: SeedContext = {
    server,
    getMember(displayName) {
      const member = members.find(candidate => candidate.displayName === displayName);
      if (!member) {
        throw new Error(`no seed profile has the displayName "${displayName}"`);
      }
      return member;
    },
    setMinutesAgo: minuteCount => server.clock.set(new Date(Date.now() - minuteCount * MINUTE_MS)),
  };
  for (const runSeeder of SEEDERS) {
    await runSeeder(seed);
    seed.setMinutesAgo(0);
  }
}
