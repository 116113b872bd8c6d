export const auth = {
  welcome: {
    title: 'Trouve ta bande,\nici et ailleurs',
    message:
      'Amitiés, groupes et événements pour les hommes gays, bi et queer et les personnes non binaires.',
    continue: 'Continuer par e-mail',
    adultsOnly: 'Réservé aux 18 ans et plus',
    terms: 'Conditions',
    privacy: 'Confidentialité',
  },
  email: {
    title: 'Quel est ton <em>e-mail</em> ?',
    message:
      'Nous t’enverrons un code pour te connecter ou t’inscrire. Aucun mot de passe à retenir.',
    neutralTitle: 'Connexion',
    neutralMessage: 'Saisis ton adresse e-mail et nous t’enverrons un code.',
    label: 'Adresse e-mail',
    placeholder: 'nom@example.com',
    privacy: 'Les autres membres ne voient jamais ton adresse, et nos e-mails sont discrets.',
    submit: 'Envoyer le code',
  },
  code: {
    title: 'Saisis ton <em>code</em>',
    message: 'Nous avons envoyé 6 chiffres à <email/>. Ils sont valables 10 minutes.',
    label: 'Code de connexion',
    resendCountdown: 'Nouveau code dans {{time}}',
    resend: 'Renvoyer un code',
    resent: 'Nous t’avons envoyé un nouveau code.',
  },
  pin: {
    message: 'Ce compte est protégé par un PIN.',
    codeExpired: 'Ton code a expiré. Reviens en arrière pour en demander un autre.',
    resetTitle: 'Réinitialiser ton PIN ?',
    resetMessage:
      'Pour protéger ton compte, cela prend 7 jours. Ensuite, un code suffira pour te connecter. Saisir le bon PIN annule la réinitialisation.',
    resetAction: 'Réinitialiser',
    resetPending:
      'Une réinitialisation a été demandée. Tu pourras te connecter sans PIN à partir de cette date : {{time}}. Saisir le bon PIN l’annule.',
  },
  signOut: 'Se déconnecter',
};
