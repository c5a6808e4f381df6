// Solomon's Temple, the gate of Nineveh and an Assyrian general's tent.
import {rod} from '../../../engine/cut.js';
import {shade} from '../../../engine/palette.js';
import {along, box, oval, star, symmetric} from '../../../engine/shapes.js';
import {BRIGHT, FINE, beads, paned, slab} from '../../shared/ornaments.js';
import {
  battlements,
  brickwork,
  eachSide,
  inTurn,
  levels,
  masonry,
  openings,
  portal,
  spaced,
  streamer,
  uprights,
} from '../../shared/scenery.js';

function rosetteBand(pen, x, y, width, glass) {
  const band = pen.glass(box(x - width / 2, y, width, 32), glass, {lead: 5});
  spaced(Math.floor(width / 34), 34, x).forEach(u => band.wash(star(u, y + 16, 12, 6, 8), shade('light')));
}

function bronzePillar(pen) {
  pen
    .glass(box(-25, -330, 50, 330), 'ginger', paned(...levels([-110, -220])))
    .lines(uprights([-11, 0, 11]), 3, undefined, 0.35);
  pen.glass(slab(-36, -24, 72, 26), 'ginger', BRIGHT);
  pen.glass(
    symmetric('0,-424! 18,-392! 50,-412! 40,-374 24,-350! 0,-350'),
    'orange',
    paned('-18,-394 -8,-340', '18,-394 8,-340'),
  );
  pen.glass(oval(0, -338, 40, 24), 'ginger', BRIGHT);
  beads(pen, along('-40,-336 0,-328 40,-336', 20), 9, 'ruby');
}

/** Its open doorway is 150 wide, with the sill at y -60. */
export function twoPillaredTemple(pen) {
  eachSide(pen, side => {
    masonry(side, 220, -40, 110, 320, 'cream');
    battlements(side, 220, -360, 118, 'gold');
    openings(side, [226], -230, 28, 76);
  });
  pen.glass(box(-180, -520, 360, 470), 'gold', {
    cuts: brickwork(-180, -520, 360, 470, 59),
    tone: 0.4,
    vary: 0.5,
    lead: 6,
  });
  battlements(pen, 0, -548, 384, 'gold');
  rosetteBand(pen, 0, -548, 376, 'blue');
  pen
    .glass(box(-94, -400, 188, 344), 'wine', BRIGHT)
    .dots(along('-84,-60 -84,-390! 84,-390! 84,-60', 24), 4.5, shade('light'));
  pen.glass(box(-75, -380, 150, 324), 'night', {cuts: uprights([-25, 25]), tone: 0.4, lead: 4.5});
  [420, 490, 560].forEach((width, i) =>
    pen.glass(box(-width / 2, i * 22 - 60, width, 22), 'cream', paned(...uprights(spaced(2 + i, 140)))),
  );
  eachSide(pen, side => bronzePillar(side.at(136, -60)));
}

export function glazedGate(pen, {glass = 'blue'}) {
  masonry(pen, 0, 0, 460, 120, 'tan');
  battlements(pen, 0, -120, 460, 'tan');
  masonry(pen, 0, 0, 130, 170, glass);
  battlements(pen, 0, -170, 120, 'gold');
  portal(pen, 0, 0, 66, 116, {surround: 'gold'});
  eachSide(pen, side => {
    masonry(side, 94, 0, 76, 220, glass, 0.6);
    rosetteBand(side, 94, -196, 76, 'ruby');
    battlements(side, 94, -220, 88, 'gold');
  });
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
