import { endpoints } from '@carnation/contract';
import type { ReportReason, ReportTargetType } from '@carnation/contract';
import { openChat } from '../testing/chatActions';
import { createMember } from '../testing/memberFactory';
import type { TestMember } from '../testing/memberFactory';
import { renderAvatar } from './avatars';
import { CITY_IDS } from './cityIds';
import type { Seeder } from './seedContext';

async function sendReport(
  reporter: TestMember,
  targetType: ReportTargetType,
  { id: targetId }: { id: string },
  reason: ReportReason,
  note?: string,
): Promise<void> {
  await reporter.api.call(endpoints.createReport, { targetType, targetId, reason, note });
}

/** The reported members are in another city than the test logins, outside their feeds and searches. */
export const seedModeration: Seeder = async ({ server, getMember, setMinutesAgo }) => {
  async function createReportedMember(displayName: string, bio: string): Promise<TestMember> {
    return createMember(server, {
      displayName,
      bio,
      email: `${displayName.toLowerCase()}@carnation.test`,
      cityId: CITY_IDS.berlin,
      photo: await renderAvatar(displayName),
    });
  }

  setMinutesAgo(2900);
  const grant = await createReportedMember('Grant', 'Says what he thinks.');
  await sendReport(
    getMember('Emre'),
    'user',
    grant,
    'harassment',
    'He kept writing after I said no.',
  );
  setMinutesAgo(2800);
  await getMember('Robin').api.call(endpoints.banMember, {
    memberId: grant.id,
    reason: 'Harassing or threatening other members.',
  });
  setMinutesAgo(1300);
  await grant.api.call(endpoints.createAppeal, {
    text: 'I had a bad week and took it out on someone who didn’t deserve it. I’m sorry. I’ve read the rules and would like another chance.',
  });

  setMinutesAgo(420);
  const chase = await createReportedMember('Chase', 'Investor. Ask me how I retired at 30.');
  const post = await chase.api.call(endpoints.createPost, {
    scope: 'profile',
    text: 'I doubled my savings in a week. Send me €200 and I’ll do the same for you. Three places left!',
  });
  setMinutesAgo(300);
  await sendReport(
    getMember('Felix'),
    'post',
    post,
    'spam',
    'He asked me for money in a chat too.',
  );
  await sendReport(getMember('Emre'), 'post', post, 'spam');
  await sendReport(getMember('Sascha'), 'post', post, 'spam');
  setMinutesAgo(190);
  await sendReport(
    getMember('Felix'),
    'user',
    chase,
    'fake_profile',
    'That photo belongs to a friend of mine.',
  );

  setMinutesAgo(40);
  const chat = await openChat(
    await createReportedMember('Victor', 'New here.'),
    getMember('Sascha'),
  );
  const message = await chat.sendText(
    'I know where you work. €500 by Friday, or your boss gets the screenshots.',
  );
  chat.client.socket.close();
  setMinutesAgo(25);
  await sendReport(
    getMember('Sascha'),
    'message',
    message,
    'blackmail',
    'I’m not out at work. Please help.',
  );

  const kenji = getMember('Kenji');
  const [currentPhoto] = (await kenji.api.call(endpoints.getMe)).photos;
  const { url: photoUrl } = await kenji.createUpload(await renderAvatar('Not Kenji'));
  if (currentPhoto) {
    await kenji.api.call(endpoints.replaceProfilePhoto, { id: currentPhoto.id, photoUrl });
  }
};
