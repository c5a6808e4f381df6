// Wheeled vehicles, facing right and standing on the origin.
import {minus, rod, rods, scallop} from '../../../engine/cut.js';
import {shade} from '../../../engine/palette.js';
import {along, box, oval, spokes} from '../../../engine/shapes.js';
import {casements, corners, cupola, levels, spokedDisc, twinCorners, uprights} from '../../shared/scenery.js';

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
    .glass(corners('-136,-164 116,-164 104,-74 -124,-74'), glass, {cuts: levels([-134, -104]), tone: 0.5, vary: 0.4})
    .wash(rods(uprights([-100, 80]), 12), shade(glass, -1));
  roadWheel(pen, -10, 64, wheels, 'tan');
}

export function chariot(pen, {glass = 'ruby', trim = 'gold'}) {
  pen.glass(rod('60,-74 160,-84 250,-130', 14), 'brown', {lead: 5});
  const rail = '-110,-110 -30,-140 20,-200 90,-214';
  pen.glass('-110,-66! -110,-110! -30,-140 20,-200 90,-214! 112,-140 90,-66!', glass, {
    cuts: spokes(-10, -66, 0, 220, 14),
    tone: 0.3,
    vary: 0.4,
  });
  pen.glass(rod(rail, 18), trim, {lead: 5}).dots(along(rail, 24), 3.5, shade(glass));
  roadWheel(pen, -10, 66, trim, 'cream');
}

export function steamTrain(pen, {glass = 'green', trim = 'ruby'}) {
  pen.glass(scallop(oval(50, -246, 46, 12), 17), 'white', {lead: 5});
  pen.at(90, 0).glass(twinCorners('26,-212 14,-176 14,-140'), 'black', {lead: 5, tone: 0.7});
  cupola(pen, 16, -146, 20, 30, 'gold');
  pen.glass(rod('-40,-106 96,-106', 82), glass, {tone: 0.3}).wash(rods(uprights([-4, 48, 100]), 7), shade('gold'));
  pen.glass(box(-136, -190, 92, 130), glass);
  casements(pen, [-90], -150, 40);
  pen.glass(rod('-144,-194 -36,-194', 16), trim, {lead: 5});
  pen.glass(corners('-144,-70 134,-70 170,-10 122,-10 116,-50 -144,-50'), trim, {lead: 5});
  corners('-86,38 10,25 80,25').forEach(([x, radius]) => spokedDisc(pen, x, -radius * 1.25, radius, trim, 'black'));
}

export function bicycle(pen, {glass = 'ruby'}) {
  [-92, 92].forEach(x => roadWheel(pen, x, 60, 'black', 'white'));
  pen.glass(
    rods(['-92,-60 -42,-140 66,-140 -12,-56 -92,-60', '-12,-56 -48,-160', '92,-60 58,-176'].map(corners), 12),
    glass,
    {lead: 4, tone: 0.5},
  );
  pen.glass(rod('30,-184 62,-180 84,-190', 11), 'steel', {lead: 4});
  pen.glass('-76,-172 -50,-174 -20,-166! -60,-156', 'brown', {lead: 4});
  spokedDisc(pen, -12, -56, 13, 'steel', 'steel');
}
