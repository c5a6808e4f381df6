// Tall beasts on the move, facing right and standing on the origin.
import {join, rod, scallop} from '../../../engine/cut.js';
import {shade} from '../../../engine/palette.js';
import {along, oval, petal} from '../../../engine/shapes.js';
import {ears, eyes, fourLegged} from '../../shared/creatures.js';
import {BRIGHT, DEEP, FINE, beads, paned, points, slab} from '../../shared/ornaments.js';
import {spaced, uprights} from '../../shared/scenery.js';
import {sack, waterJar} from '../things/household.js';
import {camel} from './mounts.js';

export function standingGiraffe(pen, {glass = 'gold'}) {
  pen.glass(join(rod('-78,-180 -98,-150 -98,-116', 8), petal('-98,-126 -100,-106 -96,-82', 18)), 'brown', FINE);
  pen.glass(rod('24,-226 58,-320 80,-410', 20), 'brown', FINE);
  [92, 110].forEach(x => pen.glass(rod(`${x + 4},-430 ${x},-464`, 11), 'brown', FINE));
  ears(pen, ['90,-424 68,-434 48,-450'], 22, glass);
  const coat = fourLegged(
    pen,
    '-86,-160 -58,-204 20,-226 62,-316 82,-408 100,-440 130,-436 158,-414 178,-398 172,-378 146,-378 118,-384! 102,-290 88,-180 50,-126 -50,-124',
    glass,
    {hind: -56, fore: 56, height: 150, width: 32, hoof: 'chestnut'},
  );
  points('-58,-172 -22,-190 -24,-152 14,-170 46,-204 56,-158 72,-244 74,-286 94,-320 92,-358 -56,-126').forEach(
    ([x, y]) => coat.wash(scallop(oval(x, y, 6, 5), 7), shade('orange', -1), 0.9),
  );
  eyes(coat.wash(oval(172, -390, 22), shade('cream')), [[124, -415]], 6.5)
    .features(['146,-392 158,-386 172,-388'])
    .dots([[167, -400]], 2.6);
}

export function standingElephant(pen, {glass = 'grey'}) {
  const toenails = x => spaced(3, 15, x + 24).map(u => [u, -4]);
  pen.glass(rod('-112,-150 -134,-120 -134,-80', 10), glass, FINE);
  [-72, 4].forEach(x => pen.glass(slab(x, -100, 46, 100), glass, DEEP));
  pen
    .glass(
      join(oval(-14, -138, 108, 80), slab(-112, -130, 48, 130), slab(34, -130, 48, 130)),
      glass,
      paned('-62,-60 -52,-140 -76,-220'),
    )
    .dots([-112, 34].flatMap(toenails), 7, shade('cream'));
  const head = pen.at(84, -180);
  eyes(
    head.glass(
      '-40,-40 10,-62 54,-40 74,-4 96,4 106,-22 102,-58! 128,-62! 134,-14 116,30 76,40 48,34! 20,54 -30,40',
      glass,
      BRIGHT,
    ),
    [[34, -16]],
    7,
  )
    .blush(oval(24, 12, 20), shade('rose', -0.4), 0.55)
    .lines(['108,-30 130,-28', '106,-6 126,4', '92,10 98,32']);
  head.glass('36,24! 58,44 90,50! 56,62 26,40!', 'cream', FINE);
  head
    .glass('-4,-42 -44,-62 -86,-36 -80,22 -44,60 -10,24', glass, BRIGHT)
    .wash(oval(-45, -6, 25, 38), shade('rose', 0.6), 0.75);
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
