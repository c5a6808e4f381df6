// Ezekiel's vision: dry bones, and the wind that brings them to life.
import {join, rod} from '../../../engine/cut.js';
import {shade} from '../../../engine/palette.js';
import {bothSides, oval, ribbon, symmetric} from '../../../engine/shapes.js';
import {levels} from '../../shared/scenery.js';

const BLEACHED = {lead: 5.5, tone: 0.8};

export function dryBone(pen) {
  const knuckles = [-72, 72].flatMap(x => [oval(x, -14, 19), oval(x, 14, 19)]);
  pen.glass(join(rod('-70,0 70,0', 26), ...knuckles), 'cream', BLEACHED).lines(['-48,5 0,6 48,5'], 5, shade('tan'));
}

export function drySkull(pen) {
  pen
    .glass(symmetric('0,-66 46,-50 62,-8 54,22 34,36! 30,58 0,64'), 'cream', BLEACHED)
    .feature(oval(-24, -2, 15, 17), shade('chestnut'))
    .feature(oval(24, -2, 15, 17), shade('chestnut'))
    .feature('0,16! 8,32! -8,32!', shade('chestnut'))
    .features(['-15,44 -15,64', '0,45 0,66', '15,44 15,64'], 3.5);
}

export function dryRibs(pen) {
  bothSides(['0,-54 30,-62 54,-44', '0,-22 42,-30 72,-8', '0,10 44,2 76,26', '0,42 36,36 62,58']).forEach(rib =>
    pen.glass(rod(rib, 19), 'cream', {...BLEACHED, lead: 4.5}),
  );
  pen.glass(rod('0,-72 0,94', 24), 'cream', {...BLEACHED, vary: 0.2, cuts: levels([56, 80])});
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
