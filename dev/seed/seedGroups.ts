import { COMING_OUT_GROUP_ID, endpoints, MINUTE_MS } from '@carnation/contract';
import type { CommunityKind } from '@carnation/contract';
import { CITY_IDS } from './cityIds';
import { GROUP_SAMPLES, PAGE_SAMPLES } from './groupSamples';
import type { CommunitySample } from './groupSamples';
import type { SeedContext, Seeder } from './seedContext';
import { addReactions } from './seedPosts';

const CREATION_MINUTES_AGO = 20_000;

async function addActivity(
  seed: SeedContext,
  kind: CommunityKind,
  id: string,
  sample: CommunitySample,
): Promise<void> {
  const memberNames = sample.memberNames.split(' ');
  for (const { api } of memberNames.map(seed.getMember)) {
    seed.server.clock.advance(MINUTE_MS);
    await (kind === 'group'
      ? api.call(endpoints.joinGroup, { id })
      : api.call(endpoints.followTarget, { targetType: kind, targetId: id }));
  }
  for (const [minutesAgo, text, authorName = sample.ownerName, comments] of sample.posts) {
    seed.setMinutesAgo(minutesAgo);
    const post = await seed
      .getMember(authorName)
      .api.call(endpoints.createPost, { scope: kind, scopeId: id, text });
    await addReactions(seed, post.id, {
      authorName,
      minutesAgo,
      text,
      comments,
      likeCount: memberNames.length - 1,
    });
  }
}

export const seedGroups: Seeder = async seed => {
  for (const [index, sample] of GROUP_SAMPLES.entries()) {
    seed.setMinutesAgo(CREATION_MINUTES_AGO + index);
    const { api } = seed.getMember(sample.ownerName);
    const group = await api.call(endpoints.createGroup, {
      ...sample,
      cityId: CITY_IDS[sample.city],
    });
    await addActivity(seed, 'group', group.id, sample);
  }
  for (const name of ['Noor', 'Marcus', 'Tayo', 'Walt', 'Robin', 'Malik']) {
    await seed.getMember(name).api.call(endpoints.joinGroup, { id: COMING_OUT_GROUP_ID });
  }
};

export const seedPages: Seeder = async seed => {
  for (const [index, sample] of PAGE_SAMPLES.entries()) {
    seed.setMinutesAgo(CREATION_MINUTES_AGO + index);
    const { api } = seed.getMember(sample.ownerName);
    const { id } = await api.call(endpoints.createPage, {
      ...sample,
      cityId: CITY_IDS[sample.city],
    });
    if (sample.isVerified) {
      await seed.getMember('Robin').api.call(endpoints.verifyPage, { id });
    }
    await addActivity(seed, 'page', id, sample);
  }
};
