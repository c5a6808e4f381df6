// The dress of Asia, Africa, the Americas and the Pacific.
import {scallop, within} from '../../../engine/cut.js';
import {shade} from '../../../engine/palette.js';
import {along, bothSides, oval, spokes, symmetric, taper} from '../../../engine/shapes.js';
import {buttons, drape, edging, pair, patch} from '../cloth.js';
import {outfit} from '../options.js';
import {bodyCut, skirtCut, standingCollar} from './patterns.js';

function knot(pen, x, glass) {
  pair(pen.at(x, 18)).forEach(side => patch(side, '0,0! 22,-34 44,-30! 34,-4', glass));
  patch(pen, oval(x, 18, 16), glass);
}

export const GARMENTS = {
  crossCollar: {
    body: (pen, {glass}) =>
      ['-46,-14 -26,40 14,90', '46,-14 14,66 -76,190'].forEach(line => patch(pen, taper(line, 28), glass)),
  },
  mandarinCollar: {
    body(pen, {glass, trim = 'gold'}) {
      buttons(patch(pen, taper('0,28 -30,70 -78,88 -84,220', 20), glass), '0,28 -30,70 -78,88 -84,220', trim, 46);
      standingCollar(pen, glass).lines(['0,-4 0,32'], 4);
    },
  },
  obi: {
    body: (pen, {glass, trim = 'ruby'}) =>
      patch(pen, symmetric('0,262 126,252! 126,346! 0,356'), glass).wash(
        taper('-130,298 0,310 130,298', 13),
        shade(trim),
      ),
  },
  kataginu: {
    over: (pen, cloth) =>
      pair(pen).forEach(side =>
        drape(side, '48,-8! 178,22! 96,170 66,330! 24,334!', ['90,-10 46,340'], cloth).dots(
          [[106, 62]],
          14,
          shade('white'),
        ),
      ),
  },
  chima: {
    long: true,
    body(pen, cloth) {
      drape(pen, skirtCut(200, 840, 44), bothSides(['24,190 36,500 50,860', '74,190 106,500 140,860']), cloth);
      ['-10,160 -26,260 -20,400', '-10,160 14,250 20,350', '-10,160 56,150'].forEach(line =>
        patch(pen, taper(line, 20, 28), cloth.trim ?? 'ruby'),
      );
    },
  },
  barong: {
    body(pen, {glass, trim = 'tan'}) {
      const cloth = drape(pen, bodyCut('high', 480), ['0,0 0,250'], {glass, tone: 0.4});
      bothSides(['34,60 36,200 26,290', '60,50 62,210 44,320']).forEach(line =>
        cloth.dots(along(line, 22), 6.5, shade(trim, -0.4)),
      );
      standingCollar(pen, glass);
    },
  },
  sari: {
    body(pen, cloth) {
      const edges = ['50,-10 -10,130 -128,270', '140,170 60,420 -148,600'];
      const outline = '50,-10! 112,18 138,80 140,170! 60,420 -148,600! -134,420 -128,270! -10,130';
      drape(pen, outline, ['96,-10 20,210 -150,390', '140,40 50,310 -160,490'], {...cloth, tone: 0.3});
      edges.forEach(line => edging(pen, outline, line, cloth.trim, 24));
    },
  },
  knottedCloth: {
    body(pen, cloth) {
      drape(
        pen,
        '60,0! 104,20! 134,130 132,330 164,720! 0,736 -162,720! -130,330 -128,200! -20,130',
        ['80,10 10,240 -150,400', '90,10 60,330 -50,750', '96,10 104,330 90,750'],
        cloth,
      );
    },
    over: (pen, {glass}) => knot(pen, 82, glass),
  },
  blanket: {
    covers: 900,
    over(pen, cloth) {
      for (const side of pair(pen))
        drape(side, '46,-14! 124,16 174,100 200,300 196,640! 120,660! 116,300 84,130', [], {
          ...cloth,
          motif: cloth.motif ?? 'zigzag',
        });
    },
  },
  fringedYoke: {
    body(pen, {glass, trim = 'teal'}) {
      patch(pen, symmetric('0,60 122,50! 116,140! 0,196!'), glass, spokes(0, -300, 300, 520, 150).slice(66, 85));
      patch(pen, taper('-120,70 0,122! 120,70', 30), trim).dots(along('-120,70 0,122! 120,70', 22), 6, shade('white'));
    },
  },
  poncho: {
    covers: 300,
    closed: true,
    over(pen, cloth) {
      const outline = symmetric('0,60! 46,-14! 126,16 176,104 204,236! 120,380 0,520!');
      drape(pen, outline, [], {...cloth, motif: cloth.motif ?? 'stripes'});
      edging(pen, outline, '-204,236 -120,380 0,520! 120,380 204,236', cloth.trim, 18);
    },
  },
  tilma: {
    body: (pen, cloth) =>
      drape(pen, symmetric('0,48 70,6! 110,120 124,330 146,690! 0,716'), bothSides(['70,10 90,330 106,720']), {
        ...cloth,
        tone: 0.3,
      }),
    over: (pen, {glass}) => knot(pen, -68, glass),
  },
  tilmaImage: {
    body(pen) {
      const mantle = symmetric('0,124 24,142 36,230 30,340! 0,344');
      patch(pen, scallop(oval(0, 236, 56, 126), 10), 'gold', spokes(0, 236, 10, 160, 16));
      patch(pen, mantle, 'teal');
      patch(pen, within(oval(0, 280, 15, 96), mantle), 'rose');
      pen.glass(oval(-2, 158, 13, 17), 'skinBrown', {lead: 3});
    },
  },
  shellPendant: {over: (pen, {glass}) => patch(pen, symmetric('0,96 36,84 58,56! 48,112 0,138'), glass)},
};

