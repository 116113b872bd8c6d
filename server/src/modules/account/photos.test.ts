import { DAY_MS, endpoints, getPhotoSlots } from '@carnation/contract';
import { and, eq, isNull } from 'drizzle-orm';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { PREMIUM_DAY_COUNT } from '../../../../dev/testing/memberFactory';
import { setUpTestServer } from '../../../../dev/testing/setUpTestServer';
import { profilePhotos } from '../../db/schema';
import { getPhotoKey, PHOTO_VARIANTS } from '../../storage/photoUrls';
import { getAccountRows } from './repository';

const server = await setUpTestServer();

const getPhotos = async member => (await member.api.call(endpoints.getMe)).photos;
const getPhotoIds = async member => (await getPhotos(member)).map(photo => photo.id);
const getAvatarId = async ({ id }) => (await getAccountRows(server.context, id)).member.avatarId;
const deletePhoto = (member, id) => member.api.send(endpoints.deleteProfilePhoto, { id });
const reorderPhotos = (member, photoIds) =>
  member.api.send(endpoints.reorderProfilePhotos, { photoIds });

async function addPhoto(member) {
  return member.api.send(endpoints.addProfilePhoto, {
    photoUrl: (await member.createUpload()).url,
  });
}

async function replacePhoto(member, id) {
  return member.api.send(endpoints.replaceProfilePhoto, {
    id,
    photoUrl: (await member.createUpload()).url,
  });
}

async function getPublicPhotoIds({ id }) {
  const viewer = await server.createMember();
  return (await viewer.api.call(endpoints.getMember, { id })).photos.map(photo => photo.id);
}

async function countFiles(photoId) {
  const files = PHOTO_VARIANTS.map(variant =>
    server.context.storage.read(getPhotoKey(photoId, variant)),
  );
  return (await Promise.all(files)).filter(Boolean).length;
}

async function createMemberWithPhotos(photoCount) {
  const member = await server.createMember({ isPremium: true });
  await Promise.all(Array.from({ length: photoCount - 1 }, () => addPhoto(member)));
  await server.context.db
    .update(profilePhotos)
    .set({ review: 'approved' })
    .where(and(eq(profilePhotos.memberId, member.id), isNull(profilePhotos.replacesPhotoId)));
  return [member, await getPhotoIds(member)];
}

test('refuses a second photo without premium', async () => {
  expect((await addPhoto(await server.createMember())).body.code).toBe('premium_required');
});

test('12 concurrent additions stop at 9 photos with distinct orders', async () => {
  const member = await server.createMember({ isPremium: true });
  const responses = await Promise.all(Array.from({ length: 12 }, () => addPhoto(member)));
  expect(responses.filter(({ body }) => body.code === 'photo_limit_reached')).toHaveLength(4);
  expect((await getPhotos(member)).map(photo => photo.order)).toEqual([0, 1, 2, 3, 4, 5, 6, 7, 8]);
});

test('an approved photo stays published, with the latest of its concurrent replacements', async () => {
  const member = await server.createMember();
  const [photoId] = await getPhotoIds(member);
  const responses = await Promise.all([1, 2, 3].map(() => replacePhoto(member, photoId)));

  expect(await getPhotos(member)).toMatchObject([
    { id: photoId, review: 'approved', isPrimary: true, order: 0 },
    { replacesPhotoId: photoId, review: 'pending', isPrimary: false, order: 0 },
  ]);
  expect(await getAvatarId(member)).toBe(photoId);
  const fileCounts = await Promise.all(responses.map(({ body }) => countFiles(body.id)));
  expect(fileCounts.sort()).toEqual([0, 0, PHOTO_VARIANTS.length]);
});

test.each(['pending', 'approved'])(
  'repeating a replacement changes nothing for a %s member',
  async status => {
    const member = await server.createMember({ status });
    const [id] = await getPhotoIds(member);
    const input = { id, photoUrl: (await member.createUpload()).url };
    const photo = await member.api.call(endpoints.replaceProfilePhoto, input);
    const photoIds = await getPhotoIds(member);

    expect((await member.api.call(endpoints.replaceProfilePhoto, input)).id).toBe(photo.id);
    expect(await getPhotoIds(member)).toEqual(photoIds);
  },
);

test.each([
  ['POST', addPhoto],
  ['PUT', replacePhoto],
])(
  '%s of a new photo returns a rejected profile to the review queue',
  async (_method, sendPhoto) => {
    const member = await server.createMember({ status: 'rejected', statusReason: 'Blurry photo' });
    const [rejectedPhoto] = await getPhotos(member);
    const moderator = await server.createMember({ role: 'moderator' });

    const repeated = await member.api.send(endpoints.addProfilePhoto, {
      photoUrl: rejectedPhoto.url,
    });
    expect(repeated.status).toBe(400);
    const { body } = await sendPhoto(member, rejectedPhoto.id);

    expect(await member.api.call(endpoints.getMe)).toMatchObject({
      status: 'pending',
      statusReason: null,
      photos: [{ id: body.id, review: 'pending', isPrimary: true }],
    });
    expect(await moderator.api.listAll(endpoints.listQueuedProfiles)).toContainEqual(
      expect.objectContaining({ id: member.id }),
    );
    expect(await countFiles(rejectedPhoto.id)).toBe(0);
  },
);

