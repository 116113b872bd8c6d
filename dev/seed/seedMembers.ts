import { DAY_MS, normalizeSearchText } from '@carnation/contract';
import { grantPremium } from '@carnation/server/modules/premium/entitlement';
import type { LocalServer } from '../server/localServer';
import { createMember } from '../testing/memberFactory';
import type { MemberOptions, TestMember } from '../testing/memberFactory';
import { renderAvatar } from './avatars';
import { CITY_IDS } from './cityIds';
import { PROFILES_BY_CITY } from './profiles';
import type { ProfileRow } from './profiles';

const OPTIONS_BY_NAME: Record<string, MemberOptions> = {
  Robin: { role: 'moderator' },
  Theo: { status: 'pending' },
  Luca: { status: 'pending' },
};
const PREMIUM_MEMBER_NAMES = ['Malik', 'Arjun', 'Felix'];

async function createSeedMember(
  server: LocalServer,
  cityId: string,
  profile: ProfileRow,
): Promise<TestMember> {
  const [displayName, age, identity, pronouns, interests, bio, lat, lng] = profile;
  const options = OPTIONS_BY_NAME[displayName];
  const membershipDayCount = options?.status === 'pending' ? 0 : (age - 23) * 4;
  const member = await createMember(server, {
    email: `${normalizeSearchText(displayName)}@carnation.test`,
    displayName,
    identity,
    pronouns,
    bio,
    cityId,
    birthDate: new Date(Date.now() - (age + 0.4) * 365.25 * DAY_MS).toISOString().slice(0, 10),
    interests: interests.split(','),
    position: { lat, lng },
    photo: await renderAvatar(displayName),
    createdAt: new Date(Date.now() - membershipDayCount * DAY_MS),
    ...options,
  });
  if (PREMIUM_MEMBER_NAMES.includes(displayName)) {
    await grantPremium(server.context, member.id, 365);
  }
  return member;
}

export function createSeedMembers(server: LocalServer): Promise<TestMember[]> {
  const cityKeys = Object.keys(PROFILES_BY_CITY) as (keyof typeof CITY_IDS)[];
  return Promise.all(
    cityKeys.flatMap(cityKey =>
      PROFILES_BY_CITY[cityKey].map(profile =>
        createSeedMember(server, CITY_IDS[cityKey], profile),
      ),
    ),
  );
}
