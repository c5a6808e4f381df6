// Figures with a pose or a cut of their own.
import {shade} from '../../../engine/palette.js';
import {along} from '../../../engine/shapes.js';
import {figure} from '../../people/figure.js';
import {BRIGHT, FINE, slab} from '../../shared/ornaments.js';
import {largeCross} from '../things/crosses.js';

/** A swaddled baby lying with its head to the left, centred on the origin. */
export function infant(pen, {glass = 'white', ...options}, drawPart) {
  const look = {age: 'baby', hair: 'baby chestnut', outfit: `swaddled ${glass}`, mood: 'asleep', halo: false, tilt: 16};
  figure(pen.at(-56, -26, {turn: -64, scale: 0.84}), {...look, ...options}, drawPart);
}

/** The Child, seated on the origin and blessing. */
export function childJesus(pen, options, drawPart) {
  const look = {who: 'boyJesus', age: 'baby', outfit: 'robe white gold', feet: 'bare'};
  figure(
    pen.at(0, 0, {scale: 0.86}),
    {...look, stance: 'sit', anchor: 'seat', arms: ['lap', 'wave'], ...options},
    drawPart,
  );
}

/** A `figure` that ends `depth` below its neck. */
export function halfLength(pen, {depth = 360, ...look}, drawPart) {
  const cropped = pen.bent(([x, y]) => [x, Math.min(y, depth)]);
  figure(cropped, look, drawPart);
}

export function beadedLedge(pen, {glass = 'blue', width = 740}) {
  pen
    .glass(slab(-width / 2, -26, width, 52, 20), glass, {lead: 11, tone: 0.2})
    .dots(along(`${-width / 2},0 ${width / 2},0`, width / 14), 9, shade('light'));
}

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
