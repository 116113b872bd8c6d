export const en = {
  /** Headlines, without final punctuation. */
  statuses: {
    legal: 'Same-sex relationships are legal',
    legalWithHighRisk: 'Same-sex acts are legal, but there are serious risks',
    criminalised: 'Same-sex acts are a crime',
    de_facto_criminalised: 'Same-sex acts are prosecuted in practice',
    varies_by_region: 'Same-sex acts are a crime in some regions',
    unknown: 'No data on the legal situation',
  },
  penalties: {
    otherCharges: 'Penalties depend on the charge that is brought.',
    prison: 'The maximum penalty is a prison sentence.',
    life: 'The maximum penalty is life in prison.',
    corporal: 'The maximum penalty is corporal punishment, with or instead of prison.',
    death: 'The death penalty is possible.',
    unknown: 'We have no data on the penalty.',
  },
  warnings: {
    persecution_reported: 'Raids, arrests or other persecution of LGBTQ people have been reported.',
    morality_laws_used: 'Morality or indecency laws are used against LGBTQ people.',
    change_pending: 'A bill or court case could change the law. Check the latest news.',
    offence_in_armed_forces: 'Same-sex acts are an offence in the armed forces.',
    higher_age_limit: 'The legal age is higher for same-sex acts, and can be above 18.',
  },
  events: {
    decriminalised: 'Same-sex acts are no longer a crime',
    criminalised: 'A law makes same-sex acts a crime',
    penalty_increased: 'The penalty for same-sex acts is increased',
    marriage: 'Marriage opens to same-sex couples',
    civil_union: 'Same-sex couples can enter a civil union',
    joint_adoption: 'Same-sex couples can adopt together',
    employment_protection: 'Discrimination at work over sexual orientation is banned',
    conversion_therapy_ban: 'Conversion therapy is banned',
    legal_gender_recognition: 'Changing legal gender becomes possible, though conditions may apply',
    expression_restricted: 'Speaking openly about LGBTQ topics is restricted',
  },
};
