// Jesus on the Cross, at peace and without wounds.
import {figure} from '../../people/figure.js';
import {BRIGHT, FINE, slab} from '../../shared/ornaments.js';
import {largeCross} from '../things/crosses.js';

const INRI = ['-30,-10 -30,10', '-18,10 -18,-10! -4,10! -4,-10', '8,10 8,-10! 19,-5 9,1! 20,10', '31,-10 31,10'];

/** Below the hips, draws a standing figure's legs towards each other. */
function legsTogether([x, y]) {
  const closing = Math.min(1, Math.max(0, (y - 400) / 420));
  return [x - Math.tanh(x / 40) * 34 * closing, y];
}

/** Stands on the foot of the Cross, 700 tall. */
export function christOnTheRood(pen, {glass = 'chestnut'}, drawPart) {
  largeCross(pen, {glass});
  pen.glass(slab(-48, -112, 96, 26, 4), glass, BRIGHT);
  pen
    .at(0, -672)
    .glass(slab(-46, -19, 92, 38, 4), 'cream', FINE)
    .lines(INRI, 5);
  figure(
    pen.at(0, -496, {scale: 0.43}).bent(legsTogether),
    {
      who: 'jesus',
      outfit: 'loincloth',
      crown: 'thorns',
      feet: 'bare',
      facing: -0.6,
      tilt: -14,
      mood: 'grave',
      eyes: 'lowered',
      arms: [-1, 1].map(side => ({elbow: [256 * side, 30], wrist: [396 * side, -38], turn: 70 * side})),
    },
    drawPart,
  );
}
