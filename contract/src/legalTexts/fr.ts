import type { en } from './en';

const terms = `
Ces conditions constituent l’accord entre toi et l’exploitant de Carnation (« nous »). Tu les acceptes en créant un profil.

## Qui peut s’inscrire

Carnation est une communauté pour les hommes gays, bi et queer et les personnes non binaires. Tu dois avoir 18 ans ou plus, utiliser une photo nette de ton propre visage et n’avoir qu’un seul compte. La modération examine chaque nouveau profil. Tant qu’il n’est pas validé, tu peux explorer, mais tu ne peux écrire à personne.

Tu te connectes avec un code que nous t’envoyons par e-mail. Toute personne ayant accès à cette boîte peut demander un code : garde-la privée et pense à définir un PIN.

## Ce que tu partages

Tes textes et tes photos restent à toi. Tu nous autorises à les conserver, à les redimensionner et à les montrer aux personnes avec qui tu les partages, uniquement pour faire fonctionner Carnation et seulement jusqu’à ce que tu les supprimes. Ne partage que ce que tu as le droit de partager, et respecte les règles de la communauté.

## Modération

Un contenu signalé par trois membres est masqué jusqu’à son examen par la modération. Celle-ci peut refuser un profil ou une photo, retirer un contenu et bannir un compte qui enfreint les règles. Si ton compte est banni, tu en vois le motif et tu peux déposer un recours dans l’app.

## Premium

Le chat et toutes les fonctions de sécurité sont gratuits. Les comptes gratuits voient des publicités. Premium est un abonnement facultatif que tu achètes dans l’App Store ou sur Google Play, au prix affiché avant le paiement. Il se renouvelle jusqu’à ce que tu le résilies dans ce store, qui gère aussi les remboursements. **Supprimer ton compte ou l’app ne le résilie pas.**

## Ce que nous ne pouvons pas promettre

- « Photo examinée » signifie que la modération a vu la photo. Nous ne vérifions ni l’identité ni les antécédents.
- Les événements, les groupes et les pages sont gérés par des membres, pas par nous.
- La rubrique Droits donne des informations générales. Elles peuvent être inexactes ou dépassées, et ne constituent pas un conseil juridique.
- Dans certains pays, utiliser Carnation peut te mettre en danger. Aucun réglage ne supprime ce risque.
- Carnation peut parfois être indisponible, et les notifications peuvent avoir du retard. Ne compte pas dessus en cas d’urgence.

Dans la mesure permise par la loi, nous ne sommes pas responsables des actes des autres membres. Rien ici ne limite les droits que te reconnaît le droit de la consommation.

## Départ et modifications

Tu peux exporter tes données et supprimer ton compte dans l’app à tout moment. Quand ces conditions changent, la date en haut change aussi. Si tu n’acceptes pas une modification, tu peux supprimer ton compte.
`;

