import { SIGN_IN_CODE_LIFETIME_MINUTES } from '@carnation/contract';
import type { en } from './en';

export const pt: typeof en = {
  formatCode: code => ({
    subject: 'Seu código de confirmação',
    text: `Seu código é ${code}\n\nEle vale por ${SIGN_IN_CODE_LIFETIME_MINUTES} minutos. Se você não pediu, pode ignorar este e-mail.\n`,
  }),
  notificationSubjects: {
    message: 'Você tem uma nova mensagem',
    invite: 'Você tem um novo convite',
    follow: 'Alguém começou a seguir você',
    comment: 'Você tem um novo comentário',
    event: 'Um evento foi alterado',
    account: 'Há novidades na sua conta',
    moderation: 'Há algo aguardando sua análise',
  },
  formatNotificationText: unsubscribeUrl =>
    `Abra o app para ver.\n\nPara deixar de receber e-mails como este:\n${unsubscribeUrl}\n`,
  unsubscribePages: {
    confirm: {
      title: 'Deixar de receber estes e-mails?',
      message: 'Suas outras configurações de notificação não mudam.',
      action: 'Deixar de receber',
    },
    done: {
      title: 'Você não receberá mais estes e-mails',
      message: 'Você pode reativá-los nas configurações do app.',
    },
    invalid: {
      title: 'Este link não funciona',
      message: 'Você pode desativar os e-mails nas configurações do app.',
    },
  },
};
