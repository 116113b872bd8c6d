export const onboarding = {
  progress: 'Étape {{stepNumber}} sur {{stepCount}}',
  submit: 'Envoyer pour examen',
  readRights: 'Droits par pays',
  name: {
    title: 'Quel est ton <em>prénom</em> ?',
    message: 'C’est ce que voient les autres membres. Un pseudo convient aussi.',
  },
  birthDate: {
    title: 'Ta date de <em>naissance</em> ?',
    message:
      'Carnation est réservé aux adultes. Les autres ne voient que ton âge, et la date n’est plus modifiable après la validation.',
  },
  identity: {
    title: 'Quelle est ton <em>identité</em> ?',
    message:
      'Choisis ce qui te correspond le mieux aujourd’hui. C’est affiché sur ton profil, et tu peux le changer à tout moment.',
  },
  city: {
    title: 'Où <em>habites-tu</em> ?',
    message:
      'Pour commencer, nous te montrerons les personnes, les groupes et les événements du coin.',
    hint: 'Pas dans la liste ? Choisis la grande ville la plus proche.',
    privacy:
      'Là où être queer peut te mettre en danger, nous floutons tes photos et masquons ta distance dès le départ.',
  },
  photo: {
    title: 'Ajoute une photo de <em>toi</em>',
    message: 'La modération examine chaque profil avant sa mise en ligne.',
    add: 'Ajouter ta photo',
    change: 'Changer ta photo',
    choose: 'Choisir une photo',
    chooseAnother: 'Choisir une autre photo',
    guidelines: {
      alone: 'Juste toi',
      light: 'Bonne lumière',
      noGroups: 'Sans groupe',
      noSunglasses: 'Yeux visibles',
    },
  },
  consent: {
    title: 'Une dernière <em>chose</em>',
    message:
      'La localisation est facultative. Les deux cases ci-dessous sont nécessaires pour t’inscrire.',
    hasAcceptedTerms: 'J’accepte les conditions et les règles de la communauté.',
    hasConsentedToProcessing:
      'Je consens à ce que Carnation conserve mon orientation sexuelle ou mon identité de genre et la montre aux autres membres. Je peux retirer ce consentement en supprimant mon compte.',
    missing: 'Coche les deux cases pour t’inscrire.',
    documents: {
      terms: 'Conditions',
      rules: 'Règles de la communauté',
      privacy: 'Politique de confidentialité',
    },
  },
  location: {
    allow: 'Autoriser la localisation',
    undetermined: {
      title: 'Découvre qui est près de toi',
      message: 'Nous ne gardons qu’une zone d’environ 1 km, jamais ta position exacte.',
    },
    granted: {
      title: 'Localisation activée',
      message:
        'Nous ne gardons qu’une zone d’environ 1 km. Tu n’es sur la carte que si tu le décides.',
    },
    denied: {
      title: 'Localisation désactivée',
      message: 'Pas de souci. Nous utiliserons ta ville de résidence.',
    },
    blocked: {
      title: 'Localisation désactivée',
      message:
        'Nous utiliserons ta ville de résidence. Tu peux autoriser la localisation dans les réglages du téléphone.',
    },
  },
  pending: {
    title: 'Ton profil est en cours <em>d’examen</em>',
    message:
      'Merci de nous rejoindre. Une personne de la modération examine chaque nouveau profil.',
    hidden: {
      title: 'Les membres ne te voient pas encore',
      message: 'Pour l’instant, seule la modération voit ton profil.',
    },
    browse: {
      title: 'Fais un tour',
      message: 'Parcours les publications, profils, groupes et événements.',
    },
    approval: {
      title: 'Puis participe',
      message: 'Discute, publie et suis des membres après la validation.',
    },
    dismiss: 'Commencer à explorer',
  },
  approved: {
    title: 'Bienvenue sur Carnation',
    message: 'Ton profil est validé. Tu peux maintenant discuter, publier et suivre des membres.',
  },
  rejected: {
    title: 'Pas <em>encore</em> validé',
    reason: 'Le message de la modération',
    message:
      'Corrige tes informations si besoin, puis envoie une nouvelle photo. Nous réexaminerons ton profil.',
    editProfile: 'Corriger mon profil',
  },
  signOut: {
    title: 'Te déconnecter ?',
    message: 'Tu pourras te reconnecter avec ton adresse e-mail.',
    draftMessage: 'Ce que tu as saisi jusqu’ici ne sera pas enregistré.',
  },
  banner: {
    pending: {
      title: 'Nous examinons ton profil',
      message:
        'En attendant, fais un tour. Tu pourras discuter, publier et suivre des membres dès sa validation.',
    },
    hidden: {
      title: 'Ton profil est masqué pour l’instant',
      message:
        'Il a été signalé, et la modération l’examine. Tu peux poursuivre tes conversations, mais pas en commencer d’autres.',
    },
  },
};
