// Great beasts, the serpent and the dragon, facing right.
import {join, rod, rods, scallop, soften} from '../../../engine/cut.js';
import {shade} from '../../../engine/palette.js';
import {along, bothSides, oval, petal, range, ribbon, star, symmetric, taper} from '../../../engine/shapes.js';
import {eyes, fourLegged, raisedWing, ringedEyes} from '../../shared/creatures.js';
import {BRIGHT, DEEP, FINE, hoop, paned, points} from '../../shared/ornaments.js';

export function giraffe(pen, {glass = 'gold'}) {
  pen.glass(taper('-34,0 -22,-130 -8,-236', 22, 16), 'brown', {lead: 4});
  [0, 18].forEach(x => pen.glass(rod(`${x + 4},-256 ${x},-288`, 11), 'brown', {lead: 4}));
  pen.glass(petal('0,-250 -22,-260 -42,-276', 22), glass, {lead: 4.5});
  const hide = pen.glass(
    '-34,20! -20,-120 -8,-232 8,-264 38,-260 66,-238 86,-222 80,-202 54,-202 30,-208! 30,-110 44,20!',
    glass,
    {lead: 6, tone: 0.3},
  );
  range(8).forEach(i =>
    hide.wash(scallop(oval((i % 2 ? 20 : -4) + i, -4 - i * 27, 6, 5), 8 - i * 0.3), shade('orange', -1), 0.9),
  );
  eyes(hide.wash(oval(80, -214, 22), shade('cream')), [[32, -240]], 6)
    .lines(['54,-216 66,-210 80,-212'], 2.8)
    .dots([[75, -223]], 2.4);
}

export function elephant(pen, {glass = 'grey'}) {
  pen.glass(oval(-44, 56, 78, 80), glass, {tone: -0.2});
  const head = pen.glass(
    '-40,-40 10,-62 54,-40 74,-4 96,4 106,-22 102,-58! 128,-62! 134,-14 116,30 76,40 48,34! 20,54 -30,40',
    glass,
    {tone: 0.5, lead: 6},
  );
  eyes(head, [[34, -16]], 6.5)
    .blush(oval(24, 12, 20), shade('rose', -0.4), 0.55)
    .lines(['108,-30 120,-32 130,-28', '106,-6 116,-4 126,4', '92,10 96,20 98,32', '26,26 38,32 50,30'], 2.6);
  pen
    .glass('-4,-42 -44,-66 -84,-40 -80,16 -44,54 -10,24', glass, {lead: 6, tone: 0.2})
    .wash('-20,-30 -46,-48 -70,-30 -66,10 -44,32 -24,12', shade('rose', 0.6), 0.75);
}

function lionHead(pen, glass) {
  range(12).forEach(i =>
    pen
      .at(0, 0, {turn: i * 30})
      .glass('-18,-34! -22,-64 4,-88! 22,-62 18,-34!', glass, {lead: 5, tone: i % 2 ? -0.8 : 0}),
  );
  [-36, 36].forEach(x => pen.glass(oval(x, -38, 15), 'gold', {lead: 4.5}).dots([[x, -38]], 7, shade('brown')));
  const head = pen
    .glass(symmetric('0,-48 34,-38 48,-2 32,38 0,54'), 'gold', {lead: 5, tone: 0.4})
    .wash(oval(0, 28, 25, 21), shade('cream'));
  eyes(
    head,
    [
      [-19, -8],
      [19, -8],
    ],
    6,
  )
    .wash('-11,11! 11,11! 0,24!')
    .lines(bothSides(['0,22 7,33 19,29', '10,-20 20,-24 30,-18']), 3);
}

export function lion(pen, {glass = 'orange'}) {
  pen.glass(oval(0, 96, 58, 70), 'gold', {tone: -0.4});
  lionHead(pen, glass);
}

function lionTail(pen, glass) {
  pen.glass(rod('0,0 -36,-8 -48,-50 -42,-80', 13), 'gold', FINE);
  pen.glass(petal('-44,-66 -42,-92 -26,-118', 30), glass, DEEP);
}

/** `winged` names the glass of an evangelist's wing. */
export function standingLion(pen, {glass = 'orange', winged}) {
  lionTail(pen.at(-114, -140), glass);
  fourLegged(pen, '-126,-126 -92,-170 0,-166 80,-180 114,-130 80,-72 0,-74 -80,-84', 'gold', {
    hind: -88,
    fore: 78,
    height: 106,
    width: 52,
  });
  if (winged) raisedWing(pen.at(10, -140), winged);
  lionHead(pen.at(96, -178, {scale: 1.1}), glass);
}

