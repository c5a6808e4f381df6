// A royal treasurer's chariot, with its sunshade and harness.
import {rod, rods} from '../../../engine/cut.js';
import {shade} from '../../../engine/palette.js';
import {along, oval, petal, spokes, symmetric} from '../../../engine/shapes.js';
import {BRIGHT, FINE, beads, hoop} from '../../shared/ornaments.js';
import {inTurn, spaced} from '../../shared/scenery.js';

export function stateChariot(pen, {glass = 'ruby', trim = 'gold'}) {
  const rail = '-210,-232 -100,-244 60,-250 160,-272 206,-300';
  pen.glass(rod('150,-110 260,-126 380,-190', 18), 'brown', FINE);
  pen.glass('-196,-96! -210,-232! -100,-244 60,-250 160,-272 206,-300! 216,-190 170,-96!', glass, {
    cuts: spokes(-10, -96, 0, 320, 16),
    tone: 0.1,
    vary: 0.5,
  });
  [rail, '-200,-98 172,-98'].forEach(edge =>
    pen.glass(rod(edge, 24), trim, BRIGHT).dots(along(edge, 28), 6, shade('blue')),
  );
  const axle = pen.at(-10, -112);
  axle.glass(rods(spokes(0, 0, 0, 96, 8), 14), 'cream', FINE);
  axle
    .glass(hoop(0, 0, 112, 26), trim, {...BRIGHT, cuts: spokes(0, 0, 70, 120, 8, 0.5), vary: 0.3})
    .dots(along(oval(0, 0, 99), 26), 4, shade('brown'));
  axle.glass(oval(0, 0, 27), trim, FINE).wash(oval(0, 0, 13), shade('blue'));
}

/** The origin is the middle of the canopy's rim. */
export function fringedParasol(pen, {glass = ['ruby', 'cream'], trim = 'teal'}) {
  pen.glass(rod('0,-120 0,480', 14), 'brown', FINE);
  beads(pen, [[0, -122]], 15, 'gold');
  spaced(9, 46).forEach(x => pen.glass(petal(`${x},-10 ${x},20 ${x},50`, 24), 'gold', FINE));
  pen.glass(symmetric('0,-108 120,-78 200,0! 0,0'), x => inTurn(glass, Math.round(x / 54)), {
    ...BRIGHT,
    cuts: spaced(4, 84).map(x => `0,-112 ${x * 0.66},-66 ${x},4`),
    vary: 0.2,
  });
  pen.glass(rod('-198,0 198,0', 24), trim, BRIGHT).dots(along('-198,0 198,0', 26), 5, shade('white'));
}

/** Fits `horse` at the same place and scale. */
export function plumedHarness(pen, {glass = 'ruby'}) {
  ['150,-372 132,-420 100,-446', '150,-372 152,-424 138,-470'].forEach(line => pen.glass(petal(line, 30), glass, FINE));
  pen.glass(rods(['146,-362 152,-320 170,-276', '160,-300 204,-284', '218,-306 204,-284 192,-258'], 9), glass, {
    lead: 3,
  });
  const collar = '58,-258 88,-214 132,-196';
  pen.glass(rod(collar, 24), glass, FINE).dots(along(collar, 18), 4.5, shade('gold'));
  beads(pen, [[158, -302]], 9, 'gold');
}
