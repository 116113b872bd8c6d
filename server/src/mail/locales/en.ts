import { SIGN_IN_CODE_LIFETIME_MINUTES } from '@carnation/contract';
import type { MailContent } from '../mailer';

/** E-mails carry no message text, no member's name and no word about sexuality. */
export const en = {
  formatCode: (code: string): MailContent => ({
    subject: 'Your confirmation code',
    text: `Your code is ${code}\n\nIt works for ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes. If you didn't ask for it, you can ignore this e-mail.\n`,
  }),
  notificationSubjects: {
    message: 'You have a new message',
    invite: 'You have a new invitation',
    follow: 'You have a new follower',
    comment: 'You have a new comment',
    event: 'An event has changed',
    account: 'There is an update for your account',
    moderation: 'Something is waiting for your review',
  },
  formatNotificationText: (unsubscribeUrl: string): string =>
    `Open the app to see it.\n\nTo stop e-mails like this one:\n${unsubscribeUrl}\n`,
  unsubscribePages: {
    confirm: {
      title: 'Stop these e-mails?',
      message: 'Your other notification settings stay as they are.',
      action: 'Stop these e-mails',
    },
    done: {
      title: 'These e-mails have stopped',
      message: "You can turn them back on in the app's settings.",
    },
    invalid: {
      title: "This link doesn't work",
      message: "You can turn e-mails off in the app's settings.",
    },
  },
};
