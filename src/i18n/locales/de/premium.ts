export const premium = {
  headline: 'Erlebe mehr',
  activeHeadline: 'Du hast Premium',
  benefits: {
    location: 'Leute in jeder Stadt kennenlernen',
    invisible: 'Profile unsichtbar besuchen',
    readReceipts: 'Lesebestätigungen sehen',
    photos: 'Bis zu 9 Fotos',
    filters: 'Mehr Suchfilter',
    noAds: 'Keine Werbung',
  },
  choosePlan: 'Wähle ein Abo',
  plans: {
    '1w': {
      name: '1 Woche',
      billing: 'Zahlung wöchentlich',
      buy: '1 Woche kaufen: {{price}}',
      renewal: 'Verlängert sich für {{price}} pro Woche, bis du kündigst.',
    },
    '1m': {
      name: '1 Monat',
      billing: 'Zahlung monatlich',
      buy: '1 Monat kaufen: {{price}}',
      renewal: 'Verlängert sich für {{price}} pro Monat, bis du kündigst.',
    },
    '3m': {
      name: '3 Monate',
      billing: 'Zahlung pro Quartal',
      buy: '3 Monate kaufen: {{price}}',
      renewal: 'Verlängert sich für {{price}} alle 3 Monate, bis du kündigst.',
    },
    '12m': {
      name: '12 Monate',
      billing: 'Zahlung jährlich',
      buy: '12 Monate kaufen: {{price}}',
      renewal: 'Verlängert sich für {{price}} pro Jahr, bis du kündigst.',
    },
  },
  monthlyPrice: '{{price}} pro Monat',
  restore: 'Wiederherstellen',
  checkAgain: 'Erneut prüfen',
  termsSummary:
    'Der Chat und alle Schutzfunktionen sind immer kostenlos. Um die nächste Zahlung zu vermeiden, kündige mindestens 24 Stunden vor der Verlängerung in deinem Store-Konto.',
  underReview: 'Du kannst Premium kaufen, sobald dein Profil freigegeben ist.',
  purchaseHistoryWarning:
    'Der Store nennt Carnation in deinem Kaufverlauf und in seinen E-Mail-Belegen, und der Name kann auf deinem Kontoauszug stehen. Überleg dir, wer das sehen kann.',
  plansUnavailable:
    'Wir konnten die Preise nicht laden. Prüfe, ob du im Store deines Handys angemeldet bist.',
  resumed: 'Dein Kauf ist bestätigt. Willkommen bei Premium.',
  current: {
    title: 'Dein Abo',
    complimentary: 'Ein Geschenk von uns',
    complimentaryHint:
      'Du musst nichts zahlen oder kündigen. Ein Abo, das du jetzt kaufst, beginnt heute.',
    renewsOn: 'Verlängert sich am {{date}}',
    endsOn: 'Endet am {{date}}',
    billedBy: {
      apple:
        'Abrechnung über den App Store. Wenn du dort kündigst, behältst du Premium bis zum Ende des bezahlten Zeitraums.',
      google:
        'Abrechnung über Google Play. Wenn du dort kündigst, behältst du Premium bis zum Ende des bezahlten Zeitraums.',
    },
    manage: 'Abo verwalten',
    manageFailed: 'Wir konnten den Store nicht öffnen. Suche in deinem Store-Konto nach „Abos“.',
  },
  phases: {
    checking: {
      title: 'Kauf wird geprüft',
      message: 'Das kann einen Moment dauern. Du musst hier nicht warten.',
    },
    confirmed: { title: 'Willkommen bei Premium', message: 'Alle deine Extras sind bereit.' },
    cancelled: { title: 'Kauf abgebrochen', message: 'Dir wurde nichts berechnet.' },
    failed: {
      title: 'Kauf fehlgeschlagen',
      message: 'Prüfe die Zahlungsmethode in deinem Store-Konto und versuch es noch einmal.',
    },
    refused: {
      title: 'Kauf nicht bestätigt',
      message:
        'Der Store hat ihn nicht bestätigt, dein Abo bleibt also unverändert. Falls etwas abgebucht wurde, tippe auf „Wiederherstellen“ oder bitte den Store um Erstattung.',
    },
    unconfirmed: {
      title: 'Dein Kauf wird noch geprüft',
      message:
        'Wir konnten ihn noch nicht bestätigen. Kauf nicht noch einmal: Wir prüfen ihn bei jedem Öffnen der App.',
    },
    paymentPending: {
      title: 'Deine Zahlung steht noch aus',
      message: 'Premium beginnt, sobald sie beim Store eingeht.',
    },
    alreadyOwned: {
      title: 'Du hast dieses Abo schon',
      message: 'Tippe auf „Wiederherstellen“, um es hier zu nutzen.',
    },
    inUse: {
      title: 'Dieses Abo gehört zu einem anderen Konto',
      message: 'Melde dich mit dem Carnation-Konto an, mit dem es gekauft wurde.',
    },
    expired: {
      title: 'Dieses Abo ist abgelaufen',
      message: 'Wähle ein Abo, um Premium wieder zu nutzen.',
    },
    nothingToRestore: {
      title: 'Nichts wiederherzustellen',
      message: 'Dieses Store-Konto hat kein laufendes Abo. Hast du es mit einem anderen gekauft?',
    },
    restoreFailed: {
      title: 'Wir konnten deinen Kauf nicht wiederherstellen',
      message: 'Prüfe, ob du im Store deines Handys angemeldet bist, und versuch es noch einmal.',
    },
  },
};
