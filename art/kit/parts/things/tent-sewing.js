// A great tent in the making.
import {rod, rods} from '../../../engine/cut.js';
import {shade} from '../../../engine/palette.js';
import {along} from '../../../engine/shapes.js';
import {BRIGHT, FINE} from '../../shared/ornaments.js';
import {eachSide, inTurn, spaced, twinCorners, uprights} from '../../shared/scenery.js';

const crossStitches = (seam, size) =>
  along(seam, size * 3.2).flatMap(([x, y]) =>
    [size, -size].map(slant => `${x - size},${y - slant} ${x + size},${y + slant}`),
  );

export function tentOnPoles(pen, {glass = ['ruby', 'cream'], inside = 'night'}) {
  const ridge = '0,-690! 90,-612 196,-606! 270,-520 400,-440';
  const eave = '0,-520 160,-462 400,-330';
  const seams = ['0,-630 170,-560 400,-410', '0,-576 166,-512 400,-372'];
  pen.glass(twinCorners('0,-560 400,-400 400,0'), inside, {cuts: uprights(spaced(8, 90)), tone: -0.3, vary: 0.4});
  pen.glass(rods(['0,-716 0,-640', '196,-636 196,-590', '-196,-636 -196,-590'], 16), 'chestnut', FINE);
  eachSide(pen, side => {
    side.glass('130,-480! 400,-480! 400,0! 330,0! 310,-230! 220,-330', glass[0], {
      ...BRIGHT,
      cuts: ['210,-470 260,-330 330,-220', '300,-470 320,-330 344,-220'],
    });
    side
      .glass(`${ridge}! 400,-330! 160,-462 0,-520!`, (x, y) => inTurn(glass, Math.round((y + 550) / 49)), {
        cuts: seams,
        tone: 0.3,
        vary: 0.2,
      })
      .lines(
        seams.flatMap(seam => crossStitches(seam, 9)),
        6,
        shade('chestnut'),
        1,
      );
    side.glass(rod(eave, 24), 'orange', BRIGHT).dots(along(eave, 28), 5, shade('wine'));
  });
}

/** Strips of tent cloth spread over the sewers' knees; the origin is the middle of the upper edge. */
export function halfSewnCanvas(pen, {glass = ['ruby', 'cream'], thread = 'night'}) {
  const seams = spaced(4, 124).map(x => `${x},-30 ${x * 1.2},90 ${x * 1.28},250`);
  pen
    .glass(
      '-350,40! -230,-4 -116,16 0,-4 116,16 230,-4 350,40! 370,240! -370,240!',
      x => inTurn(glass, Math.round(x / 145)),
      {cuts: seams, tone: 0.1, vary: 0.2},
    )
    .lines(
      spaced(5, 136).map(x => `${x},70 ${x * 1.08 + 6},140 ${x * 1.1},220`),
      6,
      undefined,
      0.18,
    )
    .lines(
      seams.flatMap(seam => crossStitches(seam, 14)),
      8,
      shade(thread, -0.6),
      1,
    );
}
