// What Jacob and Pharaoh saw in their sleep.
import {rod, scallop, within} from '../../../engine/cut.js';
import {shade} from '../../../engine/palette.js';
import {along, bothSides, oval, petal, range, symmetric, taper} from '../../../engine/shapes.js';
import {ears, fourLegged, ringedEyes} from '../../shared/creatures.js';
import {BRIGHT, FINE, paned, points} from '../../shared/ornaments.js';
import {levels, twinCorners} from '../../shared/scenery.js';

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
