export const reports = {
  titles: {
    user: 'Denunciar membro',
    photo: 'Denunciar foto',
    post: 'Denunciar publicação',
    comment: 'Denunciar comentário',
    message: 'Denunciar mensagem',
    group: 'Denunciar grupo',
    page: 'Denunciar página',
    event: 'Denunciar evento',
  },
  introduction: 'O que aconteceu? Só a moderação vê quem enviou uma denúncia.',
  reasonLabel: 'Motivo',
  reasons: {
    fake_profile: 'Perfil falso ou se passando por alguém',
    underage: 'Alguém menor de 18',
    harassment: 'Assédio ou ameaças',
    hate: 'Discurso de ódio',
    outing: 'Tirar do armário ou expor alguém',
    blackmail: 'Chantagem ou extorsão',
    sexual_content: 'Conteúdo sexual indesejado',
    spam: 'Spam ou golpe',
    other: 'Outra coisa',
  },
  noteLabel: 'Conte mais (opcional)',
  evidenceHint:
    'A moderação recebe uma cópia do que você denuncia, mesmo que seja alterado ou excluído depois.',
  messageEvidenceHint:
    'A moderação recebe uma cópia desta mensagem. Se o chat não estiver mais disponível, recebe também até 10 mensagens anteriores desta pessoa, e nenhuma sua.',
  submit: 'Enviar denúncia',
  sent: {
    title: 'Denúncia enviada',
    message: 'Agradecemos por cuidar da comunidade. Avisaremos quando a moderação tiver analisado.',
    urgent:
      'Isso vai para o topo da nossa fila. Se alguém estiver em perigo agora, procure uma pessoa de confiança ou uma organização LGBTQ+ local.',
    blackmail:
      'Isso vai para o topo da nossa fila. A culpa não é sua. Pagar raramente resolve, então guarde as mensagens e fale com uma pessoa de confiança ou uma organização LGBTQ+ local.',
    blockHint:
      'Se você bloquear esta pessoa, vocês não vão se ver em nenhum lugar do Carnation. Ela não será avisada.',
    block: 'Bloquear esta pessoa',
    blocked: 'Pessoa bloqueada',
  },
};
