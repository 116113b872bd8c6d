import type { en } from './en';

export const fr: typeof en = {
  statuses: {
    legal: 'Les relations entre personnes de même sexe sont légales',
    legalWithHighRisk:
      'Les actes entre personnes de même sexe sont légaux, mais les risques sont graves',
    criminalised: 'Les actes entre personnes de même sexe sont criminalisés',
    de_facto_criminalised: 'Les actes entre personnes de même sexe sont poursuivis en pratique',
    varies_by_region:
      'Les actes entre personnes de même sexe sont criminalisés dans certaines régions',
    unknown: 'Aucune donnée sur la situation légale',
  },
  penalties: {
    otherCharges: 'Les peines dépendent du chef d’accusation retenu.',
    prison: 'La peine maximale est l’emprisonnement.',
    life: 'La peine maximale est la prison à vie.',
    corporal: 'La peine maximale est un châtiment corporel, en plus ou à la place de la prison.',
    death: 'La peine de mort est possible.',
    unknown: 'Nous n’avons aucune donnée sur la peine.',
  },
  warnings: {
    persecution_reported:
      'Des descentes de police, des arrestations ou d’autres persécutions de personnes LGBTQ ont été rapportées.',
    morality_laws_used:
      'Des lois sur les mœurs ou l’indécence sont utilisées contre les personnes LGBTQ.',
    change_pending:
      'Un projet de loi ou une affaire judiciaire pourrait changer la loi. Consulte les dernières actualités.',
    offence_in_armed_forces:
      'Les actes entre personnes de même sexe sont une infraction dans l’armée.',
    higher_age_limit:
      'L’âge légal est plus élevé pour les actes entre personnes de même sexe, et peut dépasser 18 ans.',
  },
  events: {
    decriminalised: 'Les actes entre personnes de même sexe sont dépénalisés',
    criminalised: 'Une loi criminalise les actes entre personnes de même sexe',
    penalty_increased: 'La peine pour les actes entre personnes de même sexe est alourdie',
    marriage: 'Le mariage s’ouvre aux couples de même sexe',
    civil_union: 'Les couples de même sexe peuvent conclure une union civile',
    joint_adoption: 'Les couples de même sexe peuvent adopter ensemble',
    employment_protection:
      'La discrimination au travail fondée sur l’orientation sexuelle est interdite',
    conversion_therapy_ban: 'Les thérapies de conversion sont interdites',
    legal_gender_recognition:
      'Changer de genre à l’état civil devient possible, parfois sous conditions',
    expression_restricted: 'La liberté de parler ouvertement des sujets LGBTQ est restreinte',
  },
};
