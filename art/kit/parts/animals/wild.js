// Giraffes, elephants, monkeys and dragons, facing right.
import {join, rod, scallop} from '../../../engine/cut.js';
import {LEAD, shade} from '../../../engine/palette.js';
import {along, oval, petal, star, taper} from '../../../engine/shapes.js';
import {ears, eyes, fourLegged, ringedEyes} from '../../shared/creatures.js';
import {BRIGHT, DEEP, FINE, paned, slab} from '../../shared/ornaments.js';
import {points} from '../../shared/points.js';
import {spaced} from '../../shared/scenery.js';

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

export function standingGiraffe(pen, {glass = 'gold'}) {
  pen.glass(join(rod('-78,-180 -98,-150 -98,-116', 8), petal('-98,-126 -100,-106 -96,-82', 18)), 'brown', FINE);
  pen.glass(rod('24,-226 58,-320 80,-410', 20), 'brown', FINE);
  [92, 110].forEach(x => pen.glass(rod(`${x + 4},-430 ${x},-464`, 11), 'brown', FINE));
  ears(pen, ['90,-424 68,-434 48,-450'], 22, glass);
  const coat = fourLegged(
    pen,
    '-86,-160 -58,-204 20,-226 62,-316 82,-408 100,-440 130,-436 158,-414 178,-398 172,-378 146,-378 118,-384! 102,-290 88,-180 50,-126 -50,-124',
    glass,
    {hind: -56, fore: 56, height: 150, width: 32, hoof: 'chestnut'},
  );
  points('-58,-172 -22,-190 -24,-152 14,-170 46,-204 56,-158 72,-244 74,-286 94,-320 92,-358 -56,-126').forEach(
    ([x, y]) => coat.wash(scallop(oval(x, y, 6, 5), 7), shade('orange', -1), 0.9),
  );
  eyes(coat.wash(oval(172, -390, 22), shade('cream')), [[124, -415]], 6.5)
    .features(['146,-392 158,-386 172,-388'])
    .dots([[167, -400]], 2.6);
}

export function standingElephant(pen, {glass = 'grey'}) {
  const toenails = x => spaced(3, 15, x + 24).map(u => [u, -4]);
  pen.glass(rod('-112,-150 -134,-120 -134,-80', 10), glass, FINE);
  [-72, 4].forEach(x => pen.glass(slab(x, -100, 46, 100), glass, DEEP));
  pen
    .glass(
      join(oval(-14, -138, 108, 80), slab(-112, -130, 48, 130), slab(34, -130, 48, 130)),
      glass,
      paned('-62,-60 -52,-140 -76,-220'),
    )
    .dots([-112, 34].flatMap(toenails), 7, shade('cream'));
  const head = pen.at(84, -180);
  eyes(
    head.glass(
      '-40,-40 10,-62 54,-40 74,-4 96,4 106,-22 102,-58! 128,-62! 134,-14 116,30 76,40 48,34! 20,54 -30,40',
      glass,
      BRIGHT,
    ),
    [[34, -16]],
    7,
  )
    .blush(oval(24, 12, 20), shade('rose', -0.4), 0.55)
    .lines(['108,-30 130,-28', '106,-6 126,4', '92,10 98,32']);
  head.glass('36,24! 58,44 90,50! 56,62 26,40!', 'cream', FINE);
  head
    .glass('-4,-42 -44,-62 -86,-36 -80,22 -44,60 -10,24', glass, BRIGHT)
    .wash(oval(-45, -6, 25, 38), shade('rose', 0.6), 0.75);
}

/** Sits on the origin with its tail hanging behind. */
export function petMonkey(pen, {glass = 'brown'}) {
  pen.glass(rod('30,-20 66,-6 76,50 58,104 26,104 22,76 40,70', 15), glass, BRIGHT);
  pen
    .glass('0,-132 38,-106 50,-40 30,-4 -30,-4 -50,-40 -38,-106', glass, BRIGHT)
    .wash(oval(0, -62, 24, 42), shade('tan', 1));
  for (const flip of [false, true]) {
    const side = pen.at(0, 0, {flip});
    side.glass(rod('30,-20 56,-50 48,-8', 26), glass, DEEP);
    side.glass(oval(52, 0, 19, 11), 'tan', FINE);
    side.glass(rod('34,-104 42,-70 18,-44', 19), glass, FINE);
    side.glass(oval(13, -40, 12), 'tan', FINE);
    side.glass(oval(54, -160, 20), glass, BRIGHT).wash(oval(57, -160, 11), shade('rose', 1));
  }
  const head = pen
    .glass(join(oval(0, -160, 50, 48), '-14,-200! -6,-222! 2,-208! 14,-220! 16,-200!'), glass, BRIGHT)
    .wash(join(oval(-17, -169, 21), oval(17, -169, 21), oval(0, -140, 33, 24)), shade('cream', -0.6));
  eyes(head, points('-16,-168 16,-168'), 7)
    .dots(points('-5,-150 5,-150'), 2.5, LEAD)
    .features(['-19,-139 0,-128 19,-139'], 4);
}
