export const safety = {
  title: 'Privatsphäre & Schutz',
  groups: {
    visibility: 'Was andere sehen',
    chats: 'Chats',
    phone: 'Auf diesem Handy',
    account: 'Dein Konto',
  },
  defaults: {
    title: 'Automatischer Schutz ist an',
    active:
      'Dein Wohnort oder Standort liegt in einem Hochrisikoland. Solange du nichts anderes wählst, verbergen wir deine Entfernung und Follower-Listen, machen deine Fotos unscharf und senden keine Mitteilungen.',
    inactive:
      'In einem Hochrisikoland verbergen wir deine Entfernung und Follower-Listen und machen deine Fotos unscharf, außer du hast das selbst eingestellt.',
  },
  switches: {
    hideDistance: { title: 'Entfernung zeigen', subtitle: 'Nie genauer als 1 km' },
    blurPhotos: { title: 'Fotos unscharf zeigen', subtitle: 'Außer für Leute, denen ich folge' },
    hideFollowLists: {
      title: 'Follower-Listen zeigen',
      subtitle: 'Wem ich folge und wer mir folgt',
    },
    hideOnlineState: { title: 'Online-Status zeigen', subtitle: 'Ein grüner Punkt an meinem Foto' },
    shareReadReceipts: {
      title: 'Lesebestätigungen',
      subtitle: 'Premium-Mitglieder sehen, wann ich lese',
    },
    invisible: { title: 'Unsichtbare Besuche', subtitle: 'Nicht in Besuchslisten erscheinen' },
    isPaused: {
      title: 'Profil pausieren',
      subtitle: 'Verbirgt dich in Suche, Karte und Listen. Chats laufen weiter.',
    },
    showNotificationPreviews: {
      title: 'Vorschau in Mitteilungen',
      subtitle: 'Namen und Nachrichten zeigen',
    },
  },
  lifetimeFootnote:
    'Der Timer gilt für neue Nachrichten in deinen neuen Chats und in bestehenden Chats ohne Timer. Ihr könnt ihn beide im Chat ändern. Schaltest du das aus, bleiben bestehende Chats, wie sie sind.',
  appSwitcherFootnote:
    'Mit PIN, neutralem Symbol oder automatischem Schutz ist der Inhalt der App in der App-Übersicht verborgen.',
  blocked: {
    title: 'Blockierte Mitglieder',
    subtitle: 'Ihr könnt euch weder sehen noch schreiben',
  },
  paused: {
    title: 'Dein Profil ist pausiert',
    message: 'Du bist in Suche, Karte und Listen verborgen. Deine Chats laufen weiter.',
    resume: 'Profil wieder zeigen',
  },
  offer: {
    heading: 'Schütze dieses <em>Handy</em>',
    message:
      'Wer dein Handy an sich nimmt oder durchsucht, findet weniger, wenn du eine PIN, selbstlöschende Nachrichten und ein neutrales Symbol nutzt. Alle drei sind kostenlos.',
    footnote: 'Du kannst das jederzeit unter „Privatsphäre & Schutz“ ändern.',
  },
  pin: {
    title: 'PIN-Sperre',
    subtitle: 'Bei jedem Öffnen der App abfragen',
    change: 'PIN ändern',
    enter: 'Gib deine PIN ein',
    enterCurrent: 'Gib deine aktuelle PIN ein',
    choose: 'Wähle eine PIN',
    chooseMessage:
      'Du brauchst sie zum Öffnen der App und zum Anmelden. Nimm nicht den Code deines Handys.',
    repeat: 'Gib sie noch einmal ein',
    repeatMessage:
      'Eine vergessene PIN zurückzusetzen dauert 7 Tage. Deine anderen Geräte werden abgemeldet.',
    disableMessage: 'Das schaltet die PIN aus und meldet deine anderen Geräte ab.',
    mismatch: 'Die Eingaben stimmen nicht überein. Wähle neu.',
    mustDiffer: 'Wähle andere Ziffern als bei deiner PIN.',
    alreadySet: 'Dein Konto hat schon eine PIN. Gib sie zuerst ein.',
    progress: 'Eingegebene Ziffern: {{digitCount}} von {{total}}',
    deleteDigit: 'Letzte Ziffer löschen',
    delayInSeconds_one: 'Zu viele Fehlversuche. Warte {{count}} Sekunde.',
    delayInSeconds_other: 'Zu viele Fehlversuche. Warte {{count}} Sekunden.',
    delayInMinutes_one: 'Zu viele Fehlversuche. Warte {{count}} Minute.',
    delayInMinutes_other: 'Zu viele Fehlversuche. Warte {{count}} Minuten.',
    delayInHours_one: 'Zu viele Fehlversuche. Warte {{count}} Stunde.',
    delayInHours_other: 'Zu viele Fehlversuche. Warte {{count}} Stunden.',
    results: {
      enable: 'Die PIN-Sperre ist an.',
      change: 'Deine PIN ist geändert. Falls du eine zweite PIN nutzt, leg sie neu fest.',
      disable: 'Die PIN-Sperre ist aus.',
      setDuress: 'Gespeichert.',
      removeDuress: 'Dieses Handy hat jetzt keine zweite PIN.',
    },
  },
  duress: {
    title: 'Zweite PIN',
    heading: 'Wenn man dich zum Entsperren <em>zwingt</em>',
    effect:
      'Gib deine zweite PIN statt der echten ein. Ohne jeden Hinweis meldet die App dich ab, löscht ihre Daten von diesem Handy und zeigt eine neutrale Anmeldeseite. Dein Konto und deine Chats sind noch da, wenn du dich wieder anmeldest.',
    scope:
      'Sie gilt nur auf diesem Handy, bis du dich abmeldest oder deine PIN änderst. Diese Ansicht sieht gleich aus, ob du eine hast oder nicht.',
    warning:
      'Wer zusieht, kann die Abmeldung bemerken, und mancherorts ist es strafbar, bei einer Durchsuchung Daten zu löschen. Nur du kannst einschätzen, was sicherer ist.',
    set: 'Zweite PIN festlegen',
    remove: 'Keine zweite PIN nutzen',
    choose: 'Wähle eine zweite PIN',
    chooseMessage: 'Nimm Ziffern, die du nicht versehentlich eintippst.',
    repeatMessage:
      'Ab jetzt melden dich diese Ziffern ab und löschen die App-Daten von diesem Handy.',
  },
  lock: {
    forgot: 'PIN vergessen?',
    forgotMessage:
      'Melde dich ab, um die App-Daten von diesem Handy zu löschen. Bei der nächsten Anmeldung kannst du die PIN zurücksetzen lassen. Das dauert 7 Tage.',
    resetCancelled:
      'Jemand wollte mit deiner E-Mail die PIN zurücksetzen. Wir haben das abgebrochen. Wenn du das nicht warst, ändere deine E-Mail-Adresse.',
  },
  icon: {
    title: 'App-Symbol',
    message:
      'Wähle, was auf deinem Startbildschirm zu sehen ist. Mit einem neutralen Symbol verrät die Anmeldeseite nicht, wofür die App ist.',
    names: { default: 'Carnation', notes: 'Notizen', calculator: 'Rechner', weather: 'Wetter' },
    iosLimits:
      'Dein iPhone zeigt den Namen Carnation weiterhin unter dem Symbol, in der Suche und in den Einstellungen.',
    androidLimits:
      'Auch der Name auf dem Startbildschirm ändert sich, und die App schließt sich eventuell. Die Handy-Einstellungen und der App-Store zeigen weiterhin Carnation.',
  },
  devices: {
    title: 'Angemeldete Geräte',
    subtitle: 'Sieh, wo du angemeldet bist',
    onlyCurrent: 'Nur dieses Handy',
    summary_one: 'Dieses Handy und {{count}} weiteres Gerät',
    summary_other: 'Dieses Handy und {{count}} weitere Geräte',
    message:
      'Melde ein Gerät ab, das du verloren hast oder nicht kennst. Leg auch eine PIN fest, damit deine E-Mail allein nicht zum erneuten Anmelden reicht.',
    current: 'Dieses Handy',
    unknown: 'Unbekanntes Gerät',
    signedIn: 'Angemeldet: {{date}}',
    lastUsed: 'Zuletzt genutzt: {{date}}',
    signOut: '{{name}} abmelden',
    confirmTitle: '{{name}} abmelden?',
    confirmMessage:
      'Das Gerät verliert sofort den Zugriff auf dein Konto. Was es gespeichert hat, wird bei der nächsten Verbindung gelöscht.',
  },
  email: {
    title: 'E-Mail ändern',
    message:
      'Du meldest dich mit {{email}} an. Zur Bestätigung schicken wir einen Code an die neue Adresse.',
    label: 'Neue E-Mail-Adresse',
    hint: 'Nimm eine, auf die nur du Zugriff hast.',
    codeLabel: 'Bestätigungscode',
    changed: 'Deine E-Mail-Adresse ist geändert.',
  },
};
