// Letters large enough to read, with the origin at the centre. Do not flip them.
import {rod, rods} from '../../../engine/cut.js';
import {shade} from '../../../engine/palette.js';
import {BRIGHT, DEEP, FINE, beads, slab} from '../../shared/ornaments.js';
import {eachSide} from '../../shared/scenery.js';

/** Four of Saint Cyril's letters: az, buky, yest and sha. */
export function glagoliticScroll(pen, {glass = 'brown'}) {
  pen
    .glass(slab(-104, -118, 208, 236, 4), 'cream', BRIGHT)
    .feature(rods(['-48,-84 -48,-16', '-76,-40 -76,-58! -20,-58! -20,-40'], 10), shade('ruby'))
    .feature(rods(['22,-82 22,-18! 74,-18! 74,-32', '22,-54 74,-54! 74,-82', '48,-54 48,-82'], 10), shade('night'))
    .feature(rods(['-72,22 -44,16 -22,46 -44,76 -72,70', '-68,46 -22,46', '-52,35 -52,57'], 10), shade('night'))
    .feature(rods(['20,18 20,76! 76,76! 76,18', '48,18 48,76'], 10), shade('ruby'));
  for (const y of [-120, 120]) {
    eachSide(pen, side => beads(side, [[122, y]], 14, glass));
    pen.glass(slab(-114, y - 17, 228, 34, 12), 'cream', DEEP);
  }
}

export function abcPrimer(pen, {glass = 'ruby'}) {
  pen.glass(slab(-88, -108, 196, 236, 4), 'cream', DEEP);
  pen.glass(slab(-104, -120, 200, 236), glass, BRIGHT).lines(['-50,40 66,40', '-30,62 46,62'], 8, shade('gold'), 1);
  pen.glass(slab(-104, -120, 24, 236), 'gold', FINE).lines(['-104,-80 -80,-80', '-104,0 -80,0', '-104,76 -80,76'], 5);
  pen
    .glass(slab(-70, -90, 156, 104, 12), 'cream', {lead: 4, tone: 1})
    .feature(rods(['-58,-12 -40,-64! -22,-12', '-51,-28 -29,-28'], 9), shade('ruby'))
    .feature(rods(['-6,-12 -6,-64! 18,-54 -2,-40! 22,-24 -6,-12'], 9), shade('blue'))
    .feature(rod('72,-56 54,-63 38,-38 54,-13 72,-20', 9), shade('green'));
}
