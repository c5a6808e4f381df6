// The martyr's sign of victory, with the origin at the grip.
import {along, petal, polar, taper} from '../../../engine/shapes.js';

const STEM = '0,56 0,-60 8,-160 26,-226';

export function victoryFrond(pen, {glass = 'green', stem = 'lime'}) {
  pen.glass(petal('20,-206 46,-284', 24), glass, {lead: 4, tone: 0.9});
  along(STEM, 29)
    .slice(3)
    .reverse()
    .forEach(([x, y], i) => {
      const [length, lean] = [Math.min(96, 62 + i * 11), 16 - i * 3];
      for (const side of [-1, 1]) {
        const leaflet = `${x},${y} ${polar(x, y, length / 2, lean + side * 44)} ${polar(x, y, length, lean + side * 37)}`;
        pen.glass(petal(leaflet, 24), glass, {lead: 4, tone: 0.6 - side * 0.3});
      }
    });
  pen.glass(taper(STEM, 15, 5), stem, {lead: 4, tone: 0.6});
}
