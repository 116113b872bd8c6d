export const chat = {
  title: 'Chats',
  empty: {
    title: 'Noch keine Chats',
    message:
      'Öffne ein Profil und tippe auf „Nachricht“, um Hallo zu sagen. Chatten ist immer kostenlos.',
  },
  underReview: {
    title: 'Chats gibt es nach der Prüfung',
    message: 'Du kannst Mitgliedern schreiben, sobald dein Profil freigegeben ist.',
  },
  names: {
    unavailable: 'Nicht verfügbar',
    deleted: 'Gelöschtes Mitglied',
    withheld: 'dieses Mitglied',
  },
  closed: {
    unavailable: 'Dieser Chat ist nicht verfügbar',
    unavailableHint:
      'Wenn hier etwas passiert ist, das wir wissen sollten, kannst du es trotzdem melden.',
    deleted: 'Dieses Mitglied hat das Konto gelöscht. Du kannst nicht mehr antworten.',
  },
  preview: {
    none: 'Keine Nachrichten',
    own: 'Du: {{text}}',
    draft: 'Entwurf: {{text}}',
    pending: 'Ausstehend: {{text}}',
    failed: 'Nicht gesendet: {{text}}',
  },
  rowLabel: '{{name}}, {{preview}}',
  unreadRowLabel_one: '{{name}}, {{count}} ungelesene Nachricht, {{preview}}',
  unreadRowLabel_other: '{{name}}, {{count}} ungelesene Nachrichten, {{preview}}',
  start: {
    title: 'Sag Hallo',
    message:
      'Lernt euch in Ruhe kennen. Behalte Adresse und Geld für dich, und trefft euch zuerst an einem öffentlichen Ort.',
  },
  offline: 'Du bist offline. Nachrichten werden später gesendet.',
  rateLimited: 'Du schreibst gerade sehr schnell. Wir senden diese Nachricht gleich.',
  jumpToLatest: 'Zur neuesten Nachricht',
  composer: {
    placeholder: 'Nachricht',
    send: 'Senden',
    addPhoto: 'Foto hinzufügen',
    removePhoto: 'Foto entfernen',
    attachedPhoto: 'Foto zum Senden',
    tooLong:
      'Eine Nachricht darf bis zu {{limit}} Zeichen haben. Kürze sie oder sende sie in Teilen.',
    notSaved:
      'Wir konnten die Nachricht nicht auf deinem Handy speichern. Gib Speicher frei und versuch es noch einmal.',
  },
  message: {
    ownLabel: 'Optionen für deine Nachricht',
    receivedLabel: 'Optionen für die erhaltene Nachricht',
    unsent: 'Nachricht zurückgezogen',
    erased: 'Nachricht gelöscht',
    coveredPhoto: 'Foto von einer neuen Person',
    coveredPhotoHint: 'Zum Ansehen tippen',
    openPhoto: 'Foto öffnen',
    copy: 'Kopieren',
    copied: 'Kopiert',
    report: 'Nachricht melden',
    retry: 'Erneut senden',
  },
  status: {
    pending: 'Ausstehend',
    failed: 'Nicht gesendet',
    read: 'Gelesen',
    disappearing: 'Selbstlöschend',
  },
  failures: {
    spam: 'Du hast denselben Text in der letzten Stunde an {{limit}} neue Chats geschickt. Schreib etwas anderes oder versuch es später.',
    conversation_unavailable: 'Dieser Chat ist nicht verfügbar.',
    photo_unavailable:
      'Wir konnten das Foto nicht senden. Versuch es noch einmal oder wähle es neu aus.',
  },
  unsend: {
    action: 'Zurückziehen',
    title: 'Nachricht zurückziehen?',
    message: 'Sie wird für euch beide entfernt. Vielleicht wurde sie schon gesehen.',
  },
  clear: {
    action: 'Chat leeren',
    title: 'Diesen Chat leeren?',
    message:
      'Die Nachrichten werden von all deinen Geräten entfernt. Die andere Person behält ihre Kopie.',
  },
  menu: { viewProfile: 'Profil ansehen', report: 'Melden', block: 'Blockieren' },
  lifetime: {
    title: 'Selbstlöschende Nachrichten',
    footnote:
      'Das gilt für neue Nachrichten von euch beiden, und ihr könnt es beide ändern. Es verhindert nicht, dass jemand eine Nachricht kopiert oder abfotografiert.',
    options: { hours0: 'Aus', hours24: '24 Stunden', hours168: '7 Tage' },
    banners: {
      hours24: 'Neue Nachrichten verschwinden nach 24 Stunden.',
      hours168: 'Neue Nachrichten verschwinden nach 7 Tagen.',
    },
  },
};
