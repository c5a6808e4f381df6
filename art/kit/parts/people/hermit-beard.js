// What a hermit wears after sixty years in the desert. The origin is the base of the neck.
import {shade} from '../../../engine/palette.js';
import {along, bothSides, petal, symmetric} from '../../../engine/shapes.js';
import {FINE} from '../../shared/ornaments.js';
import {eachSide} from '../../shared/scenery.js';

/** Cut in one piece from the cheeks down, for a beardless figure whose head is upright and frontal. */
export function waistLongBeard(pen, {glass = 'white', skin = 'skinTan'}) {
  const outline = symmetric(
    '0,-61 20,-63 42,-60! 60,-76 68,-100! 77,-60 82,10 72,90 74,160 56,246! 44,216! 40,262 24,312! 16,290! 0,350',
  );
  pen
    .glass(outline, glass, {lead: 3.5, tone: 0.4})
    .wash(symmetric('0,-49 14,-51 30,-49! 21,-31 0,-25'), shade(skin, 0.3))
    .wash(petal('-17,-41 0,-35 17,-41', 9), shade('ruby'), 0.35)
    .features(['-23,-46 0,-39 23,-46'], 4)
    .lines(
      bothSides(['24,-56 42,-48 54,-32', '66,-48 66,20 56,90 58,190', '42,-20 46,50 34,130 36,210']),
      4,
      shade('grey'),
    )
    .lines(bothSides(['14,-12 22,60 12,150 14,270']), 4, shade('grey'));
}

export function leafGirdle(pen, {glass = ['green', 'lime']}) {
  eachSide(pen, side => {
    for (const [x, y] of along('112,326 60,338 0,342', 30))
      glass.forEach((colour, i) => {
        const rib = `${x - 14},${y} ${x + 30},${y + (i ? 26 : -26)}`;
        side.glass(petal(rib, 27), colour, FINE).lines([rib], 2.5);
      });
  });
}
