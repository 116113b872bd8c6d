export const chat = {
  title: 'Chats',
  empty: {
    title: 'Nenhum chat ainda',
    message: 'Abra um perfil e toque em Mensagem para dar um oi. Conversar é sempre grátis.',
  },
  underReview: {
    title: 'Os chats abrem após a análise',
    message: 'Você poderá escrever para outros membros assim que seu perfil for aprovado.',
  },
  names: { unavailable: 'Indisponível', deleted: 'Conta excluída', withheld: 'esta pessoa' },
  closed: {
    unavailable: 'Esta conversa está indisponível',
    unavailableHint: 'Se aconteceu algo aqui que precisamos saber, você ainda pode denunciar.',
    deleted: 'Esta pessoa excluiu a conta, então não é possível responder.',
  },
  preview: {
    none: 'Sem mensagens',
    own: 'Você: {{text}}',
    draft: 'Rascunho: {{text}}',
    pending: 'Pendente: {{text}}',
    failed: 'Não enviada: {{text}}',
  },
  rowLabel: '{{name}}, {{preview}}',
  unreadRowLabel_one: '{{name}}, {{count}} mensagem não lida, {{preview}}',
  unreadRowLabel_many: '{{name}}, {{count}} de mensagens não lidas, {{preview}}',
  unreadRowLabel_other: '{{name}}, {{count}} mensagens não lidas, {{preview}}',
  start: {
    title: 'Dê um oi',
    message:
      'Conheçam-se sem pressa. Não passe seu endereço nem dinheiro, e marque o primeiro encontro em um lugar público.',
  },
  offline: 'Você está offline. As mensagens serão enviadas depois.',
  rateLimited: 'Você está enviando mensagens muito rápido. Enviaremos esta em instantes.',
  jumpToLatest: 'Ir para a última mensagem',
  composer: {
    placeholder: 'Mensagem',
    send: 'Enviar',
    addPhoto: 'Adicionar foto',
    removePhoto: 'Remover a foto',
    attachedPhoto: 'Foto para enviar',
    tooLong: 'Uma mensagem pode ter até {{limit}} caracteres. Encurte o texto ou envie em partes.',
    notSaved:
      'Não foi possível salvar esta mensagem no seu celular. Libere espaço e tente de novo.',
  },
  message: {
    ownLabel: 'Opções da sua mensagem',
    receivedLabel: 'Opções da mensagem recebida',
    unsent: 'Envio cancelado',
    erased: 'Mensagem apagada',
    coveredPhoto: 'Foto de uma pessoa nova',
    coveredPhotoHint: 'Toque para ver',
    openPhoto: 'Abrir a foto',
    copy: 'Copiar',
    copied: 'Copiado',
    report: 'Denunciar mensagem',
    retry: 'Enviar de novo',
  },
  status: { pending: 'Pendente', failed: 'Não enviada', read: 'Lida', disappearing: 'Temporária' },
  failures: {
    spam: 'Você enviou este mesmo texto para {{limit}} chats novos na última hora. Escreva outra coisa ou tente mais tarde.',
    conversation_unavailable: 'Esta conversa está indisponível.',
    photo_unavailable:
      'Não foi possível enviar esta foto. Tente de novo ou escolha a foto outra vez.',
  },
  unsend: {
    action: 'Cancelar envio',
    title: 'Cancelar o envio desta mensagem?',
    message: 'Ela é removida dos dois lados do chat. A outra pessoa pode já ter visto.',
  },
  clear: {
    action: 'Limpar chat',
    title: 'Limpar este chat?',
    message:
      'As mensagens são removidas de todos os seus dispositivos. A outra pessoa fica com a cópia dela.',
  },
  menu: { viewProfile: 'Ver perfil', report: 'Denunciar', block: 'Bloquear' },
  lifetime: {
    title: 'Mensagens temporárias',
    footnote:
      'Vale para as novas mensagens das duas pessoas, e qualquer uma pode alterar. Isso não impede que alguém copie ou fotografe uma mensagem.',
    options: { hours0: 'Desativadas', hours24: '24 horas', hours168: '7 dias' },
    banners: {
      hours24: 'Novas mensagens somem após 24 horas.',
      hours168: 'Novas mensagens somem após 7 dias.',
    },
  },
};
