// What travellers take with them.
import {grow, rod, rods} from '../../../engine/cut.js';
import {shade} from '../../../engine/palette.js';
import {bothSides, oval, petal, range, symmetric} from '../../../engine/shapes.js';
import {BRIGHT, DEEP, FINE, beads, paned, slab} from '../../shared/ornaments.js';
import {points} from '../../shared/points.js';
import {eachSide, levels} from '../../shared/scenery.js';

export function scallopShell(pen, {glass = 'cream'}) {
  pen.glass(points('-44,40 44,40 38,80 -38,80'), glass, DEEP);
  [-51, 51, -34, 34, -17, 17, 0].forEach(turn =>
    pen
      .at(0, 74, {turn})
      .glass('0,0! -21,-126! 0,-146 21,-126!', glass, {lead: 4.5, tone: turn % 2 ? -0.7 : 0.6})
      .lines(['0,-40 0,-130'], 6, shade('orange'), 0.5),
  );
}

export function snowshoes(pen, {glass = 'brown'}) {
  const outline = symmetric('0,-120 44,-80 40,10 8,90 0,130');
  for (const flip of [false, true]) {
    const side = pen.at(0, 0, {flip}).at(50, 0, {turn: 10});
    side.glass(grow(outline, 8), glass, BRIGHT);
    side
      .glass(grow(outline, -6), 'cream', FINE)
      .lines(bothSides(range(10).map(i => `-50,${i * 24 - 170} 50,${i * 24 - 90}`)));
    side.glass(rod('-40,-24 40,-24', 16), 'ruby', FINE);
  }
}

export function shoe(pen, {glass = 'brown'}) {
  pen
    .glass('-90,-14! -94,-60 -86,-116! -50,-108 -16,-120! 10,-76 76,-58 100,-14!', glass, paned('50,-70 40,-40 44,-10'))
    .lines(['-36,-96 -10,-102', '-28,-80 0,-86', '-16,-64 12,-72'], 6, shade('cream'));
  pen.glass(points('-94,-20 104,-20 100,0 -10,0 -40,-8 -40,0 -92,0'), 'tan', FINE);
}

export function latchetShoe(pen, {glass = 'brown', bow = 'ruby'}) {
  pen.glass('-92,-46! -44,-40! -52,0! -84,0!', 'chestnut', BRIGHT);
  pen
    .glass(
      '-88,-116! -54,-98 -22,-106! -10,-136! 18,-92 56,-62 98,-42 102,-12! 20,-8 -40,-36 -94,-42! -98,-80',
      glass,
      paned('-24,-110 -4,-70 -8,-10'),
    )
    .dots(points('-82,-58 -62,-56 -42,-52 -24,-44 16,-28 36,-25 56,-25 76,-26'), 3, shade('cream'));
  pen.glass(rod('-94,-40 -40,-34 20,-7 102,-9', 12), 'tan', FINE);
  ['12,-96 -12,-92 -34,-76', '12,-96 36,-106 58,-108'].forEach(loop => pen.glass(petal(loop, 28), bow, FINE));
  beads(pen, [[12, -96]], 10, bow);
}

/** A pair seen from above, about the origin. */
export function strappedSandals(pen, {glass = 'tan', straps = 'chestnut'}) {
  eachSide(pen, side => {
    const foot = side.at(52, 0, {turn: 7});
    const sole = '-10,-108 30,-88 42,-40 32,24 30,80 0,106 -30,80 -24,20 -38,-46 -34,-90';
    foot.glass(sole, glass, {lead: 6, tone: 0.5}).wash(oval(0, 74, 17, 20), shade('brown', 0.8), 0.5);
    foot.glass(rods(['-12,-80 -8,-52', '-34,-6 -8,-52! 38,-10', '-28,44 0,30 33,44', '-8,-52 0,30'], 15), straps, FINE);
    foot.glass(oval(-8, -50, 11), 'gold', FINE);
  });
}

export function iceAxe(pen, {glass = 'brown'}) {
  pen.glass('-11,216! 11,216! 0,270!', 'steel', FINE);
  pen.glass(rod('0,-150 0,214', 24), glass, paned(...levels([-70, 90])));
  pen.glass('-84,-184! -20,-172 50,-170 118,-128! 50,-140 -20,-142 -84,-134!', 'black', paned('-52,-190 -52,-120'));
  pen.glass(slab(-18, -180, 36, 78), 'grey', BRIGHT).dots(
    [
      [0, -156],
      [0, -124],
    ],
    4.5,
  );
}

/** A pair stuck in the snow, with a pole. */
export function upturnedSkis(pen, {glass = 'ruby'}) {
  [-34, 14].forEach(x => {
    const ski = pen.at(x, 0, {turn: 2});
    ski
      .glass('-17,0! -17,-330 -12,-400 22,-456! 20,-396 17,-330 17,0!', glass, paned(...levels([-90, -320])))
      .lines(['0,-20 0,-320 8,-410'], 7, shade('white'), 0.9);
    ski.glass(slab(-22, -226, 44, 22), 'steel', FINE);
    ski.glass(slab(-22, -170, 44, 22), 'steel', FINE);
  });
  pen.glass(rod('66,0 80,-320', 11), 'tan', FINE);
  pen.glass(rod('78,-280 80,-330', 20), 'chestnut', FINE);
  pen.glass(oval(68, -44, 30, 11), 'steel', FINE);
}
