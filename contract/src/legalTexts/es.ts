import type { en } from './en';

const terms = `
Estos términos son el acuerdo entre tú y quien opera Carnation (“nosotros”). Los aceptas al crear un perfil.

## Quién puede unirse

Carnation es una comunidad para hombres gais, bi y queer y personas no binarias. Debes tener 18 años o más, usar una foto nítida de tu propio rostro y tener una sola cuenta. El equipo de moderación revisa cada perfil nuevo. Hasta que se apruebe, puedes explorar, pero no escribirle a nadie.

Inicias sesión con un código que te enviamos por correo. Cualquiera que pueda leer ese buzón puede pedir un código, así que mantenlo privado y considera crear un PIN.

## Lo que compartes

Tus palabras y tus fotos siguen siendo tuyas. Nos autorizas a guardarlas, cambiar su tamaño y mostrarlas a las personas con quienes las compartes, solo para operar Carnation y solo hasta que las elimines. Comparte únicamente lo que tengas derecho a compartir y respeta las normas de la comunidad.

## Moderación

Lo que reportan tres miembros queda oculto hasta que moderación lo revise. El equipo de moderación puede rechazar un perfil o una foto, quitar contenido e inhabilitar una cuenta que incumpla las normas. Si se inhabilita la tuya, verás el motivo y podrás apelar en la app.

## Premium

El chat y todas las funciones de seguridad son gratis. Las cuentas gratuitas ven anuncios. Premium es una suscripción opcional que compras en el App Store o en Google Play, al precio que se muestra antes de pagar. Se renueva hasta que la canceles en esa tienda, que también gestiona los reembolsos. **Eliminar tu cuenta o la app no la cancela.**

## Lo que no podemos prometer

- “Foto revisada” significa que alguien de moderación vio la foto. No verificamos identidad ni antecedentes.
- Los eventos, grupos y páginas están a cargo de los miembros, no de nosotros.
- La sección Derechos es información general. Puede ser incorrecta o estar desactualizada, y no es asesoría legal.
- En algunos países, usar Carnation puede ponerte en peligro. Ningún ajuste elimina ese riesgo.
- A veces Carnation puede no estar disponible, y las notificaciones pueden retrasarse. No dependas de la app en una emergencia.

En la medida en que la ley lo permita, no somos responsables de lo que hagan otros miembros. Nada de lo aquí dispuesto limita los derechos que te otorga la ley como persona consumidora.

## Baja y cambios

Puedes exportar tus datos y eliminar tu cuenta en la app en cualquier momento. Cuando estos términos cambian, también cambia la fecha de arriba. Si no estás de acuerdo con un cambio, puedes eliminar tu cuenta.
`;

