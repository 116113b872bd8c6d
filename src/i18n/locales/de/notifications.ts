export const notifications = {
  title: 'Mitteilungen',
  markAllRead: 'Alle als gelesen markieren',
  unread: 'Ungelesen',
  empty: {
    title: 'Du bist auf dem Laufenden',
    message: 'Hier erscheinen neue Nachrichten, Einladungen, Follower und Kommentare.',
  },
  discreet: {
    message: 'Du hast eine neue Nachricht',
    invite: 'Du hast eine neue Einladung',
    follow: 'Jemand folgt dir jetzt',
    comment: 'Du hast einen neuen Kommentar',
    event_updated: 'Ein Event hat sich geändert',
    event_cancelled: 'Ein Event wurde abgesagt',
    profile_approved: 'Dein Profil ist freigegeben',
    profile_rejected: 'Dein Profil braucht eine Änderung',
    photo_approved: 'Dein Foto ist freigegeben',
    photo_rejected: 'Dein Foto wurde nicht freigegeben',
    report_handled: 'Deine Meldung wurde bearbeitet',
    urgent_report: 'Eine dringende Meldung wartet auf dich',
    queue_waiting: 'Es gibt etwas für dich zu prüfen',
  },
  named: {
    message: '{{name}} hat dir geschrieben',
    invite: '{{name}} hat dich zu einem Event eingeladen',
    follow: '{{name}} folgt dir jetzt',
    comment: '{{name}} hat deinen Beitrag kommentiert',
  },
  reportThanks: 'Die Moderation hat es geprüft. Danke für deinen Hinweis.',
  permission: {
    title: 'Mitteilungen sind aus',
    message:
      'Dieses Handy benachrichtigt dich nicht. Für E-Mails gelten weiter deine Einstellungen.',
    action: 'Handy-Einstellungen öffnen',
  },
  settings: {
    title: 'Mitteilungen',
    heading: 'Mitteilung bei',
    channels: { push: 'Push', email: 'E-Mail' },
    switchLabel: '{{type}}: {{channel}}',
    types: {
      message: 'Nachrichten',
      invite: 'Einladungen',
      follow: 'Neue Follower',
      comment: 'Kommentare',
      event: 'Geänderte Events',
      account: 'Prüfungen und Meldungen',
      moderation: 'Offene Fälle der Moderation',
    },
    footnote:
      'E-Mails enthalten nie Namen oder Nachrichten, und wir senden nur eine, wenn du die Mitteilung nicht innerhalb von zwei Minuten öffnest. Bei geschlossener App können sich Push-Mitteilungen verspäten, manchmal um Stunden.',
    previews: 'Vorschau zeigen',
    previewsHint:
      'Namen und Nachrichten erscheinen in Push-Mitteilungen. Alle in der Nähe deines Handys könnten sie lesen.',
    protected:
      'Zu deinem Schutz sind Mitteilungen zunächst aus, weil dein Wohnort oder deine aktuelle Stadt in einem Hochrisikoland liegt. Schalte nur ein, was andere gefahrlos sehen dürfen.',
  },
};
