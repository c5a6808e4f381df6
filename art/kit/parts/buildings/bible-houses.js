// Houses and stables of the Bible.
import {rod, rods, scallop} from '../../../engine/cut.js';
import {LEAD, shade} from '../../../engine/palette.js';
import {jitter} from '../../../engine/pen.js';
import {along, bothSides, box, oval, petal, range, spokes, symmetric} from '../../../engine/shapes.js';
import {face} from '../../people/face.js';
import {HAIR} from '../../people/hair.js';
import {halo} from '../../people/headwear.js';
import {BRIGHT, FINE, paned, slab} from '../../shared/ornaments.js';
import {points} from '../../shared/points.js';
import {
  archway,
  brickwork,
  eachSide,
  inTurn,
  masonry,
  portal,
  spaced,
  twinCorners,
  uprights,
} from '../../shared/scenery.js';

/** A room lit through a hole in its roof. The origin is the middle of the hole. */
export function roomUnderHole(pen, {glass = 'violet', gap = 260}) {
  pen.glass(box(-480, 0, 960, 660), glass, {cuts: brickwork(-480, 0, 960, 660, 84), lead: 6, vary: 0.45});
  pen.glass(twinCorners(`${gap / 2},0 ${gap * 1.1},660`), 'sky', {
    cuts: spaced(4, gap / 5).map(x => `${x},-4 ${x * 2.2},664`),
    lead: 5,
    tone: 0.7,
    vary: 0.4,
  });
}

/** The two broken ends of a roof of beams, reeds and clay. The origin is the middle of the hole. */
export function openedRoof(pen, {glass = 'orange', gap = 260}) {
  eachSide(pen, side => {
    const end = side.at(gap / 2, 0);
    for (const straw of ['40,14 0,18 -34,44', '40,20 8,38 -8,78', '40,10 0,2 -38,8'])
      end.glass(petal(straw, 15), 'gold', FINE);
    spaced(4, 78, 180).forEach(x => end.glass(oval(x, 50, 19), 'brown', BRIGHT).dots([[x, 50]], 5));
    end.glass(points('6,4 360,4 360,36 12,36 30,22'), 'brown', {lead: 6}).lines(['50,20 180,16 330,22']);
    end.glass(points('26,-34 360,-34 360,6 -4,6 18,-10 6,-20'), glass, {
      cuts: uprights(spaced(4, 72, 190)),
      lead: 6,
      vary: 0.5,
    });
  });
}

/** Its ropes tie on at -230,-40 and 230,-40. */
export function slungMat(pen, {glass = ['teal', 'cream']}) {
  const sag = '-220,-26 -120,22 0,32 120,22 220,-26';
  pen
    .glass(rod(sag, 56), x => inTurn(glass, Math.round(x / 54)), {cuts: uprights(spaced(8, 54)), lead: 6, vary: 0.3})
    .dots(along(sag, 18), 4, shade('ruby'));
  eachSide(pen, side => side.glass(oval(230, -40, 17), 'tan', FINE).lines(['218,-46 240,-32', '224,-54 246,-40']));
}

/** A striped awning on two poles. The origin is the middle of its fringe. */
export function tollAwning(pen, {glass = ['orange', 'cream'], wall = 'wine'}) {
  pen.glass(box(-190, -20, 380, 660), wall, {cuts: uprights(spaced(4, 76)), lead: 6, vary: 0.5});
  eachSide(pen, side => side.glass(rod('190,0 190,640', 22), 'brown', BRIGHT));
  spaced(7, 62).forEach((x, i) => {
    const [left, right] = [x - 31, x + 31];
    pen.glass(points(`${left * 0.7},-110 ${right * 0.7},-110 ${right},0 ${left},0`), inTurn(glass, i), BRIGHT);
    pen.glass(`${left},0! ${right},0! ${x + 20},32 ${x - 20},32`, inTurn(glass, i), {lead: 5, tone: -0.3});
  });
}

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

/** The origin is the middle of the threshold. The lintel and both posts are marked. */
export function passoverHouse(pen, {glass = 'brown'}) {
  pen.glass(box(-560, -600, 860, 600), glass, {cuts: brickwork(-560, -600, 860, 600, 60), vary: 0.45});
  pen.glass(box(-560, -626, 860, 36), 'tan', BRIGHT).dots(along('-560,-608 300,-608', 62), 10, shade('chestnut'));
  pen.glass(box(-130, -500, 260, 500), 'light', {cuts: spokes(0, -300, 0, 500, 14), tone: -0.2, vary: 0.5});
  eachSide(pen, side =>
    side
      .glass(box(124, -500, 58, 500), 'cream', {tone: -0.2})
      .lines(['154,-488 148,-410 157,-320 152,-230'], 34, shade('ruby'), 1),
  );
  pen.glass(slab(-204, -564, 408, 68), 'cream').lines(['-140,-526 -50,-536 50,-524 140,-534'], 38, shade('ruby'), 1);
  pen.glass(slab(-204, -10, 408, 34), 'grey', paned(...uprights([-70, 70])));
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
