// A sheep carried across the shoulders. Both parts have their origin at the base of the carrier's neck.
import {rod, scallop} from '../../../engine/cut.js';
import {shade} from '../../../engine/palette.js';
import {along, bothSides, box, oval, petal} from '../../../engine/shapes.js';
import {ears, eyes} from '../../shared/creatures.js';
import {FINE, points} from '../../shared/ornaments.js';

const curl = ([x, y]) => `${x - 11},${y + 7} ${x - 7},${y - 9} ${x + 10},${y - 6} ${x + 7},${y + 7} ${x},${y + 4}`;

function contentedHead(pen, glass) {
  ears(pen, bothSides(['20,-18 44,-14 66,6']), 26, 'cream');
  eyes(pen.glass('0,-38 29,-24 31,10 18,41 0,48 -18,41 -31,10 -29,-24', 'cream', FINE), points('-15,3 15,3'), 5.5)
    .wash('-8,20! 8,20! 0,29!', shade('rose', -0.6))
    .features(bothSides(['0,27 5,36 14,31']), 2.4);
  pen.glass(scallop(oval(0, -32, 20, 7), 11), glass, FINE);
}

/** Hold it `behind`, so that it lies between halo and head. */
export function shoulderedSheep(pen, {glass = 'white'}) {
  pen.glass(petal('-204,-50 -246,-30 -256,26', 38), glass, {lead: 6});
  pen
    .glass(scallop('-200,-10 -176,-92 -80,-122 60,-116 170,-86 196,-10 150,44 80,14 0,-22 -80,14 -156,48', 21), glass, {
      tone: 0.5,
    })
    .lines(
      ['-190,0 -160,-76 -80,-104', '-160,40 -128,-30 -80,-60', '90,-90 130,-30 170,40']
        .flatMap(line => along(line, 44))
        .map(curl),
      4,
      shade('grey', -1),
      0.65,
    );
  contentedHead(pen.at(186, -92, {scale: 1.65, turn: -14}), glass);
}

export function shoulderedSheepLegs(pen, {glass = 'white'}) {
  for (const flip of [false, true]) {
    const side = pen.at(0, 0, {flip});
    ['116,30 76,110 34,216', '150,34 106,116 68,226'].forEach(line =>
      side.glass(rod(line, 29), glass, {lead: 5.5, tone: -0.2}).wash(box(0, 202, 120, 50), shade('black')),
    );
    side
      .glass(scallop(oval(134, 24, 32, 26), 16), glass, {lead: 5, tone: 0.7})
      .lines([curl([134, 24])], 4, shade('grey', -1));
  }
}
