// Crowns, keys and signs of office.
import {join, minus, rod, rods, scallop, soften} from '../../../engine/cut.js';
import {shade} from '../../../engine/palette.js';
import {along, bothSides, box, oval, star, symmetric, taper} from '../../../engine/shapes.js';
import {BRIGHT, DEEP, FINE, beads, hoop, paned} from '../../shared/ornaments.js';
import {points} from '../../shared/points.js';
import {fleur} from './emblems.js';

export function crozier(pen, {glass = 'gold'}) {
  const crook = '0,-330 -2,-372 -34,-412 -34,-462 8,-486 48,-462 48,-422 18,-410 4,-434 18,-448';
  pen.glass(rod('0,-330 0,640', 18), glass, {lead: 5});
  pen.glass(rod(crook, 21), glass, {lead: 5, tone: 0.4}).dots(along(crook, 19), 3.2, shade('ruby'));
  pen.glass(oval(0, -326, 19, 16), 'ruby', {lead: 5, tone: 0.5});
}

export function crown(pen, {glass = 'gold'}) {
  pen.glass(
    symmetric('0,-68 26,-8! 54,-56! 66,-2! 104,-42! 82,50! 0,56'),
    glass,
    paned('26,-12 24,60', '-26,-12 -24,60'),
  );
  pen.glass(rod('-80,44 0,52 80,44', 28), glass, DEEP);
  beads(pen, points('-104,-46 -54,-60 0,-72 54,-60 104,-46'), 11, 'white');
  beads(pen, along('-80,44 0,52 80,44', 32), 9, 'ruby', 'teal');
}

export function cardinalsHat(pen, {glass = 'ruby'}) {
  for (const flip of [false, true]) {
    const side = pen.at(0, 0, {flip});
    side.glass(rods(['50,10 66,70', '44,108 66,70! 88,108'], 7), glass, FINE);
    points('66,54 44,102 88,102').forEach(([x, y]) =>
      side.at(x, y).glass(symmetric('0,0 9,8 15,36! 0,36'), glass, FINE),
    );
  }
  pen.glass(oval(0, 0, 124, 32), glass, {lead: 5.5});
  pen.glass('-54,-4! -40,-48 0,-62 40,-48 54,-4! 0,8', glass, BRIGHT).lines(['-54,-16 0,-4 54,-16'], 9, shade('gold'));
}

export function sceptre(pen, {glass = 'gold'}) {
  pen.glass(rod('0,-160 0,90', 17), glass, BRIGHT);
  fleur(pen.at(0, -204), {glass});
  beads(pen, points('0,-152 0,-70 0,92'), 15, 'ruby', 'teal');
}

export function key(pen, {glass = 'gold'}) {
  pen
    .glass(
      minus(
        join(rod('0,20 0,-160', 22), scallop(oval(0, 56, 26), 19), box(0, -152, 62, 56), rod('-16,2 16,2', 13)),
        oval(0, 56, 19),
        box(36, -132, 40, 16),
      ),
      glass,
      BRIGHT,
    )
    .lines(['-2,-150 -2,-14'], 6, shade('white'));
}

export function keys(pen) {
  [true, false].forEach(flip => key(pen.at(0, -30, {flip, turn: 36}).at(0, 36), {glass: flip ? 'steel' : 'gold'}));
  beads(pen, [[0, -30]], 15, 'ruby');
}

export function silverFerula(pen, {glass = 'steel', corpus = 'white'}) {
  const cast = {lead: 3};
  pen.glass(
    join(rod('0,-400 0,420', 20), rod('-78,-330 0,-350 78,-330', 20)),
    glass,
    paned('-20,-70 20,-70', '-20,120 20,120'),
  );
  pen.glass(oval(0, -136, 19, 13), glass, FINE);
  ['-6,-244 -16,-214 -3,-184 -5,-168', '6,-244 -1,-214 5,-184 5,-168'].forEach(leg =>
    pen.glass(taper(leg, 17, 8), corpus, cast),
  );
  const arms = bothSides(['10,-290 40,-308 68,-332']).map(arm => taper(arm, 14, 9));
  pen.glass(soften(join(...arms, symmetric('0,-300 17,-290 12,-264 14,-246! 0,-246')), 3), corpus, cast);
  pen.glass('-16,-254! 16,-256! 20,-228! -17,-230!', 'silver', cast).lines(['-14,-238 2,-242 14,-251'], 2);
  pen
    .at(-5, -309, {turn: -20})
    .glass(oval(0, 0, 13, 16), corpus, cast)
    .lines([...bothSides(['2,0 5,2 9,0']), '-12,-7 0,-10 12,-7', '-7,9 0,13 7,9'], 2.2);
}

/** A long rod with a lotus knob, gripped at the origin. */
export function lotusSceptre(pen) {
  pen.glass(rod('0,60 0,-230', 22), 'gold', BRIGHT);
  pen.glass(oval(0, -270, 34), 'gold', BRIGHT).wash(star(0, -274, 24, 9, 4), shade('light', 1));
  pen.glass(symmetric('0,-256 14,-238! 42,-252! 30,-220 12,-204! 0,-204'), 'gold', {lead: 5});
  beads(
    pen,
    [
      [0, -196],
      [0, 66],
    ],
    16,
    'ruby',
  );
}

/** Three keys hanging from a ring, which is gripped at the origin. */
export function doorKeys(pen, {glass = ['gold', 'steel', 'gold']}) {
  pen.glass(hoop(0, 44, 54, 13), 'steel', FINE);
  glass.forEach((metal, i) =>
    pen
      .at(0, 44, {turn: 32 - i * 32})
      .glass(
        join(hoop(0, 72, 25, 13), rod('0,96 0,204', 15), box(0, 164, 34, 15), box(0, 188, 34, 15), box(0, 164, 18, 36)),
        metal,
        FINE,
      ),
  );
}
