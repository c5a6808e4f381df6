// A garment laid again over its wearer, so that raised arms come out from under its shoulders.
import {posture} from '../../people/body/posture.js';
import {PEOPLE} from '../../people/cast.js';
import {lookUp, parse} from '../../people/options.js';
import {GARMENTS, readOutfit} from '../../people/wardrobe.js';

const UPRIGHT = {stance: 'stand', anchor: 'neck', build: 'average', lean: 0, breadth: 1};

/** Takes the `who`, `at` and `scale` of the standing figure that it follows. */
export function garmentFront(pen, {who}) {
  const person = lookUp(PEOPLE, who, 'who');
  const look = {...UPRIGHT, ...readOutfit(person.outfit), ...person};
  const outermost = parse(look.wears.at(-1));
  GARMENTS[outermost.kind].body(posture(pen, look).body, outermost, look);
}
