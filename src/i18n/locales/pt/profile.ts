export const profile = {
  openSettings: 'Abrir configurações',
  location: {
    denied: 'Permita que o Carnation use sua localização nas configurações do celular.',
    unavailable:
      'Não encontramos sua posição. Confira se a localização está ativada e tente de novo.',
  },
  fields: {
    displayName: 'Nome de exibição',
    birthDate: 'Data de nascimento',
    birthDatePlaceholder: 'Escolha uma data',
    ageHint: 'Seu perfil vai mostrar que você tem {{age}} anos.',
    identity: 'Identidade',
    homeCity: 'Cidade onde mora',
    homeCityHint:
      'Você pode trocar pela cidade onde seu celular está. Para qualquer outra, é preciso ter o Premium.',
    pronouns: 'Pronomes',
    pronounsPlaceholder: 'Por exemplo, ele/dele ou elu/delu',
    bio: 'Sobre você',
    bioPlaceholder: 'O que você quer que as pessoas saibam?',
  },
  faceCheck: {
    checking: 'Verificando sua foto neste celular…',
    oneFace: 'Encontramos um rosto. Tudo certo.',
    noFace: 'Não vemos um rosto nesta foto. Envie uma foto nítida e bem iluminada do seu rosto.',
    severalFaces: 'Há mais de uma pessoa nesta foto. Envie uma com um só rosto: o seu.',
    failed: 'Não foi possível verificar esta foto. Tente de novo ou escolha outra.',
  },
  protection: {
    title: 'Mais privacidade onde você está',
    message:
      'A menos que você mude isso, suas fotos ficam desfocadas para quem você não segue, sua distância e suas listas de seguidores e seguidos ficam ocultas, e não enviamos notificações push nem por e-mail.',
    review: 'Revisar privacidade',
  },
  preview: 'Prévia',
  edit: { title: 'Editar perfil', saved: 'Perfil salvo.' },
  completion: {
    label: 'Seu perfil está {{percent}}% completo',
    photo: 'Adicione uma foto nítida do seu rosto.',
    bio: 'Escreva algumas palavras sobre você.',
    interests: 'Adicione interesses para ajudar a puxar assunto.',
    pronouns: 'Adicione seus pronomes.',
  },
  links: {
    visitors: 'Veja quem visitou seu perfil',
    premiumOffer: 'Mais fotos, mais filtros e sem anúncios',
    premiumUntil: 'Ativo até {{date}}',
  },
  interests: {
    label: 'Interesses',
    hint: 'Você escolheu {{selectedCount}} de {{limit}}',
    draft: 'Outro interesse',
    add: 'Adicionar',
    suggestions: {
      travel: 'Viagens',
      cooking: 'Culinária',
      film: 'Cinema',
      music: 'Música',
      books: 'Livros',
      running: 'Corrida',
      hiking: 'Trilhas',
      gaming: 'Games',
      art: 'Arte',
      dancing: 'Dança',
      drag: 'Drag',
      volunteering: 'Voluntariado',
    },
  },
  photos: {
    title: 'Fotos',
    hint: 'Toque em uma foto para ver opções, ou segure e arraste. As alterações de fotos são salvas na hora.',
    freeHint:
      'Toque na sua foto para substituí-la. Com o Premium, você pode mostrar até {{limit}}.',
    saving: 'Salvando suas fotos',
    tile: 'Foto {{position}}, {{state}}',
    add: 'Adicionar foto {{position}}',
    menuTitle: 'Foto {{position}}',
    replace: 'Substituir foto',
    makePrimary: 'Usar como principal',
    moveEarlier: 'Mover para antes',
    moveLater: 'Mover para depois',
    delete: 'Excluir foto',
    deleteReplacement: 'Excluir e manter a anterior',
    confirmDelete: { title: 'Excluir esta foto?', message: 'Não é possível desfazer.' },
    states: {
      primary: 'Principal',
      pending: 'Em análise',
      rejected: 'Recusada',
      hidden: 'Oculta',
      visible: 'Aprovada',
    },
    notPrimary: {
      noFace:
        'A foto {{position}} passaria a ser a principal, e não vemos um rosto nela. Coloque uma foto do seu rosto em primeiro lugar.',
      severalFaces:
        'A foto {{position}} passaria a ser a principal, e ela mostra mais de uma pessoa. Coloque uma foto só sua em primeiro lugar.',
      failed:
        'Não foi possível verificar se há um rosto na foto {{position}}. Verifique sua conexão e tente de novo.',
    },
    notes: {
      rejected: 'A foto {{position}} não foi aprovada',
      rejectedWithoutReason: 'Substitua por outra foto.',
      reported: 'A foto {{position}} foi denunciada. Ela fica oculta até a moderação analisar.',
      replacement:
        'Sua nova foto {{position}} está em análise. A anterior continua visível até a aprovação.',
      expired:
        'Só sua foto principal está visível. As outras ficam guardadas e voltam com o Premium.',
      renew: 'Ver Premium',
    },
  },
  picker: { title: 'Adicionar foto', gallery: 'Escolher da galeria', camera: 'Tirar uma foto' },
};
