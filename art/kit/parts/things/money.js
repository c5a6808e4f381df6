// Coins and what holds them.
import {rod, rods} from '../../../engine/cut.js';
import {shade} from '../../../engine/palette.js';
import {along, bothSides, box, oval, polar, range, spokes, star, symmetric} from '../../../engine/shapes.js';
import {BRIGHT, FINE, crosslet, hoop, paned, slab} from '../../shared/ornaments.js';
import {points} from '../../shared/points.js';
import {spaced} from '../../shared/scenery.js';
import {sack} from './household.js';

export function coin(pen, {glass = 'gold'}) {
  pen
    .glass(oval(0, 0, 26), glass, FINE)
    .wash(hoop(0, 0, 20, 2.5), shade('brown'))
    .wash(star(0, 0, 13, 5, 4), shade('brown'));
}

export function coins(pen, {glass = 'gold'}) {
  points('0,-98 -24,-62 24,-62 -48,-26 48,-26 0,-26').forEach(([x, y]) => coin(pen.at(x, y), {glass}));
}

export function purse(pen, {glass = 'wine'}) {
  sack(pen.at(0, 84, {scale: 0.75}), {glass});
  points('62,62 24,72').forEach(([x, y]) => coin(pen.at(x, y), {}));
}

export function aksumCoin(pen, {glass = 'gold'}) {
  pen.glass(oval(9, 4, 100), 'orange', BRIGHT).lines(spokes(9, 4, 84, 104, 48), 2.5);
  pen.glass(oval(0, 0, 100), glass, BRIGHT).dots(
    range(20).map(i => polar(0, 0, 86, i * 18)),
    5.5,
    shade('brown', 0.4),
  );
  pen.glass(oval(0, 0, 72), glass, {cuts: spokes(0, 0, 0, 80, 4, 0.5), lead: 4, tone: -0.9, vary: 0.1});
  crosslet(pen, 0, 0, 1.4, 'light');
}

/** `rows` counts the coins in each row, from the top of the heap down. */
export function talentTray(pen, {glass = 'ruby', rows = [1, 2, 3, 4]}) {
  rows.forEach((count, row) => spaced(count, 52).forEach(x => coin(pen.at(x, -52 - (rows.length - 1 - row) * 43), {})));
  const half = rows.at(-1) * 26 + 20;
  pen
    .glass(symmetric(`0,-34 ${half},-34! ${half - 14},-12 ${half - 44},0! 0,0`), glass, BRIGHT)
    .dots(along(`${24 - half},-18 ${half - 24},-18`, 22), 4, shade('cream'));
}

export function knottedMoneyBag(pen, {glass = 'cream'}) {
  pen.glass(symmetric('0,-36 20,-46! 44,-36! 20,4! 0,4'), glass, BRIGHT);
  pen.glass(symmetric('0,0 22,0! 66,52 74,106 44,138 0,142'), glass, paned(...bothSides(['10,0 44,70 36,146'])));
  pen.glass(slab(-30, -6, 60, 16, 6), 'ruby', FINE);
  coin(pen.at(0, 80, {scale: 1.4}), {});
}

/** The origin is the middle of the hole; the earth dug from it is heaped behind, to the left. */
export function freshlyDugHole(pen, {glass = 'brown'}) {
  pen
    .glass(
      '-230,24! -196,-50 -140,-92 -80,-64 -30,0! -100,34',
      glass,
      paned('-200,-40 -140,-30 -76,-70', '-140,-30 -150,40'),
    )
    .dots(points('-186,-8 -150,-60 -116,-52 -170,12'), 6, shade('tan'));
  pen.glass(oval(0, 0, 136, 54), glass, BRIGHT);
  pen.glass(oval(0, 2, 112, 38), 'umber', {lead: 5, tone: -0.6});
}

/** An offering chest with a trumpet-shaped mouth, 330 above its base. */
export function treasuryChest(pen, {glass = 'brown', metal = 'gold'}) {
  pen.glass(
    symmetric('0,-310 100,-310! 48,-250 32,-190 40,-156! 0,-156'),
    metal,
    paned('-70,-256 0,-240 70,-256', '-60,-200 0,-190 60,-200'),
  );
  pen.glass(oval(0, -312, 104, 28), metal, BRIGHT);
  pen.glass(oval(0, -312, 82, 16), 'umber', FINE);
  pen.glass(box(-140, -132, 280, 132), glass, paned('-150,-88 150,-88', '-150,-44 150,-44'));
  pen.glass(slab(-152, -166, 304, 40), glass, BRIGHT);
  for (const x of [-100, 100]) {
    pen.glass(box(x - 15, -166, 30, 166), metal, FINE).dots(along(`${x},-162 ${x},0`, 32), 4.5, shade('brown', -1));
  }
  pen
    .glass(slab(-30, -140, 60, 72), metal, FINE)
    .dots([[0, -112]], 9)
    .wash('0,-116! 9,-84! -9,-84!');
}

/** Stamped with an anchor, as Judea's smallest coin was. */
export function copperMite(pen, {glass = 'ginger'}) {
  pen.glass(oval(7, 3, 32), glass, {lead: 4, tone: -0.8});
  pen
    .glass(oval(0, 0, 32), glass, {lead: 5.5, tone: 0.9})
    .wash(hoop(0, 0, 25, 3), shade(glass, -1))
    .lines(['0,-16 0,16', '-9,-8 9,-8', '-14,3 0,15 14,3'], 5, shade('brown', -1));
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
  for (const [x, y, height] of points('-84,-180,3 84,-208,1')) {
    const pan = pen.at(x, y);
    pan.glass(rods(['-44,104 0,0! 44,104'], 6), 'cream', {lead: 2.5});
    stackedCoins(pan.at(0, 106, {scale: 0.8}), {heights: [height]});
    pan.glass(symmetric('0,104 52,104! 32,126 0,132'), glass, BRIGHT);
  }
  pen.glass(rod('-88,-180 88,-208', 15), glass, BRIGHT);
  pen.glass(oval(0, -196, 15), 'gold', FINE);
}

export function spiltAlmsBowl(pen, {glass = 'brown'}) {
  const tipped = pen.at(0, -40, {turn: 34});
  tipped.glass(symmetric('0,-14 66,-14! 48,24 0,40'), glass, BRIGHT).lines(['-44,12 0,26 44,12'], 3.5);
  tipped.glass(oval(0, -14, 66, 20), glass, {lead: 5, tone: -0.8});
  points('34,-40 84,-16 128,-12').forEach(spot => coin(pen.at(...spot, {scale: 0.72}), {}));
}
