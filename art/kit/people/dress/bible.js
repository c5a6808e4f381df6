// The dress of Israel, Egypt and Babylon.
import {scallop} from '../../../engine/cut.js';
import {shade} from '../../../engine/palette.js';
import {along, bothSides, box, oval, petal, range, spokes, symmetric} from '../../../engine/shapes.js';
import {braid, drape, edging, jewels, pair, patch} from '../cloth.js';
import {outfit} from '../options.js';
import {bodyCut, hemLine, skirtCut, waistband} from './patterns.js';

const MANY_COLOURS = ['ruby', 'gold', 'green', 'sky', 'violet', 'orange'];
const PELT =
  '44,-6! 102,22! 126,130 122,330 146,570! 90,548! 50,596! -6,556! -70,592! -144,556! -122,330 -122,200! -30,120';

export const GARMENTS = {
  chest: {
    body(pen, cloth, {skin}) {
      pen
        .glass(symmetric('0,-70 36,-70! 37,-26 54,0 104,26 128,90 116,260 120,380! 0,390'), skin, {
          lead: 5.5,
          tone: 0.15,
        })
        .wash(oval(4, -38, 60, 48), shade(skin, -1), 0.6)
        .lines(bothSides(['14,44 44,34 78,38', '10,160 50,176 90,158']), 3.5, shade(skin, -1));
    },
  },
  kilt: {
    body(pen, cloth) {
      drape(pen, skirtCut(326, 600), ['60,320 20,480 -50,620', '40,320 -40,430 -160,480', '76,320 90,620'], cloth);
      waistband(pen, cloth.trim ?? cloth.glass, 28);
    },
  },
  pelt: {body: (pen, cloth) => drape(pen, scallop(PELT, 9), [], {...cloth, motif: 'fur'})},
  leaves: {
    body(pen, {glass, trim = 'lime'}, {sex}) {
      const rows = sex === 'female' ? [470, 390, 310, 230, 150, 76] : [470, 390, 316];
      rows.forEach((y, row) =>
        along(`-134,${y} 0,${y + 12} 134,${y}`, row % 2 ? 54 : 45).forEach(([x, top], i) =>
          patch(
            pen,
            petal(`${x},${top - 14} ${x * 1.08},${top + 60} ${x * 1.12},${top + 130}`, 66),
            (i + row) % 2 ? glass : trim,
          ).lines([`${x},${top} ${x * 1.12},${top + 116}`], 3),
        ),
      );
    },
  },
  manyColours: {
    body(pen) {
      const seams = range(7).map(i => `${(i - 3) * 34},-30 ${(i - 3) * 33},330 ${(i - 3) * 46},760`);
      const outline = bodyCut('vee', 720, 10);
      pen.glass(outline, x => MANY_COLOURS[Math.floor(x / 38 + 12) % MANY_COLOURS.length], {
        cuts: seams,
        tone: 0.2,
        vary: 0.2,
      });
      edging(pen, outline, hemLine(720, 10), 'gold', 26);
    },
  },
  broadCollar: {
    over(pen, {glass, trim = 'teal'}) {
      patch(pen, symmetric('0,30 48,-8! 128,34! 92,116 0,150'), glass);
      patch(pen, symmetric('0,58 44,42 66,4! 106,22! 76,96 0,124'), trim, spokes(0, 0, 20, 160, 22));
    },
  },
  ephod: {
    body(pen, {glass, trim = 'violet'}) {
      drape(pen, symmetric('0,90 84,84! 96,330 110,560! 0,570'), [], {glass, trim, motif: 'stripes'});
      waistband(pen, trim, 30);
      pair(pen).forEach(side => braid(side, '76,16 54,116', 'gold', 18));
      patch(pen, box(-62, 112, 124, 156), 'gold');
      range(4).forEach(row =>
        jewels(pen, `-54,${136 + row * 36} 54,${136 + row * 36}`, 36, 13, MANY_COLOURS.slice(row)),
      );
    },
  },
  swaddling: {
    long: true,
    body(pen, cloth) {
      const wraps = range(5).map(
        i => `-190,${60 + i * 130 + (i % 2) * 110} 0,${140 + i * 130} 190,${170 + i * 130 - (i % 2) * 110}`,
      );
      drape(pen, symmetric('0,30 70,-30! 150,50 178,240 160,470 100,630 0,670'), wraps, {...cloth, tone: 0.4});
    },
  },
};

