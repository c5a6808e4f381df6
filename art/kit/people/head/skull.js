// Face outlines, and the bends that turn a head drawn from the front to three-quarters.
import {symmetric} from '../../../engine/shapes.js';
import {lookUp} from '../options.js';

const CROWN = '0,-102 34,-94 62,-70';
const FACES = {
  oval: '75,-12 71,38 50,79 20,99 0,102',
  round: '77,-12 78,34 59,76 26,95 0,98',
  long: '72,-14 69,42 52,86 22,111 0,114',
  square: '75,-12 73,38 62,74 28,99 0,102',
  heart: '77,-14 74,28 48,72 16,100 0,104',
  gaunt: '73,-16 72,20 61,52 51,82 20,106 0,108',
  plump: '79,-14 82,36 69,79 36,102 0,107',
};

const swell = (y, centre, spread) => Math.exp(-(((y - centre) / spread) ** 2));
const depth = (across, up) => Math.max(0, 1 - across ** 2 - Math.min(0, up) ** 2);

/** Heads are drawn turning right, and mirrored to face left. */
export const facingPen = (pen, {facing}) => pen.at(0, 0, {flip: facing < 0});

export const turnFace =
  ({swing}) =>
  ([x, y]) => {
    const cheek = Math.max(0, x / 76) * (2 * swell(y, 30, 18) - 3 * swell(y, -2, 14) - 6 * swell(y, 76, 28));
    return [x + swing * (25 * depth(x / 76, y / 100) + cheek), y];
  };

export const turnHair =
  ({swing}) =>
  ([x, y]) => [x + swing * 30 * depth(x / (x < 0 ? 96 : 80), y / 122), y];

export function faceOutline(traits) {
  return symmetric(`${CROWN} ${lookUp(FACES, traits.face, 'face')}`)
    .map(([x, y]) => (y > 0 ? [x * (1 - (traits.jawTaper * y) / 100), y * traits.chin] : [x, y]))
    .map(turnFace(traits));
}

/** Where the nose ends and where the lips meet. */
export function landmarks({face, drop, swing}) {
  const length = {long: 4, gaunt: 2, round: -2}[face] ?? 0;
  return {nose: [swing * 33, 42 + length + drop * 0.3], mouth: [swing * 30, 65 + length * 1.4 + drop * 0.05]};
}
