// Animals of wood and riverbank, facing right and standing on the origin.
import {join, rod, rods, scallop, soften} from '../../../engine/cut.js';
import {LEAD, shade} from '../../../engine/palette.js';
import {bothSides, oval, petal, symmetric, taper} from '../../../engine/shapes.js';
import {ears, eyes, fourLegged} from '../../shared/creatures.js';
import {BRIGHT, DEEP, FINE, beads} from '../../shared/ornaments.js';
import {points} from '../../shared/points.js';

export function bear(pen, {glass = 'brown'}) {
  pen.glass(oval(-126, -140, 17), glass, DEEP);
  fourLegged(pen, '-126,-116 -90,-182 -10,-190 50,-200 108,-160 104,-84 40,-56 -70,-60', glass, {
    hind: -82,
    fore: 74,
    height: 96,
    width: 62,
  });
  const head = pen.at(108, -168);
  [-42, 42].forEach(x => head.glass(oval(x, -46, 21), glass, BRIGHT).dots([[x, -46]], 10, shade('tan')));
  eyes(head.glass(symmetric('0,-54 46,-36 60,12 36,48 0,56'), glass, BRIGHT), points('-22,-10 24,-10'), 7.5);
  head
    .glass(oval(3, 25, 28, 24), 'tan', FINE)
    .feature(oval(3, 15, 12, 8), LEAD)
    .features(['3,20 -3,34 -13,31', '3,20 9,34 19,31']);
}

export function doe(pen, {glass = 'brown', dappled = true}) {
  pen.glass(petal('-72,-162 -96,-170 -106,-196', 24), 'cream', FINE);
  const coat = fourLegged(pen, '-88,-142 -60,-176 20,-172 48,-196 62,-244 94,-238 88,-160 50,-108 -46,-112', glass, {
    hind: -62,
    fore: 56,
    height: 130,
    width: 31,
    hoof: 'umber',
  }).wash(oval(92, -184, 18, 44), shade('cream'));
  if (dappled) coat.dots(points('-60,-156 -42,-142 -14,-158 0,-140 16,-156 -66,-134'), 5, shade('cream'));
  const head = pen.at(82, -250, {turn: -8});
  ears(head, bothSides(['18,-18 46,-32 70,-50']), 30, glass);
  eyes(
    head
      .glass(symmetric('0,-36 30,-20 28,12 14,40 0,46'), glass, {lead: 5, tone: 0.9})
      .wash(oval(0, 38, 19), shade('cream')),
    points('-15,-2 15,-2'),
    6.5,
  )
    .feature(oval(0, 28, 8, 6), LEAD)
    .lines(['-8,37 0,40 8,37']);
}

export function hare(pen, {glass = 'tan'}) {
  pen.glass(scallop(oval(-72, -30, 11), 9), 'white', FINE);
  ears(pen, ['32,-130 6,-172 -4,-222', '46,-132 46,-180 58,-226'], 30, glass);
  pen
    .glass(join('-68,-36 -44,-92 20,-108 56,-70 40,-20 -20,-2', rod('40,-50 44,-9! 58,-9', 18)), glass, BRIGHT)
    .wash(oval(50, -68, 16, 28), shade('cream'));
  pen.glass(soften(join(oval(-28, -40, 36), rod('-40,-9 14,-9', 19)), 4), glass, {lead: 4.5});
  eyes(pen.glass('8,-116 34,-146 68,-136 90,-106 68,-86 28,-88', glass, BRIGHT), [[56, -119]], 6.5)
    .dots([[87, -108]], 6, shade('rose', -1))
    .lines(['64,-99 74,-95 84,-100']);
}

export function mouse(pen, {glass = 'grey'}) {
  pen.glass(taper('-44,-20 -84,-16 -100,-46 -88,-76', 11, 5), 'rose', FINE);
  [-22, 22].forEach(x => pen.glass(rod(`${x},-16 ${x},-4! ${x + 12},-4`, 9), 'rose', FINE));
  eyes(pen.glass('-54,-28 -30,-68 14,-68 46,-66 84,-36! 46,-20 0,-10', glass, BRIGHT), [[52, -47]]).lines([
    '52,-32 60,-29 68,-32',
  ]);
  pen.glass(oval(22, -76, 22), glass, FINE).dots([[23, -75]], 13, shade('rose', 0.7));
  beads(pen, [[84, -37]], 6, 'rose');
}

export function otter(pen, {glass = 'brown'}) {
  pen.glass(taper('-20,-30 -74,-16 -126,-40', 44, 8), glass, DEEP);
  pen
    .glass(symmetric('0,-180 28,-164 36,-110 48,-44 30,-6 0,-4'), glass, BRIGHT)
    .wash(oval(2, -90, 23, 74), shade('tan', 0.7));
  pen.glass(rods(bothSides(['32,-124 26,-100 13,-98', '22,-9 42,-8']), 18), glass, {lead: 4});
  beads(pen, points('-36,-200 40,-200'), 10, glass);
  const head = pen
    .at(2, -180)
    .glass(oval(0, 0, 43, 34), glass, BRIGHT)
    .wash(oval(0, 22, 36, 22), shade('cream'));
  eyes(head, points('-18,-8 18,-8'), 5.5)
    .feature(oval(0, 4, 9, 6), LEAD)
    .lines(bothSides(['0,8 6,18 15,15', '18,10 40,7', '20,16 36,20']), 2.5);
}
