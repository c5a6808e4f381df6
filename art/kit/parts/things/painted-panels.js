// Holy pictures painted on wood.
import {grow} from '../../../engine/cut.js';
import {shade} from '../../../engine/palette.js';
import {along} from '../../../engine/shapes.js';
import {BRIGHT, FINE, paned, points} from '../../shared/ornaments.js';
import {levels} from '../../shared/scenery.js';

export function gabledCalvaryPanel(pen, {glass = 'gold', field = 'blue'}, drawPart) {
  const edge = points('-122,-11 -122,-340 0,-420 122,-340 122,-11');
  pen.glass(grow(edge, 11), glass, BRIGHT).dots(along([...edge, edge[0]], 24), 4, shade('ruby'));
  pen.glass(grow(edge, -11), field, paned(...levels([-110, -200])));
  drawPart(pen, {part: 'christOnTheRood', at: [0, -40], scale: 0.47, glass: 'brown'});
  pen.glass('-111,-22! -111,-44! 0,-66 111,-44! 111,-22!', 'green', FINE);
}
