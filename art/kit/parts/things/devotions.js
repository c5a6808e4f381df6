// Things that help people pray.
import {join, minus, rod} from '../../../engine/cut.js';
import {shade} from '../../../engine/palette.js';
import {along, box, oval, range, ribbon, star, symmetric} from '../../../engine/shapes.js';
import {BRIGHT, DEEP, FINE, beads, crosslet, hoop, paned, points, slab} from '../../shared/ornaments.js';

/** Hangs from the grip. */
export function rosary(pen, {glass = 'sky'}) {
  beads(
    pen,
    [...along('0,150 -44,96 -40,26 0,-4 40,26 44,96 0,150', 19), [0, 172], [0, 190]],
    9.5,
    glass,
    glass,
    glass,
    glass,
    glass,
    'white',
  );
  beads(pen, [[0, 150]], 13, 'gold');
  crosslet(pen, 0, 232, 0.82);
}

export function medal(pen, {glass = 'gold', field = 'blue'}) {
  pen.glass(hoop(0, -98, 18, 10), glass, FINE);
  pen.glass(oval(0, 0, 70, 90), glass, BRIGHT).dots(along(oval(0, 0, 61, 81), 37), 4, shade('brown'));
  pen.glass(oval(0, 0, 52, 72), field, FINE);
  beads(pen, [[0, -38]], 24, 'light');
  pen.glass(symmetric('0,-54 15,-42 20,-14 36,18! 22,24! 22,60! 0,62'), 'sky', FINE);
  pen.glass(points('-7,-24 7,-24 12,60 -12,60'), 'white', {lead: 2.5});
  beads(pen, [[0, -35]], 10, 'cream');
}

export function marianIcon(pen, {glass = 'blue', skin = 'skinOlive'}) {
  pen
    .glass(slab(-92, -116, 184, 232), 'ruby', BRIGHT)
    .dots(along([...box(-83, -107, 166, 214), [-83, -107]], 20), 3.5, shade('light'));
  pen.glass(box(-74, -98, 148, 196), 'gold', DEEP);
  beads(pen, [[-10, -36]], 56, 'light');
  pen
    .glass('-70,98! -60,24 -48,-44 -10,-76 28,-44 40,20 66,98!', glass, FINE)
    .wash(star(-38, 50, 14, 5, 4), shade('light'));
  beads(pen, [[34, 24]], 32, 'light');
  pen.glass('2,98! 10,54 36,42 60,58 66,98!', 'white', FINE);
  for (const face of [pen.at(-10, -28, {turn: 10}), pen.at(34, 24, {scale: 0.74, turn: -10})])
    face
      .glass(oval(0, 0, 25, 29), skin, FINE)
      .dots(points('-9,-3 9,-3'), 3.2)
      .lines(['-8,13 0,17 8,13']);
}

export function stole(pen, {glass = 'violet'}) {
  pen.glass(
    ribbon('-48,120 -40,-30 -30,-96 0,-114 30,-96 40,-30 48,120', t => 26 + 56 * Math.abs(t - 0.5)),
    glass,
    paned('-90,0 90,0'),
  );
  for (const x of [-48, 48]) {
    crosslet(pen, x, 80, 0.45);
    pen
      .glass(box(x - 28, 118, 56, 22), 'gold', FINE)
      .lines(range(5).map(i => `${x - 20 + i * 10},120 ${x - 20 + i * 10},140`));
  }
}

export function handbell(pen, {glass = 'gold'}) {
  pen.glass(join(rod('0,-20 0,50', 18), oval(0, -26, 17, 26)), 'brown', BRIGHT);
  beads(pen, [[10, 164]], 16, 'brown');
  pen
    .glass(symmetric('0,40 36,56 48,108 72,154! 0,158'), glass, paned('-80,128 0,134 80,128'))
    .lines(['-18,60 -28,84 -32,116'], 9, shade('white'));
}

export function crownOfThorns(pen, {cushion}) {
  if (cushion)
    pen
      .glass(symmetric('0,10 128,0! 120,40 132,80! 0,80'), cushion, BRIGHT)
      .dots(along('-116,68 116,68', 16), 4, shade('gold'));
  pen.glass(
    minus(
      star(0, 0, 122, 78, 16).map(([x, y]) => [x, y * 0.6]),
      oval(0, 0, 76, 42),
    ),
    'tan',
    FINE,
  );
  [-9, 9].forEach(turn => pen.at(0, 0, {turn}).glass(rod(oval(0, 0, 84, 42), 14), 'brown', FINE));
}
