// The signs and visions of the Old Testament.
import {grow, join, rod, scallop, soften, within} from '../../../engine/cut.js';
import {shade} from '../../../engine/palette.js';
import {jitter} from '../../../engine/pen.js';
import {along, bothSides, oval, petal, polar, range, spokes, symmetric, taper} from '../../../engine/shapes.js';
import {ears, fourLegged, ringedEyes} from '../../shared/creatures.js';
import {BRIGHT, FINE, flicker, paned} from '../../shared/ornaments.js';
import {points} from '../../shared/points.js';
import {eachSide, levels, spaced, staggered, twinCorners} from '../../shared/scenery.js';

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

const BLEACHED = {lead: 5.5, tone: 0.8};

export function dryBone(pen) {
  const knuckles = [-72, 72].flatMap(x => [oval(x, -14, 19), oval(x, 14, 19)]);
  pen.glass(join(rod('-70,0 70,0', 26), ...knuckles), 'cream', BLEACHED).lines(['-48,5 0,6 48,5'], 5, shade('tan'));
}

export function drySkull(pen) {
  pen
    .glass(symmetric('0,-66 46,-50 62,-8 54,22 34,36! 30,58 0,64'), 'cream', BLEACHED)
    .feature(oval(-24, -2, 15, 17), shade('chestnut'))
    .feature(oval(24, -2, 15, 17), shade('chestnut'))
    .feature('0,16! 8,32! -8,32!', shade('chestnut'))
    .features(['-15,44 -15,64', '0,45 0,66', '15,44 15,64'], 3.5);
}

export function dryRibs(pen) {
  bothSides(['0,-54 30,-62 54,-44', '0,-22 42,-30 72,-8', '0,10 44,2 76,26', '0,42 36,36 62,58']).forEach(rib =>
    pen.glass(rod(rib, 19), 'cream', {...BLEACHED, lead: 4.5}),
  );
  pen.glass(rod('0,-72 0,94', 24), 'cream', {...BLEACHED, vary: 0.2, cuts: levels([56, 80])});
}

/** Stands on the origin in a shaft of light, narrowing as it rises. */
export function heavenLadder(pen, {glass = 'gold', beam = 'sky'}) {
  pen.glass(twinCorners('84,-760 190,0'), beam, {cuts: bothSides(['14,-770 36,10', '46,-770 112,10']), tone: 0.3});
  for (const i of range(10)) {
    const height = 50 + i * (90 - i * 1.9);
    const half = 108 - height * 0.08;
    pen.glass(rod(`${-half},${-height} ${half},${-height}`, 27 - i), glass, BRIGHT);
  }
  for (const rail of bothSides(['110,0 48,-760']))
    pen
      .glass(taper(rail, 36, 22), glass, paned(...levels([-180, -380, -560])))
      .dots(along(rail, 30), 4, shade('orange'));
}

export function pillowStone(pen, {glass = 'grey'}) {
  pen
    .glass('-120,0! -142,-60 -110,-132 -20,-150 84,-128 138,-66 126,0!', glass, {
      cuts: ['-150,-76 -60,-56! 50,-62! 140,-90', '-60,-56 -74,6', '50,-62 70,6'],
      tone: (x, y) => -0.7 - y / 90 - x / 400,
      vary: 0.1,
    })
    .dots(points('-104,-34 -92,-20 -24,-30 4,-18 18,-38 98,-36 104,-20'), 3.5, undefined, 0.35);
}

/** A cloud of sleep with the Nile's bank inside it. `bubbles` lead to the dreamer, as "x,y,radius". */
export function dreamPasture(pen, {bubbles = '-120,196,20 -146,238,13'}) {
  const scene = oval(0, 0, 272, 138);
  for (const [x, y, radius] of points(bubbles)) pen.glass(oval(x, y, radius), 'white', BRIGHT);
  pen.glass(scallop(scene, 30), 'white', {tone: 0.7});
  pen.glass(scene, 'sky', {lead: 5, tone: 0.6});
  pen.glass(within(scene, '-300,50! -120,30 60,50 300,36! 300,200! -300,200!'), x => (x < 0 ? 'lime' : 'tan'), {
    cuts: ['10,20 26,90 6,160'],
    lead: 5,
    vary: 0,
  });
}

function tail(pen, glass) {
  pen.glass(rod('0,0 -20,24 -22,76', 10), glass, FINE);
  pen.glass(petal('-22,60 -24,86 -18,114', 22), 'chestnut', FINE);
}

/** Lays horns, ears and brow, and returns the brow to paint on. */
function hornedHead(pen, glass, earGlass, {width, droop}) {
  for (const horn of bothSides([`${width - 26},-42 ${width},-56 ${width + 6},-82`]))
    pen.glass(taper(horn, 20, 5), 'cream', FINE);
  ears(pen, bothSides([`${width - 12},-26 ${width + 16},${droop / 3 - 26} ${width + 36},${droop - 20}`]), 28, earGlass);
  const brow = pen.glass(symmetric(`0,-56 ${width - 8},-42 ${width},0 ${width - 10},44 0,58`), glass, BRIGHT);
  return ringedEyes(brow, points(`${-width * 0.46},-6 ${width * 0.46},-6`), 7);
}

export function fatCow(pen, {glass = 'white', patches = 'brown'}) {
  tail(pen.at(-128, -170), glass);
  fourLegged(pen, oval(0, -136, 140, 104), glass, {hind: -78, fore: 72, height: 70, width: 54, hoof: 'umber'})
    .wash('-120,-220 -50,-230 -56,-170 -108,-150', shade(patches))
    .wash('-30,-140 14,-156 34,-100 -4,-70 -36,-98', shade(patches));
  const head = pen.at(104, -180, {turn: -8});
  hornedHead(head, glass, patches, {width: 54, droop: 0});
  head
    .glass(oval(0, 40, 48, 30), 'rose', {lead: 4.5, tone: 0.9})
    .dots(points('-16,29 16,29'), 4.5)
    .features(['-26,44 0,58 26,44'], 5);
}

export function gauntCow(pen, {glass = 'grey'}) {
  const trunk = '-116,-160 -102,-208! -66,-184 0,-174 58,-202! 104,-168 88,-116 30,-108 -40,-138 -96,-132';
  const ribs = range(4).map(
    i => `${-26 + i * 19},-168 ${-32 + i * 19},${-152 + i * 3} ${-26 + i * 19},${-136 + i * 7}`,
  );
  tail(pen.at(-106, -184), glass);
  fourLegged(pen, trunk, glass, {hind: -92, fore: 76, height: 128, width: 30, hoof: 'umber'}).features(ribs, 7);
  const head = pen.at(116, -160, {turn: 14});
  hornedHead(head, glass, glass, {width: 35, droop: 44}).features(bothSides(['7,-28 28,-17']), 5);
  head
    .glass(oval(0, 48, 29, 25), 'cream', FINE)
    .dots(points('-11,39 11,39'), 4)
    .features(['-15,61 0,53 15,61'], 5);
}
