// An arm or a hand laid over another figure, for people who hold one another.
import {cuff, cutSleeve, sleeve} from '../../people/body/arms.js';
import {hand} from '../../people/body/hands.js';
import {parse} from '../../people/options.js';

/** The origin is the wrist, and the fingers point up. */
export function restingHand(pen, {skin = 'skinTan'}) {
  hand(pen, 'rest', skin);
}

/** Reaches left from a shoulder at the origin. `fingers` is where they point, in degrees clockwise from up. */
export function huggingArm(
  pen,
  {elbow = [-40, 170], wrist = [-200, 190], fingers = -70, sleeves = 'loose teal', skin = 'skinTan', girth = 1},
) {
  const cloth = parse(sleeves);
  const cut = cutSleeve({shoulder: [0, 0], elbow, wrist}, cloth.kind, girth);
  sleeve(pen, cut, cloth, skin);
  restingHand(pen.at(...wrist, {flip: true, turn: -fingers}), {skin});
  cuff(pen, cut, cloth, skin);
}
