export const notifications = {
  title: 'Notifications',
  markAllRead: 'Tout marquer comme lu',
  unread: 'Non lue',
  empty: {
    title: 'Tu es à jour',
    message: 'Les nouveaux messages, invitations, abonnés et commentaires apparaîtront ici.',
  },
  discreet: {
    message: 'Tu as un nouveau message',
    invite: 'Tu as une nouvelle invitation',
    follow: 'Une nouvelle personne suit ton profil',
    comment: 'Tu as un nouveau commentaire',
    event_updated: 'Un événement a été modifié',
    event_cancelled: 'Un événement a été annulé',
    profile_approved: 'Ton profil est validé',
    profile_rejected: 'Ton profil doit être modifié',
    photo_approved: 'Ta photo est validée',
    photo_rejected: 'Ta photo n’a pas été validée',
    report_handled: 'Ton signalement a été traité',
    urgent_report: 'Un signalement urgent est à examiner',
    queue_waiting: 'Des éléments sont à examiner',
  },
  named: {
    message: '{{name}} t’a envoyé un message',
    invite: '{{name}} t’invite à un événement',
    follow: '{{name}} a commencé à te suivre',
    comment: '{{name}} a commenté ta publication',
  },
  reportThanks: 'La modération l’a examiné. Merci pour ton alerte.',
  permission: {
    title: 'Les notifications sont désactivées',
    message: 'Ce téléphone ne t’avertira pas. Les e-mails suivent toujours tes réglages.',
    action: 'Réglages du téléphone',
  },
  settings: {
    title: 'Notifications',
    heading: 'Me prévenir pour',
    channels: { push: 'Push', email: 'E-mail' },
    switchLabel: '{{type}} : {{channel}}',
    types: {
      message: 'Messages',
      invite: 'Invitations',
      follow: 'Nouveaux abonnés',
      comment: 'Commentaires',
      event: 'Événements modifiés',
      account: 'Validations et signalements',
      moderation: 'Files de modération',
    },
    footnote:
      'Les e-mails ne contiennent jamais de noms ni de messages, et nous n’en envoyons que si tu n’as pas ouvert la notification dans les deux minutes. Quand l’app est fermée, les notifications push peuvent avoir du retard, parfois des heures.',
    previews: 'Afficher les aperçus',
    previewsHint:
      'Les noms et les messages apparaissent dans les notifications push, où toute personne proche de ton téléphone pourrait les lire.',
    protected:
      'Pour ta sécurité, les notifications sont désactivées au départ, car ta ville de résidence ou ta ville actuelle se trouve dans un pays à haut risque. N’active que ce que d’autres peuvent voir sans danger pour toi.',
  },
};
