// Puts a thing in a hand. The thing is measured, so that it rests on a palm or passes through a fist.
import {createPen} from '../../../engine/pen.js';
import {bounds} from '../../../engine/shapes.js';
import {lookUp} from '../options.js';
import {graspOf} from './hands.js';
import {between} from './limbs.js';

const STAFF_LENGTH = 520;
const CARRIES_CHILD = ['cradle', 'holdChild'];
const PALM = [0, -62];

function turned([x, y], degrees) {
  const [cos, sin] = [Math.cos, Math.sin].map(f => f((degrees * Math.PI) / 180));
  return [x * cos - y * sin, x * sin + y * cos];
}

function contact({side, cut, handSize}) {
  const [u, v] = graspOf(cut.hand) ?? PALM;
  const [x, y] = turned([(cut.flip ? -u : u) * handSize, v * handSize], cut.turn);
  return [side * (cut.wrist[0] + x), cut.wrist[1] + y];
}

function measure(thing, drawPart) {
  const pieces = [];
  drawPart(createPen(pieces), thing);
  return bounds(pieces.flatMap(piece => piece.shape));
}

/** How far down a thing the hand meets it, from 0 at its top to 1 at its foot. */
function usualGrip({top, bottom}, {hand, name}) {
  if (CARRIES_CHILD.includes(name)) return 0.88;
  if (!graspOf(hand)) return hand === 'cup' && name !== 'lift' ? 1.02 : 0.84;
  const origin = -top / (bottom - top);
  if (bottom - top < STAFF_LENGTH) return 0.82;
  return origin > 0.9 ? 0.5 : origin;
}

/** Draws a held thing. Without `hand` it is placed freely, from the base of the neck. */
export function hold(pen, {hand, size, grip, ...item}, arms, drawPart) {
  if (!hand) {
    drawPart(pen, item);
    return;
  }
  const holders = lookUp({left: [0], right: [1], both: [0, 1]}, hand, 'hand').map(i => arms[i]);
  if (holders.includes(undefined)) throw new Error(`"${item.part}" is held by an arm that has no pose`);
  const {at: nudge = [0, 0], scale, turn, flip, ...thing} = item;
  const {cut} = holders[0];
  const box = measure(thing, drawPart);
  const longest = Math.max(box.right - box.left, box.bottom - box.top);
  const grasped = graspOf(cut.hand) && holders.length === 1;
  const largest = grasped ? 320 : 210;
  const keepsSize = (grasped && longest >= STAFF_LENGTH) || CARRIES_CHILD.includes(cut.name);
  const fit = scale ?? (size ?? (keepsSize ? longest : Math.min(longest, largest))) / longest;
  const [x, y] = between(contact(holders[0]), contact(holders.at(-1)), 0.5);
  const down = box.top + (box.bottom - box.top) * (grip ?? usualGrip(box, cut));
  drawPart(pen.at(x + nudge[0], y + nudge[1], {scale: fit, turn, flip}), {
    ...thing,
    at: [grasped ? 0 : -box.centre[0], -down],
  });
}
