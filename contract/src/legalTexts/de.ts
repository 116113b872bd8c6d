import type { en } from './en';

const terms = `
Diese Bedingungen sind die Vereinbarung zwischen dir und dem Betreiber von Carnation („wir“). Du akzeptierst sie, wenn du ein Profil erstellst.

## Wer mitmachen kann

Carnation ist eine Community für schwule, bi und queere Männer und nichtbinäre Menschen. Du musst mindestens 18 sein, ein deutliches Foto deines eigenen Gesichts verwenden und darfst nur ein Konto haben. Die Moderation prüft jedes neue Profil. Bis zur Freigabe kannst du dich umsehen, aber niemandem schreiben.

Du meldest dich mit einem Code an, den wir dir per E-Mail schicken. Wer dieses Postfach lesen kann, kann einen Code anfordern. Halte es also privat und überleg dir, eine PIN festzulegen.

## Was du teilst

Deine Texte und Fotos bleiben deine. Du erlaubst uns, sie zu speichern, ihre Größe zu ändern und sie den Menschen zu zeigen, mit denen du sie teilst, und zwar nur für den Betrieb von Carnation und nur, bis du sie löschst. Teile nur, was du teilen darfst, und halte dich an die Community-Regeln.

## Moderation

Was drei Mitglieder melden, wird verborgen, bis die Moderation es geprüft hat. Die Moderation kann ein Profil oder Foto ablehnen, Inhalte entfernen und ein Konto sperren, das gegen die Regeln verstößt. Wirst du gesperrt, siehst du den Grund und kannst in der App Einspruch einlegen.

## Premium

Der Chat und alle Schutzfunktionen sind kostenlos. Mitglieder ohne Premium sehen Werbung. Premium ist ein freiwilliges Abo, das du im App Store oder bei Google Play zu dem Preis kaufst, der vor der Zahlung angezeigt wird. Es verlängert sich, bis du es in diesem Store kündigst, der auch für Erstattungen zuständig ist. **Das Löschen deines Kontos oder der App kündigt es nicht.**

## Was wir nicht versprechen können

- „Foto geprüft“ heißt, dass die Moderation das Foto gesehen hat. Wir prüfen weder Identität noch Vorgeschichte.
- Events, Gruppen und Seiten werden von Mitgliedern betrieben, nicht von uns.
- Der Bereich „Rechte“ enthält allgemeine Informationen. Sie können falsch oder veraltet sein und sind keine Rechtsberatung.
- In manchen Ländern kann dich die Nutzung von Carnation in Gefahr bringen. Keine Einstellung beseitigt dieses Risiko.
- Carnation kann zeitweise nicht verfügbar sein, und Mitteilungen können sich verspäten. Verlass dich im Notfall nicht darauf.

Soweit gesetzlich zulässig, haften wir nicht für das Verhalten anderer Mitglieder. Deine gesetzlichen Verbraucherrechte bleiben unberührt.

## Austritt und Änderungen

Du kannst in der App jederzeit deine Daten exportieren und dein Konto löschen. Ändern sich diese Bedingungen, ändert sich auch das Datum oben. Bist du mit einer Änderung nicht einverstanden, kannst du dein Konto löschen.
`;

