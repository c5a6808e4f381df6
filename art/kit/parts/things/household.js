// Pots, tubs and other things of the house.
import {join, minus, rod, rods, soften} from '../../../engine/cut.js';
import {LEAD, shade} from '../../../engine/palette.js';
import {along, bothSides, box, oval, petal, range, symmetric, taper} from '../../../engine/shapes.js';
import {BRIGHT, DEEP, FINE, beads, hoop, paned, slab} from '../../shared/ornaments.js';
import {points} from '../../shared/points.js';

export function waterJar(pen, {glass = 'orange', filled = 'sky'}) {
  pen.glass(rods(bothSides(['30,-190 74,-190 68,-136']), 14), glass, DEEP);
  pen
    .glass(
      symmetric('0,-216 44,-216! 30,-182 70,-136 74,-76 36,0! 0,0'),
      glass,
      paned('-90,-130 0,-120 90,-130', '-90,-90 0,-80 90,-90'),
    )
    .dots(along('-70,-108 0,-100 70,-108', 20), 6, shade('cream'));
  pen.glass(oval(0, -216, 44, 12), filled, FINE);
}

/** `pouring` names the glass of the stream. */
export function jug(pen, {glass = 'teal', pouring}) {
  if (pouring) pen.glass(taper('92,-14 122,30 128,150', 12, 28), pouring, FINE);
  const vessel = pen.at(0, 0, {turn: pouring ? 48 : 0});
  vessel.glass(rod('-28,-58 -82,-52 -86,0 -50,34', 16), glass, DEEP);
  vessel
    .glass(
      '-38,-82! 10,-78 58,-88! 34,-44 62,20 36,84! -36,84! -62,20 -32,-44',
      glass,
      paned('-70,0 0,8 70,0', '-70,34 0,42 70,34'),
    )
    .dots(along('-56,19 0,25 56,19', 19), 5, shade('cream'));
}

export function ointmentJar(pen, {glass = 'white'}) {
  pen.glass(
    symmetric('0,-44 36,-44! 60,-6 46,44 20,66! 38,86! 0,86'),
    glass,
    paned(...bothSides(['14,-50 24,0 6,90'])),
  );
  pen
    .glass(symmetric('0,-78 30,-66 46,-40! 0,-38'), 'gold', BRIGHT)
    .dots(along('-32,-50 32,-50', 16), 4, shade('ruby'));
  beads(pen, [[0, -86]], 12, 'ruby');
}

export function bowl(pen, {glass = 'teal', filled = 'cream'}) {
  pen
    .glass(symmetric('0,-66 104,-66! 84,-26 44,-10! 48,0! 0,0'), glass, BRIGHT)
    .dots(along('-80,-40 0,-26 80,-40', 20), 4.5, shade('light'));
  pen.glass(oval(0, -66, 104, 22), glass, DEEP);
  pen.glass(oval(0, -64, 86, 14), filled, FINE);
}

export function basinAndTowel(pen, {glass = 'orange'}) {
  bowl(pen, {glass, filled: 'sky'});
  pen
    .glass('30,-60! 60,-80 100,-76 114,-40 114,20! 44,24! 42,-30', 'white', BRIGHT)
    .lines(['44,8 114,4', '44,-6 114,-10'], 7, shade('blue'));
}

export function woodenSpoon(pen, {glass = 'tan'}) {
  pen
    .glass(soften(join(rod('0,-90 0,80', 18), oval(0, -120, 34, 46)), 14), glass, BRIGHT)
    .wash(oval(0, -122, 22, 32), shade(glass, -0.9));
}

export function cookingPot(pen, {glass = 'orange'}) {
  [-44, 0, 44].forEach(x => pen.at(x, -130).glass(petal('0,0 -10,-30 8,-60 0,-92', 20), 'white', FINE));
  [-92, 92].forEach(x => pen.glass(hoop(x, -86, 24, 11), 'steel', FINE));
  pen.glass(symmetric('0,-116 78,-116! 92,-60 60,0! 0,0'), glass, paned(...bothSides(['30,-120 38,-60 24,6'])));
  pen.glass(rod('-82,-118 82,-118', 20), glass, DEEP);
}

