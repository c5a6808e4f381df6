// A tub of dishes and a plate to dry.
import {scallop} from '../../../engine/cut.js';
import {shade} from '../../../engine/palette.js';
import {oval, petal, polar, range, spokes} from '../../../engine/shapes.js';
import {BRIGHT, FINE, paned, slab} from '../../shared/ornaments.js';
import {spaced, twinCorners} from '../../shared/scenery.js';

export function paintedPlate(pen, {glass = 'blue'}) {
  pen.glass(oval(0, 0, 90), glass, BRIGHT).dots(
    range(14).map(i => polar(0, 0, 77, (i * 360) / 14)),
    5,
    shade('white', 1),
  );
  const well = pen.glass(oval(0, 0, 63), 'white', FINE);
  spokes(0, 0, 8, 38, 6).forEach(([from, to]) => well.wash(petal(`${from} ${to}`, 16), shade(glass, 0.6)));
}

export function dishTub(pen, {glass = 'tan'}) {
  paintedPlate(pen.at(-48, -152, {scale: 0.7}), {glass: 'teal'});
  paintedPlate(pen.at(50, -144, {scale: 0.64}), {glass: 'orange'});
  pen.glass(scallop(oval(0, -108, 116, 20), 17), 'white', FINE).dots(
    spaced(6, 38).map((x, i) => [x, -116 - (i % 2) * 10]),
    7,
    shade('sky', 0.5),
  );
  pen.glass(twinCorners('132,-100 112,0'), glass, paned(...spaced(5, 44).map(x => `${x},-104 ${x * 0.85},4`)));
  pen.glass(slab(-134, -88, 268, 17), 'steel', FINE);
  pen.glass(slab(-122, -32, 244, 17), 'steel', FINE);
}
