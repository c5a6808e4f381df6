// What clergy and servers wear, at the altar and away from it.
import {scallop, within} from '../../../engine/cut.js';
import {LEAD, shade} from '../../../engine/palette.js';
import {along, bothSides, symmetric, taper} from '../../../engine/shapes.js';
import {braid, buttons, crossShape, drape, edging, pair, patch} from '../cloth.js';
import {outfit} from '../options.js';
import {points} from '../../shared/points.js';
import {bodyCut, hemLine, shift, standingCollar} from './patterns.js';

function romanCollar(pen, {glass}) {
  standingCollar(pen, glass);
  pen.glass('-15,-3! 15,-3! 15,27! -15,27!', 'white', {lead: 3.5, tone: 1});
}

function stoleBand(pen, line, {glass, trim = 'gold'}, width = 40) {
  patch(pen, taper(line, width, width + 12), glass).wash(
    along(line, 190).map(at => crossShape(...at, width / 2.7)),
    shade(trim, 0.4),
  );
}

const yoke = (width, drop) =>
  symmetric(
    `0,${150 - width} 50,${122 - width} ${124 - width},2! 126,30! 88,112 ${width / 2},156! ${width / 2 - 1},340 ${width / 2 + 2},${drop}! 0,${drop}`,
  );

export const GARMENTS = {
  cassock: {
    long: true,
    body(pen, cloth) {
      const folds = bothSides(['80,-10 66,330 100,870']);
      buttons(drape(pen, bodyCut('high', 840), folds, cloth), '0,40 1,400 0,830', cloth.trim ?? cloth.glass);
      romanCollar(pen, cloth);
    },
  },
  romanCollar: {over: romanCollar},
  surplice: {
    body(pen, cloth) {
      const outline = bodyCut('square', 600, 16);
      drape(pen, outline, bothSides(['20,40 24,330 34,620', '60,40 76,330 104,620']), {...cloth, tone: 0.4});
      patch(pen, scallop(taper(hemLine(590, 8), 26), 12), cloth.glass).dots(
        along(hemLine(590, 8), 24),
        5,
        shade('steel', -1),
      );
    },
  },
  mozzetta: {
    covers: 220,
    over(pen, cloth) {
      const outline = symmetric('0,20 46,-10! 124,18 166,96 178,176! 96,204 0,212');
      buttons(
        drape(pen, outline, bothSides(['74,-10 104,100 110,220']), {...cloth, tone: 0.25}),
        '0,34 0,200',
        cloth.trim ?? cloth.glass,
        32,
      );
      edging(pen, outline, '-178,176 -96,204 0,212 96,204 178,176', cloth.trim, 20);
      standingCollar(pen, 'white');
    },
  },
  stole: {over: (pen, cloth) => pair(pen).forEach(side => stoleBand(side, '58,-6 52,120 46,330 52,640', cloth))},
  crossedStole: {body: (pen, {glass}) => pair(pen).forEach(side => braid(side, '76,22 10,180 -84,320', glass, 28))},
  deaconStole: {
    body: (pen, cloth) =>
      ['-96,380 -100,520 -104,690', '78,6 10,190 -112,400'].forEach(line => stoleBand(pen, line, cloth, 46)),
  },
  chasuble: {
    body(pen, cloth) {
      const outline = symmetric('0,30 30,20 48,-8! 110,22 144,96 168,330 156,540 90,680 0,730');
      drape(pen, outline, bothSides(['166,120 120,340 0,470', '190,330 110,520 0,600']), cloth);
      if (cloth.trim) {
        patch(pen, within(yoke(40, 740), outline), cloth.trim).wash(
          along('0,90 0,700', 96).map(at => crossShape(...at, 13)),
          shade(cloth.glass === 'white' ? 'ruby' : cloth.glass, -0.4),
        );
      }
      patch(pen, symmetric('0,14 28,2 42,-26! 62,-6! 38,32 0,46'), 'white');
    },
  },
  dalmatic: {
    body(pen, {trim = 'gold', ...cloth}) {
      shift('round', 700, 10)(pen, cloth);
      ['-60,150 0,154 60,150', '-68,540 0,544 68,540'].forEach(line => braid(pen, line, trim, 26));
      pair(pen).forEach(side => braid(side, '66,14 60,330 78,692', trim));
      standingCollar(pen, 'white');
    },
  },
  pallium: {
    over: (pen, {glass}) =>
      patch(pen, yoke(44, 520), glass).wash(
        points('-84,68 84,68 0,210 0,340 0,470').map(at => crossShape(...at, 15)),
        LEAD,
        0.9,
      ),
  },
  omophorion: {
    over(pen, {glass, trim = 'ruby'}) {
      const crosses = points('-82,62 82,62 0,230 0,400 0,570').map(at => crossShape(...at, 26));
      patch(pen, yoke(76, 660), glass, ['-40,156 50,46', '-50,620 50,620']).wash(crosses, shade(trim, -0.3));
    },
  },
};