export function bucket(pen, {glass = 'brown'}) {
  pen.glass(rod('-68,-124 -48,-188 0,-208 48,-188 68,-124', 11), 'steel', FINE);
  pen.glass(symmetric('0,-126 72,-126! 56,-4! 0,2'), glass, paned(...bothSides(['24,-130 18,8'])));
  pen.glass(rods(['-66,-88 0,-80 66,-88', '-58,-32 0,-24 58,-32'], 12), 'steel', FINE);
  pen.glass(oval(0, -126, 72, 17), 'sky', BRIGHT);
}

export function barrel(pen, {glass = 'brown', filled = 'tan'}) {
  pen.glass(
    symmetric('0,-190 62,-190! 84,-96 62,-4! 0,2'),
    glass,
    paned(...bothSides(['14,-196 20,-96 14,8', '40,-196 56,-96 40,8'])),
  );
  pen.glass(rods(['-76,-146 0,-136 76,-146', '-76,-52 0,-42 76,-52'], 15), 'steel', FINE);
  pen.glass(oval(0, -190, 62, 16), filled, BRIGHT);
}

export function sack(pen, {glass = 'tan'}) {
  pen
    .glass(
      symmetric('0,-206 22,-218 52,-210! 26,-164! 78,-106 92,-36 60,-2 0,0'),
      glass,
      paned(...bothSides(['8,-166 42,-90 38,6'])),
    )
    .lines(bothSides(['8,-170 18,-206']));
  pen.glass(rods(['-28,-164 28,-164', '16,-162 44,-140 48,-112'], 12), 'gold', FINE);
}

export function ropeCoil(pen, {glass = 'tan'}) {
  [oval(-12, 60, 50, 72), oval(12, 64, 50, 76), '0,-10 50,30 78,110 70,180', '-18,-8 18,-8'].forEach(line =>
    pen.glass(rod(line, 17), glass, FINE).lines(along(line, 15).map(([x, y]) => `${x - 6},${y - 5} ${x + 6},${y + 5}`)),
  );
}

export function gridiron(pen, {glass = 'steel'}) {
  pen.glass(
    join(
      minus(slab(-76, -210, 152, 170), ...range(4).map(i => slab(i * 34 - 61, -194, 20, 138))),
      rod('0,-44 0,44', 18),
      hoop(0, 62, 22, 11),
    ),
    glass,
    BRIGHT,
  );
}

export function chain(pen, {glass = 'steel', links = 4}) {
  const centres = range(links).map(i => (i - (links - 1) / 2) * 76);
  centres.forEach(x => pen.glass(minus(oval(x, 0, 33, 24), oval(x, 0, 19, 10)), glass, FINE));
  centres.slice(1).forEach(x => pen.glass(rod(`${x - 58},0 ${x - 18},0`, 14), glass, FINE));
}

export function padlock(pen, {glass = 'gold'}) {
  pen.glass(hoop(0, -44, 50, 19), 'steel', BRIGHT);
  pen
    .glass(slab(-68, -34, 136, 116, 20), glass, BRIGHT)
    .wash(join(oval(0, 12, 15), points('0,6 12,56 -12,56')))
    .dots(box(-50, -16, 100, 80), 5);
}

export function footBasin(pen, {glass = 'orange'}) {
  pen
    .glass(symmetric('0,-90 146,-90! 124,-36 74,-10! 82,0! 0,0'), glass, {tone: -0.1})
    .dots(along('-116,-50 0,-30 116,-50', 26), 6, shade('cream'));
  pen.glass(oval(0, -92, 150, 40), glass, BRIGHT);
  pen
    .glass(oval(0, -91, 130, 28), 'sky', FINE)
    .lines(['-104,-92 -60,-78 -10,-76', '20,-78 70,-80 106,-94', '-50,-102 0,-94 50,-102'], 6, shade('white', 1), 1);
}

/** Hangs from the origin. */
export function hangingTowel(pen, {glass = 'white', stripe = 'blue'}) {
  pen
    .glass(
      '-30,-10! 0,-20 34,-8! 52,80 58,176! 0,172 -56,186! -50,80',
      glass,
      paned('-10,-24 -20,80 -18,190', '12,-24 20,80 22,190'),
    )
    .lines(['-64,150 0,138 64,142', '-64,168 0,156 64,160'], 8, shade(stripe), 1);
}

