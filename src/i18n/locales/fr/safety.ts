export const safety = {
  title: 'Vie privée et sécurité',
  groups: {
    visibility: 'Ce que voient les autres',
    chats: 'Messages',
    phone: 'Sur ce téléphone',
    account: 'Ton compte',
  },
  defaults: {
    title: 'Protection automatique activée',
    active:
      'Tu vis ou te trouves dans un pays à haut risque. Sauf choix contraire de ta part, nous masquons ta distance et tes listes d’abonnés et de suivis, floutons tes photos et n’envoyons aucune notification.',
    inactive:
      'Dans un pays à haut risque, nous masquons ta distance et tes listes d’abonnés et de suivis et floutons tes photos, sauf si tu as réglé ces options toi-même.',
  },
  switches: {
    hideDistance: { title: 'Afficher ma distance', subtitle: 'Jamais plus précise que 1 km' },
    blurPhotos: { title: 'Flouter mes photos', subtitle: 'Sauf pour mes suivis' },
    hideFollowLists: { title: 'Afficher mes listes', subtitle: 'Mes abonnés et mes suivis' },
    hideOnlineState: {
      title: 'Afficher si je suis en ligne',
      subtitle: 'Un point vert sur ma photo',
    },
    shareReadReceipts: {
      title: 'Confirmations de lecture',
      subtitle: 'Les membres Premium voient quand je lis',
    },
    invisible: {
      title: 'Visites invisibles',
      subtitle: 'Ne pas figurer dans les listes de visites',
    },
    isPaused: {
      title: 'Mettre mon profil en pause',
      subtitle:
        'Te masque dans la recherche, la carte et les listes. Les conversations continuent.',
    },
    showNotificationPreviews: {
      title: 'Aperçus des notifications',
      subtitle: 'Afficher les noms et les messages',
    },
  },
  lifetimeFootnote:
    'Le délai s’applique aux nouveaux messages de tes nouvelles conversations, et de celles qui n’en ont pas encore. Chaque personne peut le modifier dans la conversation. Le désactiver ne change rien aux conversations existantes.',
  appSwitcherFootnote:
    'Avec un PIN, une icône neutre ou la protection automatique, le contenu de l’app est masqué dans le sélecteur d’apps.',
  blocked: { title: 'Membres bloqués', subtitle: 'Vous ne pouvez ni vous voir ni vous écrire' },
  paused: {
    title: 'Ton profil est en pause',
    message:
      'Tu n’apparais ni dans la recherche, ni sur la carte, ni dans les listes. Tes conversations continuent.',
    resume: 'Réafficher mon profil',
  },
  offer: {
    heading: 'Protège ce <em>téléphone</em>',
    message:
      'Si quelqu’un prend ou fouille ton téléphone, un PIN, des messages éphémères et une icône neutre lui en laissent moins à trouver. Les trois sont gratuits.',
    footnote: 'Tu peux les modifier à tout moment dans Vie privée et sécurité.',
  },
  pin: {
    title: 'Verrouillage par PIN',
    subtitle: 'Le demander à chaque ouverture',
    change: 'Changer de PIN',
    enter: 'Saisis ton PIN',
    enterCurrent: 'Saisis ton PIN actuel',
    choose: 'Choisis un PIN',
    chooseMessage:
      'Il te servira à ouvrir l’app et à te connecter. Ne réutilise pas le code de ton téléphone.',
    repeat: 'Saisis-le de nouveau',
    repeatMessage:
      'Réinitialiser un PIN oublié prend 7 jours. Tes autres appareils seront déconnectés.',
    disableMessage: 'Cela désactive le PIN et déconnecte tes autres appareils.',
    mismatch: 'Les deux ne correspondent pas. Recommence.',
    mustDiffer: 'Choisis des chiffres différents de ton PIN.',
    alreadySet: 'Ton compte a déjà un PIN. Saisis-le d’abord.',
    progress: 'Chiffres saisis : {{digitCount}} sur {{total}}',
    deleteDigit: 'Effacer le dernier chiffre',
    delayInSeconds_one: 'Trop d’essais. Attends {{count}} seconde.',
    delayInSeconds_many: 'Trop d’essais. Attends {{count}} de secondes.',
    delayInSeconds_other: 'Trop d’essais. Attends {{count}} secondes.',
    delayInMinutes_one: 'Trop d’essais. Attends {{count}} minute.',
    delayInMinutes_many: 'Trop d’essais. Attends {{count}} de minutes.',
    delayInMinutes_other: 'Trop d’essais. Attends {{count}} minutes.',
    delayInHours_one: 'Trop d’essais. Attends {{count}} heure.',
    delayInHours_many: 'Trop d’essais. Attends {{count}} d’heures.',
    delayInHours_other: 'Trop d’essais. Attends {{count}} heures.',
    results: {
      enable: 'Verrouillage par PIN activé.',
      change: 'Ton PIN a été changé. Si tu utilises un second PIN, redéfinis-le.',
      disable: 'Verrouillage par PIN désactivé.',
      setDuress: 'Enregistré.',
      removeDuress: 'Ce téléphone est maintenant sans second PIN.',
    },
  },
  duress: {
    title: 'Second PIN',
    heading: 'Si on te <em>force</em> à déverrouiller',
    effect:
      'Saisis ton second PIN à la place du vrai. Sans aucun message, l’app te déconnecte, efface ses données de ce téléphone et affiche un écran de connexion neutre. Tu retrouveras ton compte et tes conversations en te reconnectant.',
    scope:
      'Il ne fonctionne que sur ce téléphone, jusqu’à ta déconnexion ou un changement de PIN. Cet écran est identique, que tu en aies un ou non.',
    warning:
      'Une personne qui regarde peut remarquer la déconnexion, et effacer des données pendant une fouille est une infraction dans certains endroits. Il n’y a que toi pour juger de ce qui est le plus sûr.',
    set: 'Définir un second PIN',
    remove: 'Aucun second PIN',
    choose: 'Choisis un second PIN',
    chooseMessage: 'Choisis des chiffres que tu ne taperas pas par erreur.',
    repeatMessage:
      'Désormais, ces chiffres te déconnectent et effacent les données de l’app sur ce téléphone.',
  },
  lock: {
    forgot: 'PIN oublié ?',
    forgotMessage:
      'Déconnecte-toi pour effacer les données de l’app sur ce téléphone. À ta prochaine connexion, tu pourras demander la réinitialisation du PIN, qui prend 7 jours.',
    resetCancelled:
      'Quelqu’un a utilisé ton e-mail pour demander la réinitialisation du PIN. Nous l’avons annulée. Si ce n’était pas toi, change d’adresse e-mail.',
  },
  icon: {
    title: 'Icône de l’app',
    message:
      'Choisis ce qui s’affiche sur ton écran d’accueil. Avec une icône neutre, l’écran de connexion ne dit pas à quoi sert l’app.',
    names: { default: 'Carnation', notes: 'Notes', calculator: 'Calculatrice', weather: 'Météo' },
    iosLimits:
      'Ton iPhone affiche toujours le nom Carnation sous l’icône, dans la recherche et dans Réglages.',
    androidLimits:
      'Le nom change aussi sur ton écran d’accueil, et l’app peut se fermer. Les paramètres du téléphone et le store affichent toujours Carnation.',
  },
  devices: {
    title: 'Appareils connectés',
    subtitle: 'Vois où ton compte est ouvert',
    onlyCurrent: 'Seulement ce téléphone',
    summary_one: 'Ce téléphone et {{count}} autre appareil',
    summary_many: 'Ce téléphone et {{count}} d’autres appareils',
    summary_other: 'Ce téléphone et {{count}} autres appareils',
    message:
      'Déconnecte un appareil que tu as perdu ou ne reconnais pas. Définis aussi un PIN, pour que ton e-mail ne suffise pas à le reconnecter.',
    current: 'Ce téléphone',
    unknown: 'Appareil inconnu',
    signedIn: 'Connexion : {{date}}',
    lastUsed: 'Dernière utilisation : {{date}}',
    signOut: 'Déconnecter {{name}}',
    confirmTitle: 'Déconnecter {{name}} ?',
    confirmMessage:
      'Il perd aussitôt l’accès à ton compte. Ce qu’il a enregistré sera effacé à son prochain accès au réseau.',
  },
  email: {
    title: 'Changer d’e-mail',
    message:
      'Tu te connectes avec {{email}}. Nous enverrons un code à la nouvelle adresse pour la confirmer.',
    label: 'Nouvelle adresse e-mail',
    hint: 'Choisis-en une que personne d’autre ne peut ouvrir.',
    codeLabel: 'Code de confirmation',
    changed: 'Ton adresse e-mail a été changée.',
  },
};
