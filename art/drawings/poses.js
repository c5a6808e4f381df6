// A child seen from the side, in each posture of the Mass.
import {CREAM, GOLD, HUES, LEAD} from './colours.js';
import {circle, drawing, filled, group, leaded, stroked} from './markup.js';

const [SKIN, HAIR, WOOD] = ['#d9a273', '#4a2c1a', '#b5793a'];

/** The hip's place, how far the body leans from it, and the line of each leg. */
const POSES = {
  stand: {hip: [48, 58], legs: ['V85h5']},
  walk: {hip: [48, 58], lean: 4, legs: ['l-4 14l-9 10l3 3', 'l9 12l3 15h5']},
  bow: {hip: [38, 58], lean: 52, legs: ['V85h5']},
  sit: {hip: [42, 65], legs: ['h18V85h5'], pew: 'M30 44V85M30 74H52V85'},
  kneel: {hip: [54, 68], legs: ['V84H33']},
  genuflect: {hip: [47, 67], legs: ['h17V84h5', 'l-2 17H28']},
};

const limb = (d, width, colour) => [stroked(d, width + 4), stroked(d, width, colour)];

const BODY = [
  limb('M0 -3V-19', 14, HUES.ruby.mid),
  leaded(2, filled(circle(1, -38, 10), SKIN), filled('M10 -42A10 10 0 1 0 -6 -31Q0 -34 0 -41Q5 -40 10 -42Z', HAIR)),
  filled(circle(6, -37, 1.3), LEAD),
  limb('M13 -16l4 -6', 4, SKIN),
  limb('M0 -20l4 10l8 -5', 5, HUES.ruby.pale),
];

const pose = ({hip, lean = 0, legs, pew}) =>
  drawing(100, 100, [
    filled(circle(50, 50, 48), CREAM),
    stroked(circle(50, 50, 48), 3, GOLD),
    pew ? limb(pew, 3, WOOD) : [],
    legs.map(leg => limb(`M${hip}${leg}`, 8, HUES.sapphire.mid)),
    group(`transform="translate(${hip}) rotate(${lean})"`, BODY),
  ]);

export const poses = Object.fromEntries(Object.entries(POSES).map(([name, shape]) => [`pose-${name}`, pose(shape)]));
