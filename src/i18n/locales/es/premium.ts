export const premium = {
  headline: 'Llega más lejos',
  activeHeadline: 'Tienes Premium',
  benefits: {
    location: 'Conoce gente en cualquier ciudad',
    invisible: 'Visita perfiles en modo invisible',
    readReceipts: 'Mira cuándo leen tus mensajes',
    photos: 'Hasta 9 fotos',
    filters: 'Más filtros de búsqueda',
    noAds: 'Sin anuncios',
  },
  choosePlan: 'Elige un plan',
  plans: {
    '1w': {
      name: '1 semana',
      billing: 'Cobro semanal',
      buy: 'Comprar 1 semana: {{price}}',
      renewal: 'Se renueva por {{price}} a la semana hasta que canceles.',
    },
    '1m': {
      name: '1 mes',
      billing: 'Cobro mensual',
      buy: 'Comprar 1 mes: {{price}}',
      renewal: 'Se renueva por {{price}} al mes hasta que canceles.',
    },
    '3m': {
      name: '3 meses',
      billing: 'Cobro trimestral',
      buy: 'Comprar 3 meses: {{price}}',
      renewal: 'Se renueva por {{price}} cada 3 meses hasta que canceles.',
    },
    '12m': {
      name: '12 meses',
      billing: 'Cobro anual',
      buy: 'Comprar 12 meses: {{price}}',
      renewal: 'Se renueva por {{price}} al año hasta que canceles.',
    },
  },
  monthlyPrice: '{{price}} al mes',
  restore: 'Restaurar',
  checkAgain: 'Verificar de nuevo',
  termsSummary:
    'El chat y todas las funciones de seguridad siempre son gratis. Para evitar el próximo cobro, cancela en tu cuenta de la tienda al menos 24 horas antes de la renovación.',
  underReview: 'Podrás obtener Premium en cuanto se apruebe tu perfil.',
  purchaseHistoryWarning:
    'La tienda menciona a Carnation en tu historial de compras y en sus recibos por correo, y puede aparecer en tu estado de cuenta bancario. Piensa en quién puede verlos.',
  plansUnavailable:
    'No pudimos cargar los precios. Comprueba que iniciaste sesión en la tienda de tu teléfono.',
  resumed: 'Tu compra está confirmada. Ya tienes Premium.',
  current: {
    title: 'Tu plan',
    complimentary: 'Un regalo nuestro',
    complimentaryHint: 'No hay nada que pagar ni cancelar. Si compras un plan ahora, empieza hoy.',
    renewsOn: 'Se renueva el {{date}}',
    endsOn: 'Termina el {{date}}',
    billedBy: {
      apple:
        'Se cobra en el App Store. Si cancelas ahí, conservas Premium hasta el final del periodo pagado.',
      google:
        'Se cobra en Google Play. Si cancelas ahí, conservas Premium hasta el final del periodo pagado.',
    },
    manage: 'Gestionar suscripción',
    manageFailed: 'No pudimos abrir la tienda. Busca Suscripciones en tu cuenta de la tienda.',
  },
  phases: {
    checking: {
      title: 'Verificando la compra',
      message: 'Puede tardar un momento. Puedes salir de esta pantalla.',
    },
    confirmed: { title: 'Ya tienes Premium', message: 'Todos tus extras están listos.' },
    cancelled: { title: 'Compra cancelada', message: 'No se te cobró nada.' },
    failed: {
      title: 'La compra falló',
      message: 'Revisa el método de pago en tu cuenta de la tienda e inténtalo de nuevo.',
    },
    refused: {
      title: 'Compra no confirmada',
      message:
        'La tienda no la confirmó, así que tu plan no cambió. Si te cobraron, toca Restaurar o pide un reembolso a la tienda.',
    },
    unconfirmed: {
      title: 'Seguimos verificando tu compra',
      message:
        'Aún no pudimos confirmarla. No vuelvas a comprar: la verificaremos cada vez que abras la app.',
    },
    paymentPending: {
      title: 'Esperando tu pago',
      message: 'Premium empieza cuando la tienda lo reciba.',
    },
    alreadyOwned: { title: 'Ya tienes este plan', message: 'Toca Restaurar para usarlo aquí.' },
    inUse: {
      title: 'Este plan pertenece a otra cuenta',
      message: 'Inicia sesión en la cuenta de Carnation que lo compró.',
    },
    expired: { title: 'Ese plan terminó', message: 'Elige un plan para volver a tener Premium.' },
    nothingToRestore: {
      title: 'Nada que restaurar',
      message: 'Esta cuenta de la tienda no tiene un plan activo. ¿Lo compraste con otra?',
    },
    restoreFailed: {
      title: 'No pudimos restaurar tu compra',
      message: 'Comprueba que iniciaste sesión en la tienda de tu teléfono e inténtalo de nuevo.',
    },
  },
};
