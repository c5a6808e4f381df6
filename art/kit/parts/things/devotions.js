// Things that help people pray.
import {join, rod} from '../../../engine/cut.js';
import {shade} from '../../../engine/palette.js';
import {along, bothSides, box, oval, petal, polar, range, ribbon, star, symmetric} from '../../../engine/shapes.js';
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

function iconFace(pen, skin) {
  pen
    .glass(symmetric('0,-31 24,-16 22,14 0,31'), skin, {lead: 3, tone: 0.4})
    .wash(symmetric('0,-23 16,-16 26,0! 30,-36! 0,-36'), shade('chestnut'))
    .features(bothSides(['5,-1 11,2 17,-1', '4,-8 11,-10 18,-7']), 2.4)
    .lines(['1,-2 3,9 -2,11'], 1.8)
    .features(['-6,17 0,20 6,17'], 3.5, shade('ruby'));
}

export function marianIcon(pen, {glass = 'blue', skin = 'skinOlive'}) {
  pen
    .glass(slab(-92, -116, 184, 232), 'ruby', BRIGHT)
    .dots(along([...box(-83, -107, 166, 214), [-83, -107]], 20), 3.5, shade('light'));
  pen.glass(box(-74, -98, 148, 196), 'gold', DEEP);
  beads(pen, [[-10, -36]], 56, 'light');
  pen
    .glass('-72,98! -64,32 -44,6! -46,-44 -10,-74 26,-44 28,4! 54,30 66,98!', glass, paned('-36,-10 -24,30 6,60'))
    .wash(star(-46, 44, 12, 4, 4), shade('light'))
    .wash(oval(-10, -28, 31, 38), shade('gold'));
  iconFace(pen.at(-10, -28, {turn: 14}), skin);
  beads(pen, [[32, 16]], 30, 'light');
  pen.glass('-12,90! 10,50 34,34 58,52 58,92!', 'white', FINE).lines(['16,48 34,66 56,72'], 8, shade('gold'));
  iconFace(pen.at(32, 16, {scale: 0.72, turn: -14}), skin);
  pen.glass(petal('-16,82 10,82 38,78', 18), skin, {lead: 3});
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

/** `cushion` names the glass of a cushion beneath. */
export function crownOfThorns(pen, {cushion}) {
  if (cushion)
    pen
      .glass(symmetric('0,10 128,0! 120,40 132,80! 0,80'), cushion, BRIGHT)
      .dots(along('-116,68 116,68', 16), 4, shade('gold'));
  for (const twist of [-11, 11]) {
    const stem = range(73)
      .map(i => polar(0, 0, 88 + twist * Math.sin((i * Math.PI) / 7.2), i * 5))
      .map(([x, y]) => [x, y * 0.66]);
    pen.glass(
      join(rod(stem, 11), ...along(stem, 58).map(([x, y]) => star(x, y, 22, 5, 3))),
      twist > 0 ? 'tan' : 'brown',
      {lead: 3.5},
    );
  }
}
