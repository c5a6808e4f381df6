// Working clothes, and lay dress from the nineteenth century to today.
import {shade} from '../../../engine/palette.js';
import {rod} from '../../../engine/cut.js';
import {along, bothSides, box, oval, symmetric} from '../../../engine/shapes.js';
import {braid, buttons, drape, edging, pair, patch} from '../cloth.js';
import {outfit} from '../options.js';
import {bodyCut, hemLine, shift, turnedCollar, waistband} from './patterns.js';

const CREASES = ['-140,150 -70,250 -40,460', '140,170 84,270 60,460'];

const jacket = hem => (pen, cloth) => {
  for (const side of pair(pen)) {
    drape(
      side,
      `48,-12! 106,22 136,80 128,320 ${100 + hem / 10},${hem}! 70,${hem + 8} 10,${hem}! -4,330 -4,250! 36,120`,
      [],
      cloth,
    )
      .lines(['60,372 112,368'], 6)
      .dots(along('12,250 12,380', 56), 7, shade(cloth.trim ?? 'umber'));
    patch(side, '46,-16! 84,44! 66,62! 84,82! -2,250! 32,120', cloth.trim ?? cloth.glass);
  }
};

export const GARMENTS = {
  shirt: {
    body(pen, cloth) {
      buttons(
        drape(pen, bodyCut('high', 410), CREASES, cloth).lines(['13,30 14,220 13,410'], 3),
        '0,44 0,400',
        'cream',
        58,
      );
      turnedCollar(pen, cloth.trim ?? cloth.glass);
    },
  },
  polo: {
    body(pen, cloth) {
      drape(pen, bodyCut('high', 430), CREASES, cloth);
      buttons(patch(pen, box(-13, 28, 26, 96), cloth.glass), '0,50 0,120', 'white', 34);
      turnedCollar(pen, cloth.trim ?? cloth.glass);
    },
  },
  jumper: {
    body(pen, cloth) {
      const rib = cloth.trim ?? cloth.glass;
      drape(pen, bodyCut('round', 440), cloth.motif ? [] : CREASES, cloth);
      edging(pen, bodyCut('round', 440), hemLine(440), rib);
      braid(pen, '-48,2 -30,28 0,38 30,28 48,2', rib, 17);
    },
  },
  frock: {body: shift('round', 640, 34)},
  jacket: {body: jacket(470)},
  longCoat: {body: jacket(650)},
  waistcoat: {
    body: (pen, cloth) =>
      buttons(
        drape(pen, symmetric('0,150! 54,0! 100,22! 126,130 126,380! 40,420! 0,390!'), [], cloth),
        '0,160 0,380',
        'gold',
      ),
  },
  shirtCollar: {over: (pen, {glass}) => turnedCollar(pen, glass)},
  roundCollar: {
    over: (pen, {glass}) => pair(pen).forEach(side => patch(side, '42,-14! 76,12 66,54 26,62 0,28! 26,14', glass)),
  },
  tie: {body: (pen, {glass}) => patch(pen, symmetric('0,24 15,28! 9,54! 22,200! 0,230!'), glass, ['-20,54 20,54'])},
  bowTie: {over: (pen, {glass}) => pair(pen).forEach(side => patch(side, '0,32! 42,12! 42,56!', glass))},
  scarf: {
    over(pen, cloth) {
      drape(pen, '20,40! 62,30! 70,210! 24,214!', [], cloth);
      drape(pen, symmetric('0,4 44,-26! 70,10! 40,48 0,58'), [], cloth);
    },
  },
  apron: {
    body(pen, cloth) {
      drape(pen, symmetric('0,340 84,334! 104,520 116,700! 0,712'), bothSides(['30,330 44,730']), {
        ...cloth,
        tone: 0.3,
      });
      waistband(pen, cloth.glass, 20);
    },
  },
  bibApron: {
    body(pen, cloth) {
      pair(pen).forEach(side => braid(side, '54,4 56,120', cloth.glass, 15));
      drape(pen, symmetric('0,116 68,112! 80,240 118,330! 130,630! 0,640'), ['-130,330 0,342 130,330'], cloth);
      patch(pen, symmetric('0,400 54,398! 46,470 0,484'), cloth.glass);
    },
  },
  straps: {
    over(pen, {glass}) {
      for (const side of pair(pen))
        patch(side, '66,4! 98,18! 90,160 96,250! 76,256! 62,160', glass, ['50,170 110,170']);
    },
  },
  stethoscope: {
    over(pen, {glass}) {
      ['-48,-4 -66,80 -52,170', '48,-4 66,70 58,120', '38,190 36,146 58,120 80,146 76,190'].forEach(line =>
        pen.glass(rod(line, 10), glass, {lead: 3.5}),
      );
      patch(pen, oval(-50, 184, 20), 'steel');
    },
  },
};

