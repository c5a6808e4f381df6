// A potter's wheel and his finished wares.
import {shade} from '../../../engine/palette.js';
import {box, oval, symmetric} from '../../../engine/shapes.js';
import {BRIGHT, DEEP, paned, slab} from '../../shared/ornaments.js';
import {eachSide} from '../../shared/scenery.js';

function spinningDisc(pen, glass) {
  pen.glass(symmetric('0,0 150,0! 150,24! 90,50 0,56'), glass, DEEP);
  pen
    .glass(oval(0, 0, 150, 34), glass, BRIGHT)
    .lines(['-128,-4 -100,14 -40,22', '30,23 96,15 130,-4'], 6, shade('white'));
}

/** The wet pot on it is widest at y -280. */
export function pottersWheel(pen) {
  spinningDisc(pen.at(0, -50, {scale: 0.9}), 'grey');
  pen.glass(slab(-24, -150, 48, 106, 14), 'chestnut', BRIGHT);
  spinningDisc(pen.at(0, -170), 'grey');
  pen
    .glass(
      symmetric('0,-400 66,-400! 50,-366 88,-326 104,-274 86,-212 56,-170! 0,-162'),
      'ginger',
      paned('-110,-330 0,-312 110,-330', '-110,-246 0,-226 110,-246'),
    )
    .lines(
      ['-84,-290 -20,-276 50,-280', '-40,-254 20,-252 84,-266', '-56,-204 0,-194 50,-202'],
      5,
      shade('cream'),
      0.6,
    );
  pen.glass(oval(0, -400, 70, 20), 'ginger', BRIGHT).wash(oval(0, -400, 52, 11), shade('auburn', -0.5));
}

/** Pots stand on it at y 0. */
export function potShelf(pen) {
  eachSide(pen, side => side.glass('90,20! 130,20! 130,70!', 'brown', DEEP));
  pen.glass(box(-300, 0, 600, 24), 'brown', paned('0,-4 0,30')).lines(['-250,12 -40,10', '50,13 240,11'], 3);
}
