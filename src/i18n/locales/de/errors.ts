export const errors = {
  unknown: 'Etwas ist schiefgelaufen. Bitte versuch es noch einmal.',
  connectionFailed:
    'Wir bekommen gerade keine Verbindung. Prüfe dein Internet und versuch es noch einmal.',
  codes: {
    offline: 'Du bist offline. Versuch es noch einmal, wenn du verbunden bist.',
    unreachable:
      'Carnation ist gerade nicht erreichbar. Prüfe deine Verbindung und versuch es noch einmal.',
    cancelled: 'Du wurdest abgemeldet.',
    invalid_input: 'Einige Eingaben sind ungültig. Bitte prüfe sie und versuch es noch einmal.',
    invalid_image: 'Wir konnten das Foto nicht lesen. Bitte wähle ein anderes.',
    nonexistent_local_time:
      'An einem dieser Termine wird die Uhr vorgestellt, daher gibt es diese Startzeit nicht. Wähle eine andere.',
    venue_outside_city:
      'Dieser Punkt ist zu weit von der Stadt entfernt. Setz ihn näher heran oder wähle eine andere Stadt.',
    underage: 'Für Carnation musst du mindestens 18 sein.',
    unauthenticated: 'Du wurdest abgemeldet. Bitte melde dich wieder an.',
    invalid_code: 'Code ungültig. Prüfe die Ziffern oder fordere einen neuen an.',
    pin_required: 'Gib deine PIN ein, um fortzufahren.',
    invalid_pin: 'Falsche PIN. Versuch es noch einmal.',
    pin_locked: 'Zu viele Fehlversuche. Bitte versuch es später.',
    email_unavailable: 'Diese Adresse kann nicht verwendet werden. Bitte wähle eine andere.',
    forbidden: 'Dafür fehlt dir die Berechtigung.',
    onboarding_required: 'Vervollständige zuerst dein Profil.',
    profile_under_review: 'Dein Profil wird geprüft. Das geht, sobald es freigegeben ist.',
    profile_rejected:
      'Dein Profil wurde nicht freigegeben. Passe es an, dann prüfen wir es erneut.',
    outside_own_city: 'Dieser Punkt ist zu weit von deiner Stadt entfernt. Wähle einen näheren.',
    profile_paused:
      'Dein Profil ist pausiert. Aktiviere es unter „Privatsphäre & Schutz“, um auf der Karte zu erscheinen.',
    profile_hidden:
      'Dein Profil ist verborgen, während wir Meldungen prüfen. Deshalb geht das noch nicht.',
    account_banned: 'Dieses Konto wurde gesperrt.',
    moderator_required: 'Das kann nur die Moderation.',
    host_required: 'Das kann nur, wer das Event veranstaltet.',
    follower_required: 'Du kannst nur Follower einladen.',
    event_ended: 'Dieses Event ist vorbei.',
    event_cancelled: 'Dieses Event wurde abgesagt.',
    premium_required: 'Das gehört zu Premium.',
    owner_required: 'Das kann nur die Leitung.',
    membership_required: 'Tritt zuerst der Gruppe bei.',
    removed_from_group:
      'Du wurdest aus dieser Gruppe entfernt und kannst ihr weder beitreten noch darin schreiben.',
    owner_cannot_leave:
      'Übergib die Leitung an ein anderes Mitglied, bevor du gehst, oder lösche die Gruppe.',
    support_category_locked:
      'Eine Selbsthilfegruppe bleibt eine, damit ihre Mitglieder geschützt bleiben.',
    birth_date_locked:
      'Nach der Freigabe deines Profils lässt sich dein Geburtsdatum nicht mehr ändern.',
    not_found: 'Das ist nicht verfügbar.',
    already_answered: 'Du hast die heutige Challenge schon beantwortet.',
    challenge_has_entries:
      'Diese Challenge wurde schon beantwortet und lässt sich nicht mehr ändern.',
    challenge_closed: 'Diese Challenge ist vorbei. Eine neue wartet auf dich.',
    conflict: 'Inzwischen hat sich etwas geändert. Lade neu und versuch es noch einmal.',
    already_decided: 'Jemand anderes aus der Moderation hat das schon entschieden.',
    review_outdated:
      'Das hat sich während deiner Prüfung geändert. Bitte sieh es dir noch einmal an.',
    already_appealed: 'Du hast gegen diese Sperre schon Einspruch eingelegt.',
    photo_limit_reached:
      'Ein Profil fasst bis zu 9 Fotos. Lösche oder ersetze eins, um ein neues hinzuzufügen.',
    last_photo_required: 'Dein Profil braucht dieses Foto. Du kannst es aber ersetzen.',
    billing_unavailable:
      'Premium lässt sich gerade nicht kaufen. Bitte schau später wieder vorbei.',
    receipt_refused: 'Der Store hat diesen Kauf nicht bestätigt.',
    receipt_expired: 'Dieses Abo ist abgelaufen.',
    receipt_in_use: 'Dieses Abo gehört zu einem anderen Konto.',
    payment_pending: 'Der Store wartet noch auf deine Zahlung.',
    store_unreachable: 'Der Store ist gerade nicht erreichbar. Bitte versuch es noch einmal.',
    payload_too_large: 'Das ist zu viel auf einmal. Bitte kürze es.',
    upload_too_large: 'Das Foto ist zu groß. Erlaubt sind 25 MB und 120 Megapixel.',
    unsupported_media_type:
      'Diesen Dateityp können wir nicht verwenden. Bitte wähle ein JPEG- oder PNG-Foto.',
    rate_limited: 'Du machst das gerade sehr oft. Bitte versuch es etwas später.',
    internal_error: 'Bei uns ist etwas schiefgelaufen. Bitte versuch es noch einmal.',
    service_unavailable: 'Carnation ist kurz nicht verfügbar. Bitte versuch es noch einmal.',
  },
  rateLimits: {
    codesPerAddress: 'Das Limit für Codes je Adresse liegt bei {{limit}} pro Stunde.',
    codesPerIp: 'Das Limit für Codes je Netzwerk liegt bei {{limit}} pro Stunde.',
    reads: 'Das Limit für Anfragen liegt bei {{limit}} pro Minute.',
    writes: 'Das Limit für Änderungen liegt bei {{limit}} pro Minute.',
    uploads: 'Das Limit für Foto-Uploads liegt bei {{limit}} pro Stunde.',
    messages: 'Das Limit für Nachrichten liegt bei {{limit}} pro Minute.',
    posts: 'Das Limit für Beiträge liegt bei {{limit}} pro Stunde.',
    presence: 'Du kannst dich höchstens {{limit}}-mal pro Stunde auf der Karte zeigen.',
    comments: 'Das Limit für Kommentare liegt bei {{limit}} pro Stunde.',
    follows: 'Das Limit fürs Folgen liegt bei {{limit}} pro Stunde.',
    pinChecks: 'Das Limit für PIN-Prüfungen liegt bei {{limit}} pro Stunde.',
    receipts: 'Das Limit für Kaufprüfungen liegt bei {{limit}} pro Stunde.',
    exports: 'Das Limit für Datenexporte liegt bei {{limit}} pro Stunde.',
    reports: 'Das Limit für Meldungen liegt bei {{limit}} pro Tag.',
    creations: 'Das Limit für neue Gruppen, Seiten und Events liegt bei {{limit}} pro Tag.',
    feedback: 'Das Limit für Feedback-Nachrichten liegt bei {{limit}} pro Tag.',
  },
  retryInMinutes_one: '{{rule}} Versuch es in {{count}} Minute wieder.',
  retryInMinutes_other: '{{rule}} Versuch es in {{count}} Minuten wieder.',
  retryInHours_one: '{{rule}} Versuch es in {{count}} Stunde wieder.',
  retryInHours_other: '{{rule}} Versuch es in {{count}} Stunden wieder.',
  photoPicker: {
    permission_denied:
      'Erlaube Carnation in den Handy-Einstellungen den Zugriff auf Kamera und Fotos.',
    camera_unavailable: 'Die Kamera ist nicht verfügbar. Wähle ein Foto aus deiner Galerie.',
    unreadable_photo: 'Wir konnten das Foto nicht lesen. Bitte wähle ein anderes.',
  },
};
