// Elijah's hairy cloak, apart from the figure who wears it.
import {rod, scallop} from '../../../engine/cut.js';
import {shade} from '../../../engine/palette.js';
import {beads} from '../../shared/ornaments.js';
import {staggered} from '../../shared/scenery.js';

const TUFTS = staggered(44, 38)
  .map(([x, y]) => [x - 400, y - 400])
  .filter(([x]) => Math.abs(x) < 260)
  .map(([x, y]) => `${x},${y} ${x + 1},${y + 11} ${x + 7},${y + 20}`);

function hairyCloth(pen, outline, cuts, tone = 0.6) {
  pen.glass(outline, 'chestnut', {cuts, tone, vary: 0.35}).lines(TUFTS, 3.5, shade('tan'), 0.45);
}

const shaggyHem = (pen, line) => pen.glass(scallop(rod(line, 14), 8), 'brown', {lead: 5, tone: 0.7});

export function fallingMantle(pen) {
  hairyCloth(pen, '-44,-130! 0,-146 44,-130! 96,110! 0,96 -84,120!', [], -0.8);
  for (const [flip, turn] of [
    [false, -6],
    [true, 4],
  ]) {
    const side = pen.at(0, -100, {flip, turn});
    hairyCloth(side, '44,-30! 88,4 116,90 180,170! 146,206 100,204 56,240! 26,120 0,0!', [
      '40,-20 80,100 148,214',
      '20,-10 56,120 96,216',
    ]);
    ['180,170 146,206 100,204 56,240', '0,0 28,-10 48,-32'].forEach(line => shaggyHem(side, line));
  }
  beads(pen, [[0, -98]], 15, 'gold');
}

/** Drawn over the head and across the mouth of a figure facing right, whose neck is at the origin. */
export function mufflingMantle(pen) {
  hairyCloth(
    pen,
    '-176,120! -138,-40 -122,-180 -66,-254 20,-270 96,-232 128,-140 134,10! 92,-20! 88,-160 20,-212 -62,-170 -82,-70! -40,80!',
    ['-150,110 -108,-60 -94,-180 10,-240 104,-176 112,0'],
    0.2,
  );
  hairyCloth(pen, '-104,-20! -30,-10 40,-48 122,-56! 160,40 170,200! 20,300 -196,330! -190,200 -168,70', [
    '128,-44 10,50 -170,50',
    '132,-36 30,130 -196,170',
    '138,-24 60,200 -200,270',
  ]);
  ['-104,-18 -30,-6 40,-44 122,-52', '170,200 20,300 -196,330'].forEach(line => shaggyHem(pen, line));
}
