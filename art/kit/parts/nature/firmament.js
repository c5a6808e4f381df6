// Skies of Genesis that fill the window: day parted from night, and stars past counting.
import {rod, within} from '../../../engine/cut.js';
import {shade} from '../../../engine/palette.js';
import {jitter} from '../../../engine/pen.js';
import {curve, distance, oval, range, spokes, star} from '../../../engine/shapes.js';
import {points} from '../../shared/ornaments.js';
import {WHOLE_WINDOW, inTurn, staggered} from '../../shared/scenery.js';

const DUSK = '400,0 446,170 456,310 410,450 390,560 420,700';

/** The day's rays spread from `sun` on the left; the night's rings circle `moon` on the right. */
export function dayAndNight(pen, {sun = [268, 300], moon = [580, 320]}) {
  pen.glass(WHOLE_WINDOW, (x, y) => (distance([x, y], moon) < 150 ? 'blue' : 'night'), {
    cuts: [...range(5).map(i => oval(...moon, 92 + i * 62)), ...spokes(...moon, 91, 700, 10)],
    tone: -0.3,
    vary: 0.5,
  });
  const ray = (x, y) => Math.floor((Math.atan2(x - sun[0], sun[1] - y) * 12) / Math.PI);
  pen.glass([...curve(DUSK), ...points('0,700 0,0')], (x, y) => inTurn(['light', 'sky'], ray(x, y)), {
    cuts: [...spokes(...sun, 0, 700, 24), oval(...sun, 236)],
    tone: 0.3,
    vary: 0.4,
  });
  pen.glass(within(rod(DUSK, 22), WHOLE_WINDOW), 'rose', {cuts: spokes(...sun, 0, 700, 24), lead: 6, vary: 0.6});
}

export function countlessStars(pen, {glass: [high, low] = ['night', 'blue'], horizon = 700}) {
  const sky = pen.glass(WHOLE_WINDOW, (x, y) => (y < horizon - 190 ? high : low), {
    cuts: [...range(7).map(i => oval(300, 1000, 330 + i * 104)), ...spokes(300, 1000, 100, 1200, 30)],
    tone: -0.35,
    vary: 0.5,
    lead: 5,
  });
  for (const [column, level, row, i] of staggered(82, 64).filter(([, y]) => y < horizon)) {
    const [x, y] = [column + jitter(i, row) * 13, level + jitter(row, i) * 11];
    const radius = 23 + jitter(x, y) * 10;
    sky.wash(star(x + 40, y + 8, 9, 3, 4), shade('light', 1)).dots([[x + 6, y + 42]], 3, shade('sky', 1));
    pen
      .at(x, y, {turn: jitter(y, x) * 24})
      .glass(star(0, 0, radius, radius * 0.5, 5), inTurn(['light', 'gold', 'light', 'white'], i + row * 3), {
        lead: 3.5,
        tone: 0.4,
      });
  }
}
