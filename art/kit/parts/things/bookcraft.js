// Books made by hand, a picture that served as a book, and a well-used pencil.
import {rod, rods} from '../../../engine/cut.js';
import {shade} from '../../../engine/palette.js';
import {box, oval, range, spokes, symmetric, taper} from '../../../engine/shapes.js';
import {BRIGHT, FINE, crosslet, hoop, paned, points, slab} from '../../shared/ornaments.js';
import {eachSide} from '../../shared/scenery.js';

export function barkBook(pen) {
  const scribble = y =>
    range(7)
      .map(i => `${26 + i * 12},${y + (i % 2 ? -6 : 5)}`)
      .join(' ');
  eachSide(pen, side => {
    side
      .glass(
        points('0,-74 60,-96 96,-88 136,-98 128,-52 142,-20 130,20 142,54 132,92 84,84 52,96 0,88'),
        'brown',
        BRIGHT,
      )
      .lines(['122,-84 126,-20 120,30 126,80'], 4);
    side
      .glass(points('0,-62 54,-78 112,-74 108,-30 116,10 110,68 56,74 0,72'), 'cream', {lead: 4.5, tone: -0.2})
      .wash(rods([-42, -10, 22].map(scribble), 4.5), shade('chestnut'))
      .lines(['70,-66 108,-64', '20,52 56,54', '76,46 112,44'], 6, shade('tan', -0.6));
  });
  [-40, 4, 48].forEach(y => pen.glass(rod(`-13,${y} 13,${y - 6}`, 10), 'green', FINE));
}

export function paintedBible(pen, {glass = 'ruby'}) {
  pen.glass(slab(-150, -84, 300, 186), glass, BRIGHT);
  eachSide(pen, (side, left) =>
    side.glass('0,-84! 60,-104 138,-96! 138,86! 60,78 0,92!', 'cream', BRIGHT).lines(
      (left ? [34, 52] : [10, 28, 46]).map(y => `18,${y + 4} 66,${y} 122,${y + 3}`),
      5,
    ),
  );
  pen.glass(box(-120, -80, 100, 98), 'blue', FINE).dots(points('-108,-68 -32,-68 -110,-40 -30,-40'), 5, shade('white'));
  pen.glass(rods(['-98,4 -70,-64! -42,4', '-86,-18 -54,-18'], 15), 'gold', FINE);
  pen.glass(box(20, -80, 100, 74), 'gold', FINE);
  pen.glass(taper('70,-8 70,-44', 15, 10), 'brown', FINE);
  pen.glass(oval(70, -52, 37, 22), 'green', FINE).dots(points('50,-50 68,-61 74,-43 91,-53'), 6, shade('ruby', 0.5));
}

/** Three rays flow out from God at the centre, and three return. */
export function meditationWheel(pen, {glass = 'ruby'}) {
  pen.glass(oval(0, 0, 112), glass, {tone: 0.2});
  spokes(0, 0, 34, 102, 6).forEach((ray, i) => pen.glass(i % 2 ? taper(ray, 30, 5) : taper(ray, 5, 30), 'light', FINE));
  pen.glass(hoop(0, 0, 120, 22), 'gold', paned(...spokes(0, 0, 90, 130, 6, 0.5)));
  pen.glass(oval(0, 0, 42), 'gold', BRIGHT);
  pen.glass(oval(0, 0, 31), 'blue', FINE);
  crosslet(pen, 0, 0, 0.52, 'white');
}

export function pencilStub(pen, {glass = 'gold'}) {
  pen.glass(slab(-24, 50, 48, 50, 14), 'rose', BRIGHT);
  pen.glass(points('-24,-108 0,-176 24,-108'), 'cream', BRIGHT).wash(box(-20, -180, 40, 32), shade('raven'));
  pen.glass(symmetric('0,-116! 9,-106! 24,-114! 24,52! 0,52'), glass, paned('-9,-120 -9,60', '9,-120 9,60'));
  pen.glass(box(-26, 48, 52, 20), 'steel', FINE).lines(['-26,58 26,58'], 3);
}
