// Seas, ripples and splashes.
import {join, rod} from '../../../engine/cut.js';
import {shade} from '../../../engine/palette.js';
import {along, bothSides, box, oval, petal, polar, range, symmetric, taper} from '../../../engine/shapes.js';
import {BRIGHT, FINE} from '../../shared/ornaments.js';
import {points} from '../../shared/points.js';
import {eachSide, inTurn, ripples, spaced} from '../../shared/scenery.js';

export function footRipples(pen, {glass = 'sky'}) {
  [1, 0.8, 0.58].forEach((size, i) =>
    pen.glass(oval(0, 0, 220 * size, 56 * size), glass, {lead: 4.5, tone: i * 0.7 - 0.4}),
  );
}

/** Goes in front of the sinking figure, with the origin on the waterline. */
export function sinkingSplash(pen, {glass = 'sky'}) {
  eachSide(pen, side => {
    side
      .glass('70,20! 112,-40 156,-78 176,-60 150,-30! 188,-36 196,-12 140,26!', glass, {lead: 5, tone: 0.6})
      .lines(['104,0 128,-36 158,-62'], 7, shade('white', 1));
    [
      [176, -96, 30],
      [212, -52, 60],
    ].forEach(([x, y, turn]) => side.at(x, y, {turn}).glass('0,8! -11,-14 0,-28 11,-14', 'white', FINE));
  });
  const swell =
    '-170,20! -136,12 -112,-16! -78,12 -38,-6! 0,20 38,-6! 78,12 112,-16! 136,12 170,20! 100,70 0,80 -100,70';
  pen.glass(swell, 'white', FINE);
  pen.at(0, 20).glass(swell, 'teal', {lead: 5, tone: 0.5});
}

/** Water right across the window, its rippling edge at the origin. */
export function ripplingWater(pen, {glass = ['sky', 'blue']}) {
  range(8).forEach(row => {
    const edge = spaced(11, 84).map((x, i) => `${x},${row * 52 + ((i + row) % 2 ? 11 : -11)}`);
    const glints = spaced(5, 168, row % 2 ? 84 : 0).map(
      x => `${x - 34},${row * 52 + 21} ${x},${row * 52 + 28} ${x + 34},${row * 52 + 21}`,
    );
    pen
      .glass(`-430,${row * 52}! ${edge.slice(1).join(' ')}! 420,440! -430,440!`, inTurn(glass, row), BRIGHT)
      .lines(glints, 6, shade('white'));
  });
}

/** Drops flung from the origin, over `spread` degrees. */
export function flungDrops(pen, {count = 7, radius = 160, spread = 150, glass = 'sky'}) {
  spaced(count, spread / (count - 1)).forEach(turn =>
    pen
      .at(...polar(0, 0, radius, turn), {turn})
      .glass('0,34! -19,-6 0,-28 19,-6', glass, {lead: 4.5, tone: 0.3})
      .lines(['-8,4 -10,-8 -2,-18'], 6, shade('white')),
  );
}

export function leapingSplash(pen) {
  for (const flip of [false, true]) {
    const side = pen.at(0, 0, {flip});
    side.glass('50,10! 84,-70 128,-104 144,-80 116,-50 100,10!', 'sky', {lead: 4.5, tone: 0.9});
    side.glass('80,14! 130,-34 180,-42 186,-16 150,-4 130,18!', 'white', FINE);
  }
  pen
    .glass(symmetric('0,-22 26,-4! 54,-26 78,-4! 112,-14 138,16 80,38 0,42'), 'white', BRIGHT)
    .lines(bothSides(['16,20 56,20 100,12']), 6, shade('sky'));
}

export function calmSea(pen, {glass: [far, near] = ['blue', 'teal']}) {
  const swells = range(7).map(row =>
    range(15)
      .map(i => [i * 62 - 434, 34 + row * 54 + ((i + row) % 2) * (10 + row * 2)])
      .join(' '),
  );
  pen
    .glass(box(-420, 0, 840, 420), (x, y) => (y < 150 ? far : near), {cuts: swells, tone: 0.3, vary: 0.6})
    .lines(
      ripples(range(5).flatMap(row => spaced(5 + (row % 2), 140).map(x => [x, 68 + row * 55]))),
      4.5,
      shade('white'),
      0.7,
    );
}

