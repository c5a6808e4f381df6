// Sleeves. Each is cut whole, from shoulder to wrist, round the bones of a pose.
import {grow, join, rod, soften, within} from '../../../engine/cut.js';
import {LEAD, shade} from '../../../engine/palette.js';
import {along, distance, oval, star, taper} from '../../../engine/shapes.js';
import {drape} from '../cloth.js';
import {lookUp} from '../options.js';
import {between, limb} from './limbs.js';

/** Widths at shoulder, elbow and wrist; how far the cuff hangs; how much of a bare upper arm is capped. */
const SLEEVES = {
  wide: {widths: [84, 80, 58], hang: 84},
  flowing: {widths: [88, 88, 62], hang: 130},
  loose: {widths: [84, 80, 58], hang: 26},
  fitted: {widths: [80, 68, 50]},
  puffed: {widths: [76, 62, 48], puff: true},
  plate: {widths: [82, 70, 52], plated: true},
  short: {widths: [68, 56, 38], bare: true, cap: 0.62},
  bare: {widths: [74, 56, 38], bare: true},
};

const BELOW_CAPE = '-200,130! 70,130! 130,186 260,216! 260,500! -200,500!';

const shift = (point, direction, length) => point.map((value, i) => value + direction[i] * length);

/** Its head is squared off into a seam, so that it grows out of the shoulder. */
function upperArm(shoulder, end, rootWidth, endWidth) {
  const [x, y] = shoulder;
  const half = rootWidth / 2;
  const head = `${x - half * 0.7},${y - 58}! ${x + half * 0.3},${y - 43} ${x + half * 0.9},${y - 12}! ${x - half * 0.7},${y + 34}! ${x - half},${y - 8}`;
  return soften(join(limb(shoulder, end, rootWidth, endWidth), head), 30);
}

/** The open end of a loose sleeve, which hangs under its own weight. */
function bell({elbow, wrist}, ahead, [, elbowWidth, wristWidth], hang) {
  const lifted = wrist[1] < 60 && ahead[1] < -0.6;
  const side = ahead[0] < -0.12 && !lifted ? -1 : 1;
  const below = [-ahead[1] * side, ahead[0] * side];
  const rise = lifted || hang < 50 ? 0 : Math.max(0, elbow[1] - wrist[1]);
  const fall = lifted ? 0 : hang * (ahead[1] > 0 ? ahead[0] ** 2 : 1) * 0.7 + rise;
  const top = shift(wrist, below, -wristWidth / 2 - 2);
  const lip = shift(shift(wrist, below, wristWidth / 2), ahead, 3);
  const tip = shift(shift(lip, below, lifted ? 14 : 4), [(-ahead[0] * rise) / 340, 1], fall);
  const slant = Math.atan2(tip[1] - elbow[1], tip[0] - elbow[0]) + side * 1.15;
  const outward = [Math.cos(slant), Math.sin(slant)];
  const heel = shift(elbow, outward, elbowWidth / 2);
  const belly = shift(between(tip, heel, 0.5), outward, 5);
  return {
    hem: `${top} ${lip} ${tip}`,
    cloth: `${top}! ${lip} ${tip}! ${belly} ${heel}! ${elbow}! ${shift(elbow, below, -elbowWidth / 2)}!`,
    fold: `${between(elbow, wrist, 0.1)} ${between(between(elbow, wrist, 0.4), tip, 0.4)} ${between(elbow, tip, 0.92)}`,
  };
}

