import type { en } from './en';

export const pt: typeof en = {
  meeting: {
    title: 'Encontros com segurança',
    body: `A maioria dos primeiros encontros corre bem. Alguns hábitos ajudam quando não é o caso.

## Antes do encontro

- Peça uma chamada de vídeo rápida. “Foto analisada” significa que alguém da moderação viu uma foto. Isso não prova quem está escrevendo para você.
- Por enquanto, não conte seu sobrenome, endereço ou local de trabalho.
- Deixe seu rosto, suas tatuagens e sua casa fora de fotos íntimas. Qualquer tela pode ser fotografada.
- Diga a alguém de confiança onde você vai estar e combinem um horário para dar notícias.

## Durante o encontro

- Escolha um lugar movimentado que você conheça, e vá e volte por conta própria.
- Mantenha sua bebida e seu celular com você.
- Vá embora se o lugar mudar de última hora ou se outras pessoas aparecerem. Você não deve explicação a ninguém.

## Se alguém ameaçar tirar você do armário

1. Tente não pagar nem enviar mais nada. As exigências raramente param na primeira.
2. Denuncie a mensagem no chat e depois bloqueie quem enviou.
3. Guarde as provas só onde ninguém mais possa encontrá-las.
4. Fale com alguém de confiança. Onde atos entre pessoas do mesmo sexo são crime, procure uma organização LGBTQ ou orientação jurídica **antes** de ir à polícia.

A culpa não é sua.

## Sua saúde

Se você pode ter se exposto ao HIV, peça a PEP em um serviço de saúde imediatamente. Ela precisa começar em até 72 horas.`,
  },
  travelling: {
    title: 'Viajar com cuidado',
    body: `A lei local também vale para visitantes, inclusive em uma escala.

## Antes de ir

- Abra em Direitos cada país do seu trajeto, para poder ler offline.
- Leia as recomendações de viagem do seu governo e anote em papel o telefone da sua embaixada.
- Seu casamento, seu vínculo parental ou o gênero nos seus documentos podem não ser reconhecidos. Leve os documentos de que precisaria em um hospital.
- Confira as regras para seus medicamentos, incluindo PrEP, tratamento do HIV e hormônios.

## Seu celular

- Em Privacidade e segurança, crie um PIN e escolha um ícone neutro.
- Isso barra uma olhada casual, mas não uma autoridade que obrigue você a desbloquear o celular.
- Se houver chance de revista, **saia da conta e desinstale o app antes da fronteira**. Confira também suas fotos, seu e-mail e outras conversas. Sua conta estará lá quando você entrar de novo.

## Durante a viagem

- Em alguns países, policiais e criminosos usam perfis falsos para marcar encontros. Desconfie de quem tem pressa.
- Pense duas vezes antes de aparecer no mapa ou dizer qual é o seu hotel.
- Pergunte antes de fotografar ou mencionar pessoas do lugar. Elas ficam depois que você vai embora.

## Em caso de detenção

Mantenha a calma. Peça um advogado e contato com o seu consulado. Fale o mínimo possível e evite assinar o que não conseguir ler.`,
  },
  reading: {
    title: 'Como ler esta seção',
    body: `A seção Direitos mostra o que diz a lei. Ela não tem como dizer como vão tratar você.

## A situação legal

**Permitido por lei** significa que nenhuma lei proíbe atos consensuais entre pessoas adultas do mesmo sexo. Assédio e violência ainda podem acontecer. Quando sabemos de perseguição ou de outras leis usadas contra nós, um alerta aparece junto da situação legal.

A **pena** é a mais dura possível em qualquer parte do país, mesmo que raramente seja aplicada.

## Os temas

- **Sem dados** significa que não sabemos. Não significa que não.
- **Varia por região** significa que depende do estado ou da província.
- **Uniões civis** pode mostrar Não onde o casamento as substituiu.
- **Limites à expressão** mostra Não quando não conhecemos nenhum.

## Histórico e datas

A linha do tempo é incompleta. O ano costuma indicar quando uma mudança passou a valer no país todo.

As leis podem mudar rápido, e alguns temas se baseiam em fontes mais antigas que as da situação legal. Cada país mostra sua data e suas fontes.

## De onde vêm os dados

Os dados foram compilados de fontes públicas, principalmente da [ILGA World](https://database.ilga.org/), com um modelo de IA. Nossa moderação pode corrigi-los. Eles não foram revisados por profissionais do direito e **não são orientação jurídica**. Se você notar um erro, envie um feedback.`,
  },
};
