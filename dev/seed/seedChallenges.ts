import { endpoints, getChallengeDate } from '@carnation/contract';
import { ensureChallenge } from '@carnation/server/modules/challenge/entries';
import type { Seeder } from './seedContext';

/** One character per day, ending today: `+` is a correct answer, `-` a wrong one, a space none. */
const RESULTS_BY_NAME = {
  Walt: '+++++++',
  Noor: '++++-++',
  Malik: ' ++++++',
  Sam: '++-+++ ',
  Niran: '+ ++ ++',
  Eli: '  +++-+',
  Felix: ' +  + +',
  Diego: '    +++',
};

export const seedChallenges: Seeder = async ({ server, getMember, setMinutesAgo }) => {
  for (let daysAgo = 6; daysAgo >= 0; daysAgo -= 1) {
    setMinutesAgo(daysAgo * 24 * 60);
    const { id, choices, correctAnswer } = await ensureChallenge(
      server.context,
      getChallengeDate(server.clock.now()),
    );
    for (const [name, results] of Object.entries(RESULTS_BY_NAME)) {
      const result = results.at(-1 - daysAgo);
      const choice = choices?.find(candidate => (candidate === correctAnswer) === (result === '+'));
      if (result !== ' ') {
        await getMember(name).api.call(endpoints.createChallengeEntry, {
          id,
          answer: choice ?? 'My friends, every time.',
        });
      }
    }
  }
};
