// The joiner's, potter's and carver's work.
import {rod} from '../../../engine/cut.js';
import {shade} from '../../../engine/palette.js';
import {box, oval, petal, range, symmetric} from '../../../engine/shapes.js';
import {BRIGHT, DEEP, FINE, paned, slab} from '../../shared/ornaments.js';
import {points} from '../../shared/points.js';
import {eachSide, spaced, uprights} from '../../shared/scenery.js';

/** As wide as the window. The origin is the middle of its top. */
export function joinersBench(pen, {glass = 'chestnut'}) {
  pen.glass(box(-380, 30, 760, 240), glass, {cuts: uprights(spaced(6, 116)), vary: 0.5});
  pen
    .glass(slab(-390, 0, 780, 48), 'tan', {cuts: uprights([-130, 150]), vary: 0.3})
    .lines(['-320,18 -240,28 -150,18', '-100,30 10,18 120,28', '180,18 250,28 330,20'], 3.5, undefined, 0.45)
    .dots(points('-300,34 300,34'), 5);
}

export function woodShaving(pen) {
  pen.glass(rod('-44,-6 0,-6 24,-26 10,-52 -14,-44 -6,-26', 13), 'cream', FINE);
}

export function joinersPlane(pen) {
  pen.glass(points('4,-40 -34,-104 -10,-116 32,-40'), 'steel', FINE);
  pen.glass(rod('58,-44 58,-72 72,-90', 22), 'chestnut', FINE);
  pen
    .glass(slab(-86, -54, 172, 54, 12), 'ginger', BRIGHT)
    .lines(['-66,-34 -20,-28 20,-36', '-20,-14 24,-18 68,-14'], 3.5, undefined, 0.5);
}

function spinningDisc(pen, glass) {
  pen.glass(symmetric('0,0 150,0! 150,24! 90,50 0,56'), glass, DEEP);
  pen
    .glass(oval(0, 0, 150, 34), glass, BRIGHT)
    .lines(['-128,-4 -100,14 -40,22', '30,23 96,15 130,-4'], 6, shade('white'));
}

/** The wet pot on it is widest at y -280. */
export function pottersWheel(pen) {
  spinningDisc(pen.at(0, -50, {scale: 0.9}), 'grey');
  pen.glass(slab(-24, -150, 48, 106, 14), 'chestnut', BRIGHT);
  spinningDisc(pen.at(0, -170), 'grey');
  pen
    .glass(
      symmetric('0,-400 66,-400! 50,-366 88,-326 104,-274 86,-212 56,-170! 0,-162'),
      'ginger',
      paned('-110,-330 0,-312 110,-330', '-110,-246 0,-226 110,-246'),
    )
    .lines(
      ['-84,-290 -20,-276 50,-280', '-40,-254 20,-252 84,-266', '-56,-204 0,-194 50,-202'],
      5,
      shade('cream'),
      0.6,
    );
  pen.glass(oval(0, -400, 70, 20), 'ginger', BRIGHT).wash(oval(0, -400, 52, 11), shade('auburn', -0.5));
}

/** Pots stand on it at y 0. */
export function potShelf(pen) {
  eachSide(pen, side => side.glass('90,20! 130,20! 130,70!', 'brown', DEEP));
  pen.glass(box(-300, 0, 600, 24), 'brown', paned('0,-4 0,30')).lines(['-250,12 -40,10', '50,13 240,11'], 3);
}

export function carversChisel(pen, {glass = 'steel'}) {
  pen
    .glass(points('-13,20 13,20 13,84 28,132 28,156 -28,156 -28,132 -13,84'), glass, paned('-40,132 40,132'))
    .lines(['-3,50 -6,124'], 5, shade('white'));
  pen.glass(slab(-20, -72, 40, 116, 12), 'brown', BRIGHT);
  for (const y of [-78, 34]) pen.glass(slab(-23, y, 46, 18, 5), 'gold', FINE);
}

/** The top of a column, carved with curling leaves. */
export function leafyCapital(pen, {glass = 'white'}) {
  pen.glass(box(-66, -50, 132, 50), glass, paned(...range(4).map(i => `${i * 26 - 39},-60 ${i * 26 - 39},10`)));
  pen.glass('-66,-50! -78,-120 -108,-172! 108,-172! 78,-120 66,-50!', 'steel', BRIGHT);
  for (const flip of [false, true])
    pen
      .at(0, 0, {flip})
      .glass(oval(96, -146, 30), glass, FINE)
      .features(['74,-156 96,-166 114,-146 98,-128 86,-144 100,-148'], 4.5);
  for (const x of [-52, 52, -26, 26, 0]) {
    const rib = `${x},-50 ${x * 1.15},-100 ${x * 1.7},${Math.abs(x) * 0.8 - 166}`;
    pen.glass(petal(rib, 38), glass, FINE).lines([rib], 3, shade('steel', -1));
  }
  pen.glass(slab(-76, -62, 152, 20), glass, FINE);
  pen.glass(slab(-124, -198, 248, 28, 4), glass, BRIGHT);
}
