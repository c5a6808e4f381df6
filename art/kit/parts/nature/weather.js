// Skies that fill the window with no `at`, and the moon, lightning, fire, wind and rain.
import {minus, rod, rods, scallop} from '../../../engine/cut.js';
import {shade} from '../../../engine/palette.js';
import {jitter} from '../../../engine/pen.js';
import {along, brush, curve, oval, polar, range, ribbon, spokes, star} from '../../../engine/shapes.js';
import {points} from '../../shared/points.js';
import {WHOLE_WINDOW, eachSide, inTurn, levels, spaced, staggered} from '../../shared/scenery.js';

export function starrySky(pen, {glass: [high, low] = ['night', 'blue'], stars = 'light'}) {
  const sweeps = range(9).flatMap(i => [
    `-20,${i * 130} 400,${i * 130 - 110} 820,${i * 130 - 40}`,
    `${i * 150 - 80},-10 ${i * 150 - 260},500 ${i * 150 - 220},1010`,
  ]);
  pen
    .glass(WHOLE_WINDOW, (x, y) => (y < 560 ? high : low), {cuts: sweeps, tone: -0.2})
    .dots(
      staggered(70, 64).map(([x, y]) => [x + jitter(x, y) * 26, y + jitter(y, x) * 26]),
      2.6,
      shade(stars),
      0.8,
    );
  for (const [x, y] of points(
    '400,100 290,130 515,135 190,205 612,212 125,320 680,325 190,405 615,420 100,490 705,510 165,590 645,610',
  ))
    pen.glass(star(x, y, 26 + jitter(x, y) * 5, 12, 5), stars, {lead: 4, tone: 0.3});
}

/** Five bands of glass, from the top of the sky to the horizon. */
export function sunsetSky(pen, {glass = ['violet', 'rose', 'ruby', 'orange', 'gold']}) {
  for (const i of range(10)) {
    const sway = i % 2 ? 18 : -14;
    pen
      .at(0, i ? i * 72 + 50 : 0)
      .glass(
        `0,0! 200,${sway} 420,${-sway} 640,${sway} 800,0! 800,302! 0,302!`,
        glass[Math.floor((i * glass.length) / 10)],
        {
          cuts: spaced(4, 220, i % 2 ? 460 : 350).map(x => `${x},-40 ${x - 70},310`),
          tone: i % 2 ? 0.5 : 0,
          vary: 0.3,
          lead: 5,
        },
      );
  }
}

export function windySky(pen, {glass: [bright, deep] = ['sky', 'blue']}) {
  const gusts = range(13).map(i => `-10,${i * 85} 200,${i * 85 - 60} 520,${i * 85 + 20} 810,${i * 85 - 70}`);
  pen.glass(WHOLE_WINDOW, deep, {cuts: gusts, tone: 0.2});
  const coil = [...range(40).map(i => polar(0, 0, 8 + i * 1.5, 585 - i * 15)), ...curve('-14,-66 -90,-44 -200,-56')];
  for (const [x, y] of points('480,150 215,240 655,335 150,450 665,570 160,670'))
    pen.at(x, y).glass(
      ribbon(coil, t => 4 + 26 * Math.sin(Math.PI * t ** 1.4)),
      bright,
      {lead: 4.5, tone: 0.6},
    );
}

function cloudBank(pen, glass) {
  points('90,330 710,320 180,225 620,215 290,125 520,120 400,70').forEach(([x, y], i) =>
    pen
      .at(x, y)
      .glass(scallop(oval(0, 0, 92, 30), 32), glass, {tone: 0.5 - i * 0.16, lead: 6})
      .lines(['-80,14 -54,32 -24,20', '-10,24 24,38 56,18'], 5, shade(glass, 1)),
  );
}

export function stormSky(pen, {glass: [bright, deep] = ['violet', 'black'], clouds = 'grey', bolts = true}) {
  const cracks = range(12).map(i => range(7).map(k => [i * 100 - k * 46 + (k % 2) * 60, k * 170 - 5]));
  pen.glass(WHOLE_WINDOW, (x, y) => (jitter(y, x) > 0 ? bright : deep), {cuts: [...cracks, ...levels([335, 675])]});
  if (bolts) [140, 665].forEach(x => lightning(pen.at(x, 470), {}));
  cloudBank(pen, clouds);
}

export function rainySky(pen, {glass: [bright, deep] = ['sky', 'blue'], clouds = 'steel'}) {
  pen.glass(WHOLE_WINDOW, deep, {cuts: range(15).map(i => `${i * 76},-5 ${i * 76 - 260},1005`)});
  for (const [x, y] of staggered(114, 96))
    pen.at(x, y, {turn: 15}).glass('0,-28! 13,4 0,18 -13,4', bright, {lead: 3.5, tone: 0.7});
  cloudBank(pen, clouds);
}

