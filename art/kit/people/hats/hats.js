// Hats, caps, turbans and helmets, in face coordinates.
import {scallop} from '../../../engine/cut.js';
import {bothSides, oval, spokes, symmetric, taper} from '../../../engine/shapes.js';
import {braid, drape, jewels, pair, patch} from '../cloth.js';

const DOME = symmetric('0,-136 68,-112 92,-48! 0,-62');
const RIM = '-88,-52 0,-66 88,-52';

function brimmed(pen, {glass, trim = glass}, width, height) {
  patch(pen, oval(0, -84, width, 30), glass);
  patch(pen, symmetric(`0,${-height} 62,${10 - height}! 76,-90! 0,-80`), glass);
  patch(pen, taper('-75,-100 0,-90 75,-100', 20), trim);
}

function turban(pen, {glass, trim}) {
  const wraps = ['-110,-60 -10,-90 80,-150', '-110,-104 -30,-124 30,-170', '0,-62 -10,-90', '110,-66 30,-112'];
  drape(pen, symmetric('0,-164 74,-144 108,-84 86,-24! 54,-50 0,-66!'), wraps, {glass, tone: 0.35});
  if (trim) patch(pen, oval(2, -94, 14, 18), trim);
}

export const HATS = {
  brimmedHat: (pen, cloth) => brimmed(pen, cloth, 150, 160),
  topHat: (pen, cloth) => brimmed(pen, cloth, 118, 216),
  gat(pen, cloth) {
    pair(pen).forEach(side => jewels(side, '88,-60 90,50 56,140 0,176', 17, 6, ['tan', 'ruby']));
    brimmed(pen, cloth, 176, 204);
  },
  pilgrimHat(pen, {glass}) {
    patch(pen, symmetric('0,-160 70,-134 152,-52! 70,-54 0,-66'), glass);
    patch(pen, scallop('0,-82! -24,-112 0,-130 24,-112', 7), 'cream').lines(
      ['0,-84 0,-130', ...bothSides(['0,-84 18,-120'])],
      3,
    );
  },
  conicalHat: (pen, {glass}) =>
    patch(pen, symmetric('0,-186! 176,-50! 0,-58'), glass, bothSides(['0,-186 40,-50', '0,-186 110,-46'])),
  tudorCap(pen, {glass}) {
    patch(pen, symmetric('0,-110 90,-80 96,6! 76,-6! 66,-48 0,-62'), glass);
    patch(pen, symmetric('0,-144 80,-134 122,-92! 70,-70 0,-74'), glass);
  },
  flatCap(pen, {glass}) {
    patch(pen, '-92,-46! -98,-100 -20,-136 70,-120 104,-72! 0,-70', glass);
    patch(pen, '-56,-60! 20,-84 116,-58! 40,-50', glass);
  },
  stockingCap(pen, {glass}) {
    patch(pen, '88,-56! 60,-122 -20,-142 -104,-104 -138,10! -104,4 -86,-56!', glass, ['-50,-130 -88,-56']);
    braid(pen, RIM, glass, 26);
  },
  skullcap: (pen, {glass}) => patch(pen, DOME, glass),
  chineseCap(pen, {glass, trim = 'ruby'}) {
    patch(pen, oval(0, -144, 13), trim);
    patch(pen, DOME, glass, bothSides(['0,-138 30,-104 38,-56']));
    braid(pen, RIM, glass);
  },
  khanDong: (pen, {glass}) =>
    patch(
      pen,
      symmetric('0,-134 70,-124 102,-96! 88,-34! 50,-52 0,-70!'),
      glass,
      bothSides(['-6,-88 50,-76 100,-54', '-6,-110 56,-100 104,-76']),
    ),
  fez: (pen, {glass}) =>
    patch(pen, symmetric('0,-176 60,-170! 80,-66! 0,-74'), glass).lines(['0,-176 -44,-150 -56,-96'], 10),
  persianCap(pen, {glass, trim = 'gold'}) {
    patch(pen, '-90,-50! -80,-130 -20,-190 46,-190 68,-152! 46,-148! 78,-110 90,-50! 0,-64', glass, [
      '46,-148 0,-150 -30,-60',
    ]);
    braid(pen, RIM, trim);
  },
  turban,
  priestTurban(pen, {glass, trim = 'gold'}) {
    turban(pen, {glass});
    braid(pen, '-90,-50 0,-72 90,-50', 'blue', 14);
    patch(pen, taper('-48,-70 0,-76 52,-70', 34), trim).lines(['-30,-72 -12,-74', '-4,-75 12,-75', '20,-74 36,-72'], 7);
  },
  helmet(pen, {glass, trim = 'brown'}) {
    patch(pen, symmetric('0,-182! 62,-124 94,-50 96,34! 74,20! 68,-44! 0,-56'), glass, ['0,-190 0,-50']);
    braid(pen, RIM, trim);
  },
  romanHelmet(pen, {glass, trim = 'ruby'}) {
    patch(pen, symmetric('0,-214 70,-196 116,-142! 56,-100! 0,-110'), trim, spokes(0, -80, 20, 170, 26));
    pair(pen.at(2, 0)).forEach(side => patch(side, '68,-50! 94,-50! 94,30 64,84! 68,20', glass));
    patch(pen, DOME, glass);
    braid(pen, RIM, 'gold');
  },
};
