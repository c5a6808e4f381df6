// Veils, hoods and headcloths, in face coordinates.
import {minus, rod, scallop, within} from '../../../engine/cut.js';
import {shade} from '../../../engine/palette.js';
import {along, bothSides, box, oval, range, spokes, symmetric} from '../../../engine/shapes.js';
import {braid, drape, edging, pair, patch} from '../cloth.js';

const HOOD = '-122,70 -112,-24 -80,-104 0,-134 78,-104 112,-24 122,70';
const BROW = '85,10 66,-52 6,-84 -58,-56 -84,10';
const VEIL_EDGE = `116,166 88,100 ${BROW} -88,100 -116,166`;
const VEIL = `${HOOD} 166,206! ${VEIL_EDGE} -166,206!`;
const VEIL_FOLDS = bothSides(['20,-140 84,-72 106,60 150,200']);
const MANTLE_EDGE = `214,900! 160,880 104,810! 104,600 122,420 116,280 84,140 ${BROW} -84,140 -116,280 -122,420 -104,600 -104,810! -160,880 -214,900!`;
const FACE_OPENING = '-62,-44! 4,-54 70,-44! 77,0 74,42 54,80 10,101 -36,86 -65,48 -72,0';
const BRIM = '-50,84 -82,30 -82,-40 -48,-84 4,-96 56,-82 86,-38 86,30 62,82';

const lining =
  length =>
  (pen, {glass}) =>
    pen.glass(
      symmetric(`0,-120 96,-60 122,90 ${110 + length / 6},${length * 0.7} ${110 + length / 5},${length}! 0,${length}`),
      glass,
      {tone: -0.6},
    );

function veil(pen, cloth) {
  drape(pen, VEIL, cloth.motif || cloth.trim ? [] : VEIL_FOLDS, {...cloth, tone: 0.2});
  edging(pen, VEIL, `166,206 ${VEIL_EDGE} -166,206`, cloth.trim, 13);
}

function wimple(pen) {
  const outline = minus('0,-110 84,-50 96,60 104,134! 66,174 10,188 -44,180 -94,144! -92,60 -84,-50', FACE_OPENING);
  patch(pen, outline, 'white', ['-60,-44 -96,-30', '68,-44 96,-32']).lines(
    ['-66,126 10,164 82,120', '-62,94 10,132 74,90'],
    4,
    shade('steel', -1),
    0.6,
  );
}

const cap = (pen, glass) =>
  patch(pen, minus('0,-120 76,-88 96,-10 84,60! -84,60! -96,-10 -76,-88', FACE_OPENING, box(-60, 30, 124, 80)), glass);
const frill = (pen, glass) =>
  pen
    .glass(scallop(rod(BRIM, 8), 11), glass, {lead: 5, tone: 0.9})
    .lines(spokes(0, 0, 70, 130, 30), 5, shade(glass, -1));

function ribbons(pen, glass) {
  for (const side of pair(pen.at(8, 116)))
    ['0,0! 34,56! 16,52! 8,66!', '0,0! 36,-16 52,0 38,20'].forEach(shape => patch(side, shape, glass));
  patch(pen, oval(8, 116, 10), glass);
}

function egyptianCloth(pen, {glass, trim}, striped) {
  const outline = minus(
    symmetric('0,-134 78,-112 122,-30 150,84! 104,124! 96,220! 54,220! 56,110! 0,110'),
    FACE_OPENING,
    box(-54, 60, 110, 200),
  );
  const cloth = pen.glass(outline, glass, {
    cuts: bothSides(['70,-44 84,-110', '60,104 104,124']),
    tone: 0.3,
    vary: 0.2,
  });
  if (striped)
    cloth.wash(
      range(11).map(i => box(-160, i * 32 - 124, 320, 15)),
      shade(trim),
    );
  braid(pen, '-68,-48 4,-60 72,-48', striped ? glass : trim, 18);
}

const veiled = {hidesHair: true, back: lining(380), soft: veil};

