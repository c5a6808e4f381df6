// Doors to go in by: the marked door of Passover night, a lamplit house and the door of a church.
import {grow, minus, rods} from '../../../engine/cut.js';
import {shade} from '../../../engine/palette.js';
import {box, spokes} from '../../../engine/shapes.js';
import {BRIGHT, FINE, crosslet, hoop, paned, slab} from '../../shared/ornaments.js';
import {
  WHOLE_WINDOW,
  archway,
  brickwork,
  eachSide,
  levels,
  masonry,
  portal,
  spaced,
  uprights,
} from '../../shared/scenery.js';

/** A wall that fills the window, with a wide doorway through which earlier layers show. */
export function daubedDoorWall(pen, {glass = 'teal', floor = 'wine'}) {
  pen.glass(minus(WHOLE_WINDOW, box(220, 290, 360, 520)), glass, {
    cuts: brickwork(0, 0, 800, 800, 62),
    tone: -0.3,
    vary: 0.5,
    lead: 6,
  });
  pen.glass(box(0, 780, 800, 220), floor, {cuts: brickwork(0, 780, 800, 220, 84), vary: 0.4, lead: 5});
  const door = pen.at(400, 0);
  eachSide(door, side =>
    side.glass(box(170, 290, 44, 490), 'tan').lines(['190,304 196,350 190,400'], 22, shade('ruby'), 1),
  );
  door
    .glass(slab(-236, 250, 472, 48), 'tan', {tone: 0.3})
    .lines(['-110,278 -30,270 40,278 110,270'], 24, shade('ruby'), 1);
}

export function lamplitHouse(pen, {glass = 'tan'}) {
  masonry(pen, 0, 0, 220, 190, glass, -0.3);
  pen.glass(slab(-122, -210, 244, 26, 5), glass, BRIGHT).dots(
    spaced(6, 38).map(x => [x, -197]),
    6,
    shade('chestnut'),
  );
  portal(pen, -58, 0, 54, 116, {surround: 'cream'});
  const opening = archway(44, -58, 80, 104);
  pen.glass(grow(opening, 11), 'orange', FINE);
  pen.glass(opening, 'light', {cuts: [...uprights([44]), ...levels([-108])], lead: 5, tone: 0.3, vary: 0.3});
}

export function openChurchDoor(pen, {glass = 'ruby', stone = 'steel'}) {
  const opening = archway(0, -30, 190, 290, true);
  crosslet(pen, 0, -382, 0.74);
  pen.glass(archway(0, -30, 264, 330, true), stone, paned(...spokes(0, -170, 0, 300, 16, 0.5)));
  pen.glass(opening, 'light', {cuts: spokes(0, -24, 0, 320, 22, 0.5), lead: 4.5, vary: 0.6});
  eachSide(pen, side => {
    side
      .glass('46,-278! 78,-236 98,-168! 98,-28! 46,-44!', glass, paned(...uprights([78])))
      .wash(rods(['100,-176 56,-194', '100,-66 56,-74'], 10), shade('black', -0.5));
    side.glass(hoop(62, -134, 13, 7), 'gold', {lead: 3, tone: 0.5});
  });
  pen.glass(slab(-138, -36, 276, 20, 4), stone, BRIGHT);
  pen.glass(slab(-156, -18, 312, 20, 4), stone, {lead: 5.5, tone: -0.2});
}
