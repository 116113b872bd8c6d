import { SIGN_IN_CODE_LIFETIME_MINUTES } from '@carnation/contract';
import type { en } from './en';

export const fr: typeof en = {
  formatCode: code => ({
    subject: 'Ton code de confirmation',
    text: `Ton code est ${code}\n\nIl est valable ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes. Si tu ne l’as pas demandé, tu peux ignorer cet e-mail.\n`,
  }),
  notificationSubjects: {
    message: 'Tu as un nouveau message',
    invite: 'Tu as une nouvelle invitation',
    follow: 'Une nouvelle personne suit ton profil',
    comment: 'Tu as un nouveau commentaire',
    event: 'Un événement a été modifié',
    account: 'Il y a du nouveau sur ton compte',
    moderation: 'Un élément est à examiner',
  },
  formatNotificationText: unsubscribeUrl =>
    `Ouvre l’app pour en savoir plus.\n\nPour ne plus recevoir ce type d’e-mail :\n${unsubscribeUrl}\n`,
  unsubscribePages: {
    confirm: {
      title: 'Ne plus recevoir ces e-mails ?',
      message: 'Tes autres réglages de notification ne changent pas.',
      action: 'Ne plus les recevoir',
    },
    done: {
      title: 'Tu ne recevras plus ces e-mails',
      message: 'Tu peux les réactiver dans les réglages de l’app.',
    },
    invalid: {
      title: 'Ce lien ne fonctionne pas',
      message: 'Tu peux désactiver les e-mails dans les réglages de l’app.',
    },
  },
};
