import type { en } from './en';

export const de: typeof en = {
  questions: {
    marriage: country =>
      `${country}: In welchem Jahr wurde die Ehe landesweit für gleichgeschlechtliche Paare geöffnet?`,
    decriminalised: country =>
      `${country}: In welchem Jahr wurden gleichgeschlechtliche Handlungen landesweit straffrei?`,
    civil_union: country =>
      `${country}: In welchem Jahr wurde die eingetragene Partnerschaft landesweit für gleichgeschlechtliche Paare möglich?`,
  },
  tasks: [
    'Bei welchem Song fühlst du dich am meisten wie du selbst?',
    'Nenne etwas, das du diese Woche getan hast und auf das du stolz bist.',
    'Was würdest du deinem sechzehnjährigen Ich sagen?',
    'Bei wem hast du dich angenommen gefühlt, als du es gebraucht hast?',
    'Beschreibe deinen perfekten Sonntag in einem Satz.',
    'Welches Buch oder welchen Film hättest du gern früher entdeckt?',
    'Was bedeutet Wahlfamilie für dich?',
    'Nenne einen Ort, an dem du frei atmen kannst.',
    'Was ist das schönste Kompliment, das du je bekommen hast?',
    'Was würdest du für jemanden kochen, mit dem du dich gerade anfreundest?',
    'Nenne etwas, das du an deinem Körper magst.',
    'Mit welcher Kleinigkeit könntest du heute jemandem das Gefühl geben, willkommen zu sein?',
    'Wer aus der queeren Kunstszene verdient ein größeres Publikum?',
    'Bei welcher Grenze bist du froh, dass du sie gesetzt hast?',
    'Mach zehn Minuten Bildschirmpause. Was ist dir aufgefallen?',
    'Was macht eine gute Freundschaft aus?',
    'In welcher fiktiven Figur hast du dich zuerst wiedererkannt?',
    'Nenne drei Dinge, für die du heute dankbar bist.',
    'Was möchtest du dieses Jahr lernen?',
    'Was würdest du Besuch in deiner Stadt zuerst zeigen?',
    'Was hilft dir an einem schweren Tag am meisten?',
    'Welche Gruppe oder welches Event wünschst du dir in deiner Nähe?',
    'Was tust du für deine Sicherheit, wenn du jemanden zum ersten Mal triffst?',
    'Wen aus der queeren Geschichte würdest du zum Essen einladen?',
    'Worüber hast du zuletzt gelacht?',
    'Welche Überzeugung über dich selbst hast du hinter dir gelassen?',
    'Was soll für die nächste Generation leichter sein?',
    'Denk an einen lieben Menschen, den du vermisst. Was würdest du ihm gern sagen?',
    'Was trägst du, wenn du dich großartig fühlen willst?',
    'Schreib dir selbst einen liebevollen Satz.',
  ],
};