export const OUTFITS = {
  hebrewMan: outfit('cream brown tan', 'robe $1, sash $3, coat $2 $3 stripes', 'wide $2 $3'),
  patriarch: outfit('cream wine gold', 'robe $1, sash $3, coat $2 $3 stripes', 'wide $2 $3', {hat: 'headcloth $1 $2'}),
  hebrewWoman: outfit('teal cream orange', 'robe $1 $3, sash $3', 'wide $1 $3', {sex: 'female', hat: 'veil $2 $3'}),
  hebrewChild: outfit('sky cream', 'tunic $1 $2, sash $2', 'short $1 $2'),
  shepherd: outfit('green cream', 'tunic $1, vest $2 - fur, belt brown brown', 'short $1'),
  fisherman: outfit('blue tan', 'tunic $1, cord $2', 'short $1', {feet: 'bare'}),
  beggar: outfit('grey', 'tunic $1 - patches, cord tan', 'short $1', {feet: 'bare'}),
  prophet: outfit('tan chestnut', 'robe $1, belt umber umber, mantle $2 - fur', 'wide $1'),
  camelHair: outfit('brown', 'chest, pelt $1, belt umber umber', 'bare', {feet: 'bare'}),
  skins: outfit('brown', 'tunic $1 - fur, cord tan', 'bare', {feet: 'bare'}),
  leaves: outfit('green lime', 'chest, leaves $1 $2', 'bare', {feet: 'bare'}),
  loincloth: outfit('white', 'chest, kilt $1', 'bare', {feet: 'bare'}),
  manyColours: outfit('cream', 'robe $1, manyColours, sash ruby', 'wide orange violet bands'),
  pharisee: outfit('night white blue', 'robe $1, sash $2, coat $2 $3', 'wide $1', {hat: 'prayerShawl $2 $3'}),
  highPriest: outfit('blue gold', 'robe white, frock $1 $2, ephod $2', 'wide white $2', {hat: 'priestTurban white $2'}),
  levite: outfit('white ruby', 'robe $1, sash $2', 'wide $1', {hat: 'turban $1'}),
  hebrewKing: outfit('blue ruby gold', 'cape $2, robe $1 $3, sash $3, coat $2 $3 flowers', 'wide $2 $3', {
    crown: 'pointedCrown gold',
  }),
  easternKing: outfit('violet teal gold', 'robe $1 $3 stars, mantle $2 $3, jewelledCollar $3', 'wide $1 $3', {
    hat: 'tallCrown $3 $1',
  }),
  easternQueen: outfit('violet rose gold', 'gown $1 $3 stars, sash $3, jewelledCollar $3', 'flowing $1 $3', {
    sex: 'female',
    hat: 'veil $2 $3',
    crown: 'pointedCrown gold',
  }),
  pharaoh: outfit('white blue gold', 'robe $1 $3, sash $2, broadCollar $3 $2', 'short $1 $3', {hat: 'nemes $3 $2'}),
  egyptian: outfit('white teal', 'chest, kilt $1 $2, broadCollar gold $2', 'bare', {hat: 'egyptianCloth $1 $2'}),
  egyptianNoble: outfit('white teal', 'robe $1 gold, sash $2, broadCollar gold $2', 'short $1 gold', {
    hat: 'egyptianCloth $1 $2',
  }),
  egyptianWoman: outfit('white teal', 'robe $1 gold, sash $2, broadCollar gold $2', 'bare', {
    sex: 'female',
    crown: 'headband gold $2',
  }),
  swaddled: outfit('white', 'swaddling $1', 'bare', {arms: [], feet: false}),
};
