export const safety = {
  title: 'Privacidad y seguridad',
  groups: {
    visibility: 'Lo que ven los demás',
    chats: 'Chats',
    phone: 'En este teléfono',
    account: 'Tu cuenta',
  },
  defaults: {
    title: 'Protección automática activada',
    active:
      'Vives o estás en un país de alto riesgo. A menos que elijas otra cosa, ocultamos tu distancia y tus listas de seguidores y seguidos, difuminamos tus fotos y no enviamos notificaciones.',
    inactive:
      'En un país de alto riesgo ocultamos tu distancia y tus listas de seguidores y seguidos, y difuminamos tus fotos, salvo que lo hayas configurado tú.',
  },
  switches: {
    hideDistance: { title: 'Mostrar mi distancia', subtitle: 'Con una precisión máxima de 1 km' },
    blurPhotos: { title: 'Difuminar mis fotos', subtitle: 'Salvo para quienes sigo' },
    hideFollowLists: { title: 'Mostrar mis listas', subtitle: 'A quién sigo y quién me sigue' },
    hideOnlineState: { title: 'Mostrar si estoy en línea', subtitle: 'Un punto verde en mi foto' },
    shareReadReceipts: {
      title: 'Confirmaciones de lectura',
      subtitle: 'Los miembros Premium ven cuándo leo',
    },
    invisible: { title: 'Visitas invisibles', subtitle: 'No aparecer en listas de visitantes' },
    isPaused: {
      title: 'Pausar mi perfil',
      subtitle: 'Te oculta de búsquedas, mapa y listas. Los chats siguen.',
    },
    showNotificationPreviews: {
      title: 'Vista previa de notificaciones',
      subtitle: 'Mostrar nombres y mensajes',
    },
  },
  lifetimeFootnote:
    'El plazo se aplica a los mensajes nuevos de tus chats nuevos y de los chats existentes que no tengan uno. Ambas personas pueden cambiarlo en el chat. Si lo desactivas, los chats existentes quedan como están.',
  appSwitcherFootnote:
    'Con un PIN, un ícono neutro o la protección automática, el contenido de la app se oculta en el selector de apps.',
  blocked: { title: 'Miembros bloqueados', subtitle: 'No pueden verse ni escribirse' },
  paused: {
    title: 'Tu perfil está en pausa',
    message: 'No apareces en búsquedas, en el mapa ni en listas. Tus chats siguen.',
    resume: 'Volver a mostrar mi perfil',
  },
  offer: {
    heading: 'Protege este <em>teléfono</em>',
    message:
      'Si alguien te quita o revisa el teléfono, encontrará menos con un PIN, mensajes temporales y un ícono neutro. Los tres son gratis.',
    footnote: 'Puedes cambiarlos cuando quieras en Privacidad y seguridad.',
  },
  pin: {
    title: 'Bloqueo con PIN',
    subtitle: 'Pedirlo cada vez que se abre la app',
    change: 'Cambiar PIN',
    enter: 'Ingresa tu PIN',
    enterCurrent: 'Ingresa tu PIN actual',
    choose: 'Elige un PIN',
    chooseMessage:
      'Lo necesitarás para abrir la app e iniciar sesión. No uses el mismo código de tu teléfono.',
    repeat: 'Ingrésalo de nuevo',
    repeatMessage:
      'Restablecer un PIN olvidado tarda 7 días. Se cerrará la sesión en tus otros dispositivos.',
    disableMessage: 'Esto desactiva el PIN y cierra la sesión en tus otros dispositivos.',
    mismatch: 'No coinciden. Elige de nuevo.',
    mustDiffer: 'Elige dígitos distintos de los de tu PIN.',
    alreadySet: 'Tu cuenta ya tiene un PIN. Ingrésalo primero.',
    progress: 'Dígitos ingresados: {{digitCount}} de {{total}}',
    deleteDigit: 'Borrar el último dígito',
    delayInSeconds_one: 'Demasiados intentos. Espera {{count}} segundo.',
    delayInSeconds_many: 'Demasiados intentos. Espera {{count}} de segundos.',
    delayInSeconds_other: 'Demasiados intentos. Espera {{count}} segundos.',
    delayInMinutes_one: 'Demasiados intentos. Espera {{count}} minuto.',
    delayInMinutes_many: 'Demasiados intentos. Espera {{count}} de minutos.',
    delayInMinutes_other: 'Demasiados intentos. Espera {{count}} minutos.',
    delayInHours_one: 'Demasiados intentos. Espera {{count}} hora.',
    delayInHours_many: 'Demasiados intentos. Espera {{count}} de horas.',
    delayInHours_other: 'Demasiados intentos. Espera {{count}} horas.',
    results: {
      enable: 'Bloqueo con PIN activado.',
      change: 'Se cambió tu PIN. Si usas un segundo PIN, vuelve a crearlo.',
      disable: 'Bloqueo con PIN desactivado.',
      setDuress: 'Guardado.',
      removeDuress: 'Ahora este teléfono no tiene segundo PIN.',
    },
  },
  duress: {
    title: 'Segundo PIN',
    heading: 'Si te <em>obligan</em> a desbloquear',
    effect:
      'Ingresa tu segundo PIN en lugar del verdadero. Sin ningún aviso, la app cierra la sesión, borra sus datos de este teléfono y muestra una pantalla de acceso neutra. Tu cuenta y tus chats seguirán ahí cuando vuelvas a iniciar sesión.',
    scope:
      'Solo funciona en este teléfono, hasta que cierres sesión o cambies tu PIN. Esta pantalla se ve igual tengas uno o no.',
    warning:
      'Quien esté mirando puede notar que se cerró la sesión, y en algunos lugares borrar datos durante una inspección es delito. Solo tú puedes decidir qué es más seguro.',
    set: 'Crear un segundo PIN',
    remove: 'No usar segundo PIN',
    choose: 'Elige un segundo PIN',
    chooseMessage: 'Elige dígitos que no vayas a escribir por error.',
    repeatMessage:
      'Desde ahora, estos dígitos cierran tu sesión y borran los datos de la app de este teléfono.',
  },
  lock: {
    forgot: '¿Olvidaste tu PIN?',
    forgotMessage:
      'Cierra sesión para borrar los datos de la app de este teléfono. Cuando vuelvas a iniciarla, podrás pedir que se restablezca el PIN, lo que tarda 7 días.',
    resetCancelled:
      'Alguien usó tu correo para pedir que se restableciera el PIN. Ya lo cancelamos. Si no fuiste tú, cambia tu dirección de correo.',
  },
  icon: {
    title: 'Ícono de la app',
    message:
      'Elige qué se ve en tu pantalla de inicio. Con un ícono neutro, la pantalla de acceso no dice para qué es la app.',
    names: { default: 'Carnation', notes: 'Notas', calculator: 'Calculadora', weather: 'Tiempo' },
    iosLimits:
      'Tu iPhone sigue mostrando el nombre Carnation bajo el ícono, en la búsqueda y en Configuración.',
    androidLimits:
      'También cambia el nombre en tu pantalla de inicio, y puede que la app se cierre. Los ajustes del teléfono y la tienda de apps siguen mostrando Carnation.',
  },
  devices: {
    title: 'Sesiones abiertas',
    subtitle: 'Mira dónde tienes sesión abierta',
    onlyCurrent: 'Solo este teléfono',
    summary_one: 'Este teléfono y {{count}} más',
    summary_many: 'Este teléfono y {{count}} más',
    summary_other: 'Este teléfono y {{count}} más',
    message:
      'Cierra la sesión de un dispositivo que perdiste o no reconoces. Crea también un PIN, para que no baste tu correo para volver a entrar.',
    current: 'Este teléfono',
    unknown: 'Dispositivo desconocido',
    signedIn: 'Inicio de sesión: {{date}}',
    lastUsed: 'Último uso: {{date}}',
    signOut: 'Cerrar sesión en {{name}}',
    confirmTitle: '¿Cerrar sesión en {{name}}?',
    confirmMessage:
      'Pierde el acceso a tu cuenta ahora. Lo que tenga guardado se borrará cuando vuelva a conectarse.',
  },
  email: {
    title: 'Cambiar correo',
    message:
      'Inicias sesión con {{email}}. Enviaremos un código a la nueva dirección para confirmarla.',
    label: 'Nuevo correo',
    hint: 'Elige uno que solo tú puedas abrir.',
    codeLabel: 'Código de confirmación',
    changed: 'Se cambió tu correo.',
  },
};
