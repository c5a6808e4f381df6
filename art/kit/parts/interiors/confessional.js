// The confessional, with the priest's door between two curtained kneelers.
import {rods} from '../../../engine/cut.js';
import {shade} from '../../../engine/palette.js';
import {along, box, range} from '../../../engine/shapes.js';
import {BRIGHT, FINE, crosslet, paned, slab} from '../../shared/ornaments.js';
import {archway, eachSide, twinCorners} from '../../shared/scenery.js';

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
