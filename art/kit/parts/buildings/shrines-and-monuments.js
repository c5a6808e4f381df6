// Shrines of Our Lady, and great statues.
import {join, rod, scallop} from '../../../engine/cut.js';
import {shade} from '../../../engine/palette.js';
import {along, bothSides, box, oval, petal, polar, spokes, symmetric, taper} from '../../../engine/shapes.js';
import {BRIGHT, FINE, beads, crosslet, paned, slab} from '../../shared/ornaments.js';
import {points} from '../../shared/points.js';
import {masonry, openings, staggered} from '../../shared/scenery.js';

/** The rock face at Lourdes, with its hollow centred on the origin. */
export function rockyNiche(pen, {glass = 'grey', inside = 'night'}) {
  pen.glass(
    '-250,560! -262,300! -226,170! -256,20! -232,-150! -176,-300! -70,-410! 120,-450! 340,-400! 340,560!',
    glass,
    {
      tone: -0.2,
      cuts: [
        '-270,20 -120,50',
        '-240,-154 -100,-110',
        '-184,-308 -80,-220',
        '-74,-420 -20,-300',
        '130,-460 70,-290',
        '110,-220 220,-270! 350,-240',
        '150,-80 240,-110! 350,-60',
        '150,70 226,50! 350,110',
        '130,220 236,210! 350,270',
        '220,-270 240,-110! 226,50! 236,210! 190,390! 230,570',
        '-234,168 -110,200',
        '-270,300 -130,350! 20,410! 190,390! 350,430',
        '-90,290 -130,350! -160,570',
        '10,320 20,410! -10,570',
      ],
    },
  );
  pen.glass('0,-338 112,-284 176,-110 180,130 136,312 0,346 -136,312 -182,120 -172,-110 -108,-280', inside, {
    cuts: spokes(0, -170, 0, 560, 18),
    vary: 0.5,
    lead: 9,
  });
}

/** The pillar of Zaragoza in its cone of cloth, with the origin on top. */
export function mantledPillar(pen, {glass = 'white', stone = 'rose'}) {
  pen
    .glass(box(-84, 0, 168, 440), stone, paned('-36,0 -36,450', '36,0 36,450'))
    .lines(['-80,270 -10,298 80,280', '-80,370 0,350 80,384'], 4, shade('wine'), 0.5);
  pen.glass(slab(-110, 428, 220, 34), 'silver', BRIGHT);
  pen.glass(symmetric('0,0 132,0! 180,196! 0,214'), glass, paned(...bothSides(['66,-4 96,220']))).dots(
    bothSides(['102,30 134,176']).flatMap(line => along(line, 28)),
    7,
    shade('gold', -0.4),
  );
  pen
    .glass(taper('-180,192 0,208 180,192', 26), 'gold', FINE)
    .dots(along('-176,193 0,208 176,193', 22), 5, shade('ruby'));
  pen.glass(slab(-146, -8, 292, 26), 'gold', FINE);
  crosslet(pen, 0, 108, 1.2, 'ruby');
}

/** Walsingham's round-backed seat, whose seven rings recall the sacraments. */
export function ringedThrone(pen, {glass = 'gold', cloth = 'wine'}) {
  pen.glass(symmetric('0,-700 140,-660 206,-560! 206,0! 0,0'), glass, {cuts: spokes(0, -470, 0, 700, 18), vary: 0.4});
  pen.glass(symmetric('0,-670 124,-634 182,-548! 182,0! 0,0'), cloth, {lead: 5}).dots(
    staggered(50, 44).map(([x, y]) => [x - 400, y - 800]),
    5,
    shade(glass),
  );
  pen.glass(slab(-206, -230, 412, 48, 20), 'green', BRIGHT);
  pen.glass(box(-206, -184, 412, 184), 'brown', paned('-210,-150 210,-150', '-210,-34 210,-34'));
  for (const [x, rings] of [
    [-206, [-490, -400, -310]],
    [206, [-505, -435, -365, -295]],
  ]) {
    pen.glass(box(x - 20, -570, 40, 570), glass, paned('-240,-190 240,-190'));
    rings.forEach(y => pen.glass(slab(x - 29, y, 58, 24, 10), 'ruby', FINE));
    beads(pen, [[x, -590]], 30, glass);
  }
}

