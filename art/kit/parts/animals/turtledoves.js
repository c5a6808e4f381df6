// The pair of doves that a poor family offered in the Temple.
import {rod, rods} from '../../../engine/cut.js';
import {shade} from '../../../engine/palette.js';
import {petal, symmetric} from '../../../engine/shapes.js';
import {eyes} from '../../shared/creatures.js';
import {BRIGHT, FINE} from '../../shared/ornaments.js';
import {brickwork, corners, eachSide} from '../../shared/scenery.js';

/** Two turtle doves, beak to beak. The origin is the middle of the basket's base. */
export function turtledovePair(pen, {glass = 'white'}) {
  eachSide(pen, side => {
    side.glass(petal('90,-84 126,-110 156,-146', 34), glass, FINE);
    side.glass('26,-176! 4,-164! 26,-158!', 'orange', {lead: 3.5});
    const bird = side
      .glass('24,-60! 12,-106 26,-146 24,-178 48,-196 74,-176 82,-138 122,-104 110,-60!', glass, {lead: 5, tone: 0.9})
      .lines(['52,-146 66,-146 78,-154', '54,-136 68,-136 82,-144'], 4.5, shade('black'));
    eyes(bird, corners('44,-172'), 5.5);
    side
      .glass('48,-104 70,-124 104,-116 138,-96! 96,-76 60,-80', 'steel', FINE)
      .lines(['70,-104 116,-98', '70,-92 104,-88'], 3);
  });
  pen
    .glass(symmetric('0,-70 116,-70! 104,-26 76,0! 0,0'), 'chestnut', {lead: 6, tone: 0.5})
    .wash(rods(brickwork(-120, -72, 240, 72, 18), 3), shade('tan'), 0.8);
  pen.glass(rod('-114,-70 114,-70', 20), 'tan', BRIGHT);
}
