// Hats and crowns drawn apart from a figure.
import {minus, rod, scallop} from '../../../engine/cut.js';
import {shade} from '../../../engine/palette.js';
import {along, bothSides, box, petal, range, symmetric} from '../../../engine/shapes.js';
import {BRIGHT, FINE, beads, paned, slab} from '../../shared/ornaments.js';
import {points} from '../../shared/points.js';
import {eachSide} from '../../shared/scenery.js';

/**
 * The stiff, square cap of the Sisters of Our Lady of Mercy.
 * List it in `holds` on an untilted head. The origin is the base of the neck.
 */
export function squareCoif(pen, {glass = 'black'}) {
  const veil = symmetric(
    '0,-252 40,-252! 84,-250 106,-222 114,-130 126,-30 166,92! 116,52! 88,-20 82,-110! 80,-190! 0,-190',
  );
  pen.glass(veil, glass, {cuts: bothSides(['70,-220 104,-252']), tone: 0.1, vary: 0.3});
  pen.glass(minus(slab(-84, -226, 168, 100, 16), box(-100, -168, 200, 80)), 'white', {lead: 5, tone: 0.6}).lines(
    range(11).map(i => `${i * 14 - 70},-222 ${i * 14 - 70},-172`),
    2.5,
    shade('steel', -0.5),
  );
}

/** List it in `holds` on an untilted head. The origin is the base of the neck. */
export function candleCrown(pen, {glass = 'green'}) {
  points('-78,-184 78,-184 -41,-200 41,-200 0,-208').forEach(([x, y]) => {
    const candle = pen.at(x, y);
    candle.glass(slab(-11, -84, 22, 88, 4), 'white', FINE);
    candle
      .glass(symmetric('0,-140! 10,-120 16,-100 0,-84'), 'orange', {lead: 4})
      .wash(symmetric('0,-120! 8,-100 0,-88'), shade('light', 0.6));
  });
  pen.glass(rod('-82,-172 0,-196 82,-172', 30), 'forest', FINE);
  eachSide(pen, side => {
    points('62,-180 34,-191 4,-196').forEach(([x, y]) => {
      const sprig = side.at(x, y, {turn: x / 2.6});
      sprig.glass(petal('0,0 22,-13 44,-17', 21), glass, {lead: 3.5, tone: 0.7});
      sprig.glass(petal('0,0 22,13 44,17', 21), glass, {lead: 3.5});
    });
  });
  beads(pen, points('-66,-179 -35,-191 0,-196 35,-191 66,-179'), 8, 'ruby');
}

/** List it in `holds` on an untilted head. The origin is the base of the neck. */
export function basketCap(pen, {glass = 'brown', rim = 'tan'}) {
  const weave = range(9).flatMap(i => [-1, 1].map(way => `${way * (i * 36 - 210)},-150 ${way * (i * 36 - 70)},-290`));
  pen.glass(symmetric('0,-282! 44,-258 74,-214 84,-166! 0,-178'), glass, {
    cuts: weave,
    lead: 5.5,
    tone: 0.6,
    vary: 0.5,
  });
  const edge = '-80,-164 0,-180 80,-164';
  pen.glass(rod(edge, 24), rim, {lead: 5}).lines(
    along(edge, 13).map(([x, y]) => `${x - 6},${y + 11} ${x + 6},${y - 11}`),
    3,
  );
}

export function plumedCaptainsHat(pen, {glass = 'ruby', plume = 'white'}) {
  const spine = '-40,-26 -6,-92 70,-116 140,-70';
  pen.glass('-150,-26! -70,-22 60,-14 152,4! 96,46 -10,50 -108,24', glass, {lead: 6, tone: -0.3});
  pen.glass('-72,0! -62,-72 -46,-92 0,-98 46,-88 62,-66 70,10! 0,22', glass, paned('-22,-104 -28,30', '24,-104 28,30'));
  pen.glass('-69,-28! 0,-8 68,-18! 71,10! 0,22 -73,0!', 'gold', BRIGHT);
  pen
    .glass(scallop(petal(spine, 46), 12), plume, FINE)
    .lines(
      along(spine, 22).map(([x, y]) => `${x + 4},${y - 22} ${x},${y}! ${x + 16},${y + 18}`),
      2.5,
      shade('steel', -0.6),
    )
    .wash(rod(spine, 4), shade('steel', -1));
  beads(pen, [[-38, -6]], 17, 'teal');
}

/** A Philistine's ring of feathers. The origin is the middle of its band. */
export function philistineCrest(pen, {glass = 'ruby', band = 'gold'}) {
  [-3, 3, -2, 2, -1, 1, 0].forEach(place => {
    const quill = `${place * 22},20 ${place * 28},-50 ${place * 39},${Math.abs(place) * 9 - 122}`;
    pen.glass(petal(quill, 44), glass, {lead: 5, tone: place % 2 ? 0 : 0.7}).lines([quill], 4);
  });
  pen.glass(rod('-80,14 0,0 80,14', 32), band, BRIGHT).dots(along('-84,14 0,0 84,14', 24), 6, shade('brown'));
}
