// An eastern commander's armour, taken off and left on a post.
import {rod} from '../../../engine/cut.js';
import {shade} from '../../../engine/palette.js';
import {along, petal, range, symmetric} from '../../../engine/shapes.js';
import {BRIGHT, FINE, paned, slab} from '../../shared/ornaments.js';
import {eachSide, spaced} from '../../shared/scenery.js';

export function armourOnPost(pen, {glass = 'steel', cloth = 'ruby'}) {
  pen.glass(rod('0,-8 0,-330', 22), 'brown', BRIGHT);
  spaced(5, 28).forEach(x => pen.at(x, -116, {turn: -x / 6}).glass(slab(-15, 0, 30, 80), cloth, FINE));
  const scales = range(6).flatMap(row =>
    spaced(7 + (row % 2), 24).map(
      x => `${x - 12},${row * 21 - 246} ${x},${row * 21 - 231} ${x + 12},${row * 21 - 246}`,
    ),
  );
  pen.glass(symmetric('0,-252 34,-276! 82,-266! 72,-200 64,-116! 0,-116'), glass, {tone: 0.4}).lines(scales, 3.5);
  eachSide(pen, side => side.glass('44,-280! 92,-270 112,-218! 72,-220!', 'gold', paned('56,-248 110,-250')));
  pen.glass(slab(-72, -130, 144, 26), 'gold', FINE).dots(along('-66,-117 66,-117', 22), 5, shade(cloth));
  pen.glass(petal('0,-410 20,-452 74,-440', 34), cloth, FINE);
  eachSide(pen, side => side.glass('54,-326! 52,-292 30,-280! 28,-326!', glass, FINE));
  pen.glass(symmetric('0,-424! 36,-380 54,-328! 0,-328'), glass, paned('0,-430 0,-320'));
  pen.glass(slab(-60, -338, 120, 20), 'gold', FINE);
}
