export const reports = {
  titles: {
    user: 'Mitglied melden',
    photo: 'Foto melden',
    post: 'Beitrag melden',
    comment: 'Kommentar melden',
    message: 'Nachricht melden',
    group: 'Gruppe melden',
    page: 'Seite melden',
    event: 'Event melden',
  },
  introduction: 'Was ist los? Nur unsere Moderation sieht, von wem eine Meldung kommt.',
  reasonLabel: 'Grund',
  reasons: {
    fake_profile: 'Fake-Profil oder fremde Identität',
    underage: 'Person unter 18',
    harassment: 'Belästigung oder Drohungen',
    hate: 'Hassrede',
    outing: 'Outing oder Bloßstellung',
    blackmail: 'Erpressung oder Nötigung',
    sexual_content: 'Unerwünschte sexuelle Inhalte',
    spam: 'Spam oder Betrug',
    other: 'Etwas anderes',
  },
  noteLabel: 'Erzähl uns mehr (optional)',
  evidenceHint:
    'Die Moderation erhält eine Kopie von dem, was du meldest, auch wenn es später geändert oder gelöscht wird.',
  messageEvidenceHint:
    'Die Moderation erhält eine Kopie dieser Nachricht. Ist der Chat nicht mehr verfügbar, erhält sie auch bis zu 10 frühere Nachrichten dieser Person, aber keine von dir.',
  submit: 'Meldung senden',
  sent: {
    title: 'Meldung gesendet',
    message:
      'Danke, dass du auf die Community achtest. Wir sagen dir Bescheid, wenn die Moderation den Fall bearbeitet hat.',
    urgent:
      'Das prüfen wir zuerst. Ist gerade jemand in Gefahr, wende dich an eine Vertrauensperson oder eine LGBTQ+-Organisation vor Ort.',
    blackmail:
      'Das prüfen wir zuerst. Es ist nicht deine Schuld. Wer zahlt, wird meist weiter erpresst. Bewahre die Nachrichten auf und sprich mit einer Vertrauensperson oder einer LGBTQ+-Organisation vor Ort.',
    blockHint:
      'Wenn du dieses Mitglied blockierst, seht ihr euch nirgends mehr auf Carnation. Wir sagen der Person nichts davon.',
    block: 'Mitglied blockieren',
    blocked: 'Mitglied blockiert',
  },
};
