// The humble buildings in which a mission begins.
import {shade} from '../../../engine/palette.js';
import {box, petal, range} from '../../../engine/shapes.js';
import {
  casements,
  eachSide,
  finial,
  gableEnd,
  masonry,
  openings,
  portal,
  spaced,
  twinCorners,
  uprights,
} from '../../shared/scenery.js';

export function palmLeafChapel(pen, {glass = 'tan', roof = 'lime'}) {
  finial(pen, 0, -214, 1.2);
  pen
    .glass(twinCorners('0,-200 84,-110 84,0'), glass, {cuts: uprights(spaced(6, 24)), lead: 5, tone: 0.3, vary: 0.5})
    .lines(['-84,-24 84,-24', '-84,-66 84,-66'], 5);
  openings(pen, [0], 0, 62, 96, {glass: 'chestnut'});
  eachSide(pen, side =>
    ['0,-206 26,-150 46,-100', '0,-210 52,-150 88,-84', '0,-214 70,-170 122,-100'].forEach((rib, i) =>
      side.glass(petal(rib, 42), i % 2 ? 'green' : roof, {lead: 4.5, tone: 0.4}).lines([rib], 4, shade('forest')),
    ),
  );
}

/** A stone stable with a chimney and an outside ladder to its loft. */
export function stableSchool(pen, {glass = 'grey', roof = 'ruby'}) {
  masonry(pen, -56, -160, 30, 70, 'brown');
  masonry(pen, 0, 0, 190, 124, glass, 0.6);
  gableEnd(pen, 0, -120, 214, 112, 'tan', roof);
  openings(pen, [14], -128, 40, 56, {glass: 'chestnut'});
  portal(pen, -4, 0, 44, 76);
  casements(pen, [-66], -62, 28);
  const ladder = pen.at(78, 0, {turn: -21});
  range(5).forEach(i => ladder.glass(box(-18, -28 - i * 28, 36, 9), 'gold', {lead: 3.5}));
  [-23, 13].forEach(x => ladder.glass(box(x, -156, 10, 156), 'orange', {lead: 3.5, tone: 0.5}));
}
