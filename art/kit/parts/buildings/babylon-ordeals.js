// The furnace and the lions' pit of the Book of Daniel.
import {minus, within} from '../../../engine/cut.js';
import {shade} from '../../../engine/palette.js';
import {box, oval, polar, range, spokes, star} from '../../../engine/shapes.js';
import {WHOLE_WINDOW, archway, brickwork, corners, inTurn, levels, spaced} from '../../shared/scenery.js';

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
  pen.glass(corners('290,130 510,130 620,820 180,820'), 'light', {
    cuts: spaced(4, 44).map(x => `${400 + x},120 ${400 + x * 2},830`),
    tone: 0.4,
    lead: 5,
  });
  pen.glass(oval(400, 960, 520, 200), floor, {cuts: brickwork(0, 760, 800, 260, 64)});
  pen.glass(oval(400, 108, 176, 76), 'grey', {cuts: spokes(400, 90, 20, 220, 14, 0.5)});
  pen.glass(oval(400, 100, 128, 48), 'sky', {tone: 0.6});
}
