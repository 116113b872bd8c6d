import { endpoints } from '@carnation/contract';
import { CITY_IDS } from '../dev/seed/cityIds';
import { createPostFixtures } from '../dev/testing/postFixtures';
import {
  confirmDialog,
  openDrawerEntry,
  selectRadio,
  setPreviewControls,
  tapButton,
  waitForPersistedText,
} from './support/actions';
import { expect, test } from './support/fixtures';
import { pickPhoto } from './support/pickPhoto';

test('a post is published, liked, commented on, edited and deleted', async ({
  openApp,
  server,
}) => {
  const [author, follower] = [await server.createMember(), await server.createMember()];
  await createPostFixtures(server).followSource(follower, author);
  const authorPage = await openApp(author, { position: { lat: 41.92149, lng: -87.65181 } });
  await tapButton(authorPage, 'Write a post');
  await tapButton(authorPage, 'Post');
  await expect(authorPage.getByText('Write something or add a photo.')).toBeVisible();
  await authorPage.getByRole('textbox', { name: 'Your post' }).fill('Morning walk');
  await tapButton(authorPage, 'Add a photo');
  await pickPhoto(authorPage, 'faces/no-face.jpg');
  await authorPage.getByRole('textbox', { name: 'Photo description' }).fill('The lake');
  await authorPage.getByRole('button', { name: /Show on the map/ }).click();
  await tapButton(authorPage, 'Use my location');
  await tapButton(authorPage, 'Use this spot');
  await tapButton(authorPage, 'Post');
  await expect(authorPage.getByRole('article')).toContainText(/Morning walk.*On the map/);

  const followerPage = await openApp(follower);
  await tapButton(followerPage, 'Like, 0 likes');
  await tapButton(followerPage, 'Morning walk');
  await tapButton(followerPage, 'Open photo: The lake');
  await tapButton(followerPage, 'Close');
  await followerPage.getByRole('textbox', { name: 'Write a comment' }).fill('Beautiful');
  await tapButton(followerPage, 'Send comment');
  await expect(followerPage.getByRole('button', { name: 'Comment options' })).toBeVisible();
  await tapButton(followerPage, 'Back');
  await expect(followerPage.getByRole('button', { name: 'Remove like, 1 like' })).toBeVisible();
  await expect(followerPage.getByRole('button', { name: '1 comment' })).toBeVisible();

  await tapButton(authorPage, 'Morning walk');
  await tapButton(authorPage, 'Comment options');
  await tapButton(authorPage, 'Delete');
  await confirmDialog(authorPage, 'Delete this comment?', 'Delete');
  await expect(authorPage.getByText('No comments yet.')).toBeVisible();
  await tapButton(authorPage, 'Post options');
  await tapButton(authorPage, 'Edit');
  await authorPage.getByRole('textbox', { name: 'Your post' }).fill('Evening walk');
  await tapButton(authorPage, 'Save');
  await expect(authorPage.getByRole('article')).toContainText(/Edited.*Evening walk/);
  await tapButton(authorPage, 'Post options');
  await tapButton(authorPage, 'Delete');
  await confirmDialog(authorPage, 'Delete this post?', 'Delete');
  await expect(authorPage.getByText('Make this feed yours')).toBeVisible();
});

test('an empty feed suggests members, and a follow fills it', async ({ openApp, server }) => {
  const options = { cityId: CITY_IDS.montevideo };
  const author = await server.createMember(options);
  await createPostFixtures(server).createPost(author, { text: 'Hola a todos' });
  const page = await openApp(await server.createMember(options));
  await tapButton(page, 'See posts in Montevideo');
  await expect(page.getByText('Hola a todos')).toBeVisible();
  await selectRadio(page, 'Following');
  await expect(page.getByText('Hola a todos')).toBeHidden();
  await tapButton(page, new RegExp(`^Follow.*${author.displayName}`));
  await expect(page.getByText('Hola a todos')).toBeVisible();
  await tapButton(page, 'Hide suggestions');
  await expect(page.getByText('Make this feed yours')).toBeHidden();
});

