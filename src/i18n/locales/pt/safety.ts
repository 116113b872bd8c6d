export const safety = {
  title: 'Privacidade e segurança',
  groups: {
    visibility: 'O que as pessoas veem',
    chats: 'Chats',
    phone: 'Neste celular',
    account: 'Sua conta',
  },
  defaults: {
    title: 'Proteção automática ativada',
    active:
      'Você mora ou está em um país de alto risco. A menos que você mude isso, ocultamos sua distância e suas listas de seguidores e seguidos, desfocamos suas fotos e não enviamos notificações.',
    inactive:
      'Em um país de alto risco, ocultamos sua distância e suas listas de seguidores e seguidos e desfocamos suas fotos, a menos que você já tenha configurado isso.',
  },
  switches: {
    hideDistance: { title: 'Mostrar minha distância', subtitle: 'Com precisão máxima de 1 km' },
    blurPhotos: { title: 'Desfocar minhas fotos', subtitle: 'Exceto para quem eu sigo' },
    hideFollowLists: { title: 'Mostrar minhas listas', subtitle: 'Quem eu sigo e quem me segue' },
    hideOnlineState: { title: 'Mostrar se estou online', subtitle: 'Um ponto verde na minha foto' },
    shareReadReceipts: {
      title: 'Confirmações de leitura',
      subtitle: 'Membros Premium veem quando eu leio',
    },
    invisible: { title: 'Visitas invisíveis', subtitle: 'Não aparecer nas listas de visitantes' },
    isPaused: {
      title: 'Pausar meu perfil',
      subtitle: 'Oculta você da busca, do mapa e das listas. Os chats continuam.',
    },
    showNotificationPreviews: {
      title: 'Prévias nas notificações',
      subtitle: 'Mostrar nomes e mensagens',
    },
  },
  lifetimeFootnote:
    'O prazo vale para novas mensagens nos seus chats novos e nos chats existentes que não têm um. As duas pessoas podem alterá-lo no chat. Se você desativar, os chats existentes ficam como estão.',
  appSwitcherFootnote:
    'Com um PIN, um ícone neutro ou a proteção automática, o conteúdo do app fica oculto na tela de apps recentes.',
  blocked: { title: 'Membros bloqueados', subtitle: 'Vocês não se veem nem trocam mensagens' },
  paused: {
    title: 'Seu perfil está pausado',
    message: 'Você não aparece na busca, no mapa nem nas listas. Seus chats continuam.',
    resume: 'Voltar a mostrar meu perfil',
  },
  offer: {
    heading: 'Proteja este <em>celular</em>',
    message:
      'Se alguém pegar ou revistar seu celular, vai encontrar menos com um PIN, mensagens temporárias e um ícone neutro. Os três são grátis.',
    footnote: 'Você pode mudar isso quando quiser em Privacidade e segurança.',
  },
  pin: {
    title: 'Bloqueio por PIN',
    subtitle: 'Pedir sempre que o app abrir',
    change: 'Alterar PIN',
    enter: 'Digite seu PIN',
    enterCurrent: 'Digite seu PIN atual',
    choose: 'Escolha um PIN',
    chooseMessage:
      'Você vai precisar dele para abrir o app e entrar na conta. Não use o mesmo código do celular.',
    repeat: 'Digite de novo',
    repeatMessage:
      'Redefinir um PIN esquecido leva 7 dias. Seus outros dispositivos serão desconectados.',
    disableMessage: 'Isso desativa o PIN e desconecta seus outros dispositivos.',
    mismatch: 'Os dois não são iguais. Escolha de novo.',
    mustDiffer: 'Escolha dígitos diferentes dos do seu PIN.',
    alreadySet: 'Sua conta já tem um PIN. Digite-o primeiro.',
    progress: 'Dígitos inseridos: {{digitCount}} de {{total}}',
    deleteDigit: 'Apagar o último dígito',
    delayInSeconds_one: 'Muitas tentativas. Aguarde {{count}} segundo.',
    delayInSeconds_many: 'Muitas tentativas. Aguarde {{count}} de segundos.',
    delayInSeconds_other: 'Muitas tentativas. Aguarde {{count}} segundos.',
    delayInMinutes_one: 'Muitas tentativas. Aguarde {{count}} minuto.',
    delayInMinutes_many: 'Muitas tentativas. Aguarde {{count}} de minutos.',
    delayInMinutes_other: 'Muitas tentativas. Aguarde {{count}} minutos.',
    delayInHours_one: 'Muitas tentativas. Aguarde {{count}} hora.',
    delayInHours_many: 'Muitas tentativas. Aguarde {{count}} de horas.',
    delayInHours_other: 'Muitas tentativas. Aguarde {{count}} horas.',
    results: {
      enable: 'Bloqueio por PIN ativado.',
      change: 'Seu PIN foi alterado. Se você usa um segundo PIN, crie-o de novo.',
      disable: 'Bloqueio por PIN desativado.',
      setDuress: 'Salvo.',
      removeDuress: 'Agora este celular está sem segundo PIN.',
    },
  },
  duress: {
    title: 'Segundo PIN',
    heading: 'Se <em>forçarem</em> você a desbloquear',
    effect:
      'Digite seu segundo PIN no lugar do verdadeiro. Sem nenhum aviso, o app sai da conta, apaga os dados dele deste celular e mostra uma tela de acesso neutra. Sua conta e seus chats estarão lá quando você entrar de novo.',
    scope:
      'Funciona só neste celular, até você sair da conta ou alterar o PIN. Esta tela é igual com ou sem um segundo PIN.',
    warning:
      'Quem estiver olhando pode notar que o app saiu da conta, e em alguns lugares apagar dados durante uma revista é crime. Só você pode avaliar o que é mais seguro.',
    set: 'Criar um segundo PIN',
    remove: 'Não usar segundo PIN',
    choose: 'Escolha um segundo PIN',
    chooseMessage: 'Escolha números que você não vá digitar por engano.',
    repeatMessage:
      'A partir de agora, estes dígitos encerram sua sessão e apagam os dados do app deste celular.',
  },
  lock: {
    forgot: 'Esqueceu seu PIN?',
    forgotMessage:
      'Saia da conta para apagar os dados do app deste celular. Ao entrar de novo, você poderá pedir a redefinição do PIN, que leva 7 dias.',
    resetCancelled:
      'Alguém usou seu e-mail para pedir a redefinição do PIN. Já cancelamos o pedido. Se não foi você, altere seu endereço de e-mail.',
  },
  icon: {
    title: 'Ícone do app',
    message:
      'Escolha o que aparece na sua tela inicial. Com um ícone neutro, a tela de acesso não diz para que serve o app.',
    names: { default: 'Carnation', notes: 'Notas', calculator: 'Calculadora', weather: 'Tempo' },
    iosLimits:
      'Seu iPhone continua mostrando o nome Carnation abaixo do ícone, na busca e nos Ajustes.',
    androidLimits:
      'O nome na tela inicial também muda, e o app pode fechar. As configurações do celular e a loja de apps continuam mostrando Carnation.',
  },
  devices: {
    title: 'Dispositivos conectados',
    subtitle: 'Veja onde sua conta está aberta',
    onlyCurrent: 'Só este celular',
    summary_one: 'Este celular e mais {{count}}',
    summary_many: 'Este celular e mais {{count}}',
    summary_other: 'Este celular e mais {{count}}',
    message:
      'Desconecte um dispositivo que você perdeu ou não reconhece. Crie também um PIN, para que só o seu e-mail não baste para entrar de novo.',
    current: 'Este celular',
    unknown: 'Dispositivo desconhecido',
    signedIn: 'Conectado: {{date}}',
    lastUsed: 'Último uso: {{date}}',
    signOut: 'Desconectar {{name}}',
    confirmTitle: 'Desconectar {{name}}?',
    confirmMessage:
      'Ele perde o acesso à sua conta agora. O que estiver salvo nele será apagado na próxima conexão.',
  },
  email: {
    title: 'Alterar e-mail',
    message: 'Você entra com {{email}}. Vamos enviar um código ao novo endereço para confirmá-lo.',
    label: 'Novo e-mail',
    hint: 'Escolha um que só você possa abrir.',
    codeLabel: 'Código de confirmação',
    changed: 'Seu e-mail foi alterado.',
  },
};
