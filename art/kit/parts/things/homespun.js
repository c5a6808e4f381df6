// Country clothes held up to be seen.
import {rod, scallop} from '../../../engine/cut.js';
import {shade} from '../../../engine/palette.js';
import {along, bothSides, symmetric, taper} from '../../../engine/shapes.js';
import {BRIGHT, FINE, paned, points} from '../../shared/ornaments.js';
import {daisy, leaf, rose} from '../nature/plants.js';

/** An apron gathered up by its corners and full of flowers, centred between them. */
export function apronOfFlowers(pen, {glass = 'white'}) {
  pen.glass(symmetric('0,-50 84,-50! 150,0! 0,60'), glass, {lead: 5, tone: -0.8});
  points('-104,-24 -56,-62 0,-74 56,-62 104,-24').forEach(([x, y]) =>
    leaf(pen.at(x, y, {turn: x / 2, scale: 0.9}), {}),
  );
  rose(pen.at(-44, -52, {scale: 0.9}), {glass: 'rose'});
  rose(pen.at(42, -54, {scale: 0.9}), {glass: 'gold'});
  rose(pen.at(-96, 0, {scale: 0.9}), {glass: 'orange'});
  rose(pen.at(96, 0, {scale: 0.9}), {glass: 'rose'});
  pen
    .glass(symmetric('0,44 84,32 152,-8! 134,64 76,122 0,138'), glass, paned('-150,10 -80,72 0,88 80,72 150,10'))
    .dots(along('-116,66 -66,106 0,118 66,106 116,66', 22), 4, shade('blue'));
  rose(pen.at(0, 6), {glass: 'ruby'});
  points('-54,20 56,20 0,-78').forEach(([x, y]) => daisy(pen.at(x, y), {}));
}

export function littleFrock(pen, {glass = 'rose', trim = 'white'}) {
  pen.glass(scallop(taper('-92,104 0,120 92,104', 16), 10), trim, FINE);
  for (const flip of [false, true])
    pen.at(0, 0, {flip}).glass('40,-106! 78,-94 98,-56! 66,-38! 42,-60!', glass, BRIGHT);
  pen
    .glass(symmetric('0,-24 44,-24! 78,36 100,98! 0,112'), glass, paned(...bothSides(['16,-30 36,120'])))
    .dots([...along('-56,34 0,42 56,34', 28), ...along('-76,78 0,88 76,78', 30)], 5, shade(trim));
  pen
    .glass(symmetric('0,-94 22,-112! 48,-104! 44,-24! 0,-24'), glass, BRIGHT)
    .dots(points('0,-68 0,-48'), 5, shade(trim));
  for (const flip of [false, true]) pen.at(0, 0, {flip}).glass('0,-94! 22,-114! 38,-100 22,-78', trim, FINE);
  pen.glass(rod('-44,-22 44,-22', 16), trim, FINE);
}
