// Hearts as emblems and keepsakes.
import {join, rod, rods, scallop} from '../../../engine/cut.js';
import {shade} from '../../../engine/palette.js';
import {along, bothSides, oval, star, symmetric} from '../../../engine/shapes.js';
import {FINE, HEART, crosslet, flicker, hoop, paned} from '../../shared/ornaments.js';
import {points} from '../../shared/points.js';
import {twinCorners} from '../../shared/scenery.js';
import {glory} from './emblems.js';

/** `marked` names the glass of a cross on it. */
export function heart(pen, {glass = 'ruby', marked}) {
  pen.glass(HEART, glass, {lead: 6, tone: 0.1}).lines(['-34,-58 -62,-44 -62,-10'], 11, shade('white'), 0.7);
  if (marked) crosslet(pen, 0, 8, 0.85, marked);
}

export function flamingHeart(pen, {glass = 'ruby'}) {
  [-30, 30, 0].forEach(turn => flicker(pen.at(turn / 2, -48, {turn}), 0, -10, turn ? 1 : 1.25));
  heart(pen, {glass});
}

export function sacredHeart(pen) {
  glory(pen.at(0, -14));
  flamingHeart(pen, {});
  crosslet(pen, 0, -140, 0.75, 'brown');
  bothSides(['-80,-12 -42,10 0,-2 40,12 76,0']).forEach(line =>
    pen.glass(join(rod(line, 8), ...along(line, 34).map(([x, y]) => star(x, y, 15, 4, 3))), 'tan', {lead: 3}),
  );
}

export function immaculateHeart(pen) {
  glory(pen.at(0, -14));
  flamingHeart(pen, {});
  along('-82,-12 0,6 82,-12', 33).forEach(([x, y]) =>
    pen.glass(scallop(oval(x, y, 10), 8), 'white', {lead: 3}).dots([[x, y]], 5, shade('gold')),
  );
}

export function threePearlHeart(pen, {glass = 'ruby'}) {
  heart(pen, {glass});
  points('-44,-14 44,-14 0,-6').forEach(([x, y]) =>
    pen
      .glass(oval(x, y, 21), 'white', {lead: 3.5, tone: -0.2})
      .lines([`${x + 15},${y - 6} ${x + 10},${y + 10} ${x - 6},${y + 15}`], 7, shade('steel'))
      .dots([[x - 6, y - 7]], 6, shade('white', 1)),
  );
}

/** Hangs on its cord from the base of the neck, which is its origin. */
export function silverHeartPendant(pen, {cord = 'blue'}) {
  pen.glass(rods(bothSides(['44,88 26,118 0,140']), 9), cord, FINE);
  pen.glass(hoop(0, 148, 15, 8), 'silver', FINE);
  pen.at(0, 194, {scale: 0.92}).glass(HEART, 'steel', {lead: 7, tone: -0.4});
  pen
    .at(0, 194, {scale: 0.72})
    .glass(HEART, 'silver', {lead: 4, tone: 0.2})
    .lines(['-34,-58 -62,-44 -62,-10'], 14, shade('white', 1), 1)
    .wash(rods(['0,-24 0,50', '-24,0 24,0'], 11), shade('black', 0.6));
}

export function tearOfLove(pen, {glass = 'sky', heart: heartGlass = 'ruby'}) {
  pen
    .glass(symmetric('0,-130! 30,-66 74,10 60,78 0,104'), glass, paned('0,-136 -34,20 -10,110', '0,-136 34,20 10,110'))
    .lines(['-30,-40 -56,14 -48,60'], 11, shade('white', 1), 1);
  pen.at(0, 30, {scale: 0.46}).glass(HEART, heartGlass, {...FINE, lead: 8});
}

/** Charles de Foucauld's heart, with a cross planted in it. */
export function caritasHeart(pen, {glass = 'ruby'}) {
  pen.glass(twinCorners('13,-156 13,-128 44,-128 44,-103 13,-103 13,-30'), glass, {lead: 5.5, tone: 0.1});
  pen
    .glass(HEART, glass, {lead: 5.5, tone: 0.1})
    .dots(along(symmetric('0,-28 38,-60 69,-36 50,22 0,70'), 17), 2.8, shade('cream'));
}
