export const auth = {
  welcome: {
    title: 'Finde deine Leute,\nhier und überall',
    message:
      'Freundschaften, Gruppen und Events für schwule, bi und queere Männer und nichtbinäre Menschen.',
    continue: 'Weiter mit E-Mail',
    adultsOnly: 'Für Erwachsene ab 18',
    terms: 'Bedingungen',
    privacy: 'Datenschutz',
  },
  email: {
    title: 'Gib deine <em>E-Mail</em> ein',
    message: 'Wir schicken dir einen Code zum Anmelden oder Registrieren. Ganz ohne Passwort.',
    neutralTitle: 'Anmelden',
    neutralMessage: 'Gib deine E-Mail-Adresse ein und wir schicken dir einen Code.',
    label: 'E-Mail-Adresse',
    placeholder: 'name@example.com',
    privacy: 'Andere Mitglieder sehen deine Adresse nie, und unsere E-Mails sind diskret.',
    submit: 'Code senden',
  },
  code: {
    title: 'Gib deinen <em>Code</em> ein',
    message: 'Wir haben 6 Ziffern an <email/> geschickt. Sie gelten 10 Minuten.',
    label: 'Anmeldecode',
    resendCountdown: 'Neuer Code in {{time}}',
    resend: 'Neuen Code senden',
    resent: 'Wir haben dir einen neuen Code geschickt.',
  },
  pin: {
    message: 'Dieses Konto ist mit einer PIN geschützt.',
    codeExpired: 'Dein Code ist abgelaufen. Geh zurück und fordere einen neuen an.',
    resetTitle: 'PIN zurücksetzen?',
    resetMessage:
      'Zum Schutz deines Kontos dauert das 7 Tage. Danach reicht ein Code zum Anmelden. Die Eingabe der richtigen PIN bricht das Zurücksetzen ab.',
    resetAction: 'Zurücksetzen starten',
    resetPending:
      'Das Zurücksetzen wurde angefordert. Ab {{time}} kannst du dich ohne PIN anmelden. Die Eingabe der richtigen PIN bricht es ab.',
  },
  signOut: 'Abmelden',
};
