import { endpoints } from '@carnation/contract';
import type { Post } from '@carnation/contract';
import type { TestMember } from '../testing/memberFactory';
import { renderScene, SCENE_DESCRIPTIONS } from './illustrations';
import { POST_SAMPLES, STORY_SAMPLES } from './postSamples';
import type { PostSample } from './postSamples';
import type { SeedContext, Seeder } from './seedContext';

const LIKER_NAMES =
  'Eli Robin Tayo Zoë Diego Kenji André Jonas Sam Walt Noor Malik Marcus Arjun'.split(' ');

async function publishPost(
  author: TestMember,
  { text, scene, position }: PostSample,
): Promise<Post> {
  const photo = scene && (await author.createUpload(await renderScene(scene)));
  return author.api.call(endpoints.createPost, {
    scope: 'profile',
    text,
    photoUrl: photo?.url,
    photoDescription: scene && SCENE_DESCRIPTIONS[scene],
    lat: position?.[0],
    lng: position?.[1],
  });
}

export async function addReactions(
  { getMember, setMinutesAgo }: SeedContext,
  id: string,
  sample: PostSample,
): Promise<void> {
  const likerNames = LIKER_NAMES.filter(name => name !== sample.authorName).slice(
    0,
    sample.likeCount,
  );
  await Promise.all(likerNames.map(name => getMember(name).api.call(endpoints.likePost, { id })));
  for (const [index, [name, text]] of Object.entries(sample.comments ?? {}).entries()) {
    setMinutesAgo(sample.minutesAgo * 0.7 ** (index + 1));
    await getMember(name).api.call(endpoints.createComment, { id, text });
  }
}

export const seedPosts: Seeder = async seed => {
  for (const sample of [...STORY_SAMPLES, ...POST_SAMPLES]) {
    const author = seed.getMember(sample.authorName);
    seed.setMinutesAgo(sample.minutesAgo);
    const { id } = await (STORY_SAMPLES.includes(sample)
      ? author.api.call(endpoints.createStory, { text: sample.text })
      : publishPost(author, sample));
    await addReactions(seed, id, sample);
  }
};
