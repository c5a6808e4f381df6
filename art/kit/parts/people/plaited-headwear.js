// Headwear woven from leaves or rushes. List one in `holds` on an untilted head; the origin is the base of the neck.
import {rod} from '../../../engine/cut.js';
import {shade} from '../../../engine/palette.js';
import {along, petal, range, symmetric} from '../../../engine/shapes.js';
import {FINE, beads, points, slab} from '../../shared/ornaments.js';
import {eachSide} from '../../shared/scenery.js';

export function candleCrown(pen, {glass = 'green'}) {
  points('-78,-184 78,-184 -41,-200 41,-200 0,-208').forEach(([x, y]) => {
    const candle = pen.at(x, y);
    candle.glass(slab(-11, -84, 22, 88, 4), 'white', FINE);
    candle
      .glass(symmetric('0,-140! 10,-120 16,-100 0,-84'), 'orange', {lead: 4})
      .wash(symmetric('0,-120! 8,-100 0,-88'), shade('light', 0.6));
  });
  pen.glass(rod('-82,-172 0,-196 82,-172', 30), 'forest', FINE);
  eachSide(pen, side => {
    points('62,-180 34,-191 4,-196').forEach(([x, y]) => {
      const sprig = side.at(x, y, {turn: x / 2.6});
      sprig.glass(petal('0,0 22,-13 44,-17', 21), glass, {lead: 3.5, tone: 0.7});
      sprig.glass(petal('0,0 22,13 44,17', 21), glass, {lead: 3.5});
    });
  });
  beads(pen, points('-66,-179 -35,-191 0,-196 35,-191 66,-179'), 8, 'ruby');
}

export function basketCap(pen, {glass = 'brown', rim = 'tan'}) {
  const weave = range(9).flatMap(i => [-1, 1].map(way => `${way * (i * 36 - 210)},-150 ${way * (i * 36 - 70)},-290`));
  pen.glass(symmetric('0,-282! 44,-258 74,-214 84,-166! 0,-178'), glass, {
    cuts: weave,
    lead: 5.5,
    tone: 0.6,
    vary: 0.5,
  });
  const edge = '-80,-164 0,-180 80,-164';
  pen.glass(rod(edge, 24), rim, {lead: 5}).lines(
    along(edge, 13).map(([x, y]) => `${x - 6},${y + 11} ${x + 6},${y - 11}`),
    3,
  );
}
