// Things from the story of Moses.
import {join, rod, rods} from '../../../engine/cut.js';
import {shade} from '../../../engine/palette.js';
import {along, bothSides, box, oval, petal, range, ribbon, star, symmetric, taper} from '../../../engine/shapes.js';
import {fourLegged, ringedEyes} from '../../shared/creatures.js';
import {BRIGHT, FINE, paned, slab} from '../../shared/ornaments.js';
import {points} from '../../shared/points.js';
import {brickwork, levels, spaced} from '../../shared/scenery.js';

/** The tarred basket, afloat on the origin. `baby` takes the options of `infant`. */
export function rushCradle(pen, {glass = 'tan', baby = {}}, drawPart) {
  const rim = '-186,-112 0,-82 186,-112';
  const weave = range(3).flatMap(row =>
    along(`${-176 + row * 18},${-84 + row * 24} 0,${-54 + row * 22} 180,${-84 + row * 24}`, 36).map(
      ([x, y]) => `${x - 13},${y + x / 50} ${x + 13},${y - x / 50}`,
    ),
  );
  pen.glass(oval(0, 0, 226, 44), 'sky', {cuts: [oval(0, -4, 186, 30)], lead: 5, tone: 0.7, vary: 0.3});
  pen.glass('-186,-110! -190,-210 -120,-274 -40,-262! -14,-160! 110,-150 186,-112! 0,-70', 'brown', {
    cuts: ['-80,-110 -210,-190', '-80,-110 -160,-270', '-80,-110 -84,-290', '-80,-110 -10,-162'],
    vary: 0.35,
  });
  drawPart(pen.named('baby'), {part: 'infant', at: [10, -124], turn: -6, ...baby});
  pen
    .glass('-186,-112! 0,-82 186,-112! 150,-18 0,14 -150,-18', glass, {tone: 0.2})
    .lines(weave, 11, shade('brown'), 0.75);
  pen.glass(rod(rim, 26), 'gold', BRIGHT).lines(
    along(rim, 20).map(([x, y]) => `${x - 7},${y + 12} ${x + 7},${y - 12}`),
    3.5,
  );
}

/** Aaron's staff coming alive: its tail is still wood. It faces right. */
export function rearingCobra(pen, {glass = 'green', belly = 'gold'}) {
  const coils = '-150,-26 -96,-34 -50,-92 4,-70 36,-26 104,-34 116,-110 84,-200 96,-290';
  pen
    .glass(join(rod('-330,-34 -140,-26', 26), oval(-330, -36, 24, 21)), 'brown', BRIGHT)
    .lines(['-310,-36 -240,-29', '-230,-35 -160,-28']);
  pen.glass('96,-320 160,-270 152,-200 116,-130! 44,-188 26,-262', 'forest', paned(...levels([-270, -232, -194])));
  pen
    .glass(
      ribbon(coils, t => 26 + 30 * Math.min(1, t * 2.4)),
      glass,
      {lead: 6, tone: 0.6},
    )
    .dots(along(coils, 38), 10, shade(belly));
  pen.glass(rods(['176,-304 206,-300 222,-312', '206,-300 220,-286'], 7), 'ruby', {lead: 3});
  const head = pen.glass('62,-310 96,-348 150,-340 186,-308 150,-280 92,-274', glass, {lead: 6, tone: 0.8});
  ringedEyes(head, [[130, -320]], 9).features(['120,-296 152,-296 182,-304'], 4);
}

/** Its tips are red from the bowl. */
export function hyssopBunch(pen) {
  for (const turn of [-24, 24, 0]) {
    const sprig = pen.at(0, 0, {turn});
    sprig.glass(rod('0,44 0,-130', 8), 'forest', FINE);
    for (const y of [-50, -78, -106])
      for (const blade of bothSides([`0,${y} 16,${y - 18} 26,${y - 44}`]))
        sprig.glass(petal(blade, 21), 'lime', {lead: 3});
    sprig.glass(petal('0,-122 0,-146 0,-172', 21), 'lime', FINE).dots([[0, -170]], 20, shade('ruby'));
  }
}

/** The blank-eyed idol, facing right on a stone plinth. */
export function goldenCalf(pen, {plinth = 'grey', height = 300}) {
  const statue = pen.at(-10, -height - 30);
  const head = statue.at(104, -196, {turn: -4});
  const gleam = shade('light', 1);
  pen.glass(box(-124, -height, 248, height), plinth, {cuts: brickwork(-124, -height, 248, height, 60), vary: 0.5});
  pen.glass(slab(-156, -height - 32, 312, 42), 'ruby', BRIGHT).dots(
    spaced(9, 33).map(x => [x, -height - 11]),
    7,
    shade('gold'),
  );
  statue.glass(taper('-104,-166 -134,-146 -136,-76', 10, 20), 'gold', FINE);
  fourLegged(statue, '-116,-140 -90,-182 0,-178 64,-192 108,-160 100,-96 44,-76 -64,-80', 'gold', {
    hind: -80,
    fore: 74,
    height: 104,
    width: 46,
    hoof: 'orange',
  })
    .lines(['-92,-160 -40,-164 20,-160'], 13, gleam)
    .wash(star(-8, -118, 26, 7, 4), gleam);
  for (const horn of bothSides(['20,-42 46,-60 48,-92'])) head.glass(taper(horn, 24, 6), 'light', FINE);
  for (const ear of bothSides(['32,-22 60,-24 88,-12']))
    head.glass(petal(ear, 32), 'gold', FINE).lines([ear], 9, shade('orange'));
  head
    .glass(symmetric('0,-56 40,-42 46,0 34,44 0,56'), 'gold', BRIGHT)
    .features(bothSides(['10,-4 22,-15 35,-6', '10,-4 23,2 35,-6']), 4.5);
  head
    .glass(oval(0, 42, 36, 26), 'gold', {lead: 4.5, tone: 1})
    .dots(points('-13,35 13,35'), 4.5)
    .features(['-16,53 16,53']);
}
