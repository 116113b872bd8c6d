import { endpoints } from '@carnation/contract';
import { openChat } from '../testing/chatActions';
import { renderScene } from './illustrations';
import type { SeedContext, Seeder } from './seedContext';

interface SeedChat {
  names: [string, string];
  minutesAgo: number;
  /** A line that starts with `>` is from the second member. */
  lines: string[];
  isUnread?: boolean;
  /** The index of the line that has a photo. */
  photoIndex?: number;
  isDisappearing?: boolean;
}

const CHATS: SeedChat[] = [
  {
    names: ['Robin', 'Sam'],
    minutesAgo: 5800,
    lines: [
      'Welcome, Sam! Shout if you want tips for the city.',
      '>Thank you! Mostly I need people to lose board games to.',
      'Then you need to meet Eli.',
    ],
  },
  {
    names: ['Tayo', 'Malik'],
    minutesAgo: 3000,
    lines: [
      'I hear you sing. We are two tenors short.',
      '>In the car, mostly. Is there an audition?',
      'You turn up, that is the audition. Tuesdays at seven.',
      '>I’ll swap a shift. See you there!',
    ],
  },
  {
    names: ['Jonas', 'Sam'],
    minutesAgo: 1560,
    photoIndex: 0,
    lines: [
      'The lake at seven this morning. You missed out.',
      '>Okay, that is beautiful. My bed was too.',
      'Saturday? I’ll bring the coffee.',
      '>Deal ☕',
    ],
  },
  {
    names: ['Noor', 'Malik'],
    minutesAgo: 320,
    isDisappearing: true,
    lines: [
      'I told my sister last night.',
      '>Noor! How did it go?',
      'She said “I know” and asked what we should order. I cried into the noodles.',
      '>So proud of you ❤️',
    ],
  },
  {
    names: ['Eli', 'Sam'],
    minutesAgo: 95,
    isUnread: true,
    lines: [
      'Robin says you like board games?',
      'We have a free chair on Thursday. There will be banana bread.',
    ],
  },
  {
    names: ['Marcus', 'Malik'],
    minutesAgo: 60,
    isUnread: true,
    photoIndex: 0,
    lines: [
      'Hello from a fellow slow runner. This is the view at mile two, if you ever want company.',
    ],
  },
  {
    names: ['Malik', 'Sam'],
    minutesAgo: 24,
    isUnread: true,
    lines: [
      'Saw you’re up for coffee. Still around?',
      '>Yes! By the lagoon for another hour.',
      'Perfect. Do you know the place with the cardamom buns?',
      '>I practically live there',
      'Ha. Give me twenty minutes',
    ],
  },
];

const MINUTES_PER_LINE = 2;

async function seedChat({ getMember, setMinutesAgo }: SeedContext, chat: SeedChat): Promise<void> {
  setMinutesAgo(chat.minutesAgo);
  const first = await openChat(getMember(chat.names[0]), getMember(chat.names[1]));
  const second = await openChat(getMember(chat.names[1]), first);
  if (chat.isDisappearing) {
    await first.api.call(endpoints.setMessageLifetime, {
      id: first.conversationId,
      lifetimeHours: 168,
    });
  }
  for (const [index, line] of chat.lines.entries()) {
    const sender = line.startsWith('>') ? second : first;
    setMinutesAgo(chat.minutesAgo - index * MINUTES_PER_LINE);
    const photo =
      index === chat.photoIndex ? await sender.createUpload(await renderScene('sunrise')) : null;
    await sender.markRead();
    await sender.sendText(line.replace(/^>/, ''), { photoUrl: photo?.url });
  }
  for (const side of [first, second]) {
    if (!chat.isUnread) {
      await side.markRead();
    }
    side.client.socket.disconnect();
  }
}

export const seedChats: Seeder = async seed => {
  for (const chat of CHATS) {
    await seedChat(seed, chat);
  }
};
