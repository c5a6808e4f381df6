// Capernaum: the house with the opened roof, the mat let down through it, and the tax collector's booth.
import {rod, rods} from '../../../engine/cut.js';
import {shade} from '../../../engine/palette.js';
import {along, box, oval, petal, range, symmetric} from '../../../engine/shapes.js';
import {BRIGHT, FINE, slab} from '../../shared/ornaments.js';
import {brickwork, corners, eachSide, inTurn, spaced, twinCorners, uprights} from '../../shared/scenery.js';

/** A room lit through a hole in its roof. The origin is the middle of the hole. */
export function roomUnderHole(pen, {glass = 'violet', gap = 260}) {
  pen.glass(box(-480, 0, 960, 660), glass, {cuts: brickwork(-480, 0, 960, 660, 84), lead: 6, vary: 0.45});
  pen.glass(twinCorners(`${gap / 2},0 ${gap * 1.1},660`), 'sky', {
    cuts: spaced(4, gap / 5).map(x => `${x},-4 ${x * 2.2},664`),
    lead: 5,
    tone: 0.7,
    vary: 0.4,
  });
}

/** The two broken ends of a roof of beams, reeds and clay. The origin is the middle of the hole. */
export function openedRoof(pen, {glass = 'orange', gap = 260}) {
  eachSide(pen, side => {
    const end = side.at(gap / 2, 0);
    for (const straw of ['40,14 0,18 -34,44', '40,20 8,38 -8,78', '40,10 0,2 -38,8'])
      end.glass(petal(straw, 15), 'gold', FINE);
    spaced(4, 78, 180).forEach(x => end.glass(oval(x, 50, 19), 'brown', BRIGHT).dots([[x, 50]], 5));
    end.glass(corners('6,4 360,4 360,36 12,36 30,22'), 'brown', {lead: 6}).lines(['50,20 180,16 330,22']);
    end.glass(corners('26,-34 360,-34 360,6 -4,6 18,-10 6,-20'), glass, {
      cuts: uprights(spaced(4, 72, 190)),
      lead: 6,
      vary: 0.5,
    });
  });
}

/** Its ropes tie on at -230,-40 and 230,-40. */
export function slungMat(pen, {glass = ['teal', 'cream']}) {
  const sag = '-220,-26 -120,22 0,32 120,22 220,-26';
  pen
    .glass(rod(sag, 56), x => inTurn(glass, Math.round(x / 54)), {cuts: uprights(spaced(8, 54)), lead: 6, vary: 0.3})
    .dots(along(sag, 18), 4, shade('ruby'));
  eachSide(pen, side => side.glass(oval(230, -40, 17), 'tan', FINE).lines(['218,-46 240,-32', '224,-54 246,-40']));
}

/** A striped awning on two poles. The origin is the middle of its fringe. */
export function tollAwning(pen, {glass = ['orange', 'cream'], wall = 'wine'}) {
  pen.glass(box(-190, -20, 380, 660), wall, {cuts: uprights(spaced(4, 76)), lead: 6, vary: 0.5});
  eachSide(pen, side => side.glass(rod('190,0 190,640', 22), 'brown', BRIGHT));
  spaced(7, 62).forEach((x, i) => {
    const [left, right] = [x - 31, x + 31];
    pen.glass(corners(`${left * 0.7},-110 ${right * 0.7},-110 ${right},0 ${left},0`), inTurn(glass, i), BRIGHT);
    pen.glass(`${left},0! ${right},0! ${x + 20},32 ${x - 20},32`, inTurn(glass, i), {lead: 5, tone: -0.3});
  });
}

/** `heights` is the number of coins in each stack. */
export function stackedCoins(pen, {glass = 'gold', heights = [4, 7, 3]}) {
  spaced(heights.length, 62).forEach((x, i) => {
    range(heights[i]).forEach(level =>
      pen.glass(slab(x - 28 + (level % 2) * 3, -16 - level * 15, 56, 16, 6), glass, {lead: 3}),
    );
    const top = -heights[i] * 15 - 3;
    pen.glass(oval(x + 1, top, 28, 12), glass, {lead: 3.5, tone: 0.9}).wash(oval(x + 1, top, 13, 5), shade(glass, -1));
  });
}

export function moneyScales(pen, {glass = 'steel'}) {
  pen.glass(symmetric('0,-210 9,-210! 10,-34 48,0! 0,0'), glass, BRIGHT);
  for (const [x, y, height] of corners('-84,-180,3 84,-208,1')) {
    const pan = pen.at(x, y);
    pan.glass(rods(['-44,104 0,0! 44,104'], 6), 'cream', {lead: 2.5});
    stackedCoins(pan.at(0, 106, {scale: 0.8}), {heights: [height]});
    pan.glass(symmetric('0,104 52,104! 32,126 0,132'), glass, BRIGHT);
  }
  pen.glass(rod('-88,-180 88,-208', 15), glass, BRIGHT);
  pen.glass(oval(0, -196, 15), 'gold', FINE);
}
