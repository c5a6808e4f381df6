// Fishing with a rod and line.
import {rod} from '../../../engine/cut.js';
import {oval, range, taper} from '../../../engine/shapes.js';
import {paned} from '../../shared/ornaments.js';
import {fish} from '../animals/water.js';

export function bambooFishingRod(pen, {glass = 'tan', caught = 'orange'}) {
  const joints = range(6).map(i => `-30,${50 - i * 72} 80,${56 - i * 72}`);
  pen.glass(rod('82,-366 84,-170', 6), 'white', {lead: 2.5});
  pen.glass(taper('0,130 0,-80 22,-260 84,-370', 26, 12), glass, paned(...joints));
  pen.glass(oval(83, -262, 15, 21), (x, y) => (y < -262 ? 'ruby' : 'white'), {lead: 3.5, cuts: ['60,-262 110,-262']});
  fish(pen.at(84, -132, {turn: -90, scale: 0.8}), {glass: caught, fins: 'ruby'});
}
