export const notifications = {
  title: 'Notificações',
  markAllRead: 'Marcar todas como lidas',
  unread: 'Não lida',
  empty: {
    title: 'Tudo em dia',
    message: 'Novas mensagens, convites, seguidores e comentários aparecem aqui.',
  },
  discreet: {
    message: 'Você tem uma nova mensagem',
    invite: 'Você tem um novo convite',
    follow: 'Alguém começou a seguir você',
    comment: 'Você tem um novo comentário',
    event_updated: 'Um evento foi alterado',
    event_cancelled: 'Um evento foi cancelado',
    profile_approved: 'Seu perfil foi aprovado',
    profile_rejected: 'Seu perfil precisa de um ajuste',
    photo_approved: 'Sua foto foi aprovada',
    photo_rejected: 'Sua foto não foi aprovada',
    report_handled: 'Sua denúncia foi analisada',
    urgent_report: 'Uma denúncia urgente aguarda sua análise',
    queue_waiting: 'Há itens aguardando sua análise',
  },
  named: {
    message: '{{name}} enviou uma mensagem',
    invite: '{{name}} convidou você para um evento',
    follow: '{{name}} começou a seguir você',
    comment: '{{name}} comentou na sua publicação',
  },
  reportThanks: 'A moderação já analisou. Agradecemos por avisar.',
  permission: {
    title: 'As notificações estão desativadas',
    message: 'Este celular não vai avisar você. Os e-mails continuam seguindo suas configurações.',
    action: 'Abrir configurações',
  },
  settings: {
    title: 'Configurar notificações',
    heading: 'Avisar sobre',
    channels: { push: 'Push', email: 'E-mail' },
    switchLabel: '{{type}}: {{channel}}',
    types: {
      message: 'Mensagens',
      invite: 'Convites para eventos',
      follow: 'Novos seguidores',
      comment: 'Comentários',
      event: 'Alterações em eventos',
      account: 'Análises e denúncias',
      moderation: 'Filas de moderação',
    },
    footnote:
      'Os e-mails nunca trazem nomes nem mensagens, e só enviamos um se você não abrir a notificação em dois minutos. Com o app fechado, as notificações push podem atrasar, às vezes por horas.',
    previews: 'Mostrar prévias',
    previewsHint:
      'Nomes e mensagens aparecem nas notificações push, onde qualquer pessoa perto do seu celular pode ler.',
    protected:
      'Para sua segurança, as notificações começam desativadas porque a cidade onde você mora ou está fica em um país de alto risco. Ative só o que outras pessoas podem ver sem risco para você.',
  },
};
