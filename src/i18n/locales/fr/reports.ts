export const reports = {
  titles: {
    user: 'Signaler le membre',
    photo: 'Signaler la photo',
    post: 'Signaler la publication',
    comment: 'Signaler le commentaire',
    message: 'Signaler le message',
    group: 'Signaler le groupe',
    page: 'Signaler la page',
    event: 'Signaler l’événement',
  },
  introduction: 'Que se passe-t-il ? Seule la modération voit qui a envoyé un signalement.',
  reasonLabel: 'Motif',
  reasons: {
    fake_profile: 'Faux profil ou usurpation',
    underage: 'Personne de moins de 18 ans',
    harassment: 'Harcèlement ou menaces',
    hate: 'Propos haineux',
    outing: 'Outing ou atteinte à la vie privée',
    blackmail: 'Chantage ou extorsion',
    sexual_content: 'Contenu sexuel non sollicité',
    spam: 'Spam ou arnaque',
    other: 'Autre chose',
  },
  noteLabel: 'Dis-nous-en plus (facultatif)',
  evidenceHint:
    'La modération reçoit une copie de ce que tu signales, même si c’est modifié ou supprimé ensuite.',
  messageEvidenceHint:
    'La modération reçoit une copie de ce message. Si la conversation n’est plus disponible, elle reçoit aussi jusqu’à 10 messages précédents de cette personne, et aucun des tiens.',
  submit: 'Envoyer le signalement',
  sent: {
    title: 'Signalement envoyé',
    message:
      'Merci de veiller sur la communauté. Nous te préviendrons quand la modération l’aura traité.',
    urgent:
      'Nous le traitons en priorité. Si quelqu’un est en danger maintenant, contacte une personne de confiance ou une association LGBTQ+ locale.',
    blackmail:
      'Nous le traitons en priorité. Ce n’est pas ta faute. Payer y met rarement fin : garde les messages et parles-en à une personne de confiance ou à une association LGBTQ+ locale.',
    blockHint:
      'Si tu bloques cette personne, vous ne vous verrez plus nulle part sur Carnation. Nous ne lui dirons rien.',
    block: 'Bloquer cette personne',
    blocked: 'Personne bloquée',
  },
};
