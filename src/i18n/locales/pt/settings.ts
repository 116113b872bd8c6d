export const settings = {
  title: 'Configurações',
  groups: {
    account: 'Conta',
    display: 'Exibição',
    about: 'Ajuda e informações',
    data: 'Seus dados',
  },
  signedInAs: 'Você entrou como {{email}}',
  notifications: 'Notificações',
  blockedMembers: 'Membros bloqueados',
  hints: {
    PrivacySettings: 'Visitas invisíveis, confirmações de leitura, PIN',
    NotificationSettings: 'Push e e-mail',
    BlockedMembers: 'Quem não pode ver nem contatar você',
    Premium: 'Planos e compras',
  },
  theme: { title: 'Tema', light: 'Claro', dark: 'Escuro' },
  language: {
    title: 'Idioma',
    footnote: 'Também usamos este idioma nos e-mails que enviamos.',
    restartHint: 'Mudar para o árabe ou sair dele reinicia o app.',
  },
  systemDefault: 'Igual ao celular',
  version: 'Versão {{version}}',
  licenses: {
    title: 'Licenças',
    introduction:
      'O Carnation existe graças ao trabalho de muita gente. Fica o nosso agradecimento.',
    credits: 'Dados, fontes e modelos',
    footnote: 'Em Direitos, a página de cada país cita todas as suas fontes.',
    packages: 'Software de código aberto',
    noText: 'Este pacote indica sua licença, mas não inclui uma cópia dela.',
    uses: {
      cities: 'Cidades',
      countryNames: 'Nomes de países',
      map: 'Mapa',
      rights: 'Direitos por país',
      font: 'Tipografia',
      faceCheck: 'Detecção de rostos',
      illustrations: 'Ilustrações',
    },
  },
  feedback: {
    title: 'Enviar feedback',
    heading: 'Conte o que você <em>acha</em>',
    message:
      'Ideias, problemas ou elogios: a equipe vê sua mensagem com o nome do seu perfil. Para denunciar alguém, use Denunciar no perfil, na publicação ou na mensagem.',
    label: 'Sua mensagem',
    attachDiagnostics: 'Anexar dados técnicos',
    diagnosticsHint: 'Versão do app, modelo do celular e erros recentes',
    preview: 'Exatamente isto será anexado',
    diagnostics: 'Dados técnicos',
    appVersion: 'Versão do app: {{version}}',
    deviceModel: 'Dispositivo: {{model}}',
    noErrors: 'Nenhum erro recente',
    send: 'Enviar',
    sent: 'Valeu! Seu feedback foi enviado.',
  },
  inbox: {
    title: 'Caixa de feedback',
    open: 'Abertos',
    resolved: 'Resolvidos',
    resolve: 'Marcar como resolvido',
    reopen: 'Reabrir',
    empty: {
      open: {
        title: 'Nenhum feedback aberto',
        message: 'O que os membros enviam à equipe aparece aqui.',
      },
      resolved: {
        title: 'Nada resolvido ainda',
        message: 'Marque um feedback como resolvido depois de cuidar dele.',
      },
    },
  },
  usage: {
    title: 'Uso',
    footnote: 'Totais por dia, de meia-noite a meia-noite UTC. A contagem de hoje continua.',
    today: 'Hoje, até agora',
    metrics: {
      activeMemberCount: 'Membros ativos',
      signUpCount: 'Cadastros',
      postCount: 'Publicações',
      messageCount: 'Mensagens',
    },
    empty: { title: 'Nenhum total ainda', message: 'Puxe para baixo para contar os de hoje.' },
  },
  export: {
    title: 'Exportar meus dados',
    heading: 'Uma cópia dos <em>seus dados</em>',
    message: 'Você recebe um arquivo ZIP para salvar onde quiser.',
    contents: {
      profile: 'Sua conta, perfil e configurações',
      photos: 'As fotos que você enviou',
      texts: 'Suas publicações, comentários e mensagens enviadas',
      activity: 'Quem você segue, grupos, eventos e respostas aos desafios',
    },
    footnote: 'Não inclui mensagens de outras pessoas nem chats que você limpou.',
    warningTitle: 'O arquivo não tem senha',
    warning:
      'Qualquer pessoa que o abrir pode ver quem você é. Não o guarde em um celular ou conta na nuvem que outra pessoa possa vasculhar.',
    download: 'Baixar meus dados',
    failed:
      'O download falhou. Verifique sua conexão. Se você já exportou muitas vezes, tente de novo em uma hora.',
  },
  deletion: {
    title: 'Excluir conta',
    heading: 'Antes de você <em>ir</em>',
    message: 'A exclusão é imediata e não pode ser desfeita.',
    effects: {
      account: 'Seu e-mail e tudo o que você enviou são excluídos.',
      profile:
        'Seu perfil, fotos, publicações, comentários e listas de seguidores e seguidos são excluídos.',
      messages:
        'As mensagens que você enviou são apagadas. As outras pessoas ficam só com as delas.',
      hosting:
        'Seus grupos passam para o membro mais antigo, suas páginas são encerradas e seus próximos eventos são cancelados.',
      reports:
        'Se houver uma denúncia aberta sobre você, a moderação guarda o que foi denunciado até decidir.',
      ban: 'O banimento continua: este e-mail não poderá se cadastrar de novo.',
    },
    subscriptionTitle: 'Cancele sua assinatura primeiro',
    subscription:
      'Se você paga pelo Premium, excluir a conta não interrompe as cobranças. Cancele na App Store ou no Google Play.',
    alternatives: 'Outras opções',
    pause: 'Prefiro pausar meu perfil',
    pauseHint: 'Saia da busca e mantenha seus chats',
    exportFirst: 'Exportar meus dados antes',
    submit: 'Excluir minha conta',
    confirmTitle: 'Excluir sua conta para sempre?',
    confirmMessage: 'Não poderemos recuperá-la.',
    confirm: 'Excluir para sempre',
    deleted: 'Sua conta foi excluída.',
  },
  crash: {
    title: 'Algo deu errado',
    message: 'Desculpe. Reinicie o app para continuar.',
    restart: 'Reiniciar',
  },
};
