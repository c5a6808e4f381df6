// What a doorkeeper carries and listens for.
import {join, rod, rods} from '../../../engine/cut.js';
import {shade} from '../../../engine/palette.js';
import {box, symmetric} from '../../../engine/shapes.js';
import {BRIGHT, FINE, beads, hoop, paned} from '../../shared/ornaments.js';

/** Three keys hanging from a ring, which is gripped at the origin. */
export function doorKeys(pen, {glass = ['gold', 'steel', 'gold']}) {
  pen.glass(hoop(0, 44, 54, 13), 'steel', FINE);
  glass.forEach((metal, i) =>
    pen
      .at(0, 44, {turn: 32 - i * 32})
      .glass(
        join(hoop(0, 72, 25, 13), rod('0,96 0,204', 15), box(0, 164, 34, 15), box(0, 188, 34, 15), box(0, 164, 18, 36)),
        metal,
        FINE,
      ),
  );
}

/** Hangs from a bracket, which is fixed to the wall at the origin. */
export function bracketBell(pen, {glass = 'gold'}) {
  pen.glass(rods(['0,-24 0,50', '0,0 96,0', '0,42 24,14 52,2', '84,0 84,24'], 9), 'black', FINE);
  const bell = pen.at(84, 18, {turn: -14});
  beads(bell, [[6, 102]], 13, 'brown');
  bell
    .glass(symmetric('0,0 28,14 38,56 54,88! 0,88'), glass, paned('-60,64 0,68 60,64'))
    .lines(['-14,16 -22,32 -24,54'], 6, shade('white', 1));
  bell.glass(rod('-52,90 52,90', 13), glass, BRIGHT);
}
