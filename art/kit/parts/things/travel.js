// What pilgrims, shepherds and sailors take on the way.
import {grow, join, rod, rods, soften} from '../../../engine/cut.js';
import {shade} from '../../../engine/palette.js';
import {along, bothSides, box, oval, polar, range, spokes, symmetric} from '../../../engine/shapes.js';
import {BRIGHT, DEEP, FINE, hoop, paned, points, slab} from '../../shared/ornaments.js';

export function crook(pen, {glass = 'tan'}) {
  pen.glass(rod('0,700 0,-390! 10,-430 44,-450 80,-432 88,-396 72,-362', 24), glass, {lead: 5.5, tone: 0.7});
}

export function staff(pen, {glass = 'brown', gourd}) {
  pen.glass(
    join(rod('0,640 0,0 -4,-200 2,-370', 22), oval(2, -378, 21)),
    glass,
    paned('-20,-350 20,-350', '-20,-140 20,-150', '-20,200 20,190'),
  );
  if (!gourd) return;
  pen.glass(soften(join(oval(46, -278, 22), oval(50, -228, 37), box(38, -314, 14, 24)), 8), 'orange', BRIGHT);
  pen.glass(rods(['-10,-330 12,-328 28,-260! 66,-262'], 8), 'cream', FINE);
}

export function scallopShell(pen, {glass = 'cream'}) {
  pen.glass(points('-44,40 44,40 38,80 -38,80'), glass, DEEP);
  [-51, 51, -34, 34, -17, 17, 0].forEach(turn =>
    pen
      .at(0, 74, {turn})
      .glass('0,0! -21,-126! 0,-146 21,-126!', glass, {lead: 4.5, tone: turn % 2 ? -0.7 : 0.6})
      .lines(['0,-40 0,-130'], 6, shade('orange'), 0.5),
  );
}

export function anchor(pen, {glass = 'steel'}) {
  pen.glass(
    join(
      hoop(0, -112, 28, 14),
      rod('0,-86 0,104', 22),
      rod('-86,40 -56,90 0,110 56,90 86,40', 22),
      ...bothSides([points('98,4 110,66 58,46')]),
    ),
    glass,
    paned('-20,84 20,84'),
  );
  pen.glass(rod('-56,-56 56,-56', 21), 'brown', BRIGHT);
}

export function wheel(pen, {glass = 'brown'}) {
  pen.glass(rods(spokes(0, 0, 0, 90, 8), 15), 'tan', FINE);
  pen.glass(hoop(0, 0, 108, 27), glass, paned(...spokes(0, 0, 70, 120, 8, 0.5))).dots(
    range(8).map(i => polar(0, 0, 95, i * 45)),
    4,
    shade('light'),
  );
  pen.glass(oval(0, 0, 24), glass, BRIGHT).dots([[0, 0]], 8);
}

export function handcart(pen, {glass = 'tan'}) {
  pen.glass(rod('60,-96 220,-120', 16), 'brown', BRIGHT);
  pen
    .glass(points('-136,-176 126,-176 110,-76 -120,-76'), glass, paned('-140,-142 140,-142', '-140,-110 140,-110'))
    .dots(box(-104, -160, 198, 66), 4);
  wheel(pen.at(-6, -66, {scale: 0.62}), {});
}

export function suitcase(pen, {glass = 'brown'}) {
  pen.glass(hoop(0, -66, 34, 13), 'tan', FINE);
  pen.glass(slab(-108, -66, 216, 140, 16), glass, BRIGHT).dots([[-8, 0]], 22, shade('sky'));
  [-64, 64].forEach(x => pen.glass(box(x - 10, -68, 20, 144), 'tan', FINE).dots(along(`${x},-40 ${x},30`, 16), 3));
}

export function snowshoes(pen, {glass = 'brown'}) {
  const outline = symmetric('0,-120 44,-80 40,10 8,90 0,130');
  for (const flip of [false, true]) {
    const side = pen.at(0, 0, {flip}).at(50, 0, {turn: 10});
    side.glass(grow(outline, 8), glass, BRIGHT);
    side
      .glass(grow(outline, -6), 'cream', FINE)
      .lines(bothSides(range(10).map(i => `-50,${i * 24 - 170} 50,${i * 24 - 90}`)));
    side.glass(rod('-40,-24 40,-24', 16), 'ruby', FINE);
  }
}

export function shoe(pen, {glass = 'brown'}) {
  pen
    .glass('-90,-14! -94,-60 -86,-116! -50,-108 -16,-120! 10,-76 76,-58 100,-14!', glass, paned('50,-70 40,-40 44,-10'))
    .lines(['-36,-96 -10,-102', '-28,-80 0,-86', '-16,-64 12,-72'], 6, shade('cream'));
  pen.glass(points('-94,-20 104,-20 100,0 -10,0 -40,-8 -40,0 -92,0'), 'tan', FINE);
}
