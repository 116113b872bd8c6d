export const onboarding = {
  progress: 'Schritt {{stepNumber}} von {{stepCount}}',
  submit: 'Zur Prüfung senden',
  readRights: 'Rechte nach Land',
  name: {
    title: 'Wie <em>heißt</em> du?',
    message: 'Diesen Namen sehen andere Mitglieder. Ein Vorname oder Spitzname reicht.',
  },
  birthDate: {
    title: 'Wann hast du <em>Geburtstag</em>?',
    message:
      'Carnation ist für Erwachsene. Andere sehen nur dein Alter. Nach der Freigabe lässt sich das Datum nicht mehr ändern.',
  },
  identity: {
    title: 'Was passt zu <em>dir</em>?',
    message:
      'Wähle die Identität, die heute am besten passt. Sie steht in deinem Profil, und du kannst sie jederzeit ändern.',
  },
  city: {
    title: 'Wo ist dein <em>Zuhause</em>?',
    message: 'Zum Start zeigen wir dir Leute, Gruppen und Events von dort.',
    hint: 'Nicht in der Liste? Wähle die nächste größere Stadt.',
    privacy:
      'Wo Queersein gefährlich sein kann, machen wir deine Fotos von Anfang an unscharf und verbergen deine Entfernung.',
  },
  photo: {
    title: 'Jetzt ein Foto von <em>dir</em>',
    message: 'Die Moderation prüft jedes Profil, bevor es erscheint.',
    add: 'Dein Foto hinzufügen',
    change: 'Dein Foto ändern',
    choose: 'Foto wählen',
    chooseAnother: 'Anderes Foto wählen',
    guidelines: {
      alone: 'Nur du',
      light: 'Gutes Licht',
      noGroups: 'Keine Gruppen',
      noSunglasses: 'Augen frei',
    },
  },
  consent: {
    title: 'Fast <em>geschafft</em>',
    message: 'Der Standort ist freiwillig. Die beiden Häkchen unten brauchst du zum Mitmachen.',
    hasAcceptedTerms: 'Ich akzeptiere die Nutzungsbedingungen und die Community-Regeln.',
    hasConsentedToProcessing:
      'Ich willige ein, dass Carnation meine sexuelle Orientierung oder Geschlechtsidentität speichert und anderen Mitgliedern zeigt. Ich kann das widerrufen, indem ich mein Konto lösche.',
    missing: 'Setz beide Häkchen, um mitzumachen.',
    documents: {
      terms: 'Nutzungsbedingungen',
      rules: 'Community-Regeln',
      privacy: 'Datenschutzhinweise',
    },
  },
  location: {
    allow: 'Standort erlauben',
    undetermined: {
      title: 'Sieh, wer in der Nähe ist',
      message: 'Wir speichern nur ein Gebiet von etwa 1 km, nie deine genaue Position.',
    },
    granted: {
      title: 'Standort ist an',
      message:
        'Wir speichern nur ein Gebiet von etwa 1 km. Auf der Karte bist du nur, wenn du es willst.',
    },
    denied: {
      title: 'Standort ist aus',
      message: 'Kein Problem. Wir nehmen stattdessen deinen Wohnort.',
    },
    blocked: {
      title: 'Standort ist aus',
      message:
        'Wir nehmen stattdessen deinen Wohnort. Du kannst den Standort in den Handy-Einstellungen erlauben.',
    },
  },
  pending: {
    title: 'Dein Profil wird <em>geprüft</em>',
    message: 'Schön, dass du da bist. Die Moderation prüft jedes neue Profil von Hand.',
    hidden: {
      title: 'Mitglieder sehen dich noch nicht',
      message: 'Vorerst sieht nur die Moderation dein Profil.',
    },
    browse: {
      title: 'Schau dich um',
      message: 'Stöbere in Beiträgen, Profilen, Gruppen und Events.',
    },
    approval: {
      title: 'Dann mach mit',
      message: 'Nach der Freigabe kannst du chatten, posten und folgen.',
    },
    dismiss: 'Jetzt umschauen',
  },
  approved: {
    title: 'Willkommen bei Carnation',
    message: 'Dein Profil ist freigegeben. Du kannst jetzt chatten, posten und folgen.',
  },
  rejected: {
    title: '<em>Noch</em> nicht freigegeben',
    reason: 'Das sagt die Moderation',
    message:
      'Korrigiere bei Bedarf deine Angaben und sende dann ein neues Foto. Wir prüfen es erneut.',
    editProfile: 'Profil korrigieren',
  },
  signOut: {
    title: 'Abmelden?',
    message: 'Du kannst dich mit deiner E-Mail-Adresse wieder anmelden.',
    draftMessage: 'Deine bisherigen Eingaben werden nicht gespeichert.',
  },
  banner: {
    pending: {
      title: 'Wir prüfen dein Profil',
      message: 'Schau dich solange um. Nach der Freigabe kannst du chatten, posten und folgen.',
    },
    hidden: {
      title: 'Dein Profil ist vorerst verborgen',
      message:
        'Es wurde gemeldet, und die Moderation sieht es sich an. Du kannst deine Chats fortsetzen, aber keine neuen beginnen.',
    },
  },
};
