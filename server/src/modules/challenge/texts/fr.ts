import type { en } from './en';

export const fr: typeof en = {
  questions: {
    marriage: country =>
      `${country} : en quelle année le mariage s’est-il ouvert aux couples de même sexe dans tout le pays ?`,
    decriminalised: country =>
      `${country} : en quelle année les actes entre personnes de même sexe ont-ils été dépénalisés dans tout le pays ?`,
    civil_union: country =>
      `${country} : en quelle année l’union civile s’est-elle ouverte aux couples de même sexe dans tout le pays ?`,
  },
  tasks: [
    'Sur quelle chanson te sens-tu le plus toi-même ?',
    'Cite une chose que tu as faite cette semaine et qui fait ta fierté.',
    'Que dirais-tu à la personne que tu étais à seize ans ?',
    'Qui a su t’accepter quand tu en avais besoin ?',
    'Décris ton dimanche idéal en une phrase.',
    'Quel livre ou quel film aurais-tu aimé découvrir plus tôt ?',
    'Que signifie pour toi la famille choisie ?',
    'Cite un endroit où tu respires librement.',
    'Quel est le plus beau compliment qu’on t’ait fait ?',
    'Quel plat cuisinerais-tu pour fêter une nouvelle amitié ?',
    'Cite une chose que tu aimes dans ton corps.',
    'Quel petit geste pourrais-tu faire aujourd’hui pour que quelqu’un se sente à sa place ?',
    'Qui, parmi les artistes queer, mérite un plus large public ?',
    'Quelle limite te félicites-tu d’avoir posée ?',
    'Fais une pause de dix minutes sans écran. Qu’as-tu remarqué ?',
    'Qu’est-ce qui fait une belle amitié ?',
    'Quel est le premier personnage de fiction qui t’a ressemblé ?',
    'Cite trois choses pour lesquelles tu as envie de dire merci aujourd’hui.',
    'Qu’aimerais-tu apprendre cette année ?',
    'Où emmènerais-tu d’abord une personne qui visite ta ville ?',
    'Qu’est-ce qui t’aide le plus les jours difficiles ?',
    'Quel groupe ou quel événement aimerais-tu trouver près de chez toi ?',
    'Que fais-tu pour ta sécurité quand tu rencontres quelqu’un pour la première fois ?',
    'Quelle figure de l’histoire queer inviterais-tu à dîner ?',
    'Qu’est-ce qui t’a fait rire dernièrement ?',
    'Quelle idée sur toi-même as-tu laissée derrière toi ?',
    'Qu’espères-tu voir devenir plus simple pour la prochaine génération ?',
    'Pense à une personne proche qui te manque. Qu’aimerais-tu lui dire ?',
    'Que portes-tu quand tu veux te sentir au top ?',
    'Écris-toi une phrase bienveillante.',
  ],
};
