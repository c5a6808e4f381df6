// Cloth and bedding, spinning, sewing and dyeing.
import {join, minus, rod, rods, scallop, within} from '../../../engine/cut.js';
import {shade} from '../../../engine/palette.js';
import {
  along,
  bothSides,
  box,
  oval,
  petal,
  polar,
  range,
  spokes,
  star,
  symmetric,
  taper,
} from '../../../engine/shapes.js';
import {BRIGHT, DEEP, FINE, beads, crosslet, hoop, paned, slab} from '../../shared/ornaments.js';
import {points} from '../../shared/points.js';
import {inTurn, spaced, uprights} from '../../shared/scenery.js';

/** Three folded lengths, listed from the bottom; the top one's fringed end hangs down the front. */
export function foldedCloths(pen, {glass = ['teal', 'gold', 'ruby']}) {
  glass.forEach((dye, i) => {
    const y = 44 - i * 44;
    pen
      .glass(rod(`-84,${y} 0,${y + 2} 84,${y}`, 46), dye, BRIGHT)
      .lines(
        spaced(8, 25).map(x => `${x},${y - 24} ${x},${y + 24}`),
        5,
        shade('cream'),
        0.6,
      )
      .features([`-80,${y} 0,${y + 3} 106,${y}`], 3);
  });
  pen.glass(
    rods(
      spaced(5, 16, 34).map(x => `${x},10 ${x},42`),
      11,
    ),
    'gold',
    {lead: 2.5},
  );
  pen
    .glass('-8,-69! 68,-69! 74,-40 72,18! -4,18! -2,-40', glass.at(-1), BRIGHT)
    .wash(star(35, -26, 27, 12, 8), shade('gold'));
}

/** A length of cloth held up by its corners, at x -150 and 150. */
export function unfurledPurple(pen, {glass = 'violet', trim = 'gold'}) {
  const cloth = '-150,-8! 0,44 150,-8! 184,110 196,226! 130,222 70,246 0,234 -70,248 -130,222 -196,228! -184,110';
  const border = '-200,196 -130,190 -70,214 0,202 70,212 130,190 200,194';
  pen.glass(cloth, glass, {
    cuts: ['-156,-14 0,96 156,-14', '-152,-14 -80,112 0,152 80,112 152,-14', '-150,-14 -130,260', '150,-14 130,260'],
    tone: 0.15,
  });
  pen.glass(within(rod(border, 24), cloth), trim, FINE).dots(along(border, 22), 5, shade(glass, -0.5));
}

export function murexShell(pen, {glass = 'cream', lip = 'rose'}) {
  pen
    .glass(
      '0,-104! 20,-76! 40,-78! 36,-54! 74,-60! 58,-26! 86,-10! 56,12 22,56 8,112! -8,110! -20,54 -54,12! -86,-4! -58,-24! -76,-56! -36,-52! -40,-76! -18,-76!',
      glass,
      paned('-40,-80 0,-70 40,-82', '-60,-58 0,-42 60,-60'),
    )
    .lines(['-54,-20 -30,-12 -4,-14', '-48,10 -26,16 -4,14', '-28,38 -14,42 0,40'], 7, shade('orange'));
  pen
    .at(24, 8, {turn: 20})
    .glass(oval(0, 0, 24, 40), lip, BRIGHT)
    .wash(oval(0, 0, 12, 27), shade('violet'));
}

export function millSpool(pen, {glass = 'ruby'}) {
  const winding = y => `-70,${y} 0,${y + 12} 70,${y - 6}`;
  pen.glass(rod('56,-120 96,-104 104,-66 86,-38 104,-8', 9), glass, FINE);
  pen.glass(oval(0, -24, 78, 24), 'tan', BRIGHT);
  pen.glass(symmetric('0,-180 56,-180! 62,-106 56,-36! 0,-22'), glass, paned(...[-132, -98, -64].map(winding))).lines(
    range(4).map(i => winding(i * 34 - 149)),
    4,
    shade('cream'),
    0.7,
  );
  pen.glass(oval(0, -184, 78, 24), 'tan', BRIGHT).wash(oval(0, -186, 18, 7));
}

