// Balaam's donkey, who lies down in the road and turns to speak to her rider.
import {join, rod, scallop, soften} from '../../../engine/cut.js';
import {shade} from '../../../engine/palette.js';
import {along, box, oval, petal} from '../../../engine/shapes.js';
import {ears, eyes} from '../../shared/creatures.js';
import {BRIGHT, FINE, beads, paned} from '../../shared/ornaments.js';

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
