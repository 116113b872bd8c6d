export const reports = {
  titles: {
    user: 'Reportar miembro',
    photo: 'Reportar foto',
    post: 'Reportar publicación',
    comment: 'Reportar comentario',
    message: 'Reportar mensaje',
    group: 'Reportar grupo',
    page: 'Reportar página',
    event: 'Reportar evento',
  },
  introduction: '¿Qué pasa? Solo el equipo de moderación ve quién envió un reporte.',
  reasonLabel: 'Motivo',
  reasons: {
    fake_profile: 'Perfil falso o suplantación',
    underage: 'Alguien menor de 18',
    harassment: 'Acoso o amenazas',
    hate: 'Discurso de odio',
    outing: 'Sacar del clóset o exponer a alguien',
    blackmail: 'Chantaje o extorsión',
    sexual_content: 'Contenido sexual no deseado',
    spam: 'Spam o estafa',
    other: 'Otra cosa',
  },
  noteLabel: 'Cuéntanos más (opcional)',
  evidenceHint:
    'Moderación recibe una copia de lo que reportas, aunque luego se cambie o se elimine.',
  messageEvidenceHint:
    'Moderación recibe una copia de este mensaje. Si el chat ya no está disponible, también recibe hasta 10 mensajes anteriores de esta persona, y ninguno tuyo.',
  submit: 'Enviar reporte',
  sent: {
    title: 'Reporte enviado',
    message: 'Gracias por cuidar a la comunidad. Te avisaremos cuando moderación lo haya atendido.',
    urgent:
      'Lo revisaremos con prioridad. Si alguien está en peligro ahora, acude a una persona de confianza o a una organización LGBTQ+ local.',
    blackmail:
      'Lo revisaremos con prioridad. No es tu culpa. Pagar casi nunca lo detiene, así que guarda los mensajes y habla con una persona de confianza o con una organización LGBTQ+ local.',
    blockHint:
      'Si bloqueas a esta persona, no se verán en ninguna parte de Carnation. No le avisaremos.',
    block: 'Bloquear a esta persona',
    blocked: 'Persona bloqueada',
  },
};
