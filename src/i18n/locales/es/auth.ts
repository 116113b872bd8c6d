export const auth = {
  welcome: {
    title: 'Encuentra a tu gente,\nestés donde estés',
    message: 'Amistades, grupos y eventos para hombres gais, bi y queer y personas no binarias.',
    continue: 'Continuar con correo',
    adultsOnly: 'Solo para mayores de 18 años',
    terms: 'Términos',
    privacy: 'Privacidad',
  },
  email: {
    title: '¿Cuál es tu <em>correo</em>?',
    message: 'Te enviaremos un código para entrar o registrarte. Sin contraseñas que recordar.',
    neutralTitle: 'Iniciar sesión',
    neutralMessage: 'Escribe tu correo y te enviaremos un código.',
    label: 'Correo electrónico',
    placeholder: 'nombre@example.com',
    privacy: 'Otros miembros nunca ven tu dirección, y nuestros correos son discretos.',
    submit: 'Enviar código',
  },
  code: {
    title: 'Ingresa tu <em>código</em>',
    message: 'Enviamos 6 dígitos a <email/>. Son válidos por 10 minutos.',
    label: 'Código de acceso',
    resendCountdown: 'Enviar otro código en {{time}}',
    resend: 'Enviar otro código',
    resent: 'Te enviamos un código nuevo.',
  },
  pin: {
    message: 'Esta cuenta está protegida con un PIN.',
    codeExpired: 'Tu código venció. Vuelve atrás y pide otro.',
    resetTitle: '¿Restablecer tu PIN?',
    resetMessage:
      'Para proteger tu cuenta, esto tarda 7 días. Después podrás iniciar sesión solo con un código. Ingresar el PIN correcto cancela el proceso.',
    resetAction: 'Restablecer',
    resetPending:
      'Se pidió restablecer el PIN. Podrás iniciar sesión sin él a partir de esta fecha: {{time}}. Ingresar el PIN correcto cancela el proceso.',
  },
  signOut: 'Cerrar sesión',
};
