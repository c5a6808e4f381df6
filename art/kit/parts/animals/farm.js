// Cattle, pigs, sheep and goats, facing right. Most stand on the origin.
import {join, rod, rods, scallop} from '../../../engine/cut.js';
import {LEAD, shade} from '../../../engine/palette.js';
import {along, bothSides, box, oval, petal, spokes, symmetric, taper} from '../../../engine/shapes.js';
import {ears, eyes, fourLegged, raisedWing, ringedEyes} from '../../shared/creatures.js';
import {BRIGHT, DEEP, FINE, paned} from '../../shared/ornaments.js';
import {points} from '../../shared/points.js';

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

const woolCurl = ([x, y]) => `${x - 9},${y + 6} ${x - 6},${y - 7} ${x + 8},${y - 5} ${x + 6},${y + 5} ${x},${y + 3}`;

function sheepHead(pen, glass) {
  bothSides(['20,-18 46,-16 72,2']).forEach(line =>
    pen.glass(petal(line, 27), 'cream', {lead: 5}).lines([line], 9, shade('rose', 0.4)),
  );
  const head = pen.glass('0,-38 28,-24 30,10 17,42 0,49 -17,42 -30,10 -28,-24', 'cream', {lead: 5, tone: 0.2});
  eyes(head, [
    [-15, 4],
    [15, 4],
  ])
    .wash('-8,24! 8,24! 0,33!', shade('rose', -0.6))
    .lines(bothSides(['0,31 4,38 11,36']), 2.4);
  pen.glass(scallop(oval(0, -31, 19, 7), 11), glass, {lead: 4.5, tone: 0.8});
}

export function sheep(pen, {glass = 'white', lying}) {
  if (!lying)
    [-52, -28, 30, 52].forEach(x =>
      pen
        .glass(taper(`${x},20 ${x - 2},66 ${x},96`, 26, 17), 'cream', {lead: 4.5, tone: -0.3})
        .wash(oval(x, 100, 16), LEAD, 0.8),
    );
  pen.glass(petal('-74,-16 -98,-4 -102,26', 22), glass, {lead: 5});
  pen
    .glass(scallop(oval(0, 0, 72, 40), 17), glass, {lead: 6, tone: 0.4})
    .lines(
      [...along('-64,-10 -20,-26 40,-20', 32), ...along('-62,18 0,18 66,16', 32)].map(woolCurl),
      3,
      shade('grey', -1),
      0.65,
    );
  if (lying)
    ['-50,44 -52,70 -60,92', '50,40 66,62 62,90'].forEach(line =>
      pen.glass(rod(line, 19), 'cream', {lead: 5}).wash(box(-80, 86, 170, 30), LEAD, 0.8),
    );
  sheepHead(pen.at(72, -42, {turn: -8}), glass);
}

export function lamb(pen, {glass = 'white', halo}) {
  if (halo) pen.glass(oval(54, -142, 66), 'gold', paned(...spokes(54, -142, 0, 70, 8)));
  pen.glass(petal('-54,-100 -78,-96 -88,-68', 20), glass, FINE);
  fourLegged(pen, oval(0, -84, 56, 30), 'cream', {hind: -36, fore: 40, height: 76, width: 28, hoof: 'black'});
  pen
    .glass(scallop(oval(0, -90, 54, 26), 13), glass, BRIGHT)
    .lines(points('-36,-96 -6,-102 -18,-74 16,-78').map(woolCurl), 3, shade('grey', -1));
  sheepHead(pen.at(54, -136, {scale: 0.88, turn: 8}), glass);
}

export function ram(pen, {glass = 'white'}) {
  sheep(pen.at(0, -96), {glass});
  for (const flip of [false, true])
    pen
      .at(72, -138, {turn: -8})
      .at(0, 0, {flip})
      .glass(
        taper('16,-32 46,-50 72,-26 64,8 42,8 44,-12', 29, 9),
        'tan',
        paned('40,-70 42,-30', '90,-40 52,-22', '84,16 54,-6'),
      );
}

export function goat(pen, {glass = 'tan'}) {
  pen.glass(petal('-66,-130 -88,-144 -90,-172', 20), glass, FINE);
  fourLegged(pen, '-80,-112 -54,-144 24,-144 56,-186 88,-172 76,-104 40,-74 -44,-78', glass, {
    hind: -54,
    fore: 52,
    height: 98,
    width: 33,
    hoof: 'umber',
  });
  const head = pen.at(78, -188, {turn: -8});
  bothSides(['12,-26 18,-60 42,-80']).forEach(line => head.glass(taper(line, 19, 5), 'cream', FINE));
  ears(head, bothSides(['20,-16 46,-16 70,0']), 24, glass);
  head.glass(petal('0,30 2,56 -2,84', 24), 'white', FINE);
  eyes(
    head.glass(symmetric('0,-36 28,-20 26,14 15,44 0,50'), glass, BRIGHT).wash(oval(0, 38, 20), shade('cream')),
    points('-14,-2 14,-2'),
  )
    .wash(points('-7,25 7,25 0,33'))
    .lines(bothSides(['0,31 4,39 12,36']));
}

const curl = ([x, y]) => `${x - 11},${y + 7} ${x - 7},${y - 9} ${x + 10},${y - 6} ${x + 7},${y + 7} ${x},${y + 4}`;

function contentedHead(pen, glass) {
  ears(pen, bothSides(['20,-18 44,-14 66,6']), 26, 'cream');
  eyes(pen.glass('0,-38 29,-24 31,10 18,41 0,48 -18,41 -31,10 -29,-24', 'cream', FINE), points('-15,3 15,3'), 5.5)
    .wash('-8,20! 8,20! 0,29!', shade('rose', -0.6))
    .features(bothSides(['0,27 5,36 14,31']), 2.4);
  pen.glass(scallop(oval(0, -32, 20, 7), 11), glass, FINE);
}

/** Hold it `behind`, so that it lies between halo and head. The origin is the base of the carrier's neck. */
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

/** The origin is the base of the carrier's neck. */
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
