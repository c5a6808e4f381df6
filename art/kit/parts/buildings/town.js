// Public and working buildings.
import {join, minus, rod, rods, scallop} from '../../../engine/cut.js';
import {shade} from '../../../engine/palette.js';
import {box, oval, range, symmetric} from '../../../engine/shapes.js';
import {BRIGHT, FINE, paned, slab} from '../../shared/ornaments.js';
import {points} from '../../shared/points.js';
import {
  archway,
  brickwork,
  casements,
  clockDial,
  gableEnd,
  levels,
  masonry,
  pitchedRoof,
  portal,
  spaced,
  uprights,
} from '../../shared/scenery.js';

export function school(pen, {glass = 'orange', roof = 'teal'}) {
  portal(pen, 0, -186, 36, 54, {glass: 'night', surround: 'white'});
  pen.glass(symmetric('0,-232 9,-224 15,-204! 0,-202'), 'gold', {lead: 3});
  pitchedRoof(pen, 0, -242, 70, 36, roof);
  masonry(pen, 0, 0, 210, 130, glass);
  pitchedRoof(pen, 0, -130, 232, 52, roof, 170);
  gableEnd(pen, 0, -130, 116, 64, 'cream', roof);
  clockDial(pen, 0, -150, 19);
  [-96, -44].forEach(y => casements(pen, [-82, -50, 50, 82], y, 23));
  portal(pen, 0, 0, 42, 84, {glass: roof, surround: 'cream'});
}

export function hospital(pen, {glass = 'white', roof = 'blue', sign = 'green'}) {
  masonry(pen, 0, 0, 220, 160, glass, -0.5);
  pitchedRoof(pen, 0, -160, 236, 36, roof, 190);
  masonry(pen, 0, 0, 92, 236, glass, 0.5);
  pitchedRoof(pen, 0, -236, 112, 36, roof);
  pen
    .at(0, -188)
    .glass(oval(0, 0, 35), sign, {lead: 4.5})
    .wash(join(box(-8, -24, 16, 48), box(-24, -8, 48, 16)), shade('white', 1));
  [-128, -82, -36].forEach(y => casements(pen, [-92, -64, 64, 92], y, 20, 'sky'));
  casements(pen, [-20, 20], -118, 24, 'sky');
  portal(pen, 0, 0, 48, 72, {glass: roof, surround: 'steel'});
}

export function factory(pen, {glass = 'brown', roof = 'steel'}) {
  for (const [x, y] of points('-66,-280 -10,-240')) {
    pen.glass(scallop(oval(x + 34, y - 32, 34, 10), 14), 'grey', {lead: 4.5, tone: 0.8});
    masonry(pen, x, 0, 32, -y, glass, 0.5).wash(box(x - 20, y + 16, 40, 14), shade('cream'));
  }
  spaced(3, 70).forEach(x => pen.at(x, -120).glass(points('-35,0 35,-52 35,0'), roof, {lead: 5}));
  masonry(pen, 0, 0, 210, 120, glass, 0.4);
  [-86, -36].forEach(y => casements(pen, spaced(4, 48), y, 27));
}

function arcade(pen, count, span, height, glass) {
  const width = count * span;
  const gaps = spaced(count, span).map(x => archway(x, 2, span * 0.64, height * 0.76));
  pen
    .glass(minus(box(-width / 2, -height, width, height), ...gaps), glass, {
      cuts: uprights(spaced(count * 2 - 1, span / 2)),
      lead: 5.5,
      tone: 0.3,
      vary: 0.4,
    })
    .wash(rods(levels(range(Math.ceil(height / 22)).map(i => -i * 22)), 2), undefined, 0.3);
  pen.glass(box(-width / 2 - 4, -height - 12, width + 8, 14), glass, {lead: 5, tone: -0.4});
}

export function bridge(pen, {glass = 'tan', arches = 3}) {
  const half = arches * 60;
  const deck = `${-half},-96 0,-140 ${half},-96`;
  const gaps = spaced(arches, 112).map(x => archway(x, 2, 80, 96 - (Math.abs(x) / half) * 36));
  pen.glass(minus(`${-half},0! ${-half},-96! 0,-140 ${half},-96! ${half},0!`, ...gaps), glass, {
    cuts: brickwork(-half, -150, half * 2, 150, 30),
    lead: 5.5,
    vary: 0.5,
  });
  pen.glass(rod(deck, 18), glass, {lead: 5, tone: 0.9});
}

export function aqueduct(pen, {glass = 'tan', arches = 8}) {
  arcade(pen, arches, 100, 170, glass);
  arcade(pen.at(0, -182), arches * 2, 50, 70, glass);
}

export function spillingDam(pen, {glass = 'tan', water = 'sky'}) {
  pen
    .glass(oval(0, -190, 150, 56), water, BRIGHT)
    .lines(['-100,-214 -60,-208 -24,-216', '14,-224 50,-218 90,-222'], 6, shade('white', 1));
  pen.glass(points('-156,-170 156,-170 136,0 -136,0'), glass, paned(...brickwork(-156, -170, 312, 170, 43)));
  pen.glass(slab(-164, -188, 328, 24), 'cream', BRIGHT);
  pen
    .glass('-36,-194! 36,-194! 42,-100 52,0! -52,0! -42,-100', water, paned('-12,-200 -18,10', '12,-200 18,10'))
    .lines(['-26,-170 -30,-100 -34,-40', '0,-180 0,-120 0,-70', '26,-150 30,-90 34,-30'], 7, shade('white', 1));
  pen.glass(scallop(oval(0, 0, 58, 14), 16), 'white', FINE);
}
