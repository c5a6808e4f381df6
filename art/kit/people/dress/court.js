// Kings and queens, and lay dress from Rome to the Tudors.
import {minus, rod, scallop} from '../../../engine/cut.js';
import {bothSides, oval, spokes, symmetric} from '../../../engine/shapes.js';
import {braid, buttons, drape, edging, jewels, pair, patch} from '../cloth.js';
import {outfit} from '../options.js';
import {bodyCut, shift, waistband} from './patterns.js';

export const GARMENTS = {
  ermine: {
    covers: 170,
    over: pen =>
      drape(pen, symmetric('0,34 32,20 48,-14! 126,18 170,112! 92,144 0,154'), [], {
        glass: 'white',
        motif: 'ermine',
        tone: 0.5,
      }),
  },
  chainOfOffice: {
    over(pen, {glass}) {
      jewels(pen, '-100,26 -72,112 0,152 72,112 100,26', 22, 12, [glass]);
      patch(pen, scallop(oval(0, 184, 14), 10), glass);
      patch(pen, oval(0, 184, 9), 'ruby');
    },
  },
  jewelledCollar: {
    over(pen, {glass}) {
      patch(pen, symmetric('0,32 30,22 48,-8! 106,22! 74,86 0,112'), glass);
      jewels(pen, '-80,10 -52,56 0,74 52,56 80,10', 32, 11);
    },
  },
  clavi: {body: (pen, {glass}) => pair(pen).forEach(side => braid(side, '62,14 54,330 74,826', glass, 17))},
  chlamys: {
    body(pen, cloth) {
      const outline = '-66,10! 0,34 48,-10! 112,20 142,90 142,330 176,770! 70,784 -22,764! -26,330 -44,130';
      drape(pen, outline, ['-60,20 30,200 40,800', '-60,16 90,130 112,800'], cloth);
      patch(pen, '-30,220! 64,230! 68,340! -26,334!', cloth.trim ?? 'gold', ['-30,220 68,340', '64,230 -26,334']);
      patch(pen, oval(-56, 26, 19), 'gold');
    },
  },
  bodice: {
    body(pen, {glass, trim = 'cream'}) {
      drape(pen, symmetric('0,124 56,108! 68,4! 102,22! 130,110 124,330! 0,376!'), bothSides(['34,100 20,380']), {
        glass,
      });
      pen.glass(rod('-28,140! 27,176! -25,212! 23,248! -21,284! 20,320!', 6), trim, {lead: 2, tone: 0.6});
    },
  },
  courtGown: {
    long: true,
    body(pen, cloth) {
      shift('square', 840, 44)(pen, cloth);
      drape(pen, symmetric('0,350! 46,580 84,840! 0,844'), [], {glass: 'cream', motif: 'flowers'});
      braid(pen, '-116,322 0,366! 116,322', cloth.trim);
    },
  },
  doublet: {
    body(pen, cloth) {
      const cuts = bothSides(['84,0 50,330 70,520', '130,110 92,330 120,520']);
      buttons(drape(pen, bodyCut('high', 500, 14), cuts, cloth), '0,30 0,320', cloth.trim ?? 'gold', 34);
      waistband(pen, cloth.trim, 18);
    },
  },
  ruff: {
    over: (pen, {glass}) =>
      patch(pen, minus(scallop(oval(2, -6, 88, 42), 12), oval(2, -46, 40, 30)), glass, spokes(2, -20, 10, 130, 18)),
  },
  furCollar: {
    over: (pen, {glass}) =>
      pair(pen).forEach(side =>
        drape(side, scallop('50,-8! 112,22! 88,130 62,300! 48,150', 9), [], {glass, motif: 'fur', tone: 0.3}),
      ),
  },
  shoulderHood: {
    covers: 170,
    over(pen, cloth) {
      const hem = '168,110! 132,110! 116,148! 82,130! 58,168! 28,144! 0,178!';
      const outline = symmetric(`0,22 30,10 48,-22! 126,20 ${hem}`);
      drape(pen, outline, ['-90,-10 0,70 90,-10'], {...cloth, tone: 0.3});
      edging(pen, outline, '-48,-22 0,22 48,-22', cloth.trim, 16);
    },
  },
};

const man = extras => ({feet: 'shoes', ...extras});
const woman = extras => ({sex: 'female', feet: 'shoes', ...extras});

export const OUTFITS = {
  king: outfit(
    'blue ruby gold',
    'robe $1 $3 flowers, belt $3 ruby, cloak $2 $3, ermine',
    'loose $1 $3',
    man({crown: 'crown gold'}),
  ),
  queen: outfit(
    'ruby blue gold',
    'gown $1 $3 flowers, belt $3 ruby, cloak $2 white',
    'flowing $1 $3',
    woman({hat: 'veil white', crown: 'crown gold'}),
  ),
  prince: outfit(
    'ruby blue gold',
    'cape $2, tunic $1 $3 flowers, belt $3, ermine',
    'fitted $1 $3',
    man({legs: 'hose $2', crown: 'coronet gold'}),
  ),
  princess: outfit(
    'rose violet gold',
    'cape $2, gown $1 $3, belt $3 ruby, beads white',
    'flowing $1 $3',
    woman({crown: 'coronet gold'}),
  ),
  emperor: outfit('white violet gold', 'robe $1 $3, mantle $2 $3', 'short $1 $3', {crown: 'laurel gold'}),
  romanMan: outfit('cream white wine', 'robe $1, clavi $3, mantle $2 $3', 'short $1'),
  romanWoman: outfit('cream rose gold', 'gown $1 $3, belt $3, mantle $2 $3', 'loose $1 $3', {sex: 'female'}),
  romanBoy: outfit('cream ruby', 'tunic $1 $2, belt brown', 'short $1 $2'),
  romanGirl: outfit('white rose', 'gown $1 $2, sash $2', 'short $1 $2', {sex: 'female'}),
  byzantineMan: outfit('cream violet gold', 'robe $1 $3, chlamys $2 $3', 'fitted $1 $3', man()),
  byzantineWoman: outfit(
    'violet gold',
    'robe $1 $2 flowers, belt $2, jewelledCollar $2',
    'wide $1 $2',
    woman({hat: 'veil white', crown: 'diadem gold'}),
  ),
  medievalMan: outfit('green ruby brown', 'tunic $1, belt $3, shoulderHood $2', 'fitted $1', {
    legs: 'hose $3',
    feet: 'boots',
  }),
  medievalWoman: outfit('green gold white', 'gown $1 $2, sash $2', 'flowing $1 $2', woman({hat: 'veil $3'})),
  medievalGirl: outfit('sky wine', 'gown $1, bodice $2', 'fitted $1 cream', woman()),
  pilgrim: outfit('tan brown', 'tunic $1, belt umber, satchel chestnut, cape $2, cowl $2', 'loose $1', {
    legs: 'hose grey',
    feet: 'boots',
    hat: 'pilgrimHat $2',
  }),
  scholar: outfit(
    'ruby black brown',
    'robe $1, coat $2, furCollar $3, neckband white, chainOfOffice gold',
    'puffed $1 white',
    man({hat: 'tudorCap $2'}),
  ),
  tudorMan: outfit('wine black gold', 'cape $2, doublet $1 $3, ruff white', 'puffed $1 white', man({legs: 'hose $2'})),
  tudorWoman: outfit(
    'forest gold',
    'courtGown $1 $2, beads white',
    'puffed $1 white',
    woman({hat: 'frenchHood black $2'}),
  ),
};
