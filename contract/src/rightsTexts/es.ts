import type { en } from './en';

export const es: typeof en = {
  statuses: {
    legal: 'Las relaciones entre personas del mismo sexo son legales',
    legalWithHighRisk:
      'Los actos entre personas del mismo sexo son legales, pero hay riesgos graves',
    criminalised: 'Los actos entre personas del mismo sexo son delito',
    de_facto_criminalised:
      'Los actos entre personas del mismo sexo se persiguen penalmente en la práctica',
    varies_by_region: 'Los actos entre personas del mismo sexo son delito en algunas regiones',
    unknown: 'Sin datos sobre la situación legal',
  },
  penalties: {
    otherCharges: 'Las penas dependen del cargo que se impute.',
    prison: 'La pena máxima es la prisión.',
    life: 'La pena máxima es la cadena perpetua.',
    corporal: 'La pena máxima es el castigo corporal, junto con la prisión o en su lugar.',
    death: 'Puede aplicarse la pena de muerte.',
    unknown: 'No tenemos datos sobre la pena.',
  },
  warnings: {
    persecution_reported:
      'Hay informes de redadas, detenciones u otras formas de persecución de personas LGBTQ.',
    morality_laws_used: 'Se usan leyes de moralidad o indecencia contra las personas LGBTQ.',
    change_pending:
      'Un proyecto de ley o un caso judicial podría cambiar la ley. Consulta las últimas noticias.',
    offence_in_armed_forces:
      'Los actos entre personas del mismo sexo son delito en las fuerzas armadas.',
    higher_age_limit:
      'La edad legal es más alta para los actos entre personas del mismo sexo, y puede superar los 18 años.',
  },
  events: {
    decriminalised: 'Los actos entre personas del mismo sexo dejan de ser delito',
    criminalised: 'Una ley convierte en delito los actos entre personas del mismo sexo',
    penalty_increased: 'Aumenta la pena por actos entre personas del mismo sexo',
    marriage: 'El matrimonio se abre a las parejas del mismo sexo',
    civil_union: 'Las parejas del mismo sexo acceden a la unión civil',
    joint_adoption: 'Las parejas del mismo sexo pueden adoptar de forma conjunta',
    employment_protection: 'Se prohíbe la discriminación laboral por orientación sexual',
    conversion_therapy_ban: 'Se prohíben las terapias de conversión',
    legal_gender_recognition: 'Se permite cambiar el género legal, aunque puede haber requisitos',
    expression_restricted: 'Se restringe hablar abiertamente de temas LGBTQ',
  },
};
