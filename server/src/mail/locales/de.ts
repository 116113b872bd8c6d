import { SIGN_IN_CODE_LIFETIME_MINUTES } from '@carnation/contract';
import type { en } from './en';

export const de: typeof en = {
  formatCode: code => ({
    subject: 'Dein Bestätigungscode',
    text: `Dein Code lautet ${code}\n\nEr gilt ${SIGN_IN_CODE_LIFETIME_MINUTES} Minuten. Wenn du ihn nicht angefordert hast, kannst du diese E-Mail ignorieren.\n`,
  }),
  notificationSubjects: {
    message: 'Du hast eine neue Nachricht',
    invite: 'Du hast eine neue Einladung',
    follow: 'Jemand folgt dir jetzt',
    comment: 'Du hast einen neuen Kommentar',
    event: 'Ein Event hat sich geändert',
    account: 'Es gibt Neues zu deinem Konto',
    moderation: 'Es gibt etwas für dich zu prüfen',
  },
  formatNotificationText: unsubscribeUrl =>
    `Öffne die App, um mehr zu sehen.\n\nE-Mails wie diese abbestellen:\n${unsubscribeUrl}\n`,
  unsubscribePages: {
    confirm: {
      title: 'Diese E-Mails abbestellen?',
      message: 'Deine anderen Einstellungen für Mitteilungen bleiben, wie sie sind.',
      action: 'E-Mails abbestellen',
    },
    done: {
      title: 'Diese E-Mails sind abbestellt',
      message: 'Du kannst sie in den Einstellungen der App wieder einschalten.',
    },
    invalid: {
      title: 'Dieser Link funktioniert nicht',
      message: 'Du kannst E-Mails in den Einstellungen der App ausschalten.',
    },
  },
};
