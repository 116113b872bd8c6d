export const onboarding = {
  progress: 'Etapa {{stepNumber}} de {{stepCount}}',
  submit: 'Enviar para análise',
  readRights: 'Direitos por país',
  name: {
    title: 'Qual é o seu <em>nome</em>?',
    message: 'É o que outros membros veem. Pode ser o primeiro nome ou um apelido.',
  },
  birthDate: {
    title: 'Quando você <em>nasceu</em>?',
    message:
      'O Carnation é para pessoas adultas. As outras pessoas só veem sua idade, e a data não pode ser alterada depois da aprovação.',
  },
  identity: {
    title: 'Como você se <em>identifica</em>?',
    message:
      'Escolha o que mais combina com você hoje. Aparece no seu perfil, e você pode mudar quando quiser.',
  },
  city: {
    title: 'Onde você <em>mora</em>?',
    message: 'Para começar, vamos mostrar as pessoas, os grupos e os eventos daí.',
    hint: 'Não está na lista? Escolha a cidade grande mais próxima.',
    privacy:
      'Onde ser queer pode ser um risco, desfocamos suas fotos e ocultamos sua distância desde o início.',
  },
  photo: {
    title: 'Adicione uma foto <em>sua</em>',
    message: 'A moderação analisa cada perfil antes de ele aparecer.',
    add: 'Adicionar sua foto',
    change: 'Trocar sua foto',
    choose: 'Escolher uma foto',
    chooseAnother: 'Escolher outra foto',
    guidelines: {
      alone: 'Só você',
      light: 'Boa luz',
      noGroups: 'Sem grupos',
      noSunglasses: 'Sem óculos escuros',
    },
  },
  consent: {
    title: 'Só mais uma <em>coisa</em>',
    message: 'A localização é opcional. As duas caixas abaixo são obrigatórias para participar.',
    hasAcceptedTerms: 'Aceito os termos e as regras da comunidade.',
    hasConsentedToProcessing:
      'Dou meu consentimento para que o Carnation armazene minha orientação sexual ou identidade de gênero e a mostre a outros membros. Posso revogá-lo excluindo minha conta.',
    missing: 'Marque as duas caixas para participar.',
    documents: { terms: 'Termos', rules: 'Regras da comunidade', privacy: 'Aviso de privacidade' },
  },
  location: {
    allow: 'Permitir localização',
    undetermined: {
      title: 'Veja quem está por perto',
      message: 'Guardamos só uma área de cerca de 1 km, nunca sua posição exata.',
    },
    granted: {
      title: 'Localização ativada',
      message: 'Guardamos só uma área de cerca de 1 km. Você só aparece no mapa quando quiser.',
    },
    denied: {
      title: 'Localização desativada',
      message: 'Tudo bem. Vamos usar a cidade onde você mora.',
    },
    blocked: {
      title: 'Localização desativada',
      message:
        'Vamos usar a cidade onde você mora. Você pode permitir a localização nas configurações do celular.',
    },
  },
  pending: {
    title: 'Seu perfil está em <em>análise</em>',
    message: 'Que bom ter você aqui. Uma pessoa da moderação analisa cada novo perfil.',
    hidden: {
      title: 'Os membros ainda não veem você',
      message: 'Por enquanto, só a moderação vê seu perfil.',
    },
    browse: { title: 'Dê uma olhada', message: 'Veja publicações, perfis, grupos e eventos.' },
    approval: {
      title: 'Depois, participe',
      message: 'Converse, publique e siga pessoas após a aprovação.',
    },
    dismiss: 'Começar a explorar',
  },
  approved: {
    title: 'Boas-vindas ao Carnation',
    message: 'Seu perfil foi aprovado. Agora você pode conversar, publicar e seguir pessoas.',
  },
  rejected: {
    title: 'Perfil <em>ainda</em> não aprovado',
    reason: 'O que a moderação disse',
    message: 'Corrija seus dados, se precisar, e envie uma nova foto. Vamos analisar de novo.',
    editProfile: 'Corrigir meu perfil',
  },
  signOut: {
    title: 'Sair da conta?',
    message: 'Você pode entrar de novo com seu e-mail.',
    draftMessage: 'O que você preencheu até aqui não será salvo.',
  },
  banner: {
    pending: {
      title: 'Estamos analisando seu perfil',
      message:
        'Enquanto isso, explore o app. Você poderá conversar, publicar e seguir pessoas após a aprovação.',
    },
    hidden: {
      title: 'Seu perfil está oculto por enquanto',
      message:
        'Ele foi denunciado, e a moderação está analisando. Você pode continuar seus chats, mas não iniciar novos.',
    },
  },
};
