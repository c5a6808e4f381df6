// A wide basin and a towel, for washing feet.
import {shade} from '../../../engine/palette.js';
import {along, oval, symmetric} from '../../../engine/shapes.js';
import {BRIGHT, FINE, paned} from '../../shared/ornaments.js';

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
