// The creatures sent to the prophets: Elijah's ravens, and Jonah's fish and worm.
import {rod, scallop} from '../../../engine/cut.js';
import {shade} from '../../../engine/palette.js';
import {along, oval, petal, range} from '../../../engine/shapes.js';
import {eyes, ringedEyes} from '../../shared/creatures.js';
import {BRIGHT, FINE, paned, points} from '../../shared/ornaments.js';

function fingeredWing(pen, tone) {
  range(6).forEach(i =>
    pen
      .at(i * 3, -i * 11, {turn: i * 15 - 78})
      .glass(petal(`0,10 0,-50 0,${-96 - i * 9}`, 36), 'black', {lead: 4.5, tone: tone + (i % 2) * 0.5}),
  );
  pen.glass('-40,6! -34,-44 14,-98! 38,-50 30,8!', 'black', {lead: 4.5, tone});
}

/** Flies to the right with a loaf in its beak. */
export function swoopingRaven(pen) {
  fingeredWing(pen.at(0, 26, {turn: 196, scale: 0.72, flip: true}), -0.7);
  [-18, 18, 0].forEach(turn => pen.at(-56, 12, {turn}).glass(petal('10,0 -56,4 -116,10', 36), 'black', {lead: 4.5}));
  const body = pen.glass('-86,12! -30,-24 36,-28 74,-50 112,-38 120,-6 92,20 50,44 -20,44', 'black', {
    lead: 5.5,
    tone: -0.2,
  });
  ringedEyes(body, [[90, -22]], 7).lines(['30,14 44,24 60,20', '0,22 14,32 30,30'], 4, shade('steel'), 0.6);
  fingeredWing(pen.at(-8, -4, {turn: -14}), -0.2);
  pen.glass('108,-6! 166,34! 104,14!', 'grey', FINE);
  pen
    .at(174, 8, {turn: 24})
    .glass(oval(0, 0, 48, 31), 'blond', BRIGHT)
    .wash(oval(0, 30, 56, 20), shade('ginger'), 0.5)
    .lines(['-12,-20 -20,8', '8,-22 0,8', '28,-16 20,10'], 7, shade('brown'));
  pen.glass('110,-34! 148,-32 180,-14! 112,-6!', 'grey', FINE);
}

/** Rises with its jaws open to the upper right. The origin is the middle of its body. */
export function gapingFish(pen, {glass = 'teal', fins = 'green'}) {
  pen
    .at(-262, -130, {turn: 6})
    .glass(
      '-22,30! -56,-24 -76,-124! -30,-96 0,-56! 30,-96 80,-124! 56,-24 22,30!',
      fins,
      paned('0,40 0,-70', '-6,40 -36,-40 -54,-120', '6,40 36,-40 56,-120'),
    );
  pen.glass('-10,-290! 130,-200 310,-90! 200,70 0,40!', 'wine', {
    cuts: ['-10,-170 100,-110 170,30', '0,-80 60,-40 90,40'],
    tone: x => x / 200 - 1,
    vary: 0,
  });
  pen.glass('50,20! 110,-44 190,-54 250,-76 270,-50! 170,50!', 'rose', BRIGHT).lines(['110,-14 170,-32 226,-44'], 5);
  for (const [x, y] of along('14,-262 44,-170 46,-60', 44)) pen.glass(oval(x + 6, y, 24, 16), 'white', FINE);
  const body = pen.glass(
    '-20,-296 26,-266 42,-150 40,-10! 130,4 230,-34 300,-100 326,-74 290,60 170,184 0,226 -160,190 -262,70 -288,-120! -240,-120! -212,-30 -170,-6! -172,-130 -118,-250',
    glass,
    {
      cuts: ['-180,-30 -90,10 -20,110 0,240', '-170,-10 -160,100 -110,230', '-200,-30 -290,50'],
      tone: 0.4,
      vary: 0.4,
      lead: 8,
    },
  );
  for (const [x, y] of points('-124,50 -110,110 -70,90 -66,160 -210,60 -196,116')) {
    body.lines([`${x - 14},${y - 16} ${x - 12},${y + 10} ${x + 16},${y + 14}`], 6, shade(glass, -1));
  }
  body.features(['-106,-140 -82,-172 -44,-178'], 8);
  pen.glass(
    '324,-60! 290,60 170,184 0,226! 40,150 150,84 256,24',
    'cream',
    paned('320,-30 250,66 150,122 10,200', '300,40 170,152 20,222'),
  );
  eyes(pen.glass(oval(-56, -116, 38), 'white', BRIGHT), [[-46, -124]], 22);
  pen.glass('40,70! 20,150 -70,206! -60,130 -20,70', fins, paned('20,60 -70,206', '30,70 -6,180'));
}

/** Crawls to the right, chewing. */
export function munchingWorm(pen) {
  along('-96,20 -64,-4 -30,16 4,4 24,-24', 23).forEach(([x, y], i) =>
    pen.glass(oval(x, y, 15 + i), 'rose', {lead: 4.5, tone: i % 2 ? 0.6 : -0.2}),
  );
  eyes(pen.glass(oval(36, -40, 29), 'rose', BRIGHT), points('28,-48 49,-48'), 5.5).features(
    ['24,-32 38,-24 52,-32'],
    4,
  );
  pen.glass(scallop(rod('58,-24 76,-18', 10), 6), 'lime', FINE);
}
