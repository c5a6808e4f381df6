// The things of school, studio and sickroom.
import {grow, join, minus, rod, rods, within} from '../../../engine/cut.js';
import {shade} from '../../../engine/palette.js';
import {along, bothSides, box, oval, petal, range, spokes, symmetric, taper} from '../../../engine/shapes.js';
import {BRIGHT, DEEP, FINE, beads, hoop, paned, points, slab} from '../../shared/ornaments.js';

export function laptop(pen) {
  pen.glass(grow(box(-78, -52, 156, 100), 8), 'steel', {lead: 6});
  pen.glass(box(-72, -46, 144, 88), 'sky', {lead: 4, tone: 0.6});
  pen.glass(symmetric('0,-14 16,-28 32,-12 22,12 0,30'), 'ruby', {lead: 4, tone: 0.5});
  pen
    .glass('-86,56! 86,56! 104,86! -104,86!', 'steel', {lead: 6, tone: 0.6})
    .dots([...along('-78,66 78,66', 13), ...along('-84,76 84,76', 13)], 3, shade('black'));
}

export function globe(pen) {
  pen.glass(oval(0, 0, 92), 'sky', paned('-100,0 0,12 100,0', '0,-100 -14,0 0,100'));
  [
    '-90,-60 -40,-72 -30,-46 -56,-18 -26,8 -32,42 -52,74! -62,20 -84,-14',
    '10,-66 60,-84 96,-30 66,-22 58,20 36,64! 24,16 -2,0 8,-28 30,-36',
  ].forEach(land => pen.glass(within(land, oval(0, 0, 92)), 'lime', FINE));
}

export function slate(pen) {
  pen.glass(slab(-108, -78, 216, 156), 'tan', BRIGHT);
  pen
    .glass(box(-90, -60, 180, 120), 'forest', FINE)
    .feature(
      rods(
        [
          '-74,26 -54,-28! -34,26',
          '-66,8 -42,8',
          '-16,-2 -16,-28! 12,-18 -12,-2! 16,14 -16,26! -16,-2',
          '72,-20 52,-26 36,0 52,25 72,18',
        ],
        7,
      ),
      shade('white'),
    );
}

export function paintbrush(pen, {glass = 'blue'}) {
  pen.glass(taper('0,-100 0,90', 22, 11), 'ruby', FINE);
  pen.glass('-11,-116! -20,-148 6,-198! 20,-148 11,-116!', 'tan', FINE).wash(oval(0, -184, 36), shade(glass));
  pen.glass(box(-12, -118, 24, 28), 'steel', FINE);
}

export function paintPalette(pen) {
  pen.glass(minus('-108,0 -56,-72 50,-72 106,-16 84,16 48,22 46,58 -30,72', oval(8, 30, 14)), 'tan', BRIGHT);
  beads(pen, points('-48,36 -72,-6 -38,-42 12,-46 60,-28'), 18, 'ruby', 'gold', 'green', 'blue', 'white');
}

export function pocketWatch(pen) {
  pen.glass(hoop(0, -88, 22, 10), 'gold', FINE);
  pen.glass(oval(0, 0, 74), 'gold', BRIGHT);
  pen
    .glass(oval(0, 0, 58), 'white', FINE)
    .lines(spokes(0, 0, 43, 55, 12), 5)
    .feature(rod('0,-38 0,0! 24,14', 6));
}

export function microphone(pen) {
  pen.glass(
    join(rod('0,-100 0,-10', 16), slab(-52, -20, 104, 20), rod('-54,-160 -42,-108 0,-88 42,-108 54,-160', 12)),
    'gold',
    FINE,
  );
  pen.glass(rod('0,-200 0,-146', 76), 'steel', BRIGHT).lines(
    range(6).map(i => `-30,${i * 15 - 212} 30,${i * 15 - 212}`),
    6,
  );
}

export function medicineBottle(pen, {glass = 'teal'}) {
  pen.glass(slab(-18, -108, 36, 36), 'tan', FINE);
  pen.glass(symmetric('0,-82 26,-82! 22,-54! 50,-34 56,0! 56,88! 0,88'), glass, paned('-60,-22 60,-22'));
  pen.glass(slab(-38, -6, 76, 74), 'cream', FINE).wash(rods(['-20,31 20,31', '0,11 0,51'], 14), shade('green'));
}

export function doctorsBag(pen, {glass = 'brown'}) {
  pen.glass(rod('-38,-50 -28,-88 28,-88 38,-50', 15), glass, DEEP);
  pen.glass(symmetric('0,-56 84,-56! 106,10 102,74! 0,74'), glass, paned('-110,-28 110,-28'));
  pen.glass(oval(0, 22, 36), 'white', FINE).wash(rods(['-18,22 18,22', '0,4 0,40'], 14), shade('green'));
  beads(pen, [[0, -36]], 10, 'gold');
}

export function stethoscope(pen, {glass = 'teal'}) {
  pen.glass(rod('0,10 6,80 54,104 92,70 94,26', 14), glass, FINE);
  pen.glass(rods(bothSides(['0,12 40,-14 52,-80 24,-112']), 13), 'steel', FINE);
  beads(pen, points('-22,-112 22,-112'), 11, glass);
  pen.glass(oval(94, 12, 30), 'steel', BRIGHT).wash(hoop(94, 12, 18, 4));
}

export function mortarAndPestle(pen, {glass = 'steel'}) {
  pen.glass(join(rod('0,-70 56,-160', 26), oval(58, -164, 20)), 'tan', BRIGHT);
  pen
    .glass(symmetric('0,-100 76,-100! 66,-48 36,-20! 52,0! 0,0'), glass, paned('-60,-20 60,-20'))
    .wash(petal('-24,-44 0,-62 26,-72', 24), shade('green'));
  pen.glass(rod('-76,-100 76,-100', 17), glass, BRIGHT);
}
