// Paintings, mosaics and medallions.
import {grow, minus, rod, scallop} from '../../../engine/cut.js';
import {shade} from '../../../engine/palette.js';
import {along, bothSides, box, oval, spokes, symmetric} from '../../../engine/shapes.js';
import {PEOPLE} from '../../people/cast.js';
import {face} from '../../people/face.js';
import {figure} from '../../people/figure.js';
import {HAIR, beard} from '../../people/hair.js';
import {halo} from '../../people/headwear.js';
import {eyes} from '../../shared/creatures.js';
import {BRIGHT, FINE, hoop, paned, slab} from '../../shared/ornaments.js';
import {points} from '../../shared/points.js';
import {eachSide, levels, spaced, uprights} from '../../shared/scenery.js';

/** A cloak held open by its top corners, at x ±176; the origin is midway between them. */
export function guadalupeTilma(pen, {glass = 'cream'}, drawPart) {
  pen.glass(symmetric('0,8 90,8 176,-12! 184,180 204,440! 0,450'), glass, {
    cuts: bothSides(['174,-10 140,190 150,450']),
    tone: 0.3,
    vary: 0.4,
  });
  pen.glass(scallop(oval(0, 196, 92, 164), 12), 'gold', {cuts: spokes(0, 190, 20, 260, 24), lead: 4, tone: 0.2});
  drawPart(pen, {
    part: 'figure',
    who: 'mary',
    at: [3, 118],
    scale: 0.25,
    flip: true,
    halo: false,
    feet: false,
    skin: 'skinBrown',
    hair: 'parted raven',
    hat: 'mantle teal gold stars',
    wears: ['robe rose gold', 'cloak teal gold stars'],
    sleeves: 'loose rose white',
    eyes: 'lowered',
    tilt: 12,
    arms: ['pray', 'pray'],
  });
  drawPart(pen, {part: 'crescent', at: [0, 336], scale: 0.4});
}

/** Brother Albert's painting of Jesus in a red cloak; the origin is the centre of the canvas. */
export function ecceHomoEasel(pen, {glass = 'brown'}, drawPart) {
  const canvas = box(-98, -136, 196, 272);
  eachSide(pen, side => side.glass(rod('14,-186 96,470', 22), glass, BRIGHT));
  pen.glass(canvas, 'night', {lead: 3, cuts: spokes(0, -50, 0, 300, 10), vary: 0.5});
  drawPart(pen, {
    part: 'halfLength',
    who: 'jesus',
    at: [0, 20],
    scale: 0.48,
    depth: 240,
    outfit: 'robeAndCloak cream ruby ruby',
    sleeves: 'fitted ruby',
    crown: 'thorns brown',
    mood: 'prayer',
    facing: 0,
    feet: false,
    arms: [],
  });
  pen.glass(minus(slab(-112, -150, 224, 300), canvas), 'tan', BRIGHT);
  pen.glass(slab(-124, 146, 248, 22), glass, BRIGHT);
}

/** The origin is the centre of the oval. */
export function miraculousMedal(pen, {glass = 'gold', field = 'sky'}, drawPart) {
  pen.glass(hoop(0, -166, 20, 10), glass, BRIGHT);
  pen.glass(scallop(oval(0, 0, 106, 144), 10), glass, BRIGHT);
  pen.glass(oval(0, 0, 93, 131), field, {lead: 4, cuts: spokes(0, -80, 0, 260, 12), tone: -0.3, vary: 0.4});
  eachSide(pen, side =>
    side.glass(points('52,10 80,62 62,96 40,104'), 'light', {lead: 2.5, cuts: ['52,10 63,100'], tone: 0.3}),
  );
  drawPart(pen, {
    part: 'figure',
    who: 'mary',
    at: [0, -62],
    scale: 0.205,
    hat: 'veil white',
    wears: ['robe white gold', 'cloak blue gold'],
    sleeves: 'wide white',
    feet: 'bare',
    facing: 0,
    tilt: 0,
    arms: ['welcome', 'welcome'],
  });
}

