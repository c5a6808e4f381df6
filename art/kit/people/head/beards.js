// Beards and moustaches, cut to fit each jaw and turning with the face.
import {grow, join, minus, scallop, within} from '../../../engine/cut.js';
import {shade} from '../../../engine/palette.js';
import {along, bothSides, box, curve, mirror, symmetric, toShape} from '../../../engine/shapes.js';
import {curl, locks} from './locks.js';
import {MOODS} from './moods.js';
import {mouth} from './mouth.js';
import {INK, placer} from './placing.js';
import {faceOutline, facingPen, landmarks, turnHair} from './skull.js';
import {lookUp} from '../options.js';
import {traitsOf} from './traits.js';

// Half of each moustache, measured from the middle of the mouth.
const NEAT = '0,-15! 13,-17 27,-14 37,-4! 18,-6 0,-7!';
const SWEEPING = '0,-15! 13,-19 29,-11 44,-10! 32,0 14,-3 0,-8!';
const DROOPING = '2,-13! 16,-14 30,-4 34,26! 24,-1 14,-7';

// A `full` beard covers the jaw and hangs to that outline; a `tuft` grows from the chin alone.
const BEARDS = {
  stubble: {},
  moustache: {whiskers: SWEEPING},
  goatee: {whiskers: NEAT, tuft: symmetric('0,84 12,84 25,79! 23,104 0,126'), strands: ['12,90 11,104 5,116']},
  wispy: {
    whiskers: DROOPING,
    tuft: symmetric('0,87 22,83! 29,112 22,156! 14,142! 8,162 0,180'),
    strands: ['6,96 7,126 2,162', '17,92 21,114 20,140'],
  },
  trimmed: {
    full: symmetric('0,40 40,80 20,104 0,108'),
    cheek: 12,
    strands: ['62,58 56,74 48,86', '36,82 32,92 26,100', '10,92 9,98 8,105'],
  },
  short: {
    full: symmetric('0,20 70,30! 68,70 42,110 0,128'),
    strands: ['62,56 56,80 44,98', '38,82 33,100 24,114', '12,94 11,108 7,121'],
  },
  pointed: {
    full: symmetric('0,20 68,30! 60,78 30,122 0,166'),
    cheek: 8,
    whiskers: SWEEPING,
    strands: ['58,62 46,92 28,118', '28,90 19,118 6,146', '8,96 6,112 3,128'],
  },
  long: {
    full: symmetric('0,20 74,20! 82,66 68,124 36,170 0,200'),
    whiskers: SWEEPING,
    strands: ['68,56 66,102 48,142', '42,82 41,124 22,168', '14,96 15,140 6,184'],
  },
  forked: {
    full: symmetric('0,20 73,20! 76,74 60,134 32,186! 12,162 0,136'),
    strands: ['64,58 60,108 42,156', '40,84 39,126 32,168', '13,96 16,124 23,156'],
  },
  bushy: {
    full: symmetric('0,20 76,14! 92,44 90,70! 94,98 76,116! 68,144 42,148! 24,166 0,162'),
    whiskers: SWEEPING,
    strands: ['72,42 80,66 76,96', '54,74 61,102 55,130', '32,92 37,118 29,146', '10,98 12,124 7,150'],
  },
  square: {
    full: symmetric('0,20 73,20! 74,80 64,152! 30,158 0,159'),
    strands: ['64,60 63,104 56,146', '46,80 45,116 41,150', '27,94 27,124 25,152', '9,98 9,126 8,153'],
  },
  curly: {
    full: scallop(symmetric('0,30 68,30! 68,76 42,116 0,132'), 13),
    strands: [...along('67,48 60,90 34,120 4,130', 25), ...along('42,82 22,102 2,106', 25)].map(curl),
  },
};

/** The part of a shape below the line of the cheeks and nose. */
function belowCheeks(shape, traits, cheek = 0) {
  const lip = landmarks(traits).mouth[1] - 14;
  const bare = symmetric(
    `0,-20 69,-20! 67,10! ${58 - cheek / 6},${38 + cheek} 38,${lip + 2 + cheek}! 18,${lip - 1} 0,${lip + 1}`,
  );
  return minus(within(shape, box(-140, 8, 280, 260)), bare.map(turnHair(traits)));
}

function hanging(traits) {
  const [x, y] = landmarks(traits).mouth;
  return points =>
    points.map(([u, v]) => {
      const share = Math.min(1, Math.max(0, (v - 20) / 70));
      return [u + x * 0.9 * share * Math.max(0, 1 - (u / 90) ** 2), v + (y - 65) * 1.5 * share];
    });
}

const fullOutline = ({full, cheek}, traits) =>
  belowCheeks(join(grow(faceOutline(traits), 3), toShape(full).map(hanging(traits))), traits, cheek);

export function stubble(surface, traits) {
  const colour = shade(traits.beardGlass ?? traits.hairGlass, -1);
  const bristles = bothSides(['64,40 50,74 24,94 0,98', '50,58 32,82 0,88']).flatMap(line => along(line, 9));
  surface
    .wash(belowCheeks(faceOutline(traits), traits, 4), colour, 0.26)
    .dots(hanging(traits)(bristles), 1.2, colour, 0.55);
}

export function beard(pen, name, hairGlass, look) {
  const traits = traitsOf(look);
  const style = lookUp(BEARDS, name, 'beard');
  const glass = traits.beardGlass ?? hairGlass ?? traits.hairGlass;
  const head = facingPen(pen, traits);
  const strands = bothSides(style.strands ?? []).map(hanging(traits));
  const {shape, strokes} = placer(landmarks(traits).mouth, 1 - traits.swing * 0.14);
  const halves = half => [curve(half, true), mirror(curve(half, true))].map(shape);
  if (!style.full) {
    if (style.tuft) locks(head, hanging(traits)(style.tuft), glass, strands, 2.6);
    if (style.whiskers) head.glass(join(...halves(style.whiskers)), glass, {lead: 1.6});
    return;
  }
  const surface = locks(head, fullOutline(style, traits), glass, strands, 2);
  surface.wash(shape('-31,-8! 0,-8 31,-8! 24,12 0,20 -24,12'), shade(traits.skin, 0.1));
  halves(style.whiskers ?? NEAT).forEach(half => surface.wash(half, shade(glass, 0.35)));
  surface.lines(strokes(...bothSides(['4,-11 18,-10 34,-3'])), 2, INK, 0.3);
  mouth(surface, traits, lookUp(MOODS, traits.mood, 'mood'));
}

/** The heavy lead round the outside of a beard, laid before the face so the cheek line stays fine. */
export function beardLead(pen, traits) {
  const style = lookUp(BEARDS, traits.beard, 'beard');
  if (style.full) facingPen(pen, traits).glass(fullOutline(style, traits), traits.hairGlass, {lead: 8});
}