export const VEILS = {
  /** Our Lady's mantle: one piece from the crown of the head to the hem. */
  mantle: {
    covers: 900,
    back: (pen, {glass}) => pen.glass(symmetric('0,-120 90,-60 150,300 160,560 176,860! 0,860'), glass, {tone: -1}),
    soft(pen, cloth) {
      const folds = bothSides(['100,20 128,160 166,330 160,600 164,900']);
      const outline = `-208,680 -200,400 -170,190 ${HOOD} 170,190 200,400 208,680 ${MANTLE_EDGE}`;
      drape(pen, outline, cloth.motif ? [] : folds, {...cloth, tone: 0.15});
      braid(pen, MANTLE_EDGE, cloth.trim, 17);
    },
  },
  veil: {back: lining(340), soft: veil},
  nun: {...veiled, firm: wimple},
  bandeau: {
    ...veiled,
    firm(pen, {glass}) {
      wimple(pen);
      patch(pen, '-76,-36! 4,-50 80,-36! 60,-90 -56,-90', glass);
    },
  },
  shortVeil: {
    back: lining(240),
    firm: pen => braid(pen, '-78,-10 -56,-58 6,-78 62,-56 80,-10', 'white', 28),
    soft: (pen, {glass}) => veil(pen.at(0, -6), {glass}),
  },
  frilledVeil: {
    ...veiled,
    firm: wimple,
    soft(pen, cloth) {
      veil(pen, cloth);
      frill(pen, 'white');
    },
  },
  sariVeil: {
    ...veiled,
    firm: pen => cap(pen, 'white'),
    soft(pen, {glass, trim = 'blue'}) {
      const edge = `166,206 ${VEIL_EDGE} -166,206`;
      drape(pen, VEIL, [], {glass, tone: 0.4})
        .wash(rod(edge, 32), shade(trim))
        .wash(minus(rod(edge, 56), rod(edge, 44)), shade(trim));
    },
  },
  cornette: {
    hidesHair: true,
    firm(pen, {glass}) {
      cap(pen, glass);
      for (const side of pair(pen.at(4, 0)))
        patch(side, '0,-62! 0,-128! 90,-150 226,-196! 196,-84 112,-6! 74,-54', glass, ['0,-70 110,-92 226,-196']);
    },
  },
  bonnet: {
    hidesHair: true,
    back: (pen, {glass}) =>
      pen.glass('0,-130 78,-100 106,-20 90,62 40,112 -40,112 -92,62 -108,-20 -80,-100', glass, {
        cuts: spokes(0, 0, 20, 170, 9),
      }),
    firm(pen, {glass, trim = glass}) {
      pen.glass('-76,-20! -50,-80 4,-96 56,-80 78,-20! 50,-56 10,-70! -40,-54', 'umber', {lead: 3, tone: -0.5});
      frill(pen, trim);
      ribbons(pen, glass);
    },
  },
  coif: {
    firm: (pen, {glass}) =>
      patch(pen, `-92,44! -104,-30 -74,-104 0,-130 74,-104 104,-30 92,44! ${BROW}`, glass, [
        '-100,20 -76,-70 4,-104 80,-68 100,20',
      ]),
  },
  kerchief: {
    firm(pen, cloth) {
      drape(
        pen,
        minus('0,-132 78,-102 104,-20 88,66 10,120 -84,66 -104,-20 -78,-102', `${BROW} -62,62 8,104 64,66`),
        [],
        {...cloth, tone: 0.3},
      );
      ribbons(pen, cloth.glass);
    },
  },
  hood: {
    hidesHair: true,
    back: (pen, {glass}) => pen.glass(oval(0, 10, 104, 130), glass, {tone: -1}),
    firm: (pen, {trim}) => trim && cap(pen, trim),
    soft: (pen, {glass}) =>
      drape(
        pen,
        '0,-160! 84,-104 120,0 116,96 70,150! 86,60 76,-30 6,-72 -72,-30 -86,60 -66,150! -116,96 -120,0 -84,-104',
        ['0,-160 6,-60'],
        {glass, tone: 0.3},
      ),
  },
  klobuk: {
    back: lining(300),
    soft(pen, cloth) {
      pair(pen).forEach(side => drape(side, '88,-176! 112,-40 124,80 160,200! 108,160 84,60 74,-50!', [], cloth));
      drape(pen, symmetric('0,-186 90,-176! 82,-46! 0,-58'), [], {...cloth, tone: 0.3});
    },
  },
  headcloth: {
    hidesHair: true,
    back: lining(240),
    soft(pen, {glass, trim = 'brown', motif}) {
      drape(
        pen,
        `${HOOD} 150,190! 104,166 84,90 78,0 66,-44! 4,-56 -62,-44! -76,0 -84,90 -104,166 -150,190!`,
        bothSides(['80,-70 102,60 126,190']),
        {glass, trim, motif, tone: 0.3},
      );
      const band = '-94,-62 0,-86 94,-62';
      patch(pen, rod(band, 20), trim).lines(
        along(band, 18).map(([x, y]) => `${x - 5},${y + 9} ${x + 5},${y - 9}`),
        3,
      );
    },
  },
  prayerShawl: {
    back: lining(300),
    soft: (pen, {glass, trim = 'blue'}) =>
      drape(pen, VEIL, [], {glass, tone: 0.3}).wash(
        [-112, 70, 100, 130].map(y => box(-180, y, 360, 14)),
        shade(trim),
      ),
  },
  egyptianCloth: {hidesHair: true, back: lining(130), firm: egyptianCloth},
  nemes: {
    hidesHair: true,
    back: lining(130),
    firm(pen, {glass, trim = 'blue'}) {
      egyptianCloth(pen, {glass, trim}, true);
      patch(pen.at(6, 0), symmetric('0,-128 17,-108 7,-78 0,-54'), 'ruby');
    },
  },
  frenchHood: {
    back: lining(260),
    firm(pen, {glass, trim = 'gold'}) {
      const crescent = minus(oval(0, -40, 112, 112), oval(2, 10, 90, 104));
      patch(pen, within(crescent, box(-130, -170, 260, 190)), glass).dots(
        along('-100,-20 -76,-104 0,-138 76,-104 100,-20', 20),
        6,
        shade('white', 1),
      );
      braid(pen, '-88,12 -68,-60 2,-94 72,-60 92,12', trim, 15);
    },
  },
};
