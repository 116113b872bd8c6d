import type { SceneName } from './illustrations';

export interface PostSample {
  authorName: string;
  minutesAgo: number;
  text: string;
  likeCount: number;
  scene?: SceneName;
  position?: [lat: number, lng: number];
  /** The text of each comment by its author's name, oldest first. */
  comments?: Record<string, string>;
}

// prettier-ignore
export const POST_SAMPLES: PostSample[] = [
  { authorName: 'Malik', minutesAgo: 12, likeCount: 9, text: 'Easy 8 km along the lake tomorrow, then cake. First time? We never leave anyone behind.', position: [41.926, -87.631], comments: { Jonas: 'How easy is easy? Asking for my knees.', Malik: 'Talking pace. If you can’t gossip, we slow down.', Eli: 'I’ll skip the running and guard the cake.' } },
  { authorName: 'Jonas', minutesAgo: 55, likeCount: 12, scene: 'sunrise', text: 'Got up at five for this and I regret nothing.', position: [41.914, -87.629], comments: { Sam: 'Wake me next time. I mean it.', Kenji: 'That light! Worth every frozen finger.' } },
  { authorName: 'Noor', minutesAgo: 180, likeCount: 13, text: 'My supervisor used they for me in a meeting today, without a pause, like it was nothing. I have been floating ever since.', comments: { Robin: 'The “like it was nothing” is the best part.', Zoë: 'Float on 💛' } },
  { authorName: 'Zoë', minutesAgo: 240, likeCount: 7, text: 'Four hundred sequins down, eleven hundred to go. Send podcasts.', position: [41.929, -87.707] },
  { authorName: 'Tayo', minutesAgo: 330, likeCount: 10, scene: 'tomatoes', text: 'The tomatoes have taken over the sunroom. Come and get some before they learn to open doors.', comments: { Diego: 'Save me a kilo and I’ll bring back salsa.', Tayo: 'Deal.' } },
  { authorName: 'Eli', minutesAgo: 480, likeCount: 6, text: 'One seat left at Thursday’s game table. No experience needed, banana bread provided.', comments: { Arjun: 'Is it all right if I’ve never held a twenty-sided die?', Eli: 'That’s my favourite kind of player.' } },
  { authorName: 'Walt', minutesAgo: 700, likeCount: 13, text: 'I’m walking the old neighbourhood on Saturday at eleven: which bar stood where, and who was brave in it. Newcomers especially welcome.', position: [41.943, -87.649], comments: { Marcus: 'I came last month. Bring tissues and good shoes.' } },
  { authorName: 'Diego', minutesAgo: 900, likeCount: 8, text: 'Taught two men to lead and follow in the same song last night. Nobody stepped on anybody. Almost.' },
  { authorName: 'Sam', minutesAgo: 1300, likeCount: 11, scene: 'coffee', text: 'Said yes to coffee with someone from here. Three hours later they were stacking chairs around us.', position: [41.933, -87.645], comments: { Malik: 'I need the whole story on our next run.', Noor: 'This is the content I’m here for.' } },
  { authorName: 'Niran', minutesAgo: 1500, likeCount: 7, text: 'Visiting Bangkok? Message me before you eat anything in a mall. I have a list, and the list has noodles.', position: [13.726, 100.531], comments: { Oliver: 'Can confirm. The list changed my life.' } },
  { authorName: 'Robin', minutesAgo: 1900, likeCount: 12, scene: 'books', text: 'A teenager asked me, very quietly, if we had “any books about, um”. We have a whole shelf about um.' },
  { authorName: 'Arjun', minutesAgo: 2300, likeCount: 3, text: 'Still looking for a doubles partner for Sunday mornings. My backhand is a work in progress, my snacks are not.' },
  { authorName: 'Malik', minutesAgo: 2900, likeCount: 12, scene: 'rainbow', text: 'Walked out of a twelve-hour shift straight into this. All right, universe. Point taken.' },
  { authorName: 'Kenji', minutesAgo: 3400, likeCount: 13, text: 'Ten years married today. He still laughs at the same joke and I still think it’s a good one.', comments: { Walt: 'We marched for exactly this. Congratulations to you both.' } },
  { authorName: 'Noor', minutesAgo: 4100, likeCount: 5, text: 'Wanted: a queer novel in which nothing terrible happens and everybody has a nice lunch.', comments: { Robin: 'Come by the desk. I have put three aside.' } },
  { authorName: 'Tayo', minutesAgo: 4800, likeCount: 6, text: 'The choir is short of tenors again. If you can sing in the shower, you’re overqualified.' },
  { authorName: 'Eli', minutesAgo: 5600, likeCount: 13, text: 'New ID came in the post. Right name, terrible photo. I have never loved a piece of plastic more.' },
  { authorName: 'Jonas', minutesAgo: 6500, likeCount: 4, text: 'Climbing on Wednesday after work, beginners welcome. I’ll hold the rope and say encouraging things.' },
  { authorName: 'Beam', minutesAgo: 140, likeCount: 5, scene: 'coffee', text: 'ร้านใหม่แถวสยาม กาแฟดีมาก ☕ New café, quiet upstairs, good for a first hello.', position: [13.745, 100.533] },
  { authorName: 'Anan', minutesAgo: 620, likeCount: 6, text: 'Two laps of Lumphini at six tomorrow. The monitor lizards set the pace.', position: [13.731, 100.541] },
  { authorName: 'Felix', minutesAgo: 400, likeCount: 4, text: 'Slow bike ride around Tempelhofer Feld on Sunday. Wer kommt mit?', position: [52.474, 13.403] },
  { authorName: 'Sascha', minutesAgo: 2000, likeCount: 3, text: 'Two spare tickets for Friday’s dress rehearsal. It’s three hours long, but the second one is excellent.' },
  { authorName: 'Joaquín', minutesAgo: 800, likeCount: 5, scene: 'sunrise', text: 'Mate en la rambla, como siempre. Hay lugar para uno más.', position: [-34.916, -56.168] },
  { authorName: 'Kato', minutesAgo: 1100, likeCount: 12, text: 'Some days this is the only place where I am all of myself. Thank you for being here.', comments: { Tayo: 'We’re glad you are. Go gently.' } },
];

