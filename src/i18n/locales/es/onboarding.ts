export const onboarding = {
  progress: 'Paso {{stepNumber}} de {{stepCount}}',
  submit: 'Enviar a revisión',
  readRights: 'Derechos por país',
  name: {
    title: '¿Cuál es tu <em>nombre</em>?',
    message: 'Es el que verán otros miembros. Basta con tu nombre de pila o un apodo.',
  },
  birthDate: {
    title: '¿Cuándo <em>naciste</em>?',
    message:
      'Carnation es para personas adultas. Los demás solo ven tu edad, y la fecha no se puede cambiar una vez aprobado tu perfil.',
  },
  identity: {
    title: '¿Cómo te <em>identificas</em>?',
    message:
      'Elige lo que mejor te describa hoy. Se muestra en tu perfil y puedes cambiarlo cuando quieras.',
  },
  city: {
    title: '¿Dónde <em>vives</em>?',
    message: 'Para empezar, te mostraremos la gente, los grupos y los eventos de ahí.',
    hint: '¿No está en la lista? Elige la ciudad grande más cercana.',
    privacy:
      'Donde ser queer puede ponerte en riesgo, difuminamos tus fotos y ocultamos tu distancia desde el principio.',
  },
  photo: {
    title: 'Agrega una foto <em>tuya</em>',
    message: 'El equipo de moderación revisa cada perfil antes de que aparezca.',
    add: 'Agregar tu foto',
    change: 'Cambiar tu foto',
    choose: 'Elegir una foto',
    chooseAnother: 'Elegir otra foto',
    guidelines: {
      alone: 'Solo tú',
      light: 'Buena luz',
      noGroups: 'Sin grupos',
      noSunglasses: 'Ojos visibles',
    },
  },
  consent: {
    title: 'Una última <em>cosa</em>',
    message: 'La ubicación es opcional. Las dos casillas de abajo son necesarias para unirte.',
    hasAcceptedTerms: 'Acepto los términos y las normas de la comunidad.',
    hasConsentedToProcessing:
      'Doy mi consentimiento para que Carnation guarde mi orientación sexual o identidad de género y la muestre a otros miembros. Puedo retirarlo eliminando mi cuenta.',
    missing: 'Marca ambas casillas para unirte.',
    documents: {
      terms: 'Términos',
      rules: 'Normas de la comunidad',
      privacy: 'Aviso de privacidad',
    },
  },
  location: {
    allow: 'Permitir ubicación',
    undetermined: {
      title: 'Mira quién está cerca',
      message: 'Solo guardamos una zona de aproximadamente 1 km, nunca tu posición exacta.',
    },
    granted: {
      title: 'Ubicación activada',
      message:
        'Solo guardamos una zona de aproximadamente 1 km. Apareces en el mapa solo cuando tú lo decides.',
    },
    denied: {
      title: 'Ubicación desactivada',
      message: 'No hay problema. Usaremos tu ciudad de residencia.',
    },
    blocked: {
      title: 'Ubicación desactivada',
      message:
        'Usaremos tu ciudad de residencia. Puedes permitir la ubicación en los ajustes del teléfono.',
    },
  },
  pending: {
    title: 'Tu perfil está en <em>revisión</em>',
    message: 'Gracias por unirte. Una persona de moderación revisa cada perfil nuevo.',
    hidden: {
      title: 'Los miembros aún no te ven',
      message: 'Por ahora, solo el equipo de moderación ve tu perfil.',
    },
    browse: {
      title: 'Date una vuelta',
      message: 'Mira publicaciones, perfiles, grupos y eventos.',
    },
    approval: {
      title: 'Luego, participa',
      message: 'Chatea, publica y sigue a gente cuando se apruebe tu perfil.',
    },
    dismiss: 'Empezar a explorar',
  },
  approved: {
    title: 'Ya eres parte de Carnation',
    message: 'Tu perfil fue aprobado. Ya puedes chatear, publicar y seguir a gente.',
  },
  rejected: {
    title: '<em>Aún</em> sin aprobar',
    reason: 'Lo que dijo moderación',
    message: 'Corrige tus datos si hace falta y envía una foto nueva. Lo revisaremos otra vez.',
    editProfile: 'Corregir mi perfil',
  },
  signOut: {
    title: '¿Cerrar sesión?',
    message: 'Puedes volver a iniciar sesión con tu correo.',
    draftMessage: 'No se guardará lo que llevas escrito.',
  },
  banner: {
    pending: {
      title: 'Estamos revisando tu perfil',
      message:
        'Mientras tanto, explora. Podrás chatear, publicar y seguir a gente cuando se apruebe.',
    },
    hidden: {
      title: 'Tu perfil está oculto por ahora',
      message:
        'Fue reportado y moderación lo está revisando. Puedes seguir con tus chats, pero no iniciar otros.',
    },
  },
};