export function spinningWheel(pen, {glass = 'brown', thread = 'white'}) {
  pen.glass(rods(['-84,-50 -104,-8', '90,-50 110,-8', '-96,-56 -96,-190'], 18), glass, DEEP);
  pen.glass(rods(['-96,-176 8,-256', '-96,-166 8,-88'], 7), thread, {lead: 2.5, tone: 1});
  pen.glass(rods(spokes(40, -172, 0, 80, 8, 0.5), 11), 'tan', FINE);
  pen.glass(hoop(40, -172, 94, 22), glass, paned(...spokes(40, -172, 60, 100, 8)));
  pen.glass(rod('40,-172 40,-56', 17), glass, DEEP);
  beads(pen, [[40, -172]], 17, 'gold');
  pen.glass(slab(-122, -66, 244, 26), glass, BRIGHT);
  pen.glass(rod('-96,-190 -96,-312', 10), 'tan', FINE);
  pen.glass(petal('-96,-166 -96,-230 -96,-298', 58), thread, FINE).lines(
    spaced(6, 17, -232).map(y => `-126,${y + 8} -66,${y - 8}`),
    3,
    shade('steel', -0.8),
  );
}

/** A bolster with a strip of lace pinned to it and bobbins hanging below. */
export function lacePillow(pen, {glass = 'ruby'}) {
  const eyelet = shade(glass, -0.5);
  pen.glass(slab(-140, -110, 280, 190, 56), glass, paned(...uprights([-104, 104])));
  const lace = pen.glass(join(scallop('-44,-114! 44,-114! 44,-14! -44,-14!', 13), box(-44, -114, 88, 100)), 'white', {
    lead: 3.5,
    tone: 1,
  });
  for (const y of [-90, -40]) {
    lace.dots(
      range(6).map(i => polar(0, y, 15, i * 60)),
      5.5,
      eyelet,
    );
    lace.dots([[0, y]], 4, eyelet);
  }
  for (const x of [-41, 41]) lace.dots(along(`${x},-120 ${x},-6`, 19), 5, eyelet);
  for (const x of spaced(5, 17)) {
    const bobbin = pen.at(x, -4, {turn: -x});
    bobbin.glass(rod('0,0 0,56', 6), 'white', {lead: 1.5, tone: 1});
    bobbin.glass(join(rod('0,50 0,100', 13), oval(0, 112, 14, 27)), 'tan', FINE);
    bobbin.glass(slab(-10, 56, 20, 24, 4), 'white', {lead: 3, tone: 1});
  }
  beads(pen, points('-34,-4 0,-2 34,-4'), 7, 'gold', 'sky');
}

/** Its thread trails down and to the right, towards the cloth. */
export function tentNeedle(pen, {glass = 'gold'}) {
  pen.glass(minus(join(taper('0,-110 0,86', 17, 4), oval(0, -128, 17, 36)), oval(0, -130, 6, 19)), 'white', FINE);
  pen.glass(rod('0,-130 50,-150 84,-90 96,-10 150,20 240,-10', 10), glass, {lead: 3, tone: 0.7});
}

