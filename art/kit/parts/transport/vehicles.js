// Carts, chariots, cars and trains, facing right and standing on the origin.
import {minus, rod, rods, scallop, within} from '../../../engine/cut.js';
import {shade} from '../../../engine/palette.js';
import {along, box, oval, petal, spokes, symmetric} from '../../../engine/shapes.js';
import {BRIGHT, DEEP, FINE, beads, hoop, paned, slab} from '../../shared/ornaments.js';
import {points} from '../../shared/points.js';
import {casements, cupola, inTurn, levels, spaced, spokedDisc, twinCorners, uprights} from '../../shared/scenery.js';

function roadWheel(pen, x, radius, glass, hub = 'gold') {
  const axle = pen.at(x, -radius);
  axle.glass(rods(spokes(0, 0, 0, radius - 6, 8), radius / 8), hub, {lead: 3});
  axle.glass(minus(oval(0, 0, radius), oval(0, 0, radius * 0.78)), glass, {lead: 5, tone: 0.4});
  axle.glass(oval(0, 0, radius / 5), glass, {lead: 4});
}

export function cart(pen, {glass = 'brown', wheels = 'ruby', load}) {
  if (load) pen.glass(scallop(oval(-10, -166, 96, 46), 16), load, {cuts: spokes(-10, -100, 0, 200, 18), lead: 5});
  pen.glass(rod('80,-88 230,-104', 13), glass, {lead: 5});
  pen
    .glass(points('-136,-164 116,-164 104,-74 -124,-74'), glass, {cuts: levels([-134, -104]), tone: 0.5, vary: 0.4})
    .wash(rods(uprights([-100, 80]), 12), shade(glass, -1));
  roadWheel(pen, -10, 64, wheels, 'tan');
}

export function steamTrain(pen, {glass = 'green', trim = 'ruby'}) {
  pen.glass(scallop(oval(50, -246, 46, 12), 17), 'white', {lead: 5});
  pen.at(90, 0).glass(twinCorners('26,-212 14,-176 14,-140'), 'black', {lead: 5, tone: 0.7});
  cupola(pen, 16, -146, 20, 30, 'gold');
  pen.glass(rod('-40,-106 96,-106', 82), glass, {tone: 0.3}).wash(rods(uprights([-4, 48, 100]), 7), shade('gold'));
  pen.glass(box(-136, -190, 92, 130), glass);
  casements(pen, [-90], -150, 40);
  pen.glass(rod('-144,-194 -36,-194', 16), trim, {lead: 5});
  pen.glass(points('-144,-70 134,-70 170,-10 122,-10 116,-50 -144,-50'), trim, {lead: 5});
  points('-86,38 10,25 80,25').forEach(([x, radius]) => spokedDisc(pen, x, -radius * 1.25, radius, trim, 'black'));
}

export function pickupTruck(pen, {glass = 'green'}) {
  pen.glass(slab(-200, -128, 190, 86), glass, paned('-206,-100 0,-100'));
  pen
    .glass('90,-140! 164,-132 194,-104 196,-42! 90,-42!', glass, BRIGHT)
    .lines(['120,-120 170,-114'], 5, shade('cream'));
  pen
    .glass('-18,-42! -18,-180 6,-212 60,-212 84,-196 106,-138! 106,-42!', glass, BRIGHT)
    .feature(rod('4,-118 26,-118', 7), shade('cream'));
  pen
    .glass('2,-140! 2,-180 14,-194 58,-194 70,-184 86,-140!', 'sky', FINE)
    .lines(['22,-150 46,-184'], 8, shade('white'));
  for (const x of [-116, 128]) {
    pen.glass(within(oval(x, -42, 64, 60), box(x - 70, -110, 140, 72)), glass, DEEP);
    pen.glass(oval(x, -42, 42), 'raven', BRIGHT);
    pen.glass(oval(x, -42, 23), 'cream', FINE).dots([[x, -42]], 9, shade('ruby'));
  }
  pen.glass(oval(192, -104, 12, 17), 'light', FINE);
  ['-208,-42 -184,-42', '-46,-38 58,-38', '188,-42 210,-42'].forEach(bar => pen.glass(rod(bar, 14), 'steel', FINE));
}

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

/** `riders` lists the figure options of up to three children, from the back seat forward. */
export function touringCar(pen, {glass = 'ruby', riders = []}, drawPart) {
  riders.forEach((rider, i) =>
    drawPart(pen, {
      part: 'halfLength',
      at: [i * 84 - 142, -196],
      scale: 0.46,
      depth: 160,
      age: 'child',
      halo: false,
      ...rider,
    }),
  );
  pen.glass(points('66,-146 72,-236 92,-236 92,-146'), 'sky', {lead: 5.5, tone: 1});
  pen.glass(slab(176, -148, 26, 96), 'gold', BRIGHT);
  pen
    .glass(
      '-204,-164! -150,-146 60,-144! 88,-156! 182,-140! 182,-52! -170,-52! -196,-96',
      glass,
      paned('-62,-170 -62,-40', '40,-170 40,-40', '90,-170 90,-40'),
    )
    .lines(
      spaced(4, 17, 136).map(x => `${x},-138 ${x},-112`),
      5,
    )
    .wash(points('-36,-84 -42,-122 -24,-104 -11,-128 2,-104 20,-122 14,-84'), shade('gold', 0.4));
  pen.glass(oval(208, -122, 14, 21), 'light', FINE);
  pen.glass(
    rod('-186,-52 -164,-96 -122,-110 -80,-94 -56,-50! 62,-50! 86,-94 128,-108 170,-94 192,-60', 14),
    'black',
    FINE,
  );
  for (const x of [-122, 128]) {
    pen.glass(oval(x, -48, 48), 'raven', BRIGHT);
    spokedDisc(pen, x, -48, 28, 'cream', 'gold');
  }
}
