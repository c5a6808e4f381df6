// A Hebrew house on Passover night, and the tent where God dwelt among his people.
import {rod} from '../../../engine/cut.js';
import {shade} from '../../../engine/palette.js';
import {along, box, oval, spokes, star, symmetric} from '../../../engine/shapes.js';
import {BRIGHT, FINE, paned, slab} from '../../shared/ornaments.js';
import {brickwork, eachSide, inTurn, shaft, spaced, twinCorners, uprights} from '../../shared/scenery.js';

/** The origin is the middle of the threshold. The lintel and both posts are marked. */
export function passoverHouse(pen, {glass = 'brown'}) {
  pen.glass(box(-560, -600, 860, 600), glass, {cuts: brickwork(-560, -600, 860, 600, 60), vary: 0.45});
  pen.glass(box(-560, -626, 860, 36), 'tan', BRIGHT).dots(along('-560,-608 300,-608', 62), 10, shade('chestnut'));
  pen.glass(box(-130, -500, 260, 500), 'light', {cuts: spokes(0, -300, 0, 500, 14), tone: -0.2, vary: 0.5});
  eachSide(pen, side =>
    side
      .glass(box(124, -500, 58, 500), 'cream', {tone: -0.2})
      .lines(['154,-488 148,-410 157,-320 152,-230'], 34, shade('ruby'), 1),
  );
  pen.glass(slab(-204, -564, 408, 68), 'cream').lines(['-140,-526 -50,-536 50,-524 140,-534'], 38, shade('ruby'), 1);
  pen.glass(slab(-204, -10, 408, 34), 'grey', paned(...uprights([-70, 70])));
}

export function meetingTent(pen, {veil = ['blue', 'violet', 'ruby']}) {
  const hem = '-232,-262 232,-262';
  eachSide(pen, side => {
    side.glass(rod('226,-270 320,-6', 7), 'cream', FINE);
    side.glass(rod('324,-22 314,10', 13), 'brown', FINE);
  });
  pen.glass(twinCorners('220,-270 262,0'), 'cream', paned('-196,-270 -216,4', '196,-270 216,4'));
  pen.glass(box(-160, -260, 320, 260), 'light', {cuts: spokes(0, -90, 0, 300, 16), lead: 5, tone: 0.5, vary: 0.5});
  eachSide(pen, side => {
    veil.forEach((glass, i) =>
      side
        .glass(
          `${i * 52},-260! ${36 + i * 40},-160 ${100 + i * 18},-96! ${88 + i * 24},0! 166,0! 166,-260!`,
          glass,
          BRIGHT,
        )
        .wash(star(34 + i * 47, -216, 13, 5, 4), shade('light')),
    );
    side.glass(rod('100,-96 160,-90', 14), 'gold', FINE);
    shaft(side, 170, 0, 30, 254, 'gold');
  });
  pen.glass(
    symmetric('0,-376 110,-324 204,-310! 242,-266! 0,-266'),
    'ruby',
    paned(...spaced(5, 76).map(x => `${x * 0.1},-380 ${x * 0.5},-316 ${x},-260`)),
  );
  spaced(11, 42).forEach((x, i) => pen.glass(oval(x, -252, 20, 19), inTurn(veil, i), FINE));
  pen.glass(rod(hem, 22), 'gold', BRIGHT).dots(along(hem, 29), 4, shade('wine'));
}
