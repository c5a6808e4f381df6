// Cattle and the pig, facing right and standing on the origin.
import {join, rod, rods, scallop} from '../../../engine/cut.js';
import {shade} from '../../../engine/palette.js';
import {bothSides, oval, petal, symmetric, taper} from '../../../engine/shapes.js';
import {ears, eyes, fourLegged, raisedWing, ringedEyes} from '../../shared/creatures.js';
import {BRIGHT, DEEP, FINE, points} from '../../shared/ornaments.js';

function cattle(pen, glass, {horn, patches, winged}) {
  pen.glass(rod('-118,-176 -144,-150 -146,-96', 11), glass, FINE);
  pen.glass(petal('-146,-112 -148,-84 -142,-54', 24), 'chestnut', FINE);
  const coat = fourLegged(pen, '-130,-150 -100,-196 0,-192 70,-206 120,-170 110,-96 50,-68 -70,-72', glass, {
    hind: -92,
    fore: 80,
    height: 106,
    width: 50,
    hoof: 'umber',
  });
  if (patches)
    ['-110,-200 -56,-196 -62,-150 -104,-140', '-20,-150 20,-160 34,-112 -4,-92 -28,-116'].forEach(patch =>
      coat.wash(patch, shade(patches)),
    );
  if (winged) raisedWing(pen.at(30, -160), winged);
  const head = pen.at(118, -190, {turn: -6});
  if (horn)
    bothSides([`22,-40 ${30 + horn * 0.7},-52 ${32 + horn},${-58 - horn * 0.7}`]).forEach(line =>
      head.glass(taper(line, 23, 5), 'cream', FINE),
    );
  ears(head, bothSides(['32,-24 60,-24 88,-12']), 32, patches ?? glass);
  ringedEyes(head.glass(symmetric('0,-54 38,-40 44,0 34,44 0,56'), glass, BRIGHT), points('-21,-6 21,-6'), 7);
  head
    .glass(oval(0, 40, 40, 28), patches ? 'rose' : 'tan', {lead: 4.5, tone: 0.9})
    .dots(points('-15,32 15,32'), 4.5)
    .features(['-18,49 0,56 18,49']);
  head.glass(scallop(oval(0, -48, 14, 4), 9), patches ?? glass, {lead: 4});
}

/** `winged` names the glass of an evangelist's wing. */
export function ox(pen, {glass = 'brown', winged}) {
  cattle(pen, glass, {horn: 54, winged});
}

export function cow(pen, {glass = 'white', patches = 'brown'}) {
  pen.glass(join(oval(-8, -70, 28, 20), rods(['-12,-60 -12,-42', '6,-60 8,-44'], 9)), 'rose', FINE);
  cattle(pen, glass, {horn: 20, patches});
}

export function calf(pen, {glass = 'tan'}) {
  cattle(pen.at(0, 0, {scale: 0.68}), glass, {});
}

export function pig(pen, {glass = 'rose'}) {
  pen.glass(rod('-88,-104 -112,-108 -118,-128 -104,-130 -108,-114 -132,-106', 8), glass, FINE);
  fourLegged(pen, oval(0, -90, 98, 56), glass, {hind: -58, fore: 56, height: 66, width: 38, hoof: 'wine'});
  const head = pen.at(76, -108);
  bothSides(['12,-42! 38,-66 62,-62! 58,-38 42,-18!']).forEach(ear => head.glass(ear, glass, DEEP));
  eyes(head.glass(oval(0, 0, 52, 48), glass, {lead: 5.5, tone: 0.8}), points('-19,-14 23,-14'), 6).features([
    '-18,30 2,38 22,30',
  ]);
  head.glass(oval(3, 10, 22, 16), glass, {lead: 4}).dots(points('-5,10 11,10'), 4);
}
