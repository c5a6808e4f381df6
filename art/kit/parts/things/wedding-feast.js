// The wedding at Cana: stone jars, water that turns to wine, and garlands.
import {rod} from '../../../engine/cut.js';
import {shade} from '../../../engine/palette.js';
import {along, bothSides, oval, petal, symmetric, taper} from '../../../engine/shapes.js';
import {BRIGHT, FINE, paned} from '../../shared/ornaments.js';
import {inTurn} from '../../shared/scenery.js';
import {daisy, rose} from '../nature/plants.js';

export function stoneWineJar(pen, {glass = 'silver', filled = 'ruby'}) {
  pen
    .glass(
      symmetric('0,-190 56,-190! 52,-160! 74,-122 62,-56 34,-20! 48,0! 0,2'),
      glass,
      paned('-80,-130 0,-116 80,-130', '-80,-104 0,-88 80,-104', '-50,-22 0,-16 50,-22'),
    )
    .dots(along('-70,-114 0,-102 70,-114', 20), 5, shade('wine'))
    .lines(bothSides(['14,-80 12,-54 8,-28', '42,-84 36,-56 24,-30']), 4, shade(glass, -1));
  pen.glass(oval(0, -190, 70, 30), glass, BRIGHT);
  pen
    .glass(oval(0, -190, 56, 20), filled, {lead: 4, tone: -0.3})
    .lines(['-36,-192 -16,-199 8,-199'], 5, shade('rose', 1));
}

/** Leaves the origin as water and lands at `to` as wine. */
export function waterIntoWine(pen, {to: [x, y] = [50, 220]}) {
  const fall = `0,0 ${x * 0.65},${y * 0.35} ${x},${y}`;
  const change = y * 0.45;
  pen
    .glass(taper(fall, 28, 54), (u, v) => (v < change ? 'sky' : 'ruby'), {
      cuts: [`${x * 0.75 - 60},${change - 26} ${x * 0.75},${change} ${x * 0.75 + 60},${change - 26}`],
      lead: 4.5,
      tone: (u, v) => (v < change ? 0.6 : -0.1),
      vary: 0,
    })
    .lines([fall], 8, shade('white', 1), 0.6);
  [-60, 60].forEach(turn => pen.at(x, y, {turn}).glass(petal('0,-26 0,-50 0,-74', 20), 'ruby', FINE));
}

/** `through` is the curve that the garland hangs along. */
export function weddingGarland(pen, {through = '-200,-40 0,40 200,-40'}) {
  pen.glass(rod(through, 14), 'forest', FINE);
  along(through, 30).forEach(([x, y], i) =>
    [40, 140].forEach(turn =>
      pen.at(x, y, {turn}).glass(petal('0,0 0,-24 0,-48', 22), inTurn(['green', 'lime'], i), FINE),
    ),
  );
  along(through, 64).forEach(([x, y], i) =>
    i % 2 ? daisy(pen.at(x, y, {scale: 0.8}), {}) : rose(pen.at(x, y, {scale: 0.56}), {glass: 'rose'}),
  );
}
