// A cave seen from within. It fills the window, and the layers behind show through its mouth.
import {minus} from '../../../engine/cut.js';
import {spokes, symmetric} from '../../../engine/shapes.js';
import {FINE, points} from '../../shared/ornaments.js';
import {WHOLE_WINDOW} from '../../shared/scenery.js';

const MOUTH = points(
  '150,860 120,700 150,560 128,430 180,290 230,220 290,160 350,130 440,126 480,140 504,196 526,160 560,186 582,270 606,226 640,276 656,360 680,330 704,470 690,600 712,730 670,860',
);

export function drippingCavern(pen, {glass = 'grey', drips = points('582,310 656,402 650,474')}) {
  pen.glass(minus(WHOLE_WINDOW, MOUTH), glass, {cuts: spokes(410, 520, 200, 800, 21), tone: -0.2});
  drips.forEach(([x, y]) => pen.at(x, y).glass(symmetric('0,-26! 10,-6 15,10 0,24'), 'sky', {...FINE, tone: 0.9}));
}
