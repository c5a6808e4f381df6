// The habits of monks, friars, nuns and sisters.
import {within} from '../../../engine/cut.js';
import {shade} from '../../../engine/palette.js';
import {bothSides, box, oval, symmetric} from '../../../engine/shapes.js';
import {crossShape, drape, jewels, patch} from '../cloth.js';
import {outfit} from '../options.js';
import {standingCollar} from './patterns.js';

const HEART = symmetric('0,-16! 20,-32 38,-12 24,20 0,42!');

const hood = (pen, {glass}) =>
  pen
    .glass(symmetric('0,30 32,10 44,-36! 84,-28 96,10 56,56 0,78'), glass, {cuts: ['0,20 0,90'], tone: 0.5, vary: 0.3})
    .lines(bothSides(['72,-16 62,24 16,58']), 4);

export const GARMENTS = {
  scapular: {
    body: (pen, cloth) => drape(pen, symmetric('0,32 34,22 66,4! 64,330 76,790! 0,794'), ['0,20 6,400 0,810'], cloth),
  },
  hood: {over: hood},
  cowl: {
    covers: 180,
    over(pen, cloth) {
      drape(pen, symmetric('0,20 56,-12! 128,22 168,104! 90,138 0,172'), ['-150,26 -80,94 0,124 80,94 150,26'], {
        ...cloth,
        tone: 0.25,
      });
      hood(pen, {glass: cloth.trim ?? cloth.glass});
    },
  },
  rosary: {
    body(pen, {glass}) {
      jewels(pen, '56,346 56,450 84,520 106,450 100,342', 19, 8, [glass]);
      patch(pen, crossShape(84, 550, 20, 1.5), glass);
    },
  },
  bands: {
    over(pen, {glass}) {
      standingCollar(pen, 'black');
      patch(pen, symmetric('0,14 26,8! 44,116! 0,118'), glass, ['0,0 0,130']);
    },
  },
  neckband: {over: (pen, {glass}) => standingCollar(pen, glass)},
  guimpe: {over: (pen, {glass}) => patch(pen, symmetric('0,-6 44,-24! 108,20! 96,100 0,142'), glass)},
  breastCross: {over: (pen, {glass}) => patch(pen, crossShape(0, 140, 50, 1.6), glass)},
  trinityCross: {
    over(pen) {
      patch(pen, box(-44, 138, 88, 24), 'blue');
      patch(pen, box(-12, 100, 24, 116), 'ruby');
    },
  },
  heartBadge: {
    over(pen, {glass, trim = 'white'}) {
      const badge = pen.at(28, 146);
      patch(badge, crossShape(0, -44, 18, 1.4), trim);
      patch(badge, HEART, trim);
      badge
        .at(0, 0, {scale: 0.68})
        .glass(HEART, glass, {lead: 2})
        .lines(['-20,-4 20,-4', '-14,12 14,12'], 7, shade(trim), 1);
    },
  },
  mercyShield: {
    over(pen) {
      const shield = symmetric('0,100 38,100! 36,166 0,204!');
      patch(pen, shield, 'gold').wash(
        [-28, -12, 4, 20].map(x => box(x, 140, 8, 70)),
        shade('ruby'),
      );
      patch(pen, within(shield, box(-50, 90, 100, 52)), 'ruby').wash(crossShape(0, 121, 16), shade('white'));
    },
  },
  roundBadge: {
    over: (pen, {glass, trim = 'ruby'}) =>
      patch(pen, oval(0, 190, 30), glass).wash(crossShape(0, 190, 20), shade(trim)),
  },
};

const shod = {feet: 'shoes'};
const veiled = hat => ({sex: 'female', hat, ...shod});

