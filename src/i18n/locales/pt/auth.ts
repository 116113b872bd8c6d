export const auth = {
  welcome: {
    title: 'Encontre sua turma,\nonde você estiver',
    message: 'Amizades, grupos e eventos para homens gays, bi e queer e pessoas não binárias.',
    continue: 'Continuar com e-mail',
    adultsOnly: 'Apenas para maiores de 18 anos',
    terms: 'Termos',
    privacy: 'Privacidade',
  },
  email: {
    title: 'Qual é o seu <em>e-mail</em>?',
    message: 'Vamos enviar um código para você entrar ou se cadastrar. Sem senha para lembrar.',
    neutralTitle: 'Entrar',
    neutralMessage: 'Digite seu e-mail e enviaremos um código.',
    label: 'Endereço de e-mail',
    placeholder: 'nome@example.com',
    privacy: 'Outros membros nunca veem seu endereço, e nossos e-mails são discretos.',
    submit: 'Enviar código',
  },
  code: {
    title: 'Digite seu <em>código</em>',
    message: 'Enviamos 6 dígitos para <email/>. Eles valem por 10 minutos.',
    label: 'Código de acesso',
    resendCountdown: 'Enviar novo código em {{time}}',
    resend: 'Enviar novo código',
    resent: 'Enviamos um novo código.',
  },
  pin: {
    message: 'Esta conta é protegida por um PIN.',
    codeExpired: 'Seu código expirou. Volte e peça outro.',
    resetTitle: 'Redefinir seu PIN?',
    resetMessage:
      'Para proteger sua conta, isso leva 7 dias. Depois, você poderá entrar só com um código. Digitar o PIN correto cancela a redefinição.',
    resetAction: 'Iniciar redefinição',
    resetPending:
      'Uma redefinição foi solicitada. A partir de {{time}}, você poderá entrar sem o PIN. Digitar o PIN correto cancela o pedido.',
  },
  signOut: 'Sair',
};
