import { SIGN_IN_CODE_LIFETIME_MINUTES } from '@carnation/contract';
import type { MailContent } from '../mailer';

/** E-mails carry no message text, no member's name and no word about sexuality. */
export const en = {
  formatCode: (code: string): MailContent => ({
    subject: 'Your confirmation code',
    text: `Your code is ${code}\n\nIt works for ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes. If you didn't ask for it, you can ignore this e-mail.\n`,
  }),
};
