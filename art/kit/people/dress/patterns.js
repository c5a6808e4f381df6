// The patterns that most garments are cut from. The origin is the base of the neck, the waist is at y 330,
// the knee at 630 and the hem at 840.
import {rod} from '../../../engine/cut.js';
import {symmetric} from '../../../engine/shapes.js';
import {braid, drape, edging, pair, patch} from '../cloth.js';

export const NECKS = {
  round: '0,34 30,24 48,-6!',
  high: '0,12 26,6 42,-14!',
  vee: '0,70! 46,-8!',
  scoop: '0,66 46,50 66,2!',
  square: '0,72 58,68! 64,0!',
};

const flank = (hem, flare) => 124 + (hem - 330) * 0.1 + flare;
export const hemLine = (hem, flare = 0) =>
  `${-flank(hem, flare)},${hem - 4} -60,${hem + 2} 60,${hem + 2} ${flank(hem, flare)},${hem - 4}`;

/** From the shoulders down to `hem`. */
export function bodyCut(neck, hem, flare = 0) {
  const side = hem > 400 ? `122,320 ${flank((330 + hem) / 2, flare * 0.6)},${(330 + hem) / 2}` : '126,220';
  return symmetric(`${NECKS[neck]} 104,24 132,80 ${side} ${flank(hem, flare)},${hem - 4}! 60,${hem + 2} 0,${hem + 3}`);
}

export const skirtCut = (top, hem, flare = 0) =>
  symmetric(
    `0,${top + 12} 124,${top}! ${flank((top + hem) / 2, flare * 0.8) + 4},${(top + hem) / 2} ${flank(hem, flare)},${hem - 4}! 60,${hem + 2} 0,${hem + 3}`,
  );

export const SKIRT_FOLDS = [
  '-72,300 -98,600 -112,870',
  '-22,300 -26,540 -44,720 -40,870',
  '24,300 40,560 28,740 36,870',
  '74,300 102,580 104,740 116,870',
];
export const BODY_FOLDS = [
  '-74,-10 -66,180 -50,340',
  '76,-10 68,190 52,340',
  '-150,326 0,344 150,326',
  '-72,336 -98,600 -112,870',
  '-22,341 -26,540 -44,720 -40,870',
  '24,341 40,560 28,740 36,870',
  '74,336 102,580 104,740 116,870',
];

/** A garment of one piece, with its trim at the neck and the hem. */
export const shift =
  (neck, hem, flare = 0) =>
  (pen, cloth) => {
    const outline = bodyCut(neck, hem, flare);
    const surface = drape(pen, outline, cloth.motif ? BODY_FOLDS.slice(2) : BODY_FOLDS, cloth);
    edging(pen, outline, hemLine(hem, flare), cloth.trim, 26);
    if (cloth.trim) pair(pen).forEach(side => edging(side, outline, NECKS[neck], cloth.trim, 17));
    return surface;
  };

/** Two open fronts, from the shoulders down to `hem`, `gap` away from the middle. */
export const openCoat = (hem, gap) => (pen, cloth) => {
  const opening = `48,-8 ${gap},150 ${gap + 4},330 ${gap + (hem - 250) / 16},${hem}`;
  const outline = `${opening.replace(' ', '! ')}! ${flank(hem, 8)},${hem - 8}! 128,320 136,80 106,22`;
  for (const side of pair(pen)) {
    drape(side, outline, cloth.motif ? [] : [`92,0 94,330 ${flank(hem, -30)},${hem + 20}`], cloth);
    edging(side, outline, opening, cloth.trim, 20);
  }
};

export const turnedCollar = (pen, glass) =>
  pair(pen).forEach(side => patch(side, '40,-26! 60,-4 68,18! 38,58! 0,26! 26,6', glass));
export const standingCollar = (pen, glass) => patch(pen, symmetric('0,-2 24,-8 41,-28! 50,-2! 30,22 0,30'), glass);
export const waistband = (pen, glass, width = 24) => braid(pen, '-114,328 0,344 114,328', glass, width);
export const chain = (pen, glass, drop) =>
  pen.glass(rod(`-46,20 -34,${drop * 0.6} 0,${drop}! 34,${drop * 0.6} 46,20`, 7), glass, {lead: 3, tone: 0.4});
