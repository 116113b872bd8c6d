import { describe, expect, it } from 'vitest';
import { darkColors, lightColors, TINTS, TONE_COLOR_NAMES } from './colors';

function getLuminance(hexColor) {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel = parseInt(hexColor.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    return (
      sum + weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4)
    );
  }, 0);
}

function getContrastRatio(...hexColors) {
  const luminances = hexColors.map(hexColor => getLuminance(hexColor) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

const TEXT_COLOR_NAMES = ['text', 'textBody', 'textSecondary', 'primaryText', 'danger'];
const SURFACE_COLOR_NAMES = ['background', 'surface', 'field', 'tint', 'ownBubble', 'otherBubble'];

const COLOR_PAIRS = [
  ...TEXT_COLOR_NAMES.flatMap(text => SURFACE_COLOR_NAMES.map(surface => [text, surface])),
  ...Object.values(TINTS).map(({ tone, background }) => [TONE_COLOR_NAMES[tone], background]),
  ['success', 'surface'],
  ['warning', 'surface'],
  ['onPrimary', 'primary'],
  ['onPrimary', 'dangerFill'],
];

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('%s colours', (_name, colors) => {
  it('gives every text and surface pair a contrast ratio of at least 4.5', () => {
    const failingPairs = COLOR_PAIRS.filter(
      ([text, surface]) => !(getContrastRatio(colors[text], colors[surface]) >= 4.5),
    );
    expect(failingPairs).toEqual([]);
  });
});
