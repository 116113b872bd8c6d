export const profile = {
  openSettings: 'Ouvrir les réglages',
  location: {
    denied: 'Autorise Carnation à utiliser ta position dans les réglages du téléphone.',
    unavailable:
      'Impossible de trouver ta position. Vérifie que la localisation est activée et réessaie.',
  },
  fields: {
    displayName: 'Nom affiché',
    birthDate: 'Date de naissance',
    birthDatePlaceholder: 'Choisis une date',
    ageHint: 'Ton profil indiquera que tu as {{age}} ans.',
    identity: 'Identité',
    homeCity: 'Ville de résidence',
    homeCityHint:
      'Tu peux la remplacer par la ville où se trouve ton téléphone. Pour toute autre ville, il faut Premium.',
    pronouns: 'Pronoms',
    pronounsPlaceholder: 'Par exemple il/lui ou iel',
    bio: 'À propos de toi',
    bioPlaceholder: 'Qu’aimerais-tu qu’on sache de toi ?',
  },
  faceCheck: {
    checking: 'Analyse de ta photo sur ce téléphone…',
    oneFace: 'Un visage détecté. C’est tout bon.',
    noFace:
      'Nous ne voyons pas de visage sur cette photo. Envoie une photo nette et bien éclairée de ton visage.',
    severalFaces:
      'Il y a plusieurs personnes sur cette photo. Envoie une photo avec un seul visage : le tien.',
    failed: 'Impossible d’analyser cette photo. Réessaie ou choisis-en une autre.',
  },
  protection: {
    title: 'Protection renforcée là où tu es',
    message:
      'Sauf choix contraire de ta part, tes photos sont floutées pour les personnes que tu ne suis pas, ta distance et tes listes d’abonnés et de suivis sont masquées, et nous n’envoyons aucune notification push ou par e-mail.',
    review: 'Revoir mes réglages',
  },
  preview: 'Aperçu',
  edit: { title: 'Modifier le profil', saved: 'Profil enregistré.' },
  completion: {
    label: 'Ton profil est complet à {{percent}} %',
    photo: 'Ajoute une photo nette de ton visage.',
    bio: 'Écris quelques mots sur toi.',
    interests: 'Ajoute des centres d’intérêt pour lancer la conversation.',
    pronouns: 'Ajoute tes pronoms.',
  },
  links: {
    visitors: 'Découvre qui a vu ton profil',
    premiumOffer: 'Plus de photos, plus de filtres, zéro pub',
    premiumUntil: 'Actif jusqu’au {{date}}',
  },
  interests: {
    label: 'Centres d’intérêt',
    hint: 'Sélection : {{selectedCount}} sur {{limit}}',
    draft: 'Ajoute un autre intérêt',
    add: 'Ajouter',
    suggestions: {
      travel: 'Voyages',
      cooking: 'Cuisine',
      film: 'Cinéma',
      music: 'Musique',
      books: 'Livres',
      running: 'Course à pied',
      hiking: 'Randonnée',
      gaming: 'Jeux vidéo',
      art: 'Art',
      dancing: 'Danse',
      drag: 'Drag',
      volunteering: 'Bénévolat',
    },
  },
  photos: {
    title: 'Photos',
    hint: 'Appuie sur une photo pour les options, ou maintiens-la pour la déplacer. Les changements de photos sont enregistrés aussitôt.',
    freeHint:
      'Appuie sur ta photo pour la remplacer. Avec Premium, tu peux en montrer jusqu’à {{limit}}.',
    saving: 'Enregistrement de tes photos',
    tile: 'Photo {{position}}, {{state}}',
    add: 'Ajouter la photo {{position}}',
    menuTitle: 'Photo {{position}}',
    replace: 'Remplacer la photo',
    makePrimary: 'En faire la photo principale',
    moveEarlier: 'Déplacer avant',
    moveLater: 'Déplacer après',
    delete: 'Supprimer la photo',
    deleteReplacement: 'Supprimer et garder la précédente',
    confirmDelete: { title: 'Supprimer cette photo ?', message: 'Cette action est définitive.' },
    states: {
      primary: 'Principale',
      pending: 'En examen',
      rejected: 'Refusée',
      hidden: 'Masquée',
      visible: 'Validée',
    },
    notPrimary: {
      noFace:
        'La photo {{position}} deviendrait ta photo principale, et nous n’y voyons pas de visage. Place d’abord une photo de ton visage.',
      severalFaces:
        'La photo {{position}} deviendrait ta photo principale, et elle montre plusieurs personnes. Place d’abord une photo où il n’y a que toi.',
      failed:
        'Impossible de chercher un visage sur la photo {{position}}. Vérifie ta connexion et réessaie.',
    },
    notes: {
      rejected: 'La photo {{position}} n’a pas été validée',
      rejectedWithoutReason: 'Remplace-la par une autre.',
      reported:
        'La photo {{position}} a été signalée. Elle est masquée jusqu’à son examen par la modération.',
      replacement:
        'Ta nouvelle photo {{position}} est en examen. La précédente reste visible jusqu’à sa validation.',
      expired:
        'Seule ta photo principale est visible. Les autres sont conservées et reviennent avec Premium.',
      renew: 'Voir Premium',
    },
  },
  picker: {
    title: 'Ajouter une photo',
    gallery: 'Choisir dans la galerie',
    camera: 'Prendre une photo',
  },
};
