// Large cloth badges sewn on a habit, with the origin at the centre.
import {shade} from '../../../engine/palette.js';
import {along, box, symmetric} from '../../../engine/shapes.js';
import {BRIGHT, HEART} from '../../shared/ornaments.js';
import {twinCorners} from '../../shared/scenery.js';

/** Charles de Foucauld's heart, with a cross planted in it. */
export function caritasHeart(pen, {glass = 'ruby'}) {
  pen.glass(twinCorners('13,-156 13,-128 44,-128 44,-103 13,-103 13,-30'), glass, {lead: 5.5, tone: 0.1});
  pen
    .glass(HEART, glass, {lead: 5.5, tone: 0.1})
    .dots(along(symmetric('0,-28 38,-60 69,-36 50,22 0,70'), 17), 2.8, shade('cream'));
}

export function trinitarianCross(pen) {
  pen.glass(box(-74, -42, 148, 40), 'blue', BRIGHT);
  pen.glass(box(-20, -96, 40, 192), 'ruby', {lead: 5.5, tone: 0.1});
}