const privacy = `
Être sur Carnation dit quelque chose de personnel sur toi. Nous collectons donc peu, et montrons encore moins. Nous ne vendons pas tes données. L’app ne contient ni régie publicitaire, ni traceur, ni outil d’analyse tiers.

## Ce que nous conservons, et pourquoi

- **Ton adresse e-mail**, pour te connecter et t’envoyer les notifications que tu choisis.
- **Ton profil** : nom, date de naissance, identité, ville, photos et tout ce que tu ajoutes. Il révèle ton orientation sexuelle ou ton identité de genre, c’est pourquoi nous demandons d’abord ton consentement. Tu le retires en supprimant ton compte.
- **Ta zone**, si tu autorises la localisation. Nous réduisons ta position à un carré d’environ 1 km et ne gardons que le plus récent. Un repère que tu choisis de placer pour toi ou pour une publication est arrondi à environ 100 m.
- **Ce que tu fais ici** : publications, commentaires, j’aime, messages, suivis, blocages, groupes, événements, visites de profils, réponses aux défis, signalements et avis, pour assurer ces fonctions.
- **Tes appareils** : le modèle, sa dernière utilisation et un jeton de notification.
- **Tes achats** : le reçu du store et la date de fin de Premium. Nous ne voyons jamais ta carte bancaire.
- **Des infos techniques** : version de l’app, modèle du téléphone et erreurs récentes, seulement si tu les joins à un avis.

Nous calculons aussi des totaux quotidiens, comme le nombre de messages envoyés. Ils ne nomment personne. La détection de visage s’exécute sur ton téléphone et ne fait que compter les visages.

## Qui les voit

- **Les autres membres** voient ton profil, ton âge, ta ville actuelle, ta distance approximative, si tu es en ligne, tes visites sur leur profil, ton rang au défi et ce que tu publies ou rejoins. Ils ne voient jamais ton adresse e-mail, ta date de naissance ni ta zone enregistrée. Tu peux en masquer davantage dans Vie privée et sécurité. Quand nous savons qu’un pays est dangereux, tes photos de profil y sont floutées pour les membres que tu ne suis pas et ta distance masquée, sauf choix contraire de ta part.
- **La modération** voit les profils, les signalements et les avis. Quand un message est signalé, elle le voit. Si le chat n’est plus disponible, par exemple après un blocage, elle voit aussi jusqu’à 10 messages précédents de la même personne. Elle ne voit ni les adresses e-mail, ni les positions, ni les autres chats.
- **Les personnes qui gèrent nos serveurs** peuvent accéder à la base de données. **Les chats ne sont pas chiffrés de bout en bout.**
- **Nos prestataires d’hébergement et d’e-mail** traitent des données pour notre compte. Nos e-mails ne contiennent ni texte de message, ni nom d’un autre membre, ni rien sur la sexualité. Apple ou Google sait que tu as téléchargé l’app et ce que tu as acheté.
- **Les annonceurs** ne reçoivent rien de nous. Les publicités sont choisies uniquement selon le pays. Appuyer sur l’une d’elles ouvre le site de l’annonceur.
- **Les autorités** peuvent obtenir des données si une loi qui s’impose à nous l’exige.

## Combien de temps nous les conservons

- La plupart des données restent jusqu’à ce que tu les supprimes ou que tu supprimes ton compte.
- Ton repère sur la carte est supprimé à son expiration, après 12 heures au plus.
- Les visites de profils sont supprimées après 30 jours.
- Un appareil est déconnecté après 90 jours sans utilisation.
- Une copie du contenu signalé reste jusqu’à la décision de la modération, même si l’original ou le compte est supprimé.
- Si un compte banni est supprimé, nous gardons un code irréversible tiré de son adresse e-mail, pour l’empêcher de se réinscrire.
- Des données supprimées peuvent subsister dans une sauvegarde du serveur jusqu’à son remplacement.

## Tes choix

Dans l’app, tu peux rectifier ton profil, exporter tes données et supprimer ton compte. Tu peux aussi nous contacter pour t’opposer à l’utilisation de tes données ou la limiter, et adresser une réclamation à ton autorité de protection des données.

## Ce dont nous ne pouvons pas te protéger

Un autre membre peut photographier son écran ou mentir sur son identité. Ton opérateur peut voir que tu te connectes à Carnation, mais pas ce que tu y fais. Une personne qui fouille ton téléphone de près peut trouver l’app, même avec un PIN et une icône neutre.
`;

const rules = `
Sur Carnation, on doit se sentir comme parmi ses proches. Ces règles s’appliquent partout : profils, publications, chats, groupes, pages et événements.

## N’oute jamais personne

Ne révèle pas qu’une personne est ici, et ne partage pas son nom, ses photos, ses messages ou le lieu où elle se trouve sans son accord. Pour certains membres, cela peut signifier la prison, ou pire. Ce qui se dit dans un groupe de soutien y reste.

## Sois toi-même

Utilise ton propre visage et ton âge réel. Un pseudo est bienvenu. Ne te fais pas passer pour une autre personne ou une organisation.

## Adultes uniquement

Tu dois avoir 18 ans ou plus. Tout ce qui sexualise ou met en danger une personne mineure entraîne un bannissement.

## Fais preuve de bienveillance

Pas de menaces, de harcèlement ni de chantage. Pas de racisme, ni de haine liée à l’origine, à la religion, à l’identité de genre, au corps, à l’âge, au handicap ou au statut VIH. Quand une personne dit non ou ne répond plus, laisse-la tranquille.

## Attention à ce que tu montres

Pas de nudité ni de contenu sexuel dans les profils, publications, groupes, pages ou événements. Dans un chat, n’envoie jamais rien de sexuel que l’autre personne n’a pas demandé.

## Ni spam ni arnaques

Ne demande pas d’argent aux membres, n’envoie pas le même message à de nombreuses personnes et ne vends ni sexe, ni drogues, ni armes. Une activité commerciale a sa place sur une page.

## En cas de problème

Appuie sur Signaler sur le profil, la photo, la publication ou le message. Nous ne disons pas à l’autre personne qui l’a signalée. Tu peux aussi la bloquer : vous ne vous verrez plus. Pendant un blocage, ce qu’une personne écrit sous les publications de l’autre, ou dans un groupe que l’autre administre, est aussi masqué pour les autres membres. La modération peut retirer des contenus et bannir des comptes, et un bannissement peut faire l’objet d’un recours.
`;

