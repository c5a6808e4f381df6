// The tempter in the desert: a hooded shadow with no face but his eyes.
import {grow} from '../../../engine/cut.js';
import {shade} from '../../../engine/palette.js';
import {hand} from '../../people/body/hands.js';
import {paned, points} from '../../shared/ornaments.js';

/** Faces right and trails away like smoke. The origin is the neck, and the open palm is at 270,190. */
export function shadowTempter(pen, {glass = 'black'}) {
  pen.glass(
    '-70,-10! 70,-10! 124,110 116,330 130,520 70,690 -70,790! -20,670! -170,750! -110,620! -230,650! -150,480 -150,260 -140,80',
    glass,
    {cuts: ['-40,20 -70,300 -50,480 -112,624', '30,20 30,300 44,500 -22,674'], tone: 0.1, vary: 0.5},
  );
  hand(pen.at(206, 222, {turn: 80}), 'cup', 'grey');
  pen.glass('-50,70 30,60 100,170 214,184! 212,270 170,370! 30,300 -50,180', glass, paned('-10,120 70,240 208,284'));
  pen.glass('-110,-250! 20,-232 112,-150 116,-40 50,50! -70,30 -116,-70 -92,-180', glass, {tone: 0.5});
  const shadow = pen.glass('44,-180! 98,-110 90,-36 46,16! -22,-36 -26,-116', 'raven', {lead: 5, tone: -1});
  for (const eye of ['-6,-106! 18,-102 36,-86! 10,-84', '92,-106! 74,-101 58,-86! 80,-85'])
    shadow.feature(eye, shade('gold', 0.5));
}

/** The loaf-sized stone that he offers. */
export function desertStone(pen, {glass = 'grey'}) {
  pen
    .glass(grow(points('-76,-16 -70,-66 -24,-100 42,-94 80,-50 66,-10 -10,-6'), 8), glass, {
      cuts: ['-84,-70 -10,-54! 48,-106', '-10,-54 8,6'],
      tone: (x, y) => -0.7 - y / 60 - x / 120,
      vary: 0,
    })
    .dots(points('-50,-34 -32,-24 -20,-78 36,-40 52,-54 44,-26'), 3.5, shade('black'), 0.6);
}
