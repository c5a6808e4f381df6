// Mountains known by their shape.
import {shade} from '../../../engine/palette.js';
import {symmetric} from '../../../engine/shapes.js';
import {paned, points} from '../../shared/ornaments.js';

export function montserratCrags(pen, {glass = 'tan'}) {
  for (const [x, height] of points('-10,340 -68,290 52,304 104,220 -112,200 -36,196 36,160'))
    pen
      .at(x, 0)
      .glass(
        symmetric(`0,${-height} 26,${20 - height} 38,${90 - height} 48,0! 0,0`),
        glass,
        paned(`-50,${84 - height} 0,${94 - height} 50,${80 - height}`),
      )
      .lines([`14,${24 - height} 22,${66 - height}`, `20,${108 - height} 26,${160 - height}`], 5, shade('brown'), 0.5);
}