/** A spreading tree with hanging roots, wide enough to shelter a whole window. */
export function spreadingBanyan(pen, {glass = 'green', bark = 'brown'}) {
  bothSides(['200,-700 192,-380 204,0', '262,-660 270,-400 258,-250', '310,-640 304,-440 312,-330']).forEach(root =>
    pen.glass(rod(root, 13), bark, FINE),
  );
  pen.glass(
    join(
      symmetric('0,-700 80,-700! 84,-300 150,0! 0,0'),
      ...bothSides(['30,-400 140,-580 290,-680']).map(bough => taper(bough, 84, 36)),
    ),
    bark,
    {cuts: bothSides(['30,-710 36,-300 70,10']), tone: -0.2},
  );
  points('-310,-630 310,-630 -220,-740 220,-740 -90,-820 90,-820').forEach(([x, y]) => {
    const clump = pen.glass(scallop(oval(x, y, 112, 62), 24), glass, {tone: -0.4});
    spokes(x, y, 22, 82, 9).forEach(([from, to]) => clump.wash(petal(`${from} ${to}`, 26), shade('lime'), 0.85));
  });
}

function pedestal(pen, height, glass) {
  masonry(pen, 0, 0, 100, height, glass);
  pen.glass(slab(-64, -height - 8, 128, 22, 4), glass, FINE);
  pen.glass(slab(-80, -28, 160, 28, 4), glass, FINE);
}

/** The statue on the Hill of the Angels. */
export function sacredHeartMonument(pen, {glass = 'steel'}, drawPart) {
  pedestal(pen, 130, glass);
  drawPart(pen, {
    part: 'figure',
    who: 'jesus',
    anchor: 'ground',
    at: [0, -138],
    scale: 0.32,
    outfit: 'robeAndCloak white cream gold',
    feet: 'bare',
    facing: 0,
    tilt: 0,
    arms: ['welcome', 'welcome'],
    holds: [{part: 'flamingHeart', at: [0, 200], scale: 0.95}],
  });
}

export function libertyStatue(pen, {glass = 'teal', stone = 'tan'}, drawPart) {
  const copper = {lead: 4.5, tone: 0.9};
  pedestal(pen, 100, stone);
  openings(pen, [-24, 0, 24], -42, 14, 36);
  drawPart(pen, {part: 'tongueOfFire', at: [-62, -416], scale: 0.4});
  pen.glass(taper('-24,-266 -54,-324 -62,-404', 36, 16), glass, copper);
  pen.glass(slab(-82, -418, 40, 14, 4), glass, copper);
  pen.glass(symmetric('0,-292 38,-276 42,-200 52,-108! 0,-108'), glass, {
    ...paned('36,-280 0,-230 -46,-206', '44,-226 4,-180 -52,-160', '4,-180 0,-100'),
    tone: 0.7,
  });
  [-50, -17, 17, 50, 84].forEach(angle =>
    pen.glass([polar(0, -318, 22, angle - 24), polar(0, -318, 64, angle), polar(0, -318, 22, angle + 24)], glass, {
      ...copper,
      lead: 3,
    }),
  );
  pen
    .glass(oval(0, -310, 25, 29), glass, copper)
    .lines(['-24,-320 0,-328 24,-320', '-15,-311 -5,-311', '5,-311 15,-311', '-8,-297 0,-294 8,-297'], 4);
  pen.at(44, -240, {turn: 14}).glass(slab(-17, -32, 34, 62, 4), glass, copper);
  pen.glass(oval(36, -210, 14, 10), glass, copper);
}
