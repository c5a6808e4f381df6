// Crosses and staffs made of rough wood.
import {join, rod, soften} from '../../../engine/cut.js';
import {shade} from '../../../engine/palette.js';
import {bothSides, symmetric, taper} from '../../../engine/shapes.js';
import {BRIGHT, FINE, beads, paned} from '../../shared/ornaments.js';
import {leaf} from '../nature/plants.js';

/** Saint Nino's cross with its drooping arms; `tie` is the glass of the hair that binds it. */
export function grapevineCross(pen, {glass = 'brown', tie = 'umber'}) {
  leaf(pen.at(4, -290, {turn: 52, scale: 0.8}), {glass: 'lime'});
  leaf(pen.at(-2, -96, {turn: -50, scale: 0.8}), {glass: 'lime'});
  leaf(pen.at(2, -66, {turn: 54, scale: 0.8}), {glass: 'green'});
  pen
    .glass(rod('2,-330 -4,-270 4,-170 -4,-80 2,10 -2,130', 28), glass, paned('-30,-140 30,-150', '-30,70 30,60'))
    .lines(['2,-326 -4,-270', '4,-200 2,-140 -5,-70', '2,60 -2,124']);
  pen
    .glass(rod('-92,-184 -52,-222 0,-238 52,-222 92,-184', 27), glass, BRIGHT)
    .lines(bothSides(['30,-232 60,-216 88,-188']));
  pen.glass(taper('4,-232 22,-200 16,-172 28,-146', 17, 5), tie, FINE);
  for (const strand of bothSides(['-19,-257 19,-217']))
    pen.glass(rod(strand, 16), tie, FINE).lines([strand], 3, shade('tan'));
}

/** Saint Anthony's T-shaped staff, hung with a bell. */
export function tauStaffAndBell(pen, {glass = 'brown', bell = 'gold'}) {
  const wood = soften(join(rod('0,-270 3,-100 -2,200 0,520', 23), rod('-66,-280 0,-272 70,-280', 27)), 8);
  pen
    .glass(wood, glass, paned('-20,-236 20,-240', '-20,140 20,130'))
    .lines(['-60,-280 0,-272 40,-276', '0,-220 3,-60', '0,60 -2,300']);
  const hook = pen.at(54, -226, {turn: -8});
  hook.glass(rod('4,-66 0,6', 10), 'ruby', FINE);
  beads(hook, [[0, 84]], 12, 'orange');
  hook
    .glass(symmetric('0,0 22,10 29,48 42,78! 0,80'), bell, paned('-50,58 0,62 50,58'))
    .lines(['-10,12 -16,28 -17,50'], 6, shade('white', 1));
}
