// The beard of someone who has not cut it for sixty years.
import {shade} from '../../../engine/palette.js';
import {ribbon} from '../../../engine/shapes.js';

const LOCKS = [
  '44,-70 66,10 58,80 76,150 64,220 78,286',
  '-44,-70 -62,10 -70,80 -56,150 -72,220 -60,290',
  '22,-60 36,20 26,100 42,180 28,270 38,356',
  '-22,-60 -28,20 -40,100 -26,180 -40,270 -28,352',
  '0,-60 6,20 -6,100 8,190 -6,290 4,400',
];

/** Hangs from under a full beard. Hold it `behind`, with its origin at the base of the neck. */
export function waistLongBeard(pen, {glass = 'white'}) {
  LOCKS.forEach((lock, i) =>
    pen
      .glass(
        ribbon(lock, t => 62 * (1 - t ** 3.5)),
        glass,
        {lead: 4, tone: i * 0.25 - 0.2},
      )
      .lines([lock], 3, shade('grey')),
  );
}
