import type { en } from './en';

export const pt: typeof en = {
  statuses: {
    legal: 'Relações entre pessoas do mesmo sexo são permitidas por lei',
    legalWithHighRisk:
      'Atos entre pessoas do mesmo sexo são permitidos por lei, mas há riscos graves',
    criminalised: 'Atos entre pessoas do mesmo sexo são crime',
    de_facto_criminalised:
      'Atos entre pessoas do mesmo sexo levam a processos criminais na prática',
    varies_by_region: 'Atos entre pessoas do mesmo sexo são crime em algumas regiões',
    unknown: 'Sem dados sobre a situação legal',
  },
  penalties: {
    otherCharges: 'As penas dependem da acusação apresentada.',
    prison: 'A pena máxima é a prisão.',
    life: 'A pena máxima é a prisão perpétua.',
    corporal: 'A pena máxima é o castigo corporal, junto com a prisão ou no lugar dela.',
    death: 'A pena de morte pode ser aplicada.',
    unknown: 'Não temos dados sobre a pena.',
  },
  warnings: {
    persecution_reported:
      'Há relatos de batidas policiais, prisões ou outras formas de perseguição a pessoas LGBTQ.',
    morality_laws_used: 'Leis de moralidade ou indecência são usadas contra pessoas LGBTQ.',
    change_pending:
      'Um projeto de lei ou processo judicial pode mudar a lei. Confira as últimas notícias.',
    offence_in_armed_forces: 'Atos entre pessoas do mesmo sexo são crime nas forças armadas.',
    higher_age_limit:
      'A idade legal é maior para atos entre pessoas do mesmo sexo e pode passar dos 18 anos.',
  },
  events: {
    decriminalised: 'Atos entre pessoas do mesmo sexo deixam de ser crime',
    criminalised: 'Uma lei torna crime os atos entre pessoas do mesmo sexo',
    penalty_increased: 'A pena para atos entre pessoas do mesmo sexo aumenta',
    marriage: 'Casais do mesmo sexo passam a poder se casar',
    civil_union: 'Casais do mesmo sexo passam a ter acesso à união civil',
    joint_adoption: 'Casais do mesmo sexo passam a poder adotar em conjunto',
    employment_protection: 'A discriminação no trabalho por orientação sexual é proibida',
    conversion_therapy_ban: 'As terapias de conversão são proibidas',
    legal_gender_recognition:
      'Passa a ser possível retificar o gênero nos documentos, embora possa haver condições',
    expression_restricted: 'Falar abertamente sobre temas LGBTQ passa a ser restrito',
  },
};
