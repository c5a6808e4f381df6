// Arm poses, written for the arm on the right of the picture and mirrored for the left.
// `across` replaces the mirror image where both arms should go the way the figure faces.
import {distance} from '../../../engine/shapes.js';
import {lookUp} from '../options.js';
import {points} from '../../shared/points.js';

const SHOULDER = [104, 70];
const [UPPER_ARM, FOREARM] = [176, 150];
/** A lone finger within this many degrees of upright looks rude at a small size, so such a hand is drawn open. */
const UPRIGHT = 50;

/** `turn` is where the fingers point, in degrees clockwise from up; `flip` puts the thumb on the other side. */
function arm(joints, hand, turn, extras) {
  const [elbow, wrist] = points(joints);
  return {elbow, wrist, hand, turn, ...extras};
}
const flip = true;

const POSES = {
  hang: arm('142,240 146,384', 'rest', 184, {flip}),
  hip: arm('222,214 140,322', 'fist', 232, {flip}),
  lap: arm('146,250 84,366', 'rest', 244, {flip}),
  heart: arm('150,268 56,208', 'rest', -52, {flip}),
  crossed: arm('126,262 -14,176', 'rest', -48, {flip}),
  carry: arm('154,262 70,318', 'rest', -80, {flip}),
  clasp: arm('152,270 58,262', 'fist', -76, {flip}),
  hold: arm('158,266 92,306', 'rest', -52, {flip}),
  lift: arm('156,280 84,252', 'cup', -18),
  cradle: arm('158,256 66,330', 'rest', -72, {flip}),
  holdChild: arm('232,240 204,328', 'rest', -104, {flip}),
  write: arm('172,262 96,280', 'pinch', -64, {flip}),
  pray: arm('140,272 30,222', 'flat', -9),
  offer: arm('138,280 206,232', 'cup', 78),
  staff: arm('146,284 216,200', 'grip', 12, {flip}),
  bless: arm('150,282 210,166', 'bless', 6),
  teach: arm('150,282 212,170', 'open', 14),
  raise: arm('154,278 224,166', 'open', 22),
  wave: arm('226,166 266,22', 'open', 14),
  high: arm('240,-10 244,-164', 'open', 4),
  brandish: arm('228,110 270,-30', 'grip', 8, {flip}),
  elevate: arm('186,-92 84,-240', 'cup', -36),
  show: arm('156,244 66,160', 'pinch', -30, {flip}),
  wide: arm('226,176 362,150', 'open', 70),
  outstretched: arm('262,62 410,30', 'open', 80),
  welcome: arm('164,234 258,330', 'open', 126),
  cheek: arm('138,200 84,34', 'rest', -12, {flip}),
  weep: arm('132,170 62,8', 'rest', -20, {flip}),
  forehead: arm('214,16 116,-134', 'rest', -68, {flip, inFront: true}),
  breast: arm('156,258 78,206', 'rest', -66, {flip}),
  farShoulder: arm('104,240 -22,146', 'rest', -44, {flip}),
  ownShoulder: arm('168,262 116,150', 'rest', -16, {flip}),
  shoulderLoad: arm('206,214 160,84', 'grip', -14),
  point: arm('246,136 388,104', 'point', 78),
  pointUp: arm('240,104 280,-44', 'open', 26),
  pointDown: arm('182,224 294,314', 'point', 126),
  reach: arm('236,168 376,150', 'open', 78, {across: arm('20,222 -130,232', 'open', -88, {flip})}),
  give: arm('170,238 296,236', 'cup', 84, {across: arm('40,246 -120,268', 'cup', -88, {flip})}),
  plead: arm('206,206 300,100', 'open', 40, {across: arm('20,230 -118,160', 'open', -52, {flip})}),
  adore: arm('140,250 204,164', 'flat', 36, {across: arm('10,250 -176,178', 'flat', -40, {flip})}),
  embrace: arm('236,130 366,96', 'cup', 56, {across: arm('-4,214 -170,236', 'cup', -76, {flip})}),
  layHand: arm('232,160 364,176', 'rest', 104, {flip}),
  pull: arm('186,226 300,262', 'fist', 100, {across: arm('56,244 -96,296', 'fist', -100, {flip})}),
  swing: arm('156,236 272,290', 'fist', 108, {across: arm('196,212 204,356', 'rest', 176, {flip})}),
  sprint: arm('186,216 300,130', 'fist', 50, {across: arm('244,150 226,296', 'fist', 190, {flip})}),
};

const bearing = (from, to) => Math.atan2(to[0] - from[0], from[1] - to[1]);

/** Of the two places an elbow could be, the lower and outer one. */
function solveElbow(wrist) {
  const span = Math.max(40, distance(SHOULDER, wrist));
  const upper = Math.max(UPPER_ARM, (span * UPPER_ARM) / (UPPER_ARM + FOREARM));
  const spread = Math.acos(Math.min(1, (upper ** 2 + span ** 2 - FOREARM ** 2) / (2 * upper * span)));
  const [a, b] = [spread, -spread]
    .map(angle => bearing(SHOULDER, wrist) + angle)
    .map(angle => [SHOULDER[0] + upper * Math.sin(angle), SHOULDER[1] - upper * Math.cos(angle)]);
  return a[0] * 0.6 + a[1] > b[0] * 0.6 + b[1] ? a : b;
}

function freePose({wrist: [x, y], elbow: given, hand = 'open', turn, flip: thumbOver = false}, side, shoulders) {
  const wrist = [(x * side) / shoulders, y];
  const elbow = given ? [(given[0] * side) / shoulders, given[1]] : solveElbow(wrist);
  const pointing = turn === undefined ? (bearing(elbow, wrist) * 180) / Math.PI : turn * side;
  const shape = hand === 'grip' && Math.abs(pointing) > 45 ? 'fist' : hand;
  return {elbow, wrist, hand: shape, turn: pointing, flip: pointing < 0 ? !thumbOver : thumbOver};
}

/** A child's head is large for its body, so a raised hand goes higher. */
function namedPose(text, side, enlarge) {
  const [name, hand] = text.split(' ');
  const named = lookUp(POSES, name, 'arm pose');
  const pose = (side < 0 && named.across) || named;
  const [x, y] = pose.wrist;
  return {...pose, name, wrist: [x, y < 0 ? y * enlarge ** 0.8 : y], hand: hand ?? pose.hand};
}

/** Reads "pose", "pose hand" or {wrist, hand, elbow, turn, flip}. `side` is -1 on the left and 1 on the right. */
export function readPose(wanted, side, {shoulders, enlarge}) {
  const pose = typeof wanted === 'string' ? namedPose(wanted, side, enlarge) : freePose(wanted, side, shoulders);
  const [shoulder, elbow, wrist] = [SHOULDER, pose.elbow, pose.wrist].map(([x, y]) => [x * shoulders, y]);
  const hand = pose.hand === 'point' && Math.abs(pose.turn) < UPRIGHT ? 'open' : pose.hand;
  return {...pose, hand, shoulder, elbow, wrist};
}
