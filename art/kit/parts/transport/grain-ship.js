// A Roman grain ship breaking up, and the timber that floats away from it.
import {join, rod, within} from '../../../engine/cut.js';
import {shade} from '../../../engine/palette.js';
import {along, oval, taper} from '../../../engine/shapes.js';
import {BRIGHT, FINE, points} from '../../shared/ornaments.js';

function halfHull(pen, glass, trim) {
  const timbers = '0,-130! 130,-138 250,-190! 226,-80 150,-4 10,10! 44,-22! -6,-44! 40,-72! -10,-92! 30,-112!';
  const rail = '-10,-118 130,-126 250,-178';
  pen.glass(timbers, glass, {
    cuts: [
      '-20,-72 130,-80 260,-130',
      '-20,-30 130,-38 250,-84',
      '110,-130 110,-78',
      '160,-88 160,-46',
      '96,-34 96,14',
    ],
    tone: 0.4,
    vary: 0.5,
  });
  pen.glass(within(rod(rail, 30), timbers), trim, FINE).dots(along(rail, 26), 5, shade('gold'));
}

/** Its stern, carved as a swan's neck, is on the left. */
export function splitGrainShip(pen, {glass = 'brown', trim = 'ruby'}, drawPart) {
  const bow = pen.at(44, 0, {turn: -9});
  drawPart(bow, {part: 'rippedSail', at: [80, -60], scale: 0.64, turn: -6, stripe: trim});
  bow.glass(join(taper('232,-150 250,-200 252,-236', 34, 22), oval(244, -244, 22)), 'gold', BRIGHT);
  halfHull(bow, glass, trim);

  const stern = pen.at(-70, 24, {turn: -19, flip: true});
  stern.glass('268,-290! 312,-262! 262,-262!', 'orange', FINE);
  stern
    .glass(
      join(taper('230,-150 232,-204 208,-252 222,-286 250,-282', 44, 26), oval(254, -278, 24, 20)),
      'white',
      BRIGHT,
    )
    .dots([[258, -283]], 4.5);
  halfHull(stern, glass, trim);
}

export function driftingPlank(pen, {glass = 'brown'}) {
  pen
    .glass('-180,-30! 176,-30! 152,-14! 190,0! 158,12! 174,30! -172,30! -152,14! -192,2! -158,-12!', glass, {
      lead: 6,
      tone: 0.8,
    })
    .lines(['-130,-12 -40,-16 50,-8', '-60,14 30,10 126,16', '60,-16 96,-12 130,-16'], 3.5)
    .dots(points('-136,14 138,0'), 5);
}
