export const chat = {
  title: 'Chats',
  empty: {
    title: 'Aún no hay chats',
    message: 'Abre un perfil y toca Mensaje para saludar. Chatear siempre es gratis.',
  },
  underReview: {
    title: 'Los chats se abren al aprobarse tu perfil',
    message: 'Podrás escribir a otros miembros en cuanto se apruebe tu perfil.',
  },
  names: { unavailable: 'No disponible', deleted: 'Cuenta eliminada', withheld: 'esta persona' },
  closed: {
    unavailable: 'Esta conversación no está disponible',
    unavailableHint: 'Si aquí pasó algo que debamos saber, aún puedes reportarlo.',
    deleted: 'Esta persona eliminó su cuenta, así que no puedes responder.',
  },
  preview: {
    none: 'Sin mensajes',
    own: 'Tú: {{text}}',
    draft: 'Borrador: {{text}}',
    pending: 'Pendiente: {{text}}',
    failed: 'No enviado: {{text}}',
  },
  rowLabel: '{{name}}, {{preview}}',
  unreadRowLabel_one: '{{name}}, {{count}} mensaje sin leer, {{preview}}',
  unreadRowLabel_many: '{{name}}, {{count}} de mensajes sin leer, {{preview}}',
  unreadRowLabel_other: '{{name}}, {{count}} mensajes sin leer, {{preview}}',
  start: {
    title: 'Saluda',
    message:
      'Conózcanse sin prisa. No des tu dirección ni dinero, y que el primer encuentro sea en un lugar público.',
  },
  offline: 'Sin conexión. Los mensajes se enviarán después.',
  rateLimited: 'Estás enviando mensajes muy rápido. Enviaremos este en un momento.',
  jumpToLatest: 'Ir al último mensaje',
  composer: {
    placeholder: 'Mensaje',
    send: 'Enviar',
    addPhoto: 'Agregar una foto',
    removePhoto: 'Quitar la foto',
    attachedPhoto: 'Foto para enviar',
    tooLong: 'Un mensaje puede tener hasta {{limit}} caracteres. Acórtalo o envíalo por partes.',
    notSaved:
      'No pudimos guardar este mensaje en tu teléfono. Libera espacio e inténtalo de nuevo.',
  },
  message: {
    ownLabel: 'Opciones de tu mensaje',
    receivedLabel: 'Opciones del mensaje recibido',
    unsent: 'Envío anulado',
    erased: 'Mensaje borrado',
    coveredPhoto: 'Foto de alguien nuevo',
    coveredPhotoHint: 'Toca para verla',
    openPhoto: 'Abrir la foto',
    copy: 'Copiar',
    copied: 'Copiado',
    report: 'Reportar mensaje',
    retry: 'Enviar de nuevo',
  },
  status: { pending: 'Pendiente', failed: 'No enviado', read: 'Leído', disappearing: 'Temporal' },
  failures: {
    spam: 'Enviaste este mismo texto a {{limit}} chats nuevos en la última hora. Escribe otra cosa o inténtalo más tarde.',
    conversation_unavailable: 'Esta conversación no está disponible.',
    photo_unavailable: 'No pudimos enviar esta foto. Inténtalo de nuevo o vuelve a elegirla.',
  },
  unsend: {
    action: 'Anular envío',
    title: '¿Anular el envío de este mensaje?',
    message: 'Se quita de ambos lados del chat. Puede que la otra persona ya lo haya visto.',
  },
  clear: {
    action: 'Vaciar chat',
    title: '¿Vaciar este chat?',
    message: 'Los mensajes se quitan de todos tus dispositivos. La otra persona conserva su copia.',
  },
  menu: { viewProfile: 'Ver perfil', report: 'Reportar', block: 'Bloquear' },
  lifetime: {
    title: 'Mensajes temporales',
    footnote:
      'Se aplica a los mensajes nuevos de ambas personas, y cualquiera de las dos puede cambiarlo. No impide que alguien copie o fotografíe un mensaje.',
    options: { hours0: 'Desactivados', hours24: '24 horas', hours168: '7 días' },
    banners: {
      hours24: 'Los mensajes nuevos desaparecen a las 24 horas.',
      hours168: 'Los mensajes nuevos desaparecen a los 7 días.',
    },
  },
};
