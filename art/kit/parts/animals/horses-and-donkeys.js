// Horses, donkeys and mules, facing right. Whole ones stand on the origin; `saddle` is a blanket's glass.
import {join, rod, scallop, soften} from '../../../engine/cut.js';
import {shade} from '../../../engine/palette.js';
import {along, box, oval, petal, taper} from '../../../engine/shapes.js';
import {ears, eyes, fourLegged, ringedEyes} from '../../shared/creatures.js';
import {BRIGHT, FINE, beads, paned} from '../../shared/ornaments.js';
import {points} from '../../shared/points.js';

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

function speakingHead(pen, glass) {
  ears(pen, ['14,-44 10,-112 24,-184', '40,-34 68,-96 108,-152'], 46, glass);
  pen.glass('-146,22! -70,10! -70,50! -126,70!', 'wine', FINE).wash(oval(-112, 56, 28, 14), shade('rose'));
  const head = pen
    .glass(
      '66,-6 30,-62 -30,-62 -100,-44 -152,-26 -160,12 -136,28 -78,26! -104,50 -130,62 -118,86 -66,80 0,70 50,46',
      glass,
      {lead: 6.5, tone: 0.6},
    )
    .wash(oval(-140, 24, 74, 90), shade('cream', 0.4))
    .dots([[-134, -8]], 7)
    .dots([[-18, -16]], 19, shade('white', 1))
    .features(['-42,-36 -24,-48 2,-42', '-80,14 -70,24 -72,38', '-2,-26 10,-32', '0,-18 14,-20'], 5);
  eyes(head, [[-23, -17]], 12);
  pen.glass(rod('-72,-50 -56,-8 -52,34! 10,30 62,4', 11), 'ruby', FINE);
  beads(pen, [[-52, 34]], 10, 'gold');
  pen.glass('44,-54! 18,-80 -34,-76! -14,-66! -28,-54! 8,-50', 'black', FINE);
}

/** Her body faces right and her head left. A rider sits at -90,-205. */
export function talkingDonkey(pen, {glass = 'grey', saddle = 'ruby'}) {
  pen.glass(join(rod('-204,-150 -232,-110 -234,-70', 15), petal('-234,-90 -238,-50 -228,-10', 34)), 'black', FINE);
  pen.glass(
    scallop('190,-400 226,-330 222,-230 190,-170 160,-300', 15),
    'black',
    paned('180,-340 260,-360', '180,-290 260,-290', '180,-240 260,-224'),
  );
  pen.glass(
    '-216,-100 -170,-196 -60,-208 40,-204 92,-240 104,-350! 190,-390! 208,-300 198,-170 168,-50 90,-10 -60,-8 -180,-20',
    glass,
    paned('50,-220 110,-160 210,-150', '50,-220 46,-100 70,0'),
  );
  beads(pen, along('-170,-84 -70,-72 34,-84', 28), 11, 'gold');
  pen
    .glass('-160,-204! -60,-216 30,-208! 34,-92! -70,-82 -170,-92!', saddle, paned('-180,-120 -70,-110 40,-120'))
    .dots(along('-166,-105 -70,-96 32,-105', 22), 5, shade('light'));
  for (const x of [-166, 116])
    pen
      .at(x, 0)
      .glass(soften(join(oval(0, -44, 44, 44), rod('-6,-16 104,-16', 34)), 10), glass, BRIGHT)
      .wash(box(92, -40, 34, 44), shade('black'));
  speakingHead(pen.at(156, -356, {turn: 6, scale: 0.92}), glass);
}

/** Head and shoulders, facing right; the origin is the cheek. */
export function bridledMule(pen, {glass = 'brown', bridle = 'ruby'}) {
  pen.glass(rod('-22,-62 -70,-20 -104,50 -128,130', 38), 'umber', paned('-90,-50 -40,0', '-130,30 -70,60'));
  pen.glass('-24,-56! -74,10 -112,120 -170,170! -170,300! 30,300! 36,190 22,110 24,30!', glass, {tone: -0.2});
  pen
    .glass(rod('-108,132 -50,186 32,196', 26), bridle, BRIGHT)
    .dots(points('-90,152 -56,182 -18,194 20,196'), 6, shade('light'));
  ears(pen, ['-18,-52 -42,-110 -46,-176', '14,-56 24,-116 46,-174'], 42, glass);
  const head = pen
    .glass('-4,-74 40,-56 66,4 94,58 84,100 42,104 4,66 -42,26 -42,-42', glass, {lead: 6, tone: 0.6})
    .wash(oval(72, 88, 50, 42), shade('cream'));
  ringedEyes(head, [[14, -12]], 9)
    .dots([[76, 68]], 5)
    .lines(['42,78 56,92 78,92'], 4);
  pen.glass('-24,-70! 4,-82 32,-66! 30,-40! 12,-52! -4,-36!', 'umber', FINE);
  ['-36,-42 -20,10 18,54', '12,70 42,44 76,30'].forEach(strap => pen.glass(rod(strap, 13), bridle, FINE));
  beads(pen, [[22, 58]], 12, 'gold');
}
