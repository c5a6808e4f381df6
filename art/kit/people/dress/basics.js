// Robes, cloaks and the small things worn in every age.
import {rod} from '../../../engine/cut.js';
import {along, bothSides, oval, symmetric} from '../../../engine/shapes.js';
import {crossShape, drape, edging, jewels, pair, patch} from '../cloth.js';
import {outfit} from '../options.js';
import {SKIRT_FOLDS, chain, hemLine, openCoat, shift, skirtCut, waistband} from './patterns.js';

const cape = (pen, cloth) =>
  drape(
    pen,
    symmetric('0,0 120,20 176,140 208,420 236,770! 110,786 0,780'),
    bothSides(['130,30 166,300 186,800', '40,0 70,400 84,800']),
    {...cloth, tone: -0.35},
  );

const skirt = (hem, flare) => (pen, cloth) => {
  drape(pen, skirtCut(322, hem, flare), SKIRT_FOLDS, cloth);
  edging(pen, skirtCut(322, hem, flare), hemLine(hem, flare), cloth.trim, 28);
};

export const GARMENTS = {
  robe: {long: true, body: shift('round', 840)},
  tunic: {body: shift('round', 590, 8)},
  gown: {long: true, body: shift('scoop', 840, 24)},
  skirt: {long: true, body: skirt(840, 24)},
  shortSkirt: {body: skirt(630, 26)},
  coat: {body: openCoat(770, 52)},
  vest: {body: openCoat(400, 44)},
  cape: {back: cape},
  cloak: {
    covers: 900,
    back: cape,
    over(pen, cloth) {
      const edge = '8,50 84,124 128,280 134,480 140,720';
      for (const side of pair(pen)) {
        const outline = `44,-10! 122,16 172,96 204,300 212,540 214,770! 174,756 140,720! 134,480 128,280 84,124 4,50! 32,24`;
        drape(side, outline, ['70,-10 140,140 168,420 176,780'], {...cloth, tone: 0.1});
        edging(side, outline, edge, cloth.trim, 18);
      }
      patch(pen, oval(0, 52, 14), cloth.trim ?? cloth.glass);
    },
  },
  mantle: {
    body(pen, cloth) {
      const outline =
        '50,-10! 112,18 142,90 140,320 158,540 168,720! 40,704 -80,640 -152,550! -140,420 -128,310! -50,280 24,170';
      drape(
        pen,
        outline,
        [
          '96,-10 70,190 -20,330 -160,384',
          '150,50 112,260 20,410 -170,470',
          '170,300 100,480 0,550 -170,556',
          '190,500 120,620 10,720',
        ],
        cloth,
      );
      ['52,-6 24,170 -50,280 -128,310', '-152,550 -80,640 40,704 168,720'].forEach(line =>
        edging(pen, outline, line, cloth.trim, 17),
      );
    },
    over(pen, cloth) {
      const fold = '50,-12! 116,14 152,60 162,104! 96,146 24,170! 46,80';
      drape(pen, fold, ['124,0 86,100 22,172'], {...cloth, tone: 0.1});
      edging(pen, fold, '50,-12 46,80 24,170', cloth.trim, 17);
    },
  },
  shawl: {
    covers: 220,
    over(pen, cloth) {
      for (const side of pair(pen)) {
        const outline = '42,-16! 118,16 160,84 172,140! 100,190 -6,244! 24,120';
        drape(side, outline, cloth.motif ? [] : ['76,-20 82,120 20,260'], {...cloth, tone: 0.3});
        edging(side, outline, '172,140 100,190 -6,244', cloth.trim, 16);
      }
    },
  },
  belt: {
    body(pen, {glass, trim = 'gold'}) {
      waistband(pen, glass);
      patch(pen, oval(0, 344, 18, 16), trim);
    },
  },
  sash: {
    body(pen, {glass}) {
      patch(pen, '-56,340! -28,346! -30,440 -22,540! -50,528! -76,544! -70,440', glass, ['-44,340 -50,540']);
      patch(pen, symmetric('0,318 124,302! 126,344! 0,362'), glass).lines(['-110,326 0,342 110,322'], 3);
    },
  },
  cord: {
    body(pen, {glass}) {
      for (const line of ['-118,330 0,348 118,330', '-24,350 -36,450 -30,640']) {
        pen.glass(rod(line, 17), glass, {lead: 4.5}).lines(
          along(line, 13).map(([x, y]) => `${x - 6},${y + 7} ${x + 6},${y - 7}`),
          2.4,
        );
      }
      [[-22, 348], ...along('-30,400 -36,480 -32,600', 66)].forEach(knot => patch(pen, oval(...knot, 15, 13), glass));
    },
  },
  medal: {
    over(pen, {glass}) {
      chain(pen, glass, 96);
      patch(pen, oval(0, 112, 20, 24), glass).lines(['-10,122 -8,102! 0,116! 8,102! 10,122'], 4);
    },
  },
  cross: {
    over(pen, {glass}) {
      chain(pen, glass, 130);
      patch(pen, crossShape(0, 152, 27, 1.5), glass);
    },
  },
  beads: {over: (pen, {glass, trim = glass}) => jewels(pen, '-52,6 -38,66 0,92 38,66 52,6', 19, 9.5, [glass, trim])},
  satchel: {
    body(pen, {glass}) {
      pen.glass(rod('84,16 10,200 -104,370', 18), glass, {lead: 4.5});
      patch(pen, '-150,360! -50,366! -48,440 -100,466 -152,436', glass, ['-160,390 -100,414 -40,394']);
    },
  },
};

export const OUTFITS = {
  robe: outfit('teal tan', 'robe $1, sash $2', 'wide $1'),
  robeAndMantle: outfit('blue orange -', 'robe $1 $3, mantle $2 $3', 'wide $1 $3'),
  robeAndCloak: outfit('cream wine gold', 'robe $1, belt brown, cloak $2 $3', 'loose $1'),
  tunic: outfit('orange brown', 'tunic $1, sash $2', 'short $1'),
  angel: outfit('white gold', 'robe $1 $2, crossedStole $2, sash $2', 'flowing $1 $2', {feet: 'bare'}),
};
