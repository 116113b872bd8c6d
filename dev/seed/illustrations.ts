import { renderSvg } from './renderSvg';

const RAINBOW_COLORS = ['#E5484D', '#F58B3C', '#F7CE46', '#46A758', '#3E8EDE', '#8E4EC6'];

function repeatShape(count: number, drawShape: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => drawShape(index)).join('');
}

function drawTower(index: number): string {
  const height = 50 + ((index * 47) % 85);
  const x = index * 21;
  return `<rect x="${x}" y="${170 - height}" width="23" height="${height}" fill="${index % 2 ? '#4A3B6B' : '#5F4B80'}"/>
    ${repeatShape(3, row => `<rect x="${x + 5 + (row % 2) * 8}" y="${178 - height + row * 14}" width="3" height="5" fill="#FFD98E"/>`)}`;
}

const SCENES = {
  sunrise: `<linearGradient id="sky" x2="0" y2="1"><stop stop-color="#B79CE0"/><stop offset=".6" stop-color="#FBA7A8"/><stop offset="1" stop-color="#FFD9A0"/></linearGradient>
    <rect width="400" height="170" fill="url(#sky)"/><circle cx="290" cy="165" r="62" fill="#FFF1C9" opacity=".35"/>
    <circle cx="290" cy="165" r="38" fill="#FFF1C9"/>${repeatShape(9, drawTower)}
    <rect y="170" width="400" height="80" fill="#5B7FB8"/>
    ${repeatShape(6, row => `<rect x="${248 + row * 6}" y="${176 + row * 11}" width="${84 - row * 12}" height="4" rx="2" fill="#FFE3B0" opacity="${0.9 - row * 0.12}"/>`)}
    <path d="M92 212h44l-8 10h-28z" fill="#3A2E55"/><path d="M116 208v-36l20 36zM112 208v-26l-15 26z" fill="#FFF"/>`,
  tomatoes: `<rect width="400" height="250" fill="#E4F3E4"/><circle cx="345" cy="42" r="24" fill="#FFE08A"/>
    <rect y="222" width="400" height="28" fill="#C9A988"/>
    ${repeatShape(
      3,
      pot => `<g transform="translate(${85 + pot * 115} 0)"><path d="M0 180V${46 + (pot % 2) * 8}" stroke="#3C8A4D" stroke-width="5" stroke-linecap="round"/>
      ${repeatShape(6, leaf => `<path transform="translate(0 ${62 + leaf * 19}) scale(${(leaf + pot) % 2 ? 1 : -1} 1)" d="M0 0q14-26 44-16Q30 8 0 0" fill="#58AE68"/>`)}
      ${repeatShape(4, fruit => `<circle cx="${(fruit + pot) % 2 ? -17 : 17}" cy="${74 + fruit * 26}" r="${9 + ((fruit + pot) % 3)}" fill="${fruit ? '#E5484D' : '#F5A13C'}"/>`)}
      <path d="M-30 184h60l-8 46h-44z" fill="#D07A4F"/><rect x="-35" y="174" width="70" height="14" rx="4" fill="#E08D60"/></g>`,
    )}`,
  coffee: `<rect width="400" height="250" fill="#F3D9BE"/>
    ${repeatShape(4, row => `<rect y="${48 + row * 52}" width="400" height="2" fill="#E6C5A3"/>`)}
    ${repeatShape(
      2,
      cup => `<g transform="translate(${115 + cup * 172} ${108 + cup * 36}) rotate(${cup ? 18 : -16})">
      <circle cx="4" cy="6" r="74" fill="#E0BC98"/><circle r="74" fill="${cup ? '#6FB3B8' : '#E9798E'}"/>
      <rect x="${cup ? 40 : -78}" y="-9" width="38" height="18" rx="9" fill="#FFF"/><circle r="51" fill="#FFF"/><circle r="43" fill="#A9683B"/>
      <path d="M0 25C-42-2-18-34 0-12 18-34 42-2 0 25" fill="#FFF3E0"/></g>`,
    )}`,
  rainbow: `<rect width="400" height="250" fill="#DDEEFB"/>
    ${repeatShape(6, band => `<circle cx="200" cy="225" r="${180 - band * 13}" fill="none" stroke="${RAINBOW_COLORS[band]}" stroke-width="13.5"/>`)}
    ${repeatShape(
      7,
      house => `<g transform="translate(${house * 58 - 3} ${172 + ((house * 13) % 24)})"><rect width="58" height="90" fill="${['#C8745A', '#F0D3A8', '#8C9DB5'][house % 3]}"/>
      <rect x="-2" width="62" height="6" fill="#4A3B52"/>${repeatShape(6, pane => `<rect x="${8 + (pane % 3) * 16}" y="${15 + Math.floor(pane / 3) * 26}" width="10" height="16" rx="2" fill="#FFF8E6"/>`)}</g>`,
    )}`,
  books: `<rect width="400" height="250" fill="#FFF1DC"/><rect y="196" width="400" height="54" fill="#B98A62"/>
    ${repeatShape(
      12,
      book => `<g transform="translate(${34 + book * 28} ${60 + ((book * 17) % 40)})"><rect width="25" height="${136 - ((book * 17) % 40)}" rx="3" fill="${RAINBOW_COLORS[Math.floor(book / 2)]}"/>
      <path d="M5 16h15M5 23h15" stroke="#FFF" stroke-width="3" opacity=".8"/></g>`,
    )}`,
};

export type SceneName = keyof typeof SCENES;

export const SCENE_DESCRIPTIONS: Record<SceneName, string> = {
  sunrise: 'The sun rises over the water, beside a skyline and a small sailing boat.',
  tomatoes: 'Three tomato plants in clay pots, full of red fruit.',
  coffee: 'Two coffees with hearts in the foam, seen from above.',
  rainbow: 'A rainbow over a row of brick houses.',
  books: 'A shelf of books in rainbow order.',
};

export function renderScene(name: SceneName): Promise<Buffer> {
  return renderSvg(
    `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="750" viewBox="0 0 400 250">${SCENES[name]}</svg>`,
  );
}