/** One towering breaker, standing on its base and curling to the right. */
export function greatWave(pen, {glass = 'blue', foam = 'white'}) {
  const crest = '-130,-250 -60,-372 50,-404 136,-350 140,-286';
  pen
    .glass(`-220,0! ${crest}! 90,-310 40,-270 50,-130 200,0!`, glass, {
      cuts: ['-140,4 -90,-220 -20,-340 70,-360 142,-300', '-50,4 -40,-190 10,-306 92,-312', '70,4 10,-130 42,-272'],
      tone: x => 0.3 - x / 70,
      vary: 0.3,
    })
    .lines(['-160,-40 -130,-160 -90,-270', '-84,-40 -66,-180 -30,-280', '0,-30 -14,-120 -4,-210'], 7, shade(foam), 0.6);
  pen.glass(join(...along(crest, 32).map(([x, y], i) => oval(x, y, 18 + Math.min(i, 9)))), foam, {lead: 5, tone: 0.5});
  points('176,-250 140,-228 192,-310').forEach(spot => pen.glass(oval(...spot, 10), foam, {lead: 3.5}));
}

export function waves(pen, {glass = 'blue'}) {
  pen.glass(box(-480, 0, 960, 200), glass, {tone: -0.6, lead: 4});
  for (const i of range(6)) {
    const wave = pen.at(400 - i * 160, 0);
    wave
      .glass('-110,40! -56,10 -14,-34 34,-46 68,-22 64,4! 44,-10 26,4 38,32 90,44! 90,170! -110,170!', glass, {
        cuts: ['-110,96 -40,66 0,20 28,0', '-20,44 30,80 100,84'],
        tone: (x, y) => 0.7 - y / 90,
        vary: 0.35,
      })
      .lines(['-70,52 -30,26 2,-10'], 5, shade('sky', 1), 0.7);
    wave.glass('-84,28! -50,4 -14,-35 34,-48 69,-23 64,4! 50,-18 24,-24 -6,-12 -40,16', 'white', {lead: 4.5});
  }
}

/** Rippling water to lay over the legs of someone standing in it. The origin is on the surface. */
export function wadingWater(pen, {glass = ['sky', 'blue']}) {
  for (const row of range(5)) {
    const swell = spaced(13, 72).map((x, i) => `${x},${row * 52 + ((i + row) % 2) * 18}`);
    pen
      .glass(`${swell.join(' ')}! 432,300! -432,300!`, inTurn(glass, row), {lead: 5.5, tone: 0.5 - row * 0.15})
      .wash(rod(swell.join(' '), 20), shade('white', 1), 0.55);
  }
}

export function driftingIceberg(pen, {glass = 'white', shadow = 'sky'}) {
  pen.glass(points('-120,0 -104,-110 -70,-160 -48,-130 -4,-290 40,-190 66,-214 104,-100 120,0'), glass, {
    cuts: [points('-48,-130 -60,-60 -40,4'), points('-104,-110 -60,-60 4,-110')],
    tone: 0.4,
  });
  pen.glass(points('-4,-290 40,-190 66,-214 104,-100 120,0 30,0 -2,-110 14,-180'), shadow, {
    cuts: [points('40,-190 60,-90 30,4'), points('60,-90 118,-50')],
    lead: 5,
    tone: 0.8,
    vary: 0.3,
  });
}

/** Falls from the origin to `to`. */
export function pouredWater(pen, {glass = 'sky', to: [x, y] = [70, 220], width = 44}) {
  const fall = `0,0 ${x * 0.65},${y * 0.35} ${x},${y}`;
  pen.glass(taper(fall, width * 0.7, width), glass, {lead: 4.5, tone: 0.3}).lines([fall], width / 4, shade('white', 1));
  [-58, 58].forEach(turn =>
    pen.at(x, y, {turn, scale: width / 44}).glass(petal('0,-16 0,-44 0,-70', 22), glass, {lead: 4, tone: 0.9}),
  );
}
