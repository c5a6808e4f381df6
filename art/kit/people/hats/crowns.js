// Crowns, wreaths and the hats of the clergy, in face coordinates.
import {grow, join, scallop} from '../../../engine/cut.js';
import {shade} from '../../../engine/palette.js';
import {along, bothSides, oval, petal, symmetric, taper} from '../../../engine/shapes.js';
import {braid, crossShape, jewels, pair, patch} from '../cloth.js';
import {points} from '../../shared/points.js';

const BROW_LINE = '-88,-66 0,-78 88,-66';
const GARLAND = '-96,-40 -60,-84 0,-98 60,-84 96,-40';

function circlet(pen, glass) {
  patch(pen, taper(BROW_LINE, 30), glass);
  jewels(pen, BROW_LINE, 35, 8.5);
}

export const CROWNS = {
  crown(pen, {glass = 'gold'}) {
    const trefoils = points('-98,-146 -52,-160 0,-172 52,-160 98,-146').flatMap(([x, y]) => [
      oval(x, y - 12, 11),
      oval(x - 11, y + 2, 10),
      oval(x + 11, y + 2, 10),
    ]);
    patch(pen, join(symmetric('0,-176! 26,-116! 52,-164! 70,-110! 100,-150! 88,-70! 0,-80'), ...trefoils), glass);
    circlet(pen, glass);
  },
  pointedCrown(pen, {glass = 'gold'}) {
    patch(
      pen,
      symmetric('0,-180! 26,-120! 54,-168! 68,-112! 104,-152! 88,-70! 0,-80'),
      glass,
      bothSides(['26,-122 24,-70', '68,-114 62,-66']),
    );
    circlet(pen, glass);
  },
  coronet(pen, {glass = 'gold'}) {
    patch(pen, symmetric('0,-140! 28,-102! 52,-126! 68,-96! 88,-112! 84,-70! 0,-80'), glass);
    points('-88,-116 -52,-130 0,-144 52,-130 88,-116').forEach(at => patch(pen, oval(...at, 9), 'white'));
    circlet(pen, glass);
  },
  diadem(pen, {glass = 'gold'}) {
    pair(pen).forEach(side => jewels(side, '90,-56 96,60', 19, 8, ['white']));
    patch(pen, scallop(taper('-76,-90 0,-104 76,-90', 22), 13), glass);
    circlet(pen, glass);
  },
  circlet: (pen, {glass = 'gold'}) => circlet(pen, glass),
  tallCrown(pen, {glass = 'gold', trim = 'ruby'}) {
    patch(pen, symmetric('0,-204 98,-194! 86,-60! 0,-70'), glass, bothSides(['18,-210 16,-60', '58,-210 50,-60']));
    braid(pen, '-90,-168 0,-178 90,-168', trim, 18);
    circlet(pen, glass);
  },
  laurel(pen, {glass = 'green'}) {
    for (const side of pair(pen)) {
      along('10,-88 60,-76 98,-34', 25).forEach(([x, y]) =>
        [-30, 12].forEach(rise => patch(side, petal(`${x + 14},${y + 6} ${x - 24},${y + rise}`, 20), glass)),
      );
    }
  },
  wreath(pen, {glass = 'rose', trim = glass}) {
    patch(pen, scallop(taper(GARLAND, 16), 11), 'green');
    along(GARLAND, 40).forEach((at, i) =>
      pen
        .glass(scallop(oval(...at, 11), 9), i % 2 ? trim : glass, {lead: 4, tone: 0.5})
        .dots([at], 6, shade('gold', -0.4)),
    );
  },
  thorns(pen, {glass = 'brown'}) {
    along(BROW_LINE, 24).forEach(([x, y], i) =>
      pen.glass(taper(`${x},${y} ${x + 8},${y + (i % 2 ? 26 : -34)}`, 10, 1), glass, {lead: 3}),
    );
    pair(pen).forEach(side => patch(side, taper('-92,-54 -56,-82 -16,-68 24,-88 60,-64 92,-70', 12), glass));
  },
  headband: (pen, {glass, trim = glass}) =>
    patch(pen, taper('-86,-48 0,-66 86,-48', 22), glass).dots(along('-86,-48 0,-66 86,-48', 20), 5, shade(trim, 0.6)),
  linenCrown(pen, {glass = 'white'}) {
    patch(
      pen,
      join(
        taper('-98,-62 0,-92 98,-62', 18),
        taper('0,-92 0,-138', 18),
        taper('-96,-64 -70,-112 0,-136 70,-112 96,-64', 14),
      ),
      glass,
    ).dots(points('0,-92 -90,-68 90,-68 0,-133'), 6, shade('ruby'));
  },
  mitre(pen, {glass, trim = 'gold'}) {
    const outline = symmetric('0,-236 60,-190 94,-128! 84,-54! 40,-62 0,-64');
    pen.glass(outline, trim);
    pen.glass(grow(outline, -12), glass, {lead: 4, cuts: ['0,-240 0,0'], vary: 0.3});
    patch(pen, crossShape(0, -152, 44, 1.5), trim);
    circlet(pen, trim);
  },
  easternMitre(pen, {glass = 'gold', trim = 'ruby'}) {
    patch(pen, crossShape(0, -214, 20, 1.4), 'gold');
    patch(pen, symmetric('0,-192 70,-182 108,-134 84,-66! 0,-76'), glass, bothSides(['10,-196 52,-140 44,-66']));
    jewels(pen, '-114,-126 0,-138 114,-126', 76, 17, [trim]);
    circlet(pen, 'gold');
  },
  tiara(pen, {glass = 'white', trim = 'gold'}) {
    patch(pen, crossShape(0, -244, 18, 1.4), trim);
    patch(pen, symmetric('0,-226 52,-200 84,-134 86,-62! 0,-72'), glass);
    ['-78,-122 0,-132 78,-122', '-58,-174 0,-182 58,-174'].forEach(line => braid(pen, line, trim, 22));
    circlet(pen, trim);
  },
  zucchetto: (pen, {glass}) =>
    patch(pen, '-72,-86! -46,-122 -4,-132 40,-122 64,-92! 0,-98', glass, ['-4,-134 -30,-90', '-4,-134 26,-90']),
  biretta(pen, {glass}) {
    patch(pen, scallop(oval(0, -168, 9), 8), glass);
    patch(pen, symmetric('0,-160 44,-170 62,-146! 92,-140! 82,-58! 0,-68'), glass, [
      '0,-170 0,-60',
      '-92,-140 0,-128 92,-140',
    ]);
  },
  camauro(pen, {glass = 'ruby'}) {
    patch(pen, symmetric('0,-134 70,-108 92,-36! 0,-66'), glass);
    patch(pen, scallop(taper('-86,-30 -54,-62 0,-72 54,-62 86,-30', 8), 9), 'white');
  },
};
