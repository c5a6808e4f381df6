// Legs, and feet with the ankle at the origin and the toes to the right.
import {join, rods, soften, within} from '../../../engine/cut.js';
import {LEAD, shade} from '../../../engine/palette.js';
import {box} from '../../../engine/shapes.js';
import {drape} from '../cloth.js';
import {lookUp} from '../options.js';
import {between, limb} from './limbs.js';

const FOOT = '-20,-14! 20,-14! 30,6 64,22 92,30 94,44 70,48 20,46 -18,47 -28,30';
const SHOE = '-25,-4! 0,2 26,-6! 56,14 92,24 100,48! -28,48! -31,22';
const SOLE = box(-40, 38, 150, 14);

const bare = (pen, glass, skin) =>
  pen.glass(FOOT, skin, {lead: 5.5, tone: 0.15}).features(['72,32 82,36 86,44', '60,36 70,40 73,47'], 2.4);

const FOOTWEAR = {
  bare,
  sandals(pen, glass = 'chestnut', skin) {
    bare(pen, glass, skin).wash(rods(['-26,6 26,2', '22,4 4,44', '54,16 44,46'], 11), shade(glass));
    pen.glass('-28,43! 98,43! 96,53! -26,53!', glass, {lead: 4});
  },
  shoes: (pen, glass = 'umber') =>
    pen.glass(SHOE, glass, {lead: 6, tone: 0.4}).wash(SOLE, LEAD, 0.5).lines(['40,14 62,24 84,29'], 5, shade(glass, 1)),
  trainers: (pen, glass = 'ruby') =>
    pen
      .glass(SHOE, glass, {lead: 6, tone: 0.3})
      .wash(SOLE, shade('white'))
      .lines(['34,2 24,16', '48,10 38,24', '62,18 54,30'], 5, shade('white'), 1),
  boots: (pen, glass = 'chestnut') =>
    pen
      .glass('-36,-84! 36,-84! 30,-10 56,12 92,24 100,48! -30,48! -29,0', glass, {
        lead: 6,
        tone: 0.3,
        cuts: ['-50,-58 50,-58'],
      })
      .wash(SOLE, LEAD, 0.5),
};

/** Widths at hip, knee and ankle, and how far down the leg the cloth goes: 1 is the knee and 2 the ankle. */
const LEGWEAR = {
  bare: {widths: [104, 66, 40], reach: 0},
  hose: {widths: [106, 68, 42], reach: 2},
  trousers: {widths: [120, 88, 70], reach: 2},
  shorts: {widths: [120, 98], reach: 0.8},
};

function legShape([[x, y], knee, ankle], {widths: [thigh, ...lower], reach}, hips) {
  const [hip, widths] = [
    [x * hips, y],
    [thigh * hips, ...lower],
  ];
  if (reach > 0 && reach < 1) return limb(hip, between(hip, knee, reach), ...widths);
  return soften(join(limb(hip, knee, widths[0], widths[1]), limb(knee, ankle, widths[1], widths[2], 12)), 8);
}

/** Under a long robe only the ankles and feet are drawn. */
export function legs({base, body, stance, hips}, {legwear, footwear, skin, robed}) {
  const style = lookUp(LEGWEAR, legwear.kind, 'legs');
  const shoe = lookUp(FOOTWEAR, footwear.kind, 'feet');
  const clothed = style.reach > 0;
  if (clothed && !robed) drape(body, '-116,320! 0,324 116,320! 116,400 100,470! 0,490 -100,470! -116,400', [], legwear);
  for (const {joints, turn, flip} of stance.legs) {
    const [hip, knee, ankle] = joints;
    const foot = () => shoe(base.at(...ankle, {turn, flip, scale: stance.frontal ? 0.92 : 1}), footwear.glass, skin);
    const tucked = footwear.kind === 'boots' || legwear.kind !== 'trousers' || robed;
    if (robed) base.glass(limb(between(knee, ankle, 0.72), ankle, 46, 40, 0), skin, {lead: 5.5, tone: 0.15});
    else if (style.reach < 2) base.glass(legShape(joints, LEGWEAR.bare, hips), skin, {lead: 6, tone: 0.15});
    if (!tucked) foot();
    if (clothed && !robed) {
      const outline = legShape(joints, style, hips);
      drape(base, outline, [], legwear).lines(
        [`${hip} ${knee} ${between(knee, ankle, 0.8)}`],
        12,
        shade(legwear.glass, 1),
        0.5,
      );
      if (legwear.trim)
        base.glass(within(rods([[knee, between(knee, ankle, 0.05)]], 70), outline), legwear.trim, {lead: 5});
    }
    if (tucked) foot();
  }
}
