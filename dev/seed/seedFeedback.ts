import { endpoints } from '@carnation/contract';
import type { Seeder } from './seedContext';

const SAMPLES = [
  { name: 'Walt', text: 'This is the first app where I feel like I belong. Thank you.' },
  { name: 'Noor', text: 'Could events say whether the venue has step-free access?' },
  {
    name: 'Diego',
    text: 'My photo wouldn’t upload on the train this morning. It worked at home.',
    diagnostics: {
      appVersion: '1.0.0',
      deviceModel: 'Pixel 9',
      recentErrors: ['unreachable POST /uploads'],
    },
  },
];

export const seedFeedback: Seeder = async ({ getMember, setMinutesAgo }) => {
  for (const [index, { name, ...input }] of SAMPLES.entries()) {
    setMinutesAgo((SAMPLES.length - index) * 410);
    await getMember(name).api.call(endpoints.createFeedback, input);
  }
};
