// The palm branch that a martyr carries.
import {shade} from '../../../engine/palette.js';
import {along, petal, polar, taper} from '../../../engine/shapes.js';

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
