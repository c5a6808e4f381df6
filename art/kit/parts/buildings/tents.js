// Tents and their hangings.
import {rod, rods} from '../../../engine/cut.js';
import {shade} from '../../../engine/palette.js';
import {along, bothSides, box, oval, range, spokes, star, symmetric} from '../../../engine/shapes.js';
import {BRIGHT, DEEP, FINE, beads, paned} from '../../shared/ornaments.js';
import {WHOLE_WINDOW, eachSide, inTurn, shaft, spaced, streamer, twinCorners, uprights} from '../../shared/scenery.js';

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

export function desertTent(pen, {glass = ['brown', 'tan'], inside = 'umber'}) {
  pen.glass(rods(bothSides(['116,-116 166,0']), 5), 'tan', {lead: 3});
  pen.glass(symmetric('0,-186 50,-160 104,-166! 118,-110 140,0! 0,0'), x => inTurn(glass, Math.round(x / 30)), {
    cuts: spaced(6, 40).map(x => `${x * 0.5},-214 ${x * 0.85},-120 ${x},4`),
    tone: 0.3,
    vary: 0.2,
  });
  pen.glass(symmetric('0,-136 22,-60 58,0! 0,0'), inside, {lead: 5});
  eachSide(pen, side => side.glass('0,-136! 22,-60 58,0! 70,-52! 34,-84', 'ruby', {lead: 4.5}));
}

export function generalsPavilion(pen, {glass = ['ruby', 'cream']}) {
  const striped = gap => x => inTurn(glass, Math.round(x / gap));
  pen.glass(symmetric('0,-340 170,-340! 196,0! 0,0'), striped(52), {cuts: uprights(spaced(8, 52)), vary: 0.3});
  pen.glass(symmetric('0,-340 70,-320 112,-150! 116,0! 0,0'), 'wine', {tone: -0.8});
  eachSide(pen, side => {
    side.glass('0,-340! 110,-340! 130,-150! 140,0! 100,0! 112,-150! 70,-270', 'gold', paned('60,-344 122,-150'));
    side.glass(rod('104,-150 138,-152', 14), glass[0], FINE);
  });
  streamer(pen.at(0, -500, {scale: 1.6}), 0, 0, glass[0]);
  spaced(7, 56).forEach((x, i) => {
    const [left, right] = [x - 28, x + 28];
    pen.glass(
      `0,-500! ${right * 0.45},-420 ${right},-360! ${left},-360! ${left * 0.45},-420`,
      inTurn(glass, i),
      BRIGHT,
    );
    pen
      .glass(`${left},-360! ${right},-360! ${x + 18},-330 ${x - 18},-330`, inTurn(glass, i), {lead: 5})
      .dots([[x, -343]], 6, shade('gold'));
  });
  beads(pen, [[0, -500]], 14, 'gold');
}

export function stitchedTent(pen, {glass = 'orange', stripe = 'ruby', flap = 'cream'}) {
  pen.glass(rods(['-18,-272 10,-226', '18,-272 -10,-226'], 11), 'brown', FINE);
  pen.glass(twinCorners('0,-240 120,0'), 'night', DEEP);
  eachSide(pen, side => {
    const seam = '0,-244 76,-110 160,0';
    side
      .glass('0,-244! 110,-120 230,0! 90,0! 30,-90 0,-180!', x => (x > 100 ? stripe : glass), {
        ...BRIGHT,
        cuts: [seam],
        vary: 0,
      })
      .lines(
        along(seam, 20).map(([x, y]) => `${x - 9},${y + 5} ${x + 9},${y - 5}`),
        5,
        shade('white', 1),
      );
    side.glass('0,-180! 30,-90 90,0! 96,-46! 46,-104', flap, FINE);
  });
}

/** The inside of a tent, filling the window. */
export function tentHangings(pen, {glass = ['brown', 'tan', 'wine', 'tan'], wall = 'night', trim = 'gold'}) {
  pen.glass(WHOLE_WINDOW, wall, {
    cuts: spaced(9, 92).map(x => `${400 + x * 0.4},-10 ${400 + x * 0.9},500 ${400 + x},1010`),
    tone: 0.3,
    vary: 0.6,
  });
  eachSide(pen.at(400, 0), side => {
    const swag = i => `0,${130 - i * 26} ${130 - i * 14},${276 - i * 46} 360,${380 - i * 62}`;
    range(5).forEach(i =>
      side.glass(`0,0! ${swag(i).replace(' ', '! ')}! 360,0!`, inTurn(glass, i), {lead: 6, tone: 0.1}),
    );
    beads(side.at(0, 20), along(swag(0), 38), 10, trim);
    side.glass(rod(swag(0), 14), trim, FINE);
  });
}