export const OUTFITS = {
  monk: outfit('brown umber', 'robe $1, belt $2 $2, cowl $1', 'wide $1'),
  benedictine: outfit('black', 'robe $1, belt umber, scapular $1, hood $1', 'flowing $1', shod),
  cistercian: outfit('white black', 'robe $1, scapular $2, belt brown, hood $2', 'wide $1', shod),
  carthusian: outfit('white', 'robe $1, belt $1, scapular cream, hood cream', 'flowing $1', shod),
  franciscan: outfit('brown', 'robe $1, cord cream, cowl $1', 'wide $1'),
  capuchin: outfit('chestnut', 'robe $1, cord cream, rosary tan, hood $1', 'wide $1'),
  conventual: outfit('black', 'robe $1, cord white, cowl $1', 'loose $1', shod),
  minim: outfit('umber', 'robe $1, scapular $1, cord $1, cowl $1, roundBadge gold', 'wide $1'),
  dominican: outfit(
    'white black',
    'robe $1, belt umber, scapular $1, rosary brown, cloak $2, cowl $2 $1',
    'wide $1',
    shod,
  ),
  dominicanBrother: outfit('white black', 'robe $1, belt umber, scapular $2, rosary brown, cowl $2', 'wide $1', shod),
  carmelite: outfit('brown cream', 'robe $1, belt umber, scapular $1, cloak $2, cowl $2', 'wide $1'),
  augustinian: outfit('black', 'robe $1, sash umber, cowl $1', 'flowing $1', shod),
  servite: outfit('black', 'cape $1, robe $1, belt umber, scapular $1, rosary tan, cowl $1', 'wide $1', shod),
  jesuit: outfit('black', 'cape $1, robe $1, sash $1, shirtCollar white, neckband $1', 'loose $1', shod),
  redemptorist: outfit('black', 'robe $1, sash $1, rosary tan, shirtCollar white', 'loose $1', shod),
  passionist: outfit('black', 'robe $1, belt umber steel, neckband $1, heartBadge black', 'loose $1'),
  trinitarian: outfit('white black', 'cape $2, robe $1, scapular $1, hood $1, trinityCross', 'wide $1'),
  mercedarian: outfit('cream', 'robe $1, belt umber, scapular $1, hood $1, mercyShield', 'wide $1', shod),
  camillian: outfit('black', 'cape $1, robe $1, sash $1, neckband white, breastCross ruby', 'loose $1', shod),
  deLaSalle: outfit('black', 'robe $1, cloak $1, bands white', 'loose $1', shod),
  hospitaller: outfit('black', 'robe $1, belt brown, scapular $1, hood $1', 'loose $1'),
  canon: outfit('black', 'cassock white, surplice white, mozzetta $1', 'wide white', shod),
  maronite: outfit('black', 'robe $1, belt umber steel, cowl $1', 'wide $1', {hat: 'hood $1'}),
  easternMonk: outfit('black ruby', 'robe $1, scapular $1 $2 crosses, cloak $1', 'wide $1', {
    hat: 'klobuk $1',
    ...shod,
  }),
  hermit: outfit('tan chestnut', 'robe $1 - fur, cord cream, cloak $2 - patches, hood $2', 'loose $1', {feet: 'bare'}),
  nun: outfit('black black', 'robe $1, belt umber, scapular $1, rosary tan', 'wide $1', veiled('nun $2')),
  benedictineNun: outfit('black', 'robe $1, scapular $1', 'flowing $1', veiled('nun $1 white')),
  cistercianNun: outfit('white black', 'robe $1, scapular $2, belt brown', 'flowing $1', veiled('nun $2')),
  abbess: outfit('black', 'robe $1, scapular $1, cloak $1, cross gold', 'flowing $1', veiled('nun black white')),
  poorClare: outfit('brown black', 'robe $1, cord cream', 'wide $1', {...veiled('nun $2'), feet: 'bare'}),
  dominicanNun: outfit(
    'white black black',
    'robe $1, scapular $1, rosary brown, cloak $2',
    'wide $1',
    veiled('nun $3 white'),
  ),
  carmeliteNun: outfit('brown cream black', 'robe $1, scapular $1, cloak $2', 'wide $1', veiled('nun $3')),
  augustinianNun: outfit('black', 'robe $1, sash umber', 'flowing $1', veiled('nun $1')),
  visitation: outfit('black', 'robe $1, guimpe white, cross steel', 'wide $1', veiled('bandeau $1')),
  bridgettine: outfit('grey black', 'robe $1, cloak $1', 'wide $1', {...veiled('nun $2'), crown: 'linenCrown white'}),
  annonciade: outfit('grey ruby white', 'robe $1, scapular $2, cloak $3, medal steel', 'wide $1', veiled('nun black')),
  tertiary: outfit('grey white', 'robe $1, cord cream', 'loose $1', veiled('nun $2')),
  daughterOfCharity: outfit(
    'night',
    'robe $1, apron blue, rosary tan, guimpe white, neckband white',
    'wide $1',
    veiled('cornette white'),
  ),
  missionaryOfCharity: outfit('white blue', 'robe $1, sari $1 $2', 'fitted $1', {
    ...veiled('sariVeil $1 $2'),
    feet: 'sandals',
  }),
  bonnetSister: outfit('black black', 'robe $1, shawl $2, medal steel', 'fitted $1 cream', veiled('bonnet $2')),
  frilledSister: outfit('black', 'robe $1, mozzetta $1, cross steel', 'loose $1', veiled('frilledVeil $1')),
  hoodedSister: outfit('black', 'robe $1, neckband white, cloak $1', 'loose $1', veiled('hood $1 white')),
  sister: outfit(
    'black black',
    'robe $1, belt $1 $1, neckband white, cross steel',
    'loose $1',
    veiled('shortVeil $2 white'),
  ),
};
