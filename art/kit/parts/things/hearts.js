// Hearts, plain and burning.
import {join, rod, scallop} from '../../../engine/cut.js';
import {shade} from '../../../engine/palette.js';
import {along, bothSides, oval, star} from '../../../engine/shapes.js';
import {BRIGHT, HEART, crosslet, flicker, paned} from '../../shared/ornaments.js';
import {glory} from './emblems.js';

export function heart(pen, {glass = 'ruby', marked}) {
  pen
    .glass(HEART, glass, marked ? BRIGHT : paned('0,-50 0,96'))
    .lines(['-34,-58 -62,-44 -62,-10'], 11, shade('white'), 0.7);
  if (marked) crosslet(pen, 0, 8, 0.85, marked);
}

export function flamingHeart(pen, {glass = 'ruby'}) {
  [-32, 32, 0].forEach(turn => flicker(pen.at(0, -44, {turn}), 0, -10, turn ? 1 : 1.25));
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
