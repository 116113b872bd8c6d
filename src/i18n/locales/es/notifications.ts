export const notifications = {
  title: 'Notificaciones',
  markAllRead: 'Marcar todas como leídas',
  unread: 'Sin leer',
  empty: {
    title: 'Estás al día',
    message: 'Aquí aparecerán los nuevos mensajes, invitaciones, seguidores y comentarios.',
  },
  discreet: {
    message: 'Tienes un mensaje nuevo',
    invite: 'Tienes una invitación nueva',
    follow: 'Alguien empezó a seguirte',
    comment: 'Tienes un comentario nuevo',
    event_updated: 'Hay cambios en un evento',
    event_cancelled: 'Se canceló un evento',
    profile_approved: 'Tu perfil fue aprobado',
    profile_rejected: 'Tu perfil necesita un cambio',
    photo_approved: 'Tu foto fue aprobada',
    photo_rejected: 'Tu foto no fue aprobada',
    report_handled: 'Tu reporte fue atendido',
    urgent_report: 'Un reporte urgente espera tu revisión',
    queue_waiting: 'Hay elementos por revisar',
  },
  named: {
    message: '{{name}} te envió un mensaje',
    invite: '{{name}} te invitó a un evento',
    follow: '{{name}} empezó a seguirte',
    comment: '{{name}} comentó tu publicación',
  },
  reportThanks: 'El equipo de moderación ya lo revisó. Gracias por avisarnos.',
  permission: {
    title: 'Las notificaciones están desactivadas',
    message: 'Este teléfono no te avisará. Los correos siguen llegando según tus ajustes.',
    action: 'Abrir ajustes del teléfono',
  },
  settings: {
    title: 'Ajustes de notificaciones',
    heading: 'Avisarme de',
    channels: { push: 'Push', email: 'Correo' },
    switchLabel: '{{type}}: {{channel}}',
    types: {
      message: 'Mensajes',
      invite: 'Invitaciones a eventos',
      follow: 'Nuevos seguidores',
      comment: 'Comentarios',
      event: 'Cambios en eventos',
      account: 'Revisiones y reportes',
      moderation: 'Colas de moderación',
    },
    footnote:
      'Los correos nunca incluyen nombres ni mensajes, y solo enviamos uno si no abres la notificación en dos minutos. Con la app cerrada, las notificaciones push pueden retrasarse, a veces horas.',
    previews: 'Mostrar vista previa',
    previewsHint:
      'Los nombres y mensajes aparecen en las notificaciones push, donde podría leerlos cualquiera que esté cerca de tu teléfono.',
    protected:
      'Por tu seguridad, las notificaciones empiezan desactivadas porque tu ciudad de residencia o la actual está en un país de alto riesgo. Activa solo lo que otras personas puedan ver sin ponerte en peligro.',
  },
};
