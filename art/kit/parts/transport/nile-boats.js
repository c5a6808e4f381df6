// Boats of the River Nile.
import {rod, within} from '../../../engine/cut.js';
import {shade} from '../../../engine/palette.js';
import {along} from '../../../engine/shapes.js';
import {BRIGHT, FINE, paned} from '../../shared/ornaments.js';

export function nileSailboat(pen, {glass = 'brown', sail = 'cream', trim = 'ruby'}) {
  const planks = '-132,-92! -84,-60 0,-52 84,-62 136,-104! 106,-30 60,0! -64,0! -108,-30';
  const gunwale = '-132,-88 -84,-54 0,-46 84,-56 136,-100';
  pen.glass(rod('6,-50 6,-262', 13), 'chestnut', FINE);
  pen.glass(
    '-84,-380! 112,-126! 10,-104 -98,-108! -68,-230',
    sail,
    paned('-50,-350 -30,-220 -44,-90', '-4,-290 16,-190 12,-90', '44,-230 62,-160 62,-90'),
  );
  pen.glass(rod('-90,-388 120,-116', 12), 'tan', FINE);
  pen.glass(planks, glass, paned('-130,-44 0,-20 130,-46'));
  pen.glass(within(rod(gunwale, 26), planks), trim, BRIGHT).dots(along(gunwale, 22), 4, shade('light'));
}
