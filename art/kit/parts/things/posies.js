// Flowers gathered into a cloth or strung into a garland.
import {join, rod} from '../../../engine/cut.js';
import {shade} from '../../../engine/palette.js';
import {along, bothSides, oval, polar, range, symmetric} from '../../../engine/shapes.js';
import {FINE, paned, points} from '../../shared/ornaments.js';
import {inTurn} from '../../shared/scenery.js';
import {daisy, leaf, rose} from '../nature/plants.js';
import {crossScoredLoaf} from './comforts.js';

/** A skirt or apron held up by its corners, with bread among roses or `daisies`. The origin is the middle of the hem. */
export function gatheredFlowers(pen, {glass = 'white', trim = 'gold', blooms = ['ruby', 'rose'], daisies = false}) {
  pen.glass(oval(0, -6, 136, 40), glass, {lead: 5, tone: -0.9});
  [-72, -22, 22, 72].forEach(turn => leaf(pen.at(...polar(0, -4, 84, turn), {turn}), {glass: 'lime'}));
  points('-62,-68 0,-80 62,-68 -92,-14 92,-14').forEach(([x, y], i) => {
    const bloom = {glass: inTurn(blooms, i)};
    if (daisies) daisy(pen.at(x, y, {scale: 1.4, turn: i * 17}), bloom);
    else rose(pen.at(x, y, {scale: 0.95, turn: i * 31}), bloom);
  });
  crossScoredLoaf(pen.at(0, -6), {glass: 'tan'});
  pen.glass(
    symmetric('0,40 80,24 140,-14! 128,70 70,128 0,140'),
    glass,
    paned('-140,-10 -84,56 0,76 84,56 140,-10', '-140,-10 -92,84 0,110 92,84 140,-10'),
  );
  const hem = bothSides(['0,40 80,24 138,-12']);
  pen.glass(join(...hem.map(line => rod(line, 16))), trim, FINE).dots(
    hem.flatMap(line => along(line, 22)),
    3.5,
    shade('white'),
  );
}

/** Hangs from the base of the neck, which is its origin. */
export function flowerLei(pen, {glass = ['rose', 'white', 'gold']}) {
  const places = points('-70,8 70,8 -80,50 80,50 -76,94 76,94 -62,136 62,136 -36,170 36,170 0,188');
  places.forEach(([x, y]) => leaf(pen.at(x, y, {scale: 0.62, turn: 180 - x}), {glass: 'lime'}));
  places.forEach(([x, y], i) => {
    const petals = range(5).map(k => oval(...polar(x, y, 16, k * 72 + i * 25), 13));
    pen
      .glass(join(oval(x, y, 12), ...petals), inTurn(glass, Math.floor(i / 2)), FINE)
      .dots([[x, y]], 7, shade('orange'));
  });
}
