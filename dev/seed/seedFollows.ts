import { endpoints } from '@carnation/contract';
import type { Seeder } from './seedContext';

const FOLLOWED_NAMES: Record<string, string> = {
  Sam: 'Malik Noor Jonas Tayo Eli Diego Niran',
  Malik: 'Sam Tayo Diego Noor Kenji Walt',
  André: 'Sam Malik Zoë Walt Diego',
  Robin: 'Noor Walt Eli Malik Kit',
  Jonas: 'Sam Malik Kenji',
  Tayo: 'Malik Walt André',
  Noor: 'Sam Robin Zoë Malik',
  Diego: 'Malik André Joaquín',
  Eli: 'Sam Noor Malik',
  Niran: 'Beam Ton Anan Sam',
  Beam: 'Niran Kit',
  Felix: 'Emre Sascha Jonas',
  Kato: 'Ben Tayo',
};

export const seedFollows: Seeder = async ({ getMember, setMinutesAgo }) => {
  for (const [index, [followerName, followedNames]] of Object.entries(FOLLOWED_NAMES).entries()) {
    setMinutesAgo(9000 - index * 600);
    for (const name of followedNames.split(' ')) {
      await getMember(followerName).api.call(endpoints.followTarget, {
        targetType: 'user',
        targetId: getMember(name).id,
      });
    }
  }
};
