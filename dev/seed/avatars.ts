import { createAvatar } from '@dicebear/core';
import * as openPeeps from '@dicebear/open-peeps';
import { renderSvg } from './renderSvg';

const AVATAR_SIZE = 800;

/** Returns an Open Peeps portrait (Pablo Stanley, CC0) as PNG. The same `seed` gives the same portrait. */
export function renderAvatar(seed: string): Promise<Buffer> {
  const avatar = createAvatar(openPeeps, {
    seed,
    size: AVATAR_SIZE,
    face: ['smile', 'smile', 'calm'],
    head: [
      'afro',
      'dreads2',
      'flatTop',
      'flatTopLong',
      'grayShort',
      'hatBeanie',
      'pomp',
      'shaved2',
      'shaved3',
      'short1',
      'short2',
      'short3',
      'short4',
      'short5',
      'twists',
    ],
    facialHair: ['chin', 'full', 'full2', 'goatee1', 'moustache1'],
    facialHairProbability: 45,
    accessories: ['glasses', 'glasses2', 'glasses3', 'glasses4'],
    accessoriesProbability: 20,
    maskProbability: 0,
    backgroundColor: ['ffe5b4', 'cfe5ff', 'd3f2dc', 'e3d9ff', 'ffd9e1', 'cdeeec'],
  });
  return renderSvg(avatar.toString());
}
