import type { en } from './en';

const terms = `
Estes termos são o acordo entre você e quem opera o Carnation (“nós”). Você os aceita ao criar um perfil.

## Quem pode participar

O Carnation é uma comunidade para homens gays, bi e queer e pessoas não binárias. Você precisa ter 18 anos ou mais, usar uma foto nítida do seu próprio rosto e ter uma única conta. A moderação analisa cada novo perfil. Até a aprovação, você pode explorar, mas não escrever para ninguém.

Você entra com um código que enviamos por e-mail. Qualquer pessoa com acesso a essa caixa de entrada pode pedir um código, então mantenha-a privada e considere criar um PIN.

## O que você compartilha

Suas palavras e fotos continuam sendo suas. Você nos autoriza a armazená-las, redimensioná-las e mostrá-las às pessoas com quem as compartilha, apenas para operar o Carnation e apenas até você excluí-las. Compartilhe só o que você tem o direito de compartilhar e siga as regras da comunidade.

## Moderação

O que for denunciado por três membros fica oculto até a moderação analisar. A moderação pode recusar um perfil ou uma foto, remover conteúdo e banir uma conta que viole as regras. Se a sua for banida, você vê o motivo e pode recorrer no app.

## Premium

O chat e todos os recursos de segurança são grátis. Contas gratuitas veem anúncios. O Premium é uma assinatura opcional que você compra na App Store ou no Google Play, pelo preço mostrado antes do pagamento. Ela é renovada até você cancelar nessa loja, que também cuida dos reembolsos. **Excluir sua conta ou o app não cancela a assinatura.**

## O que não podemos prometer

- “Foto analisada” significa que alguém da moderação viu a foto. Não verificamos identidade nem antecedentes.
- Eventos, grupos e páginas são conduzidos por membros, não por nós.
- A seção Direitos traz informações gerais. Elas podem estar erradas ou desatualizadas e não são orientação jurídica.
- Em alguns países, usar o Carnation pode colocar você em perigo. Nenhuma configuração elimina esse risco.
- O Carnation pode ficar indisponível às vezes, e as notificações podem atrasar. Não dependa dele em uma emergência.

Na medida permitida por lei, não nos responsabilizamos pelo que outros membros fazem. Nada aqui limita os direitos do consumidor que a lei garante a você.

## Saída e alterações

Você pode exportar seus dados e excluir sua conta no app a qualquer momento. Quando estes termos mudam, a data no topo também muda. Se não concordar com uma alteração, você pode excluir sua conta.
`;

