// Staffs, crooks and palm branches.
import {join, rod, rods, soften} from '../../../engine/cut.js';
import {shade} from '../../../engine/palette.js';
import {along, box, oval, petal, polar, symmetric, taper} from '../../../engine/shapes.js';
import {BRIGHT, FINE, beads, paned} from '../../shared/ornaments.js';
import {points} from '../../shared/points.js';
import {eachSide, levels, spaced} from '../../shared/scenery.js';

/** One frond, gripped by its stalk. */
export function martyrsPalm(pen, {glass = 'green'}) {
  const joints = along('0,-44 4,-130 20,-236', 30);
  pen.glass(petal('18,-220 28,-270 46,-318', 30), glass, {lead: 4, tone: 0.9});
  joints.reverse().forEach(([x, y], i) => {
    for (const side of [-1, 1]) {
      const rib = `${x},${y} ${polar(x, y, 88 + Math.min(i, 3) * 5, 12 - i * 2 + side * (24 + i * 3))}`;
      pen.glass(petal(rib, 27), glass, {lead: 4, tone: 0.6 + side * 0.3}).lines([rib], 2.5, shade('forest'), 0.6);
    }
  });
  pen.glass(taper('2,70 0,-44 4,-130 20,-236', 17, 7), 'lime', {lead: 4, tone: 0.5});
}

export function datePalmStaff(pen, {glass = 'brown', leaves = 'lime'}) {
  pen.glass(taper('0,420 0,0 0,-320', 30, 24), glass, paned(...levels(spaced(8, 84, 40))));
  eachSide(pen.at(0, -320), side =>
    ['0,0 52,-12 92,34', '0,0 48,-48 102,-40', '0,0 18,-64 54,-108'].forEach(rib =>
      side.glass(petal(rib, 34), leaves, FINE).lines([rib], 3, shade('forest')),
    ),
  );
  beads(pen, points('-26,-272 26,-272 -32,-294 32,-294 -12,-302 12,-302'), 13, 'orange');
}

/** Saint Anthony's T-shaped staff, hung with a bell. */
export function tauStaffAndBell(pen, {glass = 'brown', bell = 'gold'}) {
  const wood = soften(join(rod('0,-270 3,-100 -2,200 0,520', 23), rod('-66,-280 0,-272 70,-280', 27)), 8);
  pen
    .glass(wood, glass, paned('-20,-236 20,-240', '-20,140 20,130'))
    .lines(['-60,-280 0,-272 40,-276', '0,-220 3,-60', '0,60 -2,300']);
  const hook = pen.at(54, -226, {turn: -8});
  hook.glass(rod('4,-66 0,6', 10), 'ruby', FINE);
  beads(hook, [[0, 84]], 12, 'orange');
  hook
    .glass(symmetric('0,0 22,10 29,48 42,78! 0,80'), bell, paned('-50,58 0,62 50,58'))
    .lines(['-10,12 -16,28 -17,50'], 6, shade('white', 1));
}

export function leafingStaff(pen, {glass = 'brown', leaves = 'lime'}) {
  pen.glass(
    rods(['0,460 2,0 -3,-160 0,-300', '0,-80 30,-118', '0,-140 -28,-178', '0,-196 26,-232'], 19),
    glass,
    BRIGHT,
  );
  points('30,-118 -28,-178 26,-232 0,-300').forEach(([x, y]) =>
    [-48, 48, 0].forEach(spread => {
      const rib = `${x},${y} ${polar(x, y, 68, x * 1.4 + spread)}`;
      pen.glass(petal(rib, 34), leaves, {lead: 4, tone: spread ? -0.4 : 0.7}).lines([rib], 2.5, shade('forest'));
    }),
  );
}

const RIB = '0,50 0,-80 26,-190 96,-276';

/** Bends to the right from the grip. */
export function wavingFrond(pen, {glass = 'green'}) {
  pen.glass(petal('84,-266 160,-318', 24), glass, FINE);
  along(RIB, 34)
    .slice(3)
    .reverse()
    .forEach(([x, y], i) => {
      const [length, lean] = [Math.min(104, 72 + i * 10), Math.max(0, 48 - i * 9)];
      for (const side of [-1, 1]) {
        const leaflet = `${x},${y} ${polar(x, y, length / 2, lean + side * 42)} ${polar(x, y, length, lean + side * 52)}`;
        pen.glass(petal(leaflet, 25), glass, {lead: 4, tone: 0.4 - side * 0.5});
      }
    });
  pen.glass(taper(RIB, 16, 6), 'lime', FINE);
}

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
