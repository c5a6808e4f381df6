// Hearts, plain and burning.
import {join, rod, scallop} from '../../../engine/cut.js';
import {shade} from '../../../engine/palette.js';
import {along, bothSides, oval, star} from '../../../engine/shapes.js';
import {HEART, crosslet, flicker} from '../../shared/ornaments.js';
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
