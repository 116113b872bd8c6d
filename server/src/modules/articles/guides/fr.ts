import type { en } from './en';

export const fr: typeof en = {
  meeting: {
    title: 'Se rencontrer en sécurité',
    body: `La plupart des premières rencontres se passent bien. Quelques habitudes aident quand ce n’est pas le cas.

## Avant la rencontre

- Demande un court appel vidéo. « Photo examinée » signifie que la modération a regardé une photo. Cela ne prouve pas qui t’écrit.
- Garde pour toi ton nom de famille, ton adresse et ton lieu de travail pour l’instant.
- Ne montre ni ton visage, ni tes tatouages, ni ton logement sur des photos intimes. Tout écran peut être photographié.
- Dis à une personne de confiance où tu seras, et convenez d’une heure pour donner des nouvelles.

## Pendant la rencontre

- Choisis un lieu fréquenté que tu connais, et fais l’aller et le retour par tes propres moyens.
- Garde ton verre et ton téléphone avec toi.
- Pars si le lieu change à la dernière minute ou si d’autres personnes arrivent. Tu n’as pas à te justifier.

## Si on menace de t’outer

1. Essaie de ne pas payer et de ne plus rien envoyer. Les exigences s’arrêtent rarement à la première.
2. Signale le message dans le chat, puis bloque la personne.
3. Ne garde les preuves que là où personne d’autre ne peut les trouver.
4. Parle à une personne de confiance. Là où les actes entre personnes de même sexe sont criminalisés, consulte une association LGBTQ ou un cabinet d’avocats **avant** d’aller voir la police.

Ce n’est pas ta faute.

## Ta santé

En cas d’exposition possible au VIH, demande tout de suite un traitement post-exposition (TPE ou PEP) dans un centre de soins. Il doit commencer dans les 72 heures.`,
  },
  travelling: {
    title: 'Voyager avec prudence',
    body: `La loi locale s’applique aussi aux personnes de passage, même en escale.

## Avant de partir

- Ouvre dans Droits chaque pays de ton itinéraire, pour pouvoir le lire hors ligne.
- Lis les conseils aux voyageurs de ton gouvernement et note sur papier le numéro de ton ambassade.
- Ton mariage, ta parentalité ou la mention de genre sur tes papiers peuvent ne pas être reconnus. Emporte les documents dont tu aurais besoin à l’hôpital.
- Vérifie les règles concernant tes médicaments, y compris la PrEP, le traitement du VIH et les hormones.

## Ton téléphone

- Dans Vie privée et sécurité, définis un PIN et choisis une icône neutre.
- Cela arrête un regard curieux, pas une autorité qui t’oblige à déverrouiller le téléphone.
- Si une fouille est possible, **déconnecte-toi et désinstalle l’app avant la frontière**. Vérifie aussi tes photos, tes e-mails et tes autres conversations. Tu retrouveras ton compte en te reconnectant.

## Sur place

- Dans certains pays, la police et des criminels utilisent de faux profils pour fixer des rendez-vous. Méfie-toi des personnes pressées.
- Réfléchis bien avant de te montrer sur la carte ou de donner le nom de ton hôtel.
- Demande avant de photographier ou de mentionner des personnes du pays. Elles restent après ton départ.

## En cas d’arrestation

Reste calme. Demande un avocat et à contacter ton consulat. Dis-en le moins possible et évite de signer ce que tu ne peux pas lire.`,
  },
  reading: {
    title: 'Comment lire cette rubrique',
    body: `La rubrique Droits t’indique ce que dit la loi. Elle ne peut pas te dire comment on te traitera.

## La situation légale

**Légal** signifie qu’aucune loi n’interdit les actes entre adultes consentants de même sexe. Le harcèlement et la violence restent possibles. Quand nous avons connaissance de persécutions ou d’autres lois utilisées contre nous, un avertissement accompagne la situation légale.

La **peine** est la plus lourde possible, où que ce soit dans le pays, même si elle est rarement prononcée.

## Les sujets

- **Aucune donnée** signifie que nous ne savons pas. Cela ne veut pas dire non.
- **Selon la région** signifie que cela dépend de l’État ou de la province.
- **Unions civiles** peut indiquer Non là où le mariage les a remplacées.
- **Limites à l’expression** indique Non quand nous n’en connaissons aucune.

## Histoire et dates

La chronologie est incomplète. L’année est en général celle où un changement s’est appliqué à tout le pays.

Les lois peuvent changer vite, et certains sujets reposent sur des sources plus anciennes que la situation légale. Chaque pays affiche sa date et ses sources.

## D’où viennent ces informations

Elles ont été compilées à partir de sources publiques, surtout [ILGA World](https://database.ilga.org/), avec un modèle d’IA. Notre modération peut les corriger. Elles n’ont pas été relues par des juristes et **ne constituent pas un conseil juridique**. Si tu vois une erreur, signale-la avec « Donner mon avis ».`,
  },
};
