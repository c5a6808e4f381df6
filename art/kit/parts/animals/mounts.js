// Animals to ride, facing right. Whole ones stand on the origin, and `saddle` names a blanket's glass.
import {join, rod, scallop, soften} from '../../../engine/cut.js';
import {shade} from '../../../engine/palette.js';
import {along, box, oval, petal, star, taper} from '../../../engine/shapes.js';
import {ears, eyes, fourLegged, ringedEyes} from '../../shared/creatures.js';
import {BRIGHT, DEEP, FINE, paned} from '../../shared/ornaments.js';

function blanket(pen, glass) {
  pen
    .glass('-52,-4! 0,0 48,-6! 52,76! 0,82 -54,76!', glass, paned('-60,56 0,62 60,56'))
    .dots(along('-50,66 0,72 50,66', 16), 4.5, shade('light'));
}

export function donkey(pen, {glass = 'grey'}) {
  pen.glass('-26,-40! -70,10 -96,130! 10,130! 20,30!', glass, {tone: -0.4});
  ['-14,-36 -36,-80 -40,-128', '8,-40 12,-86 28,-128'].forEach(line =>
    pen.glass(petal(line, 32), glass, {lead: 5}).lines([line], 11, shade('rose', 0.5)),
  );
  const head = pen
    .glass('-4,-52 30,-36 48,10 66,52 50,80 16,76 -12,40 -36,0 -30,-36', glass, {lead: 6, tone: 0.4})
    .wash(oval(44, 68, 38, 30), shade('cream'));
  eyes(head, [[2, -2]], 6.5)
    .dots([[48, 54]], 3.5)
    .lines(['20,60 32,70 48,70'], 2.8)
    .wash('-24,-50! 20,-56! 18,-26! 4,-36! -6,-22!', shade('black'));
}

const DONKEY_TRUNK =
  '-122,-156 -86,-202 -10,-196 50,-202 92,-254 134,-290 174,-272 200,-232 218,-198 198,-172 166,-180 130,-200! 112,-150 76,-100 -10,-88 -88,-104';

function wholeDonkey(pen, glass, saddle, layCoat) {
  pen.glass(rod('-110,-176 -134,-160 -142,-130', 12), glass, FINE);
  pen.glass(petal('-140,-144 -146,-116 -144,-88', 26), 'black', FINE);
  pen.glass(rod('46,-206 78,-258 120,-290', 30), 'black', paned('44,-244 90,-220', '76,-284 110,-246'));
  ears(pen, ['126,-276 104,-324 100,-376', '142,-276 146,-326 164,-372'], 33, glass);
  ringedEyes(layCoat().wash(oval(204, -190, 38), shade('cream')), [[158, -244]], 7)
    .dots([[203, -206]], 4)
    .features(['174,-198 186,-186 204,-185']);
  if (saddle) blanket(pen.at(-8, -198, {scale: 0.9}), saddle);
}

/** A rider sits at 0,-250. `horn` names the glass of a unicorn's horn. */
export function horse(pen, {glass = 'white', mane = 'tan', saddle, horn}) {
  if (horn) pen.glass(taper('184,-348 246,-440', 24, 3), horn, paned('180,-384 226,-372', '200,-412 240,-398'));
  pen.glass(
    '-120,-236! -172,-226 -192,-150 -204,-74! -158,-104 -144,-180',
    mane,
    paned('-130,-234 -168,-190 -186,-80'),
  );
  pen.glass(scallop('50,-250 76,-326 134,-378 150,-340', 16), mane, paned('40,-310 100,-290', '76,-364 120,-320'));
  ears(pen, ['146,-356 138,-386 140,-418', '160,-356 164,-386 174,-412'], 24, glass);
  const coat = fourLegged(
    pen,
    '-142,-200 -100,-254 -10,-244 56,-258 100,-328 150,-372 190,-352 222,-304 244,-268 226,-244 196,-254 158,-282! 138,-226 122,-164 70,-130 -20,-128 -100,-144',
    glass,
    {hind: -102, fore: 90, height: 168, width: 50, hoof: 'chestnut'},
  );
  ringedEyes(coat.wash(oval(234, -258, 32), shade('tan', 0.7)), [[178, -322]], 7)
    .dots([[229, -276]], 4)
    .features(['202,-268 214,-257 230,-256']);
  pen.glass(petal('136,-372 170,-368 198,-340', 24), mane, FINE);
  if (saddle) blanket(pen.at(-6, -246), saddle);
}

/** A rider sits at 0,-200. */
export function standingDonkey(pen, {glass = 'grey', saddle}) {
  wholeDonkey(pen, glass, saddle, () =>
    fourLegged(pen, DONKEY_TRUNK, glass, {hind: -86, fore: 74, height: 126, width: 45, hoof: 'black'}),
  );
}

/** A rider sits at 0,-110. */
export function lyingDonkey(pen, {glass = 'grey', saddle}) {
  const lowered = pen.at(0, 88);
  wholeDonkey(lowered, glass, saddle, () => lowered.glass(DONKEY_TRUNK, glass, BRIGHT));
  for (const x of [-84, 66])
    pen
      .at(x, 0)
      .glass(soften(join(oval(0, -40, x < 0 ? 42 : 28, 38), rod('-6,-12 62,-12', 24)), 8), glass, BRIGHT)
      .wash(box(56, -30, 24, 32), shade('black'));
}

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
