import type { en } from './en';

export const de: typeof en = {
  meeting: {
    title: 'Sicher zum ersten Treffen',
    body: `Die meisten ersten Treffen laufen gut. Ein paar Gewohnheiten helfen, wenn es anders kommt.

## Vor dem Treffen

- Bitte um einen kurzen Videoanruf. „Foto geprüft“ heißt, dass die Moderation ein Foto angesehen hat. Es beweist nicht, wer dir schreibt.
- Behalte Nachnamen, Adresse und Arbeitsplatz vorerst für dich.
- Zeig auf intimen Fotos weder dein Gesicht noch Tattoos oder deine Wohnung. Jeder Bildschirm lässt sich abfotografieren.
- Sag einer Vertrauensperson, wo du bist, und vereinbart, wann du dich meldest.

## Beim Treffen

- Wähle einen belebten Ort, den du kennst, und organisiere Hin- und Rückweg selbst.
- Behalte dein Getränk und dein Handy bei dir.
- Geh, wenn sich der Ort kurzfristig ändert oder weitere Leute auftauchen. Du schuldest niemandem eine Erklärung.

## Wenn jemand droht, dich zu outen

1. Versuch, nicht zu zahlen und nichts mehr zu schicken. Es bleibt selten bei einer Forderung.
2. Melde die Nachricht im Chat und blockiere dann die Person.
3. Bewahre Beweise nur dort auf, wo niemand sonst sie findet.
4. Sprich mit einer Vertrauensperson. Wo gleichgeschlechtliche Handlungen strafbar sind, frag eine LGBTQ-Organisation oder hol dir anwaltlichen Rat, **bevor** du zur Polizei gehst.

Es ist nicht deine Schuld.

## Deine Gesundheit

Wenn du mit HIV in Kontakt gekommen sein könntest, frag sofort in einer Klinik nach einer PEP. Sie muss innerhalb von 72 Stunden beginnen.`,
  },
  travelling: {
    title: 'Umsichtig reisen',
    body: `Die Gesetze vor Ort gelten auch für Reisende, selbst bei einem Zwischenstopp.

## Vor der Reise

- Öffne unter „Rechte“ jedes Land auf deiner Route, damit du es offline lesen kannst.
- Lies die Reisehinweise deiner Regierung und notiere die Nummer deiner Botschaft auf Papier.
- Deine Ehe, deine Elternschaft oder dein Geschlechtseintrag werden vielleicht nicht anerkannt. Nimm die Dokumente mit, die du im Krankenhaus bräuchtest.
- Prüfe die Regeln für deine Medikamente, auch für PrEP, HIV-Therapie und Hormone.

## Dein Handy

- Leg unter „Privatsphäre & Schutz“ eine PIN fest und wähle ein neutrales App-Symbol.
- Das schützt vor flüchtigen Blicken, aber nicht vor Behörden, die dich zum Entsperren des Handys zwingen.
- Ist eine Durchsuchung möglich, **melde dich vor der Grenze ab und entferne die App**. Prüfe auch deine Fotos, E-Mails und anderen Chats. Dein Konto ist noch da, wenn du dich wieder anmeldest.

## Vor Ort

- In manchen Ländern verabreden Polizei und Kriminelle Treffen über Fake-Profile. Sei misstrauisch, wenn es jemand eilig hat.
- Überleg es dir gut, bevor du dich auf der Karte zeigst oder dein Hotel nennst.
- Frag, bevor du Einheimische fotografierst oder erwähnst. Sie bleiben dort, wenn du abreist.

## Wenn du festgenommen wirst

Bleib ruhig. Verlange einen Rechtsbeistand und Kontakt zu deinem Konsulat. Sag so wenig wie möglich und unterschreibe möglichst nichts, was du nicht lesen kannst.`,
  },
  reading: {
    title: 'So liest du diesen Bereich',
    body: `Unter „Rechte“ steht, was das Gesetz sagt. Wie man dich behandeln wird, steht dort nicht.

## Die Rechtslage

**Legal** heißt, dass kein Gesetz einvernehmliche gleichgeschlechtliche Handlungen unter Erwachsenen verbietet. Belästigung und Gewalt kann es trotzdem geben. Wenn wir von Verfolgung wissen oder von anderen Gesetzen, die gegen uns eingesetzt werden, erscheint bei der Rechtslage eine Warnung.

Die **Strafe** ist die härteste, die irgendwo im Land möglich ist, auch wenn sie selten verhängt wird.

## Die Themen

- **Keine Daten** heißt, dass wir es nicht wissen. Es heißt nicht Nein.
- **Je nach Region** heißt, dass es vom Bundesstaat oder der Provinz abhängt.
- Bei **Eingetragene Partnerschaft** kann Nein stehen, wo die Ehe sie abgelöst hat.
- Bei **Grenzen der Redefreiheit** steht Nein, wenn wir keine kennen.

## Chronik und Daten

Die Chronik ist unvollständig. Eine Jahreszahl nennt meist, ab wann eine Änderung im ganzen Land galt.

Gesetze können sich schnell ändern, und manche Themen beruhen auf älteren Quellen als die Rechtslage. Bei jedem Land stehen Datum und Quellen.

## Woher die Angaben stammen

Die Angaben wurden mit einem KI-Modell aus öffentlichen Quellen zusammengestellt, vor allem von [ILGA World](https://database.ilga.org/). Unsere Moderation kann sie korrigieren. Sie sind nicht juristisch geprüft und **keine Rechtsberatung**. Wenn du einen Fehler siehst, schick uns bitte Feedback.`,
  },
};
