import type { GroupCategory, PageType } from '@carnation/contract';
import type { CITY_IDS } from './cityIds';

export interface CommunitySample {
  name: string;
  city: keyof typeof CITY_IDS;
  description: string;
  ownerName: string;
  /** The members of a group or the followers of a page, separated by spaces. */
  memberNames: string;
  /** A post without `authorName` is the owner's. */
  posts: [
    minutesAgo: number,
    text: string,
    authorName?: string,
    comments?: Record<string, string>,
  ][];
}

// prettier-ignore
export const GROUP_SAMPLES: (CommunitySample & { category: GroupCategory; lat?: number; lng?: number })[] = [
  { name: 'Sunday Runners', city: 'chicago', category: 'interest', lat: 41.925, lng: -87.637, ownerName: 'Malik', memberNames: 'Sam Jonas Marcus Arjun Diego Robin Kenji', description: 'Five easy kilometres along the lake, Sundays at nine, then breakfast. Walkers welcome.',
    posts: [[130, 'It will be cold on Sunday. I have four spare hats and no shame about their colours.', 'Malik', { Sam: 'I’ll take the orange one.' }], [2100, 'First 5 km without stopping. Thank you for slowing down and pretending you hadn’t.', 'Marcus', { Malik: 'We truly hadn’t.' }]] },
  { name: 'Out Later in Life', city: 'chicago', category: 'support', ownerName: 'Marcus', memberNames: 'Walt Tayo Kenji', description: 'For those of us who came out after forty, or are thinking about it. Listen for as long as you like.',
    posts: [[900, 'My daughter asked whether I’m seeing anyone. Just curious, like it was any other question.', 'Marcus', { Walt: 'The ordinary questions are the best ones.' }]] },
  { name: 'Board Game Thursdays', city: 'chicago', category: 'interest', lat: 41.94, lng: -87.654, ownerName: 'Eli', memberNames: 'Sam Noor Zoë Robin Arjun', description: 'A big table, short rules and banana bread. We teach every game from the start.',
    posts: [[340, 'This week is a cooperative game, so that we can all lose together.', 'Eli', { Noor: 'Finally, my skill set.' }], [4300, 'Someone left a green scarf. It’s safe with me, and very warm.', 'Sam']] },
  { name: 'Queer in Healthcare', city: 'chicago', category: 'occupation', ownerName: 'Tayo', memberNames: 'Malik Diego', description: 'Nurses, doctors, porters and students. We meet at hours that make sense to nobody else.',
    posts: [[1500, 'Breakfast after the night shift on Friday? I know a diner that doesn’t mind scrubs.', 'Malik']] },
  { name: 'Lincoln Park Neighbours', city: 'chicago', category: 'location', lat: 41.921, lng: -87.646, ownerName: 'Sam', memberNames: 'Malik Jonas Walt André', description: 'Borrow a ladder, find a cat sitter, or get someone to share a pizza.',
    posts: [[760, 'I have a snow shovel and a free morning. Tell me whose steps need it.', 'Jonas', { Walt: 'Mine, and there’s soup in it for you.' }]] },
  { name: 'Bangkok Badminton', city: 'bangkok', category: 'interest', lat: 13.731, lng: 100.538, ownerName: 'Niran', memberNames: 'Ton Beam Oliver', description: 'ตีแบดทุกวันพุธ Doubles on Wednesdays, noodles afterwards. We lend rackets.',
    posts: [[260, 'Two courts booked for seven. Beginners get the good shuttlecocks.', 'Niran', { Oliver: 'That’s me, then.' }]] },
  { name: 'Talking to Family', city: 'bangkok', category: 'support', ownerName: 'Anan', memberNames: 'Kit Beam', description: 'A quiet place to work out what to say at home, in Thai or English.',
    posts: [[1900, 'Going home for the holiday doesn’t have to mean having the conversation. You choose when.']] },
  { name: 'Kreuzberg Film Club', city: 'berlin', category: 'interest', lat: 52.499, lng: 13.418, ownerName: 'Emre', memberNames: 'Felix Sascha Jonas', description: 'One queer film a month, with subtitles, and a long argument afterwards.',
    posts: [[620, 'Next month we need a happy ending. Nominations, please.', 'Emre', { Sascha: 'Define happy.' }]] },
  { name: 'New in Berlin', city: 'berlin', category: 'location', ownerName: 'Felix', memberNames: 'Emre Sascha', description: 'Help with forms, flats and the first winter. Alle sind willkommen.',
    posts: [[2800, 'Happy to come along and translate if you have an appointment at the Bürgeramt.', 'Sascha']] },
];

// prettier-ignore
export const PAGE_SAMPLES: (CommunitySample & { type: PageType; isVerified?: boolean })[] = [
  { name: 'The Lavender Room', city: 'chicago', type: 'bar', isVerified: true, ownerName: 'André', memberNames: 'Sam Malik Tayo Zoë Walt Diego Eli Jonas Arjun', description: 'A small bar with a big quiz. Open from five, Tuesday to Sunday. Step-free entrance.',
    posts: [[70, 'Quiz night is back on Thursday. Come alone and we’ll find you a team.', 'André', { Tayo: 'Please let there be a musicals round.' }], [3100, 'Six new alcohol-free cocktails on the menu. Same glass, same garnish, same gossip.']] },
  { name: 'Open Door Chicago', city: 'chicago', type: 'organisation', isVerified: true, ownerName: 'Walt', memberNames: 'Malik Robin Marcus Noor Tayo', description: 'Volunteers who visit, call and cook for older queer neighbours.',
    posts: [[1250, 'We need two more drivers for Saturday lunches. It takes an hour, and you will be told excellent stories.']] },
  { name: 'Zoë Stitches', city: 'chicago', type: 'artist', ownerName: 'Zoë', memberNames: 'Noor André Eli', description: 'Drag costumes from second-hand curtains. Commissions open.',
    posts: [[480, 'Eleven hundred sequins down. Please don’t ask how many to go.']] },
  { name: 'Lakeshore Queer Film Days', city: 'chicago', type: 'festival', ownerName: 'Arjun', memberNames: 'Sam Malik Kenji Robin', description: 'Four days of new queer cinema, every spring.',
    posts: [[2500, 'Short film submissions are open. Shot it on a phone? We still want to see it.']] },
  { name: 'Club Mariposa', city: 'chicago', type: 'club', ownerName: 'Diego', memberNames: 'André Zoë Malik', description: 'Salsa, cumbia and reggaeton. Anyone leads, anyone follows.',
    posts: [[1700, 'Free beginners’ class at nine on Friday. No partner needed.']] },
  { name: 'Orchid Rooftop', city: 'bangkok', type: 'bar', isVerified: true, ownerName: 'Ton', memberNames: 'Niran Beam Oliver Kit', description: 'Sunsets over Silom, and karaoke once it’s dark enough to be brave.',
    posts: [[410, 'Duet night on Saturday. We draw the pairs from a hat.']] },
  { name: 'Niran Eats', city: 'bangkok', type: 'blogger', ownerName: 'Niran', memberNames: 'Sam Oliver Anan', description: 'One street stall a week, and the people behind it.',
    posts: [[3600, 'The auntie at my boat noodle stall now asks after my boyfriend before she asks after me.']] },
  { name: 'Nachtfalter', city: 'berlin', type: 'club', ownerName: 'Felix', memberNames: 'Emre Sascha', description: 'Two floors, one garden, no photos. Our awareness team is there all night.',
    posts: [[820, 'Sunday is a daytime party. Dance at two, in bed by ten.']] },
];
