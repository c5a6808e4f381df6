// Ropes, halters and leads.
import {rod, rods} from '../../../engine/cut.js';
import {shade} from '../../../engine/palette.js';
import {along, oval, range, star, taper} from '../../../engine/shapes.js';
import {BRIGHT, FINE, beads} from '../../shared/ornaments.js';
import {points} from '../../shared/points.js';

/** Strips of blanket twisted and knotted into a rope, hanging from a bar at the origin. */
export function blanketRope(pen, {glass = 'tan'}) {
  const fall = '0,0 -4,80 -30,170 -40,260 -18,380';
  pen.glass(rod('-36,0 36,0', 14), 'brown', FINE);
  laidRope(pen, {through: fall, glass, width: 18});
  for (const [x, y] of [[0, 0], ...along(fall, 130)]) {
    const knot = pen.at(x, y);
    knot.glass(taper('0,0 22,8 36,28', 10, 20), glass, FINE).lines(['20,20 38,10'], 5, shade('blue'));
    knot.glass(oval(0, 0, 17, 15), glass, FINE).lines(['-12,-10 0,-2 6,14', '0,-14 10,-6 15,6'], 3);
  }
}

/** `through` is the curve that the rope follows. */
export function laidRope(pen, {through = '-120,-40 0,30 120,-40', glass = 'tan', width = 13}) {
  pen.glass(rod(through, width), glass, FINE).lines(
    along(through, width).map(([x, y]) => `${x - 8},${y + 5} ${x + 8},${y - 5}`),
    2.5,
  );
}

/** Fits a `standingDonkey` of the same place and scale. A lead ties on at 168,-186. */
export function donkeyHalter(pen, {glass = 'ruby'}) {
  pen.glass(rods(['194,-236 176,-214 168,-186', '122,-274 128,-232 174,-212'], 9), glass, {lead: 3, tone: 0.3});
  beads(pen, [[175, -212]], 7, 'gold');
}

/** Loops worn from shoulder to hip; the origin is the base of the wearer's neck. */
export function slungRope(pen, {glass = 'tan'}) {
  for (const shift of [-23, 0, 23]) {
    const strand = `${-82 + shift},${22 - shift * 0.4} ${-30 + shift},${130 - shift * 0.3} ${40 + shift * 0.8},${226 - shift * 0.6} 112,${284 - shift * 1.2}`;
    pen.glass(rod(strand, 22), glass, FINE).lines(
      along(strand, 16).map(([x, y]) => `${x - 14},${y + 1} ${x + 14},${y - 1}`),
      3,
      shade('brown', -0.4),
    );
  }
}

/** A collar at the origin, with a lead that runs to `to`. */
export function collarAndLead(pen, {glass = 'ruby', to: [x, y] = [-160, -120]}) {
  const collar = '-42,-12 0,4 42,-12';
  pen.glass(rod(`0,18 ${x * 0.55},${Math.max(y, 18) + 34} ${x},${y}`, 11), glass, FINE);
  pen.glass(rod(collar, 20), glass, FINE).dots(along(collar, 20), 4, shade('gold', 1));
  pen.glass(oval(0, 18, 11), 'gold', FINE);
}

function stoleBand(pen, line, glass, trim) {
  const band = pen.glass(rod(line, 34), glass, BRIGHT);
  along(line, 38).forEach(([x, y]) => band.wash(star(x, y, 12, 5, 4), shade(trim, 0.6)));
}

/** The origin is the loop round the neck; `to` is the hand that leads, from which the fringed end hangs. */
export function stoleLeash(pen, {glass = 'ruby', trim = 'gold', to: [x, y] = [-200, -20]}) {
  stoleBand(pen, `${x},${y} ${x * 0.6},${Math.max(y, 0) + 56} -36,12`, glass, trim);
  stoleBand(pen, '-44,8 0,12 44,-14', glass, trim);
  const end = pen.at(x, y, {turn: 8});
  end.glass(points('-15,0 15,0 30,112 -30,112'), glass, BRIGHT).wash(star(0, 80, 22, 8, 4), shade(trim, 0.6));
  end.glass(points('-30,112 30,112 33,138 -33,138'), trim, FINE).lines(
    range(5).map(i => `${i * 10 - 20},116 ${i * 11 - 22},138`),
    2.5,
  );
}