/** A basin on a pedestal, with its tap running. The origin is the middle of the rim. */
export function runningWashbasin(pen, {glass = 'white'}) {
  pen.glass(symmetric('0,60 46,60! 38,160 54,260! 0,260'), glass, {lead: 6, tone: -0.6});
  pen
    .glass(symmetric('0,0 150,0! 120,70 0,104'), glass, {lead: 6})
    .dots(along('-124,42 0,70 124,42', 24), 6, shade('blue'));
  pen.glass(oval(0, 0, 154, 40), glass, BRIGHT);
  pen.glass(oval(0, 2, 128, 26), 'sky', FINE).lines(['-70,4 -40,12 -6,8', '50,12 76,10 98,2'], 5, shade('white', 1));
  pen
    .glass('24,-122! 46,-122! 54,4! 14,4!', 'sky', {lead: 3.5, tone: 0.8})
    .lines(['36,-116 32,-4'], 6, shade('white', 1));
  pen.glass(box(118, -76, 34, 14), 'steel', FINE);
  pen.glass(slab(144, -92, 18, 46), 'blue', FINE);
  pen.glass(rod('118,-18 118,-120 80,-166 40,-146 35,-124', 26), 'steel', BRIGHT);
}

export function soapSuds(pen) {
  for (const [x, y, radius] of points('-30,10,20 2,18,15 -6,-12,23 30,-2,13 22,-52,15 -22,-72,10'))
    pen
      .at(x, y, {scale: radius / 20})
      .glass(oval(0, 0, 20), 'white', {lead: 3.5, tone: 0.8})
      .lines(['14,-4 9,9 -4,14'], 6, shade('sky'));
}

/** Has no handle, so it can be turned to pour. Its origin is its centre. */
export function firePail(pen, {glass = 'brown'}) {
  pen.glass(symmetric('0,-66 74,-66! 56,66! 0,76'), glass, paned(...bothSides(['18,-80 13,90', '50,-80 36,90'])));
  for (const band of ['-68,-26 0,-12 68,-26', '-59,38 0,50 59,38']) pen.glass(rod(band, 15), 'steel', FINE);
  pen.glass(oval(0, -66, 76, 28), 'tan', BRIGHT);
  pen.glass(oval(0, -66, 63, 18), 'sky', FINE);
}

/** A clay jar with its neck knocked off and its shards flying. */
export function smashedJar(pen, {glass = 'orange'}) {
  pen.glass(points('-88,-136 -50,-170 -20,-150 20,-180 50,-150 88,-156 60,-70 -60,-70'), 'chestnut', DEEP);
  pen
    .glass(
      '-44,0! -82,-60 -92,-148! -58,-112! -36,-140! -6,-92! 26,-136! 52,-110! 92,-160! 82,-60 44,0!',
      glass,
      paned('-100,-74 0,-58 100,-74', '-100,-44 0,-28 100,-44'),
    )
    .dots(along('-76,-56 0,-43 76,-56', 22), 6, shade('cream'))
    .feature(taper(points('-6,-94 6,-66 -8,-44 6,-14'), 9, 3), LEAD);
  const neck = pen.at(34, -206, {turn: 26});
  neck.glass(rod('24,-56 70,-54 66,-6', 15), glass, DEEP);
  neck.glass('-34,-76! 34,-76! 28,-42 76,4! 44,-4! 24,20! 0,-6! -30,18! -46,-6! -76,4! -28,-42', glass, BRIGHT);
  neck.glass(oval(0, -78, 42, 13), glass, BRIGHT).wash(oval(0, -78, 30, 6), shade('chestnut'));
  points('-92,-204,10 -128,-150,130 -108,-12,70 104,-14,200').forEach(([x, y, turn]) =>
    pen.at(x, y, {turn}).glass(points('-24,14 -6,-24 26,-4 14,18'), glass, BRIGHT),
  );
}

/** Its mouth is at 130,0. */
export function gurglingWaterskin(pen, {glass = 'brown'}) {
  const legs = ['-60,-30 -88,-72', '20,-30 30,-70'].map(line => taper(line, 40, 18));
  pen
    .glass(soften(join('-104,6 -60,-50 20,-46 84,-16 130,-20! 130,20! 84,16 30,58 -56,66', ...legs), 8), glass, {
      ...paned('-110,4 -10,22 96,0'),
      tone: 0.6,
    })
    .lines(
      along('-90,10 -10,22 70,8', 18).map(([x, y]) => `${x},${y - 10} ${x},${y + 10}`),
      4,
      shade('cream'),
    );
  pen.glass(rod('98,-18 98,18', 13), 'ruby', FINE);
}