const woman = extras => ({sex: 'female', feet: 'shoes', ...extras});

export const OUTFITS = {
  chineseMan: outfit('blue night', 'robe $1, mandarinCollar $2', 'wide $1 white', {
    hat: 'chineseCap black',
    feet: 'shoes',
  }),
  chineseWoman: outfit('ruby night', 'skirt $2, tunic $1 - blossoms, mandarinCollar $2', 'wide $1 $2', woman()),
  koreanMan: outfit('white sky', 'robe $1, crossCollar $2, cord $2', 'flowing $1', {hat: 'gat black', feet: 'shoes'}),
  koreanWoman: outfit('light rose ruby', 'robe $1, crossCollar white, chima $2 $3', 'loose $1 $3', woman()),
  japaneseMan: outfit('teal night', 'robe $1, crossCollar white, skirt $2, sash $2, kataginu $2', 'flowing $1'),
  japaneseWoman: outfit('rose gold', 'robe $1 - blossoms, crossCollar white, obi $2', 'flowing $1 - blossoms', {
    sex: 'female',
  }),
  kimono: outfit('night tan', 'robe $1, crossCollar white, sash $2', 'flowing $1'),
  vietnameseMan: outfit('blue black', 'tunic $1 - flowers, mandarinCollar $1', 'fitted $1', {
    hat: 'khanDong $2',
    legs: 'trousers white',
  }),
  vietnameseWoman: outfit(
    'violet gold',
    'skirt white, frock $1 - blossoms, mandarinCollar $1',
    'fitted $1',
    woman({hat: 'khanDong $2'}),
  ),
  filipino: outfit('cream umber', 'barong $1', 'loose $1', {legs: 'trousers $2'}),
  indianMan: outfit('cream orange gold', 'robe white, barong $1, sari $2 $3', 'fitted $1'),
  sari: outfit('orange wine gold', 'gown $2, skirt $1 $3, sari $1 $3', 'short $2 $3', {sex: 'female'}),
  ugandan: outfit('white brown', 'robe $1, knottedCloth $2', 'loose $1'),
  barkcloth: outfit('orange', 'chest, knottedCloth $1', 'bare', {feet: 'bare'}),
  africanWoman: outfit(
    'gold green',
    'gown $1 $2 zigzag, sash $2, beads ruby',
    'puffed $1 $2',
    woman({hat: 'turban $2'}),
  ),
  mohawk: outfit('tan blue white', 'robe $1, fringedYoke $1 ruby, sash ruby, blanket $2 $3', 'loose $1 ruby', {
    crown: 'headband ruby white',
    feet: 'shoes tan',
  }),
  papuan: outfit('ruby white', 'chest, kilt $1 $2, beads $2, shellPendant cream', 'bare', {feet: 'bare'}),
  laplap: outfit('white blue', 'shirt $1, kilt $2, cross brown', 'short $1', {feet: 'bare'}),
  persian: outfit('teal wine gold', 'tunic $1 $3 flowers, sash $3, coat $2 $3', 'fitted $2 $3', {
    hat: 'persianCap $2 $3',
    legs: 'trousers $1',
    feet: 'boots',
  }),
  ottoman: outfit('cream green ruby', 'robe $1 tan stripes, sash $3, coat $2 gold flowers', 'wide $2 gold', {
    hat: 'turban white $3',
    feet: 'shoes $3',
  }),
  poncho: outfit('brown cream', 'shirt white, poncho $1 $2', 'fitted white', {legs: 'trousers grey', feet: 'boots'}),
  ponchoPriest: outfit('brown tan', 'cassock black, poncho $1 $2, romanCollar black', 'fitted black', {feet: 'shoes'}),
  tilma: outfit('cream white', 'tunic $2, tilma $1', 'loose $2', {legs: 'trousers $2'}),
  tilmaWithImage: outfit('cream tan', 'tunic $2, tilma $1, tilmaImage', 'loose $2', {legs: 'trousers white'}),
};
