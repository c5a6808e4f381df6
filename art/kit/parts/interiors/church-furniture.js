// What stands in the nave.
import {grow, join, rod, rods} from '../../../engine/cut.js';
import {shade} from '../../../engine/palette.js';
import {along, bothSides, box, oval, polar, range, spokes, symmetric} from '../../../engine/shapes.js';
import {BRIGHT, DEEP, FINE, crosslet, paned, slab} from '../../shared/ornaments.js';
import {archway, eachSide, levels, openings, shaft, spaced, twinCorners, uprights} from '../../shared/scenery.js';

const quatrefoil = (x, y, size) =>
  join(...range(4).map(i => oval(...polar(x, y, size, i * 90), size * 0.86)), oval(x, y, size));

function holyWater(pen, half, rim) {
  pen.glass(oval(0, 0, half, half * 0.3), rim, {lead: 5.5, tone: 0.9});
  pen
    .at(0, 0, {scale: half / 120})
    .glass(oval(0, 0, 102, 25), 'sky', FINE)
    .lines(['-72,-2 -46,-9 -20,-3', '-26,10 2,4 30,10', '24,-6 48,-11 72,-2'], 5, shade('white', 1), 1);
}

/** Fixed to a wall, with its origin on the water. */
export function stoup(pen, {glass = 'cream', back = 'blue'}) {
  const niche = archway(0, 0, 140, 176, true);
  pen.glass(grow(niche, 18), 'tan', paned(...spokes(0, -70, 0, 160, 10, 0.5)));
  pen.glass(niche, back, BRIGHT);
  crosslet(pen, 0, -92, 1.05);
  pen.glass(symmetric('0,80 36,80! 24,112 0,132'), 'tan', BRIGHT);
  pen.glass(symmetric('0,0 120,0! 92,66 0,98'), glass, {
    ...paned(...bothSides(['26,0 22,60 8,102', '80,0 64,58 24,100'])),
    tone: -0.3,
  });
  holyWater(pen, 122, glass);
}

export function font(pen, {glass = 'cream', panels = 'blue'}) {
  pen.glass(box(-44, -160, 88, 124), 'tan', DEEP);
  spaced(3, 52).forEach(x => shaft(pen, x, -44, 26, 104, glass, 'gold'));
  pen.glass(slab(-94, -48, 188, 26, 5), glass, BRIGHT);
  pen.glass(slab(-124, -26, 248, 26, 5), 'tan', paned(...uprights([-52, 52])));
  pen.glass(twinCorners('146,-192 78,-142'), 'tan', paned(...bothSides(['56,-194 30,-140'])));
  pen.glass(twinCorners('150,-306 146,-192 56,-176'), glass, paned(...uprights([-56, 56])));
  openings(pen, [-102, 102], -198, 48, 62, {glass: panels});
  openings(pen, [0], -186, 76, 70, {glass: panels});
  crosslet(pen, 0, -218, 0.58);
  holyWater(pen.at(0, -308), 156, glass);
}

/** Side-on, for someone facing right; the seat is 150 above the ground. */
export function pew(pen, {glass = 'brown', kneeler = 'ruby'}) {
  if (kneeler) {
    pen.glass(box(-196, -22, 110, 22), glass, DEEP);
    pen.glass(rod('-196,-34 -136,-34', 30), kneeler, BRIGHT);
  }
  pen
    .glass(
      '-92,-16! -92,-150! -112,-310! -50,-310! -30,-204 30,-150! 92,-150! 84,-90 92,-16!',
      glass,
      paned(...levels([-136])),
    )
    .lines(['-82,-296 -76,-230 -68,-160', '-70,-120 -74,-80 -70,-36', '66,-120 62,-80 68,-36']);
  pen.glass(slab(-146, -324, 106, 24, 5), glass, {lead: 5.5, tone: 0.9});
  pen.glass(quatrefoil(0, -78, 17), 'gold', FINE);
  pen.glass(rod('-34,-146 100,-146', 22), glass, {lead: 5.5, tone: 0.9});
  pen.glass(slab(-106, -22, 212, 22, 5), glass, DEEP);
}

/** A pew seen square on, 200 tall to its rail, for people to stand or kneel behind. */
export function pewBack(pen, {glass = 'brown', width = 560}) {
  const panels = Math.round(width / 150);
  const gap = (width - 40) / panels;
  pen.glass(box(-width / 2, -186, width, 176), glass, {...paned(...uprights(spaced(panels - 1, gap))), tone: 0});
  spaced(panels, gap).forEach(x => pen.glass(quatrefoil(x, -112, 18), 'gold', FINE));
  pen
    .glass(slab(-width / 2, -204, width, 32), glass, {lead: 6, tone: 0.9})
    .lines([`${-width / 3},-190 0,-186 ${width / 3},-190`], 2.5);
  eachSide(pen, side =>
    side.glass(archway(width / 2, 0, 44, 244), glass, BRIGHT).dots([[width / 2, -220]], 8, shade('gold')),
  );
}

export function curtainedConfessional(pen, {glass = 'brown', curtain = 'violet'}) {
  eachSide(pen, side => {
    side.glass(box(48, -196, 86, 196), glass, {lead: 6});
    side.glass(archway(92, -12, 58, 168), 'light', FINE);
    side.glass(slab(66, -40, 52, 24), 'ruby', FINE);
    side.glass('64,-150! 74,-172 92,-180 112,-172 121,-150! 121,-12! 104,-12! 106,-76! 78,-106', curtain, {
      ...paned('92,-184 98,-120 114,-76'),
      lead: 4,
    });
    side.glass(slab(44, -210, 98, 18, 4), glass, BRIGHT);
  });
  pen.glass(twinCorners('0,-262 54,-226 54,0'), glass, {lead: 6, tone: 0.6});
  const lattice = range(9).flatMap(i => [1, -1].map(way => `${-40 * way},${i * 22 - 280} ${40 * way},${i * 22 - 200}`));
  pen.glass(archway(0, -110, 72, 104), 'light', FINE).wash(rods(lattice, 4), shade('chestnut'));
  pen.glass(box(-34, -88, 68, 70), glass, {lead: 4, tone: -0.3}).dots(along('-24,-53 24,-53', 16), 4, shade('gold'));
  pen.glass(rods(['-62,-222 0,-264! 62,-222'], 15), glass, BRIGHT);
  crosslet(pen, 0, -292, 0.56);
}

/** The origin is the middle of the ledge. */
export function carvedPulpit(pen, {glass = 'tan', cloth = 'ruby'}) {
  pen.glass(box(-250, 0, 500, 260), glass, paned('-166,0 -166,270', '166,0 166,270'));
  for (const x of [-208, -122, 122, 208]) pen.at(x, 0).glass(symmetric('0,40 24,66 24,220! 0,220'), 'brown', DEEP);
  pen.glass(slab(-270, -10, 540, 34), glass, BRIGHT).dots(along('-260,7 260,7', 26), 4.5, shade('brown'));
  pen
    .glass(symmetric('0,-12 76,-12! 76,116! 0,150!'), cloth, BRIGHT)
    .dots(along('-64,0 -64,108! 0,136! 64,108! 64,0', 15), 3.6, shade('gold', 0.6));
  crosslet(pen, 0, 50, 0.9);
}
