// The house on the rock and the house on the sand, and the rain that beats on both.
import {rod, rods} from '../../../engine/cut.js';
import {LEAD, shade} from '../../../engine/palette.js';
import {jitter} from '../../../engine/pen.js';
import {box, oval} from '../../../engine/shapes.js';
import {FINE, paned, points} from '../../shared/ornaments.js';
import {archway, brickwork, masonry, portal, spaced, staggered} from '../../shared/scenery.js';

/** A great flat-topped rock. The origin is the middle of its top. */
export function footingRock(pen, {glass = 'grey'}) {
  const seams = [
    '-240,70 -100,96 30,60 240,84',
    '-100,96 -130,230 -60,330 -80,480',
    '30,60 70,200 30,320 90,480',
    '-270,250 -130,230 70,200 260,240',
    '-60,330 30,320',
    '-70,-10 -100,96',
    '60,-10 30,60',
  ];
  pen
    .glass(points('-190,0 186,0 216,60 200,150 236,250 224,340 262,460 -270,460 -246,260 -224,70'), glass, {
      cuts: seams.map(points),
      tone: (x, y) => 0.6 - y / 320 - x / 600,
      vary: 0.3,
      lead: 8,
    })
    .lines(['-50,120 -30,150! -44,184', '130,110 116,146! 140,176', '-180,130 -166,166! -186,200'], 4, LEAD, 0.5);
}

/** `dweller` is the figure who looks out of its lit window. */
export function sturdyHouse(pen, {glass = 'cream', roof = 'ruby', dweller}, drawPart) {
  masonry(pen, 0, 0, 320, 290, glass, 0.3);
  pen.glass(box(-176, -324, 352, 40), roof, paned(...spaced(4, 70).map(x => `${x},-330 ${x},-280`)));
  spaced(6, 54).forEach(x => pen.glass(oval(x, -268, 10), 'brown', FINE));
  portal(pen, -104, 0, 62, 150, {glass: 'teal'});
  pen.glass(archway(48, -50, 180, 198), 'light', {lead: 6, tone: -0.2});
  if (dweller)
    drawPart(pen.named('dweller'), {part: 'halfLength', at: [48, -130], scale: 0.42, depth: 200, ...dweller});
  pen.glass(box(-52, -56, 200, 24), 'brown', {lead: 5, tone: 0.4});
}

function brokenWall(pen, outline, glass) {
  return pen
    .glass(points(outline), glass, paned('-200,-80 200,-80', '-200,-150 200,-150'))
    .wash(rods(brickwork(-160, -220, 320, 220, 24), 1.8), undefined, 0.25);
}

export function collapsingHouse(pen, {glass = 'rose', roof = 'teal'}) {
  const crack = '14,-220 -10,-170 22,-130 -6,-80 18,-40 0,20';
  pen.glass(box(-60, -200, 120, 220), 'raven');
  const left = pen.at(0, 0, {turn: -3});
  brokenWall(left, `-124,20 -124,-220 ${crack}`, glass);
  portal(left, -66, 10, 54, 130);
  left.glass(points('-140,-252 10,-252 -4,-236 14,-218 -140,-218'), roof, paned('-70,-260 -70,-200'));
  const right = pen.at(4, 8, {turn: 7});
  brokenWall(right, `124,20 124,-150 92,-150 92,-186 60,-186 60,-220 ${crack}`, glass);
  right.glass(archway(66, -56, 54, 76), 'night', FINE);
  pen.at(84, -282, {turn: 24}).glass(points('-60,-17 60,-17 60,17 -62,17 -48,0'), roof, paned('4,-20 4,20'));
  points('-16,-296 30,-350').forEach(([x, y]) =>
    pen.at(x, y, {turn: jitter(x, y) * 60}).glass(box(-20, -12, 40, 24), glass, FINE),
  );
}

export function slumpingSand(pen, {glass = 'gold'}) {
  pen
    .glass('-230,170! -170,60 -100,0 0,10 110,30 230,20! 230,170!', glass, {
      cuts: ['-200,50 -60,60 80,96 240,80'],
      tone: 0.6,
      vary: 0.3,
    })
    .dots(
      points('-110,30 -70,36 -20,40 30,46 76,60 120,54 -130,90 -84,96 -30,90 20,110 70,120'),
      3.5,
      shade('brown'),
      0.7,
    );
}

/** Large drops over the whole window. */
export function slantingRain(pen, {glass = 'sky'}) {
  staggered(86, 84).forEach(([x, y]) =>
    pen.at(x + jitter(x, y) * 12, y, {turn: 20}).glass(rod('0,-20 0,20', 9), glass, {lead: 3, tone: 0.8}),
  );
}