const privacy = `
Estar no Carnation diz algo pessoal sobre você, por isso coletamos pouco e mostramos menos ainda. Não vendemos seus dados. O app não tem rede de publicidade, rastreadores nem ferramentas de análise de terceiros.

## O que guardamos e por quê

- **Seu endereço de e-mail**, para você entrar e para enviar as notificações que você escolher.
- **Seu perfil**: nome, data de nascimento, identidade, cidade, fotos e o que mais você adicionar. Ele revela sua orientação sexual ou identidade de gênero, por isso pedimos seu consentimento antes. Você o revoga excluindo sua conta.
- **Sua área**, se você permitir a localização. Reduzimos sua posição a um quadrado de cerca de 1 km e guardamos só o mais recente. Um marcador que você decida colocar para si ou para uma publicação é arredondado para cerca de 100 m.
- **O que você faz aqui**: publicações, comentários, curtidas, mensagens, quem você segue, bloqueios, grupos, eventos, visitas a perfis, respostas aos desafios, denúncias e feedback, para que esses recursos funcionem.
- **Seus dispositivos**: o modelo, quando foi usado pela última vez e um token de notificação.
- **Compras**: o recibo da loja e quando o Premium termina. Nunca vemos seu cartão.
- **Dados técnicos**: versão do app, modelo do celular e erros recentes, só se você os anexar a um feedback.

Também calculamos totais diários, como quantas mensagens foram enviadas. Eles não identificam ninguém. A detecção de rostos roda no seu celular e apenas conta rostos.

## Quem vê

- **Outros membros** veem seu perfil, sua idade, sua cidade atual, sua distância aproximada, se você está online, suas visitas ao perfil deles, sua posição no desafio, o que você publica e do que participa. Nunca veem seu e-mail, sua data de nascimento nem sua área armazenada. Você pode ocultar mais em Privacidade e segurança. Onde sabemos que um país é perigoso, suas fotos de perfil ficam desfocadas para os membros que você não segue e sua distância fica oculta, a menos que você mude isso.
- **A moderação** vê perfis, denúncias e feedback. Quando uma mensagem é denunciada, vê essa mensagem. Se o chat não estiver mais disponível, por exemplo após um bloqueio, vê também até 10 mensagens anteriores de quem a enviou. Não vê endereços de e-mail, posições nem outros chats.
- **As pessoas que operam nossos servidores** podem acessar o banco de dados. **Os chats não têm criptografia de ponta a ponta.**
- **Nossos provedores de hospedagem e de e-mail** tratam dados em nosso nome. Nossos e-mails não trazem texto de mensagens, nome de outro membro nem nada sobre sexualidade. A Apple ou o Google sabe que você baixou o app e o que comprou.
- **Anunciantes** não recebem nada de nós. Os anúncios são escolhidos só por país. Tocar em um abre o site do próprio anunciante.
- **Autoridades** podem obter dados se uma lei à qual estamos sujeitos assim exigir.

## Por quanto tempo guardamos

- Quase tudo fica guardado até você excluir o item ou a conta.
- Seu marcador no mapa é excluído quando expira, em no máximo 12 horas.
- As visitas a perfis são excluídas após 30 dias.
- Um dispositivo é desconectado após 90 dias sem uso.
- Uma cópia do conteúdo denunciado fica guardada até a moderação decidir, mesmo que o original ou a conta sejam excluídos.
- Se uma conta banida for excluída, guardamos um código irreversível gerado a partir do e-mail dela, para que não possa se cadastrar de novo.
- Dados excluídos podem permanecer em um backup do servidor até que ele seja substituído.

## Suas escolhas

No app, você pode corrigir seu perfil, exportar seus dados e excluir sua conta. Também pode entrar em contato para se opor ao uso dos seus dados ou limitá-lo, e reclamar à sua autoridade de proteção de dados.

## Do que não podemos proteger você

Outro membro pode fotografar a tela ou mentir sobre quem é. Seu provedor de rede pode ver que você se conecta ao Carnation, mas não o que faz aqui. Quem vasculhar seu celular com atenção pode encontrar o app, mesmo com um PIN e um ícone neutro.
`;

const rules = `
O Carnation deve ser como uma sala cheia de gente amiga. Estas regras valem em todo lugar: perfis, publicações, chats, grupos, páginas e eventos.

## Nunca tire ninguém do armário

Não revele que alguém está aqui nem compartilhe nome, fotos, mensagens ou paradeiro de uma pessoa sem a permissão dela. Para alguns membros, isso pode significar prisão ou algo pior. O que se diz em um grupo de apoio fica lá.

## Seja você

Use seu próprio rosto e sua idade real. Pode usar apelido. Não finja ser outra pessoa ou organização.

## Só pessoas adultas

Você precisa ter 18 anos ou mais. Qualquer coisa que sexualize ou coloque em perigo uma criança ou adolescente leva ao banimento.

## Seja gentil

Nada de ameaças, bullying ou chantagem. Nada de ódio por raça, origem, religião, identidade de gênero, corpo, idade, deficiência ou sorologia para o HIV. Se alguém disser não ou parar de responder, não insista.

## Cuide do que você mostra

Nada de nudez ou conteúdo sexual em perfis, publicações, grupos, páginas ou eventos. No chat, nunca envie nada sexual que a outra pessoa não tenha pedido.

## Nada de spam ou golpes

Não peça dinheiro aos membros, não envie a mesma mensagem para muita gente nem venda sexo, drogas ou armas. Lugar de negócio é em uma página.

## Se algo estiver errado

Toque em Denunciar no perfil, na foto, na publicação ou na mensagem. Não contamos à outra pessoa quem a denunciou. Você também pode bloqueá-la, e vocês deixam de se ver. Durante um bloqueio, o que uma pessoa escreve nas publicações da outra, ou em um grupo que a outra administra, também fica oculto para os demais. A moderação pode remover conteúdo e banir contas, e é possível recorrer de um banimento.
`;

