// Soldiers and knights.
import {minus} from '../../../engine/cut.js';
import {LEAD, shade} from '../../../engine/palette.js';
import {along, bothSides, oval, range, symmetric} from '../../../engine/shapes.js';
import {crossShape, drape, pair, patch} from '../cloth.js';
import {outfit} from '../options.js';
import {bodyCut, hemLine, skirtCut, waistband} from './patterns.js';

const hoops = (top, count, gap) =>
  range(count).map(i => `-170,${top + i * gap} 0,${top + 24 + i * gap} 170,${top + i * gap}`);
const PLATE = '80,16! 132,22 162,64 166,104! 126,96 88,106! 92,56';

export const GARMENTS = {
  armour: {
    body(pen, {glass, trim = 'gold', motif}) {
      pen.glass(skirtCut(320, 490, 10), 'steel', {cuts: hoops(366, 2, 50)});
      drape(pen, bodyCut('high', 340), motif ? [] : ['-140,130 -70,250 0,300! 70,250 140,130', '0,0 0,300'], {
        glass,
        motif,
      });
      waistband(pen, trim);
      patch(pen, symmetric('0,-4 42,-22! 52,0! 92,20! 56,68 0,88'), 'steel', ['-70,-6 0,40 70,-6']).dots(
        along('-72,26 0,70 72,26', 22),
        3,
        LEAD,
        0.7,
      );
    },
  },
  cuirass: {
    body(pen, {glass, trim = 'gold', motif}) {
      const strips = range(7).map(i => `${(i - 3) * 32},310 ${(i - 3) * 40},530`);
      pen.glass(skirtCut(320, 500, 6), 'brown', {cuts: strips}).dots(along(hemLine(478, 14), 39), 7, shade(trim));
      drape(pen, bodyCut('scoop', 340), motif ? [] : hoops(116, 4, 48), {glass, motif, tone: 0.2}).dots(
        along('0,90 0,330', 48),
        6,
        shade(trim),
      );
      waistband(pen, trim);
    },
  },
  surcoat: {
    body(pen, {glass, trim}) {
      drape(
        pen,
        symmetric('0,50 52,10! 96,22! 104,200 120,330 140,620! 20,630! 0,480!'),
        bothSides(['60,340 76,640']),
        {glass},
      );
      if (trim) patch(pen, crossShape(0, 160, 58, 1.6), trim);
    },
  },
  pauldrons: {
    over(pen, {glass}) {
      for (const side of pair(pen)) {
        for (const i of [1, 0]) {
          side
            .at(i * 4, i * 34)
            .glass(PLATE, glass, {lead: 6, tone: 0.5 - i * 0.4})
            .wash(minus(PLATE, oval(122, 16, 100, 72)), shade('gold'))
            .lines(['108,34 132,42 146,68'], 8, shade('white', 1));
        }
      }
    },
  },
  capeKnot: {
    over(pen, cloth) {
      drape(pen, '-84,14! -46,-16! 0,20 46,-16! 122,20 146,66! 40,100 -40,76', ['-80,20 20,58 120,10'], {
        ...cloth,
        tone: 0.3,
      });
      patch(pen, oval(-70, 28, 20), 'gold');
    },
  },
};

export const OUTFITS = {
  romanSoldier: outfit('ruby steel', 'cape $1, tunic $1, cuirass $2, capeKnot $1', 'short $1 gold', {
    hat: 'romanHelmet $2 $1',
  }),
  warrior: outfit('wine tan', 'tunic $1, cuirass $2 brown mail, pauldrons $2', 'short $1', {
    hat: 'helmet $2',
    feet: 'boots brown',
  }),
  knight: outfit('steel ruby', 'cape $2, armour $1, pauldrons steel', 'plate steel gold', {
    legs: 'hose steel gold',
    feet: 'shoes steel',
  }),
  mailedKnight: outfit(
    'white ruby',
    'tunic steel - mail, surcoat $1 $2, belt brown, hood steel',
    'fitted steel - mail',
    {legs: 'hose steel - mail', feet: 'boots'},
  ),
  archangel: outfit('blue gold ruby', 'cape $3, tunic $1 gold, cuirass $2 ruby mail, capeKnot $3', 'short $1 gold', {
    feet: 'boots $2',
  }),
};
