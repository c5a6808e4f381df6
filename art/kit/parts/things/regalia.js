// Crowns, keys and signs of office.
import {join, minus, rod, rods, scallop, within} from '../../../engine/cut.js';
import {shade} from '../../../engine/palette.js';
import {along, bothSides, box, oval, star, symmetric, taper} from '../../../engine/shapes.js';
import {BRIGHT, DEEP, FINE, beads, crosslet, paned, points} from '../../shared/ornaments.js';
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

export function heldMitre(pen, {glass = 'white'}) {
  bothSides(['30,60 44,132']).forEach(line => pen.glass(taper(line, 22, 32), 'ruby', FINE));
  const cap = symmetric('0,-116 58,-56 76,0 62,76! 0,78');
  pen.glass(cap, glass, BRIGHT);
  pen
    .glass(within(join(box(-14, -120, 28, 200), box(-80, 48, 160, 40)), cap), 'gold', FINE)
    .dots(along('0,-90 0,76', 28), 6, shade('ruby'));
  [-43, 43].forEach(x => crosslet(pen, x, 0, 0.45, 'ruby'));
}

export function heldTiara(pen) {
  crosslet(pen, 0, -122, 0.55);
  pen.glass(symmetric('0,-100 46,-68 68,10 64,84! 0,88'), 'white', BRIGHT);
  points('52,-44 66,14 66,74').forEach(([reach, y]) => {
    const band = `${-reach},${y} 0,${y + 6} ${reach},${y}`;
    pen
      .glass(join(rod(band, 20), ...along(band, reach / 2).map(([u, v]) => star(u, v - 8, 19, 9, 4))), 'gold', FINE)
      .dots(along(band, reach / 2), 5, shade('ruby'));
  });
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
