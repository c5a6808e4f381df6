// Places to preach from, with the origin at the middle of the ledge.
import {shade} from '../../../engine/palette.js';
import {along, box, symmetric} from '../../../engine/shapes.js';
import {BRIGHT, DEEP, crosslet, paned, slab} from '../../shared/ornaments.js';

export function carvedPulpit(pen, {glass = 'tan', cloth = 'ruby'}) {
  pen.glass(box(-250, 0, 500, 260), glass, paned('-166,0 -166,270', '166,0 166,270'));
  for (const x of [-208, -122, 122, 208]) pen.at(x, 0).glass(symmetric('0,40 24,66 24,220! 0,220'), 'brown', DEEP);
  pen.glass(slab(-270, -10, 540, 34), glass, BRIGHT).dots(along('-260,7 260,7', 26), 4.5, shade('brown'));
  pen
    .glass(symmetric('0,-12 76,-12! 76,116! 0,150!'), cloth, BRIGHT)
    .dots(along('-64,0 -64,108! 0,136! 64,108! 64,0', 15), 3.6, shade('gold', 0.6));
  crosslet(pen, 0, 50, 0.9);
}