const childSafety = `
O Carnation é para pessoas adultas. Proibimos o abuso e a exploração sexual de crianças e adolescentes em todas as formas, incluindo material de abuso, aliciamento, sextorsão, tráfico e qualquer representação sexualizada de menores.

## Prevenção

Todas as pessoas informam a data de nascimento, e quem tem menos de 18 anos não pode entrar. A moderação analisa cada perfil e cada foto de perfil antes que outros membros possam vê-los.

## Como denunciar

No app, toque em Denunciar no perfil, na foto, na publicação ou na mensagem e escolha o motivo “Alguém menor de 18”. Essas denúncias vão para o topo da fila da moderação. Você também pode falar conosco pela página de contato. **Se uma criança ou adolescente estiver em perigo imediato, ligue primeiro para os serviços de emergência.**

## O que fazemos

Removemos o conteúdo, banimos a conta e comunicamos o material de abuso sexual infantil à autoridade competente, conforme a lei exige.
`;

const contact = `
## Dúvidas e ideias

No app, abra Configurações e toque em Enviar feedback. Sua mensagem vai para a equipe.

## Um membro ou uma publicação

Toque em Denunciar no perfil, na foto, na publicação ou na mensagem. Denúncias sobre menores, pessoas tiradas do armário e chantagem são analisadas primeiro.

## Um banimento

Entre na conta para ler o motivo e enviar um recurso.
`;

const accountDeletion = `
## Como excluir sua conta do Carnation

1. Abra o Carnation em qualquer celular e entre com seu e-mail.
2. Abra o menu no Início e depois Configurações. Se seu perfil está incompleto ou foi recusado, toque nos três pontos no topo. Se sua conta foi banida, role a tela para baixo.
3. Toque em Excluir conta e confirme.

Se não puder usar o app, escreva para nós a partir do e-mail da sua conta e peça a exclusão.

**Excluir sua conta não cancela o Premium.** Cancele na App Store ou no Google Play.

## O que é excluído na hora

Seu e-mail, perfil, fotos, área, publicações, comentários, curtidas, listas de seguidores e seguidos, feedback e o conteúdo de todas as mensagens que você enviou. Seus grupos passam para o membro mais antigo, suas páginas são encerradas e seus próximos eventos são cancelados. Uma conta muito grande fica oculta na hora, e a exclusão do conteúdo leva mais tempo.

## O que fica

- O que outras pessoas escreveram, incluindo as mensagens que enviaram a você.
- Os eventos que você criou para um grupo, sem o seu nome. O título, o horário e o local dos seus outros eventos cancelados ficam até quando teriam terminado.
- Uma cópia do conteúdo denunciado, até a moderação decidir sobre a denúncia.
- Se a conta foi banida, um código irreversível gerado a partir do e-mail dela, para que não possa se cadastrar de novo.
- Os backups do servidor, até serem substituídos.
`;

export const pt: typeof en = {
  updatedLabel: 'Última atualização',
  operatorTitle: 'Quem opera o Carnation',
  documents: {
    terms: { title: 'Termos', body: terms },
    privacy: { title: 'Aviso de privacidade', body: privacy },
    rules: { title: 'Regras da comunidade', body: rules },
    'child-safety': { title: 'Segurança infantil', body: childSafety },
    contact: { title: 'Contato', body: contact },
    'delete-account': { title: 'Excluir sua conta', body: accountDeletion },
  },
};