const shod = hat => ({feet: 'shoes', ...(hat && {hat})});

export const OUTFITS = {
  cassock: outfit('black black', 'cassock $1, sash $2', 'fitted $1', shod()),
  clergyman: outfit('black', 'shirt $1, jacket $1, romanCollar $1', 'fitted $1', {legs: 'trousers $1', ...shod()}),
  priest: outfit('green gold', 'robe white, chasuble $1 $2', 'flowing $1 $2', shod()),
  surplice: outfit('violet gold', 'cassock black, surplice white, stole $1 $2', 'wide white', shod()),
  albAndStole: outfit('violet gold', 'robe white, cord cream, hood white, stole $1 $2', 'wide white', shod()),
  cope: outfit('cream gold', 'robe white, stole $2 ruby, cloak $1 $2 flowers', 'loose white', shod()),
  deacon: outfit('ruby gold', 'robe white, dalmatic $1 $2', 'wide $1 $2', shod()),
  deaconInAlb: outfit('green gold', 'robe white, deaconStole $1 $2', 'wide white', shod()),
  server: outfit('ruby', 'robe $1, neckband $1, surplice white', 'wide white', shod()),
  alb: outfit('white cream', 'robe $1, cord $2, hood $1, cross brown', 'wide $1', shod()),
  bishop: outfit(
    'ruby gold',
    'robe white, stole $2 $1, cloak $1 $2 flowers, cross gold',
    'loose white $2',
    shod('mitre white $2'),
  ),
  ancientBishop: outfit(
    'ruby gold',
    'robe white, chasuble $1 - flowers, pallium white',
    'wide $1 $2',
    shod('mitre $1 $2'),
  ),
  modernBishop: outfit(
    'black rose',
    'cassock $1 $2, sash $2, mozzetta $1 $2, cross gold',
    'fitted $1 $2',
    shod('zucchetto $2'),
  ),
  choirBishop: outfit(
    'violet',
    'cassock $1, surplice white, mozzetta $1, cross gold',
    'loose white $1',
    shod('zucchetto $1'),
  ),
  easternBishop: outfit(
    'wine gold',
    'robe cream gold, chasuble $1 - flowers, omophorion white $1',
    'wide $1 $2',
    shod('easternMitre $2 $1'),
  ),
  greekFather: outfit(
    'white black',
    'robe sky gold, chasuble $1 - crosses, omophorion light $2',
    'wide $1 gold',
    shod(),
  ),
  cardinal: outfit('ruby', 'cassock $1, surplice white, mozzetta $1, cross gold', 'loose white $1', shod('biretta $1')),
  pope: outfit('white', 'cassock $1, sash cream, mozzetta $1, cross gold', 'fitted $1', shod('zucchetto $1')),
  choirPope: outfit(
    'ruby',
    'cassock white, surplice white, mozzetta $1 white, stole wine',
    'loose white',
    shod('zucchetto white'),
  ),
  ancientPope: outfit(
    'ruby gold',
    'robe white, cloak $1 $2 flowers, pallium white',
    'loose white $2',
    shod('tiara white $2'),
  ),
  abbot: outfit('black', 'robe $1, scapular $1, cowl $1, cross gold', 'flowing $1', shod('zucchetto $1')),
};