test('concurrent deletions keep one approved photo and delete the files of the others', async () => {
  const [member, photoIds] = await createMemberWithPhotos(3);
  await addPhoto(member);
  const responses = await Promise.all(photoIds.map(id => deletePhoto(member, id)));
  const keptIds = photoIds.filter((_id, index) => responses[index].status !== 204);

  expect(responses.flatMap(({ body }) => body?.code ?? [])).toEqual(['last_photo_required']);
  expect([await getAvatarId(member)]).toEqual(keptIds);
  expect((await Promise.all(photoIds.map(countFiles))).sort()).toEqual([
    0,
    0,
    PHOTO_VARIANTS.length,
  ]);
});

test('a pending member cannot delete the only photo', async () => {
  const member = await server.createMember({ status: 'pending' });
  const [photoId] = await getPhotoIds(member);
  expect((await deletePhoto(member, photoId)).body.code).toBe('last_photo_required');
});

test("no request changes another member's photo", async () => {
  const [owner, photoIds] = await createMemberWithPhotos(2);
  const other = await server.createMember({ isPremium: true });

  expect((await replacePhoto(other, photoIds[0])).status).toBe(404);
  expect((await reorderPhotos(other, [photoIds[1]])).status).toBe(409);
  await deletePhoto(other, photoIds[1]);
  expect(await getPhotoIds(owner)).toEqual(photoIds);
});

test('reordering moves a replacement with its photo and refuses an incomplete list', async () => {
  const [member, [firstId, secondId]] = await createMemberWithPhotos(2);
  const replacementId = (await replacePhoto(member, firstId)).body.id;

  expect((await reorderPhotos(member, [secondId, secondId])).status).toBe(409);
  expect((await reorderPhotos(member, [secondId])).status).toBe(409);
  await reorderPhotos(member, [secondId, firstId]);
  expect(await getPhotoIds(member)).toEqual([secondId, firstId, replacementId]);
  expect(await getAvatarId(member)).toBe(secondId);
});

test('others see the previous photo until the replacement is approved', async () => {
  const [member, [photoId]] = await createMemberWithPhotos(1);
  const moderator = await server.createMember({ role: 'moderator' });
  const { id } = (await replacePhoto(member, photoId)).body;
  expect(await getPublicPhotoIds(member)).toEqual([photoId]);

  await moderator.api.call(endpoints.approvePhoto, { id });
  expect(await getPublicPhotoIds(member)).toEqual([id]);
  expect(await getPhotos(member)).toMatchObject([{ id, isPrimary: true, replacesPhotoId: null }]);
  expect(await countFiles(photoId)).toBe(0);
});

test('after premium expires, extra photos are hidden, stay stored and can be deleted', async () => {
  const [member, photoIds] = await createMemberWithPhotos(3);
  expect(await getPublicPhotoIds(member)).toEqual(photoIds);
  server.clock.advance(PREMIUM_DAY_COUNT * DAY_MS);

  expect(await getPublicPhotoIds(member)).toEqual([photoIds[0]]);
  expect(await getPhotoIds(member)).toEqual(photoIds);
  expect((await addPhoto(member)).body.code).toBe('premium_required');
  expect((await deletePhoto(member, photoIds[2])).status).toBe(204);
});

test('any concurrent changes leave an approved primary photo and one photo per order', async () => {
  const operations = [
    addPhoto,
    replacePhoto,
    deletePhoto,
    (member, _id, photoIds) => reorderPhotos(member, [...photoIds].reverse()),
  ];
  const steps = fc.array(fc.tuple(fc.constantFrom(...operations), fc.nat(2)), {
    minLength: 4,
    maxLength: 10,
  });
  const property = fc.asyncProperty(steps, async requests => {
    const [member, photoIds] = await createMemberWithPhotos(3);
    const responses = await Promise.all(
      requests.map(([send, index]) => send(member, photoIds[index], photoIds)),
    );
    const photos = await getPhotos(member);
    const slots = getPhotoSlots(photos);

    expect(responses.filter(({ status }) => status >= 500)).toEqual([]);
    expect(photos.filter(photo => photo.isPrimary)).toMatchObject([
      { id: await getAvatarId(member), review: 'approved' },
    ]);
    expect(slots.map(slot => slot.photo.order)).toEqual([...slots.keys()]);
    expect(slots.flatMap(slot => [slot.photo, slot.replacement]).filter(Boolean)).toHaveLength(
      photos.length,
    );
  });
  await fc.assert(property, { numRuns: 12 });
});
