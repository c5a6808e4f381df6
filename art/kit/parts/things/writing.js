// Books, scrolls and what they are written with.
import {join, rod, rods, scallop} from '../../../engine/cut.js';
import {shade} from '../../../engine/palette.js';
import {along, box, oval, range, star, symmetric, taper} from '../../../engine/shapes.js';
import {BRIGHT, DEEP, FINE, FLARED_CROSS, beads, paned, points, slab} from '../../shared/ornaments.js';

const script = (x, y, width, rows, gap = 20) =>
  range(rows).map(i => `${x},${y + i * gap} ${x + width / 2},${y + i * gap - 3} ${x + width},${y + i * gap}`);

export function book(pen, {glass = 'green'}) {
  pen.glass(box(-56, -72, 124, 152), 'cream', {lead: 5});
  pen.glass(box(-66, -80, 124, 152), glass, {lead: 6}).dots(
    [
      [-50, -64],
      [42, -64],
      [-50, 56],
      [42, 56],
    ],
    7,
    shade('gold'),
  );
  pen.at(-4, -6).glass(FLARED_CROSS, 'gold', {lead: 3.5});
}

export function openBook(pen, {glass = 'ruby'}) {
  pen.glass(slab(-132, -68, 264, 156), glass, BRIGHT);
  pen.glass(points('-2,60 18,60 20,118 9,108 -2,118'), 'gold', FINE);
  for (const flip of [false, true])
    pen
      .at(0, 0, {flip})
      .glass('0,-64! 54,-84 118,-76! 118,70! 54,62 0,78!', 'cream', FINE)
      .lines(script(20, -44, 80, 5), 4.5);
  pen.glass(box(-104, -58, 32, 40), glass, FINE).wash(star(-88, -38, 13, 5, 4), shade('light'));
}

export function bookStack(pen, {glass = ['blue', 'ruby', 'green']}) {
  glass.forEach((cover, i) => {
    const volume = pen.at(i % 2 ? 10 : -4, -i * 46, {flip: i % 2 === 1, scale: 1 - i * 0.05});
    volume
      .glass(slab(-104, -48, 208, 48, 12), cover, BRIGHT)
      .lines(['-84,-44 -84,-4', '-68,-44 -68,-4'], 7, shade('gold'));
    volume.glass(box(-48, -37, 148, 26), 'cream', FINE).lines(script(-40, -27, 132, 2, 9), 2);
  });
}

export function scroll(pen, {glass = 'brown'}) {
  pen.glass('-100,-66! 0,-60 100,-66! 100,66! 0,72 -100,66!', 'cream', BRIGHT).lines(
    [-72, 8].flatMap(x => script(x, -34, 64, 5, 19)),
    4.5,
  );
  for (const x of [-104, 104]) {
    pen.glass(join(rod(`${x},-98 ${x},98`, 13), oval(x, -102, 12), oval(x, 102, 12)), glass, FINE);
    pen.glass(slab(x - 20, -78, 40, 156), 'cream', DEEP);
  }
}

export function rolledScroll(pen, {glass = 'ruby'}) {
  pen.glass(slab(-28, -110, 56, 220, 14), 'cream', paned('12,-120 12,120'));
  pen.glass(oval(0, -104, 28, 14), 'tan', FINE).lines(['-16,-104 0,-110 14,-104 -2,-100']);
  pen.glass(join(box(-30, -50, 60, 18), rods(['0,-40 -16,6', '0,-40 18,2'], 11)), glass, FINE);
  beads(pen, [[0, -40]], 15, glass);
}

export function letter(pen, {glass = 'ruby'}) {
  pen.glass(slab(-96, -62, 192, 124), 'cream', paned('-100,64 0,-10! 100,64'));
  pen.glass(points('-94,-60 94,-60 0,18'), 'cream', FINE);
  pen.glass(scallop(oval(0, 12, 15), 7), glass, FINE).wash(star(0, 12, 12, 4, 4), shade('light'));
}

export function quill(pen, {glass = 'white'}) {
  pen
    .glass(
      '4,-20! -16,-70 -4,-120! 8,-112! 4,-140 70,-216! 78,-150 66,-108! 52,-104! 60,-90 38,-46',
      glass,
      paned('2,-10 28,-110 72,-220'),
    )
    .lines(['14,-66 -4,-92', '18,-62 44,-76', '36,-136 22,-158', '42,-132 66,-150'], 2.5);
  pen.glass(taper('8,-40 0,10 -8,74', 15, 5), 'tan', FINE);
}

export function inkwell(pen, {glass = 'blue'}) {
  quill(pen.at(4, -86, {scale: 0.75}), {});
  pen.glass(symmetric('0,-70 22,-70! 22,-56! 48,-40 50,0! 0,0'), glass, paned('-60,-30 60,-30'));
  pen.glass(rod('-24,-70 24,-70', 14), 'gold', FINE);
}

export function tablets(pen, {glass = 'grey'}) {
  for (const flip of [false, true])
    pen
      .at(0, 0, {flip})
      .glass('0,104! 0,-60! 16,-98 54,-112 92,-98 108,-60! 108,104!', glass, {tone: flip ? 0.9 : 0.5})
      .lines(script(36, -52, 54, 5, 31), 7)
      .dots(along('21,-68 21,90', 31), 5);
}
