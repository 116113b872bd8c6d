export const premium = {
  headline: 'Vá mais longe',
  activeHeadline: 'Você tem o Premium',
  benefits: {
    location: 'Conheça gente em qualquer cidade',
    invisible: 'Visite perfis no modo invisível',
    readReceipts: 'Saiba quando leem suas mensagens',
    photos: 'Até 9 fotos',
    filters: 'Mais filtros de busca',
    noAds: 'Sem anúncios',
  },
  choosePlan: 'Escolha um plano',
  plans: {
    '1w': {
      name: '1 semana',
      billing: 'Cobrança semanal',
      buy: 'Assinar 1 semana: {{price}}',
      renewal: 'Renova por {{price}} a cada semana até você cancelar.',
    },
    '1m': {
      name: '1 mês',
      billing: 'Cobrança mensal',
      buy: 'Assinar 1 mês: {{price}}',
      renewal: 'Renova por {{price}} a cada mês até você cancelar.',
    },
    '3m': {
      name: '3 meses',
      billing: 'Cobrança trimestral',
      buy: 'Assinar 3 meses: {{price}}',
      renewal: 'Renova por {{price}} a cada 3 meses até você cancelar.',
    },
    '12m': {
      name: '12 meses',
      billing: 'Cobrança anual',
      buy: 'Assinar 12 meses: {{price}}',
      renewal: 'Renova por {{price}} a cada ano até você cancelar.',
    },
  },
  monthlyPrice: '{{price}} por mês',
  restore: 'Restaurar',
  checkAgain: 'Verificar de novo',
  termsSummary:
    'O chat e todos os recursos de segurança são sempre grátis. Para evitar a próxima cobrança, cancele na sua conta da loja pelo menos 24 horas antes da renovação.',
  underReview: 'Você poderá assinar o Premium assim que seu perfil for aprovado.',
  purchaseHistoryWarning:
    'A loja cita o Carnation no seu histórico de compras e nos recibos por e-mail, e o nome pode aparecer no seu extrato ou fatura. Pense em quem pode ver isso.',
  plansUnavailable:
    'Não foi possível carregar os preços. Confira se você entrou na sua conta da loja do celular.',
  resumed: 'Sua compra foi confirmada. Boas-vindas ao Premium.',
  current: {
    title: 'Seu plano',
    complimentary: 'Um presente nosso',
    complimentaryHint:
      'Não há nada a pagar nem cancelar. Se você comprar um plano agora, ele começa hoje.',
    renewsOn: 'Renova em {{date}}',
    endsOn: 'Termina em {{date}}',
    billedBy: {
      apple:
        'Cobrado pela App Store. Se cancelar por lá, você mantém o Premium até o fim do período pago.',
      google:
        'Cobrado pelo Google Play. Se cancelar por lá, você mantém o Premium até o fim do período pago.',
    },
    manage: 'Gerenciar assinatura',
    manageFailed: 'Não foi possível abrir a loja. Procure Assinaturas na sua conta da loja.',
  },
  phases: {
    checking: {
      title: 'Verificando a compra',
      message: 'Pode levar um instante. Você pode sair desta tela.',
    },
    confirmed: { title: 'Boas-vindas ao Premium', message: 'Todos os seus extras estão prontos.' },
    cancelled: { title: 'Compra cancelada', message: 'Nada foi cobrado.' },
    failed: {
      title: 'A compra falhou',
      message: 'Confira a forma de pagamento na sua conta da loja e tente de novo.',
    },
    refused: {
      title: 'Compra não confirmada',
      message:
        'A loja não confirmou, então seu plano não mudou. Se houve cobrança, toque em Restaurar ou peça reembolso à loja.',
    },
    unconfirmed: {
      title: 'Ainda verificando sua compra',
      message:
        'Ainda não conseguimos confirmar. Não compre de novo: vamos verificar sempre que você abrir o app.',
    },
    paymentPending: {
      title: 'Aguardando seu pagamento',
      message: 'O Premium começa assim que a loja receber.',
    },
    alreadyOwned: {
      title: 'Você já tem este plano',
      message: 'Toque em Restaurar para usá-lo aqui.',
    },
    inUse: {
      title: 'Este plano pertence a outra conta',
      message: 'Entre na conta do Carnation que fez a compra.',
    },
    expired: {
      title: 'Esse plano terminou',
      message: 'Escolha um plano para ter o Premium de novo.',
    },
    nothingToRestore: {
      title: 'Nada para restaurar',
      message: 'Esta conta da loja não tem plano ativo. Você comprou com outra?',
    },
    restoreFailed: {
      title: 'Não foi possível restaurar sua compra',
      message: 'Confira se você entrou na sua conta da loja do celular e tente de novo.',
    },
  },
};
