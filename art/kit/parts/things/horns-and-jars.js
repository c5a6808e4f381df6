// Horns for sounding and for anointing, and the jars and torchlight of Gideon's night.
import {rod} from '../../../engine/cut.js';
import {LEAD, shade} from '../../../engine/palette.js';
import {along, oval, ribbon, star, taper} from '../../../engine/shapes.js';
import {BRIGHT, DEEP, FINE, paned, points} from '../../shared/ornaments.js';

/** Short lines across a horn, one every `gap` along its spine. */
function ridges(spine, gap) {
  const marks = along(spine, gap);
  return marks.slice(1, -1).map(([x, y], i) => {
    const [u, v] = [0, 1].map(axis => ((marks[i + 2][axis] - marks[i][axis]) * 25) / gap);
    return `${x - v},${y + u} ${x + v},${y - u}`;
  });
}

/** Its mouthpiece is at the origin, and it sounds up to the right. */
export function soundingShofar(pen, {glass = 'cream', blast = 'light'}) {
  const spine = '0,0 70,14 150,22 216,-16 244,-84 268,-140';
  pen
    .glass(
      ribbon(spine, t => 19 + 52 * t + 22 * t ** 4),
      glass,
      paned(...ridges(spine, 62)),
    )
    .lines(ridges(spine, 15.5), 3.5, shade('brown'), 0.55);
  const bell = pen.at(268, -140, {turn: 26});
  bell.glass(oval(0, 0, 48, 19), glass, BRIGHT).wash(oval(0, 0, 37, 11), shade('chestnut'));
  if (blast) [-30, 0, 30].forEach(turn => bell.at(0, 16, {turn}).glass(taper('0,-52 0,-112', 9, 22), blast, FINE));
}

/** Tipped to the right, so that its oil falls `fall` below the grip, at x 150. */
export function anointingHorn(pen, {glass = 'cream', oil = 'gold', fall = 260}) {
  const spine = '-130,-84 -84,-24 0,0 104,26';
  const stream = `108,40 142,90 150,${fall}`;
  pen.glass(taper(spine, 8, 88), glass, paned(...ridges(spine, 56))).lines(ridges(spine, 14), 3, shade('brown'), 0.4);
  const lip = pen.at(104, 26, {turn: 18});
  lip.glass(rod('-22,-38 -28,0 -22,38', 16), 'ruby', FINE);
  lip.glass(oval(0, 0, 19, 46), 'brown', DEEP);
  pen.glass(taper(stream, 38, 24), oil, {lead: 4.5, tone: 0.4}).lines([stream], 9, shade('light', 1));
  pen
    .at(150, fall, {scale: 0.75})
    .glass('-62,18 -34,-6 0,-12 34,-6 62,18 52,40 36,22 20,26 6,50 -10,26 -32,22 -50,42', oil, FINE);
  [
    [108, 0.62],
    [188, 0.5],
  ].forEach(([x, depth]) => pen.at(x, fall * depth).glass('0,-24! 12,4 0,16 -12,4', oil, FINE));
}

/** A clay jar with its neck knocked off and its shards flying. */
export function smashedJar(pen, {glass = 'orange'}) {
  pen.glass(points('-88,-136 -50,-170 -20,-150 20,-180 50,-150 88,-156 60,-70 -60,-70'), 'chestnut', DEEP);
  pen
    .glass(
      '-44,0! -82,-60 -92,-148! -58,-112! -36,-140! -6,-92! 26,-136! 52,-110! 92,-160! 82,-60 44,0!',
      glass,
      paned('-100,-74 0,-58 100,-74', '-100,-44 0,-28 100,-44'),
    )
    .dots(along('-76,-56 0,-43 76,-56', 22), 6, shade('cream'))
    .feature(taper(points('-6,-94 6,-66 -8,-44 6,-14'), 9, 3), LEAD);
  const neck = pen.at(34, -206, {turn: 26});
  neck.glass(rod('24,-56 70,-54 66,-6', 15), glass, DEEP);
  neck.glass('-34,-76! 34,-76! 28,-42 76,4! 44,-4! 24,20! 0,-6! -30,18! -46,-6! -76,4! -28,-42', glass, BRIGHT);
  neck.glass(oval(0, -78, 42, 13), glass, BRIGHT).wash(oval(0, -78, 30, 6), shade('chestnut'));
  points('-92,-204,10 -128,-150,130 -108,-12,70 104,-14,200').forEach(([x, y, turn]) =>
    pen.at(x, y, {turn}).glass(points('-24,14 -6,-24 26,-4 14,18'), glass, BRIGHT),
  );
}

/** The burst of light to lay behind a flame. */
export function torchGlare(pen, {glass = 'light'}) {
  pen.glass(star(0, 0, 180, 104, 9), 'sky', BRIGHT);
  pen.glass(star(0, 0, 142, 82, 9), glass, FINE);
}