// prettier-ignore
export const STORY_SAMPLES: PostSample[] = [
  { authorName: 'Noor', minutesAgo: 1000, likeCount: 13, text: 'I rehearsed it for two years, in three languages. In the end I told my sister while she was looking for something in the fridge.\n\nShe closed the door, made tea, and asked what took me so long. Then she asked how to say it properly, and practised on the cat: “This is Noor, they are my sibling, they never do the dishes.”\n\nOur parents don’t know yet. But at family dinners there is now one person who catches my eye, and it turns out that one is a lot.', comments: { Eli: 'One is a lot. I’m keeping that.', Sam: 'Your sister sounds wonderful.' } },
  { authorName: 'Marcus', minutesAgo: 3000, likeCount: 12, text: 'I was 48, divorced, and sure that I had missed the window. Bi felt like a word for younger people.\n\nI told my daughter on a long drive, because I could keep my eyes on the road. She was quiet for a whole mile. Then she said, “Dad, were you lonely?” Nobody had ever asked me that, and I had to pull over.\n\nIf you think it’s too late for you: I have made more friends in four years than in the twenty before.', comments: { Jonas: 'Thank you for saying the word bi out loud. It helps.', Walt: 'There is no window. Welcome.' } },
  { authorName: 'Malik', minutesAgo: 7200, likeCount: 11, text: 'My grandmother raised me, and I was more afraid of her silence than of anyone’s shouting. When I told her, silence is what I got. Eleven days of it.\n\nOn the twelfth a parcel came: her pepper soup spices, and a note. “Enough for two, in case there is someone.”\n\nThere wasn’t, then. I froze half.', comments: { Tayo: 'Crying on the bus, thank you very much.' } },
  { authorName: 'Diego', minutesAgo: 9500, likeCount: 10, text: 'Mine did not go well, and I want that to be here too. My father asked me to leave and has not called in six years.\n\nI slept on a friend’s sofa for a winter. Her mother set a place for me every Sunday without ever discussing it, and she still does. That’s where the tamales come from.\n\nYou don’t owe anyone your story before you are safe. Have somewhere to go first. And know that family can also be something that happens to you later.', comments: { Robin: 'This needed saying. Thank you, Diego.' } },
  { authorName: 'Walt', minutesAgo: 14000, likeCount: 13, text: 'In 1979 I told my mother that I was going to Washington to see the museums. She saw me on the evening news, holding one end of a banner.\n\nWe did not speak of it for nine years. Then Richard got sick, and she turned up with a suitcase and stayed until the end. She called him her other son at the funeral, loudly, so that the back row could hear.\n\nPeople can take a long time. Some of them do arrive.', comments: { Kenji: 'Thank you for telling us about Richard.', Noor: 'I will think about her suitcase for a long time.' } },
];