const privacy = `
Dass du auf Carnation bist, sagt etwas Persönliches über dich. Deshalb erheben wir wenig und zeigen noch weniger. Wir verkaufen deine Daten nicht. Die App enthält kein Werbenetzwerk, keine Tracker und keine externen Analysedienste.

## Was wir speichern und warum

- **Deine E-Mail-Adresse**, um dich anzumelden und dir die Mitteilungen zu senden, die du auswählst.
- **Dein Profil**: Name, Geburtsdatum, Identität, Stadt, Fotos und alles, was du ergänzt. Es offenbart deine sexuelle Orientierung oder Geschlechtsidentität, deshalb bitten wir vorher um deine Einwilligung. Du widerrufst sie, indem du dein Konto löschst.
- **Dein Gebiet**, wenn du den Standort erlaubst. Wir reduzieren deine Position auf ein Quadrat von etwa 1 km und speichern nur das jeweils letzte. Eine Markierung, die du für dich oder einen Beitrag setzt, wird auf etwa 100 m gerundet.
- **Was du hier tust**: Beiträge, Kommentare, Likes, Nachrichten, wem du folgst, Blockierungen, Gruppen, Events, Profilbesuche, Challenge-Antworten, Meldungen und Feedback, um diese Funktionen bereitzustellen.
- **Deine Geräte**: das Modell, die letzte Nutzung und ein Token für Mitteilungen.
- **Käufe**: den Beleg des Stores und wann Premium endet. Deine Kartendaten sehen wir nie.
- **Technische Daten**: App-Version, Handymodell und letzte Fehler, nur wenn du sie an Feedback anhängst.

Außerdem zählen wir Tagessummen, etwa wie viele Nachrichten gesendet wurden. Sie nennen niemanden. Der Gesichts-Check läuft auf deinem Handy und zählt nur Gesichter.

## Wer es sieht

- **Andere Mitglieder** sehen dein Profil, dein Alter, deine aktuelle Stadt, deine ungefähre Entfernung, ob du online bist, deine Besuche auf ihrem Profil, deinen Challenge-Platz, was du postest und wo du mitmachst. Deine E-Mail-Adresse, dein Geburtsdatum und dein gespeichertes Gebiet sehen sie nie. Unter „Privatsphäre & Schutz“ kannst du mehr verbergen. Wo wir wissen, dass ein Land gefährlich ist, sind deine Profilfotos für Mitglieder, denen du nicht folgst, unscharf und deine Entfernung ist verborgen, solange du nichts anderes wählst.
- **Die Moderation** sieht Profile, Meldungen und Feedback. Wird eine Nachricht gemeldet, sieht sie diese. Ist der Chat nicht mehr verfügbar, etwa nach einer Blockierung, sieht sie auch bis zu 10 vorherige Nachrichten derselben Person. E-Mail-Adressen, Positionen und andere Chats sieht sie nicht.
- **Die Menschen, die unsere Server betreiben,** können auf die Datenbank zugreifen. **Chats sind nicht Ende-zu-Ende-verschlüsselt.**
- **Unsere Hosting- und E-Mail-Anbieter** verarbeiten Daten in unserem Auftrag. Unsere E-Mails enthalten keinen Nachrichtentext, keine Namen anderer Mitglieder und nichts über Sexualität. Apple oder Google weiß, dass du die App geladen hast und was du gekauft hast.
- **Werbetreibende** erhalten nichts von uns. Anzeigen werden nur nach Land ausgewählt. Tippst du auf eine, öffnet sich die Website der Werbetreibenden.
- **Behörden** können Daten erhalten, wenn uns ein für uns geltendes Gesetz dazu zwingt.

## Wie lange wir es speichern

- Das meiste bleibt, bis du es oder dein Konto löschst.
- Deine Markierung auf der Karte wird gelöscht, wenn sie abläuft, spätestens nach 12 Stunden.
- Profilbesuche werden nach 30 Tagen gelöscht.
- Ein Gerät wird nach 90 Tagen ohne Nutzung abgemeldet.
- Eine Kopie gemeldeter Inhalte bleibt, bis die Moderation entscheidet, auch wenn das Original oder das Konto gelöscht wird.
- Wird ein gesperrtes Konto gelöscht, behalten wir einen nicht umkehrbaren Code aus seiner E-Mail-Adresse, damit sie sich nicht wieder registrieren kann.
- Gelöschte Daten können in einem Server-Backup bleiben, bis dieses ersetzt wird.

## Deine Möglichkeiten

In der App kannst du dein Profil berichtigen, deine Daten exportieren und dein Konto löschen. Du kannst uns auch kontaktieren, um der Nutzung deiner Daten zu widersprechen oder sie einzuschränken, und dich bei deiner Datenschutzbehörde beschweren.

## Wovor wir dich nicht schützen können

Ein anderes Mitglied kann den Bildschirm abfotografieren oder über die eigene Identität lügen. Dein Netzanbieter kann sehen, dass du dich mit Carnation verbindest, aber nicht, was du hier tust. Wer dein Handy gründlich durchsucht, kann die App finden, auch mit PIN und neutralem Symbol.
`;

const rules = `
Carnation soll sich anfühlen wie ein Raum voller Lieblingsmenschen. Diese Regeln gelten überall: in Profilen, Beiträgen, Chats, Gruppen, auf Seiten und bei Events.

## Oute niemanden

Verrate nicht, dass jemand hier ist, und teile Namen, Fotos, Nachrichten oder Aufenthaltsort anderer nicht ohne ihre Erlaubnis. Für manche Mitglieder kann das Gefängnis oder Schlimmeres bedeuten. Was in einer Selbsthilfegruppe gesagt wird, bleibt dort.

## Sei du selbst

Zeig dein eigenes Gesicht und nenne dein echtes Alter. Ein Spitzname ist willkommen. Gib dich nicht als andere Person oder Organisation aus.

## Nur für Erwachsene

Du musst mindestens 18 sein. Alles, was Minderjährige sexualisiert oder gefährdet, führt zur Sperre.

## Sei freundlich

Keine Drohungen, kein Mobbing, keine Erpressung. Kein Rassismus und kein Hass wegen Herkunft, Glauben, Geschlechtsidentität, Körper, Alter, Behinderung oder HIV-Status. Wenn jemand Nein sagt oder nicht mehr antwortet, lass die Person in Ruhe.

## Achte darauf, was du zeigst

Keine Nacktheit und keine sexuellen Inhalte in Profilen, Beiträgen, Gruppen, Seiten oder Events. Schick im Chat nie etwas Sexuelles, um das die andere Person nicht gebeten hat.

## Kein Spam, kein Betrug

Bitte Mitglieder nicht um Geld, schick nicht vielen Leuten dieselbe Nachricht und verkaufe weder Sex noch Drogen oder Waffen. Geschäftliches gehört auf eine Seite.

## Wenn etwas nicht stimmt

Tippe beim Profil, Foto, Beitrag oder bei der Nachricht auf „Melden“. Wir sagen der anderen Person nicht, wer sie gemeldet hat. Du kannst sie auch blockieren, dann seht ihr euch gegenseitig nicht mehr. Während einer Blockierung ist das, was eine Person unter den Beiträgen der anderen oder in deren Gruppe schreibt, auch für alle übrigen verborgen. Die Moderation kann Inhalte entfernen und Konten sperren. Gegen eine Sperre ist Einspruch möglich.
`;

