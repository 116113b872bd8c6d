import type { en } from './en';

export const es: typeof en = {
  meeting: {
    title: 'Cómo cuidarte en un encuentro',
    body: `La mayoría de los primeros encuentros sale bien. Algunos hábitos ayudan cuando no es así.

## Antes de verse

- Pide una videollamada breve. “Foto revisada” significa que alguien de moderación vio una foto. No demuestra quién te escribe.
- Por ahora, no des tu apellido, tu dirección ni tu lugar de trabajo.
- Que tu rostro, tus tatuajes y tu casa no salgan en fotos íntimas. Cualquier pantalla se puede fotografiar.
- Dile a alguien de confianza dónde estarás y acuerden una hora para hablar.

## Durante el encuentro

- Elige un lugar concurrido que conozcas, y ve y vuelve por tu cuenta.
- No te separes de tu bebida ni de tu teléfono.
- Vete si el lugar cambia a último momento o aparecen otras personas. No le debes explicaciones a nadie.

## Si alguien amenaza con sacarte del clóset

1. Intenta no pagar ni enviar nada más. Las exigencias casi nunca terminan con la primera.
2. Reporta el mensaje en el chat y luego bloquea a quien lo envió.
3. Guarda las pruebas solo donde nadie más pueda encontrarlas.
4. Habla con alguien de confianza. Donde los actos entre personas del mismo sexo son delito, consulta a una organización LGBTQ o busca asesoría legal **antes** de ir a la policía.

No es tu culpa.

## Tu salud

Si pudiste haberte expuesto al VIH, pide la PEP en un centro de salud de inmediato. Debe iniciarse dentro de las primeras 72 horas.`,
  },
  travelling: {
    title: 'Viajar con cuidado',
    body: `La ley local también se aplica a quienes están de visita, incluso en una escala.

## Antes de salir

- Abre en Derechos cada país de tu ruta para poder leerlo sin conexión.
- Lee las recomendaciones de viaje de tu gobierno y anota en papel el número de tu embajada.
- Puede que no se reconozcan tu matrimonio, tu vínculo con tus hijos o el género de tus documentos. Lleva los papeles que necesitarías en un hospital.
- Consulta las normas sobre tus medicamentos, incluidos la PrEP, el tratamiento del VIH y las hormonas.

## Tu teléfono

- En Privacidad y seguridad, crea un PIN y elige un ícono neutro.
- Eso frena una mirada casual, pero no a una autoridad que te obligue a desbloquear el teléfono.
- Si es posible que lo revisen, **cierra sesión y desinstala la app antes de la frontera**. Revisa también tus fotos, tu correo y otros chats. Tu cuenta seguirá ahí cuando vuelvas a iniciar sesión.

## Mientras estés allá

- En algunos países, policías y delincuentes usan perfiles falsos para concertar encuentros. Desconfía de quien tenga prisa.
- Piénsalo dos veces antes de mostrarte en el mapa o decir cuál es tu hotel.
- Pregunta antes de fotografiar o mencionar a personas del lugar. Ellas se quedan cuando tú te vas.

## Si te detienen

Mantén la calma. Pide un abogado y contacto con tu consulado. Di lo menos posible y evita firmar lo que no puedas leer.`,
  },
  reading: {
    title: 'Cómo leer esta sección',
    body: `Derechos te dice qué establece la ley. No puede decirte cómo te van a tratar.

## La situación legal

**Legal** significa que ninguna ley prohíbe los actos consentidos entre personas adultas del mismo sexo. Aun así puede haber acoso y violencia. Cuando sabemos de persecución o de otras leyes usadas en nuestra contra, aparece una advertencia junto a la situación legal.

La **pena** es la más dura posible en cualquier parte del país, aunque rara vez se imponga.

## Los temas

- **Sin datos** significa que no lo sabemos. No significa que no.
- **Según la región** significa que depende del estado o la provincia.
- **Uniones civiles** puede indicar No donde el matrimonio las reemplazó.
- **Límites a la expresión** indica No cuando no conocemos ninguno.

## Historia y fechas

La cronología está incompleta. El año suele indicar cuándo se aplicó un cambio en todo el país.

Las leyes pueden cambiar rápido, y algunos temas se basan en fuentes más antiguas que la situación legal. Cada país muestra su fecha y sus fuentes.

## De dónde viene esto

Los datos se recopilaron de fuentes públicas, sobre todo de [ILGA World](https://database.ilga.org/), con un modelo de IA. Nuestro equipo de moderación puede corregirlos. No los ha revisado ningún profesional del derecho y **no son asesoría legal**. Si ves un error, envíanos una sugerencia.`,
  },
};
