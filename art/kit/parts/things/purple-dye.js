// The trade in purple.
import {rod, within} from '../../../engine/cut.js';
import {shade} from '../../../engine/palette.js';
import {along, oval} from '../../../engine/shapes.js';
import {BRIGHT, FINE, paned} from '../../shared/ornaments.js';

/** A length of cloth held up by its corners, at x -150 and 150. */
export function unfurledPurple(pen, {glass = 'violet', trim = 'gold'}) {
  const cloth = '-150,-8! 0,44 150,-8! 184,110 196,226! 130,222 70,246 0,234 -70,248 -130,222 -196,228! -184,110';
  const border = '-200,196 -130,190 -70,214 0,202 70,212 130,190 200,194';
  pen.glass(cloth, glass, {
    cuts: ['-156,-14 0,96 156,-14', '-152,-14 -80,112 0,152 80,112 152,-14', '-150,-14 -130,260', '150,-14 130,260'],
    tone: 0.15,
  });
  pen.glass(within(rod(border, 24), cloth), trim, FINE).dots(along(border, 22), 5, shade(glass, -0.5));
}

export function murexShell(pen, {glass = 'cream', lip = 'rose'}) {
  pen
    .glass(
      '0,-104! 20,-76! 40,-78! 36,-54! 74,-60! 58,-26! 86,-10! 56,12 22,56 8,112! -8,110! -20,54 -54,12! -86,-4! -58,-24! -76,-56! -36,-52! -40,-76! -18,-76!',
      glass,
      paned('-40,-80 0,-70 40,-82', '-60,-58 0,-42 60,-60'),
    )
    .lines(['-54,-20 -30,-12 -4,-14', '-48,10 -26,16 -4,14', '-28,38 -14,42 0,40'], 7, shade('orange'));
  pen
    .at(24, 8, {turn: 20})
    .glass(oval(0, 0, 24, 40), lip, BRIGHT)
    .wash(oval(0, 0, 12, 27), shade('violet'));
}
