// Famous images of Jesus and Mary on cloth, canvas and metal.
import {minus, rod, scallop} from '../../../engine/cut.js';
import {bothSides, box, oval, spokes, symmetric} from '../../../engine/shapes.js';
import {BRIGHT, hoop, points, slab} from '../../shared/ornaments.js';
import {eachSide} from '../../shared/scenery.js';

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
