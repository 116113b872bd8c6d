import { endpoints } from '@carnation/contract';
import type { Seeder } from './seedContext';

/** Latest visitor first. */
const VISITOR_NAMES: Record<string, string> = {
  Sam: 'Jonas Malik Arjun Eli Niran Marcus Zoë',
  Malik: 'Diego Sam Kenji Noor Felix André',
  Robin: 'Walt Noor Kit',
  Niran: 'Beam Ton Sam',
};

export const seedVisits: Seeder = async ({ getMember, setMinutesAgo }) => {
  for (const [ownerName, visitorNames] of Object.entries(VISITOR_NAMES)) {
    for (const [index, visitorName] of visitorNames.split(' ').entries()) {
      setMinutesAgo(9 * 3 ** index);
      await getMember(visitorName).api.call(endpoints.getMember, { id: getMember(ownerName).id });
    }
  }
};
