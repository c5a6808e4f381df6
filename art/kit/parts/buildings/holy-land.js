// Places of the Bible stories.
import {grow, rod, rods, scallop} from '../../../engine/cut.js';
import {jitter} from '../../../engine/pen.js';
import {bothSides, box, oval, petal, range, spokes, symmetric} from '../../../engine/shapes.js';
import {face} from '../../people/face.js';
import {HAIR} from '../../people/hair.js';
import {halo} from '../../people/headwear.js';
import {
  archway,
  battlements,
  brickwork,
  corners,
  masonry,
  openings,
  pitchedRoof,
  shaft,
  spaced,
  twinCorners,
  uprights,
} from '../../shared/scenery.js';
import {campfire} from '../nature/weather.js';

export function jerusalemTemple(pen, {glass = 'cream', trim = 'gold', curtain = 'wine'}) {
  for (const [width, height, tone] of [
    [280, 130, -0.6],
    [164, 250, 0.5],
  ]) {
    masonry(pen, 0, 0, width, height, glass, tone);
    battlements(pen, 0, -height, width + 12, trim);
  }
  pen.glass(box(-36, -190, 72, 164), trim, {lead: 5});
  pen.glass(box(-24, -176, 48, 150), curtain, {cuts: uprights([-8, 8]), lead: 4, tone: 0.4});
  [-58, 58].forEach(x => shaft(pen, x, -28, 22, 190, trim));
  openings(pen, [-112, 112], -54, 20, 52);
  [0, 1].forEach(i => masonry(pen, 0, -i * 15, 210 - i * 36, 15, glass));
}

export function stoneWell(pen, {glass = 'grey', roof}) {
  pen.glass(rods([...bothSides(['68,-80 68,-226']), '-82,-206 92,-206! 92,-182! 110,-182'], 14), 'brown', {
    lead: 5,
    tone: 0.4,
  });
  pen.glass(rods(['0,-206 0,-164', '-18,-144 0,-166! 18,-144'], 6), 'cream', {lead: 3});
  pen.glass(twinCorners('24,-146 18,-108'), 'tan', {cuts: uprights([-8, 8]), lead: 4.5});
  pen.glass(oval(0, -84, 86, 18), 'night', {lead: 6});
  pen.glass(symmetric('0,-72 88,-86! 88,-10! 0,4'), glass, {
    cuts: brickwork(-90, -78, 180, 84, 28),
    tone: 0.4,
    lead: 6,
  });
  if (roof) pitchedRoof(pen, 0, -222, 200, 54, roof, 110);
}

export function stoneAltar(pen, {glass = 'grey', lit = false}) {
  for (const row of range(3))
    for (const x of spaced(row === 1 ? 3 : 4, 50))
      pen.glass(grow(box(x - 14, -24 - row * 34, 28, 12), 12), glass, {lead: 5, tone: 0.2 + jitter(x, row) * 0.6});
  pen.glass(rod('-100,-112 100,-112', 24), glass, {lead: 6, tone: 0.8});
  if (lit) campfire(pen.at(0, -124, {scale: 0.8}), {});
}

export function rockTomb(pen, {glass = 'tan', stone = 'grey', open = true, inside = 'light'}) {
  pen.glass(corners('-236,0 -222,-140 -176,-186 -150,-262 -40,-304 60,-276 140,-282 206,-190 244,0'), glass, {
    cuts: [
      '-226,-140 -160,-100 -174,4',
      '-180,-188 -90,-222 -40,-308',
      '-90,-222 40,-216 62,-280',
      '40,-216 130,-170 210,-192',
      '130,-170 150,4',
      '-160,-100 -90,-222',
    ].map(corners),
  });
  pen.glass(archway(-30, 0, 162, 192), 'chestnut', {lead: 5});
  pen.glass(archway(-30, 0, 130, 176), open ? inside : 'black', {
    cuts: spokes(-30, 0, 0, 200, 16),
    tone: 0.4,
    vary: 0.4,
  });
  const seal = pen.at(open ? 136 : -30, -94);
  seal
    .glass(oval(0, 0, 96), stone, {cuts: [oval(0, 0, 72)], tone: 0.4, vary: 0.2})
    .lines(['-40,-30 -16,-20! -8,6', '20,40 34,18! 52,14'], 3, undefined, 0.5);
}

export function stable(pen) {
  pen.glass(symmetric('0,0 360,200! 360,740! 0,740'), (x, y) => (Math.hypot(x, y - 560) < 400 ? 'wine' : 'violet'), {
    cuts: [...spokes(0, 560, 0, 700, 30, 0.5), oval(0, 560, 420)],
    tone: 0.3,
  });
  for (const flip of [false, true]) {
    const side = pen.at(0, 0, {flip});
    side
      .glass('0,-26! 370,180! 370,232! 0,26!', 'tan', {
        cuts: range(8).map(i => `${i * 46 + 30},-40 ${i * 46 + 30},260`),
        lead: 8,
      })
      .lines(
        range(24).map(i => `${i * 15 + 6},${i * 8.4 - 6} ${i * 15 + 10},${i * 8.4 + 28}`),
        2.4,
      );
  }
}

export function manger(pen, {skin = 'skinOlive'}) {
  bothSides(['-70,40 84,150']).forEach(line => pen.glass(rod(line, 24), 'brown'));
  pen.glass(scallop(oval(0, 0, 128, 46), 16), 'gold', {lead: 5, tone: 0.4}).lines(
    spokes(0, 60, 60, 170, 44).map(line => line.join(' ')),
    2.4,
  );
  const head = pen.at(-62, -50, {scale: 0.42, turn: -28});
  const look = {skin, jaw: 'round', nose: 'small', eyes: 'lowered', brow: 2};
  halo(head, 'cross');
  pen.glass('-56,-26 -10,-48 60,-32 116,-8 108,26 20,32 -44,18', 'white', {
    cuts: ['-10,-56 6,-10 -6,40', '20,-50 48,-6 44,40', '84,-34 76,0 84,40'],
    tone: 0.6,
    lead: 6,
  });
  face(head, look);
  HAIR.baby.front(head, 'chestnut', look);
  pen.glass(symmetric('0,18 134,10! 106,90! 0,90'), 'brown', {cuts: ['-140,50 0,56 140,50'], tone: 0.6});
  range(11).forEach(i =>
    pen.glass(petal(`${i * 25 - 125},8 ${i * 28 - 140},${42 + (i % 2) * 12}`, 18), 'gold', {lead: 3, tone: 0.6}),
  );
}
