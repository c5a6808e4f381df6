// Camels at rest, laden and drinking, facing right and standing on the origin.
import {join, rod} from '../../../engine/cut.js';
import {shade} from '../../../engine/palette.js';
import {along, petal, star} from '../../../engine/shapes.js';
import {ears, eyes, fourLegged} from '../../shared/creatures.js';
import {DEEP, beads, paned, slab} from '../../shared/ornaments.js';
import {uprights} from '../../shared/scenery.js';
import {sack, waterJar} from '../things/household.js';

/** A rider sits at -10,-335. */
export function camel(pen, {glass = 'tan', saddle}) {
  pen.glass(join(rod('-122,-232 -146,-200 -146,-160', 11), petal('-146,-174 -148,-150 -142,-120', 22)), glass, DEEP);
  ears(pen, ['166,-376 148,-390 138,-410'], 22, glass);
  const coat = fourLegged(
    pen,
    '-134,-210 -104,-268 -62,-304 -12,-336 38,-304 76,-258 118,-256 140,-310 152,-372 192,-394 230,-380 264,-364 260,-332 222,-328 196,-326! 184,-254 144,-192 84,-166 0,-152 -92,-164',
    glass,
    {hind: -92, fore: 70, height: 188, width: 44},
  );
  eyes(coat, [[200, -366]], 7)
    .features(['222,-346 240,-340 260,-344', '244,-364 252,-360', '188,-378 200,-382 212,-377'], 3.5)
    .lines(['164,-270 176,-262', '154,-246 166,-236', '138,-226 148,-214']);
  if (saddle)
    pen
      .glass('-76,-296! -12,-340 52,-294! 54,-218! -12,-210 -78,-218!', saddle, paned('-84,-242 -12,-234 60,-242'))
      .dots(along('-74,-230 -12,-222 52,-230', 18), 5, shade('light'))
      .wash(star(-12, -282, 26, 12, 4), shade('light'));
}

/** A rider sits at -10,-335. */
export function ladenCamel(pen, {glass = 'tan', saddle = 'ruby', bedroll = 'teal'}) {
  camel(pen, {glass, saddle});
  sack(pen.at(-92, -176, {scale: 0.48, turn: 8}), {glass: 'cream'});
  waterJar(pen.at(88, -176, {scale: 0.42, turn: -8}), {});
  pen
    .at(-80, -306, {turn: -36})
    .glass(
      slab(-60, -26, 120, 52, 22),
      x => (Math.abs(Math.abs(x) - 28) < 7 ? 'gold' : bedroll),
      paned(...uprights([-35, -21, 21, 35])),
    );
  pen.glass(rod('226,-380 220,-354 214,-328', 8), saddle, {lead: 3});
  beads(pen, along('136,-300 160,-282 190,-282', 15), 8, saddle, 'gold');
}

/** Its lips are at 262,-96. */
export function drinkingCamel(pen, {glass = 'tan', saddle = 'teal'}) {
  ears(pen, ['204,-208 196,-232 198,-256'], 22, glass);
  const coat = fourLegged(
    pen,
    '-134,-210 -104,-268 -62,-310 -12,-346 38,-310 80,-262 140,-246 196,-224 240,-200 262,-160 284,-118 266,-92 236,-106 196,-146 180,-168! 130,-176 84,-166 0,-152 -92,-164',
    glass,
    {hind: -92, fore: 70, height: 188, width: 44},
  );
  eyes(coat, [[226, -174]], 7).features(
    ['238,-126 250,-112 266,-100', '266,-130 272,-122', '220,-190 232,-188 241,-178'],
    3.5,
  );
  pen.glass(rod('262,-156 242,-140 218,-126', 8), saddle, {lead: 3});
  beads(pen, along('150,-246 140,-210 140,-172', 15), 8, saddle, 'gold');
  pen
    .glass('-72,-302! -12,-350 50,-300! 52,-232! -12,-224 -74,-232!', saddle, paned('-84,-256 -12,-248 60,-256'))
    .dots(along('-70,-244 -12,-236 50,-244', 18), 5, shade('light'));
}