export function snowySky(pen, {glass: [bright, deep] = ['sky', 'blue']}) {
  const facets = range(11).flatMap(i =>
    [1, -1].map(side => `${i * 160 - 400 - side * 400},-5 ${i * 160 - 400 + side * 400},1105`),
  );
  const field = pen.glass(WHOLE_WINDOW, (x, y) => (y > 600 ? bright : deep), {cuts: facets, tone: -0.1, vary: 0.5});
  for (const [u, y] of staggered(160, 111)) {
    const x = u - 80;
    const barbs = range(6).map(i => [
      polar(x, y, 27, i * 60 - 20),
      polar(x, y, 17, i * 60),
      polar(x, y, 27, i * 60 + 20),
    ]);
    field.wash(rods([...spokes(x, y, 0, 32, 6), ...barbs], 4.5), shade('white', 1));
  }
}

export function gloryRings(pen, {glass = ['orange', 'ruby', 'wine'], centre = [400, 335]}) {
  for (const ring of range(13).reverse()) {
    const radius = 100 + ring * 58;
    pen
      .at(...centre)
      .glass(oval(0, 0, radius), inTurn(glass, ring), {
        cuts: ring ? spokes(0, 0, 0, radius + 5, 10 + ring * 2, ring / 2) : [],
        tone: 0.3,
        vary: 0.45,
        lead: 5,
      })
      .dots(ring % 2 ? along(oval(0, 0, radius - 29), 34) : [], 5, shade('light'), 0.75);
  }
}

export function moon(pen, {glass = 'light', full = false}) {
  pen
    .glass(full ? oval(0, 0, 58) : minus(oval(0, 0, 58), oval(30, -14, 48)), glass, {lead: 5.5, tone: 0.5})
    .dots(points('-38,4 -14,38 24,-20 18,14'), 8, shade(glass, -1), 0.7);
}

export function lightning(pen, {glass = 'gold'}) {
  pen.glass(points('-4,-130 50,-130 16,-54 50,-58 4,24 32,20 -44,136 -20,52 -46,54 -14,-22 -44,-18'), glass, {
    cuts: ['-14,-22 16,-54', '-20,52 4,24'],
    tone: 0.7,
    vary: 0.3,
    lead: 5.5,
  });
}

export function campfire(pen, {glass = ['ruby', 'orange', 'light'], logs = true}) {
  glass.forEach((colour, i) =>
    pen
      .at(0, -20, {scale: 1 - i * 0.28, flip: i === 1})
      .glass(
        '0,0 -62,-20 -80,-74 -68,-130! -44,-92! -36,-150 8,-220! 16,-166 40,-116! 66,-156! 82,-80 62,-22',
        colour,
        {lead: 5.5, tone: 0.4},
      ),
  );
  if (logs)
    eachSide(pen, side => {
      side.glass(rod('-66,-36 76,-12', 26), 'brown', {lead: 5}).lines(['-56,-35 50,-16']);
      side.glass(oval(76, -12, 12), 'tan', {lead: 4});
    });
}

/** Blows from 400 to the right and curls up at the origin. */
export function softBreeze(pen, {glass = 'light'}) {
  pen.glass(brush('420,-40 320,-46 210,6 100,50 10,44 -28,-4 0,-48 46,-40 52,-4 20,6', 34), glass, {
    lead: 4.5,
    tone: 0.6,
    vary: 0.3,
    cuts: ['250,-60 270,20', '110,10 120,90'],
  });
}

/** Blows to the right, curling over at the origin. */
export function curlingGust(pen, {glass = 'white'}) {
  const streak = (line, width) =>
    pen.glass(
      ribbon(line, t => 3 + width * Math.sin(Math.PI * t ** 0.7) ** 0.8),
      glass,
      {lead: 4.5, tone: 0.6},
    );
  streak('-270,62 -190,52 -110,76 -56,92 -36,122 -60,142 -80,122', 20);
  streak('-240,-18 -160,-22 -70,2', 16);
  streak('-300,28 -190,12 -70,40 10,46 52,6 30,-44 -20,-42 -28,-2 6,4', 28);
}

/** Large drops over the whole window. */
export function slantingRain(pen, {glass = 'sky'}) {
  staggered(86, 84).forEach(([x, y]) =>
    pen.at(x + jitter(x, y) * 12, y, {turn: 20}).glass(rod('0,-20 0,20', 9), glass, {lead: 3, tone: 0.8}),
  );
}
