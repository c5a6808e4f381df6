// Sheep and goats, facing right. All but `sheep` stand on the origin.
import {rod, scallop} from '../../../engine/cut.js';
import {LEAD, shade} from '../../../engine/palette.js';
import {along, bothSides, box, oval, petal, spokes, symmetric, taper} from '../../../engine/shapes.js';
import {ears, eyes, fourLegged} from '../../shared/creatures.js';
import {BRIGHT, FINE, paned, points} from '../../shared/ornaments.js';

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
