import type { en } from './en';

export const es: typeof en = {
  questions: {
    marriage: country =>
      `${country}: ¿en qué año se abrió el matrimonio a las parejas del mismo sexo en todo el país?`,
    decriminalised: country =>
      `${country}: ¿en qué año dejaron de ser delito en todo el país los actos entre personas del mismo sexo?`,
    civil_union: country =>
      `${country}: ¿en qué año se abrió la unión civil a las parejas del mismo sexo en todo el país?`,
  },
  tasks: [
    '¿Qué canción te hace sentir más tú?',
    'Nombra algo que hiciste esta semana y que te da orgullo.',
    '¿Qué le dirías a tu yo de dieciséis años?',
    '¿Quién te aceptó tal como eres cuando lo necesitabas?',
    'Describe tu domingo perfecto en una frase.',
    '¿Qué libro o película te habría gustado descubrir antes?',
    '¿Qué significa para ti la familia elegida?',
    'Nombra un lugar donde puedas respirar con libertad.',
    '¿Cuál es el mejor cumplido que te han hecho?',
    '¿Qué plato cocinarías para una nueva amistad?',
    'Nombra algo que te guste de tu cuerpo.',
    '¿Qué pequeño gesto podrías tener hoy para que alguien se sienta en casa?',
    '¿Qué artista queer merece más público?',
    '¿Qué límite te alegra haber puesto?',
    'Descansa diez minutos de las pantallas. ¿Qué notaste?',
    '¿Qué hace que una amistad sea buena?',
    '¿Cuál fue el primer personaje de ficción en el que te reconociste?',
    'Nombra tres cosas que agradeces hoy.',
    '¿Qué te gustaría aprender este año?',
    '¿A qué lugar de tu ciudad llevarías primero a una visita?',
    '¿Qué es lo que más te ayuda en un día difícil?',
    '¿Qué grupo o evento te gustaría tener cerca?',
    '¿Qué haces para cuidarte cuando te encuentras con alguien por primera vez?',
    '¿A qué figura de la historia queer invitarías a cenar?',
    '¿Qué fue lo último que te hizo reír?',
    '¿Qué creencia sobre ti ya dejaste atrás?',
    '¿Qué esperas que sea más fácil para la próxima generación?',
    'Piensa en una amistad que extrañas. ¿Qué te gustaría decirle?',
    '¿Qué te pones cuando quieres sentirte increíble?',
    'Escríbete una frase amable.',
  ],
};
