// Dungeons, caverns, pits, furnaces and hiding places.
import {minus, rods, within} from '../../../engine/cut.js';
import {shade} from '../../../engine/palette.js';
import {box, oval, polar, range, spokes, star, symmetric} from '../../../engine/shapes.js';
import {BRIGHT, FINE} from '../../shared/ornaments.js';
import {points} from '../../shared/points.js';
import {roomShell} from '../../shared/rooms.js';
import {WHOLE_WINDOW, archway, brickwork, inTurn, levels, spaced} from '../../shared/scenery.js';

/** Fills the window. `grating` is the middle of the barred window's sill. */
export function dungeonVault(pen, {glass = 'violet', floor = 'black', grating = [400, 320]}) {
  roomShell(pen, glass, floor, 72);
  const sill = pen.at(...grating);
  sill.glass(archway(0, 22, 226, 222), 'grey', {cuts: spokes(0, -84, 0, 200, 12, 0.5), lead: 6, vary: 0.4});
  sill
    .glass(archway(0, 0, 176, 176), 'night', {lead: 5, tone: -0.5})
    .wash(star(0, -128, 17, 7, 5), shade('light'))
    .wash(star(46, -40, 14, 6, 5), shade('light'));
  const bars = spaced(4, 46).map(x => `${x},-4 ${x},${x ** 2 / 140 - 174}`);
  sill.glass(rods([...bars, '-84,-80 84,-80'], 12), 'steel', {lead: 3.5});
}

const MOUTH = points(
  '150,860 120,700 150,560 128,430 180,290 230,220 290,160 350,130 440,126 480,140 504,196 526,160 560,186 582,270 606,226 640,276 656,360 680,330 704,470 690,600 712,730 670,860',
);

/** Fills the window, and the layers behind show through its mouth. */
export function drippingCavern(pen, {glass = 'grey', drips = points('582,310 656,402 650,474')}) {
  pen.glass(minus(WHOLE_WINDOW, MOUTH), glass, {cuts: spokes(410, 520, 200, 800, 21), tone: -0.2});
  drips.forEach(([x, y]) => pen.at(x, y).glass(symmetric('0,-26! 10,-6 15,10 0,24'), 'sky', {...FINE, tone: 0.9}));
}

const TONGUE = '-54,0! -70,-70 -58,-160! -34,-122! -26,-196 22,-280! 22,-206 42,-150! 66,-184! 74,-80 54,0!';
const CORE = '-30,0! -44,-60 -18,-126 4,-190! 18,-124 44,-62 30,0!';

/** A row of flames standing on the origin. `glass` runs from their edge to their heart. */
export function furnaceFlames(pen, {count = 5, glass: [edge, middle, heart] = ['ruby', 'orange', 'light']}) {
  spaced(count, 112).forEach((x, i) => {
    const flame = pen.at(x, 0, {scale: inTurn([1, 0.8, 0.92, 0.76], i), flip: i % 2 === 1});
    flame.glass(TONGUE, edge, {lead: 6, tone: 0.4});
    flame.glass(CORE, middle, {lead: 4.5, tone: 0.5});
    flame.at(0, 0, {scale: 0.56}).glass(CORE, heart, {lead: 5, tone: 0.4});
  });
}

/** A brick wall that fills the window, with a glazed arch through which earlier layers show. */
export function furnaceMouth(pen, {glass = 'brown', trim = 'blue'}) {
  const mouth = archway(400, 1010, 580, 830);
  const above = box(0, 0, 800, 470);
  const arch = minus(archway(400, 1010, 672, 876), mouth);
  pen.glass(minus(WHOLE_WINDOW, mouth), glass, {cuts: brickwork(0, 20, 800, 460, 38), lead: 6});
  pen.glass(minus(arch, above), trim, {cuts: levels(spaced(6, 80, 750))});
  const tiles = pen.glass(within(arch, above), trim, {cuts: spokes(400, 470, 270, 360, 26, 0.5)});
  range(13).forEach(i => tiles.wash(star(...polar(400, 470, 313, ((i - 6) * 360) / 26), 15, 8, 8), shade('light')));
}

/** The inside of a stone pit, filling the window, with daylight falling from its mouth. */
export function lionPit(pen, {glass = 'violet', floor = 'black'}) {
  const rows = range(10).map(row => 90 + row * 76);
  const sag = x => 60 * (1 - ((x - 400) / 420) ** 2);
  const courses = rows.map(y => spaced(22, 40, 400).map(x => [x, y + sag(x)]));
  const joints = rows.flatMap((y, row) =>
    spaced(6 + (row % 2), 124, 400).map(x => `${x},${y + sag(x) - 1} ${x},${y + sag(x) + 77}`),
  );
  pen.glass(WHOLE_WINDOW, glass, {cuts: [...courses, ...joints], tone: -0.35});
  pen.glass(points('290,130 510,130 620,820 180,820'), 'light', {
    cuts: spaced(4, 44).map(x => `${400 + x},120 ${400 + x * 2},830`),
    tone: 0.4,
    lead: 5,
  });
  pen.glass(oval(400, 960, 520, 200), floor, {cuts: brickwork(0, 760, 800, 260, 64)});
  pen.glass(oval(400, 108, 176, 76), 'grey', {cuts: spokes(400, 90, 20, 220, 14, 0.5)});
  pen.glass(oval(400, 100, 128, 48), 'sky', {tone: 0.6});
}

export function oakPanelling(pen, {glass: [panel, rail] = ['brown', 'chestnut']}) {
  pen.glass(WHOLE_WINDOW, rail);
  for (const row of range(6))
    spaced(6, 126, 400).forEach((x, i) =>
      pen
        .glass(box(x - 49, row * 166 + 24, 98, 138), panel, {lead: 5, tone: (row + i) % 2 ? 0.8 : 0.2})
        .wash(star(x, row * 166 + 93, 30, 12, 4), shade('tan', 0.6), 0.7),
    );
}

/** A panel swung open on the right, with a priest peeping out of the recess. */
export function secretPanel(pen, {glass = 'tan'}, drawPart) {
  pen.glass(box(-96, -296, 192, 296), glass, BRIGHT);
  pen.glass(box(-82, -282, 164, 268), 'night', {cuts: brickwork(-82, -282, 164, 268, 45), lead: 5, vary: 0.4});
  drawPart(pen, {
    part: 'halfLength',
    at: [-8, -130],
    scale: 0.46,
    depth: 250,
    build: 'slight',
    outfit: 'albAndStole',
    halo: false,
    skin: 'skinFair',
    hair: 'short blond',
    beard: 'pointed',
    facing: -0.7,
    arms: ['pray', 'pray'],
  });
  pen.glass(points('82,-284 142,-320 142,24 82,-12'), glass, BRIGHT);
  ['96,-270 128,-288 128,-160 96,-160', '96,-136 128,-136 128,-10 96,-28'].forEach(inset =>
    pen.glass(points(inset), 'brown', FINE),
  );
}