test('a story is published, pinned and unpinned', async ({ openApp, server }) => {
  const page = await openApp(await server.createMember());
  await tapButton(page, 'Stories');
  await tapButton(page, 'Share your story');
  await expect(page.getByText('Every approved member can read it')).toBeVisible();
  await page.getByRole('textbox', { name: 'Your story' }).fill('I told my brother first.');
  await tapButton(page, 'Publish and pin');

  const story = page.getByRole('article').filter({ hasText: 'I told my brother first.' });
  await expect(story).toContainText('Pinned on your profile');
  await story.getByRole('button', { name: 'Post options' }).click();
  await tapButton(page, /^Unpin from my profile/);
  await expect(story).not.toContainText('Pinned on your profile');
});

test('an ad follows every 8th post across pages, and the feed is cached offline', async ({
  openApp,
  server,
}) => {
  const member = await server.createMember();
  for (let index = 25; index > 0; index -= 1) {
    await member.api.call(endpoints.createPost, { scope: 'profile', text: `Entry ${index}.` });
  }
  const page = await openApp(member, { size: { width: 390, height: 5000 } });
  await expect(page.getByRole('article')).toHaveCount(25);
  const cellsWithAd = page.getByRole('complementary', { name: 'Ad' }).locator('..');
  await expect
    .poll(async () => (await cellsWithAd.getByText(/^Entry/).allTextContents()).sort())
    .toEqual(['Entry 16.', 'Entry 24.', 'Entry 8.']);

  await waitForPersistedText(page, 'Entry 1.');
  await setPreviewControls(page, { isOffline: true });
  await page.reload();
  await expect(page.getByText('Entry 1.')).toBeVisible();
});

test('a long feed that is scrolled back to its start keeps three pages, and pages on', async ({
  openApp,
  server,
}) => {
  const { createMembers, createPost, followSource } = createPostFixtures(server);
  const member = await server.createMember();
  for (const [authorIndex, author] of (await createMembers(5)).entries()) {
    await followSource(member, author);
    for (let index = 0; index < 20; index += 1) {
      await createPost(author, { text: `Entry ${100 - 20 * authorIndex - index}.` });
    }
  }
  const page = await openApp(member, { size: { width: 390, height: 2000 } });
  let requestCount = 0;
  page.on('request', request => {
    requestCount += Number(new URL(request.url()).searchParams.has('cursor'));
  });
  const scrollToEntry = (entryNumber: number, deltaY: number) =>
    expect(async () => {
      await page.mouse.move(200, 1000);
      await page.mouse.wheel(0, deltaY);
      await expect(page.getByText(`Entry ${entryNumber}.`)).toBeInViewport({ timeout: 500 });
    }).toPass({ intervals: [0] });

  await scrollToEntry(100, 20_000);
  await scrollToEntry(1, -20_000);
  requestCount = 0;
  await scrollToEntry(100, 20_000);

  expect(requestCount).toBe(2);
});

test('a moderator previews, saves and deletes an ad', async ({ openApp, server }) => {
  const page = await openApp(await server.createMember({ role: 'moderator' }));
  await openDrawerEntry(page, 'Moderator console');
  await tapButton(page, 'Ads');
  await tapButton(page, 'New ad');
  for (const [name, value] of Object.entries({
    Headline: 'Winter sale',
    Advertiser: 'Books',
    Text: 'Half price',
    Link: 'https://books.example',
  })) {
    await page.getByRole('textbox', { name }).fill(value);
  }
  await expect(page.getByRole('complementary', { name: 'Ad' })).toContainText('Winter sale');
  await tapButton(page, 'Save');
  await tapButton(page, /Winter sale.*Running/);
  await tapButton(page, 'Delete');
  await confirmDialog(page, /^Delete/, 'Delete');
  await expect(page.getByText('No ads yet')).toBeVisible();
});