const childSafety = `
Carnation est réservé aux adultes. Nous interdisons les abus sexuels sur les enfants et leur exploitation sexuelle sous toutes leurs formes, y compris les contenus pédocriminels, le grooming, la sextorsion, la traite et toute représentation sexualisée d’une personne mineure.

## Prévention

Chaque personne indique sa date de naissance, et celles de moins de 18 ans sont refusées. La modération examine chaque profil et chaque photo de profil avant que les autres membres puissent les voir.

## Signalement

Dans l’app, appuie sur Signaler sur le profil, la photo, la publication ou le message et choisis le motif « Personne de moins de 18 ans ». La modération traite ces signalements en priorité. Tu peux aussi nous joindre par la page de contact. **Si un enfant est en danger immédiat, appelle d’abord les services d’urgence.**

## Ce que nous faisons

Nous retirons le contenu, bannissons le compte et signalons les contenus pédocriminels à l’autorité compétente, comme la loi l’exige.
`;

const contact = `
## Questions et idées

Dans l’app, ouvre Réglages et appuie sur Donner mon avis. Ton message est transmis à l’équipe.

## Un membre ou une publication

Appuie sur Signaler sur le profil, la photo, la publication ou le message. Les signalements concernant des personnes mineures, un outing ou un chantage sont examinés en premier.

## Un bannissement

Connecte-toi pour lire le motif et envoyer un recours.
`;

const accountDeletion = `
## Comment supprimer ton compte Carnation

1. Ouvre Carnation sur n’importe quel téléphone et connecte-toi avec ton adresse e-mail.
2. Ouvre le menu dans Accueil, puis Réglages. Si ton profil est incomplet ou a été refusé, appuie plutôt sur les trois points en haut. Si ton compte est banni, fais défiler vers le bas.
3. Appuie sur Supprimer le compte et confirme.

Si tu ne peux pas utiliser l’app, écris-nous depuis l’adresse e-mail de ton compte pour nous demander de le supprimer.

**Supprimer ton compte ne résilie pas Premium.** Résilie-le dans l’App Store ou sur Google Play.

## Ce qui est supprimé aussitôt

Ton adresse e-mail, ton profil, tes photos, ta zone, tes publications, commentaires, j’aime, suivis et avis, ainsi que le contenu de tous les messages que tu as envoyés. Tes groupes passent à leur membre le plus ancien, tes pages ferment et tes événements à venir sont annulés. Un très gros compte est masqué immédiatement, et la suppression de son contenu prend plus de temps.

## Ce qui reste

- Ce que d’autres personnes ont écrit, y compris les messages qu’elles t’ont envoyés.
- Les événements que tu as créés pour un groupe, sans ton nom. Le titre, l’heure et le lieu de tes autres événements annulés restent jusqu’à leur fin prévue.
- Une copie du contenu signalé, jusqu’à la décision de la modération.
- Si le compte était banni, un code irréversible tiré de son adresse e-mail, pour l’empêcher de se réinscrire.
- Les sauvegardes du serveur, jusqu’à leur remplacement.
`;

export const fr: typeof en = {
  updatedLabel: 'Dernière mise à jour',
  operatorTitle: 'Qui exploite Carnation',
  documents: {
    terms: { title: 'Conditions d’utilisation', body: terms },
    privacy: { title: 'Confidentialité', body: privacy },
    rules: { title: 'Règles de la communauté', body: rules },
    'child-safety': { title: 'Protection des enfants', body: childSafety },
    contact: { title: 'Contact', body: contact },
    'delete-account': { title: 'Supprimer ton compte', body: accountDeletion },
  },
};