export function mercyPainting(pen, {glass = 'gold'}, drawPart) {
  const canvas = box(-104, -186, 208, 372);
  pen.glass(canvas, 'night', {lead: 3, cuts: spokes(0, -120, 0, 400, 12), vary: 0.5});
  figure(
    pen.at(0, -90, {scale: 0.3}),
    {who: 'jesus', outfit: 'robe white white', feet: 'bare', arms: ['bless', 'heart'], facing: 0, tilt: 0},
    drawPart,
  );
  ['ruby', 'sky'].forEach((ray, side) =>
    pen
      .at(0, -38, {flip: side === 0})
      .glass(points('2,0 104,128 104,224 28,224'), ray, {lead: 2.5, tone: 0.5 + side / 2})
      .lines(['6,8 100,150', '5,10 92,214', '4,12 52,218'], 7, shade('white', 1), 0.45 + side / 2),
  );
  pen
    .glass(minus(slab(-122, -204, 244, 408), canvas), glass, BRIGHT)
    .dots(along('-113,-195 113,-195! 113,195! -113,195! -113,-195', 22), 3.5, shade('brown'));
}

export function jesusMedallion(pen, {glass = 'gold'}) {
  const look = {...PEOPLE.jesus, facing: 0};
  const head = pen.at(0, 0, {scale: 0.56});
  halo(head.at(0, 12), 'cross');
  const hair = head.bent(([x, y]) => [x, y > 60 ? 60 + (y - 60) * 0.5 : y]);
  HAIR.long.back(hair, 'chestnut', look);
  head.glass('-36,80! 36,80! 96,132! 0,164 -96,132!', 'cream');
  face(head, look);
  beard(head, look.beard, 'chestnut', look);
  HAIR.long.front(hair, 'chestnut', look);
  pen.glass(hoop(0, 0, 106, 17), glass, BRIGHT).dots(along(oval(0, 0, 97), 20), 3.4, shade('brown'));
}

export function gabledCalvaryPanel(pen, {glass = 'gold', field = 'blue'}, drawPart) {
  const edge = points('-122,-11 -122,-340 0,-420 122,-340 122,-11');
  pen.glass(grow(edge, 11), glass, BRIGHT).dots(along([...edge, edge[0]], 24), 4, shade('ruby'));
  pen.glass(grow(edge, -11), field, paned(...levels([-110, -200])));
  drawPart(pen, {part: 'christOnTheRood', at: [0, -40], scale: 0.47, glass: 'brown'});
  pen.glass('-111,-22! -111,-44! 0,-66 111,-44! 111,-22!', 'green', FINE);
}

const GRID = spaced(11, 22);
const TILED = {lead: 3, tone: 0.3, cuts: [...levels(GRID), ...uprights(GRID)]};

export function kingMosaic(pen, {glass = 'blue', border = 'gold'}) {
  pen.glass(box(-112, -134, 224, 268), border);
  pen.glass(box(-110, -132, 220, 264), (x, y) => (Math.abs(x) > 88 || Math.abs(y) > 110 ? border : glass), TILED);
  pen.glass(symmetric('0,40 54,54 78,110! 0,110'), 'ruby', TILED);
  pen.glass(symmetric('0,-50 48,-42 52,16 30,58 0,76'), 'brown', TILED);
  eyes(pen.glass(oval(0, -4, 36, 44), 'skinOlive', FINE), points('-14,-10 14,-10'), 5.5).features([
    '1,-6 4,8 -2,11',
    '-14,20 0,27 14,20',
  ]);
  pen
    .glass(symmetric('0,-100! 20,-66! 54,-92! 44,-34! 0,-34'), 'gold', FINE)
    .dots(points('-26,-49 0,-50 26,-49'), 7, shade('ruby'));
}
