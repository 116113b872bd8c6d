import type { en } from './en';

export const pt: typeof en = {
  questions: {
    marriage: country =>
      `${country}: em que ano casais do mesmo sexo passaram a poder se casar em todo o país?`,
    decriminalised: country =>
      `${country}: em que ano os atos entre pessoas do mesmo sexo deixaram de ser crime em todo o país?`,
    civil_union: country =>
      `${country}: em que ano casais do mesmo sexo passaram a ter acesso à união civil em todo o país?`,
  },
  tasks: [
    'Qual música faz você se sentir mais você?',
    'Conte algo que você fez esta semana e que dá orgulho.',
    'O que você diria ao seu eu de dezesseis anos?',
    'Quem acolheu você quando você precisou?',
    'Descreva seu domingo perfeito em uma frase.',
    'Que livro ou filme você queria ter descoberto antes?',
    'O que família escolhida significa para você?',
    'Cite um lugar onde você respira em paz.',
    'Qual foi o melhor elogio que você já recebeu?',
    'Que prato você faria para uma nova amizade?',
    'Cite algo de que você gosta no seu corpo.',
    'Que pequeno gesto você pode fazer hoje para alguém se sentir em casa?',
    'Que artista queer merece um público maior?',
    'Que limite você fica feliz de ter colocado?',
    'Fique dez minutos longe das telas. O que você notou?',
    'O que faz uma amizade ser boa?',
    'Em que personagem da ficção você se viu pela primeira vez?',
    'Cite três coisas pelas quais você agradece hoje.',
    'O que você quer aprender este ano?',
    'Aonde você levaria primeiro alguém que visita sua cidade?',
    'O que mais ajuda você em um dia difícil?',
    'Que grupo ou evento você queria ter por perto?',
    'O que você faz para se proteger ao encontrar alguém pela primeira vez?',
    'Que figura da história queer você convidaria para jantar?',
    'Qual foi a última coisa que fez você rir?',
    'Que crença sobre você já ficou para trás?',
    'O que você espera que seja mais fácil para a próxima geração?',
    'Pense em uma pessoa amiga de quem você tem saudade. O que diria a ela?',
    'O que você veste quando quer se sentir incrível?',
    'Escreva uma frase gentil para você.',
  ],
};
