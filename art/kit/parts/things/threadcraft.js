// Spinning thread and making lace with it.
import {join, rod, rods, scallop} from '../../../engine/cut.js';
import {shade} from '../../../engine/palette.js';
import {along, box, oval, petal, polar, range, spokes} from '../../../engine/shapes.js';
import {BRIGHT, DEEP, FINE, beads, hoop, paned, points, slab} from '../../shared/ornaments.js';
import {spaced, uprights} from '../../shared/scenery.js';

export function spinningWheel(pen, {glass = 'brown', thread = 'white'}) {
  pen.glass(rods(['-84,-50 -104,-8', '90,-50 110,-8', '-96,-56 -96,-190'], 18), glass, DEEP);
  pen.glass(rods(['-96,-176 8,-256', '-96,-166 8,-88'], 7), thread, {lead: 2.5, tone: 1});
  pen.glass(rods(spokes(40, -172, 0, 80, 8, 0.5), 11), 'tan', FINE);
  pen.glass(hoop(40, -172, 94, 22), glass, paned(...spokes(40, -172, 60, 100, 8)));
  pen.glass(rod('40,-172 40,-56', 17), glass, DEEP);
  beads(pen, [[40, -172]], 17, 'gold');
  pen.glass(slab(-122, -66, 244, 26), glass, BRIGHT);
  pen.glass(rod('-96,-190 -96,-312', 10), 'tan', FINE);
  pen.glass(petal('-96,-166 -96,-230 -96,-298', 58), thread, FINE).lines(
    spaced(6, 17, -232).map(y => `-126,${y + 8} -66,${y - 8}`),
    3,
    shade('steel', -0.8),
  );
}

/** A bolster with a strip of lace pinned to it and bobbins hanging below. */
export function lacePillow(pen, {glass = 'ruby'}) {
  const eyelet = shade(glass, -0.5);
  pen.glass(slab(-140, -110, 280, 190, 56), glass, paned(...uprights([-104, 104])));
  const lace = pen.glass(join(scallop('-44,-114! 44,-114! 44,-14! -44,-14!', 13), box(-44, -114, 88, 100)), 'white', {
    lead: 3.5,
    tone: 1,
  });
  for (const y of [-90, -40]) {
    lace.dots(
      range(6).map(i => polar(0, y, 15, i * 60)),
      5.5,
      eyelet,
    );
    lace.dots([[0, y]], 4, eyelet);
  }
  for (const x of [-41, 41]) lace.dots(along(`${x},-120 ${x},-6`, 19), 5, eyelet);
  for (const x of spaced(5, 17)) {
    const bobbin = pen.at(x, -4, {turn: -x});
    bobbin.glass(rod('0,0 0,56', 6), 'white', {lead: 1.5, tone: 1});
    bobbin.glass(join(rod('0,50 0,100', 13), oval(0, 112, 14, 27)), 'tan', FINE);
    bobbin.glass(slab(-10, 56, 20, 24, 4), 'white', {lead: 3, tone: 1});
  }
  beads(pen, points('-34,-4 0,-2 34,-4'), 7, 'gold', 'sky');
}
