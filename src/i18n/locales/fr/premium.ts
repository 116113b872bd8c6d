export const premium = {
  headline: 'Va plus loin',
  activeHeadline: 'Tu as Premium',
  benefits: {
    location: 'Rencontre du monde dans toutes les villes',
    invisible: 'Visite les profils en mode invisible',
    readReceipts: 'Vois quand tes messages sont lus',
    photos: 'Jusqu’à 9 photos',
    filters: 'Davantage de filtres',
    noAds: 'Aucune pub',
  },
  choosePlan: 'Choisis une formule',
  plans: {
    '1w': {
      name: '1 semaine',
      billing: 'Facturé par semaine',
      buy: 'Acheter 1 semaine : {{price}}',
      renewal: 'Renouvelé à {{price}} par semaine jusqu’à résiliation.',
    },
    '1m': {
      name: '1 mois',
      billing: 'Facturé par mois',
      buy: 'Acheter 1 mois : {{price}}',
      renewal: 'Renouvelé à {{price}} par mois jusqu’à résiliation.',
    },
    '3m': {
      name: '3 mois',
      billing: 'Facturé par trimestre',
      buy: 'Acheter 3 mois : {{price}}',
      renewal: 'Renouvelé à {{price}} tous les 3 mois jusqu’à résiliation.',
    },
    '12m': {
      name: '12 mois',
      billing: 'Facturé par an',
      buy: 'Acheter 12 mois : {{price}}',
      renewal: 'Renouvelé à {{price}} par an jusqu’à résiliation.',
    },
  },
  monthlyPrice: '{{price}} par mois',
  restore: 'Restaurer',
  checkAgain: 'Revérifier',
  termsSummary:
    'La messagerie et toutes les fonctions de sécurité sont toujours gratuites. Pour éviter le prochain paiement, résilie dans ton compte du store au moins 24 heures avant le renouvellement.',
  underReview: 'Tu pourras prendre Premium dès que ton profil sera validé.',
  purchaseHistoryWarning:
    'Le store mentionne Carnation dans ton historique d’achats et ses reçus par e-mail, et le nom peut figurer sur ton relevé bancaire. Pense à qui peut les voir.',
  plansUnavailable:
    'Impossible de charger les prix. Vérifie que ton compte est connecté au store de ton téléphone.',
  resumed: 'Ton achat est confirmé. Bienvenue dans Premium.',
  current: {
    title: 'Ta formule',
    complimentary: 'Un cadeau de notre part',
    complimentaryHint:
      'Il n’y a rien à payer ni à résilier. Une formule achetée maintenant commence aujourd’hui.',
    renewsOn: 'Renouvellement le {{date}}',
    endsOn: 'Prend fin le {{date}}',
    billedBy: {
      apple:
        'Facturé par l’App Store. Si tu y résilies, tu gardes Premium jusqu’à la fin de la période payée.',
      google:
        'Facturé par Google Play. Si tu y résilies, tu gardes Premium jusqu’à la fin de la période payée.',
    },
    manage: 'Gérer l’abonnement',
    manageFailed: 'Impossible d’ouvrir le store. Cherche Abonnements dans ton compte du store.',
  },
  phases: {
    checking: {
      title: 'Vérification de l’achat',
      message: 'Cela peut prendre un moment. Tu peux quitter cet écran.',
    },
    confirmed: { title: 'Bienvenue dans Premium', message: 'Tous tes avantages sont prêts.' },
    cancelled: { title: 'Achat annulé', message: 'Rien n’a été débité.' },
    failed: {
      title: 'L’achat a échoué',
      message: 'Vérifie le moyen de paiement dans ton compte du store et réessaie.',
    },
    refused: {
      title: 'Achat non confirmé',
      message:
        'Le store ne l’a pas confirmé, ta formule n’a donc pas changé. En cas de débit, appuie sur Restaurer ou demande un remboursement au store.',
    },
    unconfirmed: {
      title: 'Vérification toujours en cours',
      message:
        'Nous n’avons pas encore pu confirmer ton achat. Ne rachète pas : nous vérifierons à chaque ouverture de l’app.',
    },
    paymentPending: {
      title: 'En attente de ton paiement',
      message: 'Premium commence dès que le store l’a reçu.',
    },
    alreadyOwned: {
      title: 'Tu as déjà cette formule',
      message: 'Appuie sur Restaurer pour l’utiliser ici.',
    },
    inUse: {
      title: 'Cette formule appartient à un autre compte',
      message: 'Connecte-toi au compte Carnation qui l’a achetée.',
    },
    expired: {
      title: 'Cette formule a pris fin',
      message: 'Choisis une formule pour retrouver Premium.',
    },
    nothingToRestore: {
      title: 'Rien à restaurer',
      message: 'Ce compte du store n’a aucune formule en cours. L’as-tu achetée avec un autre ?',
    },
    restoreFailed: {
      title: 'Impossible de restaurer ton achat',
      message: 'Vérifie que ton compte est connecté au store de ton téléphone et réessaie.',
    },
  },
};
