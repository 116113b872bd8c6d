import { endpoints } from '@carnation/contract';
import { sendReports } from '../dev/testing/moderationFixtures';
import { confirmDialog, openDrawerEntry, selectRadio, tapButton } from './support/actions';
import { expect, test } from './support/fixtures';
import { pickPhoto } from './support/pickPhoto';

const WIDE_SCREEN = { width: 1100, height: 800 };

test('acceptance 10: three reports hide a post and put it in the moderator queue', async ({
  openApp,
  server,
}) => {
  const text = 'Send me money and I will double it';
  const author = await server.createMember({ displayName: 'Reported Rex' });
  const [reader, reporter, ...otherReporters] = await Promise.all(
    [0, 1, 2, 3].map(() => server.createMember()),
  );
  const post = await author.api.call(endpoints.createPost, { scope: 'profile', text });
  const link = `posts/${post.id}`;
  await sendReports(otherReporters, 'post', post);

  const reporterPage = await openApp(reporter, { link });
  await tapButton(reporterPage, 'Post options');
  await tapButton(reporterPage, 'Report post');
  await tapButton(reporterPage, 'Spam or scam');
  await reporterPage.getByLabel('Tell us more (optional)').fill('He asks everyone for money');
  await tapButton(reporterPage, 'Send report');
  await tapButton(reporterPage, 'Block this member');
  await expect(reporterPage.getByText('Member blocked')).toBeVisible();
  expect(await reporter.api.listAll(endpoints.listBlockedMembers)).toMatchObject([
    { id: author.id },
  ]);

  const readerPage = await openApp(reader, { link });
  await expect(readerPage.getByText(/isn’t available/)).toBeVisible();
  await expect(readerPage.getByText(text)).toHaveCount(0);
  await expect(readerPage.getByRole('button', { name: 'Try again' })).toHaveCount(0);

  const consolePage = await openApp(await server.createMember({ role: 'moderator' }));
  await openDrawerEntry(consolePage, 'Moderator console');
  await tapButton(consolePage, /^Reports, /);
  await tapButton(consolePage, /Post · Reported Rex.*3 reports/);
  await expect(consolePage.getByText('Hidden until you decide')).toBeVisible();
  await expect(consolePage.getByText(text)).toBeVisible();
  await expect(consolePage.getByText('He asks everyone for money')).toBeVisible();

  await tapButton(consolePage, 'Dismiss');
  await tapButton(consolePage, 'Dismiss reports');
  await expect(consolePage.getByText('Reports dismissed')).toBeVisible();
  expect(await reader.api.call(endpoints.getPost, { id: post.id })).toMatchObject({ text });
});

test('a member sees a rejection and then the approval live, and the next profile opens', async ({
  openApp,
  server,
}) => {
  const applicant = await server.createMember({ displayName: 'Applicant Abe', status: 'pending' });
  await server.createMember({ displayName: 'Applicant Bo', status: 'pending' });
  const memberPage = await openApp(applicant);
  const consolePage = await openApp(await server.createMember({ role: 'moderator' }), {
    link: 'moderation',
    size: WIDE_SCREEN,
  });

  await tapButton(consolePage, /^Profiles, /);
  await tapButton(consolePage, /Applicant Abe.*Chicago/);
  await tapButton(consolePage, 'Reject');
  await selectRadio(consolePage, /face isn’t clearly visible/);
  await tapButton(consolePage, 'Reject profile');
  await expect(consolePage.getByRole('heading', { name: /Applicant Bo/ })).toBeVisible();

  await expect(memberPage.getByText(/face isn’t clearly visible/)).toBeVisible();
  await tapButton(memberPage, 'Choose a photo');
  await pickPhoto(memberPage, 'faces/illustrated-one-face.jpg');
  await tapButton(memberPage, 'Send for review');
  await expect(memberPage.getByText('Your profile is in review')).toBeVisible();

  await tapButton(consolePage, 'Approve');
  await expect(consolePage.getByRole('heading', { name: /Applicant Abe/ })).toBeVisible();
  await tapButton(consolePage, 'Approve');
  await expect(memberPage.getByText('Welcome to Carnation')).toBeVisible();
});

test('a banned member reads the reason, appeals and returns', async ({ openApp, server }) => {
  const memberPage = await openApp(await server.createMember({ displayName: 'Appellant Ürs' }));
  const consolePage = await openApp(await server.createMember({ role: 'moderator' }), {
    link: 'moderation',
  });

  await tapButton(consolePage, 'Member look-up');
  await consolePage.getByRole('searchbox').fill('appellant urs');
  await tapButton(consolePage, /Appellant Ürs/);
  await tapButton(consolePage, 'Ban');
  await consolePage.getByRole('textbox', { name: 'Reason' }).fill('Selling followers');
  await tapButton(consolePage, 'Ban member');

  await expect(memberPage.getByText('Selling followers')).toBeVisible();
  await memberPage.getByRole('textbox', { name: 'Your appeal' }).fill('My phone was stolen');
  await tapButton(memberPage, 'Send appeal');
  await expect(memberPage.getByText('We’ve received your appeal')).toBeVisible();

  await tapButton(consolePage, 'Back');
  await expect(consolePage.getByRole('button', { name: /Appellant Ürs.*Banned/ })).toBeVisible();
  await tapButton(consolePage, 'Back');
  await tapButton(consolePage, /^Appeals, /);
  await tapButton(consolePage, /Appellant Ürs.*My phone was stolen/);
  await tapButton(consolePage, 'Lift ban');
  await confirmDialog(consolePage, /^Lift/, 'Lift ban');
  await expect(consolePage.getByText('Ban lifted')).toBeVisible();

  await tapButton(memberPage, 'Check for an answer');
  await tapButton(memberPage, 'Open menu');
  const drawer = memberPage.getByRole('navigation');
  await expect(drawer.getByRole('button', { name: 'Rights' })).toBeVisible();
  await expect(drawer.getByText('Moderator console')).toHaveCount(0);
});
