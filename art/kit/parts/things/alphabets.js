// Letters large enough to read, with the origin at the centre. Do not flip them.
import {join, rod, rods} from '../../../engine/cut.js';
import {shade} from '../../../engine/palette.js';
import {BRIGHT, DEEP, FINE, beads, hoop, slab} from '../../shared/ornaments.js';
import {eachSide} from '../../shared/scenery.js';

/** Four of Saint Cyril's letters: az, vede, dobro and slovo. */
export function glagoliticScroll(pen, {glass = 'brown'}) {
  pen
    .glass(slab(-104, -118, 208, 236, 4), 'cream', BRIGHT)
    .feature(rods(['-48,-84 -48,-16', '-76,-40 -76,-58! -20,-58! -20,-40'], 10), shade('ruby'))
    .feature(
      join(hoop(24, -66, 17, 8), hoop(70, -66, 17, 8), rod('30,-52 32,-28 47,-18 62,-28 64,-52', 9)),
      shade('night'),
    )
    .feature(
      join(hoop(-71, 62, 17, 8), hoop(-25, 62, 17, 8), rod('-65,48 -63,24 -48,14 -33,24 -31,48', 9)),
      shade('night'),
    )
    .feature(join(hoop(47, 26, 19, 8), rod('47,42 72,76! 22,76! 47,42', 9)), shade('ruby'));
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
