// Tears, drawn large as emblems.
import {shade} from '../../../engine/palette.js';
import {symmetric} from '../../../engine/shapes.js';
import {FINE, HEART, paned} from '../../shared/ornaments.js';

export function tearOfLove(pen, {glass = 'sky', heart = 'ruby'}) {
  pen
    .glass(symmetric('0,-130! 30,-66 74,10 60,78 0,104'), glass, paned('0,-136 -34,20 -10,110', '0,-136 34,20 10,110'))
    .lines(['-30,-40 -56,14 -48,60'], 11, shade('white', 1), 1);
  pen.at(0, 30, {scale: 0.46}).glass(HEART, heart, {...FINE, lead: 8});
}