/** A curtain with its rings and tassels still on, held by the middle of its top edge. */
export function ringedCurtain(pen, {glass = 'violet', trim = 'gold'}) {
  const hem = '-116,222 -60,238 0,226 60,240 116,222';
  for (const [x, y] of points('-72,4 -26,-14 26,-14 72,4'))
    pen.glass(hoop(x, y - 10, 21, 11), trim, {lead: 3, tone: 0.5});
  for (const [x, y] of points('-106,226 -54,238 0,228 54,240 106,226'))
    pen.at(x, y).glass('0,0! 12,20 16,48! -16,48! -12,20', trim, FINE).lines(['-5,26 -6,46', '5,26 6,46'], 2.5);
  const cloth = pen.glass(
    '0,-10 88,12! 102,120 120,222! 60,240 0,226 -60,238 -120,222! -102,120 -88,12!',
    glass,
    paned('-42,-20 -50,120 -62,250', '0,-20 0,250', '42,-20 50,120 62,250'),
  );
  for (const [x, y] of points('-72,80 -24,120 24,80 76,120 -82,170 28,170'))
    cloth.wash(star(x, y, 17, 7, 4), shade(trim));
  pen.glass(rod(hem, 20), trim, FINE);
}

export function tasselledBolster(pen, {glass = 'orange', trim = 'gold'}) {
  beads(pen, points('0,-164 0,164'), 18, trim);
  pen
    .glass(
      slab(-76, -154, 152, 308, 64),
      (x, y) => (Math.abs(Math.abs(y) - 88) < 14 ? trim : glass),
      paned(...[-104, -80, 72, 96].map(y => `-90,${y} 0,${y + 10} 90,${y}`)),
    )
    .wash(star(0, 0, 44, 20, 8), shade(trim));
}

/** A striped blanket over the legs of someone sitting up on a low bed, whose feet are to the right. */
export function wovenCoverlet(pen, {glass = ['ruby', 'gold', 'teal', 'gold']}) {
  pen
    .glass(slab(-260, -74, 520, 74), 'brown', paned(...uprights(spaced(3, 130))))
    .dots(along('-250,-26 250,-26', 32), 6, shade('tan'));
  const cloth = pen.glass(
    '-246,-56! -244,-150 -190,-204 -60,-206 60,-214 180,-170 240,-130 250,-56! 0,-48',
    x => inTurn(glass, Math.round(x / 52)),
    {
      cuts: spaced(10, 52).map(x => `${x + 14},-230 ${x - 6},-140 ${x},-40`),
      tone: 0.2,
      vary: 0.3,
    },
  );
  spaced(5, 104).forEach(x => [-160, -96].forEach(y => cloth.wash(star(x - 4, y, 17, 8, 4), shade('cream'))));
}

/** As wide as the window. The origin is the middle of its far edge. */
export function wovenMat(pen, {glass = 'violet'}) {
  const lattice = spaced(8, 150).flatMap(x => [-200, 200].map(slant => `${x},-2 ${x + slant},242`));
  pen.glass(box(-400, 0, 800, 240), glass, {cuts: lattice, tone: -0.2, vary: 0.45, lead: 4.5});
}

/** A cloth gathered and tied round something precious. */
export function tiedLinenBundle(pen, {glass = 'white', trim = 'ruby'}) {
  pen.glass(symmetric('0,-108! 20,-90! 54,-102! 24,-56! 0,-56'), glass, paned(...bothSides(['8,-50 21,-96'])));
  pen
    .glass(symmetric('0,-62 24,-60! 76,-12 80,50 44,80 0,84'), glass, paned(...bothSides(['14,-66 54,0 48,90'])))
    .dots(along('-70,50 0,70 70,50', 16), 4, shade('gold', -0.5));
  pen.glass(rod('-26,-58 26,-58', 14), 'gold', FINE);
  crosslet(pen, 0, 4, 0.92, trim);
}

/** Hangs from the origin. */
export function hemmedHandkerchief(pen, {glass = 'white', trim = 'blue'}) {
  pen.glass(scallop('0,40! 60,118! 6,176! -58,124!', 9), 'sky', FINE);
  pen
    .glass(
      '-16,-30! 0,-14! 20,-30! 14,10 62,116! 6,170! -60,122! -14,10',
      glass,
      paned('0,-20 -8,70 -28,160', '2,-20 16,70 36,150'),
    )
    .dots(along('-48,114 6,154! 52,108', 14), 4, shade(trim));
}
