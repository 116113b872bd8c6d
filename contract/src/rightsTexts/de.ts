import type { en } from './en';

export const de: typeof en = {
  statuses: {
    legal: 'Gleichgeschlechtliche Beziehungen sind legal',
    legalWithHighRisk: 'Gleichgeschlechtliche Handlungen sind legal, aber es gibt ernste Risiken',
    criminalised: 'Gleichgeschlechtliche Handlungen sind strafbar',
    de_facto_criminalised:
      'Gleichgeschlechtliche Handlungen werden in der Praxis strafrechtlich verfolgt',
    varies_by_region: 'Gleichgeschlechtliche Handlungen sind in manchen Regionen strafbar',
    unknown: 'Keine Daten zur Rechtslage',
  },
  penalties: {
    otherCharges: 'Die Strafe hängt vom Anklagepunkt ab.',
    prison: 'Die Höchststrafe ist eine Haftstrafe.',
    life: 'Die Höchststrafe ist lebenslange Haft.',
    corporal: 'Die Höchststrafe ist eine Körperstrafe, zusätzlich zur Haft oder an ihrer Stelle.',
    death: 'Die Todesstrafe ist möglich.',
    unknown: 'Zum Strafmaß haben wir keine Daten.',
  },
  warnings: {
    persecution_reported:
      'Es gibt Berichte über Razzien, Festnahmen oder andere Verfolgung von LGBTQ-Personen.',
    morality_laws_used: 'Sitten- oder Anstandsgesetze werden gegen LGBTQ-Personen eingesetzt.',
    change_pending:
      'Ein Gesetzentwurf oder Gerichtsverfahren könnte die Rechtslage ändern. Sieh dir aktuelle Nachrichten an.',
    offence_in_armed_forces: 'Gleichgeschlechtliche Handlungen sind im Militär strafbar.',
    higher_age_limit:
      'Für gleichgeschlechtliche Handlungen gilt ein höheres Schutzalter, das über 18 liegen kann.',
  },
  events: {
    decriminalised: 'Gleichgeschlechtliche Handlungen sind nicht mehr strafbar',
    criminalised: 'Ein Gesetz stellt gleichgeschlechtliche Handlungen unter Strafe',
    penalty_increased: 'Die Strafe für gleichgeschlechtliche Handlungen wird verschärft',
    marriage: 'Die Ehe wird für gleichgeschlechtliche Paare geöffnet',
    civil_union: 'Gleichgeschlechtliche Paare können ihre Partnerschaft eintragen lassen',
    joint_adoption: 'Gleichgeschlechtliche Paare können gemeinsam adoptieren',
    employment_protection:
      'Diskriminierung am Arbeitsplatz wegen der sexuellen Orientierung wird verboten',
    conversion_therapy_ban: 'Konversionstherapien werden verboten',
    legal_gender_recognition:
      'Der Geschlechtseintrag lässt sich ändern, unter Umständen mit Auflagen',
    expression_restricted: 'Offenes Sprechen über LGBTQ-Themen wird eingeschränkt',
  },
};