/** The shapes of one sleeve. `girth` thins or thickens it. */
export function cutSleeve(pose, kind, girth) {
  const style = lookUp(SLEEVES, kind, 'sleeves');
  const widths = style.widths.map(width => width * girth);
  const {shoulder, elbow, wrist} = pose;
  const ahead = wrist.map((value, i) => (value - elbow[i]) / distance(elbow, wrist));
  const open = style.hang && bell(pose, ahead, widths, Math.abs(wrist[0]) < 24 ? 20 : style.hang);
  const forearm = soften(join(limb(elbow, wrist, widths[1], widths[2]), ...(open ? [open.cloth] : [])), 60);
  const whole = soften(join(upperArm(shoulder, elbow, widths[0], widths[1]), forearm), 4);
  const inward = Math.sign(ahead[0] * (shoulder[1] - elbow[1]) - ahead[1] * (shoulder[0] - elbow[0]));
  const inside = [-ahead[1] * inward, ahead[0] * inward];
  const crook = `${shift(wrist, inside, widths[2] / 2)} ${shift(between(elbow, wrist, 0.45), inside, widths[1] / 2 - 2)} ${shift(elbow, inside, widths[1] / 4)}`;
  return {...style, ...pose, widths, ahead, open, forearm, whole, crook};
}

function layArm(pen, outline, cut, cloth, skin) {
  if (cut.bare) {
    pen.glass(outline, skin, {lead: 5.5, tone: 0.15}).features([cut.crook], 3.5);
    return;
  }
  const sheen = `${between(cut.shoulder, cut.elbow, 0.02)} ${shift(between(cut.shoulder, cut.elbow, 0.35), [1, 0], 10)} ${between(cut.shoulder, cut.elbow, 0.7)}`;
  drape(pen, outline, [], {...cloth, tone: 0.15})
    .lines([sheen], 11, shade(cloth.glass, 1), 0.55)
    .lines(cut.open ? [cut.open.fold] : [], 5, LEAD, 0.6)
    .features([cut.crook], 7, LEAD, 1);
  if (cut.plated)
    pen
      .glass(oval(...cut.elbow, 37), cloth.glass, {lead: 6, tone: -0.3})
      .wash(star(...cut.elbow, 25, 10, 8), shade('gold', 0.3));
}

export function sleeve(pen, cut, cloth, skin) {
  layArm(pen, cut.whole, cut, cloth, skin);
  const {shoulder, elbow, widths} = cut;
  if (cut.cap) {
    const end = between(shoulder, elbow, cut.cap);
    const cap = upperArm(shoulder, end, widths[0] + 12, widths[0] + 14);
    drape(pen, cap, [], {...cloth, tone: 0.2});
    if (cloth.trim) pen.glass(within(taper([between(shoulder, end, 0.84), end], 140), cap), cloth.trim, {lead: 5});
  }
  if (cut.puff) {
    const [x, y] = between(shoulder, elbow, 0.14);
    const slashes = [-1, 1].map(side => `${x},${y - 70} ${x + side * 22},${y} ${x + side * 6},${y + 70}`);
    drape(pen, oval(x + 4, y, widths[0] * 0.72, 62), slashes, {...cloth, tone: 0.35});
  }
}

/** Lays the forearm again, where it comes out from under a cape or passes before a veil. */
export function freeForearm(pen, cut, cloth, skin, {covered, closed}) {
  const [x, y] = cut.wrist;
  if (cut.elbow[1] <= 150) return;
  if (covered > 250 && (x < 0 || x > 140) && y < 340) {
    layArm(pen, join(cut.forearm, within(cut.whole, BELOW_CAPE)), cut, cloth, skin);
  } else if (closed || (Math.abs(x) < 150 && y < Math.min(covered, 200))) {
    layArm(pen, cut.forearm, cut, cloth, skin);
  }
}

/** Laid last, to hide the wrist. */
export function cuff(pen, cut, {glass, trim = glass}, skin) {
  const {wrist, ahead, widths, open} = cut;
  if (cut.bare) {
    pen.glass(within(oval(...wrist, 34), grow(join(cut.forearm, oval(...wrist, widths[2] / 2)), -3)), skin, {
      lead: 0,
      tone: 0.15,
    });
  } else if (open) {
    const band = pen.glass(within(rod(open.hem, 40), cut.forearm), trim, {lead: 5, tone: 0.5});
    if (trim === 'gold') band.dots(along(rod(open.hem, 20)[0], 18), 3.2, shade('ruby'));
  } else {
    pen.glass(taper([shift(wrist, ahead, -22), wrist], widths[2] + 8, widths[2] + 3), trim, {lead: 5.5, tone: 0.4});
  }
}
