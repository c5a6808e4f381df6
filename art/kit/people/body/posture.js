// Bends that give the one upright body its build, age and stance, whatever it wears.
import {lookUp} from '../options.js';
import {points} from '../../shared/points.js';
import {STANCES} from './stances.js';

const [WAIST, HIPS, HEM] = [330, 420, 840];
const halfWidth = y => 122 + (y - WAIST) * 0.1;
const mix = (from, to, amount) => from + (to - from) * amount;

function ease(value, from, to) {
  const t = Math.min(1, Math.max(0, (value - from) / (to - from)));
  return t * t * (3 - 2 * t);
}

function rotate([x, y], degrees, pivot) {
  const [cos, sin] = [Math.cos, Math.sin].map(f => f((degrees * Math.PI) / 180));
  return [x * cos - (y - pivot) * sin, pivot + x * sin + (y - pivot) * cos];
}

/** Widths of shoulders, waist and limbs. */
const BUILDS = {slight: [0.92, 0.86, 0.9], average: [1, 0.96, 1], broad: [1.14, 1.04, 1.14], stout: [1.08, 1.3, 1.12]};
const WOMAN = [0.87, 0.82, 0.86];

/** Sizes of body and head, against a grown man's. */
const GROWTH = {baby: [0.4, 0.72], child: [0.66, 0.9], youth: [0.88, 0.97]};

function spline(knots, position) {
  const i = Math.min(knots.length - 2, Math.floor(position));
  const t = position - i;
  return [0, 1].map(axis => {
    const [b, c] = [knots[i][axis], knots[i + 1][axis]];
    if (t > 1) return mix(b, c, t);
    const [a, d] = [knots[i - 1]?.[axis] ?? 2 * b - c, knots[i + 2]?.[axis] ?? 2 * c - b];
    return b + 0.5 * t * (c - a + t * (2 * a - 5 * b + 4 * c - d + t * (3 * (b - c) + d - a)));
  });
}

/** Carries a point of the upright skirt to its place over the stance's legs. */
function skirtOver(stance) {
  const [back, front] = [points(`-122,${WAIST} ${stance.back}`), points(`122,${WAIST} ${stance.front}`)];
  const middle = stance.middle
    ? points(`0,${WAIST} ${stance.middle}`)
    : back.map((knot, i) => knot.map((value, axis) => mix(value, front[i][axis], 0.5)));
  return ([x, y]) => {
    const across = Math.min(1, Math.max(-1, x / halfWidth(y)));
    const [a, b, c] = [back, middle, front].map(edge => spline(edge, (5 * (y - WAIST)) / (HEM - WAIST)));
    const [u, v] = [0, 1].map(i => b[i] + (across * (c[i] - a[i])) / 2 + across ** 2 * ((a[i] + c[i]) / 2 - b[i]));
    return [u + (x - across * halfWidth(y)) * (stance.frontal ? 1 : 0.7), v];
  };
}

/** The pens and measures that a figure is drawn with. */
export function posture(pen, look) {
  const stance = lookUp(STANCES, look.stance, 'stance');
  const [size, headSize] = GROWTH[look.age] ?? [1, 1];
  const womanly = look.sex === 'female' && size > 0.8;
  const [shoulders, waist, limbs] = lookUp(BUILDS, look.build, 'build').map(
    (width, i) => width * (womanly ? WOMAN[i] : 1),
  );
  const lean = (stance.lean ?? 0) + look.lean;
  const tilt = look.tilt ?? stance.tilt ?? 5;
  const [depth, swell] = stance.frontal ? [1, 0] : [0.88, 24];
  const skirt = skirtOver(stance);

  const widen = (x, y) =>
    x * mix(1, depth * mix(shoulders, waist, ease(y, 130, 310) * ease(Math.abs(x), 200, 124)), ease(y, -50, 50)) +
    swell * ease(y, -10, 120) * Math.max(0, 1 - (x / 130) ** 2);
  const fitted = ([x, y]) => {
    if (y <= WAIST) return [widen(x, y), y];
    const [u, v] = skirt([x, y]);
    return [u + (widen(x, WAIST) - x) * ease(y, 1000, WAIST), v];
  };
  const leaning = (point, y) => rotate(point, lean * ease(y, 540, 260), HIPS);
  const floor = stance.turn ? HEM : Math.min(HEM, stance.ground[1] + 30);
  const falling = ([x, y]) => [
    x * shoulders * depth - (stance.wind ?? 0) * (Math.max(0, y) / HEM) ** 2,
    y <= WAIST ? y : mix(WAIST, floor, (y - WAIST) / (HEM - WAIST)),
  ];

  const anchors = {neck: [0, 0], ground: stance.ground, seat: stance.seat ?? [0, 500]};
  const [left, top] = lookUp(anchors, look.anchor, 'anchor');
  const base = pen.at(0, 0, {scale: size, turn: stance.turn}).at(-left, -top);
  const body = base.bent(point => leaning(fitted(point), point[1]));
  const chest = base.at(0, HIPS, {turn: lean}).at(0, -HIPS);
  const enlarge = headSize / size;
  const drop = size < 0.8 ? 14 : 0;
  const onNeck = neck =>
    neck
      .at(0, 0, {scale: enlarge})
      .at(0, drop - 114)
      .bent(([x, y]) => [x * look.breadth, y]);
  const settle = ([x, y]) => {
    const shrunk = [x / mix(1, enlarge, ease(y, -40, 260)), y > 0 ? y / enlarge : y];
    return rotate(shrunk, tilt * ease(y, 90, -70), -30);
  };

  return {
    stance,
    limbs,
    enlarge,
    hips: Math.min(1, waist * depth + 0.1),
    shoulders: shoulders * depth,
    base,
    body,
    chest,
    hanging: base.bent(point => leaning(falling(point), point[1])),
    head: onNeck(chest.at(0, -30, {turn: tilt}).at(0, 30)),
    // Hair and veils turn with the head but settle on the shoulders.
    draped: onNeck(body.bent(settle)),
  };
}
