// The signs God gave on the way out of Egypt: fire, parted water, cloud and manna.
import {grow, join, rod, scallop, soften} from '../../../engine/cut.js';
import {shade} from '../../../engine/palette.js';
import {jitter} from '../../../engine/pen.js';
import {along, oval, petal, polar, range, spokes, taper} from '../../../engine/shapes.js';
import {BRIGHT, FINE, flicker, points} from '../../shared/ornaments.js';
import {eachSide, spaced, staggered} from '../../shared/scenery.js';

const BLAZE =
  '0,-40 -130,-70 -196,-180 -204,-330! -162,-282! -168,-380 -128,-490! -104,-430 -72,-404! -58,-510 14,-630! 26,-530 74,-420! 112,-460 134,-520! 170,-400 160,-296! 208,-350! 200,-190 134,-70';

export function burningBush(pen) {
  const tongues = ['-162,-282 -110,-130', '-72,-404 -50,-200', '74,-420 50,-200', '160,-296 110,-130'];
  ['ruby', 'orange', 'light'].forEach((glass, i) =>
    pen
      .bent(([x, y]) => [x * (1 - i * 0.11), -40 + (y + 40) * (1 - i * 0.14)])
      .glass(BLAZE, glass, {cuts: tongues, lead: 6 - i, tone: 0.3, vary: 0.2}),
  );
  pen.glass(scallop(oval(0, -178, 106, 92), 22), 'forest', BRIGHT);
  for (const branch of ['-8,0 -22,-80 -84,-150', '8,0 24,-84 84,-156', '0,0 4,-110 -4,-226'])
    pen.glass(taper(branch, 34, 11), 'brown', BRIGHT);
  for (const [count, gap, radius, glass] of [
    [9, 29, 72, 'green'],
    [5, 52, 20, 'lime'],
  ])
    for (const turn of spaced(count, gap))
      pen
        .at(...polar(0, -182, radius, turn), {turn})
        .glass(petal('0,0 2,-34 0,-70', 38), glass, FINE)
        .lines(['0,-6 0,-58'], 3);
  for (const [x, y] of points('-92,-52 92,-54')) flicker(pen, x, y, 0.9);
}

/** Two walls of water and the dry way between them, laid over the whole window. */
export function partedSea(pen, {glass: [bright, deep] = ['teal', 'blue'], sand = 'tan'}) {
  const middle = pen.at(400, 0);
  const crest = '350,250 290,176 210,156 152,196 150,250 186,262';
  const swell = i =>
    `${180 + i * 8},${250 - i * 26} ${222 + i * 30},${290 - i * 20} ${166 + i * 52},480 ${196 + i * 52},720 ${300 + i * 50},1000`;
  middle.glass('-400,520! 400,520! 400,1000! -400,1000!', sand, {
    cuts: [590, 680, 780, 880].map(y => `-400,${y} -120,${y - 14} 120,${y + 14} 400,${y}`),
    tone: 0.4,
    vary: 0.4,
  });
  eachSide(middle, side => {
    side.glass('420,300! 290,180 210,160 160,200 186,262! 172,340 122,520 150,720 260,1000! 420,1000!', 'sky', {
      tone: 0.2,
    });
    for (const i of range(4))
      side.glass(`${swell(i).replace(' ', '! ')}! 480,1000! 420,300! 290,180!`, i % 2 ? bright : deep, {
        lead: 5,
        tone: 0.5 - i * 0.25,
      });
    side.glass(scallop(rod(crest, 22), 17), 'white', BRIGHT).dots(along(crest, 34), 5, shade('sky'));
    for (const [x, y, radius] of points('108,190,11 104,244,8 136,136,9'))
      side.glass(oval(x, y, radius), 'white', FINE);
  });
}

const curl = (x, y) => `${x - 26},${y + 14} ${x - 14},${y - 12} ${x + 16},${y - 12} ${x + 18},${y + 10} ${x},${y + 8}`;

/** One long billow about the origin. */
export function cloudBank(pen, {glass = 'white', width = 300, tone = 0.5}) {
  const curls = spaced(Math.round(width / 90), 76).map(x => curl(x, 0));
  pen.glass(scallop(oval(0, 0, width / 2, 26), 28), glass, {lead: 6, tone}).lines(curls, 6, shade(glass, -1));
}

/** Billows that rise from the origin, lit from within. */
export function cloudPillar(pen) {
  const billows = points(
    '-60,-400 60,-390 -44,-322 50,-300 -40,-236 44,-208 -48,-148 52,-118 -196,4 196,4 -116,-44 118,-40 0,-56',
  );
  const puffs = billows.map(([x, y]) => scallop(oval(x, y, 50, 32), 28));
  const cloud = join(...puffs);
  pen.glass(soften(grow(cloud, 44), 60), 'orange', {cuts: spokes(0, -200, 0, 500, 22), tone: 0.5, vary: 0.4});
  pen.glass(soften(grow(cloud, 20), 30), 'gold', BRIGHT);
  billows.forEach(([x, y], i) =>
    pen.glass(puffs[i], i % 3 === 1 ? 'cream' : 'white', BRIGHT).lines([curl(x, y - 8)], 7, shade('sky')),
  );
}

/** Flakes drifting down the window as far as `depth`. */
export function fallingManna(pen, {depth = 640}) {
  for (const [x, y] of staggered(104, 76).filter(([, down]) => down < depth))
    pen
      .at(x + jitter(x, y) * 20, y + jitter(y, x) * 16, {turn: jitter(x, y + 1) * 50, scale: 0.66})
      .glass(grow(points('-22,0 -10,-14 14,-15 23,0 12,14 -10,15'), 7), 'white', {lead: 5, tone: 0.8})
      .dots(points('-12,0 -2,-8 2,6 13,-3'), 2.6, shade('tan'));
}