const childSafety = `
Carnation ist für Erwachsene. Wir verbieten sexuellen Missbrauch und sexuelle Ausbeutung von Kindern und Jugendlichen in jeder Form, einschließlich Missbrauchsdarstellungen, Grooming, Sextortion, Menschenhandel und jeder sexualisierten Darstellung Minderjähriger.

## Vorbeugung

Alle geben ein Geburtsdatum an, und wer unter 18 ist, wird abgewiesen. Die Moderation prüft jedes Profil und jedes Profilfoto, bevor andere Mitglieder es sehen können.

## Melden

Tippe in der App beim Profil, Foto, Beitrag oder bei der Nachricht auf „Melden“ und wähle den Grund „Person unter 18“. Diese Meldungen prüft die Moderation zuerst. Du erreichst uns auch über die Kontaktseite. **Ist ein Kind in unmittelbarer Gefahr, wähle zuerst den Notruf.**

## Was wir tun

Wir entfernen den Inhalt, sperren das Konto und melden Darstellungen sexuellen Kindesmissbrauchs der zuständigen Behörde, wie es das Gesetz verlangt.
`;

const contact = `
## Fragen und Ideen

Öffne in der App die Einstellungen und tippe auf „Feedback senden“. Deine Nachricht geht an das Team.

## Ein Mitglied oder ein Beitrag

Tippe beim Profil, Foto, Beitrag oder bei der Nachricht auf „Melden“. Meldungen zu Minderjährigen, Outing und Erpressung werden zuerst geprüft.

## Eine Sperre

Melde dich an, um den Grund zu lesen und Einspruch einzulegen.
`;

const accountDeletion = `
## So löschst du dein Carnation-Konto

1. Öffne Carnation auf einem beliebigen Handy und melde dich mit deiner E-Mail-Adresse an.
2. Öffne unter „Start“ das Menü und dann die Einstellungen. Ist dein Profil unvollständig oder wurde es abgelehnt, tippe stattdessen oben auf die drei Punkte. Bist du gesperrt, scrolle nach unten.
3. Tippe auf „Konto löschen“ und bestätige.

Wenn du die App nicht nutzen kannst, schreib uns von der E-Mail-Adresse deines Kontos und bitte uns, es zu löschen.

**Das Löschen deines Kontos kündigt Premium nicht.** Kündige es im App Store oder bei Google Play.

## Was sofort gelöscht wird

Deine E-Mail-Adresse, dein Profil, deine Fotos, dein Gebiet, deine Beiträge, Kommentare, Likes und Follower-Listen, dein Feedback und der Inhalt jeder Nachricht, die du gesendet hast. Deine Gruppen gehen an das Mitglied, das am längsten dabei ist, deine Seiten werden geschlossen und deine kommenden Events abgesagt. Ein sehr großes Konto wird sofort verborgen, das Löschen seiner Inhalte dauert länger.

## Was bleibt

- Was andere geschrieben haben, auch ihre Nachrichten an dich.
- Events, die du für eine Gruppe erstellt hast, ohne deinen Namen. Titel, Zeit und Ort deiner anderen abgesagten Events bleiben bis zu ihrem geplanten Ende.
- Eine Kopie gemeldeter Inhalte, bis die Moderation über die Meldung entscheidet.
- Bei einem gesperrten Konto ein nicht umkehrbarer Code aus seiner E-Mail-Adresse, damit sie sich nicht wieder registrieren kann.
- Server-Backups, bis sie ersetzt werden.
`;

export const de: typeof en = {
  updatedLabel: 'Zuletzt aktualisiert',
  operatorTitle: 'Wer Carnation betreibt',
  documents: {
    terms: { title: 'Nutzungsbedingungen', body: terms },
    privacy: { title: 'Datenschutzhinweise', body: privacy },
    rules: { title: 'Community-Regeln', body: rules },
    'child-safety': { title: 'Kinderschutz', body: childSafety },
    contact: { title: 'Kontakt', body: contact },
    'delete-account': { title: 'Dein Konto löschen', body: accountDeletion },
  },
};
