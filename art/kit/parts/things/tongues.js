// A spoken letter from each of the alphabets of the Bible.
import {join, rods} from '../../../engine/cut.js';
import {shade} from '../../../engine/palette.js';
import {oval} from '../../../engine/shapes.js';
import {BRIGHT, points} from '../../shared/ornaments.js';

const LETTERS = {
  latin: ['-26,30 0,-32! 26,30', '-16,10 16,10'],
  greek: ['-32,30 -12,30! -12,20! -28,-6 0,-32 28,-6 12,20! 12,30! 32,30'],
  hebrew: ['-24,-30 26,30', '25,-30 22,-10 8,6', '-10,-10 -23,6 -24,30! -14,30'],
};

/** `tail` is the side the speaker is on: -1 left, 1 right. */
export function spokenLetter(pen, {glass = 'ruby', alphabet = 'latin', tail = -1}) {
  pen
    .glass(join(oval(0, 0, 62, 58), points(`0,-14 ${tail * 84},52 0,44`)), 'white', BRIGHT)
    .feature(rods(LETTERS[alphabet], 13), shade(glass, -0.2));
}
