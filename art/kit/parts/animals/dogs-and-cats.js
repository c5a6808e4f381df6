// Dogs, cats, wolves and foxes, standing on the origin.
import {join, rod} from '../../../engine/cut.js';
import {LEAD, shade} from '../../../engine/palette.js';
import {bothSides, oval, petal, star, symmetric, taper} from '../../../engine/shapes.js';
import {eyes, fourLegged} from '../../shared/creatures.js';
import {BRIGHT, DEEP, FINE, paned} from '../../shared/ornaments.js';
import {points} from '../../shared/points.js';

function houndBody(pen, glass) {
  fourLegged(pen, '-82,-100 -56,-128 20,-128 54,-160 92,-140 80,-82 44,-58 -44,-70', glass, {
    hind: -56,
    fore: 54,
    height: 84,
    width: 34,
  }).wash(oval(78, -104, 22, 38), shade('cream'));
}

function snout(head) {
  eyes(head, points('-18,-8 20,-8'), 6.5)
    .feature(oval(3, 19, 10, 7), LEAD)
    .features(['3,22 -3,34 -14,30', '3,22 9,34 19,30']);
}

function wildHound(pen, glass, tailWidth) {
  pen
    .glass(petal('-66,-112 -122,-102 -176,-140', tailWidth), glass, BRIGHT)
    .wash(star(-176, -136, 50, 36, 7), shade('white'));
  houndBody(pen, glass);
  const head = pen.at(76, -160, {turn: -6});
  for (const flip of [false, true])
    head
      .at(0, 0, {flip})
      .glass('8,-36! 42,-80! 48,-46 42,-14!', glass, DEEP)
      .wash(points('22,-36 39,-62 39,-26'), shade('cream'));
  snout(
    head
      .glass(symmetric('0,-44 38,-30 60,8! 46,12! 50,24! 24,34 0,48'), glass, BRIGHT)
      .wash(symmetric('0,16 12,6 34,4 62,12! 30,56! 0,56'), shade('white')),
  );
}

export function dog(pen, {glass = 'tan', patches = 'brown'}) {
  pen.glass(taper('-70,-112 -102,-134 -104,-176', 22, 9), glass, BRIGHT);
  houndBody(pen, glass);
  const head = pen.at(76, -164, {turn: 8});
  head.glass(rod('-30,38 0,52 26,42', 13), 'ruby', FINE);
  snout(
    head
      .glass(symmetric('0,-44 36,-30 40,10 26,38 0,46'), glass, BRIGHT)
      .wash(oval(3, 28, 26, 22), shade('cream'))
      .wash(oval(3, 39, 7, 9), shade('rose', -0.5)),
  );
  for (const flip of [false, true]) head.at(0, 0, {flip}).glass('22,-42! 52,-34 66,10 52,28 38,4', patches, BRIGHT);
}

export function wolf(pen, {glass = 'grey'}) {
  wildHound(pen.at(0, 0, {scale: 1.15}), glass, 38);
}

export function fox(pen, {glass = 'orange'}) {
  wildHound(pen.at(0, 0, {scale: 0.85}), glass, 58);
}

export function cat(pen, {glass = 'orange'}) {
  pen.glass(rod('-36,-14 -82,-28 -86,-74 -96,-108', 19), glass, paned('-110,-60 -60,-66', '-110,-84 -60,-98'));
  pen
    .glass(symmetric('0,-130 32,-110 54,-44 42,0! 0,0'), glass, {lead: 6})
    .wash(oval(0, -84, 20, 32), shade('cream'))
    .lines(bothSides(['48,-66 32,-58', '54,-46 36,-40']), 6);
  [-14, 14].forEach(x => pen.glass(join(rod(`${x},-52 ${x},-10`, 20), oval(x, -8, 14, 10)), glass, FINE));
  const head = pen
    .at(4, -138, {turn: 6})
    .glass(symmetric('0,-36 16,-35! 44,-62! 46,-18! 48,12 28,34 0,40'), glass, BRIGHT);
  eyes(head.dots(points('-19,-2 19,-2'), 10, shade('lime', 1)), points('-19,-2 19,-2'), 6)
    .wash(points('-7,11 7,11 0,19'), shade('wine'))
    .lines(bothSides(['0,18 6,26 14,23', '22,15 46,12', '22,21 42,26', '7,-34 6,-18']))
    .lines(bothSides(['30,-30 40,-50']), 10, shade('rose', 1));
}

/** `carries` is a layer, placed from the middle of the jaws. */
export function fetchingDog(pen, {carries = {part: 'loaf', scale: 0.6, at: [0, 12]}, ...coat}, drawPart) {
  dog(pen, coat);
  const jaws = pen.at(74, -124, {turn: 8});
  jaws.glass(oval(0, 6, 17, 14), 'cream', {lead: 3});
  drawPart(jaws, carries);
  jaws
    .glass(symmetric('0,-32 20,-26 27,-10 15,0 0,-5!'), 'cream', {lead: 2.5, tone: 0.4})
    .feature(oval(0, -21, 10, 7), LEAD)
    .features(['0,-18 0,-4']);
}
