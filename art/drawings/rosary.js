// Glass beads, the crucifix and the medal, one by one and strung together.
import {polar, range} from '../engine/shapes.js';
import {CREAM, GLOW, GOLD, HUES, LEAD} from './colours.js';
import {emblem, placed} from './emblems.js';
import {inHues} from './jewel.js';
import {circle, drawing, filled, glass, group, leaded, radiance, sector, stroked} from './markup.js';

const UNLIT = {deep: '#17494b', base: '#4b7673', mid: '#66908c', bright: '#93b5b3', pale: '#1f5759'};

/** Cut glass, 100 across, centred on the origin. */
const bead = (hue, heart = CREAM) => [
  leaded(
    2.5,
    range(8).map(i => {
      const facet = sector(0, 0, 30, 47, i * 45, (i + 1) * 45);
      return i % 2 ? glass(facet, hue.mid, hue.bright) : glass(facet, hue.base, hue.mid);
    }),
    glass(circle(0, 0, 31), hue.pale, heart),
  ),
  stroked(circle(0, 0, 47), 5),
  stroked('M-35 -17A39 39 0 0 1 -15 -36', 4.5, '#ffffffaa'),
];

const medal = [
  leaded(4, glass(circle(0, 0, 47), HUES.amber.deep, GLOW)),
  range(20).map(i => filled(circle(...polar(0, 0, 40.5, i * 18), 2.2), CREAM)),
  leaded(2.5, glass(circle(0, 0, 35), HUES.sapphire.pale, '#ffffff')),
  placed(emblem('mary'), 0, -1, 58),
];

const SKIN = '#f6e3bd';
const limb = (d, width) => [stroked(d, width + 3), stroked(d, width, SKIN)];
const ENDS = [
  [0, 17],
  [-41, 46],
  [41, 46],
  [0, 130],
];

/** 100 by 140, hanging from the origin. */
const crucifix = [
  stroked(circle(0, 6, 4), 5),
  stroked(circle(0, 6, 4), 2.2, GOLD),
  leaded(
    2,
    ENDS.map(end => glass(circle(...end, 8), HUES.ruby.base, HUES.ruby.bright)),
    glass('M-11 19H11V35H39V57H11V128H-11V57H-39V35H-11Z', HUES.amber.base, GLOW),
  ),
  leaded(1, glass('M-7 23H7V39H35V53H7V124H-7V53H-35V39H-7Z', '#7a4a00', '#b9772a')),
  leaded(1.2, filled('M-6 25H6V31H-6Z', CREAM), glass(circle(-1, 44, 9.5), GOLD, CREAM)),
  limb('M-31 44L-17 52L-4 55M31 44L17 52L4 55', 3.6),
  limb('M2.5 80L2 96L1 114', 4),
  limb('M-3 80L-4.5 96L-0.5 115', 4),
  leaded(
    1.5,
    filled('M-7 53Q0 50 7 53Q7 64 5 74H-5Q-7 64 -7 53Z', SKIN),
    filled('M-6 72Q0 75 6 72L8 85Q0 82 -8 86Z', '#ffffff'),
    filled('M-8 53Q-9 38 -1 38.5Q7 38 6 53Z', '#6b4226'),
  ),
  leaded(1, filled('M-5.4 45Q-1.5 39 3 44.5Q3 52 -1 53Q-5.4 52 -5.4 45Z', SKIN)),
  stroked('M-4 46.6l1.6 0.3M0 46.7l1.6 -0.5M-4 78Q1 79 5 76', 0.8, LEAD),
];

const at = ([x, y], size, body) => group(`transform="translate(${x} ${y}) scale(${size / 100})"`, body);
const alone = body => drawing(100, 100, body, {origin: '-50 -50', pixels: 240});

const DECADE_HUES = [HUES.sapphire, HUES.ruby, HUES.emerald, HUES.violet, HUES.teal];

/** Five decades with a large bead between each two, clockwise from the medal. */
const loop = range(54).map(i => {
  const isLarge = i % 11 === 10;
  const decade = Math.floor(i / 11);
  const angle = 191 + i * 6.15 + (decade + (isLarge ? 0.5 : 0)) * 3;
  const hue = isLarge ? HUES.amber : DECADE_HUES[decade];
  return glass(circle(...polar(150, 148, 136, angle), isLarge ? 9.5 : 6.8), hue.mid, hue.pale);
});

const pendant = [317, 335, 350, 365, 383].map((y, i) => {
  const hue = i % 4 ? HUES.sapphire : HUES.amber;
  return glass(circle(150, y, i % 4 ? 6.8 : 9.5), hue.mid, hue.pale);
});

export const rosary = {
  ...inHues('rosary-bead', hue => alone(bead(hue)), ['amber', 'sapphire']),
  'rosary-bead-unlit': alone(bead(UNLIT, UNLIT.deep)),
  'rosary-medal': alone(medal),
  'rosary-crucifix': drawing(100, 140, crucifix, {origin: '-50 -1', pixels: 400}),
  rosary: drawing(
    300,
    480,
    [
      radiance(150, 148, 146, GLOW, 0.55),
      stroked(`${circle(150, 148, 136)}M150 284V398`, 2, GOLD),
      leaded(1.4, loop, pendant),
      at([150, 286], 36, medal),
      at([150, 393], 62, crucifix),
    ],
    {pixels: 660},
  ),
};
