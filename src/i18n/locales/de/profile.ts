export const profile = {
  openSettings: 'Einstellungen öffnen',
  location: {
    denied: 'Erlaube Carnation in den Handy-Einstellungen den Zugriff auf deinen Standort.',
    unavailable:
      'Wir konnten deine Position nicht finden. Prüfe, ob der Standort eingeschaltet ist, und versuch es noch einmal.',
  },
  fields: {
    displayName: 'Anzeigename',
    birthDate: 'Geburtsdatum',
    birthDatePlaceholder: 'Datum wählen',
    ageHint: 'In deinem Profil steht dann, dass du {{age}} bist.',
    identity: 'Identität',
    homeCity: 'Wohnort',
    homeCityHint:
      'Du kannst ihn auf die Stadt ändern, in der dein Handy ist. Für jede andere brauchst du Premium.',
    pronouns: 'Pronomen',
    pronounsPlaceholder: 'Zum Beispiel er/ihm oder they/them',
    bio: 'Über dich',
    bioPlaceholder: 'Was sollen andere über dich wissen?',
  },
  faceCheck: {
    checking: 'Dein Foto wird auf diesem Handy geprüft …',
    oneFace: 'Ein Gesicht gefunden. Sieht gut aus.',
    noFace:
      'Wir sehen auf diesem Foto kein Gesicht. Bitte lade ein scharfes, gut beleuchtetes Foto deines Gesichts hoch.',
    severalFaces:
      'Auf diesem Foto ist mehr als eine Person. Bitte lade ein Foto mit nur einem Gesicht hoch: deinem.',
    failed: 'Wir konnten dieses Foto nicht prüfen. Versuch es noch einmal oder wähle ein anderes.',
  },
  protection: {
    title: 'Mehr Privatsphäre, wo du bist',
    message:
      'Solange du nichts anderes wählst, sind deine Fotos unscharf für Leute, denen du nicht folgst, deine Entfernung und Follower-Listen sind verborgen, und wir senden keine Mitteilungen per Push oder E-Mail.',
    review: 'Privatsphäre prüfen',
  },
  preview: 'Vorschau',
  edit: { title: 'Profil bearbeiten', saved: 'Profil gespeichert.' },
  completion: {
    label: 'Dein Profil ist zu {{percent}} % fertig',
    photo: 'Füge ein scharfes Foto deines Gesichts hinzu.',
    bio: 'Schreib ein paar Worte über dich.',
    interests: 'Ergänze Interessen, damit es Gesprächsstoff gibt.',
    pronouns: 'Ergänze deine Pronomen.',
  },
  links: {
    visitors: 'Sieh, wer dein Profil besucht hat',
    premiumOffer: 'Mehr Fotos, mehr Filter, keine Werbung',
    premiumUntil: 'Aktiv bis {{date}}',
  },
  interests: {
    label: 'Interessen',
    hint: '{{selectedCount}} von {{limit}} gewählt',
    draft: 'Eigenes Interesse',
    add: 'Hinzufügen',
    suggestions: {
      travel: 'Reisen',
      cooking: 'Kochen',
      film: 'Film',
      music: 'Musik',
      books: 'Bücher',
      running: 'Laufen',
      hiking: 'Wandern',
      gaming: 'Gaming',
      art: 'Kunst',
      dancing: 'Tanzen',
      drag: 'Drag',
      volunteering: 'Ehrenamt',
    },
  },
  photos: {
    title: 'Fotos',
    hint: 'Tippe auf ein Foto für Optionen, oder halte und ziehe es. Änderungen an Fotos werden sofort gespeichert.',
    freeHint:
      'Tippe auf dein Foto, um es zu ersetzen. Mit Premium kannst du bis zu {{limit}} zeigen.',
    saving: 'Deine Fotos werden gespeichert',
    tile: 'Foto {{position}}, {{state}}',
    add: 'Foto {{position}} hinzufügen',
    menuTitle: 'Foto {{position}}',
    replace: 'Foto ersetzen',
    makePrimary: 'Als Hauptfoto nutzen',
    moveEarlier: 'Nach vorn',
    moveLater: 'Nach hinten',
    delete: 'Foto löschen',
    deleteReplacement: 'Löschen und bisheriges behalten',
    confirmDelete: {
      title: 'Dieses Foto löschen?',
      message: 'Das lässt sich nicht rückgängig machen.',
    },
    states: {
      primary: 'Hauptfoto',
      pending: 'In Prüfung',
      rejected: 'Abgelehnt',
      hidden: 'Verborgen',
      visible: 'Freigegeben',
    },
    notPrimary: {
      noFace:
        'Damit würde Foto {{position}} dein Hauptfoto, und wir sehen darauf kein Gesicht. Setz ein Foto deines Gesichts an die erste Stelle.',
      severalFaces:
        'Damit würde Foto {{position}} dein Hauptfoto, und es zeigt mehr als eine Person. Setz ein Foto nur von dir an die erste Stelle.',
      failed:
        'Wir konnten Foto {{position}} nicht auf ein Gesicht prüfen. Prüfe deine Verbindung und versuch es noch einmal.',
    },
    notes: {
      rejected: 'Foto {{position}} wurde nicht freigegeben',
      rejectedWithoutReason: 'Ersetze es durch ein anderes.',
      reported:
        'Foto {{position}} wurde gemeldet. Es bleibt verborgen, bis die Moderation es geprüft hat.',
      replacement:
        'Dein neues Foto {{position}} wird geprüft. Bis zur Freigabe bleibt das bisherige sichtbar.',
      expired:
        'Nur dein Hauptfoto ist sichtbar. Die anderen bleiben gespeichert und kommen mit Premium zurück.',
      renew: 'Premium ansehen',
    },
  },
  picker: { title: 'Foto hinzufügen', gallery: 'Aus Galerie wählen', camera: 'Foto aufnehmen' },
};