const trousered = (glass, feet = 'shoes') => ({legs: `trousers ${glass}`, feet});
const woman = extras => ({sex: 'female', feet: 'shoes', ...extras});

export const OUTFITS = {
  peasant: outfit('cream brown forest', 'tunic $1, belt umber steel, vest $2', 'loose $1', {
    legs: 'hose $3',
    feet: 'boots',
  }),
  peasantWoman: outfit(
    'blue brown ruby',
    'robe cream, skirt $1, bodice $2, apron white',
    'loose cream',
    woman({hat: 'kerchief $3'}),
  ),
  shepherdess: outfit('night ruby cream', 'robe $1, apron sky, shawl $2', 'fitted $1', woman({hat: 'veil $3'})),
  maid: outfit('teal white', 'gown $1, bibApron $2', 'fitted $1 $2', woman({hat: 'coif $2'})),
  worker: outfit('sky brown grey', 'shirt $1, bibApron $2', 'short $1', trousered('$3', 'boots')),
  doctor: outfit(
    'white sky ruby',
    'shirt $2 white, tie $3, longCoat $1, stethoscope black',
    'fitted $1',
    trousered('grey'),
  ),
  womanDoctor: outfit('white teal', 'frock $2, longCoat $1, stethoscope black', 'fitted $1', woman()),
  victorianMan: outfit(
    'black wine grey',
    'shirt white, waistcoat $2, longCoat $1, bowTie $1',
    'fitted $1 white',
    trousered('$3'),
  ),
  victorianWoman: outfit(
    'wine cream',
    'shirt $1, skirt $1 $2, belt black, roundCollar $2, medal gold',
    'puffed $1 $2',
    woman(),
  ),
  victorianBoy: outfit(
    'brown green black',
    'shirt white, waistcoat $2, jacket $1, bowTie $3',
    'fitted $1 white',
    trousered('$1'),
  ),
  victorianGirl: outfit(
    'blue white',
    'frock $1, bibApron $2, roundCollar $2',
    'puffed $1 $2',
    woman({legs: 'hose cream', feet: 'boots'}),
  ),
  suit: outfit('night ruby', 'shirt white, tie $2, jacket $1', 'fitted $1 white', trousered('$1')),
  modernMan: outfit('teal tan', 'jumper $1, shirtCollar white', 'fitted $1', trousered('$2')),
  shirtsleeves: outfit('white grey', 'shirt $1', 'short $1', trousered('$2')),
  modernWoman: outfit(
    'rose cream',
    'frock $1, belt $1, vest $2, beads white',
    'fitted $2',
    woman({feet: 'shoes wine'}),
  ),
  blouseAndSkirt: outfit('white blue', 'jumper $1, shortSkirt $2, roundCollar $1', 'fitted $1', woman()),
  polo: outfit('ruby night blue', 'polo $1 $2', 'short $1 $2', trousered('$3', 'trainers night')),
  hoodie: outfit('orange blue', 'jumper $1, hood $1', 'fitted $1', trousered('$2', 'trainers')),
  modernBoy: outfit('green cream blue', 'jumper $1 $2 bands', 'fitted $1 $2', trousered('$3', 'trainers')),
  shorts: outfit('gold blue', 'jumper $1', 'short $1', {legs: 'shorts $2', feet: 'trainers'}),
  modernGirl: outfit(
    'rose white',
    'frock $1 - dots, belt $2 $2, roundCollar $2',
    'short $1 $2',
    woman({legs: 'hose white', feet: 'shoes ruby'}),
  ),
  communionDress: outfit(
    'white sky',
    'gown $1, sash $2, roundCollar $1',
    'puffed $1',
    woman({hat: 'veil $1', crown: 'wreath white', feet: 'shoes white'}),
  ),
};
