export const chat = {
  title: 'Messages',
  empty: {
    title: 'Pas encore de conversations',
    message:
      'Ouvre un profil et appuie sur Message pour dire bonjour. Discuter est toujours gratuit.',
  },
  underReview: {
    title: 'Les conversations s’ouvrent après validation',
    message: 'Tu pourras écrire aux membres dès que ton profil sera validé.',
  },
  names: { unavailable: 'Indisponible', deleted: 'Compte supprimé', withheld: 'cette personne' },
  closed: {
    unavailable: 'Cette conversation est indisponible',
    unavailableHint:
      'S’il s’est passé ici quelque chose que nous devrions savoir, tu peux encore le signaler.',
    deleted: 'Cette personne a supprimé son compte, tu ne peux donc pas répondre.',
  },
  preview: {
    none: 'Aucun message',
    own: 'Toi : {{text}}',
    draft: 'Brouillon : {{text}}',
    pending: 'En attente : {{text}}',
    failed: 'Non envoyé : {{text}}',
  },
  rowLabel: '{{name}}, {{preview}}',
  unreadRowLabel_one: '{{name}}, {{count}} message non lu, {{preview}}',
  unreadRowLabel_many: '{{name}}, {{count}} de messages non lus, {{preview}}',
  unreadRowLabel_other: '{{name}}, {{count}} messages non lus, {{preview}}',
  start: {
    title: 'Dis bonjour',
    message:
      'Prenez le temps de faire connaissance. Ne donne ni ton adresse ni d’argent, et choisis un lieu public pour la première rencontre.',
  },
  offline: 'Tu es hors ligne. Les messages partiront plus tard.',
  rateLimited: 'Tu envoies des messages très vite. Celui-ci partira dans un instant.',
  jumpToLatest: 'Aller au dernier message',
  composer: {
    placeholder: 'Message',
    send: 'Envoyer',
    addPhoto: 'Ajouter une photo',
    removePhoto: 'Retirer la photo',
    attachedPhoto: 'Photo à envoyer',
    tooLong:
      'Un message peut contenir jusqu’à {{limit}} caractères. Raccourcis-le ou envoie-le en plusieurs fois.',
    notSaved:
      'Impossible d’enregistrer ce message sur ton téléphone. Libère de l’espace et réessaie.',
  },
  message: {
    ownLabel: 'Options de ton message',
    receivedLabel: 'Options du message reçu',
    unsent: 'Envoi annulé',
    erased: 'Message effacé',
    coveredPhoto: 'Photo d’une nouvelle personne',
    coveredPhotoHint: 'Appuie pour la voir',
    openPhoto: 'Ouvrir la photo',
    copy: 'Copier',
    copied: 'Copié',
    report: 'Signaler le message',
    retry: 'Renvoyer',
  },
  status: { pending: 'En attente', failed: 'Non envoyé', read: 'Lu', disappearing: 'Éphémère' },
  failures: {
    spam: 'Tu as envoyé ce même texte dans {{limit}} nouvelles conversations depuis une heure. Écris autre chose ou réessaie plus tard.',
    conversation_unavailable: 'Cette conversation est indisponible.',
    photo_unavailable: 'Impossible d’envoyer cette photo. Réessaie ou sélectionne-la de nouveau.',
  },
  unsend: {
    action: 'Annuler l’envoi',
    title: 'Annuler l’envoi de ce message ?',
    message: 'Il sera retiré pour vous deux. L’autre personne l’a peut-être déjà vu.',
  },
  clear: {
    action: 'Vider la conversation',
    title: 'Vider cette conversation ?',
    message: 'Les messages sont retirés de tous tes appareils. L’autre personne garde sa copie.',
  },
  menu: { viewProfile: 'Voir le profil', report: 'Signaler', block: 'Bloquer' },
  lifetime: {
    title: 'Messages éphémères',
    footnote:
      'Ce réglage s’applique aux nouveaux messages des deux personnes, et chacune peut le modifier. Il n’empêche pas de copier ou de photographier un message.',
    options: { hours0: 'Désactivés', hours24: '24 heures', hours168: '7 jours' },
    banners: {
      hours24: 'Les nouveaux messages disparaissent après 24 heures.',
      hours168: 'Les nouveaux messages disparaissent après 7 jours.',
    },
  },
};