const privacy = `
Estar en Carnation dice algo personal de ti, así que recopilamos poco y mostramos menos. No vendemos tus datos. La app no tiene redes publicitarias, rastreadores ni analítica de terceros.

## Qué guardamos y por qué

- **Tu correo electrónico**, para que inicies sesión y para enviarte las notificaciones que elijas.
- **Tu perfil**: nombre, fecha de nacimiento, identidad, ciudad, fotos y lo que agregues. Revela tu orientación sexual o identidad de género, por lo que antes pedimos tu consentimiento. Lo retiras al eliminar tu cuenta.
- **Tu zona**, si permites la ubicación. Reducimos tu posición a un cuadrado de aproximadamente 1 km y solo guardamos el más reciente. Un marcador que decidas poner para ti o para una publicación se redondea a unos 100 m.
- **Lo que haces aquí**: publicaciones, comentarios, me gusta, mensajes, a quién sigues, bloqueos, grupos, eventos, visitas a perfiles, respuestas a retos, reportes y sugerencias, para ofrecer esas funciones.
- **Tus dispositivos**: el modelo, cuándo se usó por última vez y un token de notificaciones.
- **Compras**: el recibo de la tienda y cuándo termina Premium. Nunca vemos tu tarjeta.
- **Datos técnicos**: versión de la app, modelo del teléfono y errores recientes, solo si los adjuntas a una sugerencia.

También calculamos totales diarios, como cuántos mensajes se enviaron. No identifican a nadie. La detección de rostros se ejecuta en tu teléfono y solo cuenta rostros.

## Quién lo ve

- **Otros miembros** ven tu perfil, tu edad, tu ciudad actual, tu distancia aproximada, si estás en línea, tus visitas a su perfil, tu puesto en el reto y lo que publicas o a qué te unes. Nunca ven tu correo, tu fecha de nacimiento ni tu zona guardada. Puedes ocultar más en Privacidad y seguridad. Donde sabemos que un país es peligroso, tus fotos de perfil se difuminan para los miembros que no sigues y tu distancia se oculta, a menos que elijas otra cosa.
- **El equipo de moderación** ve perfiles, reportes y sugerencias. Cuando se reporta un mensaje, ve ese mensaje. Si el chat ya no está disponible, por ejemplo tras un bloqueo, ve también hasta 10 mensajes anteriores de quien lo envió. No ve direcciones de correo, posiciones ni otros chats.
- **Quienes operan nuestros servidores** pueden acceder a la base de datos. **Los chats no tienen cifrado de extremo a extremo.**
- **Nuestros proveedores de alojamiento y de correo** tratan datos por encargo nuestro. Nuestros correos no incluyen el texto de los mensajes, el nombre de otro miembro ni nada sobre sexualidad. Apple o Google sabe que descargaste la app y qué compraste.
- **Los anunciantes** no reciben nada de nosotros. Los anuncios se eligen solo por país. Al tocar uno, se abre el sitio del anunciante.
- **Las autoridades** pueden obtener datos si lo exige una ley que nos obligue.

## Cuánto tiempo lo guardamos

- Casi todo se conserva hasta que lo elimines o elimines tu cuenta.
- Tu marcador del mapa se elimina al vencer, como máximo a las 12 horas.
- Las visitas a perfiles se eliminan a los 30 días.
- La sesión de un dispositivo se cierra tras 90 días sin uso.
- Se conserva una copia del contenido reportado hasta que moderación decida, aunque se elimine el original o la cuenta.
- Si se elimina una cuenta inhabilitada, conservamos un código irreversible generado a partir de su correo, para que no pueda registrarse de nuevo.
- Los datos eliminados pueden permanecer en una copia de seguridad del servidor hasta que esta se reemplace.

## Tus opciones

En la app puedes corregir tu perfil, exportar tus datos y eliminar tu cuenta. También puedes contactarnos para oponerte al uso de tus datos o limitarlo, y presentar una queja ante tu autoridad de protección de datos.

## De qué no podemos protegerte

Otro miembro puede fotografiar su pantalla o mentir sobre quién es. Tu proveedor de red puede ver que te conectas a Carnation, aunque no lo que haces aquí. Quien revise tu teléfono a fondo puede encontrar la app, incluso con un PIN y un ícono neutro.
`;

const rules = `
Carnation debería sentirse como una sala llena de amistades. Estas normas se aplican en todas partes: perfiles, publicaciones, chats, grupos, páginas y eventos.

## Nunca saques a nadie del clóset

No reveles que alguien está aquí ni compartas su nombre, fotos, mensajes o paradero sin su permiso. Para algunos miembros, eso podría significar la cárcel o algo peor. Lo que se dice en un grupo de apoyo se queda ahí.

## Sé tú

Usa tu propio rostro y tu edad real. Puedes usar un apodo. No te hagas pasar por otra persona u organización.

## Solo personas adultas

Debes tener 18 años o más. Todo lo que sexualice o ponga en peligro a una persona menor de edad lleva a la inhabilitación de la cuenta.

## Sé amable

Nada de amenazas, acoso ni chantaje. Nada de odio por raza, origen, religión, identidad de género, cuerpo, edad, discapacidad o estado de VIH. Si alguien dice que no o deja de responder, no insistas.

## Cuida lo que muestras

Nada de desnudos ni contenido sexual en perfiles, publicaciones, grupos, páginas o eventos. En un chat, nunca envíes nada sexual que la otra persona no haya pedido.

## Nada de spam ni estafas

No pidas dinero a los miembros, no envíes el mismo mensaje a mucha gente ni vendas sexo, drogas o armas. Los negocios van en una página.

## Si algo anda mal

Toca Reportar en el perfil, la foto, la publicación o el mensaje. No le decimos a la otra persona quién la reportó. También puedes bloquearla, y así dejarán de verse mutuamente. Durante un bloqueo, lo que una persona escribe en las publicaciones de la otra, o en un grupo que la otra administra, también se oculta a los demás. El equipo de moderación puede quitar contenido e inhabilitar cuentas, y la inhabilitación se puede apelar.
`;

