import { SIGN_IN_CODE_LIFETIME_MINUTES } from '@carnation/contract';
import type { en } from './en';

export const es: typeof en = {
  formatCode: code => ({
    subject: 'Tu código de confirmación',
    text: `Tu código es ${code}\n\nEs válido por ${SIGN_IN_CODE_LIFETIME_MINUTES} minutos. Si no lo pediste, puedes ignorar este correo.\n`,
  }),
  notificationSubjects: {
    message: 'Tienes un mensaje nuevo',
    invite: 'Tienes una invitación nueva',
    follow: 'Alguien empezó a seguirte',
    comment: 'Tienes un comentario nuevo',
    event: 'Hay cambios en un evento',
    account: 'Hay novedades en tu cuenta',
    moderation: 'Hay algo pendiente de tu revisión',
  },
  formatNotificationText: unsubscribeUrl =>
    `Abre la app para ver más.\n\nPara dejar de recibir correos como este:\n${unsubscribeUrl}\n`,
  unsubscribePages: {
    confirm: {
      title: '¿Dejar de recibir estos correos?',
      message: 'Tus otros ajustes de notificaciones no cambian.',
      action: 'Dejar de recibirlos',
    },
    done: {
      title: 'Ya no recibirás estos correos',
      message: 'Puedes volver a activarlos en los ajustes de la app.',
    },
    invalid: {
      title: 'Este enlace no funciona',
      message: 'Puedes desactivar los correos en los ajustes de la app.',
    },
  },
};