export function lyingLion(pen, {glass = 'orange'}) {
  lionTail(pen.at(-122, -30), glass);
  pen.glass('-134,-40 -96,-98 0,-98 80,-110 116,-50 90,-4! -110,-4!', 'gold', {lead: 6});
  pen
    .glass(soften(join(oval(-84, -48, 50, 46), rod('-90,-15 -20,-15', 30)), 6), 'gold', BRIGHT)
    .lines(['-18,-16 -16,0', '-30,-16 -28,0']);
  [60, 0].forEach(x =>
    pen.at(x, 0).glass(rod('40,-18 112,-17', 34), 'gold', BRIGHT).lines(['114,-18 116,0', '102,-18 104,0']),
  );
  lionHead(pen.at(80, -118, {scale: 1.05, turn: 5}), glass);
}

export function jaguar(pen, {glass = 'gold'}) {
  const tail = '-104,-124 -150,-110 -176,-134 -170,-170';
  pen.glass(rod(tail, 18), glass, FINE).dots(along(tail, 22), 5);
  const coat = fourLegged(pen, '-116,-108 -84,-146 0,-140 76,-152 106,-112 76,-62 0,-64 -76,-72', glass, {
    hind: -82,
    fore: 72,
    height: 92,
    width: 46,
  });
  [...along('-100,-124 70,-124', 32), ...along('-108,-92 96,-88', 34), ...points('-88,-48 74,-46')].forEach(([x, y]) =>
    coat.wash(hoop(x, y, 10, 5)),
  );
  const head = pen.at(104, -146);
  [-36, 36].forEach(x => head.glass(oval(x, -36, 16), glass, FINE).dots([[x, -36]], 7));
  eyes(
    head.glass(oval(0, 0, 50, 45), glass, BRIGHT).wash(oval(0, 24, 26, 20), shade('cream')),
    points('-19,-8 19,-8'),
    6.5,
  )
    .wash(points('-10,9 10,9 0,21'))
    .lines(bothSides(['0,20 7,30 18,26']))
    .dots(points('-12,-30 12,-30 0,-22 -38,6 38,6'), 4);
}

export function serpent(pen, {glass = 'green'}) {
  const spine = '-150,-40 -110,-20 -70,-70 -30,-66 0,-22 60,-26 72,-84 40,-140 62,-186';
  pen.glass(rods(['116,-184 144,-180 156,-190', '144,-180 154,-168'], 6), 'ruby', {lead: 3});
  pen
    .glass(
      ribbon(spine, t => 6 + 34 * Math.min(1, t * 2.6)),
      glass,
      paned('-50,-110 -50,-40', '30,-50 30,10', '30,-90 110,-100'),
    )
    .dots(along(spine, 26), 7, shade('gold'));
  ringedEyes(pen.glass('40,-190 68,-216 106,-206 124,-184 100,-166 58,-164', glass, BRIGHT), [[86, -196]]).features([
    '82,-178 100,-176 120,-183',
  ]);
}

export function dragon(pen, {glass = 'green', wing = 'orange'}) {
  pen.glass(points('-176,-166 -142,-122 -192,-114'), wing, FINE);
  pen.glass(taper('-56,-76 -120,-56 -160,-80 -168,-124', 50, 12), glass, paned('-116,-90 -124,-20'));
  along('-70,-116 -20,-132 30,-140 46,-196 80,-236', 32).forEach(([x, y]) =>
    pen.glass(star(x, y, 24, 12, 4), wing, FINE),
  );
  const hide = fourLegged(
    pen,
    '-82,-80 -46,-126 22,-128 48,-176 70,-222 110,-226 134,-204 170,-196 172,-164 130,-152 102,-152! 92,-90 50,-42 -40,-40',
    glass,
    {hind: -48, fore: 52, height: 64, width: 40},
  );
  ringedEyes(hide.lines(['100,-150 86,-94 50,-52'], 24, shade('light'), 1), [[106, -198]], 8)
    .dots([[160, -186]], 4)
    .features(['112,-174 134,-166 164,-170'], 4)
    .dots(points('-52,-84 -34,-68 -6,-72'), 6, shade('lime', 1));
  pen.glass(
    '14,-104! 10,-170 -22,-226! -58,-192 -104,-180! -78,-158 -76,-132! -46,-126 -30,-102!',
    wing,
    paned('-20,-228 -78,-128', '-20,-228 -30,-98'),
  );
}