const childSafety = `
Carnation es para personas adultas. Prohibimos el abuso y la explotación sexual infantil en todas sus formas, incluidos el material de abuso, el grooming, la sextorsión, la trata y cualquier representación sexualizada de menores.

## Prevención

Todas las personas indican su fecha de nacimiento, y se rechaza a quienes tienen menos de 18 años. El equipo de moderación revisa cada perfil y cada foto de perfil antes de que otros miembros puedan verlos.

## Cómo reportar

En la app, toca Reportar en el perfil, la foto, la publicación o el mensaje y elige el motivo “Alguien menor de 18”. Estos reportes pasan al principio de la cola de moderación. También puedes escribirnos desde la página de contacto. **Si una persona menor de edad está en peligro inmediato, llama primero a los servicios de emergencia.**

## Qué hacemos

Quitamos el contenido, inhabilitamos la cuenta y denunciamos el material de abuso sexual infantil ante la autoridad competente, según lo exige la ley.
`;

const contact = `
## Preguntas e ideas

En la app, abre Ajustes y toca Enviar sugerencia. Tu mensaje le llega al equipo.

## Un miembro o una publicación

Toca Reportar en el perfil, la foto, la publicación o el mensaje. Los reportes sobre menores, personas sacadas del clóset y chantaje se revisan primero.

## Una cuenta inhabilitada

Inicia sesión para leer el motivo y enviar una apelación.
`;

const accountDeletion = `
## Cómo eliminar tu cuenta de Carnation

1. Abre Carnation en cualquier teléfono e inicia sesión con tu correo.
2. Abre el menú en Inicio y luego Ajustes. Si tu perfil está incompleto o fue rechazado, toca los tres puntos de arriba. Si tu cuenta está inhabilitada, desplázate hacia abajo.
3. Toca Eliminar cuenta y confirma.

Si no puedes usar la app, escríbenos desde el correo de tu cuenta y pídenos que la eliminemos.

**Eliminar tu cuenta no cancela Premium.** Cancélalo en el App Store o en Google Play.

## Qué se elimina de inmediato

Tu correo, perfil, fotos, zona, publicaciones, comentarios, me gusta, seguidores y seguidos, sugerencias y el contenido de todos los mensajes que enviaste. Tus grupos pasan a su miembro más antiguo, tus páginas se cierran y tus próximos eventos se cancelan. Una cuenta muy grande se oculta de inmediato, y borrar su contenido tarda más.

## Qué se conserva

- Lo que escribieron otras personas, incluidos los mensajes que te enviaron.
- Los eventos que creaste para un grupo, sin tu nombre. El título, la hora y el lugar de tus otros eventos cancelados se conservan hasta cuando habrían terminado.
- Una copia del contenido reportado, hasta que moderación decida sobre el reporte.
- Si la cuenta estaba inhabilitada, un código irreversible generado a partir de su correo, para que no pueda registrarse de nuevo.
- Las copias de seguridad del servidor, hasta que se reemplacen.
`;

export const es: typeof en = {
  updatedLabel: 'Última actualización',
  operatorTitle: 'Quién opera Carnation',
  documents: {
    terms: { title: 'Términos', body: terms },
    privacy: { title: 'Aviso de privacidad', body: privacy },
    rules: { title: 'Normas de la comunidad', body: rules },
    'child-safety': { title: 'Seguridad infantil', body: childSafety },
    contact: { title: 'Contacto', body: contact },
    'delete-account': { title: 'Eliminar tu cuenta', body: accountDeletion },
  },
};
