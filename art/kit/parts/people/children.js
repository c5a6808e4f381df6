// Little ones to be carried. Both take any option of `figure`.
import {figure} from '../../people/figure.js';

/** A swaddled baby lying with its head to the left, centred on the origin. */
export function infant(pen, {glass = 'white', ...options}, drawPart) {
  const look = {age: 'baby', hair: 'baby chestnut', outfit: `swaddled ${glass}`, mood: 'asleep', halo: false, tilt: 16};
  figure(pen.at(-56, -26, {turn: -64, scale: 0.84}), {...look, ...options}, drawPart);
}

/** The Child, seated on the origin and blessing. */
export function childJesus(pen, options, drawPart) {
  const look = {who: 'boyJesus', age: 'baby', outfit: 'robe white gold', feet: 'bare'};
  figure(
    pen.at(0, 0, {scale: 0.86}),
    {...look, stance: 'sit', anchor: 'seat', arms: ['lap', 'wave'], ...options},
    drawPart,
  );
}
