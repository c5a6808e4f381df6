// Wells, pools and troughs.
import {grow, rod, rods} from '../../../engine/cut.js';
import {shade} from '../../../engine/palette.js';
import {along, bothSides, oval, petal, spokes, star, symmetric} from '../../../engine/shapes.js';
import {BRIGHT, DEEP, FINE, beads, paned} from '../../shared/ornaments.js';
import {points} from '../../shared/points.js';
import {brickwork, eachSide, pitchedRoof, spaced, twinCorners, uprights} from '../../shared/scenery.js';
import {laidRope} from '../things/ropes.js';

/** The origin is the middle of the water. */
export function starPool(pen, {glass = 'blue', stone = 'cream'}) {
  const level = drop => pen.bent(([x, y]) => [x, y * 0.62 + drop]);
  const water = star(0, 0, 150, 92, 8);
  const kerb = grow(water, 24);
  for (const course of [88, 66, 44, 22]) level(course).glass(kerb, 'tan', DEEP);
  level(0).glass(kerb, stone, paned(...spokes(0, 0, 0, 200, 8, 0.5)));
  level(0)
    .glass(water, glass, {lead: 5, tone: 0.6})
    .lines(['-70,-20 -60,40 0,66 60,40 70,-20', '-40,0 0,32 40,0'], 9, shade('sky', 1));
  for (const flip of [false, true]) {
    const side = pen.at(0, 0, {flip});
    side.glass(petal('4,0 34,-92 78,-112 108,-60', 30), 'sky', FINE);
    side.glass(petal('2,0 20,-140 58,-186 96,-146', 32), 'sky', {lead: 4, tone: 1});
  }
  pen.glass(petal('0,10 0,-130 0,-246', 42), 'white', FINE).lines(['0,-40 0,-200'], 5, shade('sky'));
  beads(pen, points('-48,-228 50,-232 0,-274 -116,-122 116,-122'), 11, 'white', 'sky');
}

export function stoneWell(pen, {glass = 'grey', roof}) {
  pen.glass(rods([...bothSides(['68,-80 68,-226']), '-82,-206 92,-206! 92,-182! 110,-182'], 14), 'brown', {
    lead: 5,
    tone: 0.4,
  });
  pen.glass(rods(['0,-206 0,-164', '-18,-144 0,-166! 18,-144'], 6), 'cream', {lead: 3});
  pen.glass(twinCorners('24,-146 18,-108'), 'tan', {cuts: uprights([-8, 8]), lead: 4.5});
  pen.glass(oval(0, -84, 86, 18), 'night', {lead: 6});
  pen.glass(symmetric('0,-72 88,-86! 88,-10! 0,4'), glass, {
    cuts: brickwork(-90, -78, 180, 84, 28),
    tone: 0.4,
    lead: 6,
  });
  if (roof) pitchedRoof(pen, 0, -222, 200, 54, roof, 110);
}

/** A wide well-head under a pulley and a leather pail. Its rim is at y -200. */
export function sycharWell(pen, {glass = 'grey', water = 'sky'}) {
  pen.glass(symmetric('0,-200 200,-200! 200,-36! 110,-8 0,0'), glass, {
    cuts: brickwork(-200, -208, 400, 208, 52),
    tone: 0.2,
  });
  const top = pen.at(0, -200).bent(([x, y]) => [x, y * 0.32]);
  top.glass(oval(0, 0, 212), glass, {cuts: spokes(0, 0, 0, 230, 12, 0.5), tone: 0.7, vary: 0.3});
  top.glass(oval(0, 0, 152), 'night', {lead: 5, tone: -0.6});
  top.glass(oval(0, 36, 128, 112), water, {cuts: [oval(0, 36, 76, 60)], lead: 4, tone: 0.2, vary: 0.4});
  eachSide(pen, side => side.glass(rod('140,-238 -20,-590', 19), 'brown', BRIGHT));
  laidRope(pen, {through: '0,-520 0,-430'});
  pen.glass(oval(0, -534, 30), 'tan', {cuts: spokes(0, -534, 0, 34, 6), lead: 5});
  pen.glass(rods(['-42,-390 0,-436! 42,-390'], 8), 'tan', FINE);
  pen
    .glass(symmetric('0,-390 48,-390! 44,-340 26,-314 0,-310'), 'brown', BRIGHT)
    .dots(along('-40,-356 0,-348 40,-356', 14), 3, shade('cream'));
  pen.glass(oval(0, -390, 48, 13), water, FINE);
}

export function stoneTrough(pen, {glass = 'grey', water = 'sky'}) {
  pen.glass(points('-170,-80 170,-80 154,0 -154,0'), glass, paned(...brickwork(-170, -80, 340, 80, 40)));
  pen.glass(oval(0, -88, 178, 42), glass, {...paned(...uprights(spaced(4, 76))), tone: 0.8});
  pen
    .glass(oval(0, -88, 154, 26), water, {lead: 5})
    .lines(['-120,-88 -80,-80 -40,-86', '20,-82 70,-78 116,-88'], 6, shade('white', 1));
}

export function bubblingSpring(pen, {glass = 'sky', stone = 'grey'}) {
  pen.glass(oval(0, -34, 116, 40), glass, paned(oval(0, -38, 70, 20)));
  eachSide(pen, side => side.glass(petal('0,-36 22,-112 62,-126 88,-76', 28), glass, FINE));
  pen
    .glass(petal('0,-30 0,-110 0,-184', 40), glass, {lead: 4, tone: 0.9})
    .lines(['0,-60 0,-160'], 9, shade('white', 1));
  beads(pen, points('-44,-166 44,-166 0,-204'), 10, 'white');
  points('-100,-12 100,-12 -52,2 52,2 0,6').forEach(([x, y]) => pen.glass(oval(x, y, 30, 19), stone, BRIGHT));
}
